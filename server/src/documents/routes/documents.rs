use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, post};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::extractor::{DocumentPath, OwnedDocument};
use crate::claims::{ClaimPath, OwnedClaim};
use crate::documents::model::Document;
use crate::documents::service;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_documents)
        .service(create_document)
        .service(delete_document)
        .service(select_estimate);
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

/// Removes a document and its files. Returns 409 for an estimate that a sent counter rests on.
#[utoipa::path(tag = "documents", params(DocumentPath), responses((status = NO_CONTENT)))]
#[delete("/claims/{claim_id}/documents/{document_id}")]
async fn delete_document(state: Data<AppState>, owned: OwnedDocument) -> ApiResult<HttpResponse> {
    service::delete_document(&state, &owned.document).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Makes the document the estimate in use. Returns 409 once a counter is sent.
#[utoipa::path(tag = "documents", params(DocumentPath), responses((status = NO_CONTENT)))]
#[post("/claims/{claim_id}/documents/{document_id}/select")]
async fn select_estimate(state: Data<AppState>, owned: OwnedDocument) -> ApiResult<HttpResponse> {
    service::select_estimate(&state, &owned.document).await?;
    Ok(HttpResponse::NoContent().finish())
}
