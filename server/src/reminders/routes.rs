use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::queries;
use crate::adapters::PushDevice;
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const MAX_TOKEN_LENGTH: usize = 400;

pub fn configure(config: &mut ServiceConfig) {
    config.service(register_push_device);
}

/// Sends this session's reminders to an APNs device token, until the session ends.
#[utoipa::path(tag = "reminders", responses((status = NO_CONTENT)))]
#[put("/push-device")]
async fn register_push_device(
    state: Data<AppState>,
    user: AuthenticatedUser,
    device: Json<PushDevice>,
) -> ApiResult<HttpResponse> {
    let is_hexadecimal = device.token.bytes().all(|byte| byte.is_ascii_hexdigit());
    if !is_hexadecimal || !(1..=MAX_TOKEN_LENGTH).contains(&device.token.len()) {
        return Err(ApiError::BadRequest("invalid_request"));
    }
    queries::upsert_push_device(&state.pool, &user.token_hash, &device).await?;
    Ok(HttpResponse::NoContent().finish())
}
