use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::draft::build_draft;
use super::jobs::MailFollowup;
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::jobs::enqueue_job;
use crate::state::AppState;
use crate::timeline::{self, EventDetails};
use crate::{claims, revisions};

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
