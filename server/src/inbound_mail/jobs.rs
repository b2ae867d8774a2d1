use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use mail::MessageKind;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use time::OffsetDateTime;
use uuid::Uuid;

use super::parser::parse_and_store_pdfs;
use super::queries;
use crate::claims::{self, Claim, ClaimEvent};
use crate::documents::{self, DocumentSource};
use crate::jobs::get_job_state;
use crate::state::AppState;
use crate::timeline::{self, EventDetails, ReceivedMail};
use crate::{followups, revisions};

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options.define_job::<ProcessMessage>()
}

/// Turns a stored message into the claim's documents and a timeline event.
#[derive(Serialize, Deserialize)]
pub(super) struct ProcessMessage {
    pub message_id: Uuid,
}

impl TaskHandler for ProcessMessage {
    const IDENTIFIER: &'static str = "process_inbound_message";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        self.process_message(get_job_state(&context)).await
    }
}

impl ProcessMessage {
    pub const MAX_ATTEMPTS: i16 = 25;

    async fn process_message(self, state: &AppState) -> anyhow::Result<()> {
        let Some(stored) = queries::find_unprocessed_message(&state.pool, self.message_id).await?
        else {
            return Ok(());
        };
        let (message, pdf_files) = parse_and_store_pdfs(state, &stored).await?;

        let mut transaction = state.pool.begin().await?;
        let Some(mut claim) = claims::lock_claim(&mut transaction, stored.claim_id).await? else {
            return Ok(());
        };
        if !queries::mark_processed(&mut *transaction, self.message_id).await? {
            return Ok(());
        }
        let mut mail = ReceivedMail {
            sender: message.sender,
            subject: message.subject,
            text: message.text,
            document_ids: Vec::new(),
            has_unreadable_attachment: message.attachments.has_unreadable,
        };
        for file in pdf_files {
            let source = DocumentSource::Email;
            mail.document_ids.push(
                documents::receive_document(state, &mut transaction, &claim, source, &[file])
                    .await?,
            );
        }
        let details = match message.kind {
            MessageKind::Reply => {
                let event = ClaimEvent::ReceiveReply;
                claims::transition_claim(&mut transaction, &mut claim, event, stored.received_at)
                    .await?;
                EventDetails::InsurerReply(mail)
            }
            MessageKind::AutomaticReply => EventDetails::AutomaticReply(mail),
            MessageKind::PermanentBounce => {
                apply_bounce(&mut transaction, &mut claim, &stored.content, stored.received_at)
                    .await?;
                EventDetails::Bounce(mail)
            }
        };
        timeline::record_event(&mut transaction, claim.id, details, stored.received_at).await?;
        Ok(transaction.commit().await?)
    }
}

/// A late bounce from a mistyped address must not undo a later send to the corrected one.
async fn apply_bounce(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    bounce: &[u8],
    now: OffsetDateTime,
) -> anyhow::Result<()> {
    let bounce = String::from_utf8_lossy(bounce).to_lowercase();
    let mut addresses = bounce
        .split(|character: char| character.is_whitespace() || "<>;:,\"'()".contains(character));
    let Some(revision) = revisions::find_latest_sent(&mut *transaction, claim.id).await? else {
        return Ok(());
    };
    let recipient = revision.recipient.as_deref();
    if !addresses.any(|address| Some(address.trim_end_matches('.')) == recipient) {
        return Ok(());
    }
    // A follow-up comes days after the counter, and its bounce does not undo that delivery.
    if timeline::has_mailed_followup(&mut *transaction, claim.id, revision.requested_at).await? {
        followups::restore_due_followup(transaction, claim).await?;
    } else {
        revisions::record_bounce(transaction, claim, now).await?;
    }
    Ok(())
}
