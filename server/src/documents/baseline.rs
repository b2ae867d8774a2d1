//! The estimate in use, and the effect of a document's change on its claim.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{load_estimate, queries};
use crate::claims::Claim;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::validation::{MAX_LINE_LENGTH, parse_text};
use crate::{analysis, comparisons};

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
    Ok(comparisons::refresh_recovery(transaction, claim).await?)
}

/// Also fills the claim's carrier name and claim number where they are empty.
pub async fn set_baseline(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    document_id: Uuid,
) -> ApiResult<()> {
    let estimate = load_estimate(transaction, document_id)
        .await?
        .ok_or(ApiError::Conflict("document_not_an_estimate"))?;
    let parse_field = |text: Option<String>| parse_text(&text?, MAX_LINE_LENGTH).ok()?;
    claim.baseline_document_id = Some(document_id);
    claim.carrier_name = claim.carrier_name.take().or(parse_field(estimate.carrier_name));
    claim.claim_number = claim.claim_number.take().or(parse_field(estimate.claim_number));
    Ok(queries::update_baseline(transaction, claim).await?)
}
