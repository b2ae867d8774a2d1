//! Reads notes that count the starter course or the cap in the shingle waste.

use std::sync::LazyLock;

use regex::Regex;

use super::{Item, compile_pattern, contains_any};

/// Xactimate's printed waste settings, which name both items whatever their values are.
static SETTING: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"include [a-z/ ]+: (yes|no)|hip/valley/starter"));
static NEGATION: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(not|n't) (includ|count|cover|part|in\b)|exclud|own line|(are|is) (\w+ed )?separate",
    )
});

pub fn is_counted_in_waste(item: Item, notes: &str) -> bool {
    let (setting, names): (_, &[_]) = match item {
        Item::Starter => ("include eave starter course: yes", &["starter"]),
        Item::HipRidgeCap => ("include ridge/hip cap: yes", &["ridge", " cap"]),
        _ => return false,
    };
    let notes = notes.to_lowercase();
    notes.contains(setting)
        || SETTING.replace_all(&notes, "").split(". ").any(|sentence| {
            sentence.contains("waste")
                && contains_any(sentence, names)
                && !NEGATION.is_match(sentence)
        })
}
