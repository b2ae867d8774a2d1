use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post, put};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::extractor::{DocumentPath, OwnedDocument};
use crate::documents::corrections::{
    Correction, EstimateLineInput, NewEstimateLine, confirm_lines, correct_estimate,
};
use crate::documents::review::{EstimateReview, load_review};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_estimate)
        .service(add_estimate_line)
        .service(update_estimate_line)
        .service(delete_estimate_line)
        .service(confirm_estimate_lines);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
struct LinePath {
    line_id: Uuid,
}

/// Returns the carrier's own lines and summary, which are free to read.
#[utoipa::path(tag = "documents", params(DocumentPath), responses((status = OK, body = EstimateReview)))]
#[get("/claims/{claim_id}/documents/{document_id}/estimate")]
async fn get_estimate(
    state: Data<AppState>,
    owned: OwnedDocument,
) -> ApiResult<Json<EstimateReview>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_review(&mut connection, owned.document.id).await?))
}

#[utoipa::path(tag = "documents", params(DocumentPath), responses((status = NO_CONTENT)))]
#[post("/claims/{claim_id}/documents/{document_id}/lines")]
async fn add_estimate_line(
    state: Data<AppState>,
    owned: OwnedDocument,
    body: Json<NewEstimateLine>,
) -> ApiResult<HttpResponse> {
    correct_estimate(&state, &owned.document, Correction::Add(body.into_inner())).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(tag = "documents", params(DocumentPath, LinePath), responses((status = NO_CONTENT)))]
#[put("/claims/{claim_id}/documents/{document_id}/lines/{line_id}")]
async fn update_estimate_line(
    state: Data<AppState>,
    owned: OwnedDocument,
    path: Path<LinePath>,
    body: Json<EstimateLineInput>,
) -> ApiResult<HttpResponse> {
    let correction = Correction::Update(path.line_id, body.into_inner());
    correct_estimate(&state, &owned.document, correction).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(tag = "documents", params(DocumentPath, LinePath), responses((status = NO_CONTENT)))]
#[delete("/claims/{claim_id}/documents/{document_id}/lines/{line_id}")]
async fn delete_estimate_line(
    state: Data<AppState>,
    owned: OwnedDocument,
    path: Path<LinePath>,
) -> ApiResult<HttpResponse> {
    correct_estimate(&state, &owned.document, Correction::Delete(path.line_id)).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Records that the contractor checked the lines, so that the claim can be opened although they
/// do not reconcile.
#[utoipa::path(tag = "documents", params(DocumentPath), responses((status = NO_CONTENT)))]
#[post("/claims/{claim_id}/documents/{document_id}/confirm")]
async fn confirm_estimate_lines(
    state: Data<AppState>,
    owned: OwnedDocument,
) -> ApiResult<HttpResponse> {
    confirm_lines(&state, &owned.document).await?;
    Ok(HttpResponse::NoContent().finish())
}
