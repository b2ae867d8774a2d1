use sqlx::{PgExecutor, Result, query};
use uuid::Uuid;

pub async fn set_followup_due(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    is_due: bool,
) -> Result<()> {
    query!("update claims set has_due_followup = $2 where id = $1", claim_id, is_due)
        .execute(executor)
        .await?;
    Ok(())
}
