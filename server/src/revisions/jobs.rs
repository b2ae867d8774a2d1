use anyhow::Context;
use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use lettre::message::{Attachment, MultiPart, SinglePart};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::delivery::record_sent;
use super::{Revision, RevisionState, SendFailure, create_claim_mail_builder, queries};
use crate::adapters::MailError;
use crate::claims::{self, Claim};
use crate::jobs::{get_job_state, is_last_attempt};
use crate::state::AppState;
use crate::validation::{MAX_LINE_LENGTH, collapse_whitespace};
use crate::{accounts, files};

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options.define_job::<MailRevision>()
}

/// A crash after the mail server's acceptance repeats the mail, with the same Message-ID.
#[derive(Serialize, Deserialize)]
pub(super) struct MailRevision {
    pub claim_id: Uuid,
    pub revision_id: Uuid,
}

impl TaskHandler for MailRevision {
    const IDENTIFIER: &'static str = "mail_revision";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        self.attempt_delivery(get_job_state(&context), is_last_attempt(&context)).await
    }
}

impl MailRevision {
    /// The attempts span 11 minutes, during which the claim accepts no other send.
    pub const MAX_ATTEMPTS: i16 = 7;

    async fn attempt_delivery(
        &self,
        state: &AppState,
        is_last_attempt: bool,
    ) -> anyhow::Result<()> {
        let Some(revision) = self.find_sending_revision(&state.pool).await? else {
            return Ok(());
        };
        let Err(error) = send_mail(state, revision).await else {
            return self.record_acceptance(state).await;
        };
        if let Some(MailError::Refused(reply)) = error.downcast_ref() {
            let detail = collapse_whitespace(reply).chars().take(MAX_LINE_LENGTH).collect();
            self.record_failure(state, SendFailure::Refused, Some(detail)).await
        } else if is_last_attempt {
            tracing::error!(revision_id = %self.revision_id, "counter mail failed: {error:#}");
            self.record_failure(state, SendFailure::Unavailable, None).await
        } else {
            Err(error)
        }
    }

    async fn record_acceptance(&self, state: &AppState) -> anyhow::Result<()> {
        let mut transaction = state.pool.begin().await?;
        if let Some((mut claim, mut revision)) = self.lock_revision(&mut transaction).await? {
            record_sent(&mut transaction, &mut claim, &mut revision, state.clock.now()).await?;
        }
        Ok(transaction.commit().await?)
    }

    async fn record_failure(
        &self,
        state: &AppState,
        reason: SendFailure,
        detail: Option<String>,
    ) -> anyhow::Result<()> {
        let mut transaction = state.pool.begin().await?;
        if let Some((_, mut revision)) = self.lock_revision(&mut transaction).await? {
            revision.state = RevisionState::Failed;
            revision.failure_reason = Some(reason);
            revision.failure_detail = detail;
            queries::update_delivery(&mut *transaction, &revision).await?;
        }
        Ok(transaction.commit().await?)
    }

    /// Returns `None` if the account was deleted, or another attempt has recorded its result.
    async fn lock_revision(
        &self,
        transaction: &mut PgConnection,
    ) -> sqlx::Result<Option<(Claim, Revision)>> {
        let claim = claims::lock_claim(transaction, self.claim_id).await?;
        Ok(claim.zip(self.find_sending_revision(transaction).await?))
    }

    async fn find_sending_revision(
        &self,
        executor: impl PgExecutor<'_>,
    ) -> sqlx::Result<Option<Revision>> {
        let revision = queries::find_revision(executor, self.revision_id).await?;
        Ok(revision.filter(|revision| revision.state == RevisionState::Sending))
    }
}

async fn send_mail(state: &AppState, revision: Revision) -> anyhow::Result<()> {
    let claim = claims::find_claim(&state.pool, revision.claim_id)
        .await?
        .context("claim of the revision is deleted")?;
    let user = accounts::get_user(&state.pool, claim.user_id).await?;
    let pdf_file = files::get_owned_file(&state.pool, user.id, revision.pdf_file_id).await?;
    let (Some(recipient), Some(subject), Some(body), Some(file_name)) =
        (revision.recipient, revision.subject, revision.body, pdf_file.name)
    else {
        anyhow::bail!("revision has no mail: revision_id={}", revision.id);
    };
    let attachment = Attachment::new(file_name)
        .body(files::read_file(state, pdf_file.id).await?, pdf_file.file_type.mime().parse()?);
    let message = create_claim_mail_builder(&claim, user.company_name, recipient.parse()?)?
        .message_id(revision.message_id)
        .subject(subject)
        .multipart(MultiPart::mixed().singlepart(SinglePart::plain(body)).singlepart(attachment))?;
    Ok(state.mailer.send_message(message).await?)
}
