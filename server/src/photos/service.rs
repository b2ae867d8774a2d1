use anyhow::Context;
use supplement::PhotoShot;
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::images::compress_photo;
use super::queries::{self, Photo};
use crate::claims::{self, Claim};
use crate::error::ApiResult;
use crate::files;
use crate::state::AppState;

/// A decoded photo takes up to 200 MB, so only this many are in memory at once.
static DECODE_PERMITS: Semaphore = Semaphore::const_new(2);

/// Stores a compressed copy of the upload as the photo for `shot`, and deletes the upload and the
/// photo that it replaces.
pub async fn attach_photo(
    state: &AppState,
    claim: &Claim,
    shot: PhotoShot,
    upload_file_id: Uuid,
) -> ApiResult<()> {
    let current_photo = queries::find_photo(&state.pool, claim.id, shot).await?;
    if current_photo.is_some_and(|photo| photo.upload_file_id == upload_file_id) {
        return Ok(());
    }
    let file_id = store_compressed_copy(state, claim.user_id, upload_file_id).await?;

    let mut transaction = state.pool.begin().await?;
    claims::lock_claim(&mut transaction, claim.id).await?;
    let replaced_photo = queries::find_photo(&mut *transaction, claim.id, shot).await?;
    let photo = Photo { shot, file_id, upload_file_id };
    queries::upsert_photo(&mut *transaction, claim.id, &photo).await?;
    let mut unused_file_ids = Vec::from_iter(replaced_photo.map(|photo| photo.file_id));
    if !queries::is_image_in_use(&mut *transaction, upload_file_id).await? {
        unused_file_ids.push(upload_file_id);
    }
    files::delete_files(state, &mut transaction, unused_file_ids).await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_photo(state: &AppState, claim_id: Uuid, shot: PhotoShot) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    claims::lock_claim(&mut transaction, claim_id).await?;
    if let Some(photo) = queries::find_photo(&mut *transaction, claim_id, shot).await? {
        // Deleting the file cascades to the photo's row.
        files::delete_files(state, &mut transaction, vec![photo.file_id]).await?;
    }
    Ok(transaction.commit().await?)
}

async fn store_compressed_copy(state: &AppState, user_id: Uuid, file_id: Uuid) -> ApiResult<Uuid> {
    let upload = files::get_owned_file(&state.pool, user_id, file_id).await?;
    let _permit = DECODE_PERMITS.acquire().await.context("decode semaphore is closed")?;
    let content = files::read_file(state, upload.id).await?;
    let jpeg = tokio::task::spawn_blocking(move || compress_photo(&content))
        .await
        .context("photo compression task failed")??;
    Ok(files::store_file(state, user_id, None, jpeg).await?.id)
}
