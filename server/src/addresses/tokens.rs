//! The normalization that stored addresses and queries share.

const DIRECTIONS: &[(&str, &str)] = &[
    ("NORTH", "N"),
    ("SOUTH", "S"),
    ("EAST", "E"),
    ("WEST", "W"),
    ("NORTHEAST", "NE"),
    ("NORTHWEST", "NW"),
    ("SOUTHEAST", "SE"),
    ("SOUTHWEST", "SW"),
];

const STREET_SUFFIXES: &[(&str, &str)] = &[
    ("ALLEY", "ALY"),
    ("AV", "AVE"),
    ("AVENUE", "AVE"),
    ("BEND", "BND"),
    ("BOULEVARD", "BLVD"),
    ("CIRCLE", "CIR"),
    ("COURT", "CT"),
    ("COVE", "CV"),
    ("CROSSING", "XING"),
    ("DRIVE", "DR"),
    ("EXPRESSWAY", "EXPY"),
    ("FREEWAY", "FWY"),
    ("HIGHWAY", "HWY"),
    ("LANE", "LN"),
    ("LOOP", "LP"),
    ("PARKWAY", "PKWY"),
    ("PLACE", "PL"),
    ("PLAZA", "PLZ"),
    ("ROAD", "RD"),
    ("SQUARE", "SQ"),
    ("STREET", "ST"),
    ("TERRACE", "TER"),
    ("TRACE", "TRCE"),
    ("TRAIL", "TRL"),
    ("WAY", "WY"),
];

const NAME_ABBREVIATIONS: &[(&str, &str)] = &[
    ("CANYON", "CYN"),
    ("CREEK", "CRK"),
    ("FORT", "FT"),
    ("HEIGHTS", "HTS"),
    ("HOLLOW", "HOLW"),
    ("MOUNT", "MT"),
    ("POINT", "PT"),
    ("RIDGE", "RDG"),
    ("SAINT", "ST"),
    ("VIEW", "VW"),
];

pub fn split_words(text: &str) -> impl Iterator<Item = &str> {
    text.split(|character: char| character.is_whitespace() || character == ',')
        .filter(|word| word.contains(char::is_alphanumeric))
}

/// Returns the words of `text` in upper case, without punctuation, and abbreviated.
pub fn tokenize_address(text: &str) -> Vec<String> {
    split_words(text)
        .map(|word| {
            let word =
                word.replace(|character: char| !character.is_alphanumeric(), "").to_uppercase();
            match list_abbreviations().find(|(full_form, _)| *full_form == word) {
                Some((_, abbreviation)) => (*abbreviation).to_owned(),
                None => word,
            }
        })
        .collect()
}

/// Returns the house number and the initial of the street's name. One letter is the same in every
/// spelling of the name, partly typed or abbreviated.
pub fn build_search_key(tokens: &[String]) -> Option<String> {
    let (number, name) = match tokens {
        [number, direction, name, ..] if is_direction(direction) => (number, name),
        [number, name, ..] => (number, name),
        _ => return None,
    };
    Some(format!("{number} {}", name.chars().next()?))
}

/// Whether `prefix` starts `token` in its abbreviated or its full form.
pub fn is_token_prefix(prefix: &str, token: &str) -> bool {
    token.starts_with(prefix)
        || list_abbreviations().any(|(full_form, abbreviation)| {
            *abbreviation == token && full_form.starts_with(prefix)
        })
}

/// Whether a street address can end with `token`.
pub fn is_street_ending(token: &str) -> bool {
    is_direction(token) || STREET_SUFFIXES.iter().any(|(_, abbreviation)| *abbreviation == token)
}

pub fn is_direction(token: &str) -> bool {
    DIRECTIONS.iter().any(|(_, abbreviation)| *abbreviation == token)
}

fn list_abbreviations() -> impl Iterator<Item = &'static (&'static str, &'static str)> {
    DIRECTIONS.iter().chain(STREET_SUFFIXES).chain(NAME_ABBREVIATIONS)
}
