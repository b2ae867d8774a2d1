use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use supplement::Language;
use time::{Duration, OffsetDateTime};
use utoipa::ToSchema;
use uuid::Uuid;

use super::invitation::{Invitation, create_invitation};
use super::jobs::SendLinkEmail;
use super::queries::{self, LinkDetails};
use crate::accounts::lock_user;
use crate::claims::{Claim, lock_claim};
use crate::error::{ApiError, ApiResult};
use crate::jobs::enqueue_job;
use crate::state::AppState;
use crate::token::hash_token;
use crate::validation::parse_email;

pub const LINK_LIFETIME: Duration = Duration::days(14);
pub const MAX_UPLOADS_PER_LINK: i32 = 10;
const MAX_DAILY_EMAILS_PER_CLAIM: i64 = 5;
const MAX_DAILY_EMAILS_PER_USER: i64 = 50;

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "link_channel", rename_all = "snake_case")]
pub enum LinkChannel {
    Sms,
    Email,
}

#[derive(Deserialize, ToSchema)]
pub struct ClientLinkInput {
    channel: LinkChannel,
    /// The recipient of an email link. Defaults to the claim's `client_email`.
    email: Option<String>,
    /// The language of the message. Defaults to the user's.
    language: Option<Language>,
}

#[derive(Serialize, ToSchema)]
pub struct ClientLink {
    id: Uuid,
    channel: LinkChannel,
    #[serde(with = "time::serde::rfc3339")]
    expires_at: OffsetDateTime,
    /// Null for an email link, which only its recipient learns.
    #[schema(required)]
    url: Option<String>,
    /// The text for the phone's SMS composer, which includes `url`.
    #[schema(required)]
    sms_text: Option<String>,
}

pub async fn create_link(
    state: &AppState,
    claim: &Claim,
    input: ClientLinkInput,
) -> ApiResult<ClientLink> {
    let now = state.clock.now();
    let expires_at = now + LINK_LIFETIME;
    let mut transaction = state.pool.begin().await?;
    // The user's lock serializes the email count across claims.
    let user = lock_user(&mut transaction, claim.user_id).await?;
    let claim = lock_claim(&mut transaction, claim.id).await?.ok_or(ApiError::NotFound)?;
    let language = input.language.unwrap_or(user.language);
    let id =
        queries::insert_link(&mut *transaction, &claim, input.channel, now, expires_at).await?;
    let invitation = match input.channel {
        LinkChannel::Sms => {
            create_invitation(&state.config, &mut transaction, id, language).await?
        }
        LinkChannel::Email => {
            let email = input.email.as_deref().or(claim.client_email.as_deref());
            let recipient = parse_email(email.unwrap_or_default())?.to_string();
            check_email_limits(&mut transaction, &claim, now).await?;
            let job = SendLinkEmail { link_id: id, recipient, language };
            enqueue_job(state, &mut transaction, job, SendLinkEmail::MAX_ATTEMPTS).await?;
            None
        }
    };
    transaction.commit().await?;
    Ok(ClientLink {
        id,
        channel: input.channel,
        expires_at,
        sms_text: invitation.as_ref().map(Invitation::build_sms_text).transpose()?,
        url: invitation.map(|invitation| invitation.url),
    })
}

/// Returns `None` for an unknown token, and for a link that has expired or is used up.
pub async fn find_usable_link(
    executor: impl PgExecutor<'_>,
    token: &str,
    now: OffsetDateTime,
) -> sqlx::Result<Option<LinkDetails>> {
    let link = queries::find_link(executor, &hash_token(token)).await?;
    Ok(link.filter(|link| now < link.expires_at && link.used_count < MAX_UPLOADS_PER_LINK))
}

/// The counts include the link that `transaction` has just inserted.
async fn check_email_limits(
    transaction: &mut PgConnection,
    claim: &Claim,
    now: OffsetDateTime,
) -> ApiResult<()> {
    let counts = queries::count_emails_since(transaction, claim, now - Duration::DAY).await?;
    if counts.for_claim > MAX_DAILY_EMAILS_PER_CLAIM || counts.for_user > MAX_DAILY_EMAILS_PER_USER
    {
        return Err(ApiError::TooManyRequests("too_many_link_emails"));
    }
    Ok(())
}
