use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use time::serde::rfc3339;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ClaimStatus;

#[derive(Serialize, ToSchema)]
pub struct Claim {
    pub id: Uuid,
    pub user_id: Uuid,
    pub address: String,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    pub property_confirmed: bool,
    #[schema(required)]
    pub client_name: Option<String>,
    #[schema(required)]
    pub client_phone: Option<String>,
    #[schema(required)]
    pub client_email: Option<String>,
    #[schema(required)]
    pub carrier_name: Option<String>,
    #[schema(required)]
    pub claim_number: Option<String>,
    pub inbound_email: String,
    /// The estimate in use.
    #[schema(required)]
    pub baseline_document_id: Option<Uuid>,
    pub status: ClaimStatus,
    #[serde(skip)]
    pub previous_status: ClaimStatus,
    pub finding_count: i32,
    pub recoverable_total: Decimal,
    /// What remains of the sent counter. Null while the current counter has not been sent.
    #[schema(required)]
    pub ungranted_total: Option<Decimal>,
    pub approved_total: Decimal,
    /// What is withheld until the job is complete.
    pub collectible_total: Decimal,
    pub has_unread_reply: bool,
    /// Set by a follow-up reminder, until the contractor acts or the insurer replies.
    pub has_due_followup: bool,
    #[schema(required)]
    #[serde(with = "rfc3339::option")]
    pub opened_at: Option<OffsetDateTime>,
    #[schema(required)]
    #[serde(with = "rfc3339::option")]
    pub sent_at: Option<OffsetDateTime>,
    #[schema(required)]
    #[serde(with = "rfc3339::option")]
    pub next_reminder_at: Option<OffsetDateTime>,
    #[schema(required)]
    #[serde(with = "rfc3339::option")]
    pub job_completed_at: Option<OffsetDateTime>,
    #[schema(required)]
    #[serde(with = "rfc3339::option")]
    pub next_collection_reminder_at: Option<OffsetDateTime>,
    #[schema(required)]
    #[serde(with = "rfc3339::option")]
    pub collected_at: Option<OffsetDateTime>,
    #[serde(with = "rfc3339")]
    pub created_at: OffsetDateTime,
}

impl Claim {
    pub fn is_approved(&self) -> bool {
        self.get_status_before_closing() == ClaimStatus::Approved
    }

    pub fn is_denied(&self) -> bool {
        self.get_status_before_closing() == ClaimStatus::Denied
    }

    /// Closing a claim does not undo its outcome.
    pub fn get_status_before_closing(&self) -> ClaimStatus {
        if self.status == ClaimStatus::Closed { self.previous_status } else { self.status }
    }
}

#[derive(Serialize, ToSchema)]
pub struct ClaimDetail {
    #[serde(flatten)]
    pub claim: Claim,
    pub has_roof_profile: bool,
}

/// A claim's editable fields. An absent field is unchanged, and blank text clears its field.
#[derive(Deserialize, ToSchema)]
pub struct ClaimInput {
    /// Required for a new claim. Opening the claim freezes it.
    pub address: Option<String>,
    pub lat: Option<f64>,
    pub lng: Option<f64>,
    pub property_confirmed: Option<bool>,
    pub client_name: Option<String>,
    pub client_phone: Option<String>,
    pub client_email: Option<String>,
    pub carrier_name: Option<String>,
    pub claim_number: Option<String>,
}
