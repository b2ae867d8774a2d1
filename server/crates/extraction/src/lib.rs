//! Extracts positioned words from a document's files and passes them to the `estimate` parser.

mod ocr;
mod pdf;
mod photo;
mod scan;
mod watchdog;

use estimate::{DocumentContent, FailureReason, Page, ParsedDocument};

pub use ocr::ProgressCallback;
pub use pdf::extract_pdf_pages;
pub use scan::{ExtractedPage, Scan};

pub const MAX_PAGE_COUNT: usize = 200;
pub const MAX_OCR_PAGE_COUNT: usize = 40;

#[derive(Clone, Copy)]
pub enum OcrMode<'a> {
    Disabled,
    Enabled(ProgressCallback<'a>),
}

/// Parses `files` as the consecutive parts of one document.
pub fn parse_files(files: Vec<Vec<u8>>, ocr_mode: OcrMode) -> ParsedDocument {
    extract_pages(files).map_or_else(build_failure, |pages| ParsedDocument {
        page_count: pages.len() as u32,
        content: parse_pages(pages, ocr_mode)
            .unwrap_or_else(|failure_reason| DocumentContent::Failed { failure_reason }),
    })
}

/// The result for a document that could not be opened, whose page count is unknown.
pub fn build_failure(failure_reason: FailureReason) -> ParsedDocument {
    ParsedDocument { page_count: 0, content: DocumentContent::Failed { failure_reason } }
}

fn extract_pages(files: Vec<Vec<u8>>) -> Result<Vec<ExtractedPage>, FailureReason> {
    let mut pages = Vec::new();
    for bytes in files {
        if image::guess_format(&bytes).is_ok() {
            pages.push(photo::extract_photo_page(bytes)?);
        } else {
            pages.extend(extract_pdf_pages(bytes, MAX_PAGE_COUNT.saturating_sub(pages.len()))?);
        }
    }
    Ok(pages)
}

/// Uses OCR only when the embedded text leaves the document incomplete.
fn parse_pages(
    extracted_pages: Vec<ExtractedPage>,
    ocr_mode: OcrMode,
) -> Result<DocumentContent, FailureReason> {
    let (pages, scans): (Vec<Page>, Vec<Option<Scan>>) =
        extracted_pages.into_iter().map(|extracted| (extracted.page, extracted.scan)).unzip();
    let embedded_content = estimate::parse_document(&pages);
    let scan_count = scans.iter().flatten().count();
    if scan_count == 0 || embedded_content.is_complete() {
        return Ok(embedded_content);
    }
    if scan_count > MAX_OCR_PAGE_COUNT {
        return keep_estimate(embedded_content).ok_or(FailureReason::TooManyPages);
    }
    let OcrMode::Enabled(report_progress) = ocr_mode else {
        return Err(FailureReason::OcrRequired);
    };
    if !ocr::is_tesseract_installed() {
        eprintln!("tesseract or its English data is not installed");
        return keep_estimate(embedded_content).ok_or(FailureReason::OcrRequired);
    }
    let content = estimate::parse_document(&ocr::recognize_scans(pages, &scans, report_progress));
    // A scanner's own text layer can be the better reading.
    let is_worse = count_verified_lines(&content) < count_verified_lines(&embedded_content);
    Ok(if is_worse { embedded_content } else { content })
}

fn count_verified_lines(content: &DocumentContent) -> usize {
    let DocumentContent::Estimate(estimate) = content else { return 0 };
    estimate.lines.iter().filter(|line| !line.is_unverified).count()
}

/// An unreconciled estimate can be corrected by hand, so it is more useful than a failure.
fn keep_estimate(content: DocumentContent) -> Option<DocumentContent> {
    matches!(content, DocumentContent::Estimate(_)).then_some(content)
}
