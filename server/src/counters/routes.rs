use actix_web::web::{Data, Json, Path};
use actix_web::{delete, get, patch, post};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::input::CounterLineInput;
use super::model::Counter;
use super::{opening, service};
use crate::claims::{self, Claim, ClaimPath, OpenedClaim, OwnedClaim};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(open_claim)
        .service(get_counter)
        .service(add_counter_line)
        .service(update_counter_line)
        .service(reset_counter_line)
        .service(delete_counter_line);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
struct LinePath {
    line_id: Uuid,
}

/// Spends one credit, unless the claim is already opened. Returns 402 at a balance of 0, and 409
/// if the claim is not analyzed or its estimate's lines are unconfirmed.
#[utoipa::path(tag = "counters", params(ClaimPath), responses((status = OK, body = Claim)))]
#[post("/claims/{claim_id}/open")]
async fn open_claim(state: Data<AppState>, owned: OwnedClaim) -> ApiResult<Json<Claim>> {
    opening::open_claim(&state, owned.claim.user_id, owned.claim.id).await?;
    Ok(Json(claims::find_claim(&state.pool, owned.claim.id).await?.ok_or(ApiError::NotFound)?))
}

#[utoipa::path(tag = "counters", params(ClaimPath), responses((status = OK, body = Counter)))]
#[get("/claims/{claim_id}/counter")]
async fn get_counter(state: Data<AppState>, opened: OpenedClaim) -> ApiResult<Json<Counter>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(service::load_counter(&mut connection, opened.claim.id).await?))
}

/// Adds a manual line, which is the last of the returned lines.
#[utoipa::path(tag = "counters", params(ClaimPath), responses((status = OK, body = Counter)))]
#[post("/claims/{claim_id}/counter/lines")]
async fn add_counter_line(
    state: Data<AppState>,
    opened: OpenedClaim,
    body: Json<CounterLineInput>,
) -> ApiResult<Json<Counter>> {
    Ok(Json(service::add_line(&state.pool, opened.claim.id, body.into_inner()).await?))
}

#[utoipa::path(
    tag = "counters",
    params(ClaimPath, LinePath),
    responses((status = OK, body = Counter))
)]
#[patch("/claims/{claim_id}/counter/lines/{line_id}")]
async fn update_counter_line(
    state: Data<AppState>,
    opened: OpenedClaim,
    path: Path<LinePath>,
    body: Json<CounterLineInput>,
) -> ApiResult<Json<Counter>> {
    let input = body.into_inner();
    Ok(Json(service::update_line(&state.pool, opened.claim.id, path.line_id, input).await?))
}

/// Restores the generated values. A line whose rule no longer fires then disappears.
#[utoipa::path(
    tag = "counters",
    params(ClaimPath, LinePath),
    responses((status = OK, body = Counter))
)]
#[post("/claims/{claim_id}/counter/lines/{line_id}/reset")]
async fn reset_counter_line(
    state: Data<AppState>,
    opened: OpenedClaim,
    path: Path<LinePath>,
) -> ApiResult<Json<Counter>> {
    Ok(Json(service::reset_line(&state.pool, opened.claim.id, path.line_id).await?))
}

/// Deletes a manual line. Returns 409 for a generated one, which can be excluded instead.
#[utoipa::path(
    tag = "counters",
    params(ClaimPath, LinePath),
    responses((status = OK, body = Counter))
)]
#[delete("/claims/{claim_id}/counter/lines/{line_id}")]
async fn delete_counter_line(
    state: Data<AppState>,
    opened: OpenedClaim,
    path: Path<LinePath>,
) -> ApiResult<Json<Counter>> {
    Ok(Json(service::delete_line(&state.pool, opened.claim.id, path.line_id).await?))
}
