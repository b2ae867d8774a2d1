use actix_multipart::MultipartError;
use actix_multipart::form::tempfile::TempFile;
use actix_multipart::form::{MultipartForm, MultipartFormConfig};
use actix_web::error::PayloadError;
use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get, post};
use anyhow::Context;
use object_store::ObjectStoreExt;
use tokio::sync::Semaphore;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::storage::get_object_path;
use super::{MAX_FILE_BYTES, StoredFile, service};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Uploads wait on disk, and only this many have buffers in memory at once.
static UPLOAD_PERMITS: Semaphore = Semaphore::const_new(4);

pub fn configure(config: &mut ServiceConfig) {
    config
        .app_data(create_multipart_config(MAX_FILE_BYTES))
        .service(upload_file)
        .service(download_file);
}

pub fn create_multipart_config(max_total_bytes: usize) -> MultipartFormConfig {
    MultipartFormConfig::default().total_limit(max_total_bytes).error_handler(
        |error, _| match error {
            MultipartError::Payload(PayloadError::Overflow) => {
                ApiError::PayloadTooLarge("file_too_large").into()
            }
            _ => ApiError::BadRequest("invalid_request").into(),
        },
    )
}

pub async fn store_upload(
    state: &AppState,
    user_id: Uuid,
    upload: &TempFile,
) -> ApiResult<StoredFile> {
    let _permit = UPLOAD_PERMITS.acquire().await.context("upload semaphore is closed")?;
    let content = tokio::fs::File::open(upload.file.path())
        .await
        .context("cannot open the temporary upload file")?;
    service::store_file(state, user_id, upload.file_name.as_deref(), content).await
}

#[derive(MultipartForm, ToSchema)]
struct FileUpload {
    #[schema(value_type = String, format = Binary, content_media_type = "application/octet-stream")]
    file: TempFile,
}

/// Stores a PDF, JPEG or PNG of up to 25 MB. Returns 413 for a larger file and 415 for another type.
#[utoipa::path(
    tag = "files",
    request_body(content = FileUpload, content_type = "multipart/form-data"),
    responses((status = CREATED, body = StoredFile)),
)]
#[post("/files")]
async fn upload_file(
    state: Data<AppState>,
    user: AuthenticatedUser,
    form: MultipartForm<FileUpload>,
) -> ApiResult<HttpResponse> {
    Ok(HttpResponse::Created().json(store_upload(&state, user.id, &form.file).await?))
}

#[utoipa::path(tag = "files", responses((status = OK, content_type = "application/octet-stream")))]
#[get("/files/{file_id}")]
async fn download_file(
    state: Data<AppState>,
    user: AuthenticatedUser,
    file_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let file = service::get_owned_file(&state.pool, user.id, *file_id).await?;
    let object = state
        .object_store
        .get(&get_object_path(file.id))
        .await
        .context("cannot read from the object store")?;
    Ok(HttpResponse::Ok()
        .content_type(file.file_type.mime())
        .no_chunking(object.meta.size)
        .streaming(object.into_stream()))
}
