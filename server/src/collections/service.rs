use uuid::Uuid;

use super::{build_collection, queries};
use crate::claims::{self, ClaimStatus};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::timeline::{self, EventDetails};

/// Starts the collection reminders, if there is money to collect. A repeated call changes nothing.
pub async fn complete_job(state: &AppState, claim_id: Uuid) -> ApiResult<()> {
    let (mut transaction, mut claim) =
        claims::begin_claim_transaction(&state.pool, claim_id).await?;
    if claim.job_completed_at.is_some() {
        return Ok(());
    }
    if claim.status == ClaimStatus::Closed {
        return Err(ApiError::Conflict("invalid_status"));
    }
    let now = state.clock.now();
    claim.job_completed_at = Some(now);
    timeline::record_event(&mut transaction, claim.id, EventDetails::JobComplete, now).await?;

    let collection = build_collection(&mut transaction, &claim).await?;
    if !collection.items.is_empty() {
        let interval = claims::get_reminder_interval(&mut transaction, &claim).await?;
        claim.next_collection_reminder_at = Some(now + interval);
        let details = EventDetails::Reminder { collection: Some(collection) };
        timeline::record_event(&mut transaction, claim.id, details, now).await?;
    }
    queries::update_collection(&mut *transaction, &claim).await?;
    Ok(transaction.commit().await?)
}

/// Ends the collection reminders. A repeated call changes nothing.
pub async fn mark_collected(state: &AppState, claim_id: Uuid) -> ApiResult<()> {
    let (mut transaction, mut claim) =
        claims::begin_claim_transaction(&state.pool, claim_id).await?;
    if claim.collected_at.is_some() {
        return Ok(());
    }
    if claim.job_completed_at.is_none() {
        return Err(ApiError::Conflict("invalid_status"));
    }
    let now = state.clock.now();
    claim.collected_at = Some(now);
    claim.next_collection_reminder_at = None;
    queries::update_collection(&mut *transaction, &claim).await?;
    let details = EventDetails::Collected { total: claim.collectible_total };
    timeline::record_event(&mut transaction, claim.id, details, now).await?;
    Ok(transaction.commit().await?)
}
