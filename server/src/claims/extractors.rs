use actix_web::dev::Payload;
use actix_web::web::Path;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{Claim, queries};
use crate::auth::AuthenticatedUser;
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
    pub user: AuthenticatedUser,
    /// Read without a lock. A write reads it again with `lock_claim`.
    pub claim: Claim,
}

/// An [`OwnedClaim`] for which a credit has been spent. Any other is a 402.
pub struct OpenedClaim {
    pub user: AuthenticatedUser,
    pub claim: Claim,
}

impl FromRequest for OwnedClaim {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let user = AuthenticatedUser::extract(&request).await?;
            let path =
                Path::<ClaimPath>::extract(&request).await.map_err(|_| ApiError::NotFound)?;
            let claim = queries::find_claim(&get_request_state(&request).pool, path.claim_id)
                .await?
                .filter(|claim| claim.user_id == user.id)
                .ok_or(ApiError::NotFound)?;
            Ok(Self { user, claim })
        })
    }
}

impl FromRequest for OpenedClaim {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let OwnedClaim { user, claim } = OwnedClaim::extract(&request).await?;
            if !queries::is_claim_opened(&get_request_state(&request).pool, claim.id).await? {
                return Err(ApiError::PaymentRequired("claim_not_opened"));
            }
            Ok(Self { user, claim })
        })
    }
}
