use std::io::{self, Write};
use std::path::PathBuf;
use std::{fs, panic, thread};

use clap::Parser;
use estimate::{FailureReason, ParsedDocument};
use extraction::OcrMode;
use rlimit::Resource;

/// Each child process inherits a limit of its own.
const MAX_MEMORY_BYTES: u64 = 2 * 1024 * 1024 * 1024;
/// Each page in progress holds up to 400 MB.
const MAX_THREAD_COUNT: usize = 4;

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
    let core_count = thread::available_parallelism().map_or(1, usize::from);
    rayon::ThreadPoolBuilder::new().num_threads(core_count.min(MAX_THREAD_COUNT)).build_global()?;
    let document = parse_paths(&Arguments::parse());
    writeln!(io::stdout(), "{}", serde_json::to_string(&document)?)?;
    Ok(())
}

/// Limits the data segment, because the address space includes what each thread only reserves.
fn limit_memory() -> io::Result<()> {
    let limit = MAX_MEMORY_BYTES.min(Resource::DATA.get_soft()?);
    Resource::DATA.set(limit, limit)
}

fn parse_paths(Arguments { no_ocr, paths }: &Arguments) -> ParsedDocument {
    let parse_files = |files| {
        let ocr_mode = if *no_ocr { OcrMode::Disabled } else { OcrMode::Enabled(&print_progress) };
        extraction::parse_files(files, ocr_mode)
    };
    match paths.iter().map(fs::read).collect() {
        // An image decoder can panic on malformed input.
        Ok(files) => panic::catch_unwind(|| parse_files(files))
            .unwrap_or_else(|_| extraction::build_failure(FailureReason::Corrupt)),
        Err(error) => {
            eprintln!("failed to read paths={paths:?}: {error}");
            extraction::build_failure(FailureReason::Unreadable)
        }
    }
}

fn print_progress(finished_count: usize, scan_count: usize) {
    eprintln!("progress {finished_count} {scan_count}");
}
