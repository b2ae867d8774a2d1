use eavemark_dev::api_client::{ApiClient, ApiResponse};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

async fn set_price(app: &TestApp, key: &str, unit_price: &str) -> ApiResponse {
    app.client.put(&format!("/prices/{key}"), json!({ "unit_price": unit_price })).await
}

async fn get_drip_edge_price(client: &ApiClient) -> Value {
    let list = client.get("/prices").await.expect_success();
    list["prices"]
        .as_array()
        .unwrap()
        .iter()
        .find(|price| price["key"] == "drip_edge")
        .unwrap()
        .clone()
}

#[sqlx::test]
async fn latest_saved_price_is_listed_beside_the_default(pool: PgPool) {
    let app = TestApp::new(pool).await;

    set_price(&app, "drip_edge", "3.9").await;
    set_price(&app, "drip_edge", "4.1").await;

    let expected_price = json!({
        "key": "drip_edge",
        "name": { "en": "Drip edge", "es": "Borde de goteo" },
        "unit": "LF",
        "default_price": "3.50",
        "saved_price": "4.10",
    });
    assert_eq!(get_drip_edge_price(&app.client).await, expected_price);
}

#[sqlx::test]
async fn cleared_price_is_no_longer_saved(pool: PgPool) {
    let app = TestApp::new(pool).await;
    set_price(&app, "drip_edge", "4.10").await.expect_success();

    app.client.delete("/prices/drip_edge").await;

    assert_eq!(get_drip_edge_price(&app.client).await["saved_price"], Value::Null);
}

#[sqlx::test]
async fn saved_price_is_private_to_its_user(pool: PgPool) {
    let app = TestApp::new(pool).await;

    set_price(&app, "drip_edge", "4.10").await.expect_success();

    assert_eq!(
        get_drip_edge_price(&app.create_other_client().await).await["saved_price"],
        Value::Null
    );
}

#[sqlx::test]
async fn price_outside_the_limits_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for unit_price in ["0", "-3", "3.505", "1000000.01"] {
        set_price(&app, "drip_edge", unit_price).await.assert_error(400, "invalid_price");
    }
}

#[sqlx::test]
async fn unknown_price_key_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;

    set_price(&app, "weather_vane", "90").await.assert_error(404, "not_found");
}

#[sqlx::test]
async fn claim_takes_a_changed_price_at_its_next_analysis(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    set_price(&app, "drip_edge", "4.10").await;
    let line_before = app.get_counter_line(&claim_id, "drip_edge").await;

    app.save_roof_answers(&claim_id, json!({})).await;

    assert_eq!(line_before["unit_price"], "3.50");
    assert_eq!(app.get_counter_line(&claim_id, "drip_edge").await["unit_price"], "4.10");
}

#[sqlx::test]
async fn line_edit_can_save_its_price(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let input = json!({ "unit_price": "4.10", "save_price": true });

    app.edit_counter_line(&app.create_opened_claim().await, "drip_edge", input).await;

    assert_eq!(get_drip_edge_price(&app.client).await["saved_price"], "4.10");
}

#[sqlx::test]
async fn price_that_sums_removal_and_installation_cannot_be_saved(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    let input = json!({ "unit_price": "90", "save_price": true });
    let response = app.edit_counter_line(&claim_id, "steep_charge", input).await;

    response.assert_error(409, "price_not_savable");
}
