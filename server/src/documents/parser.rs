//! Runs `parse-document`. Documents are untrusted, so it is a child process with a timeout.

use std::os::unix::process::ExitStatusExt;
use std::path::{Path, PathBuf};
use std::process::{Output, Stdio};
use std::time::Duration;

use anyhow::Context;
use estimate::{DocumentContent, FailureReason, ParsedDocument};
use rustix::process::{Pid, setpriority_process};
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{ChildStderr, Command};

use super::model::OcrProgress;

/// The child gets no other environment variable, because the others hold the server's secrets.
const INHERITED_VARIABLES: [&str; 3] = ["PATH", "TESSDATA_PREFIX", "TMPDIR"];
const OCR_NICENESS: i32 = 19;

#[derive(Clone, Copy)]
pub struct ParserOptions {
    pub use_ocr: bool,
    pub timeout: Duration,
}

impl ParserOptions {
    pub const TEXT: Self = Self { use_ocr: false, timeout: Duration::from_secs(20) };
    /// The 40 pages that the parser allows take about 6 minutes on one core.
    pub const OCR: Self = Self { use_ocr: true, timeout: Duration::from_secs(600) };

    /// A timeout or a crash yields a failed document. An error means that the server is at fault.
    pub async fn run_parser<F: Future<Output = sqlx::Result<()>>>(
        self,
        parser_path: &Path,
        file_paths: &[PathBuf],
        report_progress: impl Fn(OcrProgress) -> F,
    ) -> anyhow::Result<ParsedDocument> {
        let mut child = self
            .build_command(parser_path, file_paths)
            .spawn()
            .with_context(|| format!("cannot run PARSER_PATH={}", parser_path.display()))?;
        // OCR uses every core, and must not slow the requests down.
        if self.use_ocr
            && let Some(pid) = child.id().and_then(|id| Pid::from_raw(id as i32))
        {
            setpriority_process(Some(pid), OCR_NICENESS)?;
        }
        let stderr = child.stderr.take().context("parser has no stderr pipe")?;
        let read_output = async { Ok(child.wait_with_output().await?) };
        let execution =
            async { tokio::try_join!(read_output, read_progress(stderr, report_progress)) };
        match tokio::time::timeout(self.timeout, execution).await {
            Ok(result) => Ok(parse_output(&result?.0)),
            Err(_) => {
                tracing::warn!(timeout_seconds = self.timeout.as_secs(), "parser timed out");
                Ok(build_failure(FailureReason::LimitExceeded))
            }
        }
    }

    fn build_command(self, parser_path: &Path, file_paths: &[PathBuf]) -> Command {
        let variables =
            INHERITED_VARIABLES.iter().filter_map(|name| Some((name, std::env::var_os(name)?)));
        let mut command = Command::new(parser_path);
        command
            .args((!self.use_ocr).then_some("--no-ocr"))
            .args(file_paths)
            .env_clear()
            .envs(variables)
            .stdin(Stdio::null())
            .stdout(Stdio::piped())
            .stderr(Stdio::piped())
            .kill_on_drop(true);
        command
    }
}

async fn read_progress<F: Future<Output = sqlx::Result<()>>>(
    stderr: ChildStderr,
    report_progress: impl Fn(OcrProgress) -> F,
) -> anyhow::Result<()> {
    let mut lines = BufReader::new(stderr).split(b'\n');
    while let Some(bytes) = lines.next_segment().await? {
        let line = String::from_utf8_lossy(&bytes);
        match parse_progress(&line) {
            Some(progress) => report_progress(progress).await?,
            None => tracing::warn!(%line, "parser wrote to stderr"),
        }
    }
    Ok(())
}

/// Parses `progress <done> <total>`.
fn parse_progress(line: &str) -> Option<OcrProgress> {
    let (finished_page_count, page_count) = line.strip_prefix("progress ")?.split_once(' ')?;
    Some(OcrProgress {
        finished_page_count: finished_page_count.parse().ok()?,
        page_count: page_count.parse().ok()?,
    })
}

fn parse_output(output: &Output) -> ParsedDocument {
    serde_json::from_slice(&output.stdout).unwrap_or_else(|error| {
        tracing::warn!(status = %output.status, %error, "parser printed no result");
        // Exhausting the memory limit or the stack ends the process with a signal.
        build_failure(match output.status.signal() {
            Some(_) => FailureReason::LimitExceeded,
            None => FailureReason::Corrupt,
        })
    })
}

fn build_failure(failure_reason: FailureReason) -> ParsedDocument {
    ParsedDocument { page_count: 0, content: DocumentContent::Failed { failure_reason } }
}
