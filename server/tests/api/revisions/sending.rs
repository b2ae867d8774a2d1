use rust_decimal::{Decimal, dec};
use serde_json::{Value, json};
use sqlx::PgPool;
use supplement::find_forbidden_wording;

use super::RECIPIENT;
use crate::counter_pdf::{assert_contains_all, extract_pdf_pages};
use crate::photos::create_photo;
use crate::test_app::TestApp;

#[sqlx::test]
async fn mail_names_the_claim_in_its_subject_and_attachment(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.send_counter(&app.create_sendable_claim().await).await;

    let mail = app.fakes.mailer.list_messages().await.remove(0);
    assert_eq!(mail.recipient, RECIPIENT);
    assert_eq!(mail.subject, "43-K812 - Supplemental estimate No. 1");
    assert_eq!(mail.attachment_name.unwrap(), "Supplement 43-K812.pdf");
}

#[sqlx::test]
async fn mail_has_no_forbidden_wording_in_either_language(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;

    for language in ["en", "es"] {
        app.client.patch("/account", json!({ "language": language })).await.expect_success();
        app.send_counter(&claim_id).await;

        let mail = app.fakes.mailer.list_messages().await.pop().unwrap();
        let text = [mail.subject, mail.text, mail.attachment_name.unwrap()].join(" ");
        assert_eq!(find_forbidden_wording(&text), None);
    }
}

#[sqlx::test]
async fn accepted_mail_records_one_sent_event(pool: PgPool) {
    let app = TestApp::new(pool.clone()).await;

    app.send_counter(&app.create_sendable_claim().await).await;

    let sql = "select details ->> 'total' from timeline_events where details ->> 'type' = 'sent'";
    let totals: Vec<String> = sqlx::query_scalar(sql).fetch_all(&pool).await.unwrap();
    assert_eq!(totals, ["4391.20"]);
}

#[sqlx::test]
async fn spanish_account_can_send_in_english(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.client.patch("/account", json!({ "language": "es" })).await.expect_success();

    let body = json!({ "recipient": RECIPIENT, "idempotency_key": "key", "language": "en" });
    app.client.post(&format!("/claims/{claim_id}/send"), body).await.expect_success();
    app.run_jobs().await;

    let pdf = app.fakes.mailer.list_messages().await.remove(0).attachment.unwrap();
    assert_contains_all(&extract_pdf_pages(&pdf)[0], &["Supplemental estimate"]);
}

#[sqlx::test]
async fn double_tap_sends_one_mail_and_keeps_one_pdf(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    let initial_object_count = app.count_stored_objects();

    let (first, second) =
        tokio::join!(app.post_send(&claim_id, "key"), app.post_send(&claim_id, "key"));
    app.run_jobs().await;

    assert_eq!(first.expect_id(), second.expect_id());
    assert_eq!(app.fakes.mailer.list_messages().await.len(), 1);
    assert_eq!(app.count_stored_objects(), initial_object_count + 1);
}

#[sqlx::test]
async fn request_repeated_after_delivery_sends_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;

    for _ in 0..2 {
        app.post_send(&claim_id, "key").await.expect_success();
        app.run_jobs().await;
    }

    assert_eq!(app.fakes.mailer.list_messages().await.len(), 1);
}

#[sqlx::test]
async fn revision_keeps_the_included_lines_as_they_were_sent(pool: PgPool) {
    let app = TestApp::new(pool.clone()).await;
    let claim_id = app.create_sendable_claim().await;
    app.edit_counter_line(&claim_id, "high_roof", json!({ "included": false })).await;
    app.send_counter(&claim_id).await;

    app.edit_counter_line(&claim_id, "permit", json!({ "unit_price": "400" })).await;

    let query = sqlx::query_scalar("select total from revision_lines order by line_number");
    let totals: Vec<Decimal> = query.fetch_all(&pool).await.unwrap();
    assert_eq!(totals, [dec!(2186.80), dec!(861.00), dec!(250.00), dec!(156.20)]);
}

#[sqlx::test]
async fn stored_pdf_equals_the_mailed_one(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.send_counter(&claim_id).await;
    let file_id = app.get_latest_revision(&claim_id).await["pdf_file_id"].take();

    let pdf = app.client.get(&format!("/files/{}", file_id.as_str().unwrap())).await.content;

    assert!(app.fakes.mailer.list_messages().await[0].attachment == Some(pdf));
}

#[sqlx::test]
async fn second_supplement_refers_to_the_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.mark_counter_sent(&claim_id).await.expect_success();

    app.send_counter(&claim_id).await;

    let pdf = app.fakes.mailer.list_messages().await.remove(0).attachment.unwrap();
    let expected_parts = ["No. 2 ·", "follows our supplemental estimate No. 1"];
    assert_contains_all(&extract_pdf_pages(&pdf)[0], &expected_parts);
}

#[sqlx::test]
async fn mark_as_sent_starts_the_reminder_without_a_mail(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;

    app.mark_counter_sent(&claim_id).await.expect_success();
    app.run_jobs().await;

    let claim = app.get_claim(&claim_id).await;
    assert_eq!(claim["status"], "sent");
    assert_ne!(claim["next_reminder_at"], Value::Null);
    assert!(app.fakes.mailer.list_messages().await.is_empty());
}

#[sqlx::test]
async fn account_deletion_removes_photos_and_revisions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.attach_photo(&claim_id, "valley", create_photo(40, 30)).await.expect_success();
    app.post_send(&claim_id, "key").await.expect_success();

    app.client.delete("/account").await.expect_success();
    app.run_jobs().await;

    assert_eq!(app.count_stored_objects(), 0);
    assert!(app.fakes.mailer.list_messages().await.is_empty());
}
