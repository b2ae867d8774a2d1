//! Decides what a document is and assembles the result.

use std::borrow::Cow;

use crate::cover::read_cover;
use crate::layout::{PageRows, Row, group_rows, remove_guide_pages};
use crate::ocr::repair_page;
use crate::reconciliation::{
    are_lines_reconciled, find_line_item_total, find_unreconciled_section,
};
use crate::report::read_report;
use crate::summary::read_summary;
use crate::table::{read_grand_total_roof, read_item_table};
use crate::{DocumentContent, Estimate, FailureReason, Page, RoofBlock, SectionNote};

/// The title of the PDF that this product sends, which insurers attach to their replies.
const SUPPLEMENT_TITLE_KEY: &str = "supplementalestimate";

pub fn parse_document(pages: &[Page]) -> DocumentContent {
    let repaired_pages: Vec<Cow<Page>> = pages.iter().map(repair_page).collect();
    let page_rows = group_pages(&repaired_pages);
    if let Some(estimate) = read_estimate(&page_rows) {
        DocumentContent::Estimate(Box::new(estimate))
    } else if let Some(report) = read_report(&page_rows) {
        DocumentContent::MeasurementReport(Box::new(report))
    } else {
        DocumentContent::Failed { failure_reason: find_failure_reason(pages) }
    }
}

/// Omits guide pages.
pub fn group_pages<'a>(pages: &'a [Cow<Page>]) -> Vec<PageRows<'a>> {
    let page_rows = pages.iter().zip(1..).map(|(page, number)| group_rows(page, number, ..));
    remove_guide_pages(page_rows.collect())
}

fn read_estimate(pages: &[PageRows]) -> Option<Estimate> {
    let table = read_item_table(pages)?;
    let mut estimate = read_cover(pages);
    for section in table.sections {
        estimate.unreconciled_sections.extend(find_unreconciled_section(&section));
        let path = section.path;
        estimate.roofs.extend(section.roof.map(|roof| RoofBlock { section: path.clone(), ..roof }));
        for text in section.notes {
            estimate.section_notes.push(SectionNote { section: path.clone(), text });
        }
        for mut line in section.lines {
            line.section = path.clone();
            estimate.lines.push(line);
        }
    }
    estimate.summary = read_summary(pages, &estimate.lines);
    if is_own_supplement(&estimate, &pages.first()?.rows) {
        return None;
    }
    if estimate.roofs.is_empty() {
        estimate.roofs.extend(read_grand_total_roof(pages, &estimate.lines));
    }
    let total = table.total.or_else(|| find_line_item_total(&estimate.lines, &estimate.summary));
    estimate.summary.line_item_total = total;
    estimate.is_reconciled = are_lines_reconciled(&estimate.lines, total);
    Some(estimate)
}

/// A carrier's revision can have the same title, but it prints a price list or a summary.
fn is_own_supplement(estimate: &Estimate, first_page_rows: &[Row]) -> bool {
    estimate.price_list.is_none()
        && estimate.summary.subtotal_before_tax.is_none()
        && first_page_rows.iter().any(|row| row.key.contains(SUPPLEMENT_TITLE_KEY))
}

fn find_failure_reason(pages: &[Page]) -> FailureReason {
    let has_text = pages.iter().any(|page| !page.words.is_empty());
    if has_text { FailureReason::NotAnEstimate } else { FailureReason::Unreadable }
}
