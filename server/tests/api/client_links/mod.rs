mod requests;
mod upload_page;

use eavemark_dev::api_client::ApiResponse;
use serde_json::{Value, json};

use crate::test_app::TestApp;

impl TestApp {
    async fn request_client_link(&self, claim_id: &str, input: Value) -> ApiResponse {
        self.client.post(&format!("/claims/{claim_id}/client-links"), input).await
    }

    /// Returns the link's URL.
    async fn create_sms_link(&self, claim_id: &str) -> String {
        let response = self.request_client_link(claim_id, json!({ "channel": "sms" })).await;
        response.expect_success()["url"].as_str().unwrap().to_owned()
    }

    async fn get_upload_page(&self, url: &str) -> String {
        String::from_utf8(self.anonymous_client.get(url).await.content).unwrap()
    }
}
