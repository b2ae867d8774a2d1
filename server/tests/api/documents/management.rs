use eavemark_dev::api_client::ApiResponse;
use eavemark_dev::samples::{SampleEstimate, build_report_pdf};
use serde_json::json;
use sqlx::PgPool;

use crate::test_app::TestApp;

impl TestApp {
    async fn upload_second_estimate(&self, claim_id: &str) -> String {
        self.upload_document(claim_id, SampleEstimate::build_unreconciled().to_pdf()).await
    }

    async fn select_estimate(&self, claim_id: &str, document_id: &str) -> ApiResponse {
        let path = format!("/claims/{claim_id}/documents/{document_id}/select");
        self.client.post(&path, json!({})).await
    }

    async fn delete_document(&self, claim_id: &str, document_id: &str) -> ApiResponse {
        self.client.delete(&format!("/claims/{claim_id}/documents/{document_id}")).await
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
