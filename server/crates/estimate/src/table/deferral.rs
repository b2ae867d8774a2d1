//! Identifies the paid-when-incurred lines, which no total includes.

use std::collections::HashSet;

use super::Section;
use crate::layout::PageRows;
use crate::reconciliation::sum_lines;
use crate::text::{contains_any, to_key};
use crate::{EstimateLine, TextSource};

const DEFERRAL_NOTE_KEYS: &[&str] = &["incurred", "paidwhen", "payablewhen"];

/// A scan loses the strike-through of a paid-when-incurred line, and a ruling can imitate one. The
/// section's total shows whether the struck lines, those with a deferral note, or none are excluded.
pub fn resolve_deferred_lines(section: &mut Section) {
    let counting_rules: [fn(&EstimateLine) -> bool; 3] = [
        |line| line.counted_in_total,
        |line| line.counted_in_total && !has_deferral_note(line),
        |_| true,
    ];
    let matching_rule = counting_rules
        .into_iter()
        .find(|&rule| Some(sum_lines(&section.lines, rule)) == section.total);
    for line in &mut section.lines {
        if line.total.is_none_or(|total| total.is_zero()) {
            line.is_paid_when_incurred |= line.total.is_none() && has_deferral_note(line);
        } else if let Some(is_counted) = matching_rule {
            line.counted_in_total = is_counted(line);
            line.is_paid_when_incurred = !line.counted_in_total;
        }
    }
}

/// OCR can lose a struck line entirely, and no total includes it. Its deferral note then follows
/// the counted line above it, before a gap in the numbering.
pub fn mark_lost_deferred_lines(sections: &mut [Section], pages: &[PageRows]) {
    let lines = sections.iter().flat_map(|section| &section.lines);
    let numbers: HashSet<u32> = lines.filter_map(|line| line.line_no.parse().ok()).collect();
    let is_scanned = |page_number| {
        pages.iter().any(|page| page.number == page_number && page.page.source == TextSource::Ocr)
    };
    for line in sections.iter_mut().flat_map(|section| &mut section.lines) {
        line.is_unverified |= is_scanned(line.page_number)
            && line.counted_in_total
            && line.line_no.parse().is_ok_and(|number: u32| !numbers.contains(&(number + 1)))
            && has_deferral_note(line);
    }
}

fn has_deferral_note(line: &EstimateLine) -> bool {
    line.notes.iter().any(|note| contains_any(&to_key(note), DEFERRAL_NOTE_KEYS))
}
