//! Finds `Label: value` pairs, several of which can share a row.

use crate::Word;
use crate::layout::{PageRows, Row};
use crate::text::{has_digit, join_words, match_key};

const MAX_CONTINUATION_SPACING_EM: f32 = 1.9;
const MAX_ALIGNMENT_OFFSET_EM: f32 = 0.5;

pub struct Field<'a> {
    pub row: &'a Row,
    /// The words on the label's row. Never empty.
    pub value: &'a [Word],
    rows_below: &'a [Row],
    label_left: f32,
}

impl<'a> Field<'a> {
    /// Iterates over the cells directly below the value that have no label of their own.
    pub fn iterate_continuations(&self) -> impl Iterator<Item = (&'a Row, &'a [Word])> {
        let rows_above = [self.row].into_iter().chain(self.rows_below);
        rows_above.zip(self.rows_below).map_while(|(above, row)| {
            let max_offset = MAX_ALIGNMENT_OFFSET_EM * row.font_size;
            let index = row
                .words
                .iter()
                .position(|word| (word.left - self.value[0].left).abs() <= max_offset)?;
            let has_label =
                row.words[..index].last().is_some_and(|word| word.right > self.label_left);
            let cell = read_value(row, index)?;
            (row.is_within(MAX_CONTINUATION_SPACING_EM, above) && !has_label).then_some((row, cell))
        })
    }

    pub fn join_rows(&self, is_continuation: fn(&str) -> bool) -> String {
        let continuations = self.iterate_continuations().map(|(_, cell)| join_words(cell));
        let mut parts = vec![join_words(self.value)];
        parts.extend(continuations.take_while(|text| is_continuation(text)));
        parts.join(" ")
    }

    /// Joins a wrapped name, without the address that can follow it.
    pub fn join_name(&self) -> String {
        self.join_rows(|text| !has_digit(text))
    }
}

/// Iterates over the non-empty fields with one of `label_keys`, in the order of the keys.
pub fn find_fields<'a>(
    pages: &'a [&PageRows],
    label_keys: &'a [&str],
) -> impl Iterator<Item = Field<'a>> {
    label_keys.iter().flat_map(move |key| {
        pages.iter().flat_map(move |page| {
            (0..page.rows.len()).filter_map(move |index| parse_field(&page.rows[index..], key))
        })
    })
}

fn parse_field<'a>(rows: &'a [Row], label_key: &str) -> Option<Field<'a>> {
    let (row, rows_below) = rows.split_first().filter(|(row, _)| row.key.contains(label_key))?;
    (0..row.words.len()).filter(|&index| can_start_label(row, index)).find_map(|index| {
        let mut value_index = index + match_key(&row.words[index..], label_key)?;
        if matches!(row.words.get(value_index)?.text.as_str(), "#" | "#:" | ":") {
            value_index += 1;
        }
        let value = read_value(row, value_index)?;
        let has_separator =
            row.words[value_index - 1].text.ends_with([':', '#']) || value[0].text.starts_with('#');
        has_separator.then_some(Field { row, value, rows_below, label_left: row.words[index].left })
    })
}

/// A label starts a cell or follows an identifier, so `Net Claim:` is not the label `Claim:`.
fn can_start_label(row: &Row, index: usize) -> bool {
    let previous = row.words[..index].last();
    previous.is_none_or(|word| row.is_cell_gap(word, &row.words[index]) || has_digit(&word.text))
}

/// Returns `None` when the cell at `word_index` is the next label.
fn read_value(row: &Row, word_index: usize) -> Option<&[Word]> {
    let cell = row.split_cells_from(word_index).next()?;
    let Some(colon_index) = cell.iter().position(|word| word.text.ends_with(':')) else {
        return Some(cell);
    };
    let last_index = cell[..colon_index].iter().rposition(|word| has_digit(&word.text))?;
    Some(&cell[..=last_index])
}
