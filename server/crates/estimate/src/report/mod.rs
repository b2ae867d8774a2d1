//! Reads aerial measurement reports.

mod eagleview;
mod hover;

use crate::layout::{PageRows, Row, iterate_rows};
use crate::text::is_digits;
use crate::{MeasurementReport, RoofMeasurements};

pub fn read_report(pages: &[PageRows]) -> Option<MeasurementReport> {
    let (overall_rows, structures) = split_structures(pages);
    let structures: Vec<RoofMeasurements> =
        structures.iter().filter_map(|rows| read_measurements(rows)).collect();
    let measurements = match (read_measurements(&overall_rows), structures.as_slice()) {
        (Some(measurements), _) => measurements,
        (None, [only_structure]) => only_structure.clone(),
        (None, _) => return None,
    };
    Some(MeasurementReport { measurements, structures })
}

/// Returns the rows about the whole property, and the rows under each `Structure #1` heading.
fn split_structures<'a>(pages: &'a [PageRows]) -> (Vec<&'a Row>, Vec<Vec<&'a Row>>) {
    let mut overall_rows = Vec::new();
    let mut structures: Vec<Vec<&Row>> = Vec::new();
    let mut is_in_structure = false;
    for row in iterate_rows(pages) {
        if row.key.strip_prefix("structure").is_some_and(is_digits) {
            structures.push(Vec::new());
            is_in_structure = true;
        } else if row.key.starts_with("allstructures") {
            is_in_structure = false;
        }
        structures.last_mut().filter(|_| is_in_structure).unwrap_or(&mut overall_rows).push(row);
    }
    (overall_rows, structures)
}

fn read_measurements(rows: &[&Row]) -> Option<RoofMeasurements> {
    let readers = [eagleview::read_measurements, hover::read_measurements];
    let mut roof = readers.into_iter().map(|read| read(rows)).find(|roof| {
        roof.area_sf.is_some() && (roof.eave_lf.is_some() || roof.pitch_rise.is_some())
    })?;
    let largest_area = roof.pitch_areas.iter().max_by_key(|area| area.area_sf);
    roof.pitch_rise = roof.pitch_rise.or(largest_area.map(|area| area.pitch_rise));
    Some(roof)
}

/// Parses `8/12` or `8 / 12`.
fn parse_pitch(text: &str) -> Option<u8> {
    let (rise, run) = text.split_once('/')?;
    if run.trim() == "12" { rise.trim().parse().ok() } else { None }
}
