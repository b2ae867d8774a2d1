//! Keeps a claim's grants and recovery totals in step with its documents, sends and status.

use rust_decimal::Decimal;
use sqlx::{PgConnection, Result};
use supplement::{SentLine, compare_estimates, sum_amounts};
use time::OffsetDateTime;
use uuid::Uuid;

use super::revised_estimate::find_revised_estimate;
use super::{ComparedLine, queries};
use crate::claims::Claim;
use crate::collections;
use crate::error::{ApiError, ApiResult};
use crate::revisions::{self, Revision, RevisionState};

pub struct SentCounter {
    pub revision: Revision,
    pub lines: Vec<ComparedLine>,
    /// Whether its ungranted lines were carried into the next supplement.
    pub is_superseded: bool,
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

    fn list_granted_lines(&self) -> impl Iterator<Item = SentLine> {
        self.lines.iter().filter_map(|line| {
            Some(SentLine { quantity: line.grant?.quantity, ..line.to_sent_line() })
        })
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

/// Fails if sending the counter as it is could ask again for what the carrier has granted.
pub async fn check_nothing_granted(connection: &mut PgConnection, claim: &Claim) -> ApiResult<()> {
    let counter = find_latest_counter(connection, claim.id).await?;
    let Some(counter) = counter.filter(|counter| !counter.is_superseded) else { return Ok(()) };
    if !counter.sum_granted(claim).is_zero() {
        return Err(ApiError::Conflict("counter_has_granted_lines"));
    }
    let revised = find_revised_estimate(connection, &counter.revision).await?;
    if revised.is_some_and(|revised| !revised.is_trusted) {
        return Err(ApiError::Conflict("revised_lines_unconfirmed"));
    }
    Ok(())
}

/// Follows every change to the documents, sends, grants or status of `claim`, which `transaction`
/// has locked.
pub async fn refresh_recovery(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    now: OffsetDateTime,
) -> Result<()> {
    store_computed_grants(transaction, claim.id).await?;
    let counters = list_sent_counters(transaction, claim.id).await?;
    claim.ungranted_total =
        counters.first().filter(|counter| !counter.is_superseded).map(SentCounter::sum_ungranted);
    claim.approved_total = sum_amounts(counters.iter().map(|counter| counter.sum_granted(claim)));
    queries::update_claim_totals(&mut *transaction, claim).await?;
    collections::refresh_collection(transaction, claim, now).await?;
    Ok(())
}

/// Compares the latest sent counter with its revised estimate, unless it is superseded.
async fn store_computed_grants(transaction: &mut PgConnection, claim_id: Uuid) -> Result<()> {
    let counters = list_sent_counters(transaction, claim_id).await?;
    let Some(counter) = counters.first().filter(|counter| !counter.is_superseded) else {
        return Ok(());
    };
    queries::delete_computed_grants(&mut *transaction, counter.revision.id).await?;
    let revised = find_revised_estimate(transaction, &counter.revision).await?;
    let Some(revised) = revised.filter(|revised| revised.is_trusted) else {
        return Ok(());
    };
    // What was granted of earlier counters on the same baseline is part of the increase over it.
    // Those lines go first, so that it is not granted a second time.
    let mut sent_lines: Vec<_> = counters[1..]
        .iter()
        .filter(|earlier| {
            earlier.revision.baseline_document_id == counter.revision.baseline_document_id
        })
        .flat_map(SentCounter::list_granted_lines)
        .collect();
    let earlier_line_count = sent_lines.len();
    sent_lines.extend(counter.lines.iter().map(ComparedLine::to_sent_line));

    let roof_section = counter.revision.roof_section.as_deref();
    let grants = compare_estimates(&revised.baseline, &revised.estimate, roof_section, &sent_lines);
    for (line, grant) in counter.lines.iter().zip(grants.into_iter().skip(earlier_line_count)) {
        if let Some(grant) = grant {
            queries::upsert_grant(&mut *transaction, line.id, grant, false).await?;
        }
    }
    Ok(())
}
