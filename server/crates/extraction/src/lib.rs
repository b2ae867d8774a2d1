//! Extracts positioned words from a document's files and passes them to the `estimate` parser.

mod device;
mod pdf;
mod words;

use estimate::{DocumentContent, FailureReason, Page, ParsedDocument};

pub use pdf::{ExtractedPage, extract_pdf_pages};

pub const MAX_PAGE_COUNT: usize = 200;

/// Parses `files` as the consecutive parts of one document.
pub fn parse_files(files: Vec<Vec<u8>>) -> ParsedDocument {
    extract_pages(files).map_or_else(build_failure, parse_pages)
}

/// The result for a document that could not be opened, whose page count is unknown.
pub fn build_failure(failure_reason: FailureReason) -> ParsedDocument {
    ParsedDocument { page_count: 0, content: DocumentContent::Failed { failure_reason } }
}

fn extract_pages(files: Vec<Vec<u8>>) -> Result<Vec<ExtractedPage>, FailureReason> {
    let mut pages = Vec::new();
    for bytes in files {
        if image::guess_format(&bytes).is_ok() {
            return Err(FailureReason::OcrRequired);
        }
        pages.extend(extract_pdf_pages(bytes, MAX_PAGE_COUNT - pages.len())?);
    }
    Ok(pages)
}

fn parse_pages(extracted_pages: Vec<ExtractedPage>) -> ParsedDocument {
    let needs_ocr = extracted_pages.iter().any(|extracted| extracted.needs_ocr);
    let pages: Vec<Page> = extracted_pages.into_iter().map(|extracted| extracted.page).collect();
    let content = match estimate::parse_document(&pages) {
        DocumentContent::Failed { .. } if needs_ocr => {
            DocumentContent::Failed { failure_reason: FailureReason::OcrRequired }
        }
        content => content,
    };
    ParsedDocument { page_count: pages.len() as u32, content }
}
