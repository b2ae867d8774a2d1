//! Builds an estimate line from its description and its quantity row.

use super::header::Header;
use super::quantity::QuantityRow;
use crate::layout::Row;
use crate::text::{contains_any, is_digits, join_words, to_key};
use crate::{EstimateLine, LineAction, TextSource, Word, parse_line_action};

const MAX_LINE_NUMBER_DIGITS: usize = 4;
const MAX_DESCRIPTION_ROW_COUNT: usize = 5;
/// Printed instead of the amounts of a line that is paid when incurred.
const DEFERRAL_MARKER_KEYS: &[&str] = &["pwarr", "pwi", "incurred"];

pub struct LineNumber {
    text: String,
    pub has_period: bool,
    /// The index of the first word after the number.
    end_index: usize,
}

/// Parses the start of `12. Drip edge`, `* 17. Downspout`, `3a. Remove` or `8 Debris Removal`.
pub fn parse_line_number(words: &[Word]) -> Option<LineNumber> {
    let index = words.iter().position(|word| word.text.contains(char::is_alphanumeric))?;
    let printed = words[index].text.trim_start_matches('*');
    let has_period = printed.ends_with('.');
    let text =
        if has_period { printed.trim_end_matches('.').replace(',', "") } else { printed.into() };
    let digits = text.strip_suffix(|c: char| c.is_ascii_lowercase()).unwrap_or(&text);
    let has_description =
        words[index + 1..].iter().any(|word| word.text.contains(char::is_alphabetic));
    (is_digits(digits) && digits.len() <= MAX_LINE_NUMBER_DIGITS && has_description)
        .then_some(LineNumber { text, has_period, end_index: index + 1 })
}

/// Whether the words before a quantity are a description rather than a formula such as `2 * EAVE`.
pub fn is_description(words: &[Word], header: &Header) -> bool {
    let is_numbered =
        parse_line_number(words).is_some_and(|number| number.has_period || header.has_unit_column);
    is_numbered || words.iter().any(|word| word.text.contains(char::is_lowercase))
}

/// Finds where the description starts in the text `rows` directly above a quantity row.
pub fn find_description_start(rows: &[&Row]) -> Option<usize> {
    let mut indexes = (rows.len().saturating_sub(MAX_DESCRIPTION_ROW_COUNT)..rows.len()).rev();
    let paragraph_start =
        indexes.clone().find(|&index| index == 0 || !rows[index].is_wrapped_from(rows[index - 1]));
    indexes
        .find(|&index| {
            parse_line_number(&rows[index].words)
                .is_some_and(|number| number.has_period || Some(index) == paragraph_start)
        })
        .or(paragraph_start)
}

/// `words` are the line number, the item code and the description, where each is printed.
pub fn build_line(
    words: &[Word],
    page_number: u32,
    cells: &QuantityRow,
    header: &Header,
) -> EstimateLine {
    let number = parse_line_number(words);
    let words = &words[number.as_ref().map_or(0, |number| number.end_index)..];
    let (code, coded_action, words) =
        if header.has_codes { split_code(words) } else { (None, None, words) };
    let description = join_words(words).trim_end_matches(['*', ' ']).to_owned();
    let action = match parse_line_action(&description) {
        LineAction::Replace => coded_action.unwrap_or_default(),
        action => action,
    };
    let amounts = &cells.amounts;
    let struck_count = cells.trailing_words.iter().filter(|word| word.is_struck_through).count();
    let is_struck_through = struck_count * 2 > cells.trailing_words.len();
    let has_deferral_marker = amounts.total.is_none()
        && contains_any(&to_key(&join_words(cells.trailing_words)), DEFERRAL_MARKER_KEYS);
    let has_amounts = amounts.total.or(amounts.unit_price).is_some();
    EstimateLine {
        line_no: number.map(|number| number.text).unwrap_or_default(),
        code,
        description,
        action,
        section: Vec::new(),
        notes: Vec::new(),
        quantity: cells.quantity,
        unit: cells.unit.clone(),
        unit_price: amounts.unit_price,
        tax_and_markup: amounts.tax_and_markup,
        total: amounts.total,
        counted_in_total: amounts.total.is_some() && !is_struck_through,
        is_paid_when_incurred: is_struck_through || has_deferral_marker,
        is_unverified: cells.row.source == TextSource::Ocr && has_amounts && !amounts.is_verified,
        page_number,
    }
}

/// Splits `RFG DRIP & R&R Drip edge` into its code, its action and its description.
fn split_code(words: &[Word]) -> (Option<String>, Option<LineAction>, &[Word]) {
    let [_category, _selector, symbol, ..] = words else { return (None, None, words) };
    let action = match symbol.text.as_str() {
        "+" => Some(LineAction::Replace),
        "-" => Some(LineAction::Remove),
        "&" => Some(LineAction::RemoveAndReplace),
        "R" => Some(LineAction::DetachAndReset),
        "I" => Some(LineAction::InstallOnly),
        "M" => Some(LineAction::MaterialOnly),
        _ => None,
    };
    let (code, description) = words.split_at(2);
    (Some(join_words(code)), action, &description[usize::from(action.is_some())..])
}

/// Returns the leading `words` that lie before any other text column.
pub fn clip_to_description<'a>(words: &'a [Word], header: &Header) -> &'a [Word] {
    let limit = header.text_column_left.unwrap_or(f32::INFINITY);
    &words[..words.iter().take_while(|word| word.right <= limit).count()]
}

/// Returns the words of `row` that continue a description printed beside its quantity.
pub fn find_continuation<'a>(
    row: &'a Row,
    above: &Row,
    cells: &QuantityRow,
    header: &Header,
) -> Option<&'a [Word]> {
    let quantity = &cells.trailing_words[0];
    let first_cell = row.split_cells().next()?;
    if !row.is_wrapped_from(above) {
        return None;
    }
    // Only another cell has wrapped, such as a rounded quantity or a coverage name.
    if row.left() >= quantity.left.min(header.quantity.left) - row.font_size {
        return Some(&[]);
    }
    // A note runs on under the amounts.
    let words = clip_to_description(first_cell, header);
    words.iter().all(|word| word.right <= quantity.right).then_some(words)
}
