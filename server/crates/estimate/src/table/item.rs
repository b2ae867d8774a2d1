//! Builds an estimate line from its description, its quantity row and the text below them.

use super::description::{clip_to_description, parse_line_number};
use super::header::Header;
use super::quantity::QuantityRow;
use super::verification::is_reading_verified;
use crate::layout::{Row, join_paragraphs};
use crate::ocr::correct_item_word;
use crate::text::{contains_any, join_words, to_key};
use crate::{EstimateLine, LineAction, TextSource, Word, parse_line_action};

/// Symbility's line spacing depends on the carrier's font. Its notes are 1.75 em apart.
const MAX_SYMBILITY_WRAP_SPACING_EM: f32 = 1.45;
/// Printed instead of the amounts of a line that is paid when incurred.
const DEFERRAL_MARKER_KEYS: &[&str] = &["pwarr", "pwi", "incurred"];

pub struct Item<'a> {
    /// The line number, the item code and the description, where each is printed.
    pub words: Vec<Word>,
    pub page_number: u32,
    pub cells: QuantityRow<'a>,
    pub header: Header,
    /// Whether the description is beside the quantity, and so can wrap below it.
    pub can_wrap: bool,
}

impl Item<'_> {
    /// `rows_below` are the text rows up to the next item or total.
    pub fn into_line(mut self, mut rows_below: &[&Row]) -> EstimateLine {
        let mut above = self.cells.row;
        while let Some((&row, remainder)) = rows_below.split_first()
            && let Some(continuation) = self.find_continuation(row, above)
        {
            self.words.extend_from_slice(continuation);
            (above, rows_below) = (row, remainder);
        }
        if self.cells.row.source == TextSource::Ocr {
            // The line number `1b` resembles the word `lb`.
            let start_index = parse_line_number(&self.words).map_or(0, |number| number.end_index);
            self.words[start_index..].iter_mut().for_each(correct_item_word);
        }
        self.build_line(join_paragraphs(rows_below))
    }

    /// Returns the words of `row` that continue the description, or `None` if it starts a note.
    fn find_continuation<'a>(&self, row: &'a Row, above: &Row) -> Option<&'a [Word]> {
        let Self { cells, header, .. } = self;
        let is_wrapped = row.is_wrapped_from(above)
            || (header.has_unit_column && row.is_within(MAX_SYMBILITY_WRAP_SPACING_EM, above));
        if !self.can_wrap || !is_wrapped {
            return None;
        }
        // Other cells wrap too, such as a rounded quantity or a coverage name.
        let quantity = &cells.trailing_words[0];
        let column_right = quantity.left.min(header.quantity.left) - row.font_size;
        let own_cells = row.split_cells().take_while(|cell| cell[0].left < column_right);
        let word_count: usize = own_cells.map(<[Word]>::len).sum();
        let words = clip_to_description(&row.words[..word_count], header);

        let runs_under_amounts = words.iter().any(|word| word.right > quantity.right);
        // Recognized baselines are too imprecise to decide by spacing alone.
        let starts_paragraph = row.source == TextSource::Ocr
            && words.first().is_some_and(|word| fits_on_last_row(&self.words, word));
        (!runs_under_amounts && !starts_paragraph).then_some(words)
    }

    fn build_line(&self, notes: Vec<String>) -> EstimateLine {
        let Self { words, cells, header, .. } = self;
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
        let struck_count =
            cells.trailing_words.iter().filter(|word| word.is_struck_through).count();
        let is_struck_through = struck_count * 2 > cells.trailing_words.len();
        let has_deferral_marker = amounts.total.is_none()
            && contains_any(&to_key(&join_words(cells.trailing_words)), DEFERRAL_MARKER_KEYS);
        EstimateLine {
            line_no: number.map(|number| number.text).unwrap_or_default(),
            code,
            description,
            action,
            section: Vec::new(),
            notes,
            quantity: cells.quantity,
            unit: cells.unit.clone(),
            unit_price: amounts.unit_price,
            tax_and_markup: amounts.tax_and_markup,
            total: amounts.total,
            counted_in_total: amounts.total.is_some() && !is_struck_through,
            is_paid_when_incurred: is_struck_through || has_deferral_marker,
            is_unverified: cells.row.source == TextSource::Ocr
                && !is_reading_verified(cells, header, action),
            page_number: self.page_number,
        }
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

fn fits_on_last_row(description: &[Word], word: &Word) -> bool {
    let Some(last) = description.last() else { return false };
    let right = last.right + word.font_size + (word.right - word.left);
    description.iter().any(|earlier| earlier.right > right)
}
