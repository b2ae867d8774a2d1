use actix_multipart::form::tempfile::TempFile;

use super::queries::{self, LinkDetails};
use super::service::find_usable_link;
use crate::claims::lock_claim;
use crate::documents::{DocumentSource, receive_document};
use crate::error::{ApiError, ApiResult};
use crate::files::{StoredFile, delete_unattached_files, store_upload};
use crate::state::AppState;

/// The limit of one set of photos: 40 pages at 5 MB.
pub const MAX_UPLOAD_BYTES: usize = 200 * 1024 * 1024;
pub const LINK_EXPIRED: ApiError = ApiError::Gone("link_expired");

pub struct UsableLink {
    pub token: String,
    pub details: LinkDetails,
}

/// A refused upload leaves no file behind and does not count toward the link's limit.
pub async fn receive_upload(
    state: &AppState,
    link: &UsableLink,
    uploads: &[TempFile],
) -> ApiResult<()> {
    let mut files = Vec::new();
    let result = async {
        for upload in uploads {
            files.push(store_upload(state, link.details.user_id, upload).await?);
        }
        add_document(state, link, &files).await
    }
    .await;
    if result.is_err() {
        let file_ids: Vec<_> = files.iter().map(|file| file.id).collect();
        let mut transaction = state.pool.begin().await?;
        delete_unattached_files(state, &mut transaction, &file_ids).await?;
        transaction.commit().await?;
    }
    result
}

async fn add_document(state: &AppState, link: &UsableLink, files: &[StoredFile]) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let claim = lock_claim(&mut transaction, link.details.claim_id).await?.ok_or(LINK_EXPIRED)?;
    // Checked again under the claim's lock: a concurrent upload can have used the link up.
    find_usable_link(&mut *transaction, &link.token, state.clock.now())
        .await?
        .ok_or(LINK_EXPIRED)?;
    queries::increment_used_count(&mut *transaction, link.details.id).await?;
    receive_document(state, &mut transaction, &claim, DocumentSource::ClientLink, files).await?;
    Ok(transaction.commit().await?)
}
