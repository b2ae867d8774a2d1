use serde_json::json;
use sqlx::PgPool;

use super::{build_fake_receipt, list_history_values, submit_receipt};
use crate::claims::ADDRESS;
use crate::test_app::TestApp;

#[sqlx::test]
async fn packs_hold_1_5_and_20_credits(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let packs = app.client.get("/credits/packs").await.expect_success();

    let expected_packs = json!([
        { "product_id": "credits_1", "pack_size": 1 },
        { "product_id": "credits_5", "pack_size": 5 },
        { "product_id": "credits_20", "pack_size": 20 },
    ]);
    assert_eq!(packs, expected_packs);
}

#[sqlx::test]
async fn history_lists_a_purchase_with_its_price(pool: PgPool) {
    let app = TestApp::new(pool).await;

    submit_receipt(&app, build_fake_receipt(&app, "succeeded")).await;

    assert_eq!(list_history_values(&app, "amount_cents").await, [11_999]);
}

#[sqlx::test]
async fn history_omits_the_purchases_of_other_users(pool: PgPool) {
    let app = TestApp::new(pool).await;
    submit_receipt(&app, build_fake_receipt(&app, "succeeded")).await.expect_success();

    let history = app.create_other_client().await.get("/credits/history").await.body;

    assert_eq!(history, json!([]));
}

#[sqlx::test]
async fn history_lists_a_newer_spend_first_with_its_claim_address(pool: PgPool) {
    let app = TestApp::new(pool).await;
    submit_receipt(&app, build_fake_receipt(&app, "succeeded")).await;

    app.create_opened_claim().await;

    assert_eq!(list_history_values(&app, "kind").await, ["spend", "purchase"]);
    assert_eq!(list_history_values(&app, "claim_address").await[0], ADDRESS);
}
