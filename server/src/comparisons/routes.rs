use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post, put};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{Comparison, GrantInput};
use super::{next_supplement, service};
use crate::claims::{ClaimPath, OpenedClaim};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_comparison).service(set_line_grant).service(start_next_supplement);
}

/// Returns null until a counter has been sent.
#[utoipa::path(tag = "comparisons", params(ClaimPath), responses((status = OK, body = Option<Comparison>)))]
#[get("/claims/{claim_id}/comparison")]
async fn get_comparison(
    state: Data<AppState>,
    opened: OpenedClaim,
) -> ApiResult<Json<Option<Comparison>>> {
    Ok(Json(service::load_comparison(&state, &opened.claim).await?))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
struct SentLinePath {
    sent_line_id: Uuid,
}

/// Records the contractor's own outcome of a line, which later comparisons keep.
#[utoipa::path(tag = "comparisons", params(ClaimPath, SentLinePath), responses((status = NO_CONTENT)))]
#[put("/claims/{claim_id}/comparison/lines/{sent_line_id}")]
async fn set_line_grant(
    state: Data<AppState>,
    opened: OpenedClaim,
    path: Path<SentLinePath>,
    body: Json<GrantInput>,
) -> ApiResult<HttpResponse> {
    service::set_manual_grant(&state, opened.claim.id, path.sent_line_id, body.into_inner())
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Reduces the counter to the ungranted and the newly found items. Costs no credit.
#[utoipa::path(tag = "comparisons", params(ClaimPath), responses((status = NO_CONTENT)))]
#[post("/claims/{claim_id}/next-supplement")]
async fn start_next_supplement(
    state: Data<AppState>,
    opened: OpenedClaim,
) -> ApiResult<HttpResponse> {
    next_supplement::start_next_supplement(&state, opened.claim.id).await?;
    Ok(HttpResponse::NoContent().finish())
}
