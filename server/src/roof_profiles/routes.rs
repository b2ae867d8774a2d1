use actix_web::web::{Data, Json};
use actix_web::{get, patch, post};
use supplement::{Prefill, RoofSelection};
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{RoofAnswers, SavedRoofProfile};
use super::service;
use crate::claims::{ClaimPath, OwnedClaim};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_roof_profile).service(update_roof_profile).service(prefill_roof_profile);
}

#[utoipa::path(
    tag = "roof_profiles",
    params(ClaimPath),
    responses((status = OK, body = SavedRoofProfile))
)]
#[get("/claims/{claim_id}/roof-profile")]
async fn get_roof_profile(
    state: Data<AppState>,
    owned: OwnedClaim,
) -> ApiResult<Json<SavedRoofProfile>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(service::get_saved_profile(&mut connection, &owned.claim).await?))
}

/// Saves the answers and analyzes the claim. An absent field is unchanged, and null clears it.
#[utoipa::path(
    tag = "roof_profiles",
    params(ClaimPath),
    responses((status = OK, body = SavedRoofProfile))
)]
#[patch("/claims/{claim_id}/roof-profile")]
async fn update_roof_profile(
    state: Data<AppState>,
    owned: OwnedClaim,
    body: Json<RoofAnswers>,
) -> ApiResult<Json<SavedRoofProfile>> {
    Ok(Json(service::update_profile(&state, owned.claim.id, body.into_inner()).await?))
}

/// Returns the answers that the claim's documents suggest for the selected roof. Saves nothing.
#[utoipa::path(tag = "roof_profiles", params(ClaimPath), responses((status = OK, body = Prefill)))]
#[post("/claims/{claim_id}/roof-profile/prefill")]
async fn prefill_roof_profile(
    state: Data<AppState>,
    owned: OwnedClaim,
    body: Json<RoofSelection>,
) -> ApiResult<Json<Prefill>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(service::build_prefill(&mut connection, &owned.claim, &body).await?))
}
