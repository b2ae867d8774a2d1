//! The message that carries a link to the homeowner.

use fluent_templates::fluent_bundle::FluentValue;
use lettre::{Address, Message};
use sqlx::PgConnection;
use supplement::{Language, MissingMessageError};
use uuid::Uuid;

use super::queries::{self, LinkDetails};
use super::service::LINK_LIFETIME;
use crate::config::Config;
use crate::error::ApiResult;
use crate::i18n::translate_message;
use crate::notice::build_notice;
use crate::token::{generate_token, hash_token};

pub struct Invitation {
    pub claim_id: Uuid,
    pub url: String,
    language: Language,
    arguments: [(&'static str, FluentValue<'static>); 4],
}

impl Invitation {
    pub fn build_sms_text(&self) -> Result<String, MissingMessageError> {
        translate_message(self.language, "client-link-sms", &self.arguments)
    }

    pub fn build_email(&self, config: &Config, recipient: Address) -> anyhow::Result<Message> {
        build_notice(config, recipient, self.language, "client-link-mail", &self.arguments)
    }
}

/// Gives the link a new token. Returns `None` if the link's claim has been deleted.
pub async fn create_invitation(
    config: &Config,
    connection: &mut PgConnection,
    link_id: Uuid,
    language: Language,
) -> ApiResult<Option<Invitation>> {
    let token = generate_token();
    let token_hash = hash_token(&token);
    queries::set_token_hash(&mut *connection, link_id, &token_hash).await?;
    let Some(link) = queries::find_link(connection, &token_hash).await? else { return Ok(None) };
    // Without the parameter, the page follows the browser's language.
    let query = if language == Language::Es { "?lang=es" } else { "" };
    let url = format!("{}/share/{token}{query}", config.public_url.as_str().trim_end_matches('/'));
    let arguments = [
        ("company", describe_company(&link, language)?.into()),
        ("address", link.address.into()),
        ("url", url.clone().into()),
        ("days", LINK_LIFETIME.whole_days().into()),
    ];
    Ok(Some(Invitation { claim_id: link.claim_id, url, language, arguments }))
}

/// Returns the company's name or, without one, a phrase that fits inside a sentence.
pub fn describe_company(
    link: &LinkDetails,
    language: Language,
) -> Result<String, MissingMessageError> {
    match &link.company_name {
        Some(name) => Ok(name.clone()),
        None => translate_message(language, "client-link-unnamed-company", &[]),
    }
}
