//! Normalization and limits for the text that users type.

use crate::error::{ApiError, ApiResult};

/// The limit of names, phone numbers and other one-line fields, in characters.
pub const MAX_LINE_LENGTH: usize = 200;

/// Trims `text` and replaces each run of whitespace and control characters with one space.
pub fn collapse_whitespace(text: &str) -> String {
    text.split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

/// Returns `None` for blank text.
pub fn parse_text(text: &str, max_length: usize) -> ApiResult<Option<String>> {
    let text = collapse_whitespace(text);
    if text.chars().count() > max_length {
        return Err(ApiError::BadRequest("text_too_long"));
    }
    Ok(Some(text).filter(|text| !text.is_empty()))
}

/// Returns the value of a one-line field after a request: an absent `update` keeps
/// `current_value`, and a blank one clears it.
pub fn apply_line_update(
    current_value: Option<String>,
    update: Option<String>,
) -> ApiResult<Option<String>> {
    match update {
        Some(text) => parse_text(&text, MAX_LINE_LENGTH),
        None => Ok(current_value),
    }
}

/// Returns the address trimmed and in lower case.
pub fn parse_email(text: &str) -> ApiResult<lettre::Address> {
    text.trim()
        .to_lowercase()
        .parse()
        .ok()
        .filter(|address: &lettre::Address| address.domain().contains('.'))
        .ok_or(ApiError::BadRequest("invalid_email"))
}
