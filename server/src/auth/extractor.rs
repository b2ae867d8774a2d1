use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::http::get_request_state;
use crate::token::hash_token;

/// A handler parameter that requires a session's bearer token.
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub token_hash: Vec<u8>,
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let pool = &get_request_state(&request).pool;
            let token_hash = hash_bearer_token(&request)?;
            let id = queries::find_session_user_id(pool, &token_hash).await?;
            Ok(Self { id: id.ok_or(ApiError::Unauthorized)?, token_hash })
        })
    }
}

pub fn hash_bearer_token(request: &HttpRequest) -> ApiResult<Vec<u8>> {
    get_bearer_token(request).map(hash_token).ok_or(ApiError::Unauthorized)
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    request.headers().get(AUTHORIZATION)?.to_str().ok()?.strip_prefix("Bearer ")
}
