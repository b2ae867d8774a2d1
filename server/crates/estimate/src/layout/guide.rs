//! Removes the guide pages that carriers insert, whose sample lines and totals parse cleanly.

use super::margins::find_page_number_row;
use super::{PageRows, Row};
use crate::text::{contains_any, join_words, to_key};

const TITLE_KEYS: &[&str] = &[
    "summaryguide",
    "estimateguide",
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
const MAX_UNTITLED_PAGE_COUNT: usize = 2;

pub fn remove_guide_pages(mut pages: Vec<PageRows>) -> Vec<PageRows> {
    let mut index = 0;
    while index < pages.len() {
        if pages[index].rows.iter().take(MAX_TITLE_ROW_COUNT).any(is_guide_title) {
            let untitled_count = count_untitled_guide_pages(&pages, index);
            pages.drain(index..=index + untitled_count);
        } else {
            index += 1;
        }
    }
    pages
}

fn is_guide_title(row: &Row) -> bool {
    row.split_cells().any(|cell| {
        cell.len() <= MAX_TITLE_WORD_COUNT
            && cell[0].text.starts_with(char::is_uppercase)
            && contains_any(&to_key(&join_words(cell)), TITLE_KEYS)
    })
}

/// The later pages of a guide show samples without the estimate's letterhead or page number.
fn count_untitled_guide_pages(pages: &[PageRows], title_index: usize) -> usize {
    let end_index = pages.len().min(title_index + 1 + MAX_UNTITLED_PAGE_COUNT);
    let other_pages = pages[..title_index].iter().chain(&pages[end_index..]);
    let letterheads: Vec<&str> = other_pages.filter_map(get_letterhead).collect();
    let is_guide_page = |page: &&PageRows| {
        find_page_number_row(page).is_none()
            && get_letterhead(page).is_some_and(|key| !letterheads.contains(&key))
            && page.rows.iter().any(|row| contains_any(&row.key, SAMPLE_KEYS))
    };
    pages[title_index + 1..end_index].iter().take_while(is_guide_page).count()
}

fn get_letterhead<'a>(page: &'a PageRows) -> Option<&'a str> {
    page.rows.first().map(|row| row.key.as_str())
}
