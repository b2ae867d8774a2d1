use actix_web::dev::Payload;
use actix_web::web::Path;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::claims::OwnedClaim;
use crate::documents::queries::{self, DocumentRow};
use crate::error::{ApiError, ApiResult};
use crate::http::get_request_state;

/// Handlers that take [`OwnedDocument`] declare this in `params(…)`.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct DocumentPath {
    claim_id: Uuid,
    document_id: Uuid,
}

/// A handler parameter that requires the path's document to belong to an [`OwnedClaim`].
pub struct OwnedDocument {
    pub document: DocumentRow,
}

impl FromRequest for OwnedDocument {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            OwnedClaim::extract(&request).await?;
            let path =
                Path::<DocumentPath>::extract(&request).await.map_err(|_| ApiError::NotFound)?;
            queries::find_document(&get_request_state(&request).pool, path.document_id)
                .await?
                .filter(|document| document.claim_id == path.claim_id)
                .map(|document| Self { document })
                .ok_or(ApiError::NotFound)
        })
    }
}
