use actix_web::dev::Payload;
use actix_web::web::Path;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{Claim, queries};
use crate::auth::{AuthenticatedUser, authenticate_request};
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
            let mut connection = get_request_state(&request).pool.acquire().await?;
            load_owned_claim(&mut connection, &request).await
        })
    }
}

impl FromRequest for OpenedClaim {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let mut connection = get_request_state(&request).pool.acquire().await?;
            let OwnedClaim { user, claim } = load_owned_claim(&mut connection, &request).await?;
            if !queries::is_claim_opened(&mut *connection, claim.id).await? {
                return Err(ApiError::PaymentRequired("claim_not_opened"));
            }
            Ok(Self { user, claim })
        })
    }
}

async fn load_owned_claim(
    connection: &mut PgConnection,
    request: &HttpRequest,
) -> ApiResult<OwnedClaim> {
    let user = authenticate_request(&mut *connection, request).await?;
    let path = Path::<ClaimPath>::extract(request).await.map_err(|_| ApiError::NotFound)?;
    let claim = queries::find_claim(connection, path.claim_id)
        .await?
        .filter(|claim| claim.user_id == user.id)
        .ok_or(ApiError::NotFound)?;
    Ok(OwnedClaim { user, claim })
}
