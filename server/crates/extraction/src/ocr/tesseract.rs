//! Runs the `tesseract` executable.

use std::io::{self, Seek, Write};
use std::process::{Command, Stdio};
use std::time::Duration;

use anyhow::{bail, ensure};
use image::DynamicImage;
use image::codecs::png::{CompressionType, FilterType, PngEncoder};
use wait_timeout::ChildExt;

const EXECUTABLE: &str = "tesseract";
const LANGUAGE: &str = "eng";
/// A page of text takes a few seconds.
const RUN_TIMEOUT: Duration = Duration::from_secs(90);

pub fn is_tesseract_installed() -> bool {
    Command::new(EXECUTABLE).arg("--list-langs").output().is_ok_and(|output| {
        String::from_utf8_lossy(&output.stdout).lines().any(|line| line == LANGUAGE)
    })
}

/// Reads `image` as one block of text, which keeps a table's rows whole, and returns TSV.
pub fn recognize_text(image: &DynamicImage) -> anyhow::Result<String> {
    run_tesseract(image, &["-l", LANGUAGE, "--psm", "6", "-c", "tessedit_create_tsv=1"])
}

/// Returns the clockwise quarter turns that make `image` upright, or `None` if it has too little
/// text, which Tesseract reports as an error.
pub fn detect_quarter_turns(image: &DynamicImage) -> Option<usize> {
    let report = run_tesseract(image, &["--psm", "0"]).ok()?;
    let degrees = report.lines().find_map(|line| line.strip_prefix("Rotate: "))?;
    Some(degrees.parse::<usize>().ok()? / 90)
}

/// Input and output are unnamed files: a pipe could block, and a named file would outlive a kill.
fn run_tesseract(image: &DynamicImage, options: &[&str]) -> anyhow::Result<String> {
    let mut png = Vec::new();
    let encoder = PngEncoder::new_with_quality(&mut png, CompressionType::Fast, FilterType::Up);
    image.write_with_encoder(encoder)?;
    let mut input = tempfile::tempfile()?;
    input.write_all(&png)?;
    input.rewind()?;
    let mut output = tempfile::tempfile()?;
    let mut child = Command::new(EXECUTABLE)
        .args(["stdin", "stdout", "--dpi", "300"])
        .args(options)
        // Pages already run in parallel, and OpenMP threads that share cores are far slower.
        .env("OMP_THREAD_LIMIT", "1")
        .stdin(input)
        .stdout(output.try_clone()?)
        .stderr(Stdio::null())
        .spawn()?;
    let Some(status) = child.wait_timeout(RUN_TIMEOUT)? else {
        child.kill()?;
        child.wait()?;
        bail!("{EXECUTABLE} exceeded timeout={RUN_TIMEOUT:?}");
    };
    ensure!(status.success(), "{EXECUTABLE} failed with {status}");
    output.rewind()?;
    Ok(io::read_to_string(output)?)
}
