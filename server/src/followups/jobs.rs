use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use lettre::message::header::ContentType;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::draft::FollowupDraft;
use super::restore_due_followup;
use crate::adapters::MailError;
use crate::claims::{self, Claim};
use crate::jobs::{get_job_state, is_last_attempt};
use crate::state::AppState;
use crate::timeline::{self, EventDetails};
use crate::{accounts, revisions};

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options.define_job::<MailFollowup>()
}

#[derive(Serialize, Deserialize)]
pub(super) struct MailFollowup {
    pub claim_id: Uuid,
    /// The same on every attempt, so that the recipient's mailbox drops a repeat.
    pub message_id: String,
    pub draft: FollowupDraft,
}

impl TaskHandler for MailFollowup {
    const IDENTIFIER: &'static str = "mail_followup";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_job_state(&context);
        let Some(claim) = claims::find_claim(&state.pool, self.claim_id).await? else {
            return Ok(());
        };
        let message = self.build_message(state, &claim).await?;
        match state.mailer.send_message(message).await {
            Err(error @ MailError::Unavailable(_)) if !is_last_attempt(&context) => {
                Err(error.into())
            }
            result => self.record_result(state, result.is_ok()).await,
        }
    }
}

impl MailFollowup {
    pub const MAX_ATTEMPTS: i16 = 10;

    async fn build_message(
        &self,
        state: &AppState,
        claim: &Claim,
    ) -> anyhow::Result<lettre::Message> {
        let user = accounts::get_user(&state.pool, claim.user_id).await?;
        Ok(revisions::create_claim_mail_builder(
            claim,
            user.company_name,
            self.draft.recipient.parse()?,
        )?
        .message_id(Some(self.message_id.clone()))
        .in_reply_to(self.draft.in_reply_to.clone())
        .references(self.draft.in_reply_to.clone())
        .subject(&self.draft.subject)
        .header(ContentType::TEXT_PLAIN)
        .body(self.draft.text.clone())?)
    }

    async fn record_result(self, state: &AppState, is_accepted: bool) -> anyhow::Result<()> {
        let (mut transaction, claim) =
            claims::begin_claim_transaction(&state.pool, self.claim_id).await?;
        let recipient = self.draft.recipient;
        let details = if is_accepted {
            EventDetails::Followup { recipient: Some(recipient) }
        } else {
            restore_due_followup(&mut transaction, &claim).await?;
            EventDetails::FollowupFailure { recipient }
        };
        timeline::record_event(&mut transaction, claim.id, details, state.clock.now()).await?;
        Ok(transaction.commit().await?)
    }
}
