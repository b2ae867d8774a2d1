use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::draft::{FollowupDraft, build_draft};
use super::service::{self, FollowupChannel};
use crate::claims::{ClaimPath, OpenedClaim};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_followup_draft).service(create_followup);
}

/// Returns the mail that a follow-up would send, or null if the counter was not mailed.
#[utoipa::path(tag = "followups", params(ClaimPath), responses((status = OK, body = Option<FollowupDraft>)))]
#[get("/claims/{claim_id}/followup")]
async fn get_followup_draft(
    state: Data<AppState>,
    opened: OpenedClaim,
) -> ApiResult<Json<Option<FollowupDraft>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(build_draft(&mut connection, &opened.claim).await?))
}

#[derive(Deserialize, ToSchema)]
struct FollowupInput {
    channel: FollowupChannel,
}

/// Answers the due reminder. Returns 409 if none is due.
#[utoipa::path(tag = "followups", params(ClaimPath), responses((status = NO_CONTENT)))]
#[post("/claims/{claim_id}/followup")]
async fn create_followup(
    state: Data<AppState>,
    opened: OpenedClaim,
    body: Json<FollowupInput>,
) -> ApiResult<HttpResponse> {
    service::create_followup(&state, opened.claim.id, body.channel).await?;
    Ok(HttpResponse::NoContent().finish())
}
