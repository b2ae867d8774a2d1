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

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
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

#[cfg(test)]
mod tests {
    use time::macros::datetime;

    use super::ClaimEvent::*;
    use super::ClaimStatus::*;
    use super::*;

    const CURRENT_REMINDER: Option<OffsetDateTime> = Some(datetime!(2027-01-08 12:00 UTC));
    const NEW_REMINDER: Option<OffsetDateTime> = Some(datetime!(2027-01-12 12:00 UTC));

    /// Returns the status and the reminder after `events`.
    fn apply_events(
        status: ClaimStatus,
        events: &[ClaimEvent],
    ) -> Option<(ClaimStatus, Option<OffsetDateTime>)> {
        let has_reminder = matches!(status, Sent | AwaitingResponse | PartiallyApproved);
        let next_reminder_at = CURRENT_REMINDER.filter(|_| has_reminder);
        let mut state = ClaimState { status, previous_status: Draft, next_reminder_at };
        for &event in events {
            state = apply_event(state, event, NEW_REMINDER?)?;
        }
        Some((state.status, state.next_reminder_at))
    }

    #[test]
    fn allowed_events_set_the_status_and_the_reminder() {
        let bounce = Bounce { status: PartiallyApproved, next_reminder_at: NEW_REMINDER };
        let table: &[(_, &[_], _, _)] = &[
            (Draft, &[StartAnalysis], Analyzing, None),
            (Analyzed, &[StartAnalysis, FinishAnalysis], Analyzed, None),
            (Analyzed, &[RemoveEstimate], Draft, None),
            (Analyzed, &[Open], Opened, None),
            (Sent, &[StartAnalysis, FinishAnalysis], Sent, CURRENT_REMINDER),
            (Opened, &[Send], Sent, NEW_REMINDER),
            (Denied, &[Send], Sent, NEW_REMINDER),
            (Sent, &[bounce], PartiallyApproved, NEW_REMINDER),
            (Approved, &[bounce], Approved, None),
            (Sent, &[ReceiveReply], AwaitingResponse, NEW_REMINDER),
            (AwaitingResponse, &[ReceiveReply], AwaitingResponse, NEW_REMINDER),
            (Draft, &[ReceiveReply], Draft, None),
            (PartiallyApproved, &[ReceiveReply], PartiallyApproved, CURRENT_REMINDER),
            (Sent, &[RecordOutcome(Outcome::Approved)], Approved, None),
            (Sent, &[RecordOutcome(Outcome::Denied)], Denied, None),
            (
                Sent,
                &[RecordOutcome(Outcome::PartiallyApproved)],
                PartiallyApproved,
                CURRENT_REMINDER,
            ),
            (Sent, &[Close], Closed, None),
            (Sent, &[Close, ReceiveReply, Reopen], Sent, NEW_REMINDER),
            (Approved, &[Close, Reopen], Approved, None),
        ];
        for &(status, events, expected_status, expected_reminder) in table {
            let expected = Some((expected_status, expected_reminder));
            assert_eq!(apply_events(status, events), expected, "{status:?}, {events:?}");
        }
    }

    #[test]
    fn other_events_are_refused() {
        let table = [
            (Draft, Open),
            (Opened, Open),
            (Analyzed, Send),
            (Closed, Send),
            (Analyzed, RecordOutcome(Outcome::Approved)),
            (Draft, Close),
            (Closed, Close),
            (Sent, Reopen),
        ];
        for (status, event) in table {
            assert_eq!(apply_events(status, &[event]), None, "{status:?}, {event:?}");
        }
    }
}
