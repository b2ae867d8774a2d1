use sqlx::types::Json;
use sqlx::{PgConnection, Result, query};
use time::OffsetDateTime;
use uuid::Uuid;

use super::EventDetails;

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
