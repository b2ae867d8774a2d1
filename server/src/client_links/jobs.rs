use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};
use supplement::Language;
use uuid::Uuid;

use super::invitation::create_invitation;
use crate::adapters::MailError;
use crate::jobs::{get_job_state, is_last_attempt};
use crate::state::AppState;

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options.define_job::<SendLinkEmail>()
}

/// Generates the token itself, so that the queue never stores one.
#[derive(Serialize, Deserialize)]
pub(super) struct SendLinkEmail {
    pub link_id: Uuid,
    pub recipient: String,
    pub language: Language,
}

impl TaskHandler for SendLinkEmail {
    const IDENTIFIER: &'static str = "send_link_email";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        self.send_email(get_job_state(&context), is_last_attempt(&context)).await
    }
}

impl SendLinkEmail {
    pub const MAX_ATTEMPTS: i16 = 10;

    async fn send_email(self, state: &AppState, is_last_attempt: bool) -> anyhow::Result<()> {
        let Self { link_id, recipient, language } = self;
        let invitation =
            create_invitation(&state.config, &mut *state.pool.acquire().await?, link_id, language)
                .await?;
        let Some(invitation) = invitation else { return Ok(()) };
        let message = invitation.build_email(&state.config, recipient.parse()?)?;
        match state.mailer.send_message(message).await {
            // The queue keeps a job whose last attempt failed, and this one holds a homeowner's address.
            Err(error) if is_last_attempt || matches!(error, MailError::Refused(_)) => {
                tracing::warn!(%link_id, %error, "client link email was not sent");
                Ok(())
            }
            result => Ok(result?),
        }
    }
}
