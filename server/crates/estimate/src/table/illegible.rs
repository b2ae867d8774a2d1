//! Keeps the lines that OCR read only in part. A struck line is absent from every total, so nothing
//! else would reveal its loss.

use super::description::parse_line_number;
use super::header::Header;
use super::quantity::QuantityRow;
use crate::layout::{Row, join_paragraphs};
use crate::ocr::correct_unit;
use crate::text::join_words;
use crate::{EstimateLine, TextSource, parse_line_action};

const MAX_NUMBER_STEP: u32 = 3;

/// Whether a row without a line number or valid arithmetic is still an item. A table with inline
/// headings also has rows of room measurements, which look the same.
pub fn is_misread_item(cells: &QuantityRow, header: &Header) -> bool {
    cells.row.source == TextSource::Ocr
        && !header.has_inline_headings()
        && cells.amounts.total.is_some()
        && correct_unit(&cells.unit).is_some()
}

/// A note can start with a number too, so only one that closely follows `previous_number` counts.
pub fn starts_illegible_line(row: &Row, previous_number: u32) -> bool {
    row.source == TextSource::Ocr
        && parse_line_number(&row.words).is_some_and(|number| {
            number.has_period
                && (previous_number + 1..=previous_number + MAX_NUMBER_STEP).contains(&number.value)
        })
}

/// The first of `rows` satisfies [`starts_illegible_line`], and the others are its notes.
pub fn build_illegible_line(rows: &[&Row]) -> Option<EstimateLine> {
    let (row, rows_below) = rows.split_first()?;
    let number = parse_line_number(&row.words)?;
    let description = join_words(row.split_cells_from(number.end_index).next()?);
    Some(EstimateLine {
        line_no: number.text,
        action: parse_line_action(&description),
        description,
        notes: join_paragraphs(rows_below),
        is_unverified: true,
        page_number: row.page_number,
        ..EstimateLine::default()
    })
}
