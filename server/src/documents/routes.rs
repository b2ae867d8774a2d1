use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::Document;
use super::service;
use crate::claims::{ClaimPath, OwnedClaim};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_documents).service(create_document);
}

#[derive(Serialize, ToSchema)]
struct DocumentList {
    /// Oldest first.
    documents: Vec<Document>,
}

#[utoipa::path(tag = "documents", params(ClaimPath), responses((status = OK, body = DocumentList)))]
#[get("/claims/{claim_id}/documents")]
async fn list_documents(state: Data<AppState>, owned: OwnedClaim) -> ApiResult<Json<DocumentList>> {
    Ok(Json(DocumentList { documents: service::list_documents(&state, owned.claim.id).await? }))
}

#[derive(Deserialize, ToSchema)]
struct DocumentInput {
    /// One PDF, or up to 40 photos in page order, from `POST /files`.
    file_ids: Vec<Uuid>,
}

/// Adds a document and starts reading it. The same bytes return the existing document.
#[utoipa::path(tag = "documents", params(ClaimPath), responses((status = CREATED, body = Document)))]
#[post("/claims/{claim_id}/documents")]
async fn create_document(
    state: Data<AppState>,
    owned: OwnedClaim,
    body: Json<DocumentInput>,
) -> ApiResult<HttpResponse> {
    let document = service::create_document(&state, owned.claim.id, &body.file_ids).await?;
    Ok(HttpResponse::Created().json(document))
}
