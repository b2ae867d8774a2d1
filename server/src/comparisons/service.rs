use rust_decimal::{Decimal, dec};
use supplement::{Grant, calculate_line_total};
use uuid::Uuid;

use super::model::{Comparison, GrantInput, propose_status};
use super::queries;
use super::recovery::{find_latest_counter, refresh_recovery};
use super::revised_estimate::find_revised_estimate;
use crate::claims::{self, Claim};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const MAX_GRANTED_AMOUNT: Decimal = dec!(10_000_000);

/// Returns `None` until a counter has been sent.
pub async fn load_comparison(state: &AppState, claim: &Claim) -> ApiResult<Option<Comparison>> {
    let mut connection = state.pool.acquire().await?;
    let Some(counter) = find_latest_counter(&mut connection, claim.id).await? else {
        return Ok(None);
    };
    let revised = find_revised_estimate(&mut connection, &counter.revision).await?;
    Ok(Some(Comparison {
        revision_number: counter.revision.number,
        sent_total: counter.revision.total,
        granted_total: counter.sum_granted(claim),
        revised_document_id: revised.as_ref().map(|revised| revised.document_id),
        needs_line_confirmation: revised.is_some_and(|revised| !revised.is_trusted),
        proposed_status: propose_status(&counter.lines),
        is_superseded: counter.is_superseded,
        lines: counter.lines,
    }))
}

pub async fn set_manual_grant(
    state: &AppState,
    claim_id: Uuid,
    line_id: Uuid,
    input: GrantInput,
) -> ApiResult<()> {
    let (mut transaction, mut claim) =
        claims::begin_claim_transaction(&state.pool, claim_id).await?;
    let counter =
        find_latest_counter(&mut transaction, claim.id).await?.ok_or(ApiError::NotFound)?;
    let line = counter.lines.iter().find(|line| line.id == line_id).ok_or(ApiError::NotFound)?;
    if counter.is_superseded {
        return Err(ApiError::Conflict("revision_superseded"));
    }
    // Rounded as its column is, so that `is_complete` describes the stored value.
    let quantity = input.quantity.round_dp(2);
    if !(Decimal::ZERO..=line.quantity).contains(&quantity) {
        return Err(ApiError::BadRequest("invalid_granted_quantity"));
    }
    let amount = input.amount.unwrap_or(calculate_line_total(quantity, line.unit_price));
    let max_amount = if quantity.is_zero() { Decimal::ZERO } else { MAX_GRANTED_AMOUNT };
    if !(Decimal::ZERO..=max_amount).contains(&amount) {
        return Err(ApiError::BadRequest("invalid_granted_amount"));
    }
    let grant = Grant { quantity, amount, is_complete: quantity == line.quantity };
    queries::upsert_grant(&mut *transaction, line.id, grant, true).await?;
    refresh_recovery(&mut transaction, &mut claim, state.clock.now()).await?;
    Ok(transaction.commit().await?)
}
