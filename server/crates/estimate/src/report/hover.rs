//! Hover prints tables with one row per measurement, and lengths in feet and inches.

use rust_decimal::{Decimal, RoundingStrategy, dec};

use super::parse_pitch;
use crate::layout::Row;
use crate::number::parse_number;
use crate::text::join_words;
use crate::{PitchArea, RoofMeasurements};

const INCHES_PER_FOOT: Decimal = dec!(12);

pub fn read_measurements(rows: &[&Row]) -> RoofMeasurements {
    let table: Vec<Vec<String>> =
        rows.iter().map(|row| row.split_cells().map(join_words).collect()).collect();
    let find_length = |label| find_values(&table, label).find_map(read_length);
    RoofMeasurements {
        area_sf: find_values(&table, "Roof Facets").find_map(|cells| parse_area(cells.first()?)),
        ridge_lf: find_length("Ridges"),
        hip_lf: find_length("Hips"),
        valley_lf: find_length("Valleys"),
        rake_lf: find_length("Rakes"),
        eave_lf: find_length("Eaves"),
        step_flashing_lf: find_length("Step Flashing"),
        headwall_flashing_lf: find_length("Flashing"),
        pitch_areas: read_pitch_areas(&table),
        ..RoofMeasurements::default()
    }
}

/// Iterates over the cells after each `label`, which can end in an abbreviation: `Ridges (RI)`.
/// Case matters, because the soffit tables have rows named `rakes` and `eaves`.
fn find_values<'a>(table: &'a [Vec<String>], label: &'a str) -> impl Iterator<Item = &'a [String]> {
    table.iter().filter_map(move |cells| {
        let index = cells
            .iter()
            .position(|cell| cell.split(['(', '*']).next().map(str::trim) == Some(label))?;
        Some(&cells[index + 1..])
    })
}

/// A dash in the last column means that the roof has no such edge.
fn read_length(cells: &[String]) -> Option<Decimal> {
    let length = cells.iter().find_map(|cell| parse_feet(cell));
    length.or_else(|| (cells.last()? == "-").then_some(Decimal::ZERO))
}

/// Parses `106' 8"`, `23'` or `11"`.
fn parse_feet(text: &str) -> Option<Decimal> {
    let parse_part = |part: &str| match part.strip_suffix(['\'', '’']) {
        Some(feet) => parse_number(feet),
        None => Some(parse_number(part.strip_suffix(['"', '”'])?)? / INCHES_PER_FOOT),
    };
    let feet: Decimal = text.split(' ').map(parse_part).sum::<Option<_>>()?;
    Some(feet.round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero))
}

fn parse_area(text: &str) -> Option<Decimal> {
    parse_number(text.split_once("ft")?.0.trim())
}

/// The summary page and the pitch page print the same rows.
fn read_pitch_areas(table: &[Vec<String>]) -> Vec<PitchArea> {
    let mut areas: Vec<PitchArea> = Vec::new();
    for cells in table.iter().flat_map(|cells| cells.windows(3)) {
        if let Some((pitch_rise, area_sf)) = parse_pitch(&cells[0]).zip(parse_area(&cells[1]))
            && cells[2].ends_with('%')
            && areas.iter().all(|area| area.pitch_rise != pitch_rise)
        {
            areas.push(PitchArea { pitch_rise, area_sf });
        }
    }
    areas
}
