//! Wording that would make a contractor's message unlicensed public adjusting.

use std::sync::LazyLock;

use regex::Regex;

use crate::matching::compile_pattern;

const FORBIDDEN_PATTERNS: &[&str] = &[
    r"counter(s|ed|ing)?|counter-?offers?|contra-?ofertas?",
    r"demand(s|ed|ing)?|demand(as?|an|ar|amos|o)|exig(ir|imos|encias?)|exijo",
    r"settlements?|liquidaci[oó]n|finiquito",
    r"negotiat(e[sd]?|ing|ions?)|negoci(ar|an?|amos|ando|ad[oa]s?|aremos|aci[oó]n|aciones)",
    r"on behalf of|en (nombre|representaci[oó]n) del?",
    r"we represent|representamos",
    r"the policy covers|(la|su) p[oó]liza cubre",
    r"you owe|(nos|me) deben?|adeudan?",
    r"entitled|(tienen?|tenemos|tengo|con) derecho",
    r"bad faith|mala fe",
    r"underpa(id|yments?)|pag(o|ó|aron|ad[oa]s?) (de menos|insuficiente)|(sub|mal )pagad[oa]s?",
];

// The regex crate has no lookahead, so the permitted phrase is matched first and then skipped.
static WORDING: LazyLock<Regex> = LazyLock::new(|| {
    let forbidden = FORBIDDEN_PATTERNS.join("|").replace(' ', r"\s+");
    compile_pattern(&format!(r"(?i)\b(counter[\s-]+flash\w*|(?<forbidden>{forbidden}))\b"))
});

/// Returns the first forbidden English or Spanish phrase of `text`, as it is written there.
pub fn find_forbidden_wording(text: &str) -> Option<&str> {
    WORDING.captures_iter(text).find_map(|captures| Some(captures.name("forbidden")?.as_str()))
}
