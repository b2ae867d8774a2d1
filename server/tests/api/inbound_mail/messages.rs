use data_encoding::BASE64;
use eavemark_dev::samples::build_letter_pdf;
use serde_json::Value;
use sqlx::PgPool;
use time::Duration;

use super::ADJUSTER;
use crate::revisions::RECIPIENT;
use crate::test_app::TestApp;

const REPLY: &str = "Message-ID: <1@loneprairie.example>\nSubject: Re: 43-K812\n\nUnder review.";
const PDF_HEADERS: &str = "Content-Type: application/pdf; name=estimate.pdf";

/// Returns a message with a text part and `part`, which starts with its own headers.
fn build_multipart(headers: &str, part: &str) -> String {
    let boundary = uuid::Uuid::new_v4();
    format!(
        "{headers}\nContent-Type: multipart/mixed; boundary={boundary}\n\n\
         --{boundary}\n\nSee attached.\n--{boundary}\n{part}\n--{boundary}--"
    )
}

fn build_part(headers: &str, content: &[u8]) -> String {
    format!("{headers}\nContent-Transfer-Encoding: base64\n\n{}", BASE64.encode(content))
}

fn build_pdf_message(headers: &str, part_headers: &str) -> String {
    build_multipart(headers, &build_part(part_headers, &build_letter_pdf()))
}

fn build_delivery_report(action: &str, recipient: &str) -> String {
    let status_part = format!(
        "Content-Type: message/delivery-status\n\nFinal-Recipient: rfc822; {recipient}\nAction: {action}"
    );
    build_multipart("From: MAILER-DAEMON@loneprairie.example", &status_part)
}

/// Delivers `message` to a new claim, and returns the claim's documents.
async fn receive_documents(pool: PgPool, sender: Option<&str>, message: &str) -> Value {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    app.deliver_mail(&claim_id, sender, message).await;
    app.client.get(&format!("/claims/{claim_id}/documents")).await.expect_success()["documents"]
        .take()
}

/// Delivers `message` to a new claim, and returns the event.
async fn receive_event(pool: PgPool, message: &str) -> Value {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    app.deliver_mail(&claim_id, Some(ADJUSTER), message).await;
    app.list_events(&claim_id).await.remove(0)
}

/// Delivers `message` a day after a send, and returns the claim before and after.
async fn receive_after_send(pool: PgPool, sender: Option<&str>, message: &str) -> (Value, Value) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;
    let claim_before = app.get_claim(&claim_id).await;
    app.fakes.clock.advance_by(Duration::DAY);
    app.deliver_mail(&claim_id, sender, message).await;
    (claim_before, app.get_claim(&claim_id).await)
}

#[sqlx::test]
async fn attached_pdf_becomes_a_document(pool: PgPool) {
    let message = build_pdf_message("Subject: Estimate", PDF_HEADERS);

    assert_eq!(receive_documents(pool, Some(ADJUSTER), &message).await[0]["source"], "email");
}

#[sqlx::test]
async fn mislabelled_inline_pdf_is_found(pool: PgPool) {
    let part_headers = "Content-Type: application/octet-stream\n\
                        Content-Disposition: inline; filename*=utf-8''estimaci%C3%B3n";
    let message = build_pdf_message("Subject: Estimate", part_headers);

    assert_eq!(receive_documents(pool, Some(ADJUSTER), &message).await[0]["name"], "estimación");
}

#[sqlx::test]
async fn pdf_inside_a_forwarded_message_is_found(pool: PgPool) {
    let original = build_pdf_message("Subject: Estimate", PDF_HEADERS);
    let message =
        build_multipart("Subject: Fwd", &format!("Content-Type: message/rfc822\n\n{original}"));

    assert_eq!(receive_documents(pool, Some(ADJUSTER), &message).await[0]["name"], "estimate.pdf");
}

#[sqlx::test]
async fn pdf_inside_an_eml_file_is_found(pool: PgPool) {
    let original = build_pdf_message("Subject: Estimate", PDF_HEADERS);
    let part =
        build_part("Content-Type: application/octet-stream; name=a.EML", original.as_bytes());
    let message = build_multipart("Subject: Fwd", &part);

    assert_eq!(receive_documents(pool, Some(ADJUSTER), &message).await[0]["name"], "estimate.pdf");
}

#[sqlx::test]
async fn pdf_inside_a_bounce_is_not_imported(pool: PgPool) {
    let message = build_pdf_message("From: postmaster@loneprairie.example", PDF_HEADERS);

    assert_eq!(receive_documents(pool, None, &message).await, Value::Array(Vec::new()));
}

#[sqlx::test]
async fn event_keeps_the_text_of_the_reply(pool: PgPool) {
    assert_eq!(receive_event(pool, REPLY).await["text"], "Under review.");
}

#[sqlx::test]
async fn html_reply_in_another_charset_is_stored_as_text(pool: PgPool) {
    let message = "Content-Type: text/html; charset=iso-8859-1\n\
                   Content-Transfer-Encoding: quoted-printable\n\n<b>En revisi=F3n=00</b>";

    assert_eq!(receive_event(pool, message).await["text"], "En revisión");
}

#[sqlx::test]
async fn winmail_container_is_reported_as_unreadable(pool: PgPool) {
    let part = build_part("Content-Type: application/ms-tnef", b"\x78\x9F\x3E\x22");

    let event = receive_event(pool, &build_multipart("Subject: Estimate", &part)).await;

    assert_eq!(event["has_unreadable_attachment"], true);
}

#[sqlx::test]
async fn endlessly_nested_forward_is_reported_as_unreadable(pool: PgPool) {
    let message = "Content-Type: message/rfc822\n\n".repeat(50_000) + REPLY;

    assert_eq!(receive_event(pool, &message).await["has_unreadable_attachment"], true);
}

#[sqlx::test]
async fn repeated_message_id_is_stored_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;

    app.deliver_mail(&claim_id, Some(ADJUSTER), REPLY).await;
    app.deliver_mail(&claim_id, Some(ADJUSTER), &format!("Received: by relay\n{REPLY}")).await;

    assert_eq!(app.list_events(&claim_id).await.len(), 1);
}

#[sqlx::test]
async fn reply_restarts_the_reminder(pool: PgPool) {
    let (before, after) = receive_after_send(pool, Some(ADJUSTER), REPLY).await;

    assert!(after["next_reminder_at"].as_str() > before["next_reminder_at"].as_str());
}

#[sqlx::test]
async fn automatic_reply_leaves_the_claim_unchanged(pool: PgPool) {
    let message = "Subject: Automatic reply: 43-K812\n\nI am away.";

    let (before, after) = receive_after_send(pool, Some(ADJUSTER), message).await;

    assert_eq!(after, before);
}

#[sqlx::test]
async fn automatic_mail_with_a_pdf_counts_as_a_reply(pool: PgPool) {
    let message = build_pdf_message("Auto-Submitted: auto-generated", PDF_HEADERS);

    assert_eq!(receive_event(pool, &message).await["type"], "insurer_reply");
}

#[sqlx::test]
async fn permanent_bounce_restores_the_status_before_the_send(pool: PgPool) {
    let (_, after) =
        receive_after_send(pool, None, &build_delivery_report("failed", RECIPIENT)).await;

    assert_eq!(after["status"], "opened");
}

#[sqlx::test]
async fn bounce_without_a_report_part_restores_the_status(pool: PgPool) {
    let message = format!("From: mailer-daemon@loneprairie.example\n\n<{RECIPIENT}>: no such user");

    assert_eq!(receive_after_send(pool, None, &message).await.1["status"], "opened");
}

#[sqlx::test]
async fn delay_report_leaves_the_claim_unchanged(pool: PgPool) {
    let (before, after) =
        receive_after_send(pool, None, &build_delivery_report("delayed", RECIPIENT)).await;

    assert_eq!(after, before);
}

#[sqlx::test]
async fn bounce_from_another_address_leaves_the_claim_unchanged(pool: PgPool) {
    let report = build_delivery_report("failed", &format!("x{RECIPIENT}"));

    let (before, after) = receive_after_send(pool, None, &report).await;

    assert_eq!(after, before);
}

#[sqlx::test]
async fn bounced_followup_restores_the_claim_as_it_was_before_the_followup(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_due_claim().await;
    let expected_claim = app.get_claim(&claim_id).await;
    app.create_followup(&claim_id, "email").await.expect_success();

    app.deliver_mail(&claim_id, None, &build_delivery_report("failed", RECIPIENT)).await;

    assert_eq!(app.get_claim(&claim_id).await, expected_claim);
}
