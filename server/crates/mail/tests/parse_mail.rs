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

#[test]
fn tab_between_two_figures_is_kept() {
    assert_eq!(parse_mail("Subject: Drip edge\n\n100\t3.00").unwrap().text, "100\t3.00");
}

#[test]
fn nul_in_the_text_is_dropped() {
    assert_eq!(parse_mail("Subject: Drip edge\n\nAppro\0ved").unwrap().text, "Approved");
}

#[test]
fn failed_action_after_a_tab_is_a_permanent_bounce() {
    let content = "\
Content-Type: multipart/report; report-type=delivery-status; boundary=part

--part
Content-Type: message/delivery-status

Action:\tfailed
--part--";

    assert_eq!(parse_mail(content).unwrap().kind, MessageKind::PermanentBounce);
}
