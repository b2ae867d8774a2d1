use std::io::Cursor;

use anyhow::Context;
use supplement::PhotoShot;
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::images::compress_photo;
use super::queries::{self, Photo};
use crate::claims::{self, Claim};
use crate::error::ApiResult;
use crate::files::{self, StoredFile};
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
    let upload = files::get_owned_file(&state.pool, claim.user_id, upload_file_id).await?;
    let file_id = store_converted_copy(state, claim.user_id, &upload, compress_photo).await?;

    let (mut transaction, _) = claims::begin_claim_transaction(&state.pool, claim.id).await?;
    let replaced_photo = queries::find_photo(&mut *transaction, claim.id, shot).await?;
    let photo = Photo { shot, file_id, upload_file_id };
    queries::upsert_photo(&mut *transaction, claim.id, &photo).await?;
    let mut obsolete_file_ids = vec![upload_file_id];
    obsolete_file_ids.extend(replaced_photo.map(|photo| photo.file_id));
    files::delete_unattached_files(state, &mut transaction, &obsolete_file_ids).await?;
    Ok(transaction.commit().await?)
}

pub async fn delete_photo(state: &AppState, claim_id: Uuid, shot: PhotoShot) -> ApiResult<()> {
    let (mut transaction, _) = claims::begin_claim_transaction(&state.pool, claim_id).await?;
    if let Some(photo) = queries::find_photo(&mut *transaction, claim_id, shot).await? {
        queries::delete_photo(&mut *transaction, claim_id, shot).await?;
        files::delete_unattached_files(state, &mut transaction, &[photo.file_id]).await?;
    }
    Ok(transaction.commit().await?)
}

/// Runs `convert_image`, which blocks, on the upload. Returns the id of the stored result.
pub async fn store_converted_copy(
    state: &AppState,
    user_id: Uuid,
    upload: &StoredFile,
    convert_image: fn(&[u8]) -> ApiResult<Vec<u8>>,
) -> ApiResult<Uuid> {
    let _permit = DECODE_PERMITS.acquire().await.context("decode semaphore is closed")?;
    let content = files::read_file(state, upload.id).await?;
    let image = tokio::task::spawn_blocking(move || convert_image(&content))
        .await
        .context("image conversion task failed")??;
    Ok(files::store_file(state, user_id, None, Cursor::new(image)).await?.id)
}
