use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

#[sqlx::test]
async fn new_account_has_no_credits(pool: PgPool) {
    let app = TestApp::new(pool).await;

    assert_eq!(app.client.get("/account").await.body["credit_balance"], 0);
}

#[sqlx::test]
async fn update_cannot_change_the_credit_balance(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.grant_credits(1).await;

    app.client.patch("/account", json!({ "credit_balance": 99 })).await;

    assert_eq!(app.client.get("/account").await.body["credit_balance"], 1);
}

#[sqlx::test]
async fn update_keeps_absent_fields(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.client.patch("/account", json!({ "company_name": "Ridgeline" })).await;

    app.client.patch("/account", json!({ "language": "es" })).await;

    assert_eq!(app.client.get("/account").await.body["company_name"], "Ridgeline");
}

#[sqlx::test]
async fn blank_text_clears_a_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.client.patch("/account", json!({ "license_number": "04-1187" })).await;

    let user =
        app.client.patch("/account", json!({ "license_number": " " })).await.expect_success();

    assert_eq!(user["license_number"], Value::Null);
}

#[sqlx::test]
async fn followup_interval_below_three_days_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.client.patch("/account", json!({ "followup_days": 2 })).await;

    response.assert_error(400, "invalid_followup_days");
}
