use serde_json::{Value, json};
use sqlx::PgPool;

use super::get_last_line;
use crate::test_app::TestApp;

/// Returns the id of an opened claim whose permit was edited, and then no longer required.
async fn create_claim_with_obsolete_permit(app: &TestApp, edit: Value) -> String {
    let claim_id = app.create_opened_claim().await;
    app.edit_counter_line(&claim_id, "permit", edit).await.expect_success();
    app.save_roof_answers(&claim_id, json!({ "permit_required": false })).await;
    claim_id
}

/// Edits the valley line, raises its shortfall from 22 LF to 40 LF, and returns the line.
async fn reanalyze_edited_valley(app: &TestApp, edit: Value) -> Value {
    let claim_id = app.create_opened_claim().await;
    app.edit_counter_line(&claim_id, "valley_lining", edit).await.expect_success();
    app.save_roof_answers(&claim_id, json!({ "valley_lf": "80" })).await;
    app.get_counter_line(&claim_id, "valley_lining").await
}

#[sqlx::test]
async fn reanalysis_at_a_zero_balance_keeps_the_claim_opened(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    app.save_roof_answers(&claim_id, json!({ "chimney_count": 1 })).await;

    let claim = app.get_claim(&claim_id).await;
    assert_eq!(claim["status"], "opened");
    assert_eq!(claim["recoverable_total"], "4891.20");
}

#[sqlx::test]
async fn edited_price_applies_to_the_new_quantity(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let line = reanalyze_edited_valley(&app, json!({ "unit_price": "9" })).await;

    assert_eq!(line["total"], "360.00");
    assert_eq!(line["review_reason"], Value::Null);
}

#[sqlx::test]
async fn edited_quantity_is_kept_and_flagged_when_the_finding_changes(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let line = reanalyze_edited_valley(&app, json!({ "quantity": "25" })).await;

    assert_eq!(line["quantity"], "25.00");
    assert_eq!(line["review_reason"], "finding_changed");
}

#[sqlx::test]
async fn reanalysis_keeps_an_exclusion(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let line = reanalyze_edited_valley(&app, json!({ "included": false })).await;

    assert_eq!(line["included"], false);
}

#[sqlx::test]
async fn reanalysis_keeps_a_manual_line(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let line = app.add_manual_line(&claim_id).await;

    app.save_roof_answers(&claim_id, json!({ "chimney_count": 1 })).await;

    assert_eq!(get_last_line(&app.get_counter(&claim_id).await), &line);
}

#[sqlx::test]
async fn edited_line_is_excluded_and_flagged_when_its_rule_stops_firing(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let claim_id = create_claim_with_obsolete_permit(&app, json!({ "unit_price": "310" })).await;

    let line = app.get_counter_line(&claim_id, "permit").await;
    assert_eq!(line["total"], "310.00");
    assert_eq!(line["included"], false);
    assert_eq!(line["review_reason"], "no_longer_found");
}

#[sqlx::test]
async fn obsolete_line_stays_excluded_after_another_edit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_obsolete_permit(&app, json!({ "unit_price": "310" })).await;

    app.edit_counter_line(&claim_id, "permit", json!({ "quantity": "2" })).await.expect_success();

    assert_eq!(app.get_counter_line(&claim_id, "permit").await["included"], false);
}

#[sqlx::test]
async fn obsolete_line_that_is_included_again_survives_later_analyses(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_obsolete_permit(&app, json!({ "unit_price": "310" })).await;
    app.edit_counter_line(&claim_id, "permit", json!({ "included": true })).await;

    app.save_roof_answers(&claim_id, json!({ "stories": 1 })).await;

    assert_eq!(app.get_counter_line(&claim_id, "permit").await["included"], true);
}

#[sqlx::test]
async fn reset_removes_an_obsolete_line(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_obsolete_permit(&app, json!({ "unit_price": "310" })).await;

    app.reset_counter_line(&claim_id, "permit").await;

    assert_eq!(app.get_counter_line(&claim_id, "permit").await, Value::Null);
}

#[sqlx::test]
async fn edited_line_returns_when_its_rule_fires_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_obsolete_permit(&app, json!({ "unit_price": "310" })).await;

    app.save_roof_answers(&claim_id, json!({ "permit_required": true })).await;

    assert_eq!(app.get_counter(&claim_id).await["recoverable_total"], "4451.20");
}

#[sqlx::test]
async fn exclusion_returns_when_its_rule_fires_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_obsolete_permit(&app, json!({ "included": false })).await;

    app.save_roof_answers(&claim_id, json!({ "permit_required": true })).await;

    assert_eq!(app.get_counter_line(&claim_id, "permit").await["included"], false);
}
