//! What the contractor reviews before sending.

use rust_decimal::Decimal;
use serde::Serialize;
use supplement::{Language, LocalizedText};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Revision, RevisionState, SendFailure, queries};
use crate::counter_pdf::load_snapshot;
use crate::counters::CounterLine;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct SendOverview {
    /// The latest recipient whose mail was not rejected, else `estimate_recipient`.
    #[schema(required)]
    recipient: Option<String>,
    /// The adjuster's address as the estimate prints it.
    #[schema(required)]
    estimate_recipient: Option<String>,
    total: Decimal,
    line_count: usize,
    photo_count: usize,
    missing_photo_count: usize,
    one_language_edits: Vec<OneLanguageEdit>,
    /// A send is refused until the account has a company name.
    is_company_missing: bool,
    /// Newest first.
    revisions: Vec<Revision>,
}

/// An included line whose description or justification was edited in `edited_language` only.
#[derive(Serialize, ToSchema)]
struct OneLanguageEdit {
    description: LocalizedText,
    edited_language: Language,
}

pub async fn load_overview(state: &AppState, claim_id: Uuid) -> ApiResult<SendOverview> {
    let snapshot = load_snapshot(state, claim_id).await?;
    let revisions = queries::list_revisions(&state.pool, claim_id).await?;
    let estimate_recipient = snapshot.estimate.adjuster_email.clone();
    let photo_count = snapshot.iterate_attached_photos().count();
    Ok(SendOverview {
        recipient: revisions.iter().find_map(get_reusable_recipient).or(estimate_recipient.clone()),
        estimate_recipient,
        total: snapshot.totals.recoverable_total,
        line_count: snapshot.lines.len(),
        photo_count,
        missing_photo_count: snapshot.photo_requirements.len() - photo_count,
        one_language_edits: snapshot.lines.iter().filter_map(find_one_language_edit).collect(),
        is_company_missing: snapshot.user.company_name.is_none(),
        revisions,
    })
}

fn get_reusable_recipient(revision: &Revision) -> Option<String> {
    let was_rejected = revision.state == RevisionState::Bounced
        || revision.failure_reason == Some(SendFailure::Refused);
    revision.recipient.clone().filter(|_| !was_rejected)
}

fn find_one_language_edit(line: &CounterLine) -> Option<OneLanguageEdit> {
    let [edited_language] = line.edited_languages[..] else {
        return None;
    };
    Some(OneLanguageEdit { description: line.description.clone(), edited_language })
}
