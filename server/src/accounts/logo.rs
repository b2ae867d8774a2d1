//! The company logo that the counter PDF prints.

use std::io::Cursor;

use anyhow::Context;
use image::ImageFormat;
use uuid::Uuid;

use super::{User, queries};
use crate::error::{ApiError, ApiResult};
use crate::files::{self, FileType};
use crate::photos::{decode_upright_image, store_converted_copy};
use crate::state::AppState;

const MAX_SIDE_PIXELS: u32 = 600;

/// Stores a resized copy of the upload as the logo. Deletes the upload unless a claim uses it.
pub async fn set_logo(state: &AppState, user_id: Uuid, upload_id: Uuid) -> ApiResult<User> {
    let upload = files::get_owned_file(&state.pool, user_id, upload_id).await?;
    if upload.file_type == FileType::Pdf {
        return Err(ApiError::UnsupportedMediaType("logo_not_image"));
    }
    let logo_file_id = store_converted_copy(state, user_id, &upload, encode_logo).await?;
    replace_logo(state, user_id, Some(logo_file_id), vec![upload_id]).await
}

pub async fn delete_logo(state: &AppState, user_id: Uuid) -> ApiResult<User> {
    replace_logo(state, user_id, None, Vec::new()).await
}

/// Returns an upright PNG without metadata. PNG keeps a transparent background.
fn encode_logo(content: &[u8]) -> ApiResult<Vec<u8>> {
    let image = decode_upright_image(content, MAX_SIDE_PIXELS)?.into_rgba8();
    let mut png = Cursor::new(Vec::new());
    image.write_to(&mut png, ImageFormat::Png).context("cannot encode the logo")?;
    Ok(png.into_inner())
}

async fn replace_logo(
    state: &AppState,
    user_id: Uuid,
    logo_file_id: Option<Uuid>,
    mut obsolete_file_ids: Vec<Uuid>,
) -> ApiResult<User> {
    let mut transaction = state.pool.begin().await?;
    let mut user = queries::lock_user(&mut transaction, user_id).await?;
    obsolete_file_ids.extend(user.logo_file_id);
    user.logo_file_id = logo_file_id;
    queries::update_logo(&mut *transaction, user_id, logo_file_id).await?;
    files::delete_unattached_files(state, &mut transaction, &obsolete_file_ids).await?;
    transaction.commit().await?;
    Ok(user)
}
