mod bounces;
mod failures;
mod overview;
mod relay;
mod sending;
mod smtp;

use eavemark_dev::api_client::ApiResponse;
use eavemark_server::adapters::MailError;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::test_app::TestApp;

pub const RECIPIENT: &str = "claims@loneprairie.example";

impl TestApp {
    /// Returns an opened claim of an account that has its company details.
    pub async fn create_sendable_claim(&self) -> String {
        let company = json!({
            "company_name": "Ridgeline Roofing",
            "company_phone": "(555) 010-0177",
            "license_number": "04-1187",
        });
        self.client.patch("/account", company).await.expect_success();
        self.create_opened_claim().await
    }

    /// Sends the counter, runs the mail job, and returns the revision's id.
    pub async fn send_counter(&self, claim_id: &str) -> String {
        let revision_id = self.post_send(claim_id, &Uuid::new_v4().to_string()).await.expect_id();
        self.run_jobs().await;
        revision_id
    }

    pub async fn mark_counter_sent(&self, claim_id: &str) -> ApiResponse {
        let body = json!({ "idempotency_key": Uuid::new_v4() });
        self.client.post(&format!("/claims/{claim_id}/mark-sent"), body).await
    }

    pub async fn get_send_overview(&self, claim_id: &str) -> Value {
        self.client.get(&format!("/claims/{claim_id}/send")).await.expect_success()
    }

    pub async fn get_latest_revision(&self, claim_id: &str) -> Value {
        self.get_send_overview(claim_id).await["revisions"][0].take()
    }

    async fn post_send(&self, claim_id: &str, idempotency_key: &str) -> ApiResponse {
        let body = json!({ "recipient": RECIPIENT, "idempotency_key": idempotency_key });
        self.client.post(&format!("/claims/{claim_id}/send"), body).await
    }

    /// Returns the id of a revision that the mail server refused. Later mail is accepted.
    async fn send_refused_counter(&self, claim_id: &str) -> String {
        self.fakes.mailer.set_failure(Some(MailError::Refused("550".to_owned()))).await;
        let revision_id = self.send_counter(claim_id).await;
        self.fakes.mailer.set_failure(None).await;
        revision_id
    }
}
