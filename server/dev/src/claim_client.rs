//! Takes one claim through its steps on a server whose job workers are running.

use std::time::Duration;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::api_client::ApiClient;
use crate::samples::SampleEstimate;

const POLL_INTERVAL: Duration = Duration::from_millis(10);
const WAIT_TIMEOUT: Duration = Duration::from_secs(180);

/// The methods panic on a response that is not a 2xx.
#[derive(Clone)]
pub struct ClaimClient {
    pub client: ApiClient,
    pub claim_id: Uuid,
}

impl ClaimClient {
    pub async fn create_claim(client: &ApiClient, estimate: &SampleEstimate) -> Self {
        let body = json!({ "address": estimate.address, "client_name": estimate.insured_name });
        let claim_id = client.post("/claims", body).await.expect_id();
        Self { client: client.clone(), claim_id: claim_id.parse().expect("id is a UUID") }
    }

    pub fn format_path(&self, suffix: &str) -> String {
        format!("/claims/{}{suffix}", self.claim_id)
    }

    pub async fn get(&self, suffix: &str) -> Value {
        self.client.get(&self.format_path(suffix)).await.expect_success()
    }

    pub async fn post(&self, suffix: &str, body: Value) -> Value {
        self.client.post(&self.format_path(suffix), body).await.expect_success()
    }

    pub async fn upload_document(&self, pdf: Vec<u8>) {
        let file_id = self.client.upload_file("Estimate.pdf", pdf).await.expect_id();
        self.post("/documents", json!({ "file_ids": [file_id] })).await;
    }

    pub async fn save_roof_answers(&self) {
        let path = self.format_path("/roof-profile");
        self.client.patch(&path, build_roof_answers()).await.expect_success();
    }

    pub async fn analyze_estimate(&self, pdf: Vec<u8>) {
        self.upload_document(pdf).await;
        self.save_roof_answers().await;
        self.wait_for_status("analyzed").await;
    }

    pub async fn open_with_new_credit(&self) {
        self.client.post("/dev/credits", json!({ "credit_count": 1 })).await.expect_success();
        self.post("/open", Value::Null).await;
    }

    pub async fn request_send(&self, recipient: &str) {
        self.post("/send", json!({ "recipient": recipient, "idempotency_key": Uuid::new_v4() }))
            .await;
    }

    pub async fn wait_for_status(&self, status: &str) {
        let path = self.format_path("");
        wait_until(|| async { self.client.get(&path).await.body["status"] == status }).await;
    }
}

/// With the sample estimate, these answers trigger the five core checks and no other rule.
pub fn build_roof_answers() -> Value {
    json!({
        "prior_covering": "architectural",
        "pitch_rise": 8,
        "stories": 2,
        "squares": "28.4",
        "drip_edge_lf": "246",
        "valley_lf": "62",
        "permit_required": true,
    })
}

/// A counter line worth $170.00.
pub fn build_manual_line() -> Value {
    json!({
        "description": { "en": "Gable cornice return" },
        "justification": { "en": "The estimate lists no cornice returns. The roof has two." },
        "quantity": "2",
        "unit": "EA",
        "unit_price": "85",
    })
}

pub async fn wait_until<F: Future<Output = bool>>(check_condition: impl Fn() -> F) {
    let polling = async {
        while !check_condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, polling).await.expect("condition holds within WAIT_TIMEOUT");
}
