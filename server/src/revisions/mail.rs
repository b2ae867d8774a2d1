//! Mail from a claim's own address to the insurer.

use lettre::address::Envelope;
use lettre::message::{Mailbox, MessageBuilder};
use lettre::{Address, Message};
use supplement::{Language, format_money};
use uuid::Uuid;

use crate::accounts::User;
use crate::claims::Claim;
use crate::config::Config;
use crate::counter_pdf::CounterSnapshot;
use crate::error::ApiResult;
use crate::i18n::translate_message;

pub fn generate_message_id(config: &Config) -> String {
    format!("<{}@{}>", Uuid::new_v4(), config.inbound_mail_domain)
}

/// From, Reply-To and the envelope sender are the claim's address, so that DMARC aligns and both
/// replies and bounces reach the claim. The caller adds the Message-ID, the subject and the body.
pub fn create_claim_mail_builder(
    claim: &Claim,
    company_name: Option<String>,
    recipient: Address,
) -> anyhow::Result<MessageBuilder> {
    let sender = Mailbox::new(company_name, claim.inbound_email.parse()?);
    Ok(Message::builder()
        .envelope(Envelope::new(Some(sender.email.clone()), vec![recipient.clone()])?)
        .from(sender.clone())
        .reply_to(sender)
        .to(recipient.into()))
}

pub fn format_signature(user: &User) -> String {
    let lines = [user.company_name.as_deref(), user.company_phone.as_deref()];
    lines.into_iter().flatten().collect::<Vec<_>>().join("\n")
}

/// Returns the subject and the body of the mail that carries the PDF.
pub fn format_counter_mail(
    snapshot: &CounterSnapshot,
    language: Language,
) -> ApiResult<(String, String)> {
    let arguments = [
        ("reference", snapshot.get_reference().into()),
        ("number", snapshot.get_revision_number().into()),
        ("address", snapshot.claim.address.as_str().into()),
        ("line_count", snapshot.lines.len().into()),
        ("total", format_money(snapshot.totals.recoverable_total).into()),
        ("signature", format_signature(&snapshot.user).into()),
    ];
    Ok((
        translate_message(language, "supplement-mail.subject", &arguments)?,
        translate_message(language, "supplement-mail.body", &arguments)?,
    ))
}
