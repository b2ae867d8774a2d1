use mail_parser::{Message, MessageParser, MimeHeaders};
use serde_json::json;
use sqlx::PgPool;

use super::relay::{ACCEPTANCE, RelayedMail, create_app_with_relay};
use crate::counter_pdf::{assert_contains_all, extract_pdf_pages};

fn parse_message(mail: &RelayedMail) -> Message<'_> {
    MessageParser::default().parse(&mail.content).unwrap()
}

#[sqlx::test]
async fn spanish_account_sends_spanish_headings_and_justifications(pool: PgPool) {
    let (app, relay) = create_app_with_relay(pool).await;
    let mut inbox = relay.start_listening(ACCEPTANCE);
    let claim_id = app.create_sendable_claim().await;
    app.client.patch("/account", json!({ "language": "es" })).await.expect_success();

    app.send_counter(&claim_id).await;

    let mail = inbox.try_recv().unwrap();
    let text = extract_pdf_pages(parse_message(&mail).attachment(0).unwrap().contents()).join(" ");
    assert_contains_all(&text, &["Estimado suplementario", "PARTIDA", "Total del suplemento"]);
    for line in app.get_counter(&claim_id).await["lines"].as_array().unwrap() {
        assert_contains_all(&text, &[line["justification"]["es"].as_str().unwrap()]);
    }
    assert!(!text.contains("estimate"), "{text}");
}

#[sqlx::test]
async fn replies_and_bounces_are_addressed_to_the_claim(pool: PgPool) {
    let (app, relay) = create_app_with_relay(pool).await;
    let mut inbox = relay.start_listening(ACCEPTANCE);
    let claim_id = app.create_sendable_claim().await;

    app.send_counter(&claim_id).await;

    let claim = app.get_claim(&claim_id).await;
    let claim_address = claim["inbound_email"].as_str();
    let mail = inbox.try_recv().unwrap();
    let message = parse_message(&mail);
    assert_eq!(mail.mail_command, format!("MAIL FROM:<{}>", claim_address.unwrap()));
    assert_eq!(message.from().unwrap().first().unwrap().address(), claim_address);
    assert_eq!(message.reply_to().unwrap().first().unwrap().address(), claim_address);
}

#[sqlx::test]
async fn markup_and_line_breaks_stay_text_in_the_headers(pool: PgPool) {
    let (app, relay) = create_app_with_relay(pool).await;
    let mut inbox = relay.start_listening(ACCEPTANCE);
    let claim_id = app.create_sendable_claim().await;

    // lettre quotes an ASCII name and encodes any other.
    for prefix in [r#""A\B", <b>Sons</b>;"#, r#""Peña" 🏠, <b>Sons</b>;"#] {
        let input = format!("{prefix}\r\nBcc: x@other.example");
        app.client.patch("/account", json!({ "company_name": input })).await.expect_success();
        app.client.patch(&format!("/claims/{claim_id}"), json!({ "claim_number": input })).await;

        app.send_counter(&claim_id).await;

        let expected_text = input.replace("\r\n", " ");
        let mail = inbox.try_recv().unwrap();
        let message = parse_message(&mail);
        assert_eq!(message.from().unwrap().first().unwrap().name(), Some(expected_text.as_str()));
        assert!(message.subject().unwrap().starts_with(&expected_text), "{:?}", message.subject());
        assert!(message.attachment(0).unwrap().attachment_name().unwrap().ends_with(".pdf"));
        assert_eq!(message.bcc(), None);
    }
}

#[sqlx::test]
async fn refusal_fails_the_revision_with_the_servers_reply(pool: PgPool) {
    let (app, relay) = create_app_with_relay(pool).await;
    relay.start_listening("550 5.1.1 No such user");
    let claim_id = app.create_sendable_claim().await;

    app.send_counter(&claim_id).await;

    let revision = app.get_latest_revision(&claim_id).await;
    assert_eq!([&revision["state"], &revision["failure_reason"]], ["failed", "refused"]);
    assert_contains_all(revision["failure_detail"].as_str().unwrap(), &["550", "No such user"]);
    assert_eq!(app.get_claim(&claim_id).await["status"], "opened");
}

#[sqlx::test]
async fn outage_leaves_the_revision_sending_and_the_claim_unsent(pool: PgPool) {
    let (app, _relay) = create_app_with_relay(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.post_send(&claim_id, "key").await.expect_success();

    assert_eq!(app.attempt_jobs().await.len(), 1);

    assert_eq!(app.get_latest_revision(&claim_id).await["state"], "sending");
    assert_eq!(app.get_claim(&claim_id).await["status"], "opened");
}

#[sqlx::test]
async fn mail_is_delivered_once_after_an_outage(pool: PgPool) {
    let (app, relay) = create_app_with_relay(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.post_send(&claim_id, "key").await.expect_success();
    app.attempt_jobs().await;

    let inbox = relay.start_listening(ACCEPTANCE);
    app.run_jobs().await;

    assert_eq!(inbox.len(), 1);
    assert_eq!(app.get_claim(&claim_id).await["status"], "sent");
}
