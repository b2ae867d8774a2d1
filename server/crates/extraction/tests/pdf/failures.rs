use estimate::{DocumentContent, FailureReason};
use extraction::{MAX_PAGE_COUNT, extract_pdf_pages, parse_files};

use crate::builder::{build_pdf, build_pdf_with, build_text_pdf, draw_text};

/// One page that reads "Drip edge", encrypted with `qpdf --encrypt USER_PASSWORD owner 256`.
const USER_PASSWORD_PDF: &[u8] = include_bytes!("fixtures/user-password.pdf");
const OWNER_PASSWORD_PDF: &[u8] = include_bytes!("fixtures/owner-password.pdf");

fn assert_failure(bytes: impl Into<Vec<u8>>, failure_reason: FailureReason) {
    assert_eq!(parse_files(vec![bytes.into()]).content, DocumentContent::Failed { failure_reason });
}

#[test]
fn empty_file_is_corrupt() {
    assert_failure([], FailureReason::Corrupt);
}

#[test]
fn truncated_pdf_is_corrupt() {
    let bytes = build_text_pdf("Drip edge");

    assert_failure(&bytes[..bytes.len() - 20], FailureReason::Corrupt);
}

#[test]
fn zero_padding_is_not_truncation() {
    let bytes = [build_text_pdf("Drip edge"), vec![0; 4096]].concat();

    assert!(extract_pdf_pages(bytes, MAX_PAGE_COUNT).is_ok());
}

#[test]
fn user_password_is_reported() {
    assert_failure(USER_PASSWORD_PDF, FailureReason::Password);
}

#[test]
fn owner_password_alone_is_readable() {
    let pages = extract_pdf_pages(OWNER_PASSWORD_PDF.to_vec(), MAX_PAGE_COUNT).unwrap();

    assert_eq!(pages[0].page.words[0].text, "Drip");
}

#[test]
fn document_at_the_page_limit_is_read() {
    assert_eq!(parse_files(vec![build_pdf_with(200, 0, |_| {})]).page_count, 200);
}

#[test]
fn document_above_the_page_limit_is_refused() {
    assert_failure(build_pdf_with(201, 0, |_| {}), FailureReason::TooManyPages);
}

#[test]
fn short_letter_is_not_an_estimate() {
    assert_failure(build_text_pdf("We received your claim."), FailureReason::NotAnEstimate);
}

#[test]
fn outlined_glyphs_with_stray_text_require_ocr() {
    let bytes = build_pdf(|content| {
        content
            .move_to(100.0, 700.0)
            .cubic_to(102.0, 708.0, 104.0, 708.0, 106.0, 700.0)
            .fill_nonzero();
        draw_text(content, 100.0, 20.0, "Page 1");
    });

    assert_failure(bytes, FailureReason::OcrRequired);
}

#[test]
fn image_requires_ocr() {
    assert_failure(b"\x89PNG\r\n\x1a\n", FailureReason::OcrRequired);
}
