//! Keeps a claim's grants and recovery totals in step with its documents, sends and status.

use estimate::Estimate;
use rust_decimal::Decimal;
use sqlx::{PgConnection, Result};
use supplement::{compare_estimates, sum_amounts};
use uuid::Uuid;

use super::{ComparedLine, queries};
use crate::claims::Claim;
use crate::revisions::{self, Revision, RevisionState};
use crate::{collections, documents};

pub struct SentCounter {
    pub revision: Revision,
    pub lines: Vec<ComparedLine>,
    /// Whether its ungranted lines were carried into the next supplement.
    pub is_superseded: bool,
}

pub struct RevisedEstimate {
    pub document_id: Uuid,
    pub is_trusted: bool,
    estimate: Estimate,
    baseline: Estimate,
}

impl SentCounter {
    /// An unmarked line counts in full once the contractor has marked the claim approved.
    pub fn sum_granted(&self, claim: &Claim) -> Decimal {
        sum_amounts(self.lines.iter().map(|line| match line.grant {
            Some(grant) => grant.amount,
            None if claim.is_approved() && !self.is_superseded => line.total,
            None => Decimal::ZERO,
        }))
    }

    fn sum_ungranted(&self) -> Decimal {
        sum_amounts(self.lines.iter().map(ComparedLine::get_ungranted_amount))
    }
}

/// Returns the latest sent counter, then the superseded ones. Any other was sent again with the
/// same lines, and would count twice.
pub async fn list_sent_counters(
    connection: &mut PgConnection,
    claim_id: Uuid,
) -> Result<Vec<SentCounter>> {
    let revisions = revisions::list_revisions(&mut *connection, claim_id).await?;
    let mut counters = Vec::new();
    for revision in revisions.into_iter().filter(|revision| revision.state == RevisionState::Sent) {
        let is_superseded = queries::is_superseded(&mut *connection, revision.id).await?;
        if is_superseded || counters.is_empty() {
            let lines = queries::list_compared_lines(&mut *connection, revision.id).await?;
            counters.push(SentCounter { revision, lines, is_superseded });
        }
    }
    Ok(counters)
}

pub async fn find_latest_counter(
    connection: &mut PgConnection,
    claim_id: Uuid,
) -> Result<Option<SentCounter>> {
    Ok(list_sent_counters(connection, claim_id).await?.into_iter().next())
}

/// Whether sending the counter as it is would ask again for what the carrier has granted.
pub async fn has_granted_lines(connection: &mut PgConnection, claim: &Claim) -> Result<bool> {
    let counter = find_latest_counter(connection, claim.id).await?;
    Ok(counter
        .is_some_and(|counter| !counter.is_superseded && !counter.sum_granted(claim).is_zero()))
}

/// Follows every change to the documents, sends, grants or status of `claim`, which `transaction`
/// has locked.
pub async fn refresh_recovery(transaction: &mut PgConnection, claim: &mut Claim) -> Result<()> {
    let latest_counter = find_latest_counter(transaction, claim.id).await?;
    if let Some(counter) = latest_counter.filter(|counter| !counter.is_superseded) {
        store_computed_grants(transaction, &counter).await?;
    }
    let counters = list_sent_counters(transaction, claim.id).await?;
    claim.ungranted_total =
        counters.first().filter(|counter| !counter.is_superseded).map(SentCounter::sum_ungranted);
    claim.approved_total = sum_amounts(counters.iter().map(|counter| counter.sum_granted(claim)));
    claim.collectible_total = collections::build_collection(transaction, claim).await?.total;
    queries::update_claim_totals(transaction, claim).await
}

/// Returns the latest estimate that arrived after the send. A copy of the baseline, which replies
/// often attach, is not a revision.
pub async fn find_revised_estimate(
    connection: &mut PgConnection,
    revision: &Revision,
) -> Result<Option<RevisedEstimate>> {
    let Some(baseline) = load_optional_estimate(connection, revision.baseline_document_id).await?
    else {
        return Ok(None);
    };
    for document_id in queries::list_later_document_ids(&mut *connection, revision).await? {
        let estimate = documents::load_estimate(connection, document_id).await?;
        if let Some(estimate) = estimate.filter(|estimate| estimate.lines != baseline.lines) {
            let is_trusted = documents::are_lines_trusted(connection, document_id).await?;
            return Ok(Some(RevisedEstimate { document_id, is_trusted, estimate, baseline }));
        }
    }
    Ok(None)
}

async fn load_optional_estimate(
    connection: &mut PgConnection,
    document_id: Option<Uuid>,
) -> Result<Option<Estimate>> {
    match document_id {
        Some(document_id) => documents::load_estimate(connection, document_id).await,
        None => Ok(None),
    }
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
    load_optional_estimate(connection, claim.baseline_document_id).await
}

async fn store_computed_grants(
    transaction: &mut PgConnection,
    counter: &SentCounter,
) -> Result<()> {
    queries::delete_computed_grants(&mut *transaction, counter.revision.id).await?;
    let revised = find_revised_estimate(transaction, &counter.revision).await?;
    let Some(revised) = revised.filter(|revised| revised.is_trusted) else {
        return Ok(());
    };
    let sent_lines: Vec<_> = counter.lines.iter().map(ComparedLine::to_sent_line).collect();
    let roof_section = counter.revision.roof_section.as_deref();
    let grants = compare_estimates(&revised.baseline, &revised.estimate, roof_section, &sent_lines);
    for (line, grant) in counter.lines.iter().zip(grants) {
        if let Some(grant) = grant {
            queries::upsert_grant(&mut *transaction, line.id, grant, false).await?;
        }
    }
    Ok(())
}
