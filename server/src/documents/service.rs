use sqlx::PgConnection;
use uuid::Uuid;

use super::baseline::{clear_copied_details, refresh_claim, set_baseline};
use super::intake::receive_document;
use super::loading::load_document;
use super::model::{Document, DocumentSource};
use super::queries::{self, DocumentRow};
use crate::claims::{Claim, begin_claim_transaction, lock_claim};
use crate::error::{ApiError, ApiResult};
use crate::files::{delete_unattached_files, get_owned_file};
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
    let (mut transaction, claim) = begin_claim_transaction(&state.pool, claim_id).await?;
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

pub async fn select_estimate(state: &AppState, document: &DocumentRow) -> ApiResult<()> {
    let (mut transaction, mut claim) =
        begin_claim_transaction(&state.pool, document.claim_id).await?;
    // Returning to an earlier counter's estimate would ask again for what has been granted since.
    if let Some(baseline_id) = claim.baseline_document_id
        && baseline_id != document.id
        && (queries::is_frozen(&mut *transaction, baseline_id).await?
            || queries::is_frozen(&mut *transaction, document.id).await?)
    {
        return Err(ApiError::Conflict("baseline_frozen"));
    }
    clear_copied_details(&mut transaction, &mut claim).await?;
    set_baseline(&mut transaction, &mut claim, document.id).await?;
    refresh_claim(state, &mut transaction, &mut claim).await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_document(state: &AppState, document: &DocumentRow) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let mut claim = lock_claim_for_change(&mut transaction, document).await?;
    if claim.baseline_document_id == Some(document.id) {
        // The next supplement rests on this estimate before it is sent.
        if claim.sent_at.is_some() {
            return Err(ApiError::Conflict("estimate_frozen"));
        }
        clear_copied_details(&mut transaction, &mut claim).await?;
        claim.baseline_document_id = None;
    }
    delete_with_files(state, &mut transaction, document.id).await?;
    refresh_claim(state, &mut transaction, &mut claim).await?;
    Ok(transaction.commit().await?)
}

/// Precedes the deletion of the claim, whose cascade would leave the files behind.
pub async fn delete_claim_documents(
    state: &AppState,
    transaction: &mut PgConnection,
    claim_id: Uuid,
) -> ApiResult<()> {
    for document_id in queries::list_document_ids(&mut *transaction, claim_id, None).await? {
        delete_with_files(state, transaction, document_id).await?;
    }
    Ok(())
}

/// Locks the document's claim. Fails if a sent counter rests on the document.
pub async fn lock_claim_for_change(
    transaction: &mut PgConnection,
    document: &DocumentRow,
) -> ApiResult<Claim> {
    let claim = lock_claim(transaction, document.claim_id).await?.ok_or(ApiError::NotFound)?;
    if queries::is_frozen(transaction, document.id).await? {
        return Err(ApiError::Conflict("estimate_frozen"));
    }
    Ok(claim)
}

async fn delete_with_files(
    state: &AppState,
    transaction: &mut PgConnection,
    document_id: Uuid,
) -> ApiResult<()> {
    let files = queries::list_files(&mut *transaction, document_id).await?;
    let file_ids: Vec<Uuid> = files.iter().map(|file| file.id).collect();
    queries::delete_document(&mut *transaction, document_id).await?;
    Ok(delete_unattached_files(state, transaction, &file_ids).await?)
}
