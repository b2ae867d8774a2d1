use eavemark_dev::api_client::{ApiResponse, send_request};
use eavemark_server::adapters::MailError;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use time::Duration;

use crate::test_app::{TestApp, USER_EMAIL};

const NEW_EMAIL: &str = "crew@newroofer.example";

impl TestApp {
    async fn request_code(&self, email: &str) -> ApiResponse {
        self.anonymous_client.post("/auth/code", json!({ "email": email })).await
    }

    async fn receive_code(&self, email: &str) -> String {
        self.request_code(email).await.expect_success();
        self.read_latest_code().await
    }

    async fn read_latest_code(&self) -> String {
        self.run_jobs().await;
        let mail = self.fakes.mailer.list_messages().await.pop().unwrap();
        mail.subject[..6].to_owned()
    }

    async fn verify_code(&self, email: &str, code: &str) -> ApiResponse {
        self.anonymous_client.post("/auth/verify", json!({ "email": email, "code": code })).await
    }
}

#[sqlx::test]
async fn emailed_code_yields_a_working_token(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = app.receive_code(NEW_EMAIL).await;

    let session = app.verify_code(NEW_EMAIL, &code).await.expect_success();

    let client = app.anonymous_client.with_token(session["token"].as_str().unwrap());
    assert_eq!(client.get("/account").await.body["email"], NEW_EMAIL);
}

#[sqlx::test]
async fn email_with_capitals_and_spaces_signs_in_to_the_same_account(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let typed_email = format!(" {} ", USER_EMAIL.to_uppercase());
    let code = app.receive_code(&typed_email).await;

    let session = app.verify_code(&typed_email, &code).await.expect_success();

    assert_eq!(session["user"]["id"], app.user_id.to_string());
}

#[sqlx::test]
async fn code_typed_with_a_space_is_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut code = app.receive_code(NEW_EMAIL).await;
    code.insert(3, ' ');

    assert_eq!(app.verify_code(NEW_EMAIL, &code).await.status, 200);
}

#[sqlx::test]
async fn wrong_code_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.receive_code(NEW_EMAIL).await;

    app.verify_code(NEW_EMAIL, "0").await.assert_error(400, "wrong_code");
}

#[sqlx::test]
async fn code_works_only_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = app.receive_code(NEW_EMAIL).await;
    app.verify_code(NEW_EMAIL, &code).await.expect_success();

    app.verify_code(NEW_EMAIL, &code).await.assert_error(400, "code_expired");
}

#[sqlx::test]
async fn code_expires_after_ten_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = app.receive_code(NEW_EMAIL).await;

    app.fakes.clock.advance_by(Duration::minutes(10));

    app.verify_code(NEW_EMAIL, &code).await.assert_error(400, "code_expired");
}

#[sqlx::test]
async fn code_expires_after_five_wrong_attempts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let code = app.receive_code(NEW_EMAIL).await;

    for _ in 0..5 {
        app.verify_code(NEW_EMAIL, "0").await;
    }

    app.verify_code(NEW_EMAIL, &code).await.assert_error(400, "code_expired");
}

#[sqlx::test]
async fn sixth_code_for_one_email_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for _ in 0..5 {
        app.request_code(NEW_EMAIL).await.expect_success();
    }

    app.request_code(NEW_EMAIL).await.assert_error(429, "too_many_codes");
}

#[sqlx::test]
async fn fifty_first_code_from_one_ip_address_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for index in 0..50 {
        app.request_code(&format!("crew{index}@newroofer.example")).await.expect_success();
    }

    app.request_code(NEW_EMAIL).await.assert_error(429, "too_many_codes");
}

#[sqlx::test]
async fn code_is_delivered_after_a_mail_outage(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let outage = MailError::Unavailable("connection refused".into());
    app.fakes.mailer.set_failure(Some(outage)).await;
    app.request_code(NEW_EMAIL).await.expect_success();
    app.attempt_jobs().await;

    app.fakes.mailer.set_failure(None).await;

    let code = app.read_latest_code().await;
    assert_eq!(app.verify_code(NEW_EMAIL, &code).await.status, 200);
}

#[sqlx::test]
async fn code_mail_follows_the_request_language(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let request = app.anonymous_client.build_request(Method::POST, "/auth/code");

    send_request(request.header("Accept-Language", "es-MX").json(&json!({ "email": NEW_EMAIL })))
        .await;
    app.run_jobs().await;

    let messages = app.fakes.mailer.list_messages().await;
    assert!(messages[0].subject.ends_with("es su código de Eavemark"));
}

#[sqlx::test]
async fn malformed_email_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.request_code("crew@newroofer").await.assert_error(400, "invalid_email");
}

#[sqlx::test]
async fn sign_out_revokes_the_token(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.client.delete("/auth/session").await.expect_success();

    app.client.get("/account").await.assert_error(401, "unauthorized");
}
