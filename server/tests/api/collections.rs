use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

impl TestApp {
    async fn create_completed_claim(&self) -> String {
        let claim_id = self.create_sent_claim().await;
        self.change_status(&claim_id, "approved").await.expect_success();
        self.post_action(&claim_id, "job-complete").await.expect_success();
        claim_id
    }
}

fn list_item_kinds(collection: &Value) -> Vec<&Value> {
    collection["items"].as_array().unwrap().iter().map(|item| &item["kind"]).collect()
}

#[sqlx::test]
async fn job_complete_creates_a_reminder_that_lists_the_withheld_amounts(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let events = app.list_events(&app.create_completed_claim().await).await;

    let expected_kinds = ["supplement_line", "paid_when_incurred", "recoverable_depreciation"];
    assert_eq!(list_item_kinds(&events[0]["collection"]), expected_kinds);
}

#[sqlx::test]
async fn line_granted_as_paid_when_incurred_is_listed_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;

    let collection = app.client.get(&format!("/claims/{claim_id}/collection")).await.body;

    let expected_kinds = ["paid_when_incurred", "paid_when_incurred", "recoverable_depreciation"];
    assert_eq!(list_item_kinds(&collection), expected_kinds);
}

#[sqlx::test]
async fn repeated_job_complete_adds_no_event(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_completed_claim().await;
    let events = app.list_events(&claim_id).await;

    app.post_action(&claim_id, "job-complete").await.expect_success();

    assert_eq!(app.list_events(&claim_id).await, events);
}

#[sqlx::test]
async fn collection_reminder_repeats_on_an_approved_claim(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.register_push_device().await;
    app.create_completed_claim().await;

    let messages = app.fire_reminders_after(7).await;

    assert!(messages[0].title.starts_with("Collect $"), "{}", messages[0].title);
}

#[sqlx::test]
async fn marking_collected_stops_the_reminders(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.register_push_device().await;

    app.post_action(&app.create_completed_claim().await, "mark-collected").await.expect_success();

    assert_eq!(app.fire_reminders_after(7).await.len(), 0);
}

#[sqlx::test]
async fn marking_collected_before_job_complete_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.post_action(&app.create_opened_claim().await, "mark-collected").await;

    response.assert_error(409, "invalid_status");
}

#[sqlx::test]
async fn line_granted_by_hand_is_listed_beside_an_unchanged_deferred_line(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    let answers =
        json!({ "ice_barrier_required": true, "eave_lf": "148", "eave_overhang_in": "18" });
    app.save_roof_answers(&claim_id, answers).await;
    app.send_counter(&claim_id).await;
    let expected_total = app.get_claim(&claim_id).await["collectible_total"].take();
    let quantity = app.get_counter_line(&claim_id, "ice_barrier").await["quantity"].take();

    app.set_granted_quantity(&claim_id, "Ice", quantity.as_str().unwrap()).await.expect_success();

    assert_eq!(app.get_claim(&claim_id).await["collectible_total"], expected_total);
}

#[sqlx::test]
async fn closing_a_denied_claim_adds_nothing_to_collect(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;
    app.change_status(&claim_id, "denied").await.expect_success();
    let expected_total = app.get_claim(&claim_id).await["collectible_total"].take();

    app.change_status(&claim_id, "closed").await.expect_success();

    assert_eq!(app.get_claim(&claim_id).await["collectible_total"], expected_total);
}

#[sqlx::test]
async fn closing_stops_the_collection_reminders(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.register_push_device().await;

    app.change_status(&app.create_completed_claim().await, "closed").await.expect_success();

    assert_eq!(app.fire_reminders_after(7).await.len(), 0);
}

#[sqlx::test]
async fn reopening_resumes_the_collection_reminders(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.register_push_device().await;
    let claim_id = app.create_completed_claim().await;
    app.change_status(&claim_id, "closed").await.expect_success();

    app.change_status(&claim_id, "reopened").await.expect_success();

    assert_eq!(app.fire_reminders_after(7).await.len(), 1);
}
