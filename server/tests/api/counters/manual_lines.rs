use eavemark_dev::claim_client::build_manual_line;
use serde_json::json;
use sqlx::PgPool;

use super::{format_line_path, get_last_line};
use crate::test_app::TestApp;

#[sqlx::test]
async fn manual_line_adds_to_the_total(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    app.add_manual_line(&claim_id).await;

    assert_eq!(app.get_claim(&claim_id).await["recoverable_total"], "4561.20");
}

#[sqlx::test]
async fn untranslated_manual_text_serves_both_languages(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let path = format_line_path(&claim_id, &app.add_manual_line(&claim_id).await);

    let response = app.client.patch(&path, json!({ "description": { "en": "Cornice" } })).await;

    let line = get_last_line(&response.body);
    assert_eq!(line["description"], json!({ "en": "Cornice", "es": "Cornice" }));
    assert_eq!(line["edited_languages"], json!(["en"]));
}

#[sqlx::test]
async fn manual_line_without_a_justification_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut input = build_manual_line();
    input["justification"] = json!({ "en": " " });

    let response = app.post_counter_line(&app.create_opened_claim().await, input).await;

    response.assert_error(400, "line_incomplete");
}

#[sqlx::test]
async fn manual_line_above_the_count_limit_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    for _ in 0..50 {
        app.add_manual_line(&claim_id).await;
    }

    let response = app.post_counter_line(&claim_id, build_manual_line()).await;

    response.assert_error(409, "too_many_manual_lines");
}

#[sqlx::test]
async fn deleting_a_manual_line_restores_the_counter(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let original = app.get_counter(&claim_id).await;
    let line = app.add_manual_line(&claim_id).await;

    let counter = app.client.delete(&format_line_path(&claim_id, &line)).await.expect_success();

    assert_eq!(counter, original);
}

#[sqlx::test]
async fn generated_line_cannot_be_deleted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let line = app.get_counter_line(&claim_id, "permit").await;

    let response = app.client.delete(&format_line_path(&claim_id, &line)).await;

    response.assert_error(409, "line_not_manual");
}
