use actix_web::web::{Data, Json};
use actix_web::{get, patch};
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{User, UserUpdate};
use super::{queries, service};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_account).service(update_account);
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
