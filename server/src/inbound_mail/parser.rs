//! Runs `parse-mail`, which is installed beside `parse-document`.

use std::path::Path;
use std::time::Duration;

use anyhow::Context;
use mail::{Attachments, ParsedMessage};
use tempfile::TempDir;
use tokio::process::Command;

use super::queries::UnprocessedMessage;
use crate::error::ApiError;
use crate::files::{self, StoredFile};
use crate::state::AppState;

const PARSE_TIMEOUT: Duration = Duration::from_secs(30);

pub async fn parse_and_store_pdfs(
    state: &AppState,
    stored: &UnprocessedMessage,
) -> anyhow::Result<(ParsedMessage, Vec<StoredFile>)> {
    let directory = TempDir::new()?;
    let mut message = run_parser(state, stored, directory.path()).await?.unwrap_or(ParsedMessage {
        attachments: Attachments { pdfs: Vec::new(), has_unreadable: true },
        ..ParsedMessage::default()
    });
    let mut pdf_files = Vec::new();
    for pdf in &message.attachments.pdfs {
        let content = tokio::fs::File::open(&pdf.path).await?;
        match files::store_file(state, stored.user_id, pdf.name.as_deref(), content).await {
            Err(ApiError::PayloadTooLarge(_)) => message.attachments.has_unreadable = true,
            result => pdf_files.push(result?),
        }
    }
    Ok((message, pdf_files))
}

/// Returns `None` if the process crashes or times out.
async fn run_parser(
    state: &AppState,
    stored: &UnprocessedMessage,
    directory: &Path,
) -> anyhow::Result<Option<ParsedMessage>> {
    let message_path = directory.join("message.eml");
    tokio::fs::write(&message_path, &stored.content).await?;
    let execution = Command::new(state.config.parser_path.with_file_name("parse-mail"))
        .args([&message_path, directory])
        .args(stored.has_null_sender.then_some("--null-sender"))
        .env_clear()
        .envs(std::env::var_os("PATH").map(|path| ("PATH", path)))
        .kill_on_drop(true)
        .output();
    let Ok(output) = tokio::time::timeout(PARSE_TIMEOUT, execution).await else {
        return Ok(None);
    };
    Ok(serde_json::from_slice(&output.context("cannot run parse-mail")?.stdout).ok())
}
