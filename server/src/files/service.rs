use std::io::{self, SeekFrom};

use anyhow::Context;
use object_store::ObjectStoreExt;
use sqlx::{PgConnection, PgExecutor};
use tokio::io::{AsyncRead, AsyncReadExt, AsyncSeek, AsyncSeekExt};
use uuid::Uuid;

use super::jobs::DeleteObjects;
use super::storage::{get_object_path, write_object};
use super::{FileType, StoredFile, queries};
use crate::error::{ApiError, ApiResult};
use crate::jobs::enqueue_job;
use crate::state::AppState;
use crate::validation::{MAX_LINE_LENGTH, collapse_whitespace};

pub const MAX_FILE_BYTES: usize = 25 * 1024 * 1024;

/// Covers every signature that `FileType` looks for.
const TYPE_DETECTION_BYTES: u64 = 2048;

/// Writes the object before the row, so that every row has its object.
pub async fn store_file(
    state: &AppState,
    user_id: Uuid,
    name: Option<&str>,
    mut content: impl AsyncRead + AsyncSeek + Unpin,
) -> ApiResult<StoredFile> {
    let (prefix, size_bytes) =
        inspect_content(&mut content).await.context("cannot read the file")?;
    if size_bytes > MAX_FILE_BYTES as u64 {
        return Err(ApiError::PayloadTooLarge("file_too_large"));
    }
    let file_type = FileType::from_content(&prefix)?;
    let id = Uuid::new_v4();
    let file = StoredFile {
        id,
        name: name.map(|name| collapse_whitespace(name).chars().take(MAX_LINE_LENGTH).collect()),
        file_type,
        size_bytes: size_bytes as i32,
        sha256: write_object(state, id, content)
            .await
            .context("cannot write to the object store")?,
    };
    if let Err(error) = queries::insert_file(&state.pool, user_id, &file, state.clock.now()).await {
        // The account was deleted during the upload, or the database is unreachable.
        state
            .object_store
            .delete(&get_object_path(id))
            .await
            .context("cannot delete from the object store")?;
        return Err(error.into());
    }
    Ok(file)
}

/// Returns the first bytes and the size of `content`, and rewinds it.
async fn inspect_content(
    content: &mut (impl AsyncRead + AsyncSeek + Unpin),
) -> io::Result<(Vec<u8>, u64)> {
    let mut prefix = Vec::new();
    content.take(TYPE_DETECTION_BYTES).read_to_end(&mut prefix).await?;
    let size_bytes = content.seek(SeekFrom::End(0)).await?;
    content.rewind().await?;
    Ok((prefix, size_bytes))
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
