//! Runs `parse-document`. Its limits apply to the process, so each document needs one of its own.

use std::fs;
use std::process::{Command, Output};

use estimate::{DocumentContent, FailureReason, ParsedDocument};
use serde_json::Value;

pub fn build_command() -> Command {
    Command::new(env!("CARGO_BIN_EXE_parse-document"))
}

pub fn run_command(command: &mut Command, files: &[Vec<u8>]) -> Output {
    let directory = tempfile::tempdir().expect("the temporary directory is writable");
    for (index, bytes) in files.iter().enumerate() {
        let path = directory.path().join(index.to_string());
        fs::write(&path, bytes).expect("the temporary directory is writable");
        command.arg(path);
    }
    let output = command.output().expect("parse-document is built");
    assert!(output.status.success(), "{output:?}");
    output
}

pub fn read_json(command: &mut Command, files: &[Vec<u8>]) -> Value {
    serde_json::from_slice(&run_command(command, files).stdout).expect("stdout is JSON")
}

pub fn parse_files(files: &[Vec<u8>]) -> ParsedDocument {
    serde_json::from_value(read_json(&mut build_command(), files)).expect("stdout is a document")
}

#[track_caller]
pub fn assert_failure(file: impl Into<Vec<u8>>, failure_reason: FailureReason) {
    assert_eq!(parse_files(&[file.into()]).content, DocumentContent::Failed { failure_reason });
}
