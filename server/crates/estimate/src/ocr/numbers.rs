//! Repairs quantities and amounts: lookalike letters, wrong separators, lost and spurious spaces.

use super::units::correct_unit;
use crate::Word;
use crate::layout::split_word;
use crate::number::parse_amount;
use crate::text::{has_digit, is_digits};

/// The gap around a narrow `1` or a comma. Cells are further apart.
const MAX_FRAGMENT_GAP_EM: f32 = 0.4;
/// A row with fewer amounts can be prose.
pub const MIN_TABLE_ROW_AMOUNT_COUNT: usize = 3;
const SEPARATORS: [char; 2] = ['.', ','];
const UNIT_LENGTH: usize = 2;

pub fn repair_numbers(mut words: Vec<Word>) -> Vec<Word> {
    words.dedup_by(|next, word| join_fragments(word, next));
    let amount_count = words.iter().filter(|word| repair_amount(&word.text).is_some()).count();
    if amount_count >= MIN_TABLE_ROW_AMOUNT_COUNT {
        repair_quantity_without_digits(&mut words);
    }
    let mut words: Vec<Word> = words.into_iter().flat_map(split_unit).collect();
    for word in &mut words {
        if let Some(amount) = repair_amount(&word.text) {
            word.text = amount;
        }
    }
    repair_dollar_signs(&mut words);
    words
}

/// Replaces the characters that resemble a digit.
pub fn convert_to_digits(text: &str) -> String {
    let convert_character = |character| match character {
        'O' | 'o' | 'Q' => '0',
        'l' | 'I' | 'i' | 'L' | 't' | '|' | '!' | ']' | '[' => '1',
        'Z' => '2',
        'S' | 's' | '$' | '§' => '5',
        'T' => '7',
        'B' => '8',
        _ => character,
    };
    text.chars().map(convert_character).collect()
}

/// Returns `None` unless `text` has the shape of a number with two decimals.
fn repair_amount(text: &str) -> Option<String> {
    let text = text.trim_end_matches(['.', ',', ':', ';', '-', '\'', '"']);
    // A final bracket is a misread `1`, or a second reading of the `1` before it.
    let without_bracket = text.strip_suffix([']', '|', '!', ')']).filter(|_| !text.contains('('));
    match without_bracket {
        Some(stem) => format_amount(&format!("{stem}1"))
            .or_else(|| format_amount(text))
            .or_else(|| format_amount(stem)),
        None => format_amount(text),
    }
}

fn format_amount(text: &str) -> Option<String> {
    let unsigned = text.trim_start_matches(['(', '<', '-']);
    let unsigned = unsigned.strip_prefix('$').unwrap_or(unsigned);
    let number = unsigned.trim_end_matches([')', '>', '*', '+']);
    let (prefix, suffix) = (&text[..text.len() - unsigned.len()], &unsigned[number.len()..]);
    if !has_digit(number) {
        return None;
    }
    let number = convert_to_digits(number);
    let (whole, decimals) = number.rsplit_once(SEPARATORS)?;
    let groups: Vec<&str> = whole.split(SEPARATORS).filter(|group| !group.is_empty()).collect();
    let is_amount = decimals.len() == 2
        && groups.iter().chain([&decimals]).all(|group| is_digits(group))
        && groups.get(1..)?.iter().all(|group| group.len() == 3);
    is_amount.then(|| format!("{prefix}{}.{decimals}{suffix}", groups.join(",")))
}

/// Appends `next` to `word` if they are the parts of one amount, such as `1,` and `322.43`.
fn join_fragments(word: &mut Word, next: &Word) -> bool {
    let gap = next.left - word.right;
    let joined = format!("{}{}", word.text, next.text);
    // Without any gap, `0.SO` was split as if `0.` were a line number.
    let is_split = (gap == 0.0 || has_digit(&next.text))
        && gap <= MAX_FRAGMENT_GAP_EM * word.font_size
        && (word.text.contains(SEPARATORS) || next.text.starts_with(SEPARATORS))
        && has_digit(&word.text)
        && repair_amount(&word.text).is_none()
        && (repair_amount(&joined).is_some() || find_joined_unit(&joined).is_some());
    if is_split {
        (word.text, word.right) = (joined, next.right);
    }
    is_split
}

/// Repairs the cell `LOO EA` or `L.OOEA`, which is a common reading of `1.00 EA`.
fn repair_quantity_without_digits(words: &mut [Word]) {
    let is_same_cell = |word: &Word, next: &Word| next.left - word.right < word.font_size;
    for cell in words.chunk_by_mut(is_same_cell) {
        let (quantity, unit) = match &*cell {
            [word] => word.text.split_at(find_unit_index(&word.text).unwrap_or(0)),
            [quantity, unit] => (quantity.text.as_str(), unit.text.as_str()),
            _ => continue,
        };
        let (length, digits) = (quantity.len(), convert_to_digits(quantity));
        let is_quantity = !quantity.starts_with('$')
            && digits.ends_with("00")
            && is_digits(&digits.replace(SEPARATORS, ""));
        if is_quantity && correct_unit(unit).is_some() {
            cell[0].text.replace_range(..length, &digits);
        }
    }
}

fn find_unit_index(text: &str) -> Option<usize> {
    text.char_indices().rev().nth(UNIT_LENGTH - 1).map(|(index, _)| index)
}

/// Returns the byte index of the unit in `L.11SQ`, `17.538Q` or `100EA`.
fn find_joined_unit(text: &str) -> Option<usize> {
    find_unit_index(text).filter(|&index| {
        let (quantity, unit) = text.split_at(index);
        let has_lost_point =
            quantity.len() > 2 && is_digits(quantity) && !unit.contains(char::is_lowercase);
        (has_lost_point || repair_amount(quantity).is_some()) && correct_unit(unit).is_some()
    })
}

fn split_unit(word: Word) -> Vec<Word> {
    match find_joined_unit(&word.text) {
        Some(index) => split_word(word, index).into(),
        None => vec![word],
    }
}

/// A table prints `$` on all of a row's amounts or on none, so a lone one is a misread `5`.
fn repair_dollar_signs(words: &mut [Word]) {
    let amounts = words.iter_mut().filter(|word| parse_amount(&word.text).is_some());
    let (signed, unsigned): (Vec<_>, Vec<_>) = amounts.partition(|word| word.text.contains('$'));
    let is_misread = unsigned.len() > signed.len()
        && unsigned.len() + signed.len() >= MIN_TABLE_ROW_AMOUNT_COUNT;
    for word in signed {
        word.text =
            if is_misread { word.text.replace('$', "5") } else { word.text.replace("$$", "$5") };
    }
}
