//! The demo account. Its data is created through the API, so that it obeys every rule.

use eavemark_server::state::AppState;
use eavemark_server::{accounts, auth};
use serde_json::json;
use supplement::Language;

use crate::api_client::ApiClient;
use crate::fakes::Fakes;

pub const DEMO_EMAIL: &str = "office@summitroofing.example";
const DEMO_CREDIT_COUNT: i32 = 5;

/// Does nothing if the account has been seeded before. The server must be running.
pub async fn seed_demo_account(state: &AppState, _fakes: &Fakes) -> anyhow::Result<()> {
    let mut connection = state.pool.acquire().await?;
    let session = auth::create_session(
        &mut connection,
        &DEMO_EMAIL.parse()?,
        Language::En,
        state.clock.now(),
    )
    .await?;
    if session.user.company_name.is_some() {
        return Ok(());
    }
    accounts::add_credits(&state.pool, session.user.id, DEMO_CREDIT_COUNT).await?;
    let client = ApiClient::new(state.config.public_url.clone()).with_token(&session.token);
    let company = json!({
        "company_name": "Summit Roofing",
        "company_phone": "(555) 010-0142",
        "license_number": "04-1187",
    });
    client.patch("/account", company).await.expect_success();
    Ok(())
}
