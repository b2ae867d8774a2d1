//! Compares the lines that were read with the printed totals.

use rust_decimal::Decimal;

use crate::table::Section;
use crate::{EstimateLine, EstimateSummary, UnreconciledSection};

pub fn are_lines_reconciled(lines: &[EstimateLine], printed_total: Option<Decimal>) -> bool {
    printed_total == Some(sum_counted_lines(lines)) && !lines.iter().any(|line| line.is_unverified)
}

pub fn sum_tax_and_markup(lines: &[EstimateLine]) -> Decimal {
    lines.iter().filter(|line| line.counted_in_total).map(|line| line.tax_and_markup).sum()
}

pub fn sum_counted_lines<'a>(lines: impl IntoIterator<Item = &'a EstimateLine>) -> Decimal {
    sum_lines(lines, |line| line.counted_in_total)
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
    let replacement_cost = summary.replacement_cost_value;
    replacement_cost
        .filter(|&total| total == sum_counted_lines(lines))
        .or(summary.subtotal_before_tax.map(|subtotal| subtotal + sum_tax_and_markup(lines)))
        .or(replacement_cost)
}

pub fn sum_lines<'a>(
    lines: impl IntoIterator<Item = &'a EstimateLine>,
    is_counted: fn(&EstimateLine) -> bool,
) -> Decimal {
    lines.into_iter().filter(|line| is_counted(line)).filter_map(|line| line.total).sum()
}
