use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use supplement::Language;
use time::OffsetDateTime;
use time::serde::rfc3339;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::claims::ClaimStatus;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "revision_state", rename_all = "snake_case")]
pub enum RevisionState {
    Sending,
    Sent,
    Failed,
    Bounced,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "send_failure", rename_all = "snake_case")]
pub enum SendFailure {
    Refused,
    Unavailable,
}

/// A row of `counter_revisions`, whose migration describes the columns.
#[derive(Serialize, ToSchema)]
pub struct Revision {
    pub id: Uuid,
    pub claim_id: Uuid,
    #[serde(skip)]
    pub sequence_number: i32,
    #[serde(skip)]
    pub idempotency_key: String,
    /// Printed on the PDF. Counts delivered supplements only.
    pub number: i32,
    pub language: Language,
    pub pdf_file_id: Uuid,
    pub total: Decimal,
    /// Null for a counter that was marked as sent.
    #[schema(required)]
    pub recipient: Option<String>,
    /// With its angle brackets.
    #[serde(skip)]
    pub message_id: Option<String>,
    #[serde(skip)]
    pub subject: Option<String>,
    #[serde(skip)]
    pub body: Option<String>,
    #[serde(skip)]
    pub baseline_document_id: Option<Uuid>,
    #[serde(skip)]
    pub roof_section: Option<Vec<String>>,
    #[serde(with = "rfc3339")]
    pub created_at: OffsetDateTime,
    pub state: RevisionState,
    #[serde(skip)]
    pub request_count: i32,
    #[serde(skip)]
    pub requested_at: OffsetDateTime,
    #[schema(required)]
    pub failure_reason: Option<SendFailure>,
    /// The mail server's reply to a refused message.
    #[schema(required)]
    pub failure_detail: Option<String>,
    #[schema(required)]
    #[serde(with = "rfc3339::option")]
    pub sent_at: Option<OffsetDateTime>,
    #[serde(skip)]
    pub previous_status: Option<ClaimStatus>,
    #[serde(skip)]
    pub previous_reminder_at: Option<OffsetDateTime>,
}

#[derive(Deserialize, ToSchema)]
pub struct RevisionInput {
    /// A request that repeats one of the claim's keys returns that key's revision and sends nothing.
    #[schema(min_length = 1, max_length = 200)]
    pub idempotency_key: String,
    /// Defaults to the user's language.
    pub language: Option<Language>,
}
