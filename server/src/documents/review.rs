//! What was read from an estimate, arranged for the contractor to check against the paper.

use estimate::{Estimate, EstimateSummary, sum_counted_lines};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use time::Date;
use utoipa::ToSchema;
use uuid::Uuid;

use super::loading::{load_document, load_estimate};
use super::model::{Document, StoredEstimateLine};
use super::queries;
use crate::error::{ApiError, ApiResult};

#[derive(Serialize, ToSchema)]
pub struct EstimateReview {
    document: Document,
    #[schema(required)]
    carrier_name: Option<String>,
    #[schema(required)]
    claim_number: Option<String>,
    #[schema(required)]
    insured_name: Option<String>,
    #[schema(required)]
    date_of_loss: Option<Date>,
    summary: EstimateSummary,
    sections: Vec<EstimateSection>,
}

#[derive(Serialize, ToSchema)]
struct EstimateSection {
    /// The headings, outermost first.
    path: Vec<String>,
    lines: Vec<StoredEstimateLine>,
    line_total: Decimal,
    /// Present only where it differs from `line_total`.
    #[schema(required)]
    printed_total: Option<Decimal>,
}

pub async fn load_review(
    connection: &mut PgConnection,
    document_id: Uuid,
) -> ApiResult<EstimateReview> {
    let estimate = load_estimate(connection, document_id).await?.ok_or(ApiError::NotFound)?;
    let document = load_document(connection, document_id).await?.ok_or(ApiError::NotFound)?;
    let lines = queries::list_lines(connection, document_id).await?;
    Ok(EstimateReview {
        document,
        sections: group_lines(&estimate, lines),
        carrier_name: estimate.carrier_name,
        claim_number: estimate.claim_number,
        insured_name: estimate.insured_name,
        date_of_loss: estimate.date_of_loss,
        summary: estimate.summary,
    })
}

/// Includes a section of which only the total was read, so that its lines can be added.
fn group_lines(estimate: &Estimate, mut lines: Vec<StoredEstimateLine>) -> Vec<EstimateSection> {
    let unreconciled = &estimate.unreconciled_sections;
    let line_paths = estimate.lines.iter().map(|line| &line.section);
    let mut sections: Vec<EstimateSection> = Vec::new();
    for path in line_paths.chain(unreconciled.iter().map(|entry| &entry.section)) {
        if sections.iter().any(|section| section.path == *path) {
            continue;
        }
        let lines: Vec<_> = lines.extract_if(.., |stored| stored.line.section == *path).collect();
        sections.push(EstimateSection {
            path: path.clone(),
            line_total: sum_counted_lines(lines.iter().map(|stored| &stored.line)),
            printed_total: unreconciled
                .iter()
                .find(|entry| entry.section == *path)
                .map(|entry| entry.printed_total),
            lines,
        });
    }
    sections
}
