//! Derives a table's columns from its header, which spans one to three rows.

use std::ops::Range;

use crate::Word;
use crate::layout::{Row, Span};
use crate::text::{contains_any, to_key};

const QUANTITY_KEYS: &[&str] = &["quantity", "qty", "qnty"];
const UNIT_PRICE_KEYS: &[&str] = &["unit", "price", "unitprice", "cost", "rate"];
const PRICE_PART_KEYS: &[&str] = &["reset", "remove", "replace"];
const MARKUP_KEYS: &[&str] = &["tax", "taxes", "op", "gcop", "overhead"];
/// Text columns that can lie between the description and the quantity.
const TEXT_COLUMN_KEYS: &[&str] = &["coverage", "cov", "calc"];
const OTHER_KEYS: &[&str] = &[
    "",
    "act",
    "actual",
    "acv",
    "age",
    "agelife",
    "amount",
    "cash",
    "cat",
    "cond",
    "condition",
    "dep",
    "deprec",
    "depreciation",
    "description",
    "estimate",
    "item",
    "life",
    "per",
    "profit",
    "rc",
    "rcv",
    "replacement",
    "sales",
    "sel",
    "total",
    "value",
    "wtax",
];
const MAX_SPACING_ABOVE_EM: f32 = 2.2;
/// A subheading follows the header by at least 1.6 em.
const MAX_SPACING_BELOW_EM: f32 = 1.55;

#[derive(Clone, Copy)]
pub struct Header {
    pub quantity: Span,
    pub total: Span,
    /// The left edge of a text column that follows the description.
    pub text_column_left: Option<f32>,
    pub pricing: Pricing,
    /// The number of tax and O&P columns before the total.
    pub markup_count: usize,
    /// Whether the unit follows the price in a `Per` column, as in Symbility.
    pub has_unit_column: bool,
    /// Whether a category, a selector and an action precede each description.
    pub has_codes: bool,
    pub font_size: f32,
    pub page_number: u32,
}

impl Header {
    /// Whether one continuous table holds every section with its heading.
    pub fn has_inline_headings(&self) -> bool {
        self.has_unit_column || self.pricing == Pricing::Extended
    }
}

#[derive(Clone, Copy, PartialEq)]
pub enum Pricing {
    /// The unit price is the sum of `column_count` columns.
    PerUnit {
        column_count: usize,
    },
    /// One column holds quantity × price.
    Extended,
    TotalOnly,
}

/// Returns each header with the indexes of its rows, in order and without overlap.
pub fn find_headers(rows: &[Row]) -> Vec<(Range<usize>, Header)> {
    let mut headers = Vec::new();
    let mut previous_end = 0;
    for (index, row) in rows.iter().enumerate() {
        if index < previous_end || !contains_any(&row.key, QUANTITY_KEYS) || !is_header_row(row) {
            continue;
        }
        let has_row_above = rows[previous_end..index].last().is_some_and(|above| {
            is_header_row(above) && row.is_within(MAX_SPACING_ABOVE_EM, above)
        });
        let has_row_below = rows.get(index + 1).is_some_and(|below| {
            is_header_row(below) && below.is_within(MAX_SPACING_BELOW_EM, row)
        });
        let range = index - usize::from(has_row_above)..index + 1 + usize::from(has_row_below);
        if let Some(header) = parse_header(&rows[range.clone()], row.font_size) {
            previous_end = range.end;
            headers.push((range, header));
        }
    }
    headers
}

pub fn iterate_title_keys() -> impl Iterator<Item = &'static str> {
    [QUANTITY_KEYS, UNIT_PRICE_KEYS, PRICE_PART_KEYS, MARKUP_KEYS, TEXT_COLUMN_KEYS, OTHER_KEYS]
        .into_iter()
        .flatten()
        .copied()
}

/// Tolerates a minority of other words: unknown columns, sketch labels and misread titles.
pub fn is_header_row(row: &Row) -> bool {
    let is_title = |word: &&Word| {
        let key = to_key(&word.text);
        iterate_title_keys().any(|title| title == key)
    };
    let lowercase_count =
        row.words.iter().filter(|word| word.text.starts_with(char::is_lowercase)).count();
    row.words.iter().filter(is_title).count() * 2 > row.words.len()
        && lowercase_count * 2 < row.words.len()
        && !row.words[0].text.ends_with(':')
        && !row.words[0].text.starts_with(|c: char| c.is_ascii_digit() || c == '*')
        && row.count_amounts() == 0
}

fn parse_header(rows: &[Row], font_size: f32) -> Option<Header> {
    let mut words: Vec<&Word> = rows.iter().flat_map(|row| &row.words).collect();
    words.sort_by(|a, b| a.left.total_cmp(&b.left));
    let quantity_index = words.iter().position(|word| has_key(word, QUANTITY_KEYS))?;
    let (leading, trailing) = words.split_at(quantity_index);
    let total = find_total_column(trailing)?;
    let count_columns = |keys: &[&str]| {
        trailing.iter().filter(|word| word.left < total.left && has_key(word, keys)).count()
    };
    let pricing = match count_columns(PRICE_PART_KEYS) {
        0 if count_columns(UNIT_PRICE_KEYS) > 0 => Pricing::PerUnit { column_count: 1 },
        0 if count_columns(&["amount"]) > 0 => Pricing::Extended,
        0 => Pricing::TotalOnly,
        column_count => Pricing::PerUnit { column_count },
    };
    let text_column = leading
        .iter()
        .skip_while(|word| !has_key(word, &["description"]))
        .find(|word| has_key(word, TEXT_COLUMN_KEYS));
    Some(Header {
        quantity: trailing[0].into(),
        total,
        text_column_left: text_column.map(|word| word.left),
        pricing,
        markup_count: count_columns(MARKUP_KEYS),
        has_unit_column: count_columns(&["per"]) > 0,
        has_codes: words.iter().any(|word| has_key(word, &["sel"])),
        font_size,
        page_number: rows[0].page_number,
    })
}

/// `Total` also starts `Total Taxes`, so it ranks below the replacement cost titles.
fn find_total_column(words: &[&Word]) -> Option<Span> {
    let find_first = |keys: &[&str]| words.iter().position(|word| has_key(word, keys));
    let find_last = |keys: &[&str]| words.iter().rposition(|word| has_key(word, keys));
    let index = find_first(&["rcv", "rc", "replacement"])
        .or_else(|| find_last(&["total"]))
        .or_else(|| find_last(&["amount", "acv"]))?;
    let title_rest =
        words[index + 1..].iter().take_while(|word| has_key(word, &["cost", "total", "value"]));
    let right = title_rest.map(|word| word.right).fold(words[index].right, f32::max);
    Some(Span { left: words[index].left, right })
}

fn has_key(word: &Word, keys: &[&str]) -> bool {
    keys.contains(&to_key(&word.text).as_str())
}
