use eavemark_dev::api_client::ApiResponse;
use eavemark_server::adapters::MailError;
use eavemark_server::token::hash_token;
use serde_json::json;
use sqlx::PgPool;
use time::Duration;

use crate::test_app::{TestApp, USER_EMAIL};

const CLIENT_EMAIL: &str = "dana@home.example";

impl TestApp {
    async fn request_email_link(&self, claim_id: &str) -> ApiResponse {
        let input = json!({ "channel": "email", "email": CLIENT_EMAIL });
        self.request_client_link(claim_id, input).await
    }

    /// Returns the id of a new claim that has reached its daily limit.
    async fn exhaust_link_emails(&self) -> String {
        let claim_id = self.create_claim().await;
        for _ in 0..5 {
            self.request_email_link(&claim_id).await.expect_success();
        }
        claim_id
    }
}

#[sqlx::test]
async fn sms_text_carries_the_link_in_the_chosen_language(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let input = json!({ "channel": "sms", "language": "es" });

    let link = app.request_client_link(&app.create_claim().await, input).await.expect_success();

    let (text, url) = link["sms_text"].as_str().unwrap().rsplit_once(' ').unwrap();
    assert!(text.starts_with("Por favor comparta"), "{text}");
    assert!(app.get_upload_page(url).await.contains("Elegir PDF"));
}

#[sqlx::test]
async fn only_the_hash_of_a_token_is_stored(pool: PgPool) {
    let app = TestApp::new(pool.clone()).await;

    let url = app.create_sms_link(&app.create_claim().await).await;

    let stored: Vec<u8> =
        sqlx::query_scalar("select token_hash from client_links").fetch_one(&pool).await.unwrap();
    assert_eq!(stored, hash_token(url.rsplit('/').next().unwrap()));
}

#[sqlx::test]
async fn email_carries_a_working_link(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.request_email_link(&app.create_claim().await).await.expect_success();
    app.run_jobs().await;

    let mail = &app.fakes.mailer.list_messages().await[0];
    let url = mail.text.lines().find(|line| line.starts_with("http")).unwrap();
    assert_eq!(mail.recipient, CLIENT_EMAIL);
    assert!(app.get_upload_page(url).await.contains("Choose PDF"));
}

#[sqlx::test]
async fn email_link_needs_a_recipient(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;

    let response = app.request_client_link(&claim_id, json!({ "channel": "email" })).await;

    response.assert_error(400, "invalid_email");
}

#[sqlx::test]
async fn emails_for_a_claim_are_limited_until_the_next_day(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.exhaust_link_emails().await;

    app.request_email_link(&claim_id).await.assert_error(429, "too_many_link_emails");
    app.fakes.clock.advance_by(Duration::DAY);

    app.request_email_link(&claim_id).await.expect_success();
}

#[sqlx::test]
async fn deleting_claims_does_not_reset_the_user_limit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for _ in 0..10 {
        let claim_id = app.exhaust_link_emails().await;
        app.client.delete(&format!("/claims/{claim_id}")).await.expect_success();
    }

    let response = app.request_email_link(&app.create_claim().await).await;

    response.assert_error(429, "too_many_link_emails");
}

#[sqlx::test]
async fn email_that_fails_every_attempt_leaves_no_job_with_its_recipient(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.fakes.mailer.set_failure(Some(MailError::Unavailable("timeout".to_owned()))).await;
    app.request_email_link(&app.create_claim().await).await.expect_success();

    for _ in 0..10 {
        app.attempt_jobs().await;
    }

    let query = sqlx::query_scalar("select task_identifier from graphile_worker.jobs");
    let identifiers: Vec<String> = query.fetch_all(&app.state.pool).await.unwrap();
    assert_eq!(identifiers, ["report_unsent_link"]);
}

#[sqlx::test]
async fn refused_email_is_reported_to_the_contractor(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.fakes.mailer.set_failure(Some(MailError::Refused("550 No such user".to_owned()))).await;
    app.request_email_link(&app.create_claim().await).await.expect_success();
    app.attempt_jobs().await;

    app.fakes.mailer.set_failure(None).await;
    app.run_jobs().await;

    let mail = &app.fakes.mailer.list_messages().await[0];
    assert_eq!([&mail.recipient, &mail.subject], [USER_EMAIL, "Your client didn’t get the link"]);
}
