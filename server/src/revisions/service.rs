use std::io::Cursor;

use lettre::Address;
use sqlx::PgConnection;
use uuid::Uuid;

use super::delivery::{enqueue_mail, record_sent};
use super::mail::{format_counter_mail, generate_message_id};
use super::model::RevisionInput;
use super::{Revision, RevisionState, queries};
use crate::analysis::{self, AnalysisBlocker};
use crate::claims::{self, Claim, ClaimStatus};
use crate::counter_pdf::{self, CounterSnapshot};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::validation::{MAX_LINE_LENGTH, parse_text};
use crate::{accounts, comparisons, files};

/// Stores the counter as a revision and queues its mail. Without a `recipient`, marks it as sent.
pub async fn create_revision(
    state: &AppState,
    claim_id: Uuid,
    input: RevisionInput,
    recipient: Option<Address>,
) -> ApiResult<Revision> {
    let idempotency_key = parse_text(&input.idempotency_key, MAX_LINE_LENGTH)?
        .ok_or(ApiError::BadRequest("invalid_request"))?;
    let revisions = queries::list_revisions(&state.pool, claim_id).await?;
    let sequence_number = get_next_sequence_number(&revisions);
    if let Some(revision) = find_by_idempotency_key(revisions, &idempotency_key) {
        return Ok(revision);
    }
    let snapshot = counter_pdf::load_snapshot(state, claim_id).await?;
    let input = RevisionInput { idempotency_key, ..input };
    let draft = render_draft(state, &snapshot, input, recipient, sequence_number).await?;

    let draft_file_id = draft.pdf_file_id;
    let result = commit_draft(state, &snapshot, draft).await;
    if !result.as_ref().is_ok_and(|revision| revision.pdf_file_id == draft_file_id) {
        let mut transaction = state.pool.begin().await?;
        files::delete_unattached_files(state, &mut transaction, &[draft_file_id]).await?;
        transaction.commit().await?;
    }
    result
}

/// Queues a failed revision's mail again. Only the claim's latest revision can be retried, and
/// only while its estimate is the one in use.
pub async fn retry_revision(
    state: &AppState,
    claim: &Claim,
    revision_id: Uuid,
) -> ApiResult<Revision> {
    let mut transaction = state.pool.begin().await?;
    let claim = lock_sendable_claim(&mut transaction, claim).await?;
    let mut revisions = queries::list_revisions(&mut *transaction, claim.id).await?;
    let index = revisions.iter().position(|revision| revision.id == revision_id);
    let mut revision = revisions.swap_remove(index.ok_or(ApiError::NotFound)?);
    let is_current =
        index == Some(0) && revision.baseline_document_id == claim.baseline_document_id;
    match revision.state {
        RevisionState::Failed if is_current => {
            enqueue_mail(state, &mut transaction, &claim, &mut revision).await?;
        }
        RevisionState::Sending | RevisionState::Sent => {}
        _ => return Err(ApiError::Conflict("revision_not_retryable")),
    }
    transaction.commit().await?;
    Ok(revision)
}

/// Renders and stores the PDF, which takes too long to do while the claim is locked.
async fn render_draft(
    state: &AppState,
    snapshot: &CounterSnapshot,
    input: RevisionInput,
    recipient: Option<Address>,
    sequence_number: i32,
) -> ApiResult<Revision> {
    if snapshot.user.company_name.is_none() {
        return Err(ApiError::Conflict("company_details_missing"));
    }
    let language = input.language.unwrap_or(snapshot.user.language);
    let (subject, body) =
        recipient.is_some().then_some(format_counter_mail(snapshot, language)?).unzip();
    let file_name = counter_pdf::format_file_name(snapshot, language)?;
    let pdf = counter_pdf::render_counter(state, snapshot, language).await?;
    let pdf_file =
        files::store_file(state, snapshot.user.id, Some(&file_name), Cursor::new(pdf.content))
            .await?;
    let now = state.clock.now();
    Ok(Revision {
        id: Uuid::new_v4(),
        claim_id: snapshot.claim.id,
        sequence_number,
        idempotency_key: input.idempotency_key,
        number: snapshot.get_revision_number(),
        language,
        pdf_file_id: pdf_file.id,
        total: snapshot.totals.recoverable_total,
        message_id: recipient.is_some().then(|| generate_message_id(&state.config)),
        recipient: recipient.map(|address| address.to_string()),
        subject,
        body,
        baseline_document_id: snapshot.claim.baseline_document_id,
        roof_section: snapshot.profile.roof_section.clone(),
        created_at: now,
        state: RevisionState::Sending,
        request_count: 0,
        requested_at: now,
        failure_reason: None,
        failure_detail: None,
        sent_at: None,
        previous_status: None,
        previous_reminder_at: None,
    })
}

/// Returns the revision of a concurrent request instead of `draft`, if both have the same key.
async fn commit_draft(
    state: &AppState,
    snapshot: &CounterSnapshot,
    mut draft: Revision,
) -> ApiResult<Revision> {
    let mut transaction = state.pool.begin().await?;
    let mut claim = lock_sendable_claim(&mut transaction, &snapshot.claim).await?;
    let revisions = queries::list_revisions(&mut *transaction, claim.id).await?;
    // A send that overlaps the rendering would give two supplements the same number.
    let has_concurrent_send = get_next_sequence_number(&revisions) != draft.sequence_number
        || revisions.iter().any(|other| {
            other.number >= draft.number
                && matches!(other.state, RevisionState::Sending | RevisionState::Sent)
        });
    if let Some(revision) = find_by_idempotency_key(revisions, &draft.idempotency_key) {
        return Ok(revision);
    }
    if has_concurrent_send {
        return Err(ApiError::Conflict("send_in_progress"));
    }
    queries::insert_revision(&mut *transaction, &draft).await?;
    queries::insert_revision_lines(&mut transaction, draft.id, &snapshot.lines).await?;
    if draft.recipient.is_some() {
        enqueue_mail(state, &mut transaction, &claim, &mut draft).await?;
    } else {
        record_sent(&mut transaction, &mut claim, &mut draft, state.clock.now()).await?;
    }
    transaction.commit().await?;
    Ok(draft)
}

/// Locks the owner too, because the daily cap spans all of the owner's claims.
async fn lock_sendable_claim(transaction: &mut PgConnection, claim: &Claim) -> ApiResult<Claim> {
    accounts::lock_user(transaction, claim.user_id).await?;
    let claim = claims::lock_claim(transaction, claim.id).await?.ok_or(ApiError::NotFound)?;
    if claim.status == ClaimStatus::Closed {
        return Err(ApiError::Conflict("closed_claim_not_sendable"));
    }
    comparisons::check_nothing_granted(transaction, &claim).await?;
    // The estimate that was checked at opening can have been replaced or removed since.
    match analysis::find_blocker(transaction, &claim).await? {
        Some(AnalysisBlocker::LinesUnconfirmed) => Err(ApiError::Conflict("baseline_unconfirmed")),
        Some(_) => Err(ApiError::Conflict("baseline_missing")),
        None => Ok(claim),
    }
}

/// `revisions` is newest first.
fn get_next_sequence_number(revisions: &[Revision]) -> i32 {
    revisions.first().map_or(1, |latest| latest.sequence_number + 1)
}

fn find_by_idempotency_key(revisions: Vec<Revision>, key: &str) -> Option<Revision> {
    revisions.into_iter().find(|revision| revision.idempotency_key == key)
}
