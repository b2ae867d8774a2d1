//! Parses printed quantities and amounts.

use rust_decimal::Decimal;

use crate::text::is_digits;

/// Keeps the product of two printed numbers within the range of `Decimal`.
const MAX_NUMBER_LENGTH: usize = 13;
const SIGN_PREFIXES: [char; 5] = ['$', '(', '<', '-', '−'];
const SIGN_SUFFIXES: [char; 2] = [')', '>'];

/// Parses `2`, `1,165.12`, `.90` or `-3.00`.
pub fn parse_number(text: &str) -> Option<Decimal> {
    let magnitude = text.strip_prefix('-').unwrap_or(text);
    let is_number = magnitude.len() <= MAX_NUMBER_LENGTH
        && magnitude.ends_with(|c: char| c.is_ascii_digit())
        && magnitude.chars().all(|c| c.is_ascii_digit() || c == ',' || c == '.');
    if is_number { text.replace(',', "").parse().ok() } else { None }
}

/// Parses a number with two decimals, such as `$1,294.00` or `<31.48>`. A minus sign or
/// parentheses make it negative.
pub fn parse_amount(text: &str) -> Option<Decimal> {
    let digits = text.trim_start_matches(SIGN_PREFIXES).trim_end_matches(SIGN_SUFFIXES);
    let (_, decimals) = digits.split_once('.')?;
    if decimals.len() != 2 || !is_digits(decimals) {
        return None;
    }
    let magnitude = parse_number(digits)?;
    let is_negative = text.contains(['-', '−', '(']) && !magnitude.is_zero();
    Some(if is_negative { -magnitude } else { magnitude })
}

/// Parses an amount whose decimal point OCR lost, such as `2,25122`.
pub fn parse_hundredths(text: &str) -> Option<Decimal> {
    let decimals_start = text.trim_end_matches(SIGN_SUFFIXES).len().checked_sub(2)?;
    let (whole, decimals) = text.split_at_checked(decimals_start)?;
    let has_whole_part = whole.ends_with(|c: char| c.is_ascii_digit());
    parse_amount(&format!("{}.{decimals}", whole.replace('.', ","))).filter(|_| has_whole_part)
}

/// Returns the byte length of the amount that `text` starts with.
pub fn measure_leading_amount(text: &str) -> Option<usize> {
    let decimals_end = text.find('.')? + 3;
    let remainder = text.get(decimals_end..)?.trim_start_matches(SIGN_SUFFIXES);
    let length = text.len() - remainder.len();
    parse_amount(&text[..length]).map(|_| length)
}

/// Returns `None` when there are no `amounts`.
pub fn sum_amounts(amounts: impl Iterator<Item = Decimal>) -> Option<Decimal> {
    amounts.reduce(|sum, amount| sum + amount)
}
