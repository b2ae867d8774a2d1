//! Corrects misread units of measure.

/// Each unit with its misreadings, in uppercase.
const UNITS: &[(&str, &[&str])] = &[
    ("SQ", &["SO", "S0", "8Q", "5Q", "$Q", "§Q", "SG", "SQQ", "SQO", "SOQ", "S8Q", "8SQ"]),
    ("SF", &["SE", "SP", "8F", "5F", "$F", "§F", "SK", "SFE", "SEF"]),
    ("LF", &["LE", "LP", "IF", "1F", "UF", "LK", "LFE", "LEF"]),
    ("EA", &["BA", "FA", "E4", "KA", "LA", "£A", "EBA", "BEA", "FEA"]),
    ("HR", &["HK", "HB"]),
    ("SY", &["8Y", "5Y", "$Y"]),
];
const RARE_UNITS: &[&str] = &[
    "BF", "BX", "CF", "CY", "DA", "DY", "FT", "GL", "LB", "LS", "MI", "MO", "PR", "RL", "RM", "SH",
    "TN", "WK",
];

/// Returns `None` unless `text` is a known unit or resembles one.
pub fn correct_unit(text: &str) -> Option<&'static str> {
    let text = text.trim_matches(['.', ',', ':', ';', '-', '|']).to_uppercase();
    let common_unit =
        UNITS.iter().find(|(unit, misreadings)| *unit == text || misreadings.contains(&&*text));
    common_unit.map(|(unit, _)| unit).or(RARE_UNITS.iter().find(|unit| **unit == text)).copied()
}
