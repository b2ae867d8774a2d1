use eavemark_dev::api_client::ApiResponse;
use eavemark_dev::insurer_reply::deliver_reply;
use eavemark_dev::samples::SampleEstimate;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

impl TestApp {
    /// Mails the counter of `create_opened_claim`.
    pub async fn create_sent_claim(&self) -> String {
        let claim_id = self.create_sendable_claim().await;
        self.send_counter(&claim_id).await;
        claim_id
    }

    pub async fn receive_reply(&self, claim_id: &str, revised_estimate: Option<SampleEstimate>) {
        deliver_reply(&self.state, claim_id.parse().unwrap(), revised_estimate).await.unwrap();
        self.run_jobs().await;
    }

    /// Newest first.
    pub async fn list_events(&self, claim_id: &str) -> Vec<Value> {
        let body = self.client.get(&format!("/claims/{claim_id}/timeline")).await.expect_success();
        body.as_array().unwrap().clone()
    }

    pub async fn change_status(&self, claim_id: &str, status: &str) -> ApiResponse {
        self.client.post(&format!("/claims/{claim_id}/status"), json!({ "status": status })).await
    }

    /// Posts to one of the claim's routes that take no body.
    pub async fn post_action(&self, claim_id: &str, action: &str) -> ApiResponse {
        self.client.post(&format!("/claims/{claim_id}/{action}"), Value::Null).await
    }
}

#[sqlx::test]
async fn timeline_lists_events_newest_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;
    app.receive_reply(&claim_id, None).await;
    app.change_status(&claim_id, "approved").await;

    let events = app.list_events(&claim_id).await;

    let types: Vec<_> = events.iter().map(|event| &event["type"]).collect();
    assert_eq!(types, ["status_change", "insurer_reply", "sent"]);
}

#[sqlx::test]
async fn reply_is_unread_until_it_is_marked_read(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    app.receive_reply(&claim_id, None).await;
    assert_eq!(app.get_claim(&claim_id).await["has_unread_reply"], true);

    app.post_action(&claim_id, "timeline/read").await;

    assert_eq!(app.get_claim(&claim_id).await["has_unread_reply"], false);
}

#[sqlx::test]
async fn outcome_of_an_unopened_claim_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.change_status(&app.create_claim().await, "approved").await;

    response.assert_error(409, "invalid_status");
}

#[sqlx::test]
async fn reopening_restores_the_status(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    app.change_status(&claim_id, "closed").await.expect_success();

    app.change_status(&claim_id, "reopened").await;

    assert_eq!(app.get_claim(&claim_id).await["status"], "opened");
}

#[sqlx::test]
async fn list_leads_with_a_claim_that_has_a_new_reply(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let older_claim_id = app.create_claim().await;
    app.create_claim().await;

    app.receive_reply(&older_claim_id, None).await;

    assert_eq!(app.client.get("/claims").await.body["claims"][0]["id"], older_claim_id);
}
