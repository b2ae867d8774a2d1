use eavemark_dev::api_client::ApiResponse;
use eavemark_dev::insurer_reply::build_revised_estimate;
use eavemark_dev::samples::SampleEstimate;
use eavemark_server::adapters::MailError;
use serde_json::{Value, json};
use sqlx::PgPool;
use time::Duration;

use crate::test_app::TestApp;

async fn retry_revision(app: &TestApp, claim_id: &str, revision_id: &str) -> ApiResponse {
    app.client.post(&format!("/claims/{claim_id}/revisions/{revision_id}/retry"), Value::Null).await
}

async fn replace_estimate(app: &TestApp, claim_id: &str, estimate: SampleEstimate) {
    let document_id = app.upload_document(claim_id, estimate.to_pdf()).await;
    app.select_estimate(claim_id, &document_id).await.expect_success();
}

/// Returns a claim that has had `request_count` mail requests today.
async fn create_claim_with_requests(app: &TestApp, request_count: i32) -> String {
    let claim_id = app.create_sendable_claim().await;
    app.send_counter(&claim_id).await;
    let update = sqlx::query("update counter_revisions set request_count = $1");
    update.bind(request_count).execute(&app.state.pool).await.unwrap();
    claim_id
}

#[sqlx::test]
async fn send_requires_the_company_name(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    app.post_send(&claim_id, "key").await.assert_error(409, "company_details_missing");
}

#[sqlx::test]
async fn send_requires_an_included_line(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    for key in ["steep_charge", "high_roof", "drip_edge", "permit", "valley_lining"] {
        app.edit_counter_line(&claim_id, key, json!({ "included": false })).await.expect_success();
    }

    app.post_send(&claim_id, "key").await.assert_error(409, "no_included_lines");
}

#[sqlx::test]
async fn send_requires_an_opened_claim(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;

    app.post_send(&claim_id, "key").await.assert_error(402, "claim_not_opened");
}

#[sqlx::test]
async fn send_refuses_two_recipients(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let path = format!("/claims/{}/send", app.create_sendable_claim().await);
    let body = json!({ "recipient": "a@one.example, b@two.example", "idempotency_key": "key" });

    app.client.post(&path, body).await.assert_error(400, "invalid_email");
}

#[sqlx::test]
async fn send_is_refused_while_another_is_queued(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.post_send(&claim_id, "first").await.expect_success();

    app.post_send(&claim_id, "second").await.assert_error(409, "send_in_progress");
}

#[sqlx::test]
async fn closed_claim_cannot_be_sent(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.change_status(&claim_id, "closed").await.expect_success();

    app.post_send(&claim_id, "key").await.assert_error(409, "closed_claim_not_sendable");
}

#[sqlx::test]
async fn claim_closed_while_its_mail_is_queued_stays_closed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.post_send(&claim_id, "key").await.expect_success();
    app.change_status(&claim_id, "closed").await.expect_success();

    app.run_jobs().await;

    assert_eq!(app.get_claim(&claim_id).await["status"], "closed");
}

#[sqlx::test]
async fn claim_closed_while_its_mail_is_queued_reopens_as_sent(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.post_send(&claim_id, "key").await.expect_success();
    app.change_status(&claim_id, "closed").await.expect_success();
    app.run_jobs().await;

    app.change_status(&claim_id, "reopened").await.expect_success();

    assert_eq!(app.get_claim(&claim_id).await["status"], "sent");
}

#[sqlx::test]
async fn outage_that_outlasts_every_attempt_fails_the_revision(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.fakes.mailer.set_failure(Some(MailError::Unavailable("timeout".to_owned()))).await;
    app.post_send(&claim_id, "key").await.expect_success();

    for _ in 0..7 {
        app.attempt_jobs().await;
    }

    let revision = app.get_latest_revision(&claim_id).await;
    assert_eq!([&revision["state"], &revision["failure_reason"]], ["failed", "unavailable"]);
}

#[sqlx::test]
async fn repeated_retry_sends_the_failed_revision_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    let revision_id = app.send_refused_counter(&claim_id).await;

    retry_revision(&app, &claim_id, &revision_id).await.expect_success();
    retry_revision(&app, &claim_id, &revision_id).await.expect_success();
    app.run_jobs().await;

    assert_eq!(app.fakes.mailer.list_messages().await.len(), 1);
    assert_eq!(app.get_claim(&claim_id).await["status"], "sent");
}

#[sqlx::test]
async fn superseded_revision_cannot_be_retried(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    let revision_id = app.send_refused_counter(&claim_id).await;
    app.send_counter(&claim_id).await;

    retry_revision(&app, &claim_id, &revision_id).await.assert_error(409, "revision_not_retryable");
}

#[sqlx::test]
async fn revision_of_another_claim_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let revision_id = app.send_refused_counter(&app.create_sendable_claim().await).await;
    let other_claim_id = app.create_opened_claim().await;

    retry_revision(&app, &other_claim_id, &revision_id).await.assert_error(404, "not_found");
}

#[sqlx::test]
async fn failed_send_does_not_use_up_a_supplement_number(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.send_refused_counter(&claim_id).await;

    assert_eq!(app.post_send(&claim_id, "key").await.expect_success()["number"], 1);
}

#[sqlx::test]
async fn sixth_mail_of_a_claim_in_a_day_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_requests(&app, 4).await;
    app.send_counter(&claim_id).await;

    app.post_send(&claim_id, "key").await.assert_error(429, "claim_send_limit");
}

#[sqlx::test]
async fn daily_cap_ends_after_24_hours(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_requests(&app, 5).await;

    app.fakes.clock.advance_by(Duration::DAY);

    assert_eq!(app.post_send(&claim_id, "key").await.status, 200);
}

#[sqlx::test]
async fn daily_cap_of_a_user_spans_claims(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_claim_with_requests(&app, 50).await;
    let claim_id = app.create_opened_claim().await;

    app.post_send(&claim_id, "key").await.assert_error(429, "user_send_limit");
}

#[sqlx::test]
async fn mark_as_sent_ignores_the_daily_cap(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_requests(&app, 5).await;

    assert_eq!(app.mark_counter_sent(&claim_id).await.body["state"], "sent");
}

#[sqlx::test]
async fn send_is_refused_after_an_unreconciled_estimate_is_selected(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    replace_estimate(&app, &claim_id, SampleEstimate::build_unreconciled()).await;

    app.post_send(&claim_id, "key").await.assert_error(409, "baseline_unconfirmed");
}

#[sqlx::test]
async fn send_is_refused_after_the_estimate_is_removed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.delete_document(&claim_id, &app.get_baseline_id(&claim_id).await).await.expect_success();

    app.post_send(&claim_id, "key").await.assert_error(409, "baseline_missing");
}

#[sqlx::test]
async fn revision_of_a_replaced_estimate_cannot_be_retried(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    let revision_id = app.send_refused_counter(&claim_id).await;
    replace_estimate(&app, &claim_id, build_revised_estimate()).await;

    retry_revision(&app, &claim_id, &revision_id).await.assert_error(409, "revision_not_retryable");
}
