use anyhow::Context;
use futures_util::future::try_join_all;
use supplement::{Language, MissingMessageError};
use tokio::sync::Semaphore;

use super::CounterSnapshot;
use super::content::build_content;
use super::renderer::{PdfImages, RenderedPdf, typeset_pdf};
use crate::error::{ApiError, ApiResult};
use crate::files::read_file;
use crate::i18n::translate_message;
use crate::state::AppState;

const MAX_FILE_REFERENCE_LENGTH: usize = 40;

/// Typesetting occupies a core, so only this many PDFs are in progress at once.
static RENDER_PERMITS: Semaphore = Semaphore::const_new(4);

pub async fn render_counter(
    state: &AppState,
    snapshot: &CounterSnapshot,
    language: Language,
) -> ApiResult<RenderedPdf> {
    if snapshot.lines.is_empty() {
        return Err(ApiError::Conflict("no_included_lines"));
    }
    let content = build_content(snapshot, language, state.clock.now())?;
    let _permit = RENDER_PERMITS.acquire().await.context("render semaphore is closed")?;
    let images = read_images(state, snapshot).await?;
    let task = tokio::task::spawn_blocking(move || typeset_pdf(&content, images));
    Ok(task.await.context("PDF typesetting task failed")??)
}

/// Returns a name such as `Supplement 43-K812.pdf`, which is safe in headers and on every file system.
pub fn format_file_name(
    snapshot: &CounterSnapshot,
    language: Language,
) -> Result<String, MissingMessageError> {
    let reference: String = snapshot
        .get_reference()
        .chars()
        .filter(|character| character.is_ascii_alphanumeric() || matches!(character, ' ' | '-'))
        .take(MAX_FILE_REFERENCE_LENGTH)
        .collect();
    translate_message(language, "pdf-file_name", &[("reference", reference.trim().into())])
}

async fn read_images(state: &AppState, snapshot: &CounterSnapshot) -> anyhow::Result<PdfImages> {
    let logo = match snapshot.user.logo_file_id {
        Some(file_id) => Some(read_file(state, file_id).await?),
        None => None,
    };
    let photo_file_ids = snapshot.iterate_attached_photos().filter_map(|photo| photo.file_id);
    let photos = try_join_all(photo_file_ids.map(|file_id| read_file(state, file_id))).await?;
    Ok(PdfImages { logo, photos })
}
