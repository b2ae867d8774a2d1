//! Recognizes the rows that close a section or the whole table.

use rust_decimal::Decimal;

use super::amounts::{collect_amounts, find_total_index, parse_cell};
use super::header::{Header, Pricing};
use crate::layout::Row;
use crate::number::parse_amount;
use crate::text::{join_words, match_key, to_key};
use crate::{TextSource, Word};

const MAX_WRAPPED_ROW_COUNT: usize = 3;
/// Where base service charges follow the lines, the subtotal comes first and is their sum.
const GRAND_TOTAL_KEYS: &[&str] = &["lineitemtotals", "lineitemsubtotals"];

pub struct TotalRow {
    pub label: TotalLabel,
    /// Absent where Symbility prints only the actual cash value.
    pub amount: Option<Decimal>,
    /// More than 1 when the label wraps.
    pub row_count: usize,
}

pub enum TotalLabel {
    /// `Totals: Roof`, which ends a room's table.
    Room(String),
    /// `Total: Exterior`, which follows an area's own table or its last room.
    Area(String),
    /// `Roof - Subtotal (13 items)`, or `Subtotals` with an empty name. The table continues.
    Subtotal(String),
    /// `Line Item Totals:`, or a bare `Totals` or `Subtotal`.
    Grand,
}

/// Parses the total that starts at `rows[0]`.
pub fn parse_total_row(rows: &[Row], header: &Header, is_table_open: bool) -> Option<TotalRow> {
    let row_count = count_label_rows(rows);
    let rows = &rows[..row_count];
    // A note such as `Total: 35.00 LF` is a single cell.
    let has_cells = rows.iter().any(|row| row.split_cells().count() > 1);
    if !has_cells || !rows.iter().any(|row| row.key.contains("total")) {
        return None;
    }
    let Row { source, page_number, .. } = rows[0];
    // A name can include a number, such as `Unit 204`.
    let is_amount = |word: &Word| {
        parse_amount(&word.text).is_some()
            || (word.left > header.quantity.right.midpoint(header.total.left)
                && parse_cell(word, source).is_some())
    };
    let (amount_words, label_words): (Vec<Word>, Vec<Word>) =
        rows.iter().flat_map(|row| row.words.clone()).partition(is_amount);
    let amounts = collect_amounts(&amount_words, source);
    // The columns of one scanned page do not line up with those of another.
    let total_index = if source == TextSource::Ocr
        && page_number != header.page_number
        && !header.has_unit_column
    {
        Some(header.markup_count + usize::from(header.pricing == Pricing::Extended))
    } else {
        find_total_index(&amounts, header)
    };
    let is_grand_total = GRAND_TOTAL_KEYS.iter().any(|key| match_key(&label_words, key).is_some());
    let (label, index) = if is_grand_total {
        (TotalLabel::Grand, total_index.or(Some(header.markup_count)))
    } else {
        (parse_label(&label_words, is_table_open)?, total_index)
    };
    let amount = index.and_then(|index| amounts.get(index)).map(|amount| amount.value);
    (amount.is_some() || header.has_unit_column).then_some(TotalRow { label, amount, row_count })
}

/// The amounts are on one of the rows of a wrapped label.
fn count_label_rows(rows: &[Row]) -> usize {
    let mut has_amounts = rows[0].count_amounts() > 0;
    let mut row_count = 1;
    for (above, row) in rows.iter().zip(&rows[1..]).take(MAX_WRAPPED_ROW_COUNT) {
        if !row.is_wrapped_from(above) || (has_amounts && row.count_amounts() > 0) {
            break;
        }
        has_amounts |= row.count_amounts() > 0;
        row_count += 1;
    }
    row_count
}

fn parse_label(words: &[Word], is_table_open: bool) -> Option<TotalLabel> {
    let (first, name) = words.split_first()?;
    let has_colon = first.text.ends_with(':');
    match to_key(&first.text).as_str() {
        "totals" if has_colon => Some(TotalLabel::Room(join_words(name))),
        "total" if has_colon => Some(TotalLabel::Area(join_words(name))),
        // Summaries and recaps print the remaining labels too.
        _ if !is_table_open => None,
        "subtotals" if name.is_empty() => Some(TotalLabel::Subtotal(String::new())),
        "totals" | "subtotal" if name.is_empty() && !has_colon => Some(TotalLabel::Grand),
        _ => {
            let text = join_words(words);
            text.rsplit_once(" - Subtotal").map(|(name, _)| TotalLabel::Subtotal(name.to_owned()))
        }
    }
}
