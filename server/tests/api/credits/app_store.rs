use eavemark_dev::api_client::ApiResponse;
use eavemark_server::adapters::StoreVerifier;
use sqlx::PgPool;
use uuid::Uuid;

use super::mocks::app_store::{AppStoreMock, get_time_ms};
use super::mocks::apple_signer::AppleSigner;
use super::mocks::create_app_with_verifier;
use super::{build_receipt, get_balance, submit_receipt};
use crate::test_app::TestApp;

pub async fn submit_transaction(app: &TestApp, signed_transaction: &str) -> ApiResponse {
    submit_receipt(app, build_receipt("app_store", signed_transaction)).await
}

#[sqlx::test]
async fn credits_come_from_the_verified_product_and_quantity(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    store.set_field("productId", "credits_1");
    store.set_field("quantity", 2);

    submit_transaction(&app, &store.sign_transaction()).await.expect_success();

    assert_eq!(get_balance(&app).await, 2);
}

#[sqlx::test]
async fn price_in_thousandths_is_stored_in_cents(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;

    let purchase = submit_transaction(&app, &store.sign_transaction()).await.body;

    assert_eq!(purchase["amount_cents"], 11_999);
}

#[sqlx::test]
async fn transaction_signed_twice_credits_once(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;

    for _ in 0..2 {
        submit_transaction(&app, &store.sign_transaction()).await.expect_success();
    }

    assert_eq!(get_balance(&app).await, 5);
}

#[sqlx::test]
async fn sandbox_purchase_is_granted_and_flagged(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool.clone()).await;
    store.set_field("environment", "Sandbox");

    submit_transaction(&app, &store.sign_transaction()).await;

    let query = "select is_sandbox from credit_purchases where status = 'succeeded'";
    assert!(sqlx::query_scalar::<_, bool>(query).fetch_one(&pool).await.unwrap());
}

#[sqlx::test]
async fn transaction_signed_under_another_root_is_refused(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;

    for environment in ["Production", "Sandbox", "Xcode", "LocalTesting"] {
        store.set_field("environment", environment);
        let forgery =
            AppleSigner::generate_chain().sign_payload(&store.transaction.lock().unwrap());

        submit_transaction(&app, &forgery).await.assert_error(400, "receipt_invalid");
    }
}

#[sqlx::test]
async fn transaction_of_another_app_is_refused(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    store.set_field("bundleId", "com.example.other");

    submit_transaction(&app, &store.sign_transaction()).await.assert_error(400, "receipt_invalid");
}

#[sqlx::test]
async fn transaction_of_another_account_is_refused(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    store.set_field("appAccountToken", Uuid::new_v4().to_string());

    let response = submit_transaction(&app, &store.sign_transaction()).await;

    response.assert_error(409, "receipt_of_other_account");
}

#[sqlx::test]
async fn transaction_unknown_to_the_store_is_refused(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    let signed_transaction = store.sign_transaction();
    store.set_field("transactionId", "2000000002");

    submit_transaction(&app, &signed_transaction).await.assert_error(400, "receipt_invalid");
}

#[sqlx::test]
async fn receipt_signed_before_its_refund_adds_nothing(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    let signed_transaction = store.sign_transaction();
    store.set_field("revocationDate", get_time_ms());

    let purchase = submit_transaction(&app, &signed_transaction).await.body;

    assert_eq!(purchase["status"], "failed");
    assert_eq!(get_balance(&app).await, 0);
}

#[sqlx::test]
async fn configuration_and_transient_errors_leave_the_purchase_pending(pool: PgPool) {
    let (app, store) = AppStoreMock::start_server(pool).await;
    let failures = [
        (401, "Unauthenticated"),
        (404, r#"{"errorCode":4040002}"#),
        (429, r#"{"errorCode":4290000}"#),
        (500, r#"{"errorCode":5000000}"#),
        (200, "<html>"),
    ];

    for (status, body) in failures {
        store.set_failure(status, body);
        let purchase = submit_transaction(&app, &store.sign_transaction()).await.body;

        assert_eq!(purchase["status"], "pending", "status={status}");
    }
}

#[sqlx::test]
async fn purchase_from_a_store_without_settings_stays_pending(pool: PgPool) {
    let verifier = StoreVerifier { app_store: None, google_play: None };
    let app = create_app_with_verifier(pool, verifier).await;

    assert_eq!(submit_transaction(&app, "a.b.c").await.body["status"], "pending");
}
