//! Finds the carrier's name. No layout decision depends on it.

use super::field::find_fields;
use crate::layout::PageRows;
use crate::text::{contains_any, has_digit, join_words, to_key};

const LETTERHEAD_ROW_COUNT: usize = 3;
const MAX_NAME_WORD_COUNT: usize = 8;
/// Carriers that print a brand without a word such as "Insurance", or under many company names.
const BRANDS: &[&str] = &[
    "Allstate",
    "American Family",
    "Amica",
    "Auto-Owners",
    "Chubb",
    "Encompass",
    "Farm Bureau",
    "Foremost",
    "Homesite",
    "Liberty Mutual",
    "Nationwide",
    "Progressive",
    "Safeco",
    "State Farm",
    "The Hartford",
    "Travelers",
    "USAA",
];
const INSURER_KEYS: &[&str] =
    &["insurance", "mutual", "casualty", "indemnity", "assurance", "lloyds", "underwriters"];
/// Contractors, adjusting firms and document titles can contain an insurer's words.
const NON_INSURER_KEYS: &[&str] = &[
    "roofing",
    "construction",
    "contract",
    "exteriors",
    "restoration",
    "adjust",
    "agency",
    "estimate",
    "summary",
    "coverage",
];

pub fn find_labeled_carrier(pages: &[&PageRows]) -> Option<String> {
    let field =
        find_fields(pages, &["insurancecompany", "insurancecarrier", "carrier", "insurer"]).next();
    let name = field.map(|field| field.join_name()).or_else(|| find_wrapped_label_value(pages))?;
    Some(find_brand(&name).map_or(name, str::to_owned))
}

pub fn find_letterhead_carrier(pages: &[&PageRows]) -> Option<String> {
    let rows = pages.iter().flat_map(|page| page.rows.iter().take(LETTERHEAD_ROW_COUNT));
    rows.flat_map(|row| row.split_cells())
        .filter(|cell| cell.len() <= MAX_NAME_WORD_COUNT)
        .find_map(|cell| parse_carrier_name(&join_words(cell)))
}

/// In a narrow column, `Company:` wraps below `Insurance`.
fn find_wrapped_label_value(pages: &[&PageRows]) -> Option<String> {
    pages.first()?.rows.iter().find_map(|row| {
        let mut cells = row.split_cells().map(join_words).skip_while(|text| text != "Insurance");
        cells.nth(1)
    })
}

fn parse_carrier_name(text: &str) -> Option<String> {
    let name = text.split(" - ").next()?;
    let key = to_key(name);
    let is_name =
        name.starts_with(char::is_uppercase) && !has_digit(name) && !name.contains([':', '@']);
    if !is_name || contains_any(&key, NON_INSURER_KEYS) {
        return None;
    }
    let is_insurer = name.contains(' ') && contains_any(&key, INSURER_KEYS);
    find_brand(name).or(is_insurer.then_some(name)).map(str::to_owned)
}

fn find_brand(name: &str) -> Option<&'static str> {
    let key = to_key(name).replace("unitedservicesautomobileassociation", "usaa");
    BRANDS.iter().copied().find(|brand| key.contains(&to_key(brand)))
}
