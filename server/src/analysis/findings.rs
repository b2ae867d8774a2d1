//! The free preview of a counter. Its types have no field that could carry a line's content.

use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use supplement::Rule;
use utoipa::ToSchema;

use super::queries;
use crate::claims::{Claim, ClaimStatus};
use crate::counters::{self, CounterLine};
use crate::documents::{self, EstimateOverview};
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
    let baseline = load_baseline_overview(connection, claim).await?;
    Ok(Findings {
        finding_count: totals.included_count,
        categories: count_categories(&lines),
        recoverable_total: totals.recoverable_total,
        blocker: classify_blocker(connection, claim, baseline.as_ref()).await?,
        carrier_total: baseline.and_then(|overview| overview.replacement_cost_value),
    })
}

pub async fn find_blocker(
    connection: &mut PgConnection,
    claim: &Claim,
) -> ApiResult<Option<AnalysisBlocker>> {
    let baseline = load_baseline_overview(connection, claim).await?;
    classify_blocker(connection, claim, baseline.as_ref()).await
}

async fn load_baseline_overview(
    connection: &mut PgConnection,
    claim: &Claim,
) -> sqlx::Result<Option<EstimateOverview>> {
    match claim.baseline_document_id {
        Some(document_id) => documents::load_estimate_overview(connection, document_id).await,
        None => Ok(None),
    }
}

async fn classify_blocker(
    connection: &mut PgConnection,
    claim: &Claim,
    baseline: Option<&EstimateOverview>,
) -> ApiResult<Option<AnalysisBlocker>> {
    use AnalysisBlocker::*;

    let Some(baseline) = baseline else {
        let is_pending = queries::has_pending_document(connection, claim.id).await?;
        return Ok(Some(if is_pending { EstimatePending } else { EstimateMissing }));
    };
    if claim.status == ClaimStatus::Draft {
        return Ok(Some(RoofProfileMissing));
    }
    Ok((!baseline.is_trusted).then_some(LinesUnconfirmed))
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
