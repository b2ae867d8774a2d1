use actix_web::web::{Data, Json};
use actix_web::{HttpRequest, HttpResponse, delete, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::{AuthenticatedUser, Session, queries, service};
use crate::error::ApiResult;
use crate::i18n::get_request_language;
use crate::state::AppState;
use crate::validation::parse_email;

pub fn configure(config: &mut ServiceConfig) {
    config.service(request_code).service(verify_code).service(delete_session);
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: String,
}

/// Emails a 6-digit code. The response is the same for known and unknown addresses.
#[utoipa::path(tag = "auth", security(()), responses((status = NO_CONTENT)))]
#[post("/auth/code")]
async fn request_code(
    state: Data<AppState>,
    request: HttpRequest,
    body: Json<CodeRequest>,
) -> ApiResult<HttpResponse> {
    let email = parse_email(&body.email)?;
    let ip_address = get_client_ip_address(&request, state.config.trust_proxy_headers);
    service::request_code(&state, &email, &ip_address, get_request_language(&request)).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, ToSchema)]
struct CodeVerification {
    email: String,
    code: String,
}

/// Exchanges the emailed code for a session, and creates the account on first use.
#[utoipa::path(tag = "auth", security(()), responses((status = OK, body = Session)))]
#[post("/auth/verify")]
async fn verify_code(
    state: Data<AppState>,
    request: HttpRequest,
    body: Json<CodeVerification>,
) -> ApiResult<Json<Session>> {
    let email = parse_email(&body.email)?;
    let language = get_request_language(&request);
    Ok(Json(service::verify_code(&state, &email, &body.code, language).await?))
}

/// Revokes the request's token.
#[utoipa::path(tag = "auth", responses((status = NO_CONTENT)))]
#[delete("/auth/session")]
async fn delete_session(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<HttpResponse> {
    queries::delete_session(&state.pool, &user.token_hash).await?;
    Ok(HttpResponse::NoContent().finish())
}

fn get_client_ip_address(request: &HttpRequest, trust_proxy_headers: bool) -> String {
    let connection = request.connection_info();
    let address =
        if trust_proxy_headers { connection.realip_remote_addr() } else { connection.peer_addr() };
    address.unwrap_or_default().to_owned()
}
