//! The one intake path of uploads, client links and email.

use aws_lc_rs::digest::{SHA256, digest};
use sqlx::PgConnection;
use uuid::Uuid;

use super::jobs::enqueue_parse_job;
use super::{DocumentSource, queries};
use crate::claims::Claim;
use crate::error::{ApiError, ApiResult};
use crate::files::{self, FileType, StoredFile};
use crate::state::AppState;

/// The parser's limit of pages that need OCR.
pub const MAX_PHOTOS_PER_DOCUMENT: usize = 40;

/// Adds one PDF, or photos in page order, to `claim`, which `transaction` has locked, and returns
/// the document's id. The same bytes from the same source return the existing document, which is
/// read again if it had failed, and the redundant `files` are deleted.
pub async fn receive_document(
    state: &AppState,
    transaction: &mut PgConnection,
    claim: &Claim,
    source: DocumentSource,
    files: &[StoredFile],
) -> ApiResult<Uuid> {
    validate_files(files)?;
    let file_ids: Vec<Uuid> = files.iter().map(|file| file.id).collect();
    let sha256 = hash_files(files);
    let needs_ocr = files[0].file_type != FileType::Pdf;

    if let Some(document_id) =
        queries::find_duplicate_id(&mut *transaction, claim.id, source, &sha256).await?
    {
        files::delete_unattached_files(state, transaction, &file_ids).await?;
        if queries::reset_failed_document(&mut *transaction, document_id).await? {
            enqueue_parse_job(state, transaction, document_id, needs_ocr).await?;
        }
        return Ok(document_id);
    }

    let now = state.clock.now();
    let document_id =
        queries::insert_document(&mut *transaction, claim.id, source, &sha256, &file_ids, now)
            .await?;
    enqueue_parse_job(state, transaction, document_id, needs_ocr).await?;
    Ok(document_id)
}

fn validate_files(files: &[StoredFile]) -> ApiResult<()> {
    let has_pdf = files.iter().any(|file| file.file_type == FileType::Pdf);
    if files.is_empty() || (has_pdf && files.len() > 1) {
        return Err(ApiError::BadRequest("invalid_document_files"));
    }
    if files.len() > MAX_PHOTOS_PER_DOCUMENT {
        return Err(ApiError::BadRequest("too_many_document_photos"));
    }
    Ok(())
}

fn hash_files(files: &[StoredFile]) -> Vec<u8> {
    let hashes: Vec<&[u8]> = files.iter().map(|file| file.sha256.as_slice()).collect();
    digest(&SHA256, &hashes.concat()).as_ref().to_vec()
}
