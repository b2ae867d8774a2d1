use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor, Result, query, query_scalar};
use time::OffsetDateTime;
use uuid::Uuid;

use super::model::{EventDetails, TimelineEvent};

pub async fn record_event(
    transaction: &mut PgConnection,
    claim_id: Uuid,
    details: EventDetails,
    at: OffsetDateTime,
) -> Result<()> {
    query!(
        "insert into timeline_events (claim_id, details, at) values ($1, $2, $3)",
        claim_id,
        Json(details) as _,
        at
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Newest first.
pub async fn list_events(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
) -> Result<Vec<TimelineEvent>> {
    query!(
        r#"select id, at, details as "details: Json<EventDetails>" from timeline_events
           where claim_id = $1 order by sequence_number desc"#,
        claim_id,
    )
    .map(|row| TimelineEvent { id: row.id, at: row.at, details: row.details.0 })
    .fetch_all(executor)
    .await
}

pub async fn clear_unread_reply(executor: impl PgExecutor<'_>, claim_id: Uuid) -> Result<()> {
    query!("update claims set has_unread_reply = false where id = $1", claim_id)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn has_mailed_followup(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    since: OffsetDateTime,
) -> Result<bool> {
    query_scalar!(
        r#"select exists (
               select from timeline_events
               where claim_id = $1 and at > $2
                 and details ->> 'type' = 'followup' and details ->> 'recipient' is not null
           ) as "exists!""#,
        claim_id,
        since,
    )
    .fetch_one(executor)
    .await
}
