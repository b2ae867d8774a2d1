use sqlx::{PgExecutor, Result, query, query_as, query_scalar};
use time::OffsetDateTime;
use uuid::Uuid;

use super::service::LinkChannel;
use crate::claims::Claim;

/// A link whose claim exists, with what the homeowner may see of that claim.
pub struct LinkDetails {
    pub id: Uuid,
    pub user_id: Uuid,
    pub claim_id: Uuid,
    pub address: String,
    pub company_name: Option<String>,
    pub used_count: i32,
    pub expires_at: OffsetDateTime,
}

pub struct EmailCounts {
    pub for_claim: i64,
    pub for_user: i64,
}

pub async fn insert_link(
    executor: impl PgExecutor<'_>,
    claim: &Claim,
    channel: LinkChannel,
    now: OffsetDateTime,
    expires_at: OffsetDateTime,
) -> Result<Uuid> {
    query_scalar!(
        "insert into client_links (user_id, claim_id, channel, created_at, expires_at)
         values ($1, $2, $3, $4, $5) returning id",
        claim.user_id,
        claim.id,
        channel as _,
        now,
        expires_at,
    )
    .fetch_one(executor)
    .await
}

pub async fn set_token_hash(
    executor: impl PgExecutor<'_>,
    link_id: Uuid,
    token_hash: &[u8],
) -> Result<()> {
    query!("update client_links set token_hash = $2 where id = $1", link_id, token_hash)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn find_link(
    executor: impl PgExecutor<'_>,
    token_hash: &[u8],
) -> Result<Option<LinkDetails>> {
    query_as!(
        LinkDetails,
        "select link.id, link.user_id, claims.id as claim_id, claims.address, users.company_name,
                link.used_count, link.expires_at
         from client_links as link
         join claims on claims.id = link.claim_id
         join users on users.id = link.user_id
         where token_hash = $1",
        token_hash,
    )
    .fetch_optional(executor)
    .await
}

pub async fn count_emails_since(
    executor: impl PgExecutor<'_>,
    claim: &Claim,
    start_time: OffsetDateTime,
) -> Result<EmailCounts> {
    query_as!(
        EmailCounts,
        r#"select count(*) filter (where claim_id = $2) as "for_claim!", count(*) as "for_user!"
           from client_links where user_id = $1 and channel = 'email' and created_at > $3"#,
        claim.user_id,
        claim.id,
        start_time,
    )
    .fetch_one(executor)
    .await
}

pub async fn increment_used_count(executor: impl PgExecutor<'_>, link_id: Uuid) -> Result<()> {
    query!("update client_links set used_count = used_count + 1 where id = $1", link_id)
        .execute(executor)
        .await?;
    Ok(())
}
