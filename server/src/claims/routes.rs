use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::list::ClaimList;
use super::model::{Claim, ClaimDetail, ClaimInput};
use super::{ClaimPath, ClaimStatus, OwnedClaim, queries, service};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_claims)
        .service(create_claim)
        .service(get_claim)
        .service(update_claim)
        .service(delete_claim);
}

/// Returns all of the user's claims, so that the app can filter and search them offline.
#[utoipa::path(tag = "claims", responses((status = OK, body = ClaimList)))]
#[get("/claims")]
async fn list_claims(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<Json<ClaimList>> {
    let claims = queries::list_claims(&state.pool, user.id).await?;
    Ok(Json(ClaimList::new(claims)))
}

#[utoipa::path(tag = "claims", responses((status = CREATED, body = Claim)))]
#[post("/claims")]
async fn create_claim(
    state: Data<AppState>,
    user: AuthenticatedUser,
    body: Json<ClaimInput>,
) -> ApiResult<HttpResponse> {
    let claim = service::create_claim(&state, user.id, body.into_inner()).await?;
    Ok(HttpResponse::Created().json(claim))
}

#[utoipa::path(tag = "claims", params(ClaimPath), responses((status = OK, body = ClaimDetail)))]
#[get("/claims/{claim_id}")]
async fn get_claim(state: Data<AppState>, owned: OwnedClaim) -> ApiResult<Json<ClaimDetail>> {
    // An analysis needs the profile, so only a draft can lack it.
    let has_roof_profile = owned.claim.status != ClaimStatus::Draft
        || queries::has_roof_profile(&state.pool, owned.claim.id).await?;
    Ok(Json(ClaimDetail { claim: owned.claim, has_roof_profile }))
}

#[utoipa::path(tag = "claims", params(ClaimPath), responses((status = OK, body = Claim)))]
#[patch("/claims/{claim_id}")]
async fn update_claim(
    state: Data<AppState>,
    owned: OwnedClaim,
    body: Json<ClaimInput>,
) -> ApiResult<Json<Claim>> {
    Ok(Json(service::update_claim(&state, owned.claim.id, body.into_inner()).await?))
}

/// Deletes an unopened claim. Returns 409 for an opened one.
#[utoipa::path(tag = "claims", params(ClaimPath), responses((status = NO_CONTENT)))]
#[delete("/claims/{claim_id}")]
async fn delete_claim(state: Data<AppState>, owned: OwnedClaim) -> ApiResult<HttpResponse> {
    service::delete_claim(&state, owned.claim.id).await?;
    Ok(HttpResponse::NoContent().finish())
}
