use actix_web::web::{Data, Json, Path};
use actix_web::{get, post};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::RevisionInput;
use super::overview::{SendOverview, load_overview};
use super::{Revision, service};
use crate::claims::{ClaimPath, OpenedClaim};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::validation::parse_email;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_send_overview)
        .service(send_counter)
        .service(mark_counter_sent)
        .service(retry_revision);
}

#[utoipa::path(tag = "sending", params(ClaimPath), responses((status = OK, body = SendOverview)))]
#[get("/claims/{claim_id}/send")]
async fn get_send_overview(
    state: Data<AppState>,
    opened: OpenedClaim,
) -> ApiResult<Json<SendOverview>> {
    Ok(Json(load_overview(&state, opened.claim.id).await?))
}

#[derive(Deserialize, ToSchema)]
struct SendInput {
    #[serde(flatten)]
    revision: RevisionInput,
    recipient: String,
}

/// Queues the counter's mail. The claim becomes `sent` once the mail server accepts it.
#[utoipa::path(tag = "sending", params(ClaimPath), responses((status = OK, body = Revision)))]
#[post("/claims/{claim_id}/send")]
async fn send_counter(
    state: Data<AppState>,
    opened: OpenedClaim,
    body: Json<SendInput>,
) -> ApiResult<Json<Revision>> {
    let recipient = parse_email(&body.recipient)?;
    let input = body.into_inner().revision;
    Ok(Json(service::create_revision(&state, opened.claim.id, input, Some(recipient)).await?))
}

/// Records a counter that the contractor delivered another way, such as a carrier's portal.
#[utoipa::path(tag = "sending", params(ClaimPath), responses((status = OK, body = Revision)))]
#[post("/claims/{claim_id}/mark-sent")]
async fn mark_counter_sent(
    state: Data<AppState>,
    opened: OpenedClaim,
    body: Json<RevisionInput>,
) -> ApiResult<Json<Revision>> {
    Ok(Json(service::create_revision(&state, opened.claim.id, body.into_inner(), None).await?))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
struct RevisionPath {
    revision_id: Uuid,
}

/// Queues the mail of a failed revision again, with the same PDF and recipient.
#[utoipa::path(
    tag = "sending",
    params(ClaimPath, RevisionPath),
    responses((status = OK, body = Revision)),
)]
#[post("/claims/{claim_id}/revisions/{revision_id}/retry")]
async fn retry_revision(
    state: Data<AppState>,
    opened: OpenedClaim,
    path: Path<RevisionPath>,
) -> ApiResult<Json<Revision>> {
    Ok(Json(service::retry_revision(&state, &opened.claim, path.revision_id).await?))
}
