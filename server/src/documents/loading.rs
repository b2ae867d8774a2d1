//! Assembles stored rows into estimates and the API's documents.

use estimate::{DocumentContent, Estimate};
use rust_decimal::Decimal;
use sqlx::{PgConnection, Result};
use uuid::Uuid;

use super::model::{Document, ReportOverview};
use super::queries::{self, DocumentRow};
use super::reconciliation::{Reconciliation, replace_lines};

pub struct CheckedEstimate {
    pub estimate: Estimate,
    /// Whether a counter may rest on the estimate: a dropped row would become a false finding.
    pub is_trusted: bool,
}

/// What the findings need of a [`CheckedEstimate`].
pub struct EstimateOverview {
    pub replacement_cost_value: Option<Decimal>,
    pub is_trusted: bool,
}

/// Returns the estimate with the contractor's corrections, or `None` for any other document.
pub async fn load_estimate(
    connection: &mut PgConnection,
    document_id: Uuid,
) -> Result<Option<Estimate>> {
    match queries::find_document(&mut *connection, document_id).await? {
        Some(row) => assemble_estimate(connection, &row).await,
        None => Ok(None),
    }
}

/// Takes the `baseline_document_id` of a claim or of a revision.
pub async fn load_baseline(
    connection: &mut PgConnection,
    baseline_document_id: Option<Uuid>,
) -> Result<Option<Estimate>> {
    match baseline_document_id {
        Some(document_id) => load_estimate(connection, document_id).await,
        None => Ok(None),
    }
}

pub async fn load_checked_estimate(
    connection: &mut PgConnection,
    document_id: Uuid,
) -> Result<Option<CheckedEstimate>> {
    let Some(row) = queries::find_document(&mut *connection, document_id).await? else {
        return Ok(None);
    };
    Ok(assemble_estimate(connection, &row).await?.map(|estimate| CheckedEstimate {
        is_trusted: Reconciliation::new(&estimate, &row).is_trusted(),
        estimate,
    }))
}

/// Reads the lines only if the parser's own reconciliation does not settle `is_trusted`.
pub async fn load_estimate_overview(
    connection: &mut PgConnection,
    document_id: Uuid,
) -> Result<Option<EstimateOverview>> {
    let Some(row) = queries::find_document(&mut *connection, document_id).await? else {
        return Ok(None);
    };
    let Some(DocumentContent::Estimate(parsed)) = row.content.as_deref() else { return Ok(None) };
    let is_trusted = parsed.is_reconciled && !row.has_corrections
        || load_checked_estimate(connection, document_id)
            .await?
            .is_some_and(|checked| checked.is_trusted);
    let replacement_cost_value = parsed.summary.replacement_cost_value;
    Ok(Some(EstimateOverview { replacement_cost_value, is_trusted }))
}

pub async fn load_document(
    connection: &mut PgConnection,
    document_id: Uuid,
) -> Result<Option<Document>> {
    let row = queries::find_document(&mut *connection, document_id).await?;
    let files = queries::list_files(&mut *connection, document_id).await?;
    let (Some(row), Some(first_file)) = (row, files.first()) else { return Ok(None) };
    let estimate = assemble_estimate(connection, &row).await?;
    Ok(Some(Document {
        id: row.id,
        claim_id: row.claim_id,
        source: row.source,
        file_id: first_file.id,
        mime: first_file.file_type.mime(),
        name: first_file.name.clone(),
        file_ids: files.iter().map(|file| file.id).collect(),
        page_count: row.page_count,
        parse_status: row.parse_status,
        ocr_progress: row.ocr_progress.as_deref().copied(),
        failure_reason: match row.content.as_deref() {
            Some(DocumentContent::Failed { failure_reason }) => Some(*failure_reason),
            _ => None,
        },
        reconciliation: estimate.map(|estimate| Reconciliation::new(&estimate, &row)),
        report: match row.content.as_deref() {
            Some(DocumentContent::MeasurementReport(report)) => Some(ReportOverview {
                area_sf: report.measurements.area_sf,
                pitch_rise: report.measurements.pitch_rise,
            }),
            _ => None,
        },
        is_frozen: queries::is_frozen(connection, document_id).await?,
        received_at: row.received_at,
    }))
}

async fn assemble_estimate(
    connection: &mut PgConnection,
    row: &DocumentRow,
) -> Result<Option<Estimate>> {
    let Some(DocumentContent::Estimate(estimate)) = row.content.as_deref() else { return Ok(None) };
    let stored_lines = queries::list_lines(connection, row.id).await?;
    let lines = stored_lines.into_iter().map(|stored| stored.line).collect();
    Ok(Some(replace_lines(*estimate.clone(), lines)))
}
