use eavemark_dev::api_client::ApiResponse;
use eavemark_dev::insurer_reply::build_revised_estimate;
use eavemark_dev::samples::SampleEstimate;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

impl TestApp {
    /// Returns a sent claim whose revised estimate grants the steep charge, the drip edge and the
    /// permit, 10 of 22 LF of valley, and no high roof charge.
    pub async fn create_revised_claim(&self) -> String {
        let claim_id = self.create_sent_claim().await;
        self.receive_reply(&claim_id, Some(build_revised_estimate())).await;
        claim_id
    }

    async fn get_comparison(&self, claim_id: &str) -> Value {
        self.client.get(&format!("/claims/{claim_id}/comparison")).await.expect_success()
    }

    async fn get_compared_line(&self, claim_id: &str, description_prefix: &str) -> Value {
        let comparison = self.get_comparison(claim_id).await;
        let mut lines = comparison["lines"].as_array().unwrap().iter();
        let has_prefix = |line: &&Value| {
            line["description"]["en"].as_str().unwrap().starts_with(description_prefix)
        };
        lines.find(has_prefix).unwrap().clone()
    }

    async fn set_granted_quantity(
        &self,
        claim_id: &str,
        description_prefix: &str,
        quantity: &str,
    ) -> ApiResponse {
        let line = self.get_compared_line(claim_id, description_prefix).await;
        let path = format!("/claims/{claim_id}/comparison/lines/{}", line["id"].as_str().unwrap());
        self.client.put(&path, json!({ "quantity": quantity })).await
    }

    /// Starts the next supplement, and returns the key and quantity of each included line.
    async fn start_next_supplement(&self, claim_id: &str) -> Vec<(String, f64)> {
        self.post_action(claim_id, "next-supplement").await.expect_success();
        let counter = self.get_counter(claim_id).await;
        let lines =
            counter["lines"].as_array().unwrap().iter().filter(|line| line["included"] == true);
        lines
            .map(|line| {
                let key = line["finding_key"].as_str().unwrap_or("manual");
                (key.to_owned(), line["quantity"].as_str().unwrap().parse().unwrap())
            })
            .collect()
    }
}

#[sqlx::test]
async fn partial_grant_is_valued_at_the_revised_price(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let line = app.get_compared_line(&app.create_revised_claim().await, "Valley").await;

    let expected_grant =
        json!({ "outcome": "partially_approved", "quantity": "10.00", "amount": "72.50" });
    assert_eq!(line["grant"], expected_grant);
}

#[sqlx::test]
async fn revised_estimate_proposes_a_status_without_setting_it(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let claim_id = app.create_revised_claim().await;

    assert_eq!(app.get_comparison(&claim_id).await["proposed_status"], "partially_approved");
    assert_eq!(app.get_claim(&claim_id).await["status"], "awaiting_response");
}

#[sqlx::test]
async fn uploaded_revision_is_compared_too(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;

    app.upload_document(&claim_id, build_revised_estimate().to_pdf()).await;

    assert_eq!(app.get_compared_line(&claim_id, "Drip").await["grant"]["outcome"], "approved");
}

#[sqlx::test]
async fn copy_of_the_original_estimate_denies_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;

    app.receive_reply(&claim_id, Some(SampleEstimate::default())).await;

    assert_eq!(app.get_comparison(&claim_id).await["proposed_status"], Value::Null);
}

#[sqlx::test]
async fn unreconciled_revision_waits_for_confirmation(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;

    app.receive_reply(&claim_id, Some(SampleEstimate::build_unreconciled())).await;

    let comparison = app.get_comparison(&claim_id).await;
    assert_eq!(comparison["needs_line_confirmation"], true);
    assert_eq!(comparison["proposed_status"], Value::Null);
}

#[sqlx::test]
async fn corrected_outcome_survives_a_later_comparison(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;
    app.set_granted_quantity(&claim_id, "Valley", "22").await.expect_success();

    app.receive_reply(&claim_id, Some(build_revised_estimate())).await;

    assert_eq!(app.get_compared_line(&claim_id, "Valley").await["grant"]["outcome"], "approved");
}

#[sqlx::test]
async fn granted_quantity_above_the_sent_one_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.set_granted_quantity(&app.create_sent_claim().await, "Valley", "23").await;

    response.assert_error(400, "invalid_granted_quantity");
}

#[sqlx::test]
async fn next_supplement_holds_only_the_ungranted_quantities(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let lines = app.start_next_supplement(&app.create_revised_claim().await).await;

    assert_eq!(lines, [("high_roof".into(), 28.4), ("valley_lining".into(), 12.0)]);
}

#[sqlx::test]
async fn next_supplement_keeps_the_remainder_of_an_edited_quantity(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.edit_counter_line(&claim_id, "valley_lining", json!({ "quantity": "30" })).await;
    app.send_counter(&claim_id).await;
    app.receive_reply(&claim_id, Some(build_revised_estimate())).await;

    let lines = app.start_next_supplement(&claim_id).await;

    assert!(lines.contains(&("valley_lining".into(), 20.0)), "{lines:?}");
}

#[sqlx::test]
async fn next_supplement_omits_a_line_marked_approved_by_hand(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    app.set_granted_quantity(&claim_id, "High roof", "28.4").await.expect_success();

    assert_eq!(app.start_next_supplement(&claim_id).await, [("valley_lining".into(), 12.0)]);
}

#[sqlx::test]
async fn next_supplement_adds_a_newly_found_item(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    app.save_roof_answers(&claim_id, json!({ "decking_sf": "64" })).await;

    let lines = app.start_next_supplement(&claim_id).await;

    assert!(lines.contains(&("decking".into(), 64.0)), "{lines:?}");
}

#[sqlx::test]
async fn next_supplement_is_unchanged_when_started_twice(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;

    let first_lines = app.start_next_supplement(&claim_id).await;

    assert_eq!(app.start_next_supplement(&claim_id).await, first_lines);
}

#[sqlx::test]
async fn next_supplement_is_refused_while_a_line_is_unmarked(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.post_action(&app.create_sent_claim().await, "next-supplement").await;

    response.assert_error(409, "lines_unmarked");
}

#[sqlx::test]
async fn counter_with_granted_lines_cannot_be_sent_again(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.mark_counter_sent(&app.create_revised_claim().await).await;

    response.assert_error(409, "counter_has_granted_lines");
}

#[sqlx::test]
async fn list_totals_split_the_approved_and_the_outstanding_amounts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_revised_claim().await;

    let list = app.client.get("/claims").await.expect_success();

    assert_eq!([&list["approved_total"], &list["outstanding_total"]], ["3236.30", "1022.40"]);
}

#[sqlx::test]
async fn approved_total_spans_both_supplements(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    app.start_next_supplement(&claim_id).await;
    app.send_counter(&claim_id).await;

    app.change_status(&claim_id, "approved").await;

    // 3,236.30 of the first, plus 937.20 and 12 LF at 7.25.
    assert_eq!(app.get_claim(&claim_id).await["approved_total"], "4260.50");
}
