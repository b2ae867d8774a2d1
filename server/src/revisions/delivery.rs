//! A revision's state changes. Each takes a transaction that has locked the claim.

use sqlx::PgConnection;
use time::{Duration, OffsetDateTime};

use super::jobs::MailRevision;
use super::{Revision, RevisionState, queries};
use crate::claims::{self, Claim, ClaimEvent, ClaimStatus};
use crate::comparisons;
use crate::error::{ApiError, ApiResult};
use crate::jobs::enqueue_job;
use crate::state::AppState;
use crate::timeline::{self, EventDetails};

const MAX_DAILY_MAILS_PER_CLAIM: i64 = 5;
const MAX_DAILY_MAILS_PER_USER: i64 = 50;

pub async fn enqueue_mail(
    state: &AppState,
    transaction: &mut PgConnection,
    claim: &Claim,
    revision: &mut Revision,
) -> ApiResult<()> {
    let now = state.clock.now();
    let counts =
        queries::count_mail_requests(&mut *transaction, claim, now - Duration::DAY).await?;
    if counts.claim_count >= MAX_DAILY_MAILS_PER_CLAIM {
        return Err(ApiError::TooManyRequests("claim_send_limit"));
    }
    if counts.user_count >= MAX_DAILY_MAILS_PER_USER {
        return Err(ApiError::TooManyRequests("user_send_limit"));
    }
    revision.state = RevisionState::Sending;
    revision.request_count += 1;
    revision.requested_at = now;
    revision.failure_reason = None;
    revision.failure_detail = None;
    queries::update_delivery(&mut *transaction, revision).await?;
    let job = MailRevision { claim_id: claim.id, revision_id: revision.id };
    Ok(enqueue_job(state, transaction, job, MailRevision::MAX_ATTEMPTS).await?)
}

pub async fn record_sent(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    revision: &mut Revision,
    now: OffsetDateTime,
) -> ApiResult<()> {
    revision.state = RevisionState::Sent;
    revision.sent_at = Some(now);
    revision.previous_status = Some(claim.get_status_before_closing());
    revision.previous_reminder_at = claim.next_reminder_at;
    queries::update_delivery(&mut *transaction, revision).await?;
    apply_mail_event(transaction, claim, ClaimEvent::Send, now).await?;
    comparisons::refresh_recovery(transaction, claim, now).await?;
    let details = EventDetails::Sent {
        revision_number: revision.number,
        recipient: revision.recipient.clone(),
        total: revision.total,
        pdf_file_id: revision.pdf_file_id,
    };
    Ok(timeline::record_event(transaction, claim.id, details, now).await?)
}

/// Marks the latest mailed revision as bounced and undoes its effect on `claim`. A second report
/// of the same bounce changes nothing.
pub async fn record_bounce(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    now: OffsetDateTime,
) -> ApiResult<()> {
    let mailed_revision = queries::list_revisions(&mut *transaction, claim.id)
        .await?
        .into_iter()
        .find(|revision| revision.recipient.is_some() && revision.sent_at.is_some())
        .filter(|revision| revision.state == RevisionState::Sent);
    let Some(mut revision) = mailed_revision else {
        return Ok(());
    };
    revision.state = RevisionState::Bounced;
    queries::update_delivery(&mut *transaction, &revision).await?;

    let latest_sent = queries::find_latest_sent(&mut *transaction, claim.id).await?;
    let was_marked_as_sent_since =
        latest_sent.as_ref().is_some_and(|sent| sent.sequence_number > revision.sequence_number);
    if let Some(status) = revision.previous_status
        && !was_marked_as_sent_since
    {
        claim.sent_at = latest_sent.and_then(|sent| sent.sent_at);
        let event = ClaimEvent::Bounce { status, next_reminder_at: revision.previous_reminder_at };
        apply_mail_event(transaction, claim, event, now).await?;
    }
    Ok(comparisons::refresh_recovery(transaction, claim, now).await?)
}

/// A claim that was closed while its mail was in transit stays closed, and reopens to the status
/// that `event` gives it.
async fn apply_mail_event(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    event: ClaimEvent,
    now: OffsetDateTime,
) -> ApiResult<()> {
    let events = match claim.status {
        ClaimStatus::Closed => vec![ClaimEvent::Reopen, event, ClaimEvent::Close],
        _ => vec![event],
    };
    for event in events {
        claims::transition_claim(transaction, claim, event, now).await?;
    }
    Ok(())
}
