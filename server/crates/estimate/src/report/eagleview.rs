//! EagleView prints `Ridges = 26 ft`, and tables with one column per pitch or waste factor.

use rust_decimal::Decimal;

use super::parse_pitch;
use crate::layout::{Row, Span};
use crate::number::parse_number;
use crate::text::{join_words, to_key};
use crate::{PitchArea, RoofMeasurements, Word};

/// The area, the squares and the `Suggested` marker follow the row of waste factors.
const WASTE_TABLE_ROW_COUNT: usize = 5;

pub fn read_measurements(rows: &[&Row]) -> RoofMeasurements {
    let values: Vec<(String, String)> =
        rows.iter().flat_map(|row| row.split_cells()).filter_map(parse_equation).collect();
    let find_text = |keys: &[&str]| {
        values.iter().find(|(key, _)| keys.contains(&key.as_str())).map(|(_, value)| value.as_str())
    };
    let find_number = |keys: &[&str]| find_text(keys).and_then(parse_number);
    RoofMeasurements {
        area_sf: find_number(&["totalroofarea", "totalarea", "totalareaallpitches"]),
        pitch_rise: find_text(&["predominantpitch"]).and_then(parse_pitch),
        ridge_lf: find_number(&["ridges", "totalridges"]),
        hip_lf: find_number(&["hips", "totalhips"]),
        valley_lf: find_number(&["valleys", "totalvalleys"]),
        rake_lf: find_number(&["rakes", "totalrakes"]),
        eave_lf: find_number(&["eaves", "eavesstarter", "totaleaves"]),
        step_flashing_lf: find_number(&["stepflashing"]),
        headwall_flashing_lf: find_number(&["flashing"]),
        suggested_waste_percent: find_suggested_waste(rows),
        pitch_areas: read_pitch_areas(rows),
    }
}

/// Returns the key of the label and the first word of the value.
fn parse_equation(cell: &[Word]) -> Option<(String, String)> {
    let text = join_words(cell);
    let (label, value) = text.split_once('=')?;
    Some((to_key(label), value.split_whitespace().next()?.to_owned()))
}

fn read_pitch_areas(rows: &[&Row]) -> Vec<PitchArea> {
    let tables = rows
        .windows(2)
        .filter(|pair| pair[0].key.starts_with("roofpitches") && pair[1].key.starts_with("area"));
    tables
        .flat_map(|pair| {
            let pitches = pair[0].words.iter().filter_map(|word| parse_pitch(&word.text));
            let areas = pair[1].words.iter().filter_map(|word| parse_number(&word.text));
            pitches.zip(areas).map(|(pitch_rise, area_sf)| PitchArea { pitch_rise, area_sf })
        })
        .collect()
}

/// Returns the waste factor whose column is marked `Suggested`.
fn find_suggested_waste(rows: &[&Row]) -> Option<Decimal> {
    let parse_percent = |word: &Word| parse_number(word.text.strip_suffix('%')?);
    let index = rows.iter().position(|row| {
        row.key.starts_with("waste") && row.words.iter().any(|word| parse_percent(word).is_some())
    })?;
    let mut table_words =
        rows[index..].iter().take(WASTE_TABLE_ROW_COUNT).flat_map(|row| &row.words);
    let marker = Span::from(table_words.find(|word| word.text == "Suggested")?);
    let factors = rows[index]
        .words
        .iter()
        .filter_map(|word| Some((marker.measure_gap(word.into()), parse_percent(word)?)));
    factors.min_by(|(a, _), (b, _)| a.total_cmp(b)).map(|(_, percent)| percent)
}
