use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

/// Returns the drip edge line, 246 LF at $3.50, after an edit.
async fn edit_drip_edge(app: &TestApp, claim_id: &str, input: Value) -> Value {
    app.edit_counter_line(claim_id, "drip_edge", input).await.expect_success();
    app.get_counter_line(claim_id, "drip_edge").await
}

#[sqlx::test]
async fn counter_lists_missing_items_before_quantity_increases(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let counter = app.get_counter(&app.create_opened_claim().await).await;

    let lines = counter["lines"].as_array().unwrap();
    let rules: Vec<_> = lines.iter().map(|line| &line["rule"]).collect();
    assert_eq!(rules, ["steep_charge", "high_roof", "drip_edge", "permit", "valley_lining"]);
}

#[sqlx::test]
async fn excluding_a_line_lowers_the_total_by_its_amount(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    edit_drip_edge(&app, &claim_id, json!({ "included": false })).await;

    assert_eq!(app.get_counter(&claim_id).await["recoverable_total"], "3530.20");
    assert_eq!(app.get_claim(&claim_id).await["recoverable_total"], "3530.20");
}

#[sqlx::test]
async fn edited_total_rounds_half_away_from_zero(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let input = json!({ "quantity": "100.5", "unit_price": "4.25" });

    let line = edit_drip_edge(&app, &app.create_opened_claim().await, input).await;

    assert_eq!(line["total"], "427.13");
}

#[sqlx::test]
async fn completion_flag_adds_the_line_to_the_completion_total(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    edit_drip_edge(&app, &claim_id, json!({ "payable_on_completion": true })).await;

    assert_eq!(app.get_counter(&claim_id).await["payable_on_completion_total"], "1111.00");
}

#[sqlx::test]
async fn text_edit_applies_to_one_language(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let original = app.get_counter_line(&claim_id, "drip_edge").await;

    let line =
        edit_drip_edge(&app, &claim_id, json!({ "justification": { "es": "Falta." } })).await;

    assert_eq!(
        line["justification"],
        json!({ "en": original["justification"]["en"], "es": "Falta." })
    );
    assert_eq!(line["edited_languages"], json!(["es"]));
}

#[sqlx::test]
async fn quantity_edit_removes_the_old_measurement_from_the_justification(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let line =
        edit_drip_edge(&app, &app.create_opened_claim().await, json!({ "quantity": "300" })).await;

    assert_eq!(
        line["justification"]["en"],
        "The estimate lists no new drip edge. \
         The added quantity is from our scope of work for this roof. \
         IRC R905.2.8.5 requires drip edge at the eaves and rakes of shingle roofs."
    );
}

#[sqlx::test]
async fn quantity_edit_keeps_the_contractors_own_justification(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    edit_drip_edge(&app, &claim_id, json!({ "justification": { "en": "It is rusted." } })).await;

    let line = edit_drip_edge(&app, &claim_id, json!({ "quantity": "300" })).await;

    assert_eq!(line["justification"]["en"], "It is rusted.");
}

#[sqlx::test]
async fn generated_values_sent_back_are_not_an_edit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let input = json!({ "quantity": "246", "unit_price": "3.5" });

    let line = edit_drip_edge(&app, &app.create_opened_claim().await, input).await;

    assert_eq!(line["is_edited"], false);
}

#[sqlx::test]
async fn reset_restores_the_generated_values(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let original = app.get_counter_line(&claim_id, "drip_edge").await;
    let input =
        json!({ "quantity": "1", "unit_price": "9", "description": { "en": "Edge metal" } });
    edit_drip_edge(&app, &claim_id, input).await;

    app.reset_counter_line(&claim_id, "drip_edge").await;

    assert_eq!(app.get_counter_line(&claim_id, "drip_edge").await, original);
}

#[sqlx::test]
async fn forbidden_wording_is_refused_and_named(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let input = json!({ "justification": { "en": "The owner is Entitled to drip edge." } });

    let response =
        app.edit_counter_line(&app.create_opened_claim().await, "drip_edge", input).await;

    response.assert_error(400, "forbidden_line_wording");
    assert!(response.body["message"].as_str().unwrap().starts_with("Remove “Entitled”."));
}

#[sqlx::test]
async fn invalid_edit_is_refused_and_changes_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let original = app.get_counter(&claim_id).await;

    for (input, expected_code) in [
        (json!({ "quantity": "0" }), "invalid_line_quantity"),
        (json!({ "quantity": "1.005" }), "invalid_line_quantity"),
        (json!({ "quantity": "79228162514264337593543950335" }), "invalid_line_quantity"),
        (json!({ "included": false, "unit_price": "-1" }), "invalid_price"),
        (json!({ "quantity": "100000", "unit_price": "1000000" }), "line_total_too_large"),
        (json!({ "justification": { "en": "a".repeat(1001) } }), "text_too_long"),
    ] {
        app.edit_counter_line(&claim_id, "drip_edge", input).await.assert_error(400, expected_code);
    }

    assert_eq!(app.get_counter(&claim_id).await, original);
}

#[sqlx::test]
async fn line_of_another_claim_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let line = app.get_counter_line(&app.create_opened_claim().await, "drip_edge").await;
    let path = super::format_line_path(&app.create_opened_claim().await, &line);

    let response = app.client.patch(&path, json!({ "included": false })).await;

    response.assert_error(404, "not_found");
}
