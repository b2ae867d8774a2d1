use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, put};
use serde::{Deserialize, Serialize};
use supplement::PhotoShot;
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{PhotoRequirement, list_requirements, service};
use crate::claims::{ClaimPath, OpenedClaim};
use crate::counters;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_photo_requirements).service(attach_photo).service(delete_photo);
}

#[derive(Serialize, ToSchema)]
struct PhotoRequirementList {
    requirements: Vec<PhotoRequirement>,
}

/// Lists the shots that the included lines need. Lines that one photo can support share an entry.
#[utoipa::path(
    tag = "photos",
    params(ClaimPath),
    responses((status = OK, body = PhotoRequirementList)),
)]
#[get("/claims/{claim_id}/photos")]
async fn list_photo_requirements(
    state: Data<AppState>,
    opened: OpenedClaim,
) -> ApiResult<Json<PhotoRequirementList>> {
    let mut connection = state.pool.acquire().await?;
    let lines = counters::list_lines(&mut connection, opened.claim.id).await?;
    let requirements = list_requirements(&mut *connection, opened.claim.id, &lines).await?;
    Ok(Json(PhotoRequirementList { requirements }))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
struct ShotPath {
    shot: PhotoShot,
}

#[derive(Deserialize, ToSchema)]
struct PhotoInput {
    /// An uploaded JPEG or PNG. A resized copy without EXIF data replaces it.
    file_id: Uuid,
}

/// Attaches or replaces a shot's photo. Repeating a request changes nothing.
#[utoipa::path(tag = "photos", params(ClaimPath, ShotPath), responses((status = NO_CONTENT)))]
#[put("/claims/{claim_id}/photos/{shot}")]
async fn attach_photo(
    state: Data<AppState>,
    opened: OpenedClaim,
    path: Path<ShotPath>,
    body: Json<PhotoInput>,
) -> ApiResult<HttpResponse> {
    service::attach_photo(&state, &opened.claim, path.shot, body.file_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(tag = "photos", params(ClaimPath, ShotPath), responses((status = NO_CONTENT)))]
#[delete("/claims/{claim_id}/photos/{shot}")]
async fn delete_photo(
    state: Data<AppState>,
    opened: OpenedClaim,
    path: Path<ShotPath>,
) -> ApiResult<HttpResponse> {
    service::delete_photo(&state, opened.claim.id, path.shot).await?;
    Ok(HttpResponse::NoContent().finish())
}
