use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, patch, put};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{User, UserUpdate};
use super::{deletion, logo, queries, service};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_account)
        .service(update_account)
        .service(delete_account)
        .service(set_logo)
        .service(delete_logo);
}

#[utoipa::path(tag = "accounts", responses((status = OK, body = User)))]
#[get("/account")]
async fn get_account(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<Json<User>> {
    Ok(Json(queries::get_user(&state.pool, user.id).await?))
}

#[utoipa::path(tag = "accounts", responses((status = OK, body = User)))]
#[patch("/account")]
async fn update_account(
    state: Data<AppState>,
    user: AuthenticatedUser,
    body: Json<UserUpdate>,
) -> ApiResult<Json<User>> {
    Ok(Json(service::update_user(&state, user.id, body.into_inner()).await?))
}

/// Deletes the account with its claims, files and unspent credits.
#[utoipa::path(tag = "accounts", responses((status = NO_CONTENT)))]
#[delete("/account")]
async fn delete_account(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<HttpResponse> {
    deletion::delete_account(&state, user.id).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, ToSchema)]
struct LogoInput {
    /// An uploaded JPEG or PNG. A resized copy with a new id replaces it.
    file_id: Uuid,
}

#[utoipa::path(tag = "accounts", responses((status = OK, body = User)))]
#[put("/account/logo")]
async fn set_logo(
    state: Data<AppState>,
    user: AuthenticatedUser,
    body: Json<LogoInput>,
) -> ApiResult<Json<User>> {
    Ok(Json(logo::set_logo(&state, user.id, body.file_id).await?))
}

#[utoipa::path(tag = "accounts", responses((status = OK, body = User)))]
#[delete("/account/logo")]
async fn delete_logo(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<Json<User>> {
    Ok(Json(logo::delete_logo(&state, user.id).await?))
}
