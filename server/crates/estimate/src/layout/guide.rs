//! Removes the guide pages that carriers insert, whose sample lines and totals parse cleanly.

use super::margins::find_page_number_row;
use super::{PageRows, Row, find_median};
use crate::text::{contains_any, join_words, to_key};

const TITLE_KEYS: &[&str] = &[
    "summaryguide",
    "estimateguide",
    "guideexample",
    "guidetoreading",
    "guidetounderstanding",
    "guidetoyourestimate",
    "howtoreadyour",
    "understandingyourestimate",
    "understandingyourpropertyestimate",
];
const SAMPLE_KEYS: &[&str] =
    &["sample", "guide", "johnsmith", "johndoe", "quantity", "lineitemtotal"];
const MAX_TITLE_WORD_COUNT: usize = 10;
const MAX_TITLE_ROW_COUNT: usize = 10;
const MIN_TITLE_SIZE_RATIO: f32 = 1.5;
const MAX_UNTITLED_PAGE_COUNT: usize = 2;

pub fn remove_guide_pages(mut pages: Vec<PageRows>) -> Vec<PageRows> {
    let mut index = 0;
    while index < pages.len() {
        if has_guide_title(&pages[index].rows) {
            let untitled_count = count_untitled_guide_pages(&pages, index);
            pages.drain(index..=index + untitled_count);
        } else {
            index += 1;
        }
    }
    pages
}

/// A title is near the top of its page, or larger than the rest of it.
fn has_guide_title(rows: &[Row]) -> bool {
    let body_font_size = find_median(rows.iter().map(|row| row.font_size)).unwrap_or_default();
    rows.iter().enumerate().any(|(index, row)| {
        (index < MAX_TITLE_ROW_COUNT || row.font_size >= MIN_TITLE_SIZE_RATIO * body_font_size)
            && is_guide_title(row)
    })
}

fn is_guide_title(row: &Row) -> bool {
    row.split_cells().any(|cell| {
        cell.len() <= MAX_TITLE_WORD_COUNT
            && cell[0].text.starts_with(char::is_uppercase)
            && contains_any(&to_key(&join_words(cell)), TITLE_KEYS)
    })
}

/// The later pages of a guide show samples without the estimate's letterhead or page number. The
/// estimate's cover can lack both too, but it has the price list.
fn count_untitled_guide_pages(pages: &[PageRows], title_index: usize) -> usize {
    let end_index = pages.len().min(title_index + 1 + MAX_UNTITLED_PAGE_COUNT);
    let mut other_pages = pages[..title_index].iter().chain(&pages[end_index..]);
    let letterheads: Vec<&str> = other_pages.clone().filter_map(get_letterhead).collect();
    let is_estimate_page = |page: &PageRows| {
        find_page_number_row(page).is_some()
            || get_letterhead(page).is_some_and(|key| letterheads.contains(&key))
            || page.contains_any(&["pricelist"])
    };
    let candidates = &pages[title_index + 1..end_index];
    let unmarked_count = candidates.iter().take_while(|page| !is_estimate_page(page)).count();
    let (unmarked, marked) = candidates.split_at(unmarked_count);
    // A document's only table is never a sample.
    let has_table = |page: &PageRows| page.contains_any(&["quantity", "qty"]);
    if !other_pages.any(has_table) && !marked.iter().any(has_table) {
        return 0;
    }
    unmarked.iter().take_while(|page| page.contains_any(SAMPLE_KEYS)).count()
}

fn get_letterhead<'a>(page: &'a PageRows) -> Option<&'a str> {
    page.rows.first().map(|row| row.key.as_str())
}
