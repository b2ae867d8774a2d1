//! The claim status table.

use serde::{Deserialize, Serialize};
use time::OffsetDateTime;
use utoipa::ToSchema;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "claim_status", rename_all = "snake_case")]
pub enum ClaimStatus {
    Draft,
    Analyzing,
    Analyzed,
    Opened,
    Sent,
    AwaitingResponse,
    Approved,
    PartiallyApproved,
    Denied,
    Closed,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Outcome {
    Approved,
    PartiallyApproved,
    Denied,
}

#[derive(Debug, Clone, Copy)]
pub enum ClaimEvent {
    /// Analysis starts and finishes in one transaction, so a failure restores the earlier status.
    StartAnalysis,
    FinishAnalysis,
    /// The estimate in use was removed, and the claim has no other.
    RemoveEstimate,
    Open,
    Send,
    /// A permanent bounce, with the values that the claim had before the send.
    Bounce {
        status: ClaimStatus,
        next_reminder_at: Option<OffsetDateTime>,
    },
    ReceiveReply,
    RecordOutcome(Outcome),
    Close,
    Reopen,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct ClaimState {
    pub status: ClaimStatus,
    pub previous_status: ClaimStatus,
    pub next_reminder_at: Option<OffsetDateTime>,
}

/// Returns the state after `event`, or `None` if the status does not allow it. `followup_at` is
/// the current time plus the user's follow-up interval.
pub fn apply_event(
    state: ClaimState,
    event: ClaimEvent,
    followup_at: OffsetDateTime,
) -> Option<ClaimState> {
    use ClaimEvent::*;
    use ClaimStatus::*;

    let is_opened = !matches!(state.status, Draft | Analyzing | Analyzed);
    let is_active = is_opened && state.status != Closed;
    let (status, next_reminder_at) = match (state.status, event) {
        (Draft | Analyzed, StartAnalysis) => (Analyzing, None),
        (Analyzing, FinishAnalysis) => (Analyzed, None),
        (Analyzed, RemoveEstimate) => (Draft, None),
        (_, StartAnalysis | FinishAnalysis | RemoveEstimate) => return Some(state),
        (Analyzed, Open) => (Opened, None),
        (_, Send) if is_active => (Sent, Some(followup_at)),
        (Sent, Bounce { status, next_reminder_at }) => (status, next_reminder_at),
        (Sent | AwaitingResponse, ReceiveReply) => (AwaitingResponse, Some(followup_at)),
        (_, ReceiveReply | Bounce { .. }) => return Some(state),
        (_, RecordOutcome(outcome)) if is_opened => match outcome {
            Outcome::Approved => (Approved, None),
            Outcome::Denied => (Denied, None),
            Outcome::PartiallyApproved => {
                (PartiallyApproved, state.next_reminder_at.or(Some(followup_at)))
            }
        },
        (_, Close) if is_active => (Closed, None),
        (Closed, Reopen) => {
            let has_reminder =
                matches!(state.previous_status, Sent | AwaitingResponse | PartiallyApproved);
            (state.previous_status, has_reminder.then_some(followup_at))
        }
        _ => return None,
    };
    Some(ClaimState { status, previous_status: state.status, next_reminder_at })
}
