//! Walks a document's rows. Text is held back until the next quantity row or total shows whether it
//! is a description, a wrapped description or a note.

use std::mem;

use super::ItemTable;
use super::header::{Header, Pricing, find_headers};
use super::item::{
    build_line, clip_to_description, find_continuation, find_description_start, is_description,
    parse_line_number,
};
use super::quantity::{QuantityRow, parse_quantity_row};
use super::sections::SectionBuilder;
use super::totals::{TotalLabel, TotalRow, parse_total_row};
use crate::layout::Row;
use crate::text::join_words;
use crate::{TextSource, Word};

/// The latest item, whose description can still wrap.
struct OpenItem<'a> {
    words: Vec<Word>,
    page_number: u32,
    cells: QuantityRow<'a>,
    header: Header,
}

#[derive(Default)]
pub struct TableReader<'a> {
    header: Option<Header>,
    /// True from a header to the total that ends its table.
    is_table_open: bool,
    has_numbered_lines: bool,
    item: Option<OpenItem<'a>>,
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
            self.header = Some(*header);
            self.is_table_open = true;
            self.read_rows(&rows[range.end..find_start(index + 1)]);
        }
    }

    pub fn finish(mut self) -> Vec<ItemTable> {
        self.flush_text();
        self.tables.push(ItemTable { sections: self.sections.finish(), total: None });
        self.tables
    }

    /// Rows without a header above them are a letterhead, a sketch or photo captions, unless they
    /// include amounts of the open table.
    fn continues_table(&self, rows: &[Row]) -> bool {
        let Some(header) = &self.header else { return false };
        (0..rows.len()).any(|index| {
            parse_quantity_row(&rows[index], header).is_some_and(|cells| cells.amounts.is_verified)
                || parse_total_row(&rows[index..], header, false).is_some()
        })
    }

    fn read_rows(&mut self, mut rows: &'a [Row]) {
        while let Some(row) = rows.first() {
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
        if let Some(item) =
            parse_quantity_row(row, &header).and_then(|cells| self.start_item(cells, header))
        {
            self.flush_text();
            self.item = Some(item);
        } else if row.left() < header.total.left {
            // Rows further right are the condition and depreciation cells of the item above.
            self.text_rows.push(row);
        }
    }

    /// Takes the item's description from its own row or from the text above it.
    fn start_item(&mut self, cells: QuantityRow<'a>, header: Header) -> Option<OpenItem<'a>> {
        let own_words = Some(clip_to_description(cells.leading_words, &header))
            .filter(|words| is_description(words, &header));
        let start_above = find_description_start(&self.text_rows);
        let start_index = match own_words {
            None => start_above?,
            Some(words) if parse_line_number(words).is_some() => self.text_rows.len(),
            Some(_) => start_above
                .filter(|&index| {
                    parse_line_number(&self.text_rows[index].words)
                        .is_some_and(|number| number.has_period)
                })
                .unwrap_or(self.text_rows.len()),
        };
        let rows_above = &self.text_rows[start_index..];
        let page_number = rows_above.first().unwrap_or(&cells.row).page_number;
        let words: Vec<Word> = rows_above
            .iter()
            .flat_map(|row| &row.words)
            .chain(own_words.unwrap_or_default())
            .cloned()
            .collect();

        // Among numbered lines, a row without a number is a note, unless OCR lost the number.
        let is_numbered = parse_line_number(&words).is_some();
        let can_omit_number = !self.has_numbered_lines || cells.row.source == TextSource::Ocr;
        let is_item = is_numbered || (can_omit_number && cells.amounts.is_verified);
        if !is_item {
            return None;
        }
        self.has_numbered_lines |= is_numbered;
        self.text_rows.truncate(start_index);
        Some(OpenItem { words, page_number, cells, header })
    }

    /// Completes the open item and attaches the held text to it, or else to the section.
    fn flush_text(&mut self) {
        let rows = mem::take(&mut self.text_rows);
        let Some(OpenItem { mut words, page_number, cells, header }) = self.item.take() else {
            self.sections.current.notes.extend(join_paragraphs(&rows));
            if self
                .header
                .is_some_and(|header| header.has_unit_column || header.pricing == Pricing::Extended)
            {
                // These layouts print their headings inside one continuous table.
                rows.into_iter().for_each(|row| self.sections.add_leading_row(row));
            }
            return;
        };
        let mut notes = rows.as_slice();
        let mut above = cells.row;
        while is_description(cells.leading_words, &header)
            && let Some((&row, remainder)) = notes.split_first()
            && let Some(continuation) = find_continuation(row, above, &cells, &header)
        {
            words.extend_from_slice(continuation);
            (above, notes) = (row, remainder);
        }
        let mut line = build_line(&words, page_number, &cells, &header);
        line.notes = join_paragraphs(notes);
        self.sections.current.lines.push(line);
    }

    fn read_total(&mut self, total: TotalRow, page_number: u32) {
        self.flush_text();
        self.sections.current.last_page_number = page_number;
        let amount = Some(total.amount);
        match &total.label {
            TotalLabel::Room(name) => self.sections.close_leaf(name, amount),
            TotalLabel::Area(name) if self.is_table_open => self.sections.close_leaf(name, amount),
            TotalLabel::Subtotal(name) if self.sections.is_leaf(name) => {
                self.sections.close_leaf(name, amount)
            }
            TotalLabel::Area(name) | TotalLabel::Subtotal(name) => self.sections.close_parent(name),
            TotalLabel::Grand => {
                let sections = mem::take(&mut self.sections).finish();
                self.tables.push(ItemTable { sections, total: amount });
            }
        }
        self.is_table_open = matches!(total.label, TotalLabel::Subtotal(_));
    }
}

fn join_paragraphs(rows: &[&Row]) -> Vec<String> {
    rows.chunk_by(|above, row| row.is_wrapped_from(above))
        .map(|paragraph| {
            paragraph.iter().map(|row| join_words(&row.words)).collect::<Vec<_>>().join(" ")
        })
        .collect()
}
