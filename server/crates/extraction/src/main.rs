use std::io::{self, Write};
use std::path::PathBuf;
use std::{fs, panic};

use clap::Parser;
use estimate::{FailureReason, ParsedDocument};
use rlimit::Resource;

/// Each child process inherits a limit of its own.
const MAX_MEMORY_BYTES: u64 = 2 * 1024 * 1024 * 1024;

/// Prints an estimate or a measurement report as JSON. A document that cannot be parsed prints its
/// failure reason, and the exit status is still 0.
#[derive(Parser)]
#[command(name = "parse-document")]
struct Arguments {
    /// Fail with `ocr_required` instead of running Tesseract.
    #[arg(long)]
    no_ocr: bool,
    /// The files of one document, in page order.
    #[arg(required = true, value_name = "FILE")]
    paths: Vec<PathBuf>,
}

fn main() -> anyhow::Result<()> {
    if let Err(error) = limit_memory() {
        eprintln!("failed to limit memory to {MAX_MEMORY_BYTES} bytes: {error}");
    }
    let document = parse_paths(&Arguments::parse().paths);
    writeln!(io::stdout(), "{}", serde_json::to_string(&document)?)?;
    Ok(())
}

/// Limits the data segment, because the address space includes what each thread only reserves.
fn limit_memory() -> io::Result<()> {
    let limit = MAX_MEMORY_BYTES.min(Resource::DATA.get_soft()?);
    Resource::DATA.set(limit, limit)
}

fn parse_paths(paths: &[PathBuf]) -> ParsedDocument {
    match paths.iter().map(fs::read).collect() {
        // The PDF interpreter can panic on malformed input.
        Ok(files) => panic::catch_unwind(|| extraction::parse_files(files))
            .unwrap_or_else(|_| extraction::build_failure(FailureReason::Corrupt)),
        Err(error) => {
            eprintln!("failed to read paths={paths:?}: {error}");
            extraction::build_failure(FailureReason::Unreadable)
        }
    }
}
