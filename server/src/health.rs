use actix_web::{HttpResponse, get, web};
use sqlx::Connection;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(check_health);
}

/// Succeeds when this instance reaches its database.
#[utoipa::path(tag = "health", security(()), responses((status = NO_CONTENT)))]
#[get("/health")]
async fn check_health(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    state.pool.acquire().await?.ping().await?;
    Ok(HttpResponse::NoContent().finish())
}
