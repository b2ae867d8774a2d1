//! Recognizes the row of an item that holds its quantity, unit and amounts.

use rust_decimal::Decimal;

use super::amounts::{LineAmounts, assign_amounts, collect_amounts, parse_cell};
use super::header::Header;
use crate::layout::{Row, Span};
use crate::number::{parse_amount, parse_number};
use crate::ocr::correct_unit;
use crate::{TextSource, Word};

const MAX_QUANTITY_OFFSET_EM: f32 = 5.0;
const MAX_UNIT_LENGTH: usize = 5;
/// A price and a total.
const MIN_AMOUNT_COUNT: usize = 2;

pub struct QuantityRow<'a> {
    pub row: &'a Row,
    /// The words before the quantity: a description, a formula or nothing.
    pub leading_words: &'a [Word],
    /// The quantity and the words after it.
    pub trailing_words: &'a [Word],
    pub quantity: Decimal,
    /// The quantity that the price is multiplied by.
    pub priced_quantity: Decimal,
    pub unit: String,
    pub amounts: LineAmounts,
    /// The distance from the quantity to its title, in points.
    column_offset: f32,
}

/// Descriptions and formulas also contain numbers with units, so the candidate whose arithmetic
/// holds wins, and then the one nearest to the quantity column.
pub fn parse_quantity_row<'a>(row: &'a Row, header: &Header) -> Option<QuantityRow<'a>> {
    (0..row.words.len())
        .filter_map(|index| parse_candidate(row, index, header))
        .filter(|candidate| is_tabular(candidate, header))
        .min_by(|a, b| {
            let by_arithmetic = b.amounts.is_verified.cmp(&a.amounts.is_verified);
            by_arithmetic.then(a.column_offset.total_cmp(&b.column_offset))
        })
}

/// Recognizes an OCR row that has an item's amounts, but whose quantity or unit is illegible.
pub fn parse_damaged_row<'a>(row: &'a Row, header: &Header) -> Option<QuantityRow<'a>> {
    let starts_cell =
        |index: usize| index == 0 || row.is_cell_gap(&row.words[index - 1], &row.words[index]);
    let index = (0..row.words.len()).find(|&index| {
        row.source == TextSource::Ocr
            && starts_cell(index)
            && row.words[index].right + row.font_size >= header.quantity.left
    })?;
    let (leading_words, trailing_words) = row.words.split_at(index);
    let price_index = trailing_words.iter().position(|word| word.left > header.quantity.right)?;
    let (quantity_words, cells) = trailing_words.split_at(price_index);
    let quantity = quantity_words.first().and_then(|word| parse_quantity(word, row, header));
    let quantity = quantity.unwrap_or_default();
    let unit = trailing_words.iter().find_map(|word| correct_unit(&word.text));
    let amounts = collect_amounts(cells, row.source);
    (amounts.len() >= MIN_AMOUNT_COUNT).then(|| QuantityRow {
        row,
        leading_words,
        trailing_words,
        quantity,
        priced_quantity: quantity,
        unit: unit.unwrap_or_default().to_owned(),
        amounts: assign_amounts(&amounts, quantity, header),
        column_offset: 0.0,
    })
}

fn parse_candidate<'a>(row: &'a Row, index: usize, header: &Header) -> Option<QuantityRow<'a>> {
    let (leading_words, trailing_words) = row.words.split_at(index);
    let (quantity_word, mut cells) = trailing_words.split_first()?;
    let quantity = parse_quantity(quantity_word, row, header)?;
    let column_offset = Span::from(quantity_word).measure_gap(header.quantity);
    if column_offset > MAX_QUANTITY_OFFSET_EM * row.font_size {
        return None;
    }
    // Symbility prices `22.21 (22.33)` on the figure that is rounded up to whole bundles.
    let rounded_quantity = parse_rounded_quantity(&cells.first()?.text);
    if rounded_quantity.is_some() {
        cells = &cells[1..];
    }
    let unit = find_unit(cells, row.source, header)?;
    let priced_quantity = rounded_quantity.unwrap_or(quantity);
    let amounts = assign_amounts(&collect_amounts(cells, row.source), priced_quantity, header);
    if unit.contains(char::is_lowercase) && !amounts.is_verified {
        return None;
    }
    let unit = unit.to_uppercase();
    Some(QuantityRow {
        row,
        leading_words,
        trailing_words,
        quantity,
        priced_quantity,
        unit,
        amounts,
        column_offset,
    })
}

/// Only Symbility prints a quantity without decimals, so elsewhere OCR has lost the point.
fn parse_quantity(word: &Word, row: &Row, header: &Header) -> Option<Decimal> {
    let printed = parse_number(&word.text)?;
    Some(parse_cell(word, row.source).filter(|_| !header.has_unit_column).unwrap_or(printed))
}

fn parse_rounded_quantity(text: &str) -> Option<Decimal> {
    parse_number(text.strip_prefix('(')?.strip_suffix(')')?)
}

/// A `Per` column follows the price, and is blank for some lump sums.
fn find_unit<'a>(cells: &'a [Word], source: TextSource, header: &Header) -> Option<&'a str> {
    let (first, others) = cells.split_first()?;
    if !header.has_unit_column || parse_cell(first, source).is_none() {
        return parse_unit(first, source);
    }
    let mut before_total = others.iter().take_while(|word| word.left < header.total.left);
    Some(before_total.find_map(|word| parse_unit(word, source)).unwrap_or_default())
}

/// Price lists define their own units, so any short code is one.
fn parse_unit(word: &Word, source: TextSource) -> Option<&str> {
    let unit = word.text.split(['[', '*', '@']).next()?;
    if source == TextSource::Ocr
        && let Some(corrected) = correct_unit(unit)
    {
        return Some(corrected);
    }
    let is_code = unit.len() <= MAX_UNIT_LENGTH
        && unit.starts_with(char::is_alphabetic)
        && unit.chars().all(char::is_alphanumeric);
    is_code.then_some(unit)
}

/// Distinguishes table cells from a sentence that mentions a quantity.
fn is_tabular(candidate: &QuantityRow, header: &Header) -> bool {
    let QuantityRow { row, leading_words, trailing_words, amounts, .. } = candidate;
    let starts_cell =
        leading_words.last().is_none_or(|word| row.is_cell_gap(word, &trailing_words[0]));
    let has_several_cells = row.split_cells_from(leading_words.len()).count() > 1;
    let reaches_total = trailing_words.iter().any(|word| word.right >= header.total.left);
    if amounts.total.is_some() {
        return reaches_total && (has_several_cells || (starts_cell && amounts.is_verified));
    }
    // Without a total, the row ends at its unit or has a marker such as `OPEN ITEM`.
    let is_formatted = header.has_unit_column || parse_amount(&trailing_words[0].text).is_some();
    let is_in_column =
        trailing_words[1].right >= header.quantity.left.midpoint(header.quantity.right);
    let has_prose = trailing_words.iter().any(|word| word.text.contains(char::is_lowercase));
    is_formatted
        && is_in_column
        && ((starts_cell && !has_prose) || (has_several_cells && reaches_total))
}
