use std::path::PathBuf;

use clap::Parser;
use rlimit::Resource;

const MAX_MEMORY_BYTES: u64 = 1 << 30;

/// Prints an email's kind, sender, subject, text and PDFs as JSON.
#[derive(Parser)]
struct Arguments {
    message_path: PathBuf,
    /// Receives the attached PDFs.
    output_directory: PathBuf,
    /// The envelope had no sender, as that of a bounce does.
    #[arg(long)]
    null_sender: bool,
}

fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    // macOS refuses to lower this limit.
    if cfg!(target_os = "linux") {
        let limit = MAX_MEMORY_BYTES.min(Resource::DATA.get_soft()?);
        Resource::DATA.set(limit, limit)?;
    }
    let content = std::fs::read(arguments.message_path)?;
    let message =
        mail::parse_message(&content, arguments.null_sender, &arguments.output_directory)?;
    println!("{}", serde_json::to_string(&message)?);
    Ok(())
}
