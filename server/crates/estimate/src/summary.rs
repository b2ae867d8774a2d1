//! Reads the summary amounts and sums them over coverages.

use std::collections::HashSet;
use std::mem;

use rust_decimal::Decimal;

use crate::layout::{MIN_STAMP_SIZE_RATIO, PageRows, Row, iterate_rows};
use crate::number::{parse_amount, sum_amounts};
use crate::reconciliation::{sum_counted_lines, sum_tax_and_markup};
use crate::text::{contains_any, starts_with_any, to_key};
use crate::{EstimateLine, EstimateSummary};

/// Of one version of an estimate. A policy has fewer.
const MAX_COVERAGE_COUNT: usize = 10;
/// The first label of an Xactimate summary and of a payment worksheet.
const COVERAGE_START_LABELS: &[&str] = &["lineitemtotal", "estimatetotal"];
const SYMBILITY_COST_LABELS: &[&str] = &[
    "totalmaterials",
    "totallabor",
    "totalequipment",
    "totalmarketconditions",
    "totalsubcontractors",
];

#[derive(PartialEq)]
struct Entry {
    /// Lowercase letters only, so that rates and limits do not affect it.
    label: String,
    amount: Decimal,
}

struct Coverage<'a> {
    title: &'a str,
    entries: Vec<Entry>,
}

/// Leaves `line_item_total` empty: it belongs to the item table.
pub fn read_summary(pages: &[PageRows], lines: &[EstimateLine]) -> EstimateSummary {
    let entries: Vec<Entry> = iterate_rows(pages).flat_map(read_entries).collect();
    let coverages = collect_coverages(pages);
    let mut summary = if coverages.is_empty() {
        read_symbility_summary(&entries)
    } else {
        sum_coverages(select_version(&coverages, lines))
    };
    summary.deductible =
        summary.deductible.or_else(|| find_deduction(&entries, |label| label == "deductible"));
    summary
}

/// A row can hold several entries side by side. Of consecutive amounts, the last is the value:
/// `Overhead @ 10.0% x 6,105.10   610.51`.
fn read_entries(row: &Row) -> Vec<Entry> {
    let mut entries: Vec<Entry> = Vec::new();
    let mut label = String::new();
    let max_font_size = MIN_STAMP_SIZE_RATIO * row.font_size;
    for cell in row.split_cells() {
        for word in cell.iter().filter(|word| word.font_size < max_font_size) {
            label.extend(to_key(&word.text).chars().filter(char::is_ascii_alphabetic));
        }
        let Some(amount) = cell.last().and_then(|word| parse_amount(&word.text)) else { continue };
        match entries.last_mut() {
            Some(entry) if label.is_empty() => entry.amount = amount,
            _ => entries.push(Entry { label: mem::take(&mut label), amount }),
        }
    }
    entries
}

/// Omits recaps, paid-when-incurred summaries and repeated copies of a summary.
fn collect_coverages<'a>(pages: &'a [PageRows]) -> Vec<Coverage<'a>> {
    let rows: Vec<&Row> = iterate_rows(pages).collect();
    let is_start = |row: &Row| {
        starts_with_any(&row.key, COVERAGE_START_LABELS)
            && read_entries(row)
                .first()
                .is_some_and(|entry| COVERAGE_START_LABELS.contains(&entry.label.as_str()))
    };
    let mut coverages = Vec::new();
    for index in (0..rows.len()).filter(|&index| is_start(rows[index])) {
        let title = rows[..index].last().map_or("", |row| row.key.as_str());
        let other_rows = rows[index + 1..]
            .iter()
            .take_while(|row| !is_start(row) && !row.key.starts_with("recap"));
        let entries = [&rows[index]]
            .into_iter()
            .chain(other_rows)
            .flat_map(|row| read_entries(row))
            .collect();
        let coverage = Coverage { title, entries };
        let is_copy = |other: &Coverage| {
            other.title == title && other.entries.first() == coverage.entries.first()
        };
        if !title.ends_with("incurred") && !coverages.iter().any(is_copy) {
            coverages.push(coverage);
        }
    }
    coverages
}

/// A file with two versions of an estimate repeats a coverage's title. Only the adjacent coverages
/// that add up to `lines` then belong to the version that was read.
fn select_version<'a>(coverages: &'a [Coverage<'a>], lines: &[EstimateLine]) -> &'a [Coverage<'a>] {
    let titles: HashSet<&str> = coverages.iter().map(|coverage| coverage.title).collect();
    if titles.len() == coverages.len() {
        return coverages;
    }
    let total = sum_counted_lines(lines);
    let matches_lines = |candidates: &&[Coverage]| {
        let summary = sum_coverages(candidates);
        summary.replacement_cost_value == Some(total)
            || summary.subtotal_before_tax == Some(total - sum_tax_and_markup(lines))
    };
    (1..=MAX_COVERAGE_COUNT)
        .rev()
        .flat_map(|count| coverages.windows(count))
        .find(matches_lines)
        .unwrap_or(coverages)
}

fn sum_coverages(coverages: &[Coverage]) -> EstimateSummary {
    let sum_field = |read: fn(&[Entry]) -> Option<Decimal>| {
        sum_amounts(coverages.iter().filter_map(|coverage| read(&coverage.entries)))
    };
    EstimateSummary {
        line_item_total: None,
        subtotal_before_tax: sum_field(|entries| entries.first().map(|entry| entry.amount)),
        overhead_and_profit: sum_field(sum_overhead_and_profit),
        replacement_cost_value: sum_field(|entries| find_amount(entries, is_replacement_cost)),
        deductible: sum_field(|entries| {
            find_deduction(entries, |label| {
                label.starts_with("less") && label.contains("deductible")
            })
        }),
        recoverable_depreciation: sum_field(|entries| {
            find_deduction(entries, |label| {
                [
                    "totalrecoverabledepreciation",
                    "replacementcostbenefits",
                    "estimatedtotalrcbenefits",
                ]
                .contains(&label)
            })
        }),
    }
}

/// Symbility prints one summary: costs by kind, their total, and then each coverage's deductions.
fn read_symbility_summary(entries: &[Entry]) -> EstimateSummary {
    let is_cost = |label: &str| SYMBILITY_COST_LABELS.contains(&label);
    let entries = &entries[entries.iter().position(|entry| is_cost(&entry.label)).unwrap_or(0)..];
    let sum_deductions = |is_match: fn(&str) -> bool| {
        let deductions = entries
            .iter()
            .filter(|entry| entry.amount.is_sign_negative() && is_match(&entry.label));
        sum_amounts(deductions.map(|entry| entry.amount.abs()))
    };
    let costs = entries.iter().take_while(|entry| is_cost(&entry.label));
    EstimateSummary {
        line_item_total: None,
        subtotal_before_tax: sum_amounts(costs.map(|entry| entry.amount)),
        overhead_and_profit: sum_overhead_and_profit(entries),
        replacement_cost_value: find_amount(entries, is_replacement_cost),
        deductible: sum_deductions(|label| {
            label.contains("deductible") && !label.contains("after")
        }),
        recoverable_depreciation: find_deduction(entries, |label| {
            label == "totalnetrecoverabledepreciation"
        })
        .or_else(|| sum_deductions(|label| label.starts_with("lessrecoverabledepreciation"))),
    }
}

/// Below the replacement cost, the same words label the markup on depreciation.
fn sum_overhead_and_profit(entries: &[Entry]) -> Option<Decimal> {
    let end_index = entries.iter().position(|entry| is_replacement_cost(&entry.label))?;
    let is_markup = |label: &str| {
        contains_any(label, &["overhead", "profit"]) || ["op", "totalop"].contains(&label)
    };
    sum_amounts(
        entries[..end_index]
            .iter()
            .filter(|entry| is_markup(&entry.label))
            .map(|entry| entry.amount),
    )
}

fn is_replacement_cost(label: &str) -> bool {
    label == "replacementcost" || label.starts_with("replacementcostvalue")
}

fn find_amount(entries: &[Entry], is_match: fn(&str) -> bool) -> Option<Decimal> {
    entries.iter().find(|entry| is_match(&entry.label)).map(|entry| entry.amount)
}

/// Deductions are printed in parentheses, with a minus sign or with neither.
fn find_deduction(entries: &[Entry], is_match: fn(&str) -> bool) -> Option<Decimal> {
    find_amount(entries, is_match).map(|amount| amount.abs())
}
