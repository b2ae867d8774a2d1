use eavemark_dev::api_client::ApiResponse;
use eavemark_dev::samples::{ROOF_SECTION, SampleEstimate, build_report_pdf};
use serde_json::json;
use sqlx::PgPool;

use super::build_other_claims_estimate;
use crate::test_app::TestApp;

impl TestApp {
    async fn add_drip_edge_line(&self, claim_id: &str, document_id: &str) -> ApiResponse {
        let line = json!({
            "section": [ROOF_SECTION],
            "line_no": "",
            "description": "Drip edge",
            "quantity": "246",
            "unit": "LF",
            "unit_price": "3.35",
        });
        self.client.post(&format!("/claims/{claim_id}/documents/{document_id}/lines"), line).await
    }

    async fn upload_second_estimate(&self, claim_id: &str) -> String {
        self.upload_document(claim_id, SampleEstimate::build_unreconciled().to_pdf()).await
    }
}

#[sqlx::test]
async fn selected_estimate_is_in_use(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    app.upload_sample_estimate(&claim_id).await;
    let second_id = app.upload_second_estimate(&claim_id).await;

    app.select_estimate(&claim_id, &second_id).await.expect_success();

    assert_eq!(app.get_claim(&claim_id).await["baseline_document_id"], second_id);
}

#[sqlx::test]
async fn report_cannot_be_the_estimate_in_use(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let report_id = app.upload_document(&claim_id, build_report_pdf()).await;

    let response = app.select_estimate(&claim_id, &report_id).await;

    response.assert_error(409, "document_not_an_estimate");
}

#[sqlx::test]
async fn removing_the_estimate_in_use_selects_the_next(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let first_id = app.upload_sample_estimate(&claim_id).await;
    let second_id = app.upload_second_estimate(&claim_id).await;

    app.delete_document(&claim_id, &first_id).await.expect_success();

    assert_eq!(app.get_claim(&claim_id).await["baseline_document_id"], second_id);
}

#[sqlx::test]
async fn removing_a_pending_document_deletes_its_file(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let document_id = app.post_document(&claim_id, vec![build_report_pdf()]).await.expect_id();

    app.delete_document(&claim_id, &document_id).await.expect_success();
    app.run_jobs().await;

    assert!(app.list_documents(&claim_id).await.is_empty());
    assert_eq!(app.count_stored_objects(), 0);
}

#[sqlx::test]
async fn deleting_a_claim_deletes_its_files(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    app.upload_sample_estimate(&claim_id).await;

    app.client.delete(&format!("/claims/{claim_id}")).await.expect_success();
    app.run_jobs().await;

    assert_eq!(app.count_stored_objects(), 0);
}

#[sqlx::test]
async fn file_that_another_claim_uses_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (claim_id, other_claim_id) = (app.create_claim().await, app.create_claim().await);
    let document_id = app.upload_sample_estimate(&claim_id).await;
    let body = json!({ "file_ids": app.list_documents(&claim_id).await[0]["file_ids"] });
    app.client.post(&format!("/claims/{other_claim_id}/documents"), body).await.expect_success();

    app.delete_document(&claim_id, &document_id).await.expect_success();
    app.run_jobs().await;

    assert_eq!(app.count_stored_objects(), 1);
}

#[sqlx::test]
async fn document_of_another_user_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let document_id = app.upload_sample_estimate(&claim_id).await;
    let other_client = app.create_other_client().await;
    let own_claim = other_client.post("/claims", json!({ "address": "1 Elm St" })).await;

    for claim_id in [claim_id, own_claim.expect_id()] {
        let path = format!("/claims/{claim_id}/documents/{document_id}/estimate");
        other_client.get(&path).await.assert_error(404, "not_found");
    }
}

#[sqlx::test]
async fn estimate_that_a_sent_counter_rests_on_cannot_change(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    let later_id = app.upload_second_estimate(&claim_id).await;
    let baseline_id = app.get_baseline_id(&claim_id).await;

    app.mark_counter_sent(&claim_id).await.expect_success();

    app.delete_document(&claim_id, &baseline_id).await.assert_error(409, "estimate_frozen");
    app.add_drip_edge_line(&claim_id, &baseline_id).await.assert_error(409, "estimate_frozen");
    app.select_estimate(&claim_id, &later_id).await.assert_error(409, "baseline_frozen");
}

#[sqlx::test]
async fn later_estimate_can_be_corrected_after_sending(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.mark_counter_sent(&claim_id).await.expect_success();
    let later_id = app.upload_second_estimate(&claim_id).await;

    let response = app.add_drip_edge_line(&claim_id, &later_id).await;

    assert_eq!(response.status, 204);
}

#[sqlx::test]
async fn added_line_removes_its_finding(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;
    let previous_count = app.get_claim(&claim_id).await["finding_count"].as_i64().unwrap();

    app.add_drip_edge_line(&claim_id, &app.get_baseline_id(&claim_id).await).await.expect_success();

    assert_eq!(app.get_claim(&claim_id).await["finding_count"], previous_count - 1);
}

#[sqlx::test]
async fn removing_the_only_estimate_returns_the_claim_to_draft(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;

    app.delete_document(&claim_id, &app.get_baseline_id(&claim_id).await).await.expect_success();

    assert_eq!(app.get_claim(&claim_id).await["status"], "draft");
}

#[sqlx::test]
async fn selected_estimate_replaces_the_copied_claim_number(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    app.upload_document(&claim_id, build_other_claims_estimate().to_pdf()).await;
    let document_id = app.upload_sample_estimate(&claim_id).await;

    app.select_estimate(&claim_id, &document_id).await.expect_success();

    assert_eq!(app.get_claim(&claim_id).await["claim_number"], "43-K812");
}

#[sqlx::test]
async fn removed_estimate_clears_only_the_copied_details(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let document_id = app.upload_sample_estimate(&claim_id).await;
    app.client.patch(&format!("/claims/{claim_id}"), json!({ "carrier_name": "Typed" })).await;

    app.delete_document(&claim_id, &document_id).await.expect_success();

    let claim = app.get_claim(&claim_id).await;
    assert_eq!(json!([claim["carrier_name"], claim["claim_number"]]), json!(["Typed", null]));
}

#[sqlx::test]
async fn roof_answers_follow_a_renamed_section(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;
    sqlx::query("update documents set content = replace(content::text, $1, 'Garage')::jsonb")
        .bind(ROOF_SECTION)
        .execute(&app.state.pool)
        .await
        .unwrap();
    app.save_roof_answers(&claim_id, json!({ "roof_section": ["Garage"] })).await;
    let document_id = app.upload_second_estimate(&claim_id).await;

    app.select_estimate(&claim_id, &document_id).await.expect_success();

    let profile = app.client.get(&format!("/claims/{claim_id}/roof-profile")).await.body;
    assert_eq!(profile["answers"]["roof_section"], json!([ROOF_SECTION]));
}

#[sqlx::test]
async fn removing_a_document_keeps_the_revision_that_shares_its_file(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;
    let revision = app.get_latest_revision(&claim_id).await;
    let file_id = revision["pdf_file_id"].as_str().unwrap();
    let document_id = app.post_stored_file(&claim_id, file_id).await.expect_id();

    app.delete_document(&claim_id, &document_id).await.expect_success();

    assert_eq!(app.get_latest_revision(&claim_id).await, revision);
}
