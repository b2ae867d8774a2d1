use uuid::Uuid;

use super::model::{EventDetails, StatusChange};
use super::queries;
use crate::claims::{self, ClaimEvent, Outcome};
use crate::comparisons;
use crate::error::ApiResult;
use crate::state::AppState;

pub async fn change_status(
    state: &AppState,
    claim_id: Uuid,
    change: StatusChange,
) -> ApiResult<()> {
    let event = match change {
        StatusChange::Approved => ClaimEvent::RecordOutcome(Outcome::Approved),
        StatusChange::PartiallyApproved => ClaimEvent::RecordOutcome(Outcome::PartiallyApproved),
        StatusChange::Denied => ClaimEvent::RecordOutcome(Outcome::Denied),
        StatusChange::Closed => ClaimEvent::Close,
        StatusChange::Reopened => ClaimEvent::Reopen,
    };
    let now = state.clock.now();
    let (mut transaction, mut claim) =
        claims::begin_claim_transaction(&state.pool, claim_id).await?;
    claims::transition_claim(&mut transaction, &mut claim, event, now).await?;
    if claim.status != claim.previous_status {
        let details = EventDetails::StatusChange { status: claim.status };
        queries::record_event(&mut transaction, claim.id, details, now).await?;
    }
    comparisons::refresh_recovery(&mut transaction, &mut claim, now).await?;
    Ok(transaction.commit().await?)
}
