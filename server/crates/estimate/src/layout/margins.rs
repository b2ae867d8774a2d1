//! Removes the page headers and footers that interrupt a table.

use std::collections::HashMap;

use super::{PageRows, Row, iterate_rows};
use crate::TextSource;
use crate::text::{is_digits, to_key};

/// Fractions of the page height. A photo, or a print on larger paper, adds space around the text.
const HEADER_BOTTOM: f32 = 0.2;
const FOOTER_TOP: f32 = 0.7;

/// Removes each page's number, and the leading and trailing rows that are printed at the same
/// height on `min_page_count` pages. A page header ends at the table's header.
pub fn remove_margin_rows(
    pages: &mut [PageRows],
    min_page_count: usize,
    is_table_header: fn(&Row) -> bool,
) {
    let mut baselines_by_key: HashMap<String, Vec<f32>> = HashMap::new();
    for row in iterate_rows(pages) {
        baselines_by_key.entry(row.key.clone()).or_default().push(row.baseline);
    }
    let is_margin_row = |row: &&Row| {
        // Each photo is framed differently.
        let is_level = |baseline: &&f32| {
            row.source == TextSource::Ocr || (**baseline - row.baseline).abs() < row.font_size
        };
        let repeat_count = baselines_by_key[&row.key].iter().filter(is_level).count();
        repeat_count >= min_page_count && row.count_amounts() == 0 && !is_table_header(row)
    };
    let count_margin_rows = |rows: &[Row]| rows.iter().take_while(is_margin_row).count();
    for page in pages {
        remove_page_number(page);
        let footer_rows = page.rows.iter().rev().take_while(|row| is_in_footer(row, page));
        let footer_row_count = footer_rows.take_while(is_margin_row).count();
        page.rows.truncate(page.rows.len() - footer_row_count);
        page.rows.drain(..count_margin_rows(&page.rows));
        page.rows.retain(|row| row.words[0].text != "CONTINUED");
        // Symbility repeats the estimate's name and status below the table's header.
        if let Some(index) =
            page.rows.iter().position(|row| row.words[0].text.starts_with("ESTIMATE:"))
        {
            page.rows.drain(index..index + count_margin_rows(&page.rows[index..]));
        }
    }
}

/// In a footer, also removes the rows below the number, unless one has an amount: the number is
/// then the start of a note, such as `Page 4 of the report`.
fn remove_page_number(page: &mut PageRows) {
    let Some(index) = find_page_number_row(page) else { return };
    let row = page.rows.remove(index);
    if is_in_footer(&row, page) && page.rows[index..].iter().all(|row| row.count_amounts() == 0) {
        page.rows.truncate(index);
    }
}

/// Finds the header or footer row that has a cell such as `Page: 3` or `Page 3 of 6`.
pub fn find_page_number_row(page: &PageRows) -> Option<usize> {
    page.rows.iter().rposition(|row| {
        (is_in_footer(row, page) || row.baseline < HEADER_BOTTOM * page.page.height)
            && row.split_cells().any(|cell| {
                matches!(cell, [label, number, ..] if to_key(&label.text) == "page" && is_digits(&number.text))
            })
    })
}

fn is_in_footer(row: &Row, page: &PageRows) -> bool {
    row.baseline > FOOTER_TOP * page.page.height
}
