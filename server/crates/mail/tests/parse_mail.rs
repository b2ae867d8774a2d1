use std::process::Command;

use mail::{MessageKind, ParsedMessage};
use tempfile::TempDir;

fn parse_mail(content: &str) -> anyhow::Result<ParsedMessage> {
    let directory = TempDir::new()?;
    let message_path = directory.path().join("message.eml");
    std::fs::write(&message_path, content)?;
    let output = Command::new(env!("CARGO_BIN_EXE_parse-mail"))
        .args([&message_path, directory.path()])
        .output()?;
    Ok(serde_json::from_slice(&output.stdout)?)
}

#[test]
fn read_receipt_is_an_automatic_reply() {
    let content = "Content-Type: multipart/report; report-type=disposition-notification\n\nRead.";

    assert_eq!(parse_mail(content).unwrap().kind, MessageKind::AutomaticReply);
}

#[test]
fn auto_submitted_no_is_a_reply() {
    assert_eq!(parse_mail("Auto-Submitted: No\n\nHello").unwrap().kind, MessageKind::Reply);
}

#[test]
fn empty_message_has_no_text() {
    assert_eq!(parse_mail("").unwrap().text, "");
}
