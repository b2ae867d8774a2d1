use std::mem;

use estimate::{DocumentContent, FailureReason, ParsedDocument};
use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use tempfile::TempDir;
use uuid::Uuid;

use super::baseline::refresh_claim;
use super::queries::{self, DocumentRow};
use super::{ParseStatus, ParserOptions};
use crate::jobs::{enqueue_job, get_job_state, is_last_attempt};
use crate::state::AppState;
use crate::{claims, files};

/// The contractor is waiting, and 3 attempts span 10 seconds.
const MAX_ATTEMPTS: i16 = 3;
const OCR_REQUIRED: DocumentContent =
    DocumentContent::Failed { failure_reason: FailureReason::OcrRequired };

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options.define_job::<ParseText>()
}

pub fn register_ocr_jobs(options: WorkerOptions) -> WorkerOptions {
    options.define_job::<ParseScan>()
}

pub(super) async fn enqueue_parse_job(
    state: &AppState,
    transaction: &mut PgConnection,
    document_id: Uuid,
    needs_ocr: bool,
) -> anyhow::Result<()> {
    if needs_ocr {
        enqueue_job(state, transaction, ParseScan { document_id }, MAX_ATTEMPTS).await
    } else {
        enqueue_job(state, transaction, ParseText { document_id }, MAX_ATTEMPTS).await
    }
}

#[derive(Serialize, Deserialize)]
struct ParseText {
    document_id: Uuid,
}

impl TaskHandler for ParseText {
    const IDENTIFIER: &'static str = "parse_text";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        run_parse_job(&context, self.document_id, ParserOptions::TEXT).await
    }
}

#[derive(Serialize, Deserialize)]
struct ParseScan {
    document_id: Uuid,
}

impl TaskHandler for ParseScan {
    const IDENTIFIER: &'static str = "parse_scan";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        run_parse_job(&context, self.document_id, ParserOptions::OCR).await
    }
}

/// An error in the last attempt fails the document, so that none stays pending.
async fn run_parse_job(
    context: &WorkerContext,
    document_id: Uuid,
    options: ParserOptions,
) -> anyhow::Result<()> {
    let state = get_job_state(context);
    let document = queries::find_document(&state.pool, document_id).await?;
    let Some(document) = document.filter(|row| row.parse_status == ParseStatus::Pending) else {
        return Ok(());
    };
    match parse_document(state, &document, options).await {
        Err(error) if is_last_attempt(context) => {
            tracing::error!(%document_id, "cannot parse the document: {error:#}");
            store_result(state, &document, 0, None).await
        }
        result => result,
    }
}

async fn parse_document(
    state: &AppState,
    document: &DocumentRow,
    options: ParserOptions,
) -> anyhow::Result<()> {
    let ParsedDocument { page_count, content } = parse_files(state, document.id, options).await?;
    if content == OCR_REQUIRED {
        if !options.use_ocr {
            let mut connection = state.pool.acquire().await?;
            return enqueue_parse_job(state, &mut connection, document.id, true).await;
        }
        tracing::error!("cannot read scans or photos: the tesseract executable is not in PATH");
    }
    store_result(state, document, page_count, Some(content)).await
}

async fn parse_files(
    state: &AppState,
    document_id: Uuid,
    options: ParserOptions,
) -> anyhow::Result<ParsedDocument> {
    let directory = TempDir::new()?;
    let mut file_paths = Vec::new();
    for file in queries::list_files(&state.pool, document_id).await? {
        let path = directory.path().join(file.id.to_string());
        tokio::fs::write(&path, files::read_file(state, file.id).await?).await?;
        file_paths.push(path);
    }
    let store_progress =
        |progress| queries::update_ocr_progress(&state.pool, document_id, progress);
    options.run_parser(&state.config.parser_path, &file_paths, store_progress).await
}

/// Does nothing if the document was removed while it was being read.
async fn store_result(
    state: &AppState,
    document: &DocumentRow,
    page_count: u32,
    mut content: Option<DocumentContent>,
) -> anyhow::Result<()> {
    let (status, lines) = match &mut content {
        Some(DocumentContent::Estimate(estimate)) => {
            (ParseStatus::Parsed, mem::take(&mut estimate.lines))
        }
        Some(DocumentContent::MeasurementReport(_)) => (ParseStatus::Parsed, Vec::new()),
        Some(DocumentContent::Failed { .. }) | None => (ParseStatus::Failed, Vec::new()),
    };
    let mut transaction = state.pool.begin().await?;
    let Some(mut claim) = claims::lock_claim(&mut transaction, document.claim_id).await? else {
        return Ok(());
    };
    let was_pending = queries::finish_pending_document(
        &mut *transaction,
        document.id,
        status,
        page_count,
        content.as_ref(),
    )
    .await?;
    if was_pending && status == ParseStatus::Parsed {
        queries::insert_lines(&mut *transaction, document.id, 0, &lines).await?;
        refresh_claim(state, &mut transaction, &mut claim).await?;
    }
    Ok(transaction.commit().await?)
}
