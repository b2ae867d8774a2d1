use sqlx::PgConnection;
use time::OffsetDateTime;
use uuid::Uuid;

use super::{Collection, build_collection, queries};
use crate::claims::{self, Claim, ClaimStatus};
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

    let collection = refresh_collection(&mut transaction, &mut claim, now).await?;
    if !collection.items.is_empty() {
        let details = EventDetails::Reminder { collection: Some(collection) };
        timeline::record_event(&mut transaction, claim.id, details, now).await?;
    }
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

/// Updates the collectible total of `claim`, which `transaction` has locked. Its reminder runs
/// while a completed job has money to collect and the claim is not closed.
pub async fn refresh_collection(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    now: OffsetDateTime,
) -> sqlx::Result<Collection> {
    let collection = build_collection(transaction, claim).await?;
    claim.collectible_total = collection.total;
    let needs_reminder = claim.job_completed_at.is_some()
        && claim.collected_at.is_none()
        && claim.status != ClaimStatus::Closed
        && !collection.items.is_empty();
    if !needs_reminder {
        claim.next_collection_reminder_at = None;
    } else if claim.next_collection_reminder_at.is_none() {
        let interval = claims::get_reminder_interval(transaction, claim).await?;
        claim.next_collection_reminder_at = Some(now + interval);
    }
    queries::update_collection(transaction, claim).await?;
    Ok(collection)
}
