use serde_json::json;

use crate::builder::{TABLE, build_text_pdf};
use crate::images::{build_blank_photo, encode_png, render_page};
use crate::runner::{build_command, read_json, run_command};

#[test]
fn estimate_is_printed_as_json() {
    let document = read_json(&mut build_command(), &[build_text_pdf(TABLE)]);

    assert_eq!(document["kind"], "estimate");
    assert_eq!(document["lines"][0]["total"], "306.00");
    assert_eq!(document["is_reconciled"], true);
}

#[test]
fn several_files_are_the_pages_of_one_document() {
    let document = read_json(
        &mut build_command(),
        &[build_text_pdf("Claim Number: 4410-KT"), build_text_pdf(TABLE)],
    );

    assert_eq!(document["claim_number"], "4410-KT");
    assert_eq!(document["lines"][0]["page_number"], 2);
}

#[test]
fn failure_is_printed_with_a_successful_exit_status() {
    let document = read_json(&mut build_command(), &[b"not a PDF".to_vec()]);

    assert_eq!(document, json!({ "page_count": 0, "kind": "failed", "failure_reason": "corrupt" }));
}

#[test]
fn ocr_prints_its_progress() {
    let files =
        [build_text_pdf("Claim Number: 4410-KT"), encode_png(&render_page(build_text_pdf(TABLE)))];

    let output = run_command(&mut build_command(), &files);

    assert_eq!(String::from_utf8_lossy(&output.stderr), "progress 0 1\nprogress 1 1\n");
}

#[test]
fn photo_requires_ocr_when_it_is_disabled() {
    let document = read_json(build_command().arg("--no-ocr"), &[build_blank_photo()]);

    assert_eq!(document["failure_reason"], "ocr_required");
}

#[test]
fn photo_after_a_reconciled_table_needs_no_ocr() {
    let files = [build_text_pdf(TABLE), build_blank_photo()];

    let document = read_json(build_command().arg("--no-ocr"), &files);

    assert_eq!(document["is_reconciled"], true);
}

#[test]
fn photo_requires_ocr_when_tesseract_is_missing() {
    let document = read_json(build_command().env("PATH", ""), &[build_blank_photo()]);

    assert_eq!(document["failure_reason"], "ocr_required");
}

#[test]
fn unreconciled_text_is_kept_when_tesseract_is_missing() {
    let files = [build_text_pdf(&TABLE.replace("Line Item Totals:", "")), build_blank_photo()];

    let document = read_json(build_command().env("PATH", ""), &files);

    assert_eq!(document["is_reconciled"], false);
}
