use anyhow::Context;
use aws_lc_rs::digest::{SHA256, digest};
use object_store::ObjectStoreExt;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::jobs::DeleteObjects;
use super::storage::get_object_path;
use super::{FileType, StoredFile, queries};
use crate::error::{ApiError, ApiResult};
use crate::jobs::enqueue_job;
use crate::state::AppState;
use crate::validation::{MAX_LINE_LENGTH, collapse_whitespace};

pub const MAX_FILE_BYTES: usize = 25 * 1024 * 1024;

/// Writes the object before the row, so that every row has its object.
pub async fn store_file(
    state: &AppState,
    user_id: Uuid,
    name: Option<&str>,
    content: Vec<u8>,
) -> ApiResult<StoredFile> {
    if content.len() > MAX_FILE_BYTES {
        return Err(ApiError::PayloadTooLarge("file_too_large"));
    }
    let file_type = FileType::from_content(&content)?;
    let (sha256, content) = tokio::task::spawn_blocking(|| (digest(&SHA256, &content), content))
        .await
        .context("hash task failed")?;
    let file = StoredFile {
        id: Uuid::new_v4(),
        name: name.map(|name| collapse_whitespace(name).chars().take(MAX_LINE_LENGTH).collect()),
        file_type,
        size_bytes: content.len() as i32,
        sha256: sha256.as_ref().to_vec(),
    };
    let path = get_object_path(file.id);
    state
        .object_store
        .put(&path, content.into())
        .await
        .context("cannot write to the object store")?;
    if let Err(error) = queries::insert_file(&state.pool, user_id, &file, state.clock.now()).await {
        // The account was deleted during the upload, or the database is unreachable.
        state.object_store.delete(&path).await.context("cannot delete from the object store")?;
        return Err(error.into());
    }
    Ok(file)
}

pub async fn get_owned_file(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    file_id: Uuid,
) -> ApiResult<StoredFile> {
    queries::find_file(executor, user_id, file_id).await?.ok_or(ApiError::NotFound)
}

/// Deletes those of `file_ids` that nothing refers to: a client can use one id as a page, a photo
/// and a logo. The rows go now, and their objects once `transaction` commits.
pub async fn delete_unattached_files(
    state: &AppState,
    transaction: &mut PgConnection,
    file_ids: &[Uuid],
) -> anyhow::Result<()> {
    let file_ids = queries::delete_unattached_files(&mut *transaction, file_ids).await?;
    if file_ids.is_empty() {
        return Ok(());
    }
    enqueue_job(state, transaction, DeleteObjects { file_ids }, DeleteObjects::MAX_ATTEMPTS).await
}
