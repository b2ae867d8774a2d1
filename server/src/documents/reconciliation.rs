//! Compares an estimate's current lines with its printed totals.

use std::collections::BTreeSet;

use estimate::{
    Estimate, EstimateLine, UnreconciledSection, are_lines_reconciled, sum_counted_lines,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::queries::DocumentRow;

/// About one page of lines. A longer gap in the numbering is more likely a misread number.
const MAX_LINE_NUMBER_GAP: usize = 25;

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReconciliationStatus {
    Reconciled,
    /// The contractor confirmed lines that do not reconcile.
    Confirmed,
    /// Only sections other than the roof are in doubt.
    RoofReconciled,
    InDoubt,
}

#[derive(Serialize, ToSchema)]
pub struct Reconciliation {
    status: ReconciliationStatus,
    line_count: usize,
    /// The sum of the lines that the carrier counts in its total.
    line_total: Decimal,
    #[schema(required)]
    printed_total: Option<Decimal>,
    doubtful_page_numbers: BTreeSet<u32>,
    /// Gaps in the numbering. Carriers leave some too, so a reconciled estimate lists none.
    missing_line_numbers: Vec<u32>,
}

impl Reconciliation {
    pub fn new(estimate: &Estimate, document: &DocumentRow) -> Self {
        let section_pages =
            estimate.unreconciled_sections.iter().flat_map(|section| section.page_numbers.clone());
        let line_pages =
            estimate.lines.iter().filter(|line| line.is_unverified).map(|line| line.page_number);
        Self {
            status: get_status(estimate, document),
            line_count: estimate.lines.len(),
            line_total: sum_counted_lines(&estimate.lines),
            printed_total: estimate.summary.line_item_total,
            doubtful_page_numbers: section_pages.chain(line_pages).collect(),
            missing_line_numbers: find_missing_line_numbers(estimate),
        }
    }

    pub fn is_trusted(&self) -> bool {
        self.status != ReconciliationStatus::InDoubt
    }
}

/// Gives the parsed `estimate` its current `lines`, and reconciles it again.
pub fn replace_lines(mut estimate: Estimate, lines: Vec<EstimateLine>) -> Estimate {
    let is_reconciled = are_lines_reconciled(&lines, estimate.summary.line_item_total);
    estimate
        .unreconciled_sections
        .retain(|section| !is_reconciled && !calculate_shortfall(section, &lines).is_zero());
    Estimate { lines, is_reconciled, ..estimate }
}

/// Reads `3a` as 3.
pub fn parse_line_number(line: &EstimateLine) -> Option<u32> {
    line.line_no.trim_end_matches(char::is_alphabetic).parse().ok()
}

fn get_status(estimate: &Estimate, document: &DocumentRow) -> ReconciliationStatus {
    if estimate.is_reconciled {
        ReconciliationStatus::Reconciled
    } else if document.are_lines_confirmed {
        ReconciliationStatus::Confirmed
    } else if is_roof_reconciled(estimate, document.has_corrections) {
        ReconciliationStatus::RoofReconciled
    } else {
        ReconciliationStatus::InDoubt
    }
}

fn is_roof_reconciled(estimate: &Estimate, has_corrections: bool) -> bool {
    let Estimate { lines, roofs, summary, unreconciled_sections, .. } = estimate;
    let is_roof = |section: &[String]| {
        roofs.iter().any(|roof| section.starts_with(&roof.section))
            || section.iter().any(|heading| heading.to_lowercase().contains("roof"))
    };
    if !lines.iter().any(|line| is_roof(&line.section))
        || lines.iter().any(|line| line.is_unverified && is_roof(&line.section))
        || unreconciled_sections.iter().any(|unreconciled| is_roof(&unreconciled.section))
    {
        return false;
    }
    // The parser cannot check a last section whose total is on a missing page, and its check does
    // not cover later corrections.
    let is_checked_by_parser =
        !has_corrections && lines.last().is_some_and(|line| !is_roof(&line.section));
    let other_shortfall: Decimal =
        unreconciled_sections.iter().map(|section| calculate_shortfall(section, lines)).sum();
    is_checked_by_parser
        || summary.line_item_total == Some(sum_counted_lines(lines) + other_shortfall)
}

fn calculate_shortfall(unreconciled: &UnreconciledSection, lines: &[EstimateLine]) -> Decimal {
    let section_lines = lines.iter().filter(|line| line.section == unreconciled.section);
    unreconciled.printed_total - sum_counted_lines(section_lines)
}

fn find_missing_line_numbers(estimate: &Estimate) -> Vec<u32> {
    if estimate.is_reconciled {
        return Vec::new();
    }
    let mut numbers: Vec<u32> =
        estimate.lines.iter().filter_map(parse_line_number).chain([0]).collect();
    numbers.sort_unstable();
    let gaps = numbers.windows(2).map(|pair| pair[0].saturating_add(1)..pair[1]);
    gaps.filter(|gap| gap.len() <= MAX_LINE_NUMBER_GAP).flatten().collect()
}
