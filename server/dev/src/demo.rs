//! The demo account. Its data is created through the API, so that it obeys every rule.

use eavemark_server::reminders::fire_due_reminders;
use eavemark_server::state::AppState;
use eavemark_server::{accounts, auth};
use serde_json::{Value, json};
use supplement::Language;
use time::Duration;

use crate::api_client::ApiClient;
use crate::claim_client::{ClaimClient, wait_until};
use crate::fakes::Fakes;
use crate::insurer_reply::{build_revised_estimate, deliver_reply};
use crate::samples::SampleEstimate;

pub const DEMO_EMAIL: &str = "office@summitroofing.example";
const DEMO_CREDIT_COUNT: i32 = 5;

const CARRIER_NAMES: [&str; 3] =
    ["Front Range Insurance", "Red River Casualty", "Lone Prairie Mutual"];

/// Status, age in days, address, insured and pitch. `analyzing` lasts only for a transaction.
const DEMO_CLAIMS: [(&str, i64, &str, &str, u8); 9] = [
    ("closed", 40, "702 Tumbleweed Bend, Lubbock, TX 79424", "Odell Pruitt", 5),
    ("approved", 30, "9306 W Quarry Ln, Aurora, CO 80016", "Marisol Etcheverry", 10),
    ("denied", 20, "58 Meadowlark Spur, Enid, OK 73703", "Hollis Varga", 6),
    ("sent", 8, "2240 Bluestem Crossing, Wichita, KS 67226", "Tamsin Oyelaran", 9),
    ("partially_approved", 6, "615 Sandhill Loop, Denton, TX 76210", "Ruben Achterberg", 8),
    ("awaiting_response", 5, "3318 Prairie Fox Trl, Frisco, TX 75035", "Noor Castellane", 7),
    ("opened", 2, "1470 Caddo Ridge Rd, Rockwall, TX 75087", "Wendell Ibarrola", 11),
    ("analyzed", 1, "117 Cedar Bluff Ct, Moore, OK 73160", "Greta Sundaresan", 7),
    ("draft", 0, "86 Windmill Draw, Ardmore, OK 73401", "Amos Lindqvist", 0),
];

/// Does nothing if the account has been seeded before. The server must be running.
pub async fn seed_demo_account(state: &AppState, fakes: &Fakes) -> anyhow::Result<()> {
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
    let client = ApiClient::new(state.config.public_url.clone()).with_token(&session.token);
    let company = json!({
        "company_name": "Summit Roofing",
        "company_phone": "(555) 010-0142",
        "license_number": "04-1187",
    });
    client.patch("/account", company).await.expect_success();
    accounts::add_credits(&state.pool, session.user.id, DEMO_CREDIT_COUNT).await?;

    for (index, (status, age_days, address, insured_name, pitch_rise)) in
        DEMO_CLAIMS.into_iter().enumerate()
    {
        fakes.clock.advance_by(Duration::days(-age_days));
        let estimate = SampleEstimate {
            address: address.to_owned(),
            insured_name: insured_name.to_owned(),
            carrier_name: CARRIER_NAMES[index % CARRIER_NAMES.len()].to_owned(),
            claim_number: format!("{}-R{}", 21 + index, 904 - 7 * age_days),
            ..SampleEstimate::default()
        };
        let answers =
            json!({ "pitch_rise": pitch_rise, "drip_edge_lf": (190 + 14 * index).to_string() });
        create_claim_in_status(state, &client, status, estimate, answers).await?;
        fakes.clock.advance_by(Duration::days(age_days));
    }
    fire_due_reminders(state).await
}

async fn create_claim_in_status(
    state: &AppState,
    client: &ApiClient,
    status: &str,
    estimate: SampleEstimate,
    answers: Value,
) -> anyhow::Result<()> {
    let claim = ClaimClient::create_claim(client, &estimate).await;
    if status == "draft" {
        return Ok(());
    }
    claim.analyze_estimate(estimate.to_pdf()).await;
    client.patch(&claim.format_path("/roof-profile"), answers).await.expect_success();
    if status == "analyzed" {
        return Ok(());
    }
    claim.open_with_new_credit().await;
    if status == "opened" {
        return Ok(());
    }
    claim.request_send(&estimate.adjuster_email).await;
    claim.wait_for_status("sent").await;
    if matches!(status, "awaiting_response" | "partially_approved") {
        let revised = SampleEstimate { lines: build_revised_estimate().lines, ..estimate };
        deliver_reply(state, claim.claim_id, Some(revised)).await?;
        wait_until(|| async { claim.get("/comparison").await["proposed_status"].is_string() })
            .await;
    }
    if status == "closed" {
        claim.post("/status", json!({ "status": "approved" })).await;
        claim.post("/job-complete", Value::Null).await;
        claim.post("/mark-collected", Value::Null).await;
    }
    if !matches!(status, "sent" | "awaiting_response") {
        claim.post("/timeline/read", Value::Null).await;
        claim.post("/status", json!({ "status": status })).await;
    }
    Ok(())
}
