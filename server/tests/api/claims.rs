use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

pub const ADDRESS: &str = "4821 Pecan Hollow Dr, Plano, TX 75024";

impl TestApp {
    /// Returns the id of a new draft claim.
    pub async fn create_claim(&self) -> String {
        self.client.post("/claims", json!({ "address": ADDRESS })).await.expect_id()
    }

    pub async fn get_claim(&self, claim_id: &str) -> Value {
        self.client.get(&format!("/claims/{claim_id}")).await.expect_success()
    }
}

#[sqlx::test]
async fn claim_with_only_an_address_is_a_draft(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let claim_id = app.create_claim().await;

    assert_eq!(app.get_claim(&claim_id).await["status"], "draft");
}

#[sqlx::test]
async fn claims_at_one_address_have_different_inbound_emails(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let first_claim = app.get_claim(&app.create_claim().await).await;
    let second_claim = app.get_claim(&app.create_claim().await).await;

    assert_ne!(first_claim["inbound_email"], second_claim["inbound_email"]);
}

#[sqlx::test]
async fn blank_address_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.client.post("/claims", json!({ "address": " \n" })).await;

    response.assert_error(400, "address_required");
}

#[sqlx::test]
async fn address_above_the_length_limit_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.client.post("/claims", json!({ "address": "a".repeat(201) })).await;

    response.assert_error(400, "text_too_long");
}

#[sqlx::test]
async fn control_characters_in_a_field_become_spaces(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.client.post("/claims", json!({ "address": "12 Elm\0St\r\nPlano" })).await;

    assert_eq!(response.body["address"], "12 Elm St Plano");
}

#[sqlx::test]
async fn latitude_above_90_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let body = json!({ "address": ADDRESS, "lat": 91, "lng": 0 });

    app.client.post("/claims", body).await.assert_error(400, "invalid_location");
}

#[sqlx::test]
async fn property_without_coordinates_is_not_confirmed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let body = json!({ "address": ADDRESS, "property_confirmed": true });

    assert_eq!(app.client.post("/claims", body).await.body["property_confirmed"], false);
}

#[sqlx::test]
async fn update_stores_the_claim_number(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;

    app.client.patch(&format!("/claims/{claim_id}"), json!({ "claim_number": "43-K812" })).await;

    assert_eq!(app.get_claim(&claim_id).await["claim_number"], "43-K812");
}

#[sqlx::test]
async fn list_omits_the_claims_of_other_users(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_claim().await;

    let response = app.create_other_client().await.get("/claims").await;

    assert_eq!(response.body["claims"], json!([]));
}

#[sqlx::test]
async fn unopened_claim_can_be_deleted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let path = format!("/claims/{}", app.create_claim().await);

    app.client.delete(&path).await.expect_success();

    app.client.get(&path).await.assert_error(404, "not_found");
}
