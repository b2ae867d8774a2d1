//! Distinguishes a person's reply from bounces and automatic mail.

use mail_parser::{Message, MimeHeaders};
use serde::{Deserialize, Serialize};

const AUTOMATIC_SUBJECT_PREFIXES: [&str; 5] =
    ["automatic reply", "auto reply", "auto-reply", "out of office", "respuesta automática"];

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize)]
pub enum MessageKind {
    #[default]
    Reply,
    /// An out-of-office reply, a read receipt, or a report that delivery is delayed.
    AutomaticReply,
    PermanentBounce,
}

/// Almost half of real bounces lack the report part of RFC 3464.
pub fn is_delivery_report(message: &Message, sender: &str, has_null_sender: bool) -> bool {
    let sender = sender.to_lowercase();
    let is_from_mail_system = sender.is_empty()
        || sender.starts_with("mailer-daemon")
        || sender.starts_with("postmaster");
    has_report_type(message, "delivery-status") || (has_null_sender && is_from_mail_system)
}

pub fn classify_delivery_report(message: &Message) -> MessageKind {
    let status_part =
        message.parts.iter().find(|part| part.is_content_type("message", "delivery-status"));
    let has_failed = match status_part {
        Some(part) => String::from_utf8_lossy(part.contents())
            .to_lowercase()
            .replace(char::is_whitespace, "")
            .contains("action:failed"),
        None => {
            !["delay", "warning"].iter().any(|word| get_lowercase_subject(message).contains(word))
        }
    };
    if has_failed { MessageKind::PermanentBounce } else { MessageKind::AutomaticReply }
}

pub fn is_automatic(message: &Message) -> bool {
    let subject = get_lowercase_subject(message);
    message
        .header_raw("Auto-Submitted")
        .is_some_and(|value| !value.trim().eq_ignore_ascii_case("no"))
        || has_report_type(message, "disposition-notification")
        || AUTOMATIC_SUBJECT_PREFIXES.iter().any(|prefix| subject.starts_with(prefix))
}

fn has_report_type(message: &Message, expected_type: &str) -> bool {
    let report_type =
        message.content_type().and_then(|content_type| content_type.attribute("report-type"));
    report_type.is_some_and(|report_type| report_type.eq_ignore_ascii_case(expected_type))
}

fn get_lowercase_subject(message: &Message) -> String {
    message.subject().unwrap_or_default().to_lowercase()
}
