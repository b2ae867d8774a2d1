use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{Collection, build_collection, service};
use crate::claims::{ClaimPath, OpenedClaim};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_collection).service(complete_job).service(mark_collected);
}

/// Lists the sent lines payable on completion, the carrier's paid-when-incurred lines and the
/// recoverable depreciation.
#[utoipa::path(tag = "collections", params(ClaimPath), responses((status = OK, body = Collection)))]
#[get("/claims/{claim_id}/collection")]
async fn get_collection(state: Data<AppState>, opened: OpenedClaim) -> ApiResult<Json<Collection>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(build_collection(&mut connection, &opened.claim).await?))
}

#[utoipa::path(tag = "collections", params(ClaimPath), responses((status = NO_CONTENT)))]
#[post("/claims/{claim_id}/job-complete")]
async fn complete_job(state: Data<AppState>, opened: OpenedClaim) -> ApiResult<HttpResponse> {
    service::complete_job(&state, opened.claim.id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(tag = "collections", params(ClaimPath), responses((status = NO_CONTENT)))]
#[post("/claims/{claim_id}/mark-collected")]
async fn mark_collected(state: Data<AppState>, opened: OpenedClaim) -> ApiResult<HttpResponse> {
    service::mark_collected(&state, opened.claim.id).await?;
    Ok(HttpResponse::NoContent().finish())
}
