use serde::Serialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "file_type", rename_all = "snake_case")]
pub enum FileType {
    Pdf,
    Jpeg,
    Png,
}

impl FileType {
    /// Ignores names and declared types, which phones and mail clients often get wrong.
    pub fn from_content(content: &[u8]) -> ApiResult<Self> {
        if content.is_empty() {
            Err(ApiError::UnsupportedMediaType("file_empty"))
        } else if infer::image::is_jpeg(content) {
            Ok(Self::Jpeg)
        } else if infer::image::is_png(content) {
            Ok(Self::Png)
        } else if infer::image::is_heif(content) {
            Err(ApiError::UnsupportedMediaType("file_is_heic"))
        } else if mail::has_pdf_signature(content) {
            Ok(Self::Pdf)
        } else {
            Err(ApiError::UnsupportedMediaType("file_type_unsupported"))
        }
    }

    pub fn mime(self) -> &'static str {
        match self {
            Self::Pdf => "application/pdf",
            Self::Jpeg => "image/jpeg",
            Self::Png => "image/png",
        }
    }
}
