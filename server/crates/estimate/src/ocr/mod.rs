//! Rewrites recognized words as they were most likely printed. No repair uses a row's arithmetic,
//! which therefore remains an independent check.

mod labels;
mod numbers;
mod units;
mod vocabulary;

use std::borrow::Cow;

use crate::layout::group_rows;
use crate::{Page, TextSource, Word};
pub use numbers::MIN_TABLE_ROW_AMOUNT_COUNT;
pub use units::correct_unit;
pub use vocabulary::correct_item_word;

/// What rulings, specks and check marks are read as.
const NOISE_CHARACTERS: &[char] =
    &['_', '~', '=', '‘', '`', '«', '»', '©', '®', '°', '·', '¢', '¥', '“', '™', '\\'];
const PRINTED_SYMBOLS: &[&str] = &["-", "&", "/", "*", "+", "%", "#", "#:", ":", "@", "$"];

/// Returns a page of embedded text unchanged.
pub fn repair_page(page: &Page) -> Cow<'_, Page> {
    if page.source == TextSource::Embedded {
        return Cow::Borrowed(page);
    }
    let rows = group_rows(page, 0, ..).rows;
    let words = rows.into_iter().flat_map(|row| repair_row(row.words)).collect();
    Cow::Owned(Page { words, ..*page })
}

fn repair_row(mut words: Vec<Word>) -> Vec<Word> {
    words.iter_mut().for_each(|word| word.text = normalize_punctuation(&word.text));
    labels::repair_line_number(&mut words);
    words.retain(|word| {
        word.text.contains(char::is_alphanumeric) || PRINTED_SYMBOLS.contains(&word.text.as_str())
    });
    let mut words = numbers::repair_numbers(words);
    words.iter_mut().for_each(vocabulary::correct_label_word);
    labels::repair_column_titles(&mut words);
    labels::repair_total_label(&mut words);
    words
}

fn normalize_punctuation(text: &str) -> String {
    let normalize_character = |character| match character {
        '—' | '–' => '-',
        '’' => '\'',
        '”' => '"',
        '{' => '(',
        '}' => ')',
        _ => character,
    };
    // A long dash beside a word is a piece of a ruling, not a minus sign.
    let text = if text.chars().count() > 1 { text.trim_matches('—') } else { text };
    text.trim_matches(NOISE_CHARACTERS).chars().map(normalize_character).collect()
}
