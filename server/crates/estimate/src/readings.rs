//! Combines several OCR readings of a page, keeping what the table's own figures confirm.

use std::borrow::Cow;
use std::collections::BTreeSet;
use std::{mem, slice};

use crate::document::group_pages;
use crate::layout::{PageRows, Row, group_rows, is_same_row};
use crate::ocr::{MIN_TABLE_ROW_AMOUNT_COUNT, repair_page};
use crate::reconciliation::sum_counted_lines;
use crate::table::read_item_table;
use crate::text::has_digit;
use crate::{DocumentContent, Estimate, Page, Word, parse_document};

/// Returns the indexes of the pages where another reading could complete the document.
pub fn find_doubtful_pages(pages: &[Page]) -> BTreeSet<usize> {
    let estimate = match parse_document(pages) {
        content if content.is_complete() => return BTreeSet::new(),
        DocumentContent::Estimate(estimate) => *estimate,
        _ => Estimate::default(),
    };
    let error_page_numbers = locate_errors(&estimate);
    let is_doubtful = |page: &&PageRows| {
        // A table without lines has lost its header. An error without a location can be anywhere.
        let has_lines = estimate.lines.iter().any(|line| line.page_number == page.number);
        error_page_numbers.contains(&page.number)
            || ((!has_lines || error_page_numbers.is_empty()) && page.rows.iter().any(is_table_row))
    };
    let pages: Vec<Cow<Page>> = pages.iter().map(repair_page).collect();
    group_pages(&pages).iter().filter(is_doubtful).map(|page| page.number as usize - 1).collect()
}

/// Copies each number or row of `reading` into `pages[page_index]` if more of the table's checks
/// pass with it. Both readings must have the same coordinates.
pub fn merge_reading(pages: &mut [Page], page_index: usize, reading: &Page) {
    let mut merged: Vec<Cow<Page>> = pages.iter().map(repair_page).collect();
    let reading = repair_page(reading);
    mark_corroborated_words(merged[page_index].to_mut(), &reading);
    let mut best_count = count_passed_checks(&merged);
    for row in group_rows(&reading, 0, ..).rows {
        // Single numbers come first, because each reading can have a different cell wrong.
        let numbers = row.words.iter().filter(|word| has_digit(&word.text)).map(slice::from_ref);
        for words in numbers.chain([row.words.as_slice()]) {
            let Some(candidate) = replace_words(&merged[page_index], words) else { continue };
            let previous = mem::replace(&mut merged[page_index], Cow::Owned(candidate));
            match count_passed_checks(&merged) {
                count if count > best_count => best_count = count,
                _ => merged[page_index] = previous,
            }
        }
    }
    pages[page_index] = merged.swap_remove(page_index).into_owned();
}

fn is_table_row(row: &Row) -> bool {
    row.count_amounts() >= MIN_TABLE_ROW_AMOUNT_COUNT || row.key.contains("itemtotals")
}

/// An unverified line explains its section's difference, so the section's other pages are omitted.
fn locate_errors(estimate: &Estimate) -> Vec<u32> {
    let lines = estimate.lines.iter().filter(|line| line.is_unverified);
    let section_pages = estimate
        .unreconciled_sections
        .iter()
        .filter(|section| !lines.clone().any(|line| line.section == section.section))
        .flat_map(|section| section.page_numbers.clone());
    section_pages.chain(lines.clone().map(|line| line.page_number)).collect()
}

fn mark_corroborated_words(page: &mut Page, reading: &Page) {
    for word in &mut page.words {
        let is_same =
            |other: &Word| other.text == word.text && is_covered_by(word, slice::from_ref(other));
        word.is_corroborated |= reading.words.iter().any(is_same);
    }
}

/// `words` are on one row, from left to right.
fn is_covered_by(word: &Word, words: &[Word]) -> bool {
    words.first().zip(words.last()).is_some_and(|(first, last)| {
        is_same_row(first, word)
            && (first.left..=last.right).contains(&word.left.midpoint(word.right))
    })
}

/// Puts `words` in place of those that they cover. Returns `None` if that changes no text.
fn replace_words(page: &Page, words: &[Word]) -> Option<Page> {
    let is_covered = |word: &&Word| is_covered_by(word, words);
    let covered_texts = page.words.iter().filter(is_covered).map(|word| &word.text);
    if covered_texts.eq(words.iter().map(|word| &word.text)) {
        return None;
    }
    let other_words = page.words.iter().filter(|word| !is_covered(word));
    Some(Page { words: other_words.chain(words).cloned().collect(), ..*page })
}

/// Counts the legible lines, the lines whose arithmetic holds, and the totals that agree.
fn count_passed_checks(pages: &[Cow<Page>]) -> usize {
    let Some(table) = read_item_table(&group_pages(pages)) else { return 0 };
    let sections = table.sections.iter();
    let lines = sections.clone().flat_map(|section| &section.lines);
    let legible_lines = lines.filter(|line| !line.is_unverified);
    let sums = sections.map(|section| (sum_counted_lines(&section.lines), section.total));
    let grand_sum = (sums.clone().map(|(sum, _)| sum).sum(), table.total);
    legible_lines.clone().count()
        + legible_lines.filter(|line| line.total.is_some()).count()
        + sums.chain([grand_sum]).filter(|&(sum, total)| total == Some(sum)).count()
}
