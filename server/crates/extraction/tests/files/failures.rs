use estimate::{DocumentContent, FailureReason};
use extraction::{MAX_OCR_PAGE_COUNT, MAX_PAGE_COUNT, extract_pdf_pages};
use image::DynamicImage;
use image::codecs::jpeg::JpegEncoder;

use crate::builder::{TABLE, build_multipage_pdf, build_pdf, build_text_pdf, draw_text};
use crate::images::{build_blank_photo, encode_png, render_page};
use crate::runner::{assert_failure, build_command, parse_files, read_json};

/// One page that reads "Drip edge", encrypted with `qpdf --encrypt USER_PASSWORD owner 256`.
const USER_PASSWORD_PDF: &[u8] = include_bytes!("fixtures/user-password.pdf");
const OWNER_PASSWORD_PDF: &[u8] = include_bytes!("fixtures/owner-password.pdf");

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
fn wrong_offset_of_an_object_is_repaired_on_every_page() {
    let mut bytes = build_multipage_pdf(8, 0, |content| draw_text(content, 100.0, 700.0, "Drip"));
    let find_offset = |header: &[u8]| bytes.windows(7).position(|window| window == header).unwrap();
    // Moves the font and the content stream, which all pages share, by one byte.
    let range = find_offset(b"3 0 obj") - 1..find_offset(b"5 0 obj");
    bytes[range].rotate_left(1);

    let pages = extract_pdf_pages(bytes, MAX_PAGE_COUNT).unwrap();

    assert_eq!(pages.iter().flat_map(|extracted| &extracted.page.words).count(), 8);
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
    assert_eq!(parse_files(&[build_multipage_pdf(200, 0, |_| {})]).page_count, 200);
}

#[test]
fn document_above_the_page_limit_is_refused() {
    assert_failure(build_multipage_pdf(201, 0, |_| {}), FailureReason::TooManyPages);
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

    let document = read_json(build_command().arg("--no-ocr"), &[bytes]);

    assert_eq!(document["failure_reason"], "ocr_required");
}

#[test]
fn scans_above_the_ocr_page_limit_are_refused() {
    let files = vec![build_blank_photo(); MAX_OCR_PAGE_COUNT + 1];

    let content = parse_files(&files).content;

    assert_eq!(content, DocumentContent::Failed { failure_reason: FailureReason::TooManyPages });
}

#[test]
fn image_without_a_header_is_corrupt() {
    assert_failure(b"\x89PNG\r\n\x1a\n", FailureReason::Corrupt);
}

#[test]
fn heic_image_is_corrupt() {
    assert_failure(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", FailureReason::Corrupt);
}

#[test]
fn huge_dimensions_are_refused_from_the_header() {
    let mut jpeg = Vec::new();
    DynamicImage::new_luma8(8, 8).write_with_encoder(JpegEncoder::new(&mut jpeg)).unwrap();
    let frame_index = jpeg.windows(2).position(|marker| marker == [0xFF, 0xC0]).unwrap();

    // The frame header's height and width become 16,191 pixels each.
    jpeg[frame_index + 5..][..4].fill(0x3F);

    assert_failure(jpeg, FailureReason::ImageTooLarge);
}

#[test]
fn blank_pdf_is_unreadable() {
    assert_failure(build_pdf(|_| {}), FailureReason::Unreadable);
}

#[test]
fn blank_photo_is_unreadable() {
    assert_failure(build_blank_photo(), FailureReason::Unreadable);
}

#[test]
fn blurred_photo_is_unreadable() {
    let image = render_page(build_text_pdf(TABLE)).blur(6.0);

    assert_failure(encode_png(&image), FailureReason::Unreadable);
}
