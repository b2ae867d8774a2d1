use actix_web::web::{Data, Json, ServiceConfig};
use actix_web::{HttpRequest, HttpResponse, post};
use eavemark_server::accounts;
use eavemark_server::auth::{self, AuthenticatedUser, Session};
use eavemark_server::error::ApiResult;
use eavemark_server::i18n::get_request_language;
use eavemark_server::state::AppState;
use eavemark_server::validation::parse_email;
use serde::Deserialize;

use crate::demo::DEMO_EMAIL;

pub fn configure(config: &mut ServiceConfig) {
    config.service(create_session).service(grant_credits);
}

#[derive(Deserialize)]
struct SessionRequest {
    /// Defaults to the demo account.
    email: Option<String>,
}

/// Signs in without a code.
#[post("/sessions")]
async fn create_session(
    state: Data<AppState>,
    request: HttpRequest,
    body: Json<SessionRequest>,
) -> ApiResult<Json<Session>> {
    let email = parse_email(body.email.as_deref().unwrap_or(DEMO_EMAIL))?;
    let language = get_request_language(&request);
    let mut connection = state.pool.acquire().await?;
    Ok(Json(auth::create_session(&mut connection, &email, language, state.clock.now()).await?))
}

#[derive(Deserialize)]
struct CreditGrant {
    credit_count: u16,
}

#[post("/credits")]
async fn grant_credits(
    state: Data<AppState>,
    user: AuthenticatedUser,
    body: Json<CreditGrant>,
) -> ApiResult<HttpResponse> {
    accounts::add_credits(&state.pool, user.id, body.credit_count.into()).await?;
    Ok(HttpResponse::NoContent().finish())
}
