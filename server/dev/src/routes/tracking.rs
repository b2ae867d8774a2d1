use actix_web::web::{Data, Json, ServiceConfig};
use actix_web::{HttpResponse, post};
use eavemark_server::claims::OwnedClaim;
use eavemark_server::error::ApiResult;
use eavemark_server::reminders::fire_due_reminders;
use eavemark_server::state::AppState;
use serde::Deserialize;
use time::Duration;

use crate::fakes::Fakes;
use crate::insurer_reply::{build_revised_estimate, deliver_reply};

pub fn configure(config: &mut ServiceConfig) {
    config.service(advance_clock).service(deliver_sample_reply);
}

#[derive(Deserialize)]
struct ClockChange {
    days: u16,
}

/// Also fires the reminders that become due, without waiting for the scheduler's next minute.
#[post("/clock")]
async fn advance_clock(
    state: Data<AppState>,
    fakes: Data<Fakes>,
    body: Json<ClockChange>,
) -> ApiResult<HttpResponse> {
    fakes.clock.advance_by(Duration::days(body.days.into()));
    fire_due_reminders(&state).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize)]
struct ReplyRequest {
    has_revised_estimate: bool,
}

#[post("/claims/{claim_id}/reply")]
async fn deliver_sample_reply(
    state: Data<AppState>,
    owned: OwnedClaim,
    body: Json<ReplyRequest>,
) -> ApiResult<HttpResponse> {
    let mut estimate = build_revised_estimate();
    // An estimate of another claim would not be compared.
    estimate.claim_number = owned.claim.claim_number.unwrap_or(estimate.claim_number);
    deliver_reply(&state, owned.claim.id, body.has_revised_estimate.then_some(estimate)).await?;
    Ok(HttpResponse::NoContent().finish())
}
