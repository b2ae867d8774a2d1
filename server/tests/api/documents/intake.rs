use eavemark_dev::samples::{SampleEstimate, build_letter_pdf};
use eavemark_server::documents::MAX_PHOTOS_PER_DOCUMENT;
use serde_json::json;
use sqlx::PgPool;

use super::create_blank_photo;
use crate::test_app::TestApp;

#[sqlx::test]
async fn uploaded_document_is_pending_until_its_job_runs(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;

    let document = app.post_document(&claim_id, vec![build_letter_pdf()]).await.expect_success();

    assert_eq!(document["parse_status"], "pending");
    assert_eq!(document["source"], "upload");
    assert_eq!(document["mime"], "application/pdf");
}

#[sqlx::test]
async fn same_bytes_return_the_existing_document_and_keep_one_file(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let first_id = app.upload_sample_estimate(&claim_id).await;

    let second_id = app.upload_sample_estimate(&claim_id).await;

    assert_eq!(second_id, first_id);
    assert_eq!(app.count_stored_objects(), 1);
}

#[sqlx::test]
async fn repeated_request_keeps_the_file_of_the_document(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    app.upload_sample_estimate(&claim_id).await;
    let body = json!({ "file_ids": app.list_documents(&claim_id).await[0]["file_ids"] });

    app.client.post(&format!("/claims/{claim_id}/documents"), body).await.expect_success();
    app.run_jobs().await;

    assert_eq!(app.count_stored_objects(), 1);
}

#[sqlx::test]
async fn photos_form_one_document_in_the_requested_order(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let first_id = app.client.upload_file("a.png", create_blank_photo(10)).await.expect_id();
    let second_id = app.client.upload_file("b.png", create_blank_photo(11)).await.expect_id();
    let body = json!({ "file_ids": [second_id, first_id] });

    app.client.post(&format!("/claims/{claim_id}/documents"), body.clone()).await.expect_success();

    assert_eq!(app.list_documents(&claim_id).await[0]["file_ids"], body["file_ids"]);
}

#[sqlx::test]
async fn document_is_one_pdf_or_only_photos(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let pdf = SampleEstimate::default().to_pdf();

    for contents in [vec![], vec![pdf.clone(); 2], vec![create_blank_photo(10), pdf]] {
        app.post_document(&claim_id, contents).await.assert_error(400, "invalid_document_files");
    }
}

#[sqlx::test]
async fn too_many_photos_are_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let photos = vec![create_blank_photo(10); MAX_PHOTOS_PER_DOCUMENT + 1];

    let response = app.post_document(&claim_id, photos).await;

    response.assert_error(400, "too_many_document_photos");
}

#[sqlx::test]
async fn file_of_another_user_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let other_client = app.create_other_client().await;
    let file_id = other_client.upload_file("a.pdf", build_letter_pdf()).await.expect_id();

    let body = json!({ "file_ids": [file_id] });
    let response = app.client.post(&format!("/claims/{claim_id}/documents"), body).await;

    response.assert_error(404, "not_found");
}
