//! Compares printed text regardless of case, spacing and punctuation.

use crate::Word;

/// Keeps letters and digits, in lowercase: `Line Item Totals:` becomes `lineitemtotals`.
pub fn to_key(text: &str) -> String {
    text.chars().filter(char::is_ascii_alphanumeric).map(|c| c.to_ascii_lowercase()).collect()
}

pub fn join_words(words: &[Word]) -> String {
    words.iter().map(|word| word.text.as_str()).collect::<Vec<_>>().join(" ")
}

pub fn contains_any(text: &str, patterns: &[&str]) -> bool {
    patterns.iter().any(|pattern| text.contains(pattern))
}

pub fn starts_with_any(text: &str, prefixes: &[&str]) -> bool {
    prefixes.iter().any(|prefix| text.starts_with(prefix))
}

pub fn has_digit(text: &str) -> bool {
    text.bytes().any(|byte| byte.is_ascii_digit())
}

pub fn is_digits(text: &str) -> bool {
    !text.is_empty() && text.bytes().all(|byte| byte.is_ascii_digit())
}

/// Returns how many leading `words` spell `key`.
pub fn match_key(words: &[Word], key: &str) -> Option<usize> {
    let mut remainder = key;
    for (index, word) in words.iter().enumerate() {
        remainder = remainder.strip_prefix(&to_key(&word.text))?;
        if remainder.is_empty() {
            return Some(index + 1);
        }
    }
    None
}
