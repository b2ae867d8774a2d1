//! The free preview of a counter. Its types have no field that could carry a line's content.

use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use supplement::Rule;
use utoipa::ToSchema;

use super::{ClaimDocuments, queries};
use crate::claims::{Claim, ClaimStatus};
use crate::counters::{self, CounterLine};
use crate::documents;
use crate::error::ApiResult;

/// Covers the included lines only.
#[derive(Serialize, ToSchema)]
pub struct Findings {
    finding_count: i32,
    categories: Vec<FindingCategory>,
    recoverable_total: Decimal,
    /// The estimate's replacement cost value.
    #[schema(required)]
    carrier_total: Option<Decimal>,
    #[schema(required)]
    blocker: Option<AnalysisBlocker>,
}

#[derive(Serialize, ToSchema)]
struct FindingCategory {
    /// Null for the lines that the contractor added.
    #[schema(required)]
    rule: Option<Rule>,
    line_count: usize,
}

/// Why a claim's findings are absent or not yet reliable.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AnalysisBlocker {
    EstimateMissing,
    EstimatePending,
    RoofProfileMissing,
    /// A row that the parser dropped would appear as a missing item.
    LinesUnconfirmed,
}

pub async fn summarize_findings(
    connection: &mut PgConnection,
    claim: &Claim,
) -> ApiResult<Findings> {
    let lines = counters::list_lines(connection, claim.id).await?;
    let totals = counters::calculate_totals(&lines);
    let estimate = ClaimDocuments::load(connection, claim).await?.estimate;
    Ok(Findings {
        finding_count: totals.included_count,
        categories: count_categories(&lines),
        recoverable_total: totals.recoverable_total,
        carrier_total: estimate.and_then(|estimate| {
            estimate.summary.replacement_cost_value.or(estimate.summary.line_item_total)
        }),
        blocker: find_blocker(connection, claim).await?,
    })
}

pub async fn find_blocker(
    connection: &mut PgConnection,
    claim: &Claim,
) -> ApiResult<Option<AnalysisBlocker>> {
    use AnalysisBlocker::*;

    let Some(document_id) = claim.baseline_document_id else {
        let is_pending = queries::has_pending_document(connection, claim.id).await?;
        return Ok(Some(if is_pending { EstimatePending } else { EstimateMissing }));
    };
    if claim.status == ClaimStatus::Draft {
        return Ok(Some(RoofProfileMissing));
    }
    let is_trusted = documents::are_lines_trusted(connection, document_id).await?;
    Ok((!is_trusted).then_some(LinesUnconfirmed))
}

fn count_categories(lines: &[CounterLine]) -> Vec<FindingCategory> {
    let mut rules: Vec<_> =
        lines.iter().filter(|line| line.included).map(|line| line.rule).collect();
    rules.sort_by_key(|rule| (rule.is_none(), *rule));
    rules
        .chunk_by(PartialEq::eq)
        .map(|chunk| FindingCategory { rule: chunk[0], line_count: chunk.len() })
        .collect()
}
