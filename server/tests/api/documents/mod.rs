mod corrections;
mod intake;
mod management;
mod parser_process;
mod parsing;

use eavemark_dev::api_client::ApiResponse;
use eavemark_dev::insurer_reply::build_revised_estimate;
use eavemark_dev::samples::SampleEstimate;
use eavemark_server::documents;
use estimate::Estimate;
use image::{GrayImage, ImageFormat, Luma};
use serde_json::{Value, json};

use crate::test_app::TestApp;

/// Returns a white PNG. Each `width` gives different bytes.
pub fn create_blank_photo(width: u32) -> Vec<u8> {
    let mut content = std::io::Cursor::new(Vec::new());
    GrayImage::from_pixel(width, 80, Luma([255])).write_to(&mut content, ImageFormat::Png).unwrap();
    content.into_inner()
}

pub fn build_other_claims_estimate() -> SampleEstimate {
    SampleEstimate {
        claim_number: "77-Z104".to_owned(),
        insured_name: "Lee Marchetti".to_owned(),
        ..build_revised_estimate()
    }
}

impl TestApp {
    /// Uploads a PDF, runs the jobs that read it, and returns the document's id.
    pub async fn upload_document(&self, claim_id: &str, content: Vec<u8>) -> String {
        let document_id = self.post_document(claim_id, vec![content]).await.expect_id();
        self.run_jobs().await;
        document_id
    }

    pub async fn upload_sample_estimate(&self, claim_id: &str) -> String {
        self.upload_document(claim_id, SampleEstimate::default().to_pdf()).await
    }

    /// Oldest first.
    pub async fn list_documents(&self, claim_id: &str) -> Vec<Value> {
        let body = self.client.get(&format!("/claims/{claim_id}/documents")).await.expect_success();
        body["documents"].as_array().unwrap().clone()
    }

    pub async fn get_baseline_id(&self, claim_id: &str) -> String {
        self.get_claim(claim_id).await["baseline_document_id"].as_str().unwrap().to_owned()
    }

    pub async fn select_estimate(&self, claim_id: &str, document_id: &str) -> ApiResponse {
        let path = format!("/claims/{claim_id}/documents/{document_id}/select");
        self.client.post(&path, json!({})).await
    }

    pub async fn delete_document(&self, claim_id: &str, document_id: &str) -> ApiResponse {
        self.client.delete(&format!("/claims/{claim_id}/documents/{document_id}")).await
    }

    pub async fn post_stored_file(&self, claim_id: &str, file_id: &str) -> ApiResponse {
        let body = json!({ "file_ids": [file_id] });
        self.client.post(&format!("/claims/{claim_id}/documents"), body).await
    }

    async fn post_document(&self, claim_id: &str, contents: Vec<Vec<u8>>) -> ApiResponse {
        let mut file_ids = Vec::new();
        for content in contents {
            file_ids.push(self.client.upload_file("Estimate.pdf", content).await.expect_id());
        }
        let body = json!({ "file_ids": file_ids });
        self.client.post(&format!("/claims/{claim_id}/documents"), body).await
    }

    async fn load_stored_estimate(&self, document_id: &str) -> Estimate {
        let mut connection = self.state.pool.acquire().await.unwrap();
        let document_id = document_id.parse().unwrap();
        documents::load_estimate(&mut connection, document_id).await.unwrap().unwrap()
    }

    async fn are_lines_trusted(&self, document_id: &str) -> bool {
        let mut connection = self.state.pool.acquire().await.unwrap();
        let checked =
            documents::load_checked_estimate(&mut connection, document_id.parse().unwrap()).await;
        checked.unwrap().unwrap().is_trusted
    }
}
