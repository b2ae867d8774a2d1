mod editing;
mod manual_lines;
mod opening;
mod reanalysis;

use eavemark_dev::api_client::ApiResponse;
use eavemark_dev::claim_client::build_manual_line;
use serde_json::Value;

use crate::test_app::TestApp;

impl TestApp {
    /// Opens the claim of `create_analyzed_claim`, and leaves the credit balance as it was.
    pub async fn create_opened_claim(&self) -> String {
        let claim_id = self.create_analyzed_claim().await;
        self.grant_credits(1).await;
        self.open_claim(&claim_id).await.expect_success();
        claim_id
    }

    pub async fn open_claim(&self, claim_id: &str) -> ApiResponse {
        self.client.post(&format!("/claims/{claim_id}/open"), Value::Null).await
    }

    pub async fn get_counter(&self, claim_id: &str) -> Value {
        self.client.get(&format!("/claims/{claim_id}/counter")).await.expect_success()
    }

    /// Returns `Null` if the counter has no line with `finding_key`.
    pub async fn get_counter_line(&self, claim_id: &str, finding_key: &str) -> Value {
        let counter = self.get_counter(claim_id).await;
        let mut lines = counter["lines"].as_array().unwrap().iter();
        lines.find(|line| line["finding_key"] == finding_key).cloned().unwrap_or_default()
    }

    pub async fn edit_counter_line(
        &self,
        claim_id: &str,
        finding_key: &str,
        input: Value,
    ) -> ApiResponse {
        let line = self.get_counter_line(claim_id, finding_key).await;
        self.client.patch(&format_line_path(claim_id, &line), input).await
    }

    /// Adds a line worth $170.00, and returns it.
    pub async fn add_manual_line(&self, claim_id: &str) -> Value {
        let counter = self.post_counter_line(claim_id, build_manual_line()).await.expect_success();
        get_last_line(&counter).clone()
    }

    pub async fn post_counter_line(&self, claim_id: &str, input: Value) -> ApiResponse {
        self.client.post(&format!("/claims/{claim_id}/counter/lines"), input).await
    }

    async fn reset_counter_line(&self, claim_id: &str, finding_key: &str) {
        let path = format_line_path(claim_id, &self.get_counter_line(claim_id, finding_key).await);
        self.client.post(&format!("{path}/reset"), Value::Null).await.expect_success();
    }
}

fn format_line_path(claim_id: &str, line: &Value) -> String {
    format!("/claims/{claim_id}/counter/lines/{}", line["id"].as_str().unwrap())
}

fn get_last_line(counter: &Value) -> &Value {
    counter["lines"].as_array().unwrap().last().unwrap()
}
