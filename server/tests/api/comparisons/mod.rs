mod grants;
mod next_supplement;

use eavemark_dev::api_client::ApiResponse;
use eavemark_dev::insurer_reply::build_revised_estimate;
use serde_json::{Value, json};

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

    pub async fn set_granted_quantity(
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
