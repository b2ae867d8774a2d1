mod app_store;
mod app_store_notifications;
mod google_play;
mod history;
mod mocks;
mod purchases;

use eavemark_dev::api_client::ApiResponse;
use eavemark_server::jobs::enqueue_job;
use graphile_worker::TaskHandler;
use serde_json::{Value, json};

use crate::test_app::TestApp;

/// A pack of 5 for the fake verifier. Each `outcome` is a transaction of its own.
pub fn build_fake_receipt(app: &TestApp, outcome: &str) -> Value {
    build_receipt("app_store", &format!("{outcome}:{}:{outcome}-1", app.user_id))
}

fn build_receipt(provider: &str, content: &str) -> Value {
    json!({ "provider": provider, "product_id": "credits_5", "receipt": content })
}

pub async fn submit_receipt(app: &TestApp, receipt: Value) -> ApiResponse {
    app.client.post("/purchases", receipt).await
}

async fn get_balance(app: &TestApp) -> Value {
    app.client.get("/account").await.expect_success()["credit_balance"].take()
}

/// Returns `field` of each history entry, newest first.
async fn list_history_values(app: &TestApp, field: &str) -> Vec<Value> {
    let history = app.client.get("/credits/history").await.expect_success();
    history.as_array().unwrap().iter().map(|entry| entry[field].clone()).collect()
}

async fn run_scheduled_job(app: &TestApp, job: impl TaskHandler) {
    enqueue_job(&app.state, &mut app.state.pool.acquire().await.unwrap(), job, 1).await.unwrap();
    app.run_jobs().await;
}
