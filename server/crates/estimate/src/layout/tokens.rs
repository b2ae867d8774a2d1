//! Splits table cells that were printed without a space, such as `15.88SQ` or `$5.95$17.00`.

use crate::Word;
use crate::number::measure_leading_amount;
use crate::text::is_digits;

/// Longer words are URLs or identifiers.
const MAX_JOINED_WORD_LENGTH: usize = 60;

pub fn split_joined_word(word: &Word) -> Vec<Word> {
    let mut parts = Vec::new();
    let mut remainder = word.clone();
    while let Some(index) = find_boundary(&remainder.text) {
        let [part, rest] = split_word(remainder, index);
        parts.push(part);
        remainder = rest;
    }
    parts.push(remainder);
    parts
}

pub fn split_word(word: Word, byte_index: usize) -> [Word; 2] {
    let fraction = byte_index as f32 / word.text.len() as f32;
    let boundary = word.left + (word.right - word.left) * fraction;
    let (first, second) = word.text.split_at(byte_index);
    [
        Word { text: first.to_owned(), right: boundary, ..word },
        Word { text: second.to_owned(), left: boundary, ..word },
    ]
}

fn find_boundary(text: &str) -> Option<usize> {
    let (before_period, after_period) = text.split_once('.')?;
    if text.len() > MAX_JOINED_WORD_LENGTH {
        return None;
    }
    if let Some(length) = measure_leading_amount(text) {
        return can_follow_amount(&text[length..]).then_some(length);
    }
    if is_digits(before_period) && after_period.starts_with(char::is_uppercase) {
        return Some(before_period.len() + 1);
    }
    text.char_indices().map(|(index, _)| index).find(|&index| {
        can_precede_amount(&text[..index]) && measure_leading_amount(&text[index..]).is_some()
    })
}

/// A unit, a flag, a check mark, an age such as `10/25`, or another amount.
fn can_follow_amount(text: &str) -> bool {
    text.starts_with(|c: char| c.is_ascii_uppercase() || "*+=[✓✔".contains(c))
        || text.split_once('/').is_some_and(|(age, _)| is_digits(age))
        || (!text.starts_with(['.', '-']) && measure_leading_amount(text).is_some())
}

fn can_precede_amount(text: &str) -> bool {
    let is_unit = text.len() == 2 && text.bytes().all(|byte| byte.is_ascii_uppercase());
    is_unit || ["yrs", "NA", "%", "]"].iter().any(|suffix| text.ends_with(suffix)) || text == "+"
}
