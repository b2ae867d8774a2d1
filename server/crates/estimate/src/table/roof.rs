//! Reads the sketch measurements that precede a roof's lines.

use rust_decimal::Decimal;

use crate::layout::{PageRows, Row, iterate_rows};
use crate::number::parse_number;
use crate::text::{match_key, starts_with_any, to_key};
use crate::{EstimateLine, RoofBlock};

const GRAND_TOTAL_KEY: &str = "grandtotalareas";

/// `rows` lie between a section's start and its first line.
pub fn read_roof_block(rows: &[&Row]) -> Option<RoofBlock> {
    // Area totals repeat the labels, summed over damaged and undamaged roofs.
    let is_area_total = |row: &&Row| starts_with_any(&row.key, &["areatotals", GRAND_TOTAL_KEY]);
    let rows = rows.split(is_area_total).next()?;
    let find_measurement = |xactimate_key: &str, symbility_keys: &[&str]| {
        rows.iter().find_map(|row| find_value_before(row, xactimate_key)).or_else(|| {
            let mut block = rows.iter().skip_while(|row| !row.key.contains("roofarea"));
            block.find_map(|row| find_value_after(row, symbility_keys))
        })
    };
    Some(RoofBlock {
        section: Vec::new(),
        squares: Some(find_measurement("numberofsquares", &["squares"])?),
        perimeter_lf: find_measurement("totalperimeterlength", &["perimeter"]),
        eave_lf: find_measurement("totaleavelength", &["eave", "eaves"]),
        ridge_lf: find_measurement("totalridgelength", &["ridge", "ridges"]),
        hip_lf: find_measurement("totalhiplength", &["hip", "hips"]),
        valley_lf: find_measurement("totalvalleylength", &["valley", "valleys"]),
    })
}

/// Reads the measurements under `Grand Total Areas`. They are summed over all roofs, undamaged ones
/// included, so they are used only if one section has every line in squares and one of those lines
/// covers the whole area.
pub fn read_grand_total_roof(pages: &[PageRows], lines: &[EstimateLine]) -> Option<RoofBlock> {
    let rows = iterate_rows(pages).skip_while(|row| !row.key.starts_with(GRAND_TOTAL_KEY));
    let roof = read_roof_block(&rows.skip(1).collect::<Vec<_>>())?;
    let roof_lines: Vec<&EstimateLine> = lines.iter().filter(|line| line.unit == "SQ").collect();
    let section = &roof_lines.iter().find(|line| Some(line.quantity) == roof.squares)?.section;
    let is_only_roof = roof_lines.iter().all(|line| line.section == *section);
    is_only_roof.then(|| RoofBlock { section: section.clone(), ..roof })
}

/// Reads `27.26 Number of Squares`.
fn find_value_before(row: &Row, key: &str) -> Option<Decimal> {
    if !row.key.contains(key) {
        return None;
    }
    let index =
        (1..row.words.len()).find(|&index| match_key(&row.words[index..], key).is_some())?;
    parse_number(&row.words[index - 1].text)
}

/// Reads `Squares: 25.9 SQ`.
fn find_value_after(row: &Row, keys: &[&str]) -> Option<Decimal> {
    let is_label = |text: &str| text.ends_with(':') && keys.contains(&to_key(text).as_str());
    let pair = row.words.windows(2).find(|pair| is_label(&pair[0].text))?;
    parse_number(&pair[1].text)
}
