use sqlx::{PgExecutor, Result, query, query_as, query_scalar};
use time::OffsetDateTime;
use uuid::Uuid;

pub struct NewMessage<'a> {
    pub deduplication_hash: &'a [u8],
    pub has_null_sender: bool,
    pub content: &'a [u8],
    pub received_at: OffsetDateTime,
}

pub struct UnprocessedMessage {
    pub claim_id: Uuid,
    pub user_id: Uuid,
    pub has_null_sender: bool,
    pub content: Vec<u8>,
    pub received_at: OffsetDateTime,
}

pub async fn find_claim_id(
    executor: impl PgExecutor<'_>,
    inbound_email: &str,
) -> Result<Option<Uuid>> {
    query_scalar!("select id from claims where inbound_email = $1", inbound_email)
        .fetch_optional(executor)
        .await
}

/// Returns `None` for a duplicate.
pub async fn insert_message(
    executor: impl PgExecutor<'_>,
    claim_id: Option<Uuid>,
    message: &NewMessage<'_>,
) -> Result<Option<Uuid>> {
    query_scalar!(
        "insert into inbound_messages
             (claim_id, deduplication_hash, has_null_sender, content, received_at)
         values ($1, $2, $3, $4, $5) on conflict do nothing returning id",
        claim_id,
        message.deduplication_hash,
        message.has_null_sender,
        message.content,
        message.received_at,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_unprocessed_message(
    executor: impl PgExecutor<'_>,
    message_id: Uuid,
) -> Result<Option<UnprocessedMessage>> {
    query_as!(
        UnprocessedMessage,
        r#"select claims.id as claim_id, user_id, has_null_sender, content as "content!", received_at
           from inbound_messages join claims on claims.id = claim_id
           where inbound_messages.id = $1 and content is not null"#,
        message_id,
    )
    .fetch_optional(executor)
    .await
}

/// Returns `false` if another attempt has already processed the message.
pub async fn mark_processed(executor: impl PgExecutor<'_>, message_id: Uuid) -> Result<bool> {
    let result = query!(
        "update inbound_messages set content = null where id = $1 and content is not null",
        message_id
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_postmaster_mail(
    executor: impl PgExecutor<'_>,
    cutoff: OffsetDateTime,
) -> Result<()> {
    query!("delete from inbound_messages where claim_id is null and received_at < $1", cutoff)
        .execute(executor)
        .await?;
    Ok(())
}
