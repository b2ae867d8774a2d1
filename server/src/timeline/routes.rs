use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{StatusChange, TimelineEvent};
use super::{queries, service};
use crate::claims::{ClaimPath, OwnedClaim};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_timeline_events).service(mark_replies_read).service(change_claim_status);
}

/// Returns the claim's events, newest first.
#[utoipa::path(tag = "timeline", params(ClaimPath), responses((status = OK, body = Vec<TimelineEvent>)))]
#[get("/claims/{claim_id}/timeline")]
async fn list_timeline_events(
    state: Data<AppState>,
    owned: OwnedClaim,
) -> ApiResult<Json<Vec<TimelineEvent>>> {
    Ok(Json(queries::list_events(&state.pool, owned.claim.id).await?))
}

#[utoipa::path(tag = "timeline", params(ClaimPath), responses((status = NO_CONTENT)))]
#[post("/claims/{claim_id}/timeline/read")]
async fn mark_replies_read(state: Data<AppState>, owned: OwnedClaim) -> ApiResult<HttpResponse> {
    queries::clear_unread_reply(&state.pool, owned.claim.id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, ToSchema)]
struct StatusInput {
    status: StatusChange,
}

/// Records an outcome, or closes or reopens the claim. Returns 409 if its status does not allow it.
#[utoipa::path(tag = "timeline", params(ClaimPath), responses((status = NO_CONTENT)))]
#[post("/claims/{claim_id}/status")]
async fn change_claim_status(
    state: Data<AppState>,
    owned: OwnedClaim,
    body: Json<StatusInput>,
) -> ApiResult<HttpResponse> {
    service::change_status(&state, owned.claim.id, body.status).await?;
    Ok(HttpResponse::NoContent().finish())
}
