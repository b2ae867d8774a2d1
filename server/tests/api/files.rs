use eavemark_server::files::{self, MAX_FILE_BYTES};
use sqlx::PgPool;

use crate::test_app::TestApp;

fn create_pdf_content(size_bytes: usize) -> Vec<u8> {
    let mut content = b"%PDF-1.7\n".to_vec();
    content.resize(size_bytes, b' ');
    content
}

#[sqlx::test]
async fn uploaded_file_is_downloaded_unchanged(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let file_id = app.client.upload_file("a.pdf", create_pdf_content(64)).await.expect_id();

    let response = app.client.get(&format!("/files/{file_id}")).await;

    assert_eq!(response.content, create_pdf_content(64));
}

#[sqlx::test]
async fn file_type_comes_from_the_content(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.client.upload_file("photo.jpg", create_pdf_content(64)).await;

    assert_eq!(response.body["file_type"], "pdf");
}

#[sqlx::test]
async fn file_of_25_mb_is_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.client.upload_file("a.pdf", create_pdf_content(MAX_FILE_BYTES)).await;

    assert_eq!(response.status, 201);
}

#[sqlx::test]
async fn file_above_25_mb_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.client.upload_file("a.pdf", create_pdf_content(MAX_FILE_BYTES + 1)).await;

    response.assert_error(413, "file_too_large");
}

#[sqlx::test]
async fn text_file_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.client.upload_file("a.pdf", b"plain text".to_vec()).await;

    response.assert_error(415, "file_type_unsupported");
}

#[sqlx::test]
async fn empty_file_is_refused_with_its_cause(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.client.upload_file("a.pdf", Vec::new()).await.assert_error(415, "file_empty");
}

#[sqlx::test]
async fn heic_photo_is_refused_with_instructions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let content = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".to_vec();

    app.client.upload_file("photo.jpg", content).await.assert_error(415, "file_is_heic");
}

#[sqlx::test]
async fn file_of_another_user_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let file_id = app.client.upload_file("a.pdf", create_pdf_content(64)).await.expect_id();

    let response = app.create_other_client().await.get(&format!("/files/{file_id}")).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn deleting_a_file_removes_its_object(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let file_id = app.client.upload_file("a.pdf", create_pdf_content(64)).await.expect_id();
    let mut connection = app.state.pool.acquire().await.unwrap();

    files::delete_unattached_files(&app.state, &mut connection, &[file_id.parse().unwrap()])
        .await
        .unwrap();
    app.run_jobs().await;

    assert_eq!(app.count_stored_objects(), 0);
}
