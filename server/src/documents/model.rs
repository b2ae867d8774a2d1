use estimate::{EstimateLine, FailureReason};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use utoipa::ToSchema;
use uuid::Uuid;

use super::reconciliation::Reconciliation;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "document_source", rename_all = "snake_case")]
pub enum DocumentSource {
    Upload,
    ClientLink,
    Email,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "parse_status", rename_all = "snake_case")]
pub enum ParseStatus {
    Pending,
    Parsed,
    Failed,
}

#[derive(Serialize, ToSchema)]
pub struct Document {
    pub id: Uuid,
    pub claim_id: Uuid,
    pub source: DocumentSource,
    /// The first file, which `mime` and `name` describe too.
    pub file_id: Uuid,
    pub mime: &'static str,
    #[schema(required)]
    pub name: Option<String>,
    /// One PDF, or photos in page order.
    pub file_ids: Vec<Uuid>,
    /// 0 until the document is read.
    pub page_count: i32,
    pub parse_status: ParseStatus,
    #[schema(required)]
    pub ocr_progress: Option<OcrProgress>,
    /// Null in a failed document when the server, not the file, was at fault.
    #[schema(required)]
    pub failure_reason: Option<FailureReason>,
    /// Present for an estimate.
    #[schema(required)]
    pub reconciliation: Option<Reconciliation>,
    /// Present for a measurement report.
    #[schema(required)]
    pub report: Option<ReportOverview>,
    /// A sent counter rests on this estimate, so it cannot be changed, removed or replaced.
    pub is_frozen: bool,
    #[serde(with = "time::serde::rfc3339")]
    pub received_at: OffsetDateTime,
}

/// Counts only the pages that need OCR.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
pub struct OcrProgress {
    pub finished_page_count: u32,
    pub page_count: u32,
}

#[derive(Serialize, ToSchema)]
pub struct ReportOverview {
    #[schema(required)]
    pub area_sf: Option<Decimal>,
    #[schema(required)]
    pub pitch_rise: Option<u8>,
}

#[derive(Serialize, ToSchema)]
pub struct StoredEstimateLine {
    pub id: Uuid,
    #[serde(skip)]
    pub position: i32,
    #[serde(flatten)]
    pub line: EstimateLine,
}
