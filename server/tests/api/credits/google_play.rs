use std::sync::atomic::Ordering;

use eavemark_dev::api_client::ApiResponse;
use eavemark_server::credits::{PollPendingPurchases, PollVoidedPurchases};
use serde_json::Value;
use sqlx::PgPool;
use time::Duration;

use super::mocks::google_play::{GooglePlayMock, PURCHASE_TOKEN};
use super::{build_receipt, get_balance, list_history_values, run_scheduled_job, submit_receipt};
use crate::test_app::TestApp;

const STATE_PURCHASED: i32 = 0;
const STATE_CANCELED: i32 = 1;
const STATE_PENDING: i32 = 2;

async fn submit_token(app: &TestApp) -> ApiResponse {
    submit_receipt(app, build_receipt("google_play", PURCHASE_TOKEN)).await
}

#[sqlx::test]
async fn purchase_is_granted_and_consumed(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;

    submit_token(&app).await;
    app.run_jobs().await;

    assert_eq!((get_balance(&app).await, store.is_consumed()), (5.into(), true));
}

#[sqlx::test]
async fn price_comes_from_the_order(pool: PgPool) {
    let (app, _) = GooglePlayMock::start_server(pool).await;

    submit_token(&app).await;
    app.run_jobs().await;

    assert_eq!(list_history_values(&app, "amount_cents").await, [11_999]);
}

#[sqlx::test]
async fn promo_purchase_has_no_price(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;
    store.set_field("orderId", Value::Null);

    assert_eq!(submit_token(&app).await.body["status"], "succeeded");
    app.run_jobs().await;

    assert_eq!(list_history_values(&app, "amount_cents").await, [Value::Null]);
}

#[sqlx::test]
async fn consume_job_accepts_a_purchase_that_is_already_consumed(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;
    submit_token(&app).await;
    store.set_field("consumptionState", 1);

    assert_eq!(app.attempt_jobs().await, Vec::<String>::new());
}

#[sqlx::test]
async fn consume_job_is_retried_after_an_outage(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;
    submit_token(&app).await;
    store.set_failure(Some((503, "backendError")));
    app.attempt_jobs().await;
    store.set_failure(None);

    app.run_jobs().await;

    assert!(store.is_consumed());
}

#[sqlx::test]
async fn job_errors_omit_the_purchase_token(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;
    submit_token(&app).await;
    store.set_field("purchaseState", "unreadable");

    let errors = app.attempt_jobs().await.concat();

    assert!(!errors.is_empty() && !errors.contains("AO-J1"), "errors={errors}");
}

#[sqlx::test]
async fn pending_purchase_is_neither_granted_nor_consumed(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;
    store.set_field("purchaseState", STATE_PENDING);
    submit_token(&app).await.expect_success();

    run_scheduled_job(&app, PollPendingPurchases).await;

    assert_eq!((get_balance(&app).await, store.is_consumed()), (0.into(), false));
}

#[sqlx::test]
async fn purchase_pending_for_days_is_polled_hourly(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;
    store.set_field("purchaseState", STATE_PENDING);
    submit_token(&app).await;
    app.fakes.clock.advance_by(Duration::days(2));
    run_scheduled_job(&app, PollPendingPurchases).await;
    store.set_field("purchaseState", STATE_PURCHASED);

    for expected_balance in [0, 5] {
        app.fakes.clock.advance_by(Duration::minutes(30));
        run_scheduled_job(&app, PollPendingPurchases).await;

        assert_eq!(get_balance(&app).await, expected_balance);
    }
}

#[sqlx::test]
async fn canceled_purchase_fails(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;
    store.set_field("purchaseState", STATE_CANCELED);

    assert_eq!(submit_token(&app).await.body["status"], "failed");
}

#[sqlx::test]
async fn unknown_token_is_refused(pool: PgPool) {
    let (app, _) = GooglePlayMock::start_server(pool).await;
    let token = format!("x/../{PURCHASE_TOKEN}");

    let response = submit_receipt(&app, build_receipt("google_play", &token)).await;

    response.assert_error(400, "receipt_invalid");
}

#[sqlx::test]
async fn token_submitted_for_a_larger_pack_is_refused(pool: PgPool) {
    let (app, _) = GooglePlayMock::start_server(pool).await;
    let mut receipt = build_receipt("google_play", PURCHASE_TOKEN);
    receipt["product_id"] = "credits_20".into();

    submit_receipt(&app, receipt).await.assert_error(400, "receipt_invalid");
}

#[sqlx::test]
async fn purchase_without_the_account_id_is_refused(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;
    store.set_field("obfuscatedExternalAccountId", Value::Null);

    submit_token(&app).await.assert_error(409, "receipt_of_other_account");
}

#[sqlx::test]
async fn configuration_and_unknown_errors_leave_the_purchase_pending(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;

    for failure in [(403, "forbidden"), (404, "applicationNotFound"), (400, "new"), (503, "")] {
        store.set_failure(Some(failure));

        assert_eq!(submit_token(&app).await.body["status"], "pending", "failure={failure:?}");
    }
}

#[sqlx::test]
async fn access_token_is_reused(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;

    submit_token(&app).await;
    submit_token(&app).await;

    assert_eq!(store.issued_token_count.load(Ordering::SeqCst), 1);
}

#[sqlx::test]
async fn revoked_access_token_is_replaced(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;
    submit_token(&app).await;
    store.issued_token_count.fetch_add(1, Ordering::SeqCst);
    app.attempt_jobs().await;

    app.run_jobs().await;

    assert!(store.is_consumed());
}

#[sqlx::test]
async fn voided_purchase_on_a_later_page_is_deducted_once(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;
    app.grant_credits(7).await;
    submit_token(&app).await;
    *store.voided_tokens.lock().unwrap() = vec!["unknown", PURCHASE_TOKEN];

    run_scheduled_job(&app, PollVoidedPurchases).await;
    run_scheduled_job(&app, PollVoidedPurchases).await;

    assert_eq!(get_balance(&app).await, 7);
    assert_eq!(list_history_values(&app, "kind").await, ["refund", "purchase"]);
}

#[sqlx::test]
async fn voided_purchase_submitted_again_adds_nothing(pool: PgPool) {
    let (app, store) = GooglePlayMock::start_server(pool).await;
    submit_token(&app).await;
    store.voided_tokens.lock().unwrap().push(PURCHASE_TOKEN);
    run_scheduled_job(&app, PollVoidedPurchases).await;

    submit_token(&app).await.expect_success();

    assert_eq!(get_balance(&app).await, 0);
}
