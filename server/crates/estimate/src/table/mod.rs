//! Reads the item tables: lines, notes, sections, roof blocks and printed totals.

mod amounts;
mod deferral;
mod description;
mod header;
mod illegible;
mod item;
mod quantity;
mod reader;
mod roof;
mod sections;
mod totals;
mod verification;

use std::cmp::Reverse;
use std::collections::HashSet;

use rust_decimal::Decimal;

use crate::layout::{MIN_STAMP_SIZE_RATIO, PageRows, find_median, group_rows, remove_margin_rows};
use deferral::{mark_lost_deferred_lines, resolve_deferred_lines};
use header::is_header_row;
pub use header::{find_headers, iterate_title_keys};
use reader::TableReader;
pub use roof::read_grand_total_roof;
pub use sections::Section;

/// Sketch labels are 6 points high beside tables of 8 to 10 points.
const MIN_TEXT_TO_HEADER_SIZE_RATIO: f32 = 0.78;

/// The sections up to one grand total.
pub struct ItemTable {
    pub sections: Vec<Section>,
    pub total: Option<Decimal>,
}

impl ItemTable {
    fn collect_line_numbers(&self) -> HashSet<&str> {
        let lines = self.sections.iter().flat_map(|section| &section.lines);
        lines.map(|line| line.line_no.as_str()).filter(|number| !number.is_empty()).collect()
    }

    fn has_section_total(&self) -> bool {
        self.sections.iter().any(|section| section.total.is_some() && !section.lines.is_empty())
    }

    /// An invoice has the same columns, but neither line numbers nor section totals.
    fn is_estimate(&self) -> bool {
        !self.collect_line_numbers().is_empty() || self.has_section_total()
    }
}

/// Returns `None` when the document has no estimate lines.
pub fn read_item_table(pages: &[PageRows]) -> Option<ItemTable> {
    let pages = select_body_text(pages)?;
    let mut reader = TableReader::default();
    for page in &pages {
        reader.read_page(&page.rows);
    }
    let mut table = merge_tables(reader.into_tables())?;
    sections::make_paths_unique(&mut table.sections);
    table.sections.iter_mut().for_each(resolve_deferred_lines);
    mark_lost_deferred_lines(&mut table.sections, &pages);
    Some(table)
}

/// Groups the rows again, without sketch labels, stamps, page headers and footers.
fn select_body_text<'a>(pages: &[PageRows<'a>]) -> Option<Vec<PageRows<'a>>> {
    let header_font_sizes: Vec<f32> = pages
        .iter()
        .filter_map(|page| find_headers(&page.rows).first().map(|(_, header)| header.font_size))
        .collect();
    let table_page_count = header_font_sizes.len();
    let font_size = find_median(header_font_sizes.into_iter())?;
    let min_size = font_size * MIN_TEXT_TO_HEADER_SIZE_RATIO;
    let max_size = font_size * MIN_STAMP_SIZE_RATIO;
    let mut pages: Vec<PageRows> =
        pages.iter().map(|page| group_rows(page.page, page.number, min_size..max_size)).collect();
    remove_margin_rows(&mut pages, table_page_count.div_ceil(2).max(2), is_header_row);
    Some(pages)
}

/// Keeps the longest table and its other coverages, which have totals and line numbers of their
/// own. Any other table is a sample, a recap or another version.
fn merge_tables(tables: Vec<ItemTable>) -> Option<ItemTable> {
    let mut tables: Vec<_> =
        tables.into_iter().filter(ItemTable::is_estimate).enumerate().collect();
    tables.sort_by_key(|(_, table)| Reverse(table.collect_line_numbers().len()));
    let mut selected: Vec<(usize, ItemTable)> = Vec::new();
    for (index, table) in tables {
        let numbers = table.collect_line_numbers();
        let is_distinct = |other: &ItemTable| {
            (table.total.is_some() || table.has_section_total())
                && !numbers.is_empty()
                && numbers.is_disjoint(&other.collect_line_numbers())
        };
        if selected.iter().all(|(_, other)| is_distinct(other)) {
            selected.push((index, table));
        }
    }
    selected.sort_by_key(|&(index, _)| index);
    selected.into_iter().map(|(_, table)| table).reduce(|mut merged, table| {
        merged.sections.extend(table.sections);
        merged.total = merged.total.zip(table.total).map(|(first, second)| first + second);
        merged
    })
}
