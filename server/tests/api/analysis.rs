use eavemark_dev::claim_client::build_roof_answers;
use eavemark_dev::samples::SampleEstimate;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

impl TestApp {
    /// Returns the id of a claim with five findings worth $4,391.20: steep charge $2,186.80, high
    /// roof $937.20, drip edge $861.00, permit $250.00 (payable on completion) and valley $156.20.
    pub async fn create_analyzed_claim(&self) -> String {
        let claim_id = self.create_claim().await;
        self.upload_sample_estimate(&claim_id).await;
        self.save_roof_answers(&claim_id, build_roof_answers()).await;
        claim_id
    }

    pub async fn create_unreconciled_claim(&self) -> String {
        let claim_id = self.create_claim().await;
        self.upload_document(&claim_id, SampleEstimate::build_unreconciled().to_pdf()).await;
        self.save_roof_answers(&claim_id, build_roof_answers()).await;
        claim_id
    }

    pub async fn get_findings(&self, claim_id: &str) -> Value {
        self.client.get(&format!("/claims/{claim_id}/findings")).await.expect_success()
    }
}

async fn remove_estimate(app: &TestApp, claim_id: &str) {
    let claim = app.get_claim(claim_id).await;
    let document_id = claim["baseline_document_id"].as_str().unwrap();
    app.client
        .delete(&format!("/claims/{claim_id}/documents/{document_id}"))
        .await
        .expect_success();
}

#[sqlx::test]
async fn findings_hold_only_counts_categories_and_totals(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let findings = app.get_findings(&app.create_analyzed_claim().await).await;

    let rules = ["steep_charge", "high_roof", "valley_lining", "drip_edge", "permit"];
    let expected_findings = json!({
        "finding_count": 5,
        "categories": rules.map(|rule| json!({ "rule": rule, "line_count": 1 })),
        "recoverable_total": "4391.20",
        "carrier_total": "15293.83",
        "blocker": null,
    });
    assert_eq!(findings, expected_findings);
}

#[sqlx::test]
async fn analysis_stores_the_status_count_and_total_on_the_claim(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let claim = app.get_claim(&app.create_analyzed_claim().await).await;

    assert_eq!(claim["status"], "analyzed");
    assert_eq!(claim["finding_count"], 5);
    assert_eq!(claim["recoverable_total"], "4391.20");
}

#[sqlx::test]
async fn estimate_that_arrives_after_the_answers_starts_the_analysis(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    app.save_roof_answers(&claim_id, build_roof_answers()).await;

    app.upload_sample_estimate(&claim_id).await;

    assert_eq!(app.get_claim(&claim_id).await["status"], "analyzed");
}

#[sqlx::test]
async fn changed_answer_removes_its_finding(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;

    app.save_roof_answers(&claim_id, json!({ "permit_required": false })).await;

    assert_eq!(app.get_findings(&claim_id).await["recoverable_total"], "4141.20");
}

#[sqlx::test]
async fn findings_report_a_missing_estimate(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let findings = app.get_findings(&app.create_claim().await).await;

    assert_eq!(findings["blocker"], "estimate_missing");
}

#[sqlx::test]
async fn findings_report_a_pending_estimate(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let upload = app.client.upload_file("Estimate.pdf", SampleEstimate::default().to_pdf()).await;
    let document = json!({ "file_ids": [upload.expect_id()] });

    app.client.post(&format!("/claims/{claim_id}/documents"), document).await;

    assert_eq!(app.get_findings(&claim_id).await["blocker"], "estimate_pending");
}

#[sqlx::test]
async fn findings_report_missing_roof_answers(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;

    app.upload_sample_estimate(&claim_id).await;

    assert_eq!(app.get_findings(&claim_id).await["blocker"], "roof_profile_missing");
}

#[sqlx::test]
async fn findings_report_unconfirmed_lines(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let findings = app.get_findings(&app.create_unreconciled_claim().await).await;

    assert_eq!(findings["blocker"], "lines_unconfirmed");
}

#[sqlx::test]
async fn unopened_claim_without_its_estimate_returns_to_draft(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;

    remove_estimate(&app, &claim_id).await;

    let claim = app.get_claim(&claim_id).await;
    assert_eq!(claim["status"], "draft");
    assert_eq!(claim["finding_count"], 0);
}

#[sqlx::test]
async fn opened_claim_without_its_estimate_keeps_its_counter(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let original = app.get_counter(&claim_id).await;

    remove_estimate(&app, &claim_id).await;

    assert_eq!(app.get_counter(&claim_id).await, original);
}

#[sqlx::test]
async fn findings_have_no_carrier_total_without_a_printed_replacement_cost(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;
    sqlx::query("update documents set content = content - 'replacement_cost_value'")
        .execute(&app.state.pool)
        .await
        .unwrap();

    assert_eq!(app.get_findings(&claim_id).await["carrier_total"], Value::Null);
}
