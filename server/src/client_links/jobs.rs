use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};
use supplement::Language;
use uuid::Uuid;

use super::invitation::create_invitation;
use crate::adapters::MailError;
use crate::jobs::{enqueue_job, get_job_state, is_last_attempt};
use crate::notice::build_notice;
use crate::state::AppState;
use crate::{accounts, claims};

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options.define_job::<SendLinkEmail>().define_job::<ReportUnsentLink>()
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
        let Self { link_id, language, .. } = self;
        let invitation =
            create_invitation(&state.config, &mut *state.pool.acquire().await?, link_id, language)
                .await?;
        let Some(invitation) = invitation else { return Ok(()) };
        let message = invitation.build_email(&state.config, self.recipient.parse()?)?;
        match state.mailer.send_message(message).await {
            // The queue keeps a job whose last attempt failed, and this one holds a homeowner's address.
            Err(error) if is_last_attempt || matches!(error, MailError::Refused(_)) => {
                tracing::warn!(%link_id, %error, "client link email was not sent");
                let mut connection = state.pool.acquire().await?;
                let job = ReportUnsentLink { claim_id: invitation.claim_id };
                enqueue_job(state, &mut connection, job, ReportUnsentLink::MAX_ATTEMPTS).await
            }
            result => Ok(result?),
        }
    }
}

/// Tells the contractor, who would otherwise wait for an upload that cannot arrive.
#[derive(Serialize, Deserialize)]
struct ReportUnsentLink {
    claim_id: Uuid,
}

impl TaskHandler for ReportUnsentLink {
    const IDENTIFIER: &'static str = "report_unsent_link";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        self.send_notice(get_job_state(&context)).await
    }
}

impl ReportUnsentLink {
    const MAX_ATTEMPTS: i16 = 25;

    async fn send_notice(self, state: &AppState) -> anyhow::Result<()> {
        let Some(claim) = claims::find_claim(&state.pool, self.claim_id).await? else {
            return Ok(());
        };
        let user = accounts::get_user(&state.pool, claim.user_id).await?;
        let (recipient, arguments) = (user.email.parse()?, [("address", claim.address.into())]);
        let notice =
            build_notice(&state.config, recipient, user.language, "unsent-link-mail", &arguments)?;
        Ok(state.mailer.send_message(notice).await?)
    }
}
