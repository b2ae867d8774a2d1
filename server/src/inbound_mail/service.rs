use aws_lc_rs::digest::{SHA256, digest};
use mail_parser::MessageParser;
use uuid::Uuid;

use super::jobs::ProcessMessage;
use super::queries;
use crate::jobs::enqueue_job;
use crate::state::AppState;

pub struct Envelope {
    /// Empty for a bounce.
    pub sender: String,
    pub recipients: Vec<Recipient>,
}

pub enum Recipient {
    Claim(Uuid),
    Postmaster,
}

pub(super) async fn find_recipient(
    state: &AppState,
    address: &str,
) -> sqlx::Result<Option<Recipient>> {
    let address = address.to_lowercase();
    // `RCPT TO:<Postmaster>`, without a domain, parses as an empty address.
    if address.is_empty()
        || address.eq_ignore_ascii_case(&format!("postmaster@{}", state.config.inbound_mail_domain))
    {
        return Ok(Some(Recipient::Postmaster));
    }
    Ok(queries::find_claim_id(&state.pool, &address).await?.map(Recipient::Claim))
}

/// Stores `content` for each recipient that does not have it yet, and enqueues its processing.
pub async fn accept_message(
    state: &AppState,
    envelope: &Envelope,
    content: &[u8],
) -> anyhow::Result<()> {
    let headers = MessageParser::default().parse_headers(content);
    let message_id = headers.as_ref().and_then(|headers| headers.message_id());
    let hash = digest(&SHA256, message_id.map_or(content, str::as_bytes));
    let message = queries::NewMessage {
        deduplication_hash: hash.as_ref(),
        has_null_sender: envelope.sender.is_empty(),
        content,
        received_at: state.clock.now(),
    };

    let mut transaction = state.pool.begin().await?;
    for recipient in &envelope.recipients {
        match recipient {
            Recipient::Postmaster => {
                queries::insert_message(&mut *transaction, None, &message).await?;
                tracing::warn!("mail for the postmaster is stored in inbound_messages");
            }
            Recipient::Claim(claim_id) => {
                let inserted_id =
                    queries::insert_message(&mut *transaction, Some(*claim_id), &message).await?;
                if let Some(message_id) = inserted_id {
                    let job = ProcessMessage { message_id };
                    enqueue_job(state, &mut transaction, job, ProcessMessage::MAX_ATTEMPTS).await?;
                }
            }
        }
    }
    Ok(transaction.commit().await?)
}
