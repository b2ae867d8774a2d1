use eavemark_dev::api_client::{ApiResponse, send_request};
use eavemark_dev::samples::SampleEstimate;
use eavemark_server::files::MAX_FILE_BYTES;
use futures_util::future::join_all;
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::json;
use sqlx::PgPool;
use time::Duration;

use crate::documents::create_blank_photo;
use crate::test_app::TestApp;

struct LinkFixture {
    app: TestApp,
    claim_id: String,
    url: String,
}

impl LinkFixture {
    async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let claim_id = app.create_claim().await;
        Self { url: app.create_sms_link(&claim_id).await, app, claim_id }
    }

    async fn get_page(&self) -> String {
        self.app.get_upload_page(&self.url).await
    }

    async fn upload_files(&self, contents: Vec<Vec<u8>>) -> ApiResponse {
        let form = contents.into_iter().fold(Form::new(), |form, content| {
            form.part("file", Part::bytes(content).file_name("scan"))
        });
        let request = self.app.anonymous_client.build_request(Method::POST, &self.url);
        send_request(request.multipart(form)).await
    }

    async fn upload_estimate(&self) -> ApiResponse {
        self.upload_files(vec![SampleEstimate::default().to_pdf()]).await
    }

    async fn get_used_count(&self) -> i32 {
        let query = sqlx::query_scalar("select used_count from client_links");
        query.fetch_one(&self.app.state.pool).await.unwrap()
    }
}

fn create_large_photo(size_bytes: usize) -> Vec<u8> {
    let mut content = create_blank_photo(10);
    content.resize(size_bytes, 0);
    content
}

#[sqlx::test]
async fn uploaded_pdf_becomes_a_client_link_document(pool: PgPool) {
    let link = LinkFixture::new(pool).await;

    link.upload_estimate().await.expect_success();
    link.app.run_jobs().await;

    let document = &link.app.list_documents(&link.claim_id).await[0];
    assert_eq!(document["source"], "client_link");
    assert_eq!(document["parse_status"], "parsed");
}

#[sqlx::test]
async fn photos_above_the_file_limit_together_are_one_upload(pool: PgPool) {
    let link = LinkFixture::new(pool).await;

    link.upload_files(vec![create_large_photo(MAX_FILE_BYTES / 2); 3]).await.expect_success();

    let documents = link.app.list_documents(&link.claim_id).await;
    assert_eq!(documents[0]["file_ids"].as_array().unwrap().len(), 3);
    assert_eq!(link.get_used_count().await, 1);
}

#[sqlx::test]
async fn refused_upload_stores_nothing_and_does_not_count(pool: PgPool) {
    let link = LinkFixture::new(pool).await;

    for (content, expected_status, expected_code) in [
        (b"plain text".to_vec(), 415, "file_type_unsupported"),
        (create_large_photo(MAX_FILE_BYTES + 1), 413, "file_too_large"),
        (SampleEstimate::default().to_pdf(), 400, "invalid_document_files"),
    ] {
        let response = link.upload_files(vec![create_blank_photo(10), content]).await;
        response.assert_error(expected_status, expected_code);
    }
    link.app.run_jobs().await;

    assert_eq!(link.app.count_stored_objects(), 0);
    assert_eq!(link.get_used_count().await, 0);
}

#[sqlx::test]
async fn viewing_the_page_does_not_count(pool: PgPool) {
    let link = LinkFixture::new(pool).await;

    let page = link.get_page().await;

    assert!(page.contains("4821 Pecan Hollow Dr"));
    assert_eq!(link.get_used_count().await, 0);
}

#[sqlx::test]
async fn only_ten_of_twelve_concurrent_uploads_are_accepted(pool: PgPool) {
    let link = LinkFixture::new(pool).await;

    let responses = join_all((0..12).map(|_| link.upload_estimate())).await;

    assert_eq!(responses.iter().filter(|response| response.status.is_success()).count(), 10);
    assert!(link.get_page().await.contains("Link expired"));
}

#[sqlx::test]
async fn link_works_on_its_last_day(pool: PgPool) {
    let link = LinkFixture::new(pool).await;

    link.app.fakes.clock.advance_by(Duration::days(14) - Duration::HOUR);

    assert_eq!(link.upload_estimate().await.status, 204);
}

#[sqlx::test]
async fn link_expires_after_fourteen_days_and_hides_the_address(pool: PgPool) {
    let link = LinkFixture::new(pool).await;

    link.app.fakes.clock.advance_by(Duration::days(14));

    let page = link.get_page().await;
    assert!(page.contains("Link expired") && !page.contains("Pecan Hollow"));
    link.upload_estimate().await.assert_error(410, "link_expired");
}

#[sqlx::test]
async fn link_of_a_deleted_claim_is_expired(pool: PgPool) {
    let link = LinkFixture::new(pool).await;

    link.app.client.delete(&format!("/claims/{}", link.claim_id)).await.expect_success();

    assert!(link.get_page().await.contains("Link expired"));
}

#[sqlx::test]
async fn company_name_stays_text(pool: PgPool) {
    let link = LinkFixture::new(pool).await;
    let update = json!({ "company_name": "<b>Ridge</b> Roofing" });
    link.app.client.patch("/account", update).await.expect_success();

    let page = link.get_page().await;

    assert!(page.contains("Ridge") && !page.contains("<b>"));
}

#[sqlx::test]
async fn page_sends_no_referrer_and_loads_nothing_from_elsewhere(pool: PgPool) {
    let link = LinkFixture::new(pool).await;

    let request = link.app.anonymous_client.build_request(Method::GET, &link.url);
    let response = request.send().await.unwrap();

    let policy = response.headers()["content-security-policy"].to_str().unwrap();
    assert!(policy.starts_with("default-src 'none'"), "{policy}");
    assert_eq!(response.headers()["referrer-policy"], "no-referrer");
}

#[sqlx::test]
async fn address_stays_text(pool: PgPool) {
    let link = LinkFixture::new(pool).await;
    let update = json!({ "address": "<b>\"1\"\r\nElm 🏠" });
    link.app.client.patch(&format!("/claims/{}", link.claim_id), update).await.expect_success();

    assert!(link.get_page().await.contains("&#60;b&#62;&#34;1&#34; Elm 🏠"));
}
