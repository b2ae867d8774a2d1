//! Reads what an estimate already allows for one roof.

mod item;
mod line;
mod line_set;
mod report;
mod roofs;
mod scope;
mod waste_notes;

pub use item::{Item, classify_description};
pub use line::{ClassifiedLine, Material, SteepTier};
pub use line_set::{Allowance, Deduction, LineSet, Work};
pub use report::{Structure, convert_to_squares, select_structure};
pub use scope::Scope;

/// Panics on an invalid `pattern`, so it takes only patterns that are written in this crate.
pub fn compile_pattern(pattern: &str) -> regex::Regex {
    regex::Regex::new(pattern).expect("a built-in pattern must be a valid regular expression")
}

pub fn contains_any(text: &str, phrases: &[&str]) -> bool {
    phrases.iter().any(|phrase| text.contains(phrase))
}
