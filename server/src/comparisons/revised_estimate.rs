//! Finds the estimate with which the carrier answered a sent counter.

use estimate::Estimate;
use sqlx::{PgConnection, Result};
use uuid::Uuid;

use super::queries;
use crate::claims::Claim;
use crate::documents::{self, CheckedEstimate};
use crate::revisions::{self, Revision};

pub struct RevisedEstimate {
    pub document_id: Uuid,
    pub is_trusted: bool,
    pub estimate: Estimate,
    pub baseline: Estimate,
}

/// Returns the latest estimate that arrived after the send. Skips another claim's estimate, and a
/// copy of one that a sent counter rests on, which replies often attach.
pub async fn find_revised_estimate(
    connection: &mut PgConnection,
    revision: &Revision,
) -> Result<Option<RevisedEstimate>> {
    let Some(baseline) =
        documents::load_baseline(connection, revision.baseline_document_id).await?
    else {
        return Ok(None);
    };
    for document_id in queries::list_later_document_ids(&mut *connection, revision).await? {
        let checked = documents::load_checked_estimate(connection, document_id).await?;
        if let Some(CheckedEstimate { estimate, is_trusted }) = checked
            && !is_of_other_claim(&estimate, &baseline)
            && !is_copy_of_any_baseline(connection, revision.claim_id, &estimate).await?
        {
            return Ok(Some(RevisedEstimate { document_id, is_trusted, estimate, baseline }));
        }
    }
    Ok(None)
}

/// Returns the trusted revision of the sent counter's estimate, or else the estimate in use.
pub async fn load_latest_estimate(
    connection: &mut PgConnection,
    claim: &Claim,
) -> Result<Option<Estimate>> {
    if let Some(revision) = revisions::find_latest_sent(&mut *connection, claim.id).await?
        && let Some(revised) = find_revised_estimate(connection, &revision).await?
        && revised.is_trusted
    {
        return Ok(Some(revised.estimate));
    }
    documents::load_baseline(connection, claim.baseline_document_id).await
}

/// Compares the summaries too, because some layouts print overhead and profit only there.
async fn is_copy_of_any_baseline(
    connection: &mut PgConnection,
    claim_id: Uuid,
    estimate: &Estimate,
) -> Result<bool> {
    for document_id in queries::list_baseline_ids(&mut *connection, claim_id).await? {
        if let Some(baseline) = documents::load_estimate(connection, document_id).await?
            && baseline.lines == estimate.lines
            && baseline.summary == estimate.summary
        {
            return Ok(true);
        }
    }
    Ok(false)
}

/// Both the claim number and the insured must differ, because a scan can misread either.
fn is_of_other_claim(estimate: &Estimate, baseline: &Estimate) -> bool {
    are_different(estimate.claim_number.as_deref(), baseline.claim_number.as_deref())
        && are_different(estimate.insured_name.as_deref(), baseline.insured_name.as_deref())
}

/// Ignores case and punctuation. A missing value differs from nothing.
fn are_different(first: Option<&str>, second: Option<&str>) -> bool {
    let normalize_text = |text: &str| {
        text.to_lowercase().replace(|character: char| !character.is_alphanumeric(), "")
    };
    first.zip(second).is_some_and(|(first, second)| normalize_text(first) != normalize_text(second))
}
