use rust_decimal::Decimal;
use serde::Serialize;
use supplement::sum_amounts;
use time::OffsetDateTime;
use time::serde::rfc3339;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ClaimStatus;

#[derive(Serialize, ToSchema)]
pub struct ClaimList {
    /// Those that need action first, then newest first.
    claims: Vec<ClaimSummary>,
    /// Still to recover, over the claims that are not approved, denied or closed.
    outstanding_total: Decimal,
    approved_total: Decimal,
}

/// The fields of a `Claim` that the list shows, searches and schedules reminders from.
#[derive(Serialize, ToSchema)]
pub struct ClaimSummary {
    pub id: Uuid,
    pub address: String,
    #[schema(required)]
    pub client_name: Option<String>,
    #[schema(required)]
    pub carrier_name: Option<String>,
    #[schema(required)]
    pub claim_number: Option<String>,
    #[schema(required)]
    pub baseline_document_id: Option<Uuid>,
    pub status: ClaimStatus,
    pub finding_count: i32,
    pub recoverable_total: Decimal,
    #[schema(required)]
    pub ungranted_total: Option<Decimal>,
    pub approved_total: Decimal,
    pub collectible_total: Decimal,
    pub has_unread_reply: bool,
    pub has_due_followup: bool,
    #[schema(required)]
    #[serde(with = "rfc3339::option")]
    pub opened_at: Option<OffsetDateTime>,
    #[schema(required)]
    #[serde(with = "rfc3339::option")]
    pub next_reminder_at: Option<OffsetDateTime>,
    #[schema(required)]
    #[serde(with = "rfc3339::option")]
    pub job_completed_at: Option<OffsetDateTime>,
    #[schema(required)]
    #[serde(with = "rfc3339::option")]
    pub next_collection_reminder_at: Option<OffsetDateTime>,
    #[serde(with = "rfc3339")]
    pub created_at: OffsetDateTime,
}

impl ClaimList {
    pub fn new(claims: Vec<ClaimSummary>) -> Self {
        Self {
            outstanding_total: sum_amounts(claims.iter().map(ClaimSummary::get_outstanding_total)),
            approved_total: sum_amounts(claims.iter().map(|claim| claim.approved_total)),
            claims,
        }
    }
}

impl ClaimSummary {
    fn get_outstanding_total(&self) -> Decimal {
        match self.status {
            ClaimStatus::Approved | ClaimStatus::Denied | ClaimStatus::Closed => Decimal::ZERO,
            _ => self.ungranted_total.unwrap_or(self.recoverable_total),
        }
    }
}
