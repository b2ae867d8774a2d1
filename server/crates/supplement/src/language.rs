use fluent_templates::fluent_bundle::FluentValue;
use fluent_templates::{Loader, langid};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[cfg_attr(
    feature = "sqlx",
    derive(sqlx::Type),
    sqlx(type_name = "language", rename_all = "snake_case")
)]
pub enum Language {
    #[default]
    En,
    Es,
}

#[derive(Debug, thiserror::Error)]
#[error("Fluent message or argument is missing: key={key}, language={language:?}")]
pub struct MissingMessageError {
    key: String,
    language: Language,
}

impl Language {
    /// Formats a Fluent message. Fluent's placeholder for a missing key or argument becomes an
    /// error, so that it never reaches a reader.
    pub fn format_message(
        self,
        loader: &impl Loader,
        key: &str,
        arguments: &[(&'static str, FluentValue)],
    ) -> Result<String, MissingMessageError> {
        let identifier = match self {
            Self::En => langid!("en"),
            Self::Es => langid!("es"),
        };
        let arguments =
            arguments.iter().map(|(name, value)| ((*name).into(), borrow_value(value))).collect();
        loader
            .try_lookup_with_args(&identifier, key, &arguments)
            .ok_or_else(|| MissingMessageError { key: key.to_owned(), language: self })
    }
}

/// Fluent clones every argument for every message, and a borrowed string needs no allocation.
fn borrow_value<'a>(value: &'a FluentValue) -> FluentValue<'a> {
    match value {
        FluentValue::String(text) => FluentValue::from(&**text),
        _ => value.clone(),
    }
}
