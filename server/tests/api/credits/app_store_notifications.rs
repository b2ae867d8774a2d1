use eavemark_dev::api_client::ApiResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::app_store::submit_transaction;
use super::mocks::app_store::{AppStoreMock, get_time_ms};
use super::mocks::apple_signer::AppleSigner;
use super::{get_balance, list_history_values};
use crate::test_app::TestApp;

async fn post_notification(app: &TestApp, signed_payload: String) -> ApiResponse {
    let body = json!({ "signedPayload": signed_payload });
    app.anonymous_client.post("/purchases/app-store-notifications", body).await
}

async fn buy_pack(app: &TestApp, store: &AppStoreMock) {
    assert_eq!(
        submit_transaction(app, &store.sign_transaction()).await.body["status"],
        "succeeded"
    );
}

async fn refund_pack(app: &TestApp, store: &AppStoreMock) {
    store.set_field("revocationDate", get_time_ms());
    post_notification(app, store.sign_notification("REFUND")).await.expect_success();
}

/// Returns the refund's deducted count and shortfall count.
async fn get_refund_counts(app: &TestApp) -> (i32, i32) {
    let query = sqlx::query_as("select deducted_count, shortfall_count from credit_refunds");
    query.fetch_one(&app.state.pool).await.unwrap()
}

#[sqlx::test]
async fn charge_grants_a_purchase_that_the_app_never_submitted(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;

    post_notification(&app, store.sign_notification("ONE_TIME_CHARGE")).await;

    assert_eq!(get_balance(&app).await, 5);
}

#[sqlx::test]
async fn charge_for_a_deleted_account_is_acknowledged(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    app.client.delete("/account").await.expect_success();

    let response = post_notification(&app, store.sign_notification("ONE_TIME_CHARGE")).await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn repeated_refund_deducts_once(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    app.grant_credits(7).await;
    buy_pack(&app, &store).await;

    refund_pack(&app, &store).await;
    refund_pack(&app, &store).await;

    assert_eq!(get_balance(&app).await, 7);
    assert_eq!(list_history_values(&app, "kind").await, ["refund", "purchase"]);
}

#[sqlx::test]
async fn refund_of_spent_credits_stops_at_zero_and_records_the_shortfall(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    buy_pack(&app, &store).await;
    app.grant_credits(-2).await;

    refund_pack(&app, &store).await;

    assert_eq!(get_balance(&app).await, 0);
    assert_eq!(get_refund_counts(&app).await, (3, 2));
}

#[sqlx::test]
async fn prorated_refund_deducts_its_share(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    buy_pack(&app, &store).await;
    store.set_field("revocationPercentage", 40_000);

    refund_pack(&app, &store).await;

    assert_eq!(get_balance(&app).await, 3);
}

#[sqlx::test]
async fn refund_after_account_deletion_is_recorded(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    buy_pack(&app, &store).await;
    app.client.delete("/account").await.expect_success();

    refund_pack(&app, &store).await;

    assert_eq!(get_refund_counts(&app).await, (0, 5));
}

#[sqlx::test]
async fn reversal_restores_only_the_deducted_credits(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    buy_pack(&app, &store).await;
    app.grant_credits(-2).await;
    refund_pack(&app, &store).await;
    store.set_field("revocationDate", Value::Null);

    for _ in 0..2 {
        post_notification(&app, store.sign_notification("REFUND_REVERSED")).await;
    }

    assert_eq!(get_balance(&app).await, 3);
}

#[sqlx::test]
async fn stale_reversal_restores_nothing(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    buy_pack(&app, &store).await;
    let stale_reversal = store.sign_notification("REFUND_REVERSED");
    refund_pack(&app, &store).await;

    post_notification(&app, stale_reversal).await.expect_success();

    assert_eq!(get_balance(&app).await, 0);
}

#[sqlx::test]
async fn unknown_type_is_acknowledged(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;

    assert_eq!(post_notification(&app, store.sign_notification("NEW_TYPE")).await.status, 200);
}

#[sqlx::test]
async fn forged_notification_is_refused(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    let forgery = AppleSigner::generate_chain().sign_payload(&store.build_notification("REFUND"));

    post_notification(&app, forgery).await.assert_error(400, "invalid_request");
}

#[sqlx::test]
async fn notification_during_an_outage_is_not_acknowledged(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    store.set_failure(503, "");

    assert_eq!(post_notification(&app, store.sign_notification("REFUND")).await.status, 500);
}
