use std::io::{self, Write};
use std::path::PathBuf;
use std::{fs, panic};

use clap::Parser;
use estimate::{FailureReason, ParsedDocument};

/// Prints an estimate or a measurement report as JSON. A document that cannot be parsed prints its
/// failure reason, and the exit status is still 0.
#[derive(Parser)]
#[command(name = "parse-document")]
struct Arguments {
    /// The files of one document, in page order.
    #[arg(required = true, value_name = "FILE")]
    paths: Vec<PathBuf>,
}

fn main() -> anyhow::Result<()> {
    let document = parse_paths(&Arguments::parse().paths);
    writeln!(io::stdout(), "{}", serde_json::to_string(&document)?)?;
    Ok(())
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
