use eavemark_server::adapters::StoreError;
use eavemark_server::credits::PollPendingPurchases;
use futures_util::future::join_all;
use sqlx::PgPool;

use super::{
    build_fake_receipt, build_receipt, get_balance, list_history_values, run_scheduled_job,
    submit_receipt,
};
use crate::test_app::TestApp;

async fn start_outage(app: &TestApp) {
    let failure = StoreError::Unavailable("status=503".to_owned());
    app.fakes.receipt_verifier.set_failure(Some(failure)).await;
}

async fn end_outage_and_poll(app: &TestApp) {
    app.fakes.receipt_verifier.set_failure(None).await;
    run_scheduled_job(app, PollPendingPurchases).await;
}

#[sqlx::test]
async fn succeeded_purchase_adds_its_pack(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let purchase = submit_receipt(&app, build_fake_receipt(&app, "succeeded")).await.body;

    assert_eq!(purchase["status"], "succeeded");
    assert_eq!(get_balance(&app).await, 5);
}

#[sqlx::test]
async fn twenty_concurrent_submissions_of_one_receipt_credit_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let receipt = build_fake_receipt(&app, "succeeded");

    let responses = join_all((0..20).map(|_| submit_receipt(&app, receipt.clone()))).await;

    assert!(responses.iter().all(|response| response.body["status"] == "succeeded"));
    assert_eq!(get_balance(&app).await, 5);
}

#[sqlx::test]
async fn failed_purchase_returns_the_store_message_and_adds_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let purchase = submit_receipt(&app, build_fake_receipt(&app, "failed")).await.body;

    assert_eq!(purchase["status"], "failed");
    assert_eq!(purchase["failure_message"], "Your payment method was declined.");
    assert_eq!(get_balance(&app).await, 0);
}

#[sqlx::test]
async fn pending_purchase_adds_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let purchase = submit_receipt(&app, build_fake_receipt(&app, "pending")).await.body;

    assert_eq!(purchase["status"], "pending");
    assert_eq!(get_balance(&app).await, 0);
}

#[sqlx::test]
async fn poll_grants_a_pending_purchase_once_it_is_paid(pool: PgPool) {
    let app = TestApp::new(pool).await;
    submit_receipt(&app, build_fake_receipt(&app, "pending")).await;

    run_scheduled_job(&app, PollPendingPurchases).await;

    assert_eq!(get_balance(&app).await, 5);
}

#[sqlx::test]
async fn malformed_receipts_are_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for content in ["forged", "", "a\0b", &"a".repeat(20_000)] {
        let response = submit_receipt(&app, build_receipt("app_store", content)).await;

        response.assert_error(400, "receipt_invalid");
    }
}

#[sqlx::test]
async fn unknown_product_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut receipt = build_fake_receipt(&app, "succeeded");
    receipt["product_id"] = "credits_1000".into();

    submit_receipt(&app, receipt).await.assert_error(400, "unknown_product");
}

#[sqlx::test]
async fn receipt_repeated_during_an_outage_is_one_pending_purchase(pool: PgPool) {
    let app = TestApp::new(pool).await;
    start_outage(&app).await;

    for _ in 0..2 {
        submit_receipt(&app, build_fake_receipt(&app, "succeeded")).await;
    }

    assert_eq!(list_history_values(&app, "status").await, ["pending"]);
}

#[sqlx::test]
async fn purchase_submitted_during_an_outage_is_granted_afterward(pool: PgPool) {
    let app = TestApp::new(pool).await;
    start_outage(&app).await;
    let purchase_id = submit_receipt(&app, build_fake_receipt(&app, "succeeded")).await.expect_id();

    end_outage_and_poll(&app).await;

    assert_eq!(list_history_values(&app, "id").await, [purchase_id]);
    assert_eq!(get_balance(&app).await, 5);
}

#[sqlx::test]
async fn forged_receipt_submitted_during_an_outage_fails_afterward(pool: PgPool) {
    let app = TestApp::new(pool).await;
    start_outage(&app).await;
    submit_receipt(&app, build_receipt("app_store", "forged")).await;

    end_outage_and_poll(&app).await;

    assert_eq!(list_history_values(&app, "status").await, ["failed"]);
}

#[sqlx::test]
async fn receipt_submitted_first_by_another_user_credits_only_its_owner(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let other_client = app.create_other_client().await;
    let receipt = build_fake_receipt(&app, "succeeded");
    start_outage(&app).await;
    other_client.post("/purchases", receipt.clone()).await.expect_success();
    submit_receipt(&app, receipt).await;

    end_outage_and_poll(&app).await;

    assert_eq!(other_client.get("/account").await.body["credit_balance"], 0);
    assert_eq!(get_balance(&app).await, 5);
}

#[sqlx::test]
async fn unverified_receipts_are_limited_to_twenty_per_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    start_outage(&app).await;
    for index in 0..20 {
        submit_receipt(&app, build_receipt("app_store", &index.to_string())).await.expect_success();
    }

    let response = submit_receipt(&app, build_receipt("app_store", "20")).await;

    response.assert_error(429, "too_many_pending_purchases");
}
