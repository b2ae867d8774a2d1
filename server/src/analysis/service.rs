use sqlx::PgConnection;
use supplement::{AnalysisInput, RoofProfile, find_omissions};

use super::inputs::{ClaimDocuments, is_florida_address, load_claim_documents};
use crate::claims::{self, Claim, ClaimEvent, ClaimStatus};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::{counters, prices, roof_profiles};

/// Brings the counter of `claim`, which `transaction` has locked, up to date with its inputs. The
/// rules take milliseconds, so they run under that lock, where no stale result can be stored.
pub async fn analyze_claim(
    state: &AppState,
    transaction: &mut PgConnection,
    claim: &mut Claim,
) -> ApiResult<()> {
    let documents = load_claim_documents(transaction, claim).await?;
    let profile = roof_profiles::load_profile(&mut *transaction, claim.id).await?;
    analyze_documents(state, transaction, claim, &documents, profile.as_ref()).await
}

/// Like [`analyze_claim`], for a caller that has loaded the claim's `documents` and `profile`.
pub async fn analyze_documents(
    state: &AppState,
    transaction: &mut PgConnection,
    claim: &mut Claim,
    documents: &ClaimDocuments,
    profile: Option<&RoofProfile>,
) -> ApiResult<()> {
    let Some(estimate) = &documents.estimate else {
        return clear_analysis(state, transaction, claim).await;
    };
    let Some(profile) = profile else { return Ok(()) };

    let findings = find_omissions(&AnalysisInput {
        estimate,
        profile,
        report: documents.report.as_ref(),
        saved_prices: &prices::load_saved_prices(&mut *transaction, claim.user_id).await?,
        state_code: is_florida_address(&claim.address).then_some("FL"),
    })?;
    counters::store_findings(transaction, claim, findings).await?;
    // Any other status is the same after an analysis as before it.
    if claim.status == ClaimStatus::Draft {
        let now = state.clock.now();
        claims::transition_claim(transaction, claim, ClaimEvent::StartAnalysis, now).await?;
        claims::transition_claim(transaction, claim, ClaimEvent::FinishAnalysis, now).await?;
    }
    Ok(())
}

/// An opened claim keeps the lines that the contractor paid for.
async fn clear_analysis(
    state: &AppState,
    transaction: &mut PgConnection,
    claim: &mut Claim,
) -> ApiResult<()> {
    if claims::is_claim_opened(&mut *transaction, claim.id).await? {
        return Ok(());
    }
    counters::store_findings(transaction, claim, Vec::new()).await?;
    claims::transition_claim(transaction, claim, ClaimEvent::RemoveEstimate, state.clock.now())
        .await
}
