//! Plain-text mail from Eavemark's own address.

use fluent_templates::fluent_bundle::FluentValue;
use lettre::message::header::ContentType;
use lettre::{Address, Message};
use supplement::Language;
use uuid::Uuid;

use crate::config::Config;
use crate::i18n::translate_message;

/// `key` names a Fluent message with the attributes `subject` and `body`.
pub fn build_notice(
    config: &Config,
    recipient: Address,
    language: Language,
    key: &str,
    arguments: &[(&'static str, FluentValue)],
) -> anyhow::Result<Message> {
    let message_id = format!("<{}@{}>", Uuid::new_v4(), config.mail_from.email.domain());
    Ok(Message::builder()
        .message_id(Some(message_id))
        .from(config.mail_from.clone())
        .to(recipient.into())
        .subject(translate_message(language, &format!("{key}.subject"), arguments)?)
        .header(ContentType::TEXT_PLAIN)
        .body(translate_message(language, &format!("{key}.body"), arguments)?)?)
}
