use actix_web::web::{Data, Json, ServiceConfig};
use actix_web::{HttpResponse, post};
use eavemark_server::error::ApiResult;
use serde::Deserialize;
use time::Duration;

use crate::fakes::Fakes;

pub fn configure(config: &mut ServiceConfig) {
    config.service(advance_clock);
}

#[derive(Deserialize)]
struct ClockChange {
    days: u16,
}

#[post("/clock")]
async fn advance_clock(fakes: Data<Fakes>, body: Json<ClockChange>) -> ApiResult<HttpResponse> {
    fakes.clock.advance_by(Duration::days(body.days.into()));
    Ok(HttpResponse::NoContent().finish())
}
