use std::fs;
use std::process::Command;

use serde_json::{Value, json};

use crate::builder::build_text_pdf;

const TABLE: &str = "
DESCRIPTION         QUANTITY   UNIT PRICE    TAX      RCV
1. Drip edge       100.00 LF         3.00   6.00   306.00
Line Item Totals: BRAMWELL                  6.00   306.00";

fn run_parser(files: &[Vec<u8>]) -> anyhow::Result<Value> {
    let directory = tempfile::tempdir()?;
    let mut command = Command::new(env!("CARGO_BIN_EXE_parse-document"));
    for (index, bytes) in files.iter().enumerate() {
        let path = directory.path().join(index.to_string());
        fs::write(&path, bytes)?;
        command.arg(path);
    }
    let output = command.output()?;
    assert!(output.status.success());
    Ok(serde_json::from_slice(&output.stdout)?)
}

#[test]
fn estimate_is_printed_as_json() {
    let document = run_parser(&[build_text_pdf(TABLE)]).unwrap();

    assert_eq!(document["kind"], "estimate");
    assert_eq!(document["lines"][0]["total"], "306.00");
    assert_eq!(document["is_reconciled"], true);
}

#[test]
fn several_files_are_the_pages_of_one_document() {
    let document =
        run_parser(&[build_text_pdf("Claim Number: 4410-KT"), build_text_pdf(TABLE)]).unwrap();

    assert_eq!(document["claim_number"], "4410-KT");
    assert_eq!(document["lines"][0]["page_number"], 2);
}

#[test]
fn failure_is_printed_with_a_successful_exit_status() {
    let document = run_parser(&[b"not a PDF".to_vec()]).unwrap();

    assert_eq!(document, json!({ "page_count": 0, "kind": "failed", "failure_reason": "corrupt" }));
}
