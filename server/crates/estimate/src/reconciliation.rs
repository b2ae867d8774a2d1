//! Compares the lines that were read with the printed totals.

use std::collections::HashSet;

use rust_decimal::Decimal;

use crate::layout::PageRows;
use crate::table::Section;
use crate::text::{contains_any, to_key};
use crate::{EstimateLine, EstimateSummary, TextSource, UnreconciledSection};

const DEFERRAL_NOTE_KEYS: &[&str] = &["incurred", "paidwhen", "payablewhen"];

pub fn sum_counted_lines(lines: &[EstimateLine]) -> Decimal {
    sum_lines(lines, |line| line.counted_in_total)
}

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

pub fn find_unreconciled_section(section: &Section) -> Option<UnreconciledSection> {
    let printed_total =
        section.total.filter(|&total| total != sum_counted_lines(&section.lines))?;
    let first_page_number =
        section.lines.first().map_or(section.last_page_number, |line| line.page_number);
    let page_numbers = (first_page_number..=section.last_page_number).collect();
    Some(UnreconciledSection { section: section.path.clone(), printed_total, page_numbers })
}

/// Derives the total of a table that prints none from the summary. Section totals cannot serve:
/// they would still agree with the lines when a whole page is missing.
pub fn find_line_item_total(lines: &[EstimateLine], summary: &EstimateSummary) -> Option<Decimal> {
    let counted_lines = lines.iter().filter(|line| line.counted_in_total);
    let tax_and_markup: Decimal = counted_lines.map(|line| line.tax_and_markup).sum();
    let replacement_cost = summary.replacement_cost_value;
    replacement_cost
        .filter(|&total| total == sum_counted_lines(lines))
        .or(summary.subtotal_before_tax.map(|subtotal| subtotal + tax_and_markup))
        .or(replacement_cost)
}

fn sum_lines(lines: &[EstimateLine], is_counted: fn(&EstimateLine) -> bool) -> Decimal {
    lines.iter().filter(|line| is_counted(line)).filter_map(|line| line.total).sum()
}

fn has_deferral_note(line: &EstimateLine) -> bool {
    line.notes.iter().any(|note| contains_any(&to_key(note), DEFERRAL_NOTE_KEYS))
}
