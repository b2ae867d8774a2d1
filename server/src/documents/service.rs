use uuid::Uuid;

use super::intake::receive_document;
use super::loading::load_document;
use super::model::{Document, DocumentSource};
use super::queries;
use crate::claims::lock_claim;
use crate::error::{ApiError, ApiResult};
use crate::files::get_owned_file;
use crate::state::AppState;

pub async fn list_documents(state: &AppState, claim_id: Uuid) -> ApiResult<Vec<Document>> {
    let mut connection = state.pool.acquire().await?;
    let mut documents = Vec::new();
    for document_id in queries::list_document_ids(&mut *connection, claim_id, None).await? {
        documents.extend(load_document(&mut connection, document_id).await?);
    }
    Ok(documents)
}

pub async fn create_document(
    state: &AppState,
    claim_id: Uuid,
    file_ids: &[Uuid],
) -> ApiResult<Document> {
    let mut transaction = state.pool.begin().await?;
    let claim = lock_claim(&mut transaction, claim_id).await?.ok_or(ApiError::NotFound)?;
    let mut files = Vec::new();
    for &file_id in file_ids {
        files.push(get_owned_file(&mut *transaction, claim.user_id, file_id).await?);
    }
    let document_id =
        receive_document(state, &mut transaction, &claim, DocumentSource::Upload, &files).await?;
    let document = load_document(&mut transaction, document_id).await?.ok_or(ApiError::NotFound)?;
    transaction.commit().await?;
    Ok(document)
}
