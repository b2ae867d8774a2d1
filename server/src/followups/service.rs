use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::draft::build_draft;
use super::jobs::MailFollowup;
use super::queries;
use crate::claims::{self, Claim};
use crate::error::{ApiError, ApiResult};
use crate::jobs::enqueue_job;
use crate::revisions;
use crate::state::AppState;
use crate::timeline::{self, EventDetails};

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FollowupChannel {
    Email,
    /// The contractor called, or used the carrier's portal.
    External,
}

/// Each reminder allows one follow-up, which also absorbs a double tap and caps the mail.
pub async fn create_followup(
    state: &AppState,
    claim_id: Uuid,
    channel: FollowupChannel,
) -> ApiResult<()> {
    let (mut transaction, claim) = claims::begin_claim_transaction(&state.pool, claim_id).await?;
    if !claim.has_due_followup {
        return Err(ApiError::Conflict("followup_not_due"));
    }
    queries::set_followup_due(&mut *transaction, claim.id, false).await?;
    match channel {
        FollowupChannel::Email => {
            let draft = build_draft(&mut transaction, &claim)
                .await?
                .ok_or(ApiError::Conflict("invalid_status"))?;
            let message_id = revisions::generate_message_id(&state.config);
            let job = MailFollowup { claim_id, message_id, draft };
            enqueue_job(state, &mut transaction, job, MailFollowup::MAX_ATTEMPTS).await?;
        }
        FollowupChannel::External => {
            let details = EventDetails::Followup { recipient: None };
            timeline::record_event(&mut transaction, claim.id, details, state.clock.now()).await?;
        }
    }
    Ok(transaction.commit().await?)
}

/// An undelivered follow-up becomes due again, unless the claim's reminders have stopped since.
pub async fn restore_due_followup(
    transaction: &mut PgConnection,
    claim: &Claim,
) -> sqlx::Result<()> {
    queries::set_followup_due(transaction, claim.id, claim.next_reminder_at.is_some()).await
}
