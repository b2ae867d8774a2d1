use actix_web::dev::Payload;
use actix_web::web::Path;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::Claim;
use super::queries::{self, ClaimAccess};
use crate::auth::{AuthenticatedUser, hash_bearer_token};
use crate::error::{ApiError, ApiResult};
use crate::http::get_request_state;

/// Handlers that take [`OwnedClaim`] or [`OpenedClaim`] declare this in `params(…)`.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct ClaimPath {
    claim_id: Uuid,
}

/// A handler parameter that requires the user to own the path's claim. Another user's is a 404.
pub struct OwnedClaim {
    /// Read without a lock. A write reads it again with `lock_claim`.
    pub claim: Claim,
}

/// An [`OwnedClaim`] for which a credit has been spent. Any other is a 402.
pub struct OpenedClaim {
    pub claim: Claim,
}

impl FromRequest for OwnedClaim {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            if let Some(claim) = find_path_claim(&request, ClaimAccess::Owned).await? {
                return Ok(Self { claim });
            }
            // A 401 takes precedence.
            AuthenticatedUser::extract(&request).await?;
            Err(ApiError::NotFound)
        })
    }
}

impl FromRequest for OpenedClaim {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            if let Some(claim) = find_path_claim(&request, ClaimAccess::Opened).await? {
                return Ok(Self { claim });
            }
            // A 401 or a 404 takes precedence.
            OwnedClaim::extract(&request).await?;
            Err(ApiError::PaymentRequired("claim_not_opened"))
        })
    }
}

async fn find_path_claim(request: &HttpRequest, access: ClaimAccess) -> ApiResult<Option<Claim>> {
    let token_hash = hash_bearer_token(request)?;
    let Ok(path) = Path::<ClaimPath>::extract(request).await else { return Ok(None) };
    let pool = &get_request_state(request).pool;
    Ok(queries::find_accessible_claim(pool, &token_hash, path.claim_id, access).await?)
}
