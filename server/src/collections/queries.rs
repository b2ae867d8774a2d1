use sqlx::{PgExecutor, Result, query};

use crate::claims::Claim;

pub async fn update_collection(executor: impl PgExecutor<'_>, claim: &Claim) -> Result<()> {
    query!(
        "update claims set job_completed_at = $2, next_collection_reminder_at = $3,
                           collected_at = $4, collectible_total = $5
         where id = $1",
        claim.id,
        claim.job_completed_at,
        claim.next_collection_reminder_at,
        claim.collected_at,
        claim.collectible_total,
    )
    .execute(executor)
    .await?;
    Ok(())
}
