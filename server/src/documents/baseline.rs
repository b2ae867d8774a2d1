//! The estimate in use, and the effect of a document's change on its claim.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{load_baseline, load_estimate, queries};
use crate::claims::Claim;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::validation::{MAX_LINE_LENGTH, parse_text};
use crate::{analysis, comparisons, roof_profiles};

/// Follows every change to a parsed document of `claim`, which `transaction` has locked. A claim
/// without an estimate in use takes its earliest one.
pub async fn refresh_claim(
    state: &AppState,
    transaction: &mut PgConnection,
    claim: &mut Claim,
) -> ApiResult<()> {
    if claim.baseline_document_id.is_none() {
        let estimate_ids =
            queries::list_document_ids(&mut *transaction, claim.id, Some("estimate")).await?;
        if let Some(&document_id) = estimate_ids.first() {
            set_baseline(transaction, claim, document_id).await?;
        }
    }
    analysis::analyze_claim(state, transaction, claim).await?;
    Ok(comparisons::refresh_recovery(transaction, claim, state.clock.now()).await?)
}

/// Also fills the claim's carrier name and claim number where they are empty, and keeps the roof
/// answers on the same roof.
pub async fn set_baseline(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    document_id: Uuid,
) -> ApiResult<()> {
    let estimate = load_estimate(transaction, document_id)
        .await?
        .ok_or(ApiError::Conflict("document_not_an_estimate"))?;
    if let Some(previous) = load_baseline(transaction, claim.baseline_document_id).await? {
        roof_profiles::transfer_roof_selection(transaction, claim.id, &previous, &estimate).await?;
    }
    claim.baseline_document_id = Some(document_id);
    claim.carrier_name = claim.carrier_name.take().or(parse_detail(estimate.carrier_name));
    claim.claim_number = claim.claim_number.take().or(parse_detail(estimate.claim_number));
    Ok(queries::update_baseline(transaction, claim).await?)
}

/// Clears the carrier name and claim number that came from the estimate in use, before the
/// contractor replaces or removes it: it can be the estimate of another claim.
pub async fn clear_copied_details(
    transaction: &mut PgConnection,
    claim: &mut Claim,
) -> ApiResult<()> {
    if let Some(estimate) = load_baseline(transaction, claim.baseline_document_id).await? {
        claim
            .carrier_name
            .take_if(|name| parse_detail(estimate.carrier_name).as_ref() == Some(name));
        claim
            .claim_number
            .take_if(|number| parse_detail(estimate.claim_number).as_ref() == Some(number));
        queries::update_baseline(transaction, claim).await?;
    }
    Ok(())
}

fn parse_detail(text: Option<String>) -> Option<String> {
    parse_text(&text?, MAX_LINE_LENGTH).ok()?
}
