//! Reads a line's action from its description.

use crate::LineAction::{
    self, DetachAndReset, InstallOnly, MaterialOnly, Remove, RemoveAndReplace, Replace,
};

/// A phrase precedes every phrase that is its prefix.
const ACTION_PHRASES: &[(&str, LineAction)] = &[
    ("r r", RemoveAndReplace),
    ("remove replace", RemoveAndReplace),
    ("rem replace", RemoveAndReplace),
    ("tear out replace", RemoveAndReplace),
    ("tear off replace", RemoveAndReplace),
    ("d r", DetachAndReset),
    ("detach reset", DetachAndReset),
    ("remove reset", DetachAndReset),
    ("remove reinstall", DetachAndReset),
    ("rem reset", DetachAndReset),
    ("rem reinstall", DetachAndReset),
    ("remove disp", Remove),
    ("remove dispose", Remove),
    ("remove", Remove),
    ("tear off", Remove),
    ("tear out", Remove),
    ("supply install", Replace),
    ("replace", Replace),
    ("install only", InstallOnly),
    ("install", InstallOnly),
    ("labor only", InstallOnly),
    ("material only", MaterialOnly),
    ("materials only", MaterialOnly),
    ("supply only", MaterialOnly),
    ("supply", MaterialOnly),
];

/// An action starts the description (`R&R Drip edge`) or is a whole clause of it
/// (`Shingles, 3-Tab, Tear Out`). A description without one is a replacement.
pub fn parse_line_action(description: &str) -> LineAction {
    let text = description.to_lowercase().replace("- ", ",").replace(" -", ",");
    let clauses: Vec<String> = text.split([',', '(', '–']).map(normalize_clause).collect();
    let find_whole_clause = |clause| ACTION_PHRASES.iter().find(|(phrase, _)| phrase == clause);
    // As the first word of a longer clause, "supply" is a noun: `Supply line`.
    let is_prefix = |phrase| phrase != "supply" && clauses[0].starts_with(&format!("{phrase} "));
    find_whole_clause(&clauses[0])
        .or_else(|| ACTION_PHRASES.iter().find(|(phrase, _)| is_prefix(*phrase)))
        .or_else(|| clauses.iter().rev().find_map(find_whole_clause))
        .map_or(Replace, |&(_, action)| action)
}

fn normalize_clause(clause: &str) -> String {
    let words = clause.split(|c: char| !c.is_alphanumeric());
    words.filter(|word| !word.is_empty() && *word != "and").collect::<Vec<_>>().join(" ")
}
