//! Walks a document's rows. Text is held back until the next quantity row or total shows whether it
//! is a description, a wrapped description or a note.

use std::mem;

use super::ItemTable;
use super::description::{DescriptionParts, locate_description, parse_line_number};
use super::header::{Header, find_headers};
use super::illegible::{build_illegible_line, is_misread_item, starts_illegible_line};
use super::item::Item;
use super::quantity::{QuantityRow, parse_damaged_row, parse_quantity_row};
use super::sections::SectionBuilder;
use super::totals::{TotalLabel, TotalRow, parse_total_row};
use crate::layout::{Row, join_paragraphs};
use crate::{TextSource, Word};

#[derive(Default)]
pub struct TableReader<'a> {
    header: Option<Header>,
    /// True from a header to the total that ends its table.
    is_table_open: bool,
    last_line_number: Option<u32>,
    item: Option<Item<'a>>,
    text_rows: Vec<&'a Row>,
    sections: SectionBuilder<'a>,
    tables: Vec<ItemTable>,
}

impl<'a> TableReader<'a> {
    pub fn read_page(&mut self, rows: &'a [Row]) {
        let headers = find_headers(rows);
        let find_start =
            |index: usize| headers.get(index).map_or(rows.len(), |(range, _)| range.start);
        let top_rows = &rows[..find_start(0)];
        if !self.is_table_open || self.continues_table(top_rows) {
            self.read_rows(top_rows);
        }
        for (index, (range, header)) in headers.iter().enumerate() {
            if header.has_inline_headings() && !self.is_table_open {
                self.sections.clear_leading_rows();
            }
            self.header = Some(*header);
            self.is_table_open = true;
            self.read_rows(&rows[range.end..find_start(index + 1)]);
        }
    }

    pub fn into_tables(mut self) -> Vec<ItemTable> {
        self.flush_text();
        self.tables.push(ItemTable { sections: self.sections.into_sections(), total: None });
        self.tables
    }

    /// Rows without a header above them are a letterhead, a sketch or photo captions, unless they
    /// include amounts of the open table.
    fn continues_table(&self, rows: &[Row]) -> bool {
        let Some(header) = &self.header else { return false };
        (0..rows.len()).any(|index| {
            is_priced_row(&rows[index], header)
                || parse_total_row(&rows[index..], header, false).is_some()
        })
    }

    /// Whether `rows` start with a numbered, priced item, which opens a table whose header is lost.
    fn starts_with_item(&self, rows: &[Row]) -> bool {
        let Some(header) = &self.header else { return false };
        parse_line_number(&rows[0].words).is_some_and(|number| number.has_period)
            && rows.iter().take(2).any(|row| is_priced_row(row, header))
    }

    fn read_rows(&mut self, mut rows: &'a [Row]) {
        while let Some(row) = rows.first() {
            self.is_table_open = self.is_table_open || self.starts_with_item(rows);
            let total =
                self.header.and_then(|header| parse_total_row(rows, &header, self.is_table_open));
            rows = &rows[total.as_ref().map_or(1, |total| total.row_count)..];
            match (total, self.header) {
                (Some(total), _) => self.read_total(total, row.page_number),
                (None, Some(header)) if self.is_table_open => self.read_table_row(row, header),
                (None, _) => self.sections.add_leading_row(row),
            }
        }
    }

    fn read_table_row(&mut self, row: &'a Row, header: Header) {
        let cells = parse_quantity_row(row, &header).or_else(|| parse_damaged_row(row, &header));
        if let Some(item) = cells.and_then(|cells| self.start_item(cells, header)) {
            self.flush_text();
            let number = parse_line_number(&item.words).map(|number| number.value);
            self.last_line_number = number.or(self.last_line_number);
            // In a photo taken at an angle, the columns drift away from their titles.
            if row.source == TextSource::Ocr && item.cells.amounts.is_verified {
                self.header = item.cells.amounts.total_span.map(|total| Header { total, ..header });
            }
            self.item = Some(item);
        } else if row.left() < header.total.left {
            // Rows further right are the condition and depreciation cells of the item above.
            self.text_rows.push(row);
        }
    }

    /// Removes the item's description from the held text.
    fn start_item(&mut self, cells: QuantityRow<'a>, header: Header) -> Option<Item<'a>> {
        let DescriptionParts { start_index, own_words } =
            locate_description(&self.text_rows, cells.leading_words, &header)?;
        let rows_above = &self.text_rows[start_index..];
        let page_number = rows_above.first().unwrap_or(&cells.row).page_number;
        let words: Vec<Word> =
            rows_above.iter().flat_map(|row| &row.words).chain(own_words).cloned().collect();

        // Among numbered lines, a row without a number is a note, unless OCR lost the number.
        let is_numbered = parse_line_number(&words).is_some();
        let can_omit_number =
            self.last_line_number.is_none() || cells.row.source == TextSource::Ocr;
        let is_item = is_numbered
            || (can_omit_number && cells.amounts.is_verified)
            || is_misread_item(&cells, &header);
        if !is_item {
            return None;
        }
        self.text_rows.truncate(start_index);
        Some(Item { words, page_number, cells, header, can_wrap: !own_words.is_empty() })
    }

    fn flush_text(&mut self) {
        let mut rows = mem::take(&mut self.text_rows);
        let previous_number = self.last_line_number.unwrap_or(0);
        let starts_line = |row: &&Row| starts_illegible_line(row, previous_number);
        let illegible_rows =
            rows.split_off(rows.iter().position(starts_line).unwrap_or(rows.len()));
        self.attach_text(rows);
        let row_groups = illegible_rows.chunk_by(|_, row| !starts_line(row));
        self.sections.current.lines.extend(row_groups.filter_map(build_illegible_line));
    }

    /// Attaches `rows` to the latest item, or to the section if it has no item yet.
    fn attach_text(&mut self, rows: Vec<&'a Row>) {
        if let Some(item) = self.item.take() {
            self.sections.current.lines.push(item.into_line(&rows));
            return;
        }
        self.sections.current.notes.extend(join_paragraphs(&rows));
        if self.header.is_some_and(|header| header.has_inline_headings()) {
            rows.into_iter().for_each(|row| self.sections.add_leading_row(row));
        }
    }

    fn read_total(&mut self, total: TotalRow, page_number: u32) {
        self.flush_text();
        self.sections.current.last_page_number = page_number;
        let amount = total.amount;
        match &total.label {
            TotalLabel::Room(name) => self.sections.close_leaf(name, amount),
            TotalLabel::Area(name) if self.is_table_open => self.sections.close_leaf(name, amount),
            TotalLabel::Subtotal(name) if self.sections.is_leaf(name) => {
                self.sections.close_leaf(name, amount)
            }
            TotalLabel::Area(name) | TotalLabel::Subtotal(name) => self.sections.close_parent(name),
            TotalLabel::Grand => {
                let sections = mem::take(&mut self.sections).into_sections();
                self.tables.push(ItemTable { sections, total: amount });
                self.header = None;
            }
        }
        self.is_table_open = matches!(total.label, TotalLabel::Subtotal(_));
    }
}

fn is_priced_row(row: &Row, header: &Header) -> bool {
    parse_quantity_row(row, header)
        .is_some_and(|cells| cells.amounts.is_verified && !cells.quantity.is_zero())
}
