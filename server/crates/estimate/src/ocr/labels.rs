//! Repairs the words that give a table its structure: line numbers, column titles and totals.

use strsim::levenshtein;

use super::numbers::convert_to_digits;
use crate::Word;
use crate::number::parse_amount;
use crate::table::iterate_title_keys;
use crate::text::{has_digit, is_digits, to_key};

const MAX_LINE_NUMBER_LENGTH: usize = 3;
/// These can end a sentence at the start of a row.
const NUMBER_LIKE_WORDS: &[&str] = &["is", "it", "lot", "so", "to", "too"];
/// A check mark, a punched hole or the edge of the sheet is read as a character or two.
const MAX_MARGIN_MARK_LENGTH: usize = 2;
const MIN_TITLE_COUNT: usize = 3;
const TITLE_LETTERS_PER_ERROR: usize = 3;

/// Repairs `l2,` in `l2, Drip edge`, and removes the marks in the margin before it.
pub fn repair_line_number(words: &mut Vec<Word>) {
    let is_mark = |word: &&Word| word.text.chars().count() <= MAX_MARGIN_MARK_LENGTH;
    let mark_count = words.iter().take_while(is_mark).count();
    let mut pairs = words.windows(2).take(mark_count + 1).enumerate();
    if let Some((index, number)) =
        pairs.find_map(|(index, pair)| Some((index, read_line_number(&pair[0], &pair[1])?)))
    {
        words[index].text = format!("{number}.");
        words.drain(..index);
    }
}

fn read_line_number(word: &Word, next: &Word) -> Option<String> {
    let text = word.text.strip_suffix(['.', ','])?;
    let digits = text.strip_suffix(['a', 'b']).unwrap_or(text);
    let number = convert_to_digits(digits);
    let is_number = is_digits(&number)
        && !NUMBER_LIKE_WORDS.contains(&text)
        && number.len() <= MAX_LINE_NUMBER_LENGTH;
    let starts_description = next.text.starts_with(|c: char| c.is_uppercase() || c.is_numeric());
    (is_number && starts_description && parse_amount(&next.text).is_none())
        .then(|| number + &text[digits.len()..])
}

/// In a row where most words resemble column titles, replaces each with the nearest title.
pub fn repair_column_titles(words: &mut Vec<Word>) {
    let is_exact = |word: &&Word| {
        let key = to_key(&word.text);
        !key.is_empty() && iterate_title_keys().any(|title| title == key)
    };
    let capitalized = words.iter().filter(|word| word.text.contains(char::is_uppercase));
    if capitalized.clone().count() * 2 <= words.len()
        || capitalized.filter(is_exact).count() == 0
        || words.iter().any(|word| parse_amount(&word.text).is_some())
    {
        return;
    }
    let titles: Vec<Option<&str>> = words.iter().map(find_nearest_title).collect();
    let title_count = titles.iter().flatten().count();
    let has_quantity = titles.iter().flatten().any(|title| title.starts_with('q'));
    if has_quantity && title_count >= MIN_TITLE_COUNT && title_count * 2 > words.len() {
        for (word, title) in words.iter_mut().zip(titles) {
            word.text = title.unwrap_or(&word.text).to_uppercase();
        }
        words.retain(|word| !has_digit(&word.text));
    }
}

/// Returns `None` when two titles are equally near.
fn find_nearest_title(word: &Word) -> Option<&'static str> {
    let key = to_key(&word.text);
    let mut candidates: Vec<(usize, &str)> = iterate_title_keys()
        .map(|title| (levenshtein(title, &key), title))
        .filter(|(distance, title)| distance * TITLE_LETTERS_PER_ERROR <= title.len())
        .collect();
    candidates.sort_unstable();
    match candidates[..] {
        [(nearest, _), (second, _), ..] if nearest == second => None,
        [(_, title), ..] if !title.is_empty() => Some(title),
        _ => None,
    }
}

/// Restores the colon of `Totals: Roof`, which is lost or read as other punctuation.
pub fn repair_total_label(words: &mut [Word]) {
    let [label, name, .., last] = words else { return };
    let stem = label.text.trim_end_matches([';', '.', ',', ':', '-']);
    // Without any punctuation, `Total` starts a summary's label such as `Total Labor`.
    let is_label = stem == "Totals" || (stem == "Total" && stem != label.text);
    if is_label && name.text.contains(char::is_alphabetic) && has_digit(&last.text) {
        label.text = format!("{stem}:");
    }
}
