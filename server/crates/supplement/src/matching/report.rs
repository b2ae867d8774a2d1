//! Pairs the selected roof with a structure of the measurement report.

use std::ops::RangeBounds;

use estimate::{MeasurementReport, RoofMeasurements};
use rust_decimal::Decimal;

use super::Scope;
use crate::Covering;
use crate::money::{keep_positive, round_to_hundredths};
use crate::unit::SQUARE_FEET_PER_SQUARE;

#[derive(Debug)]
pub struct Structure<'a> {
    /// `None` for a report without per-structure summaries.
    pub index: Option<usize>,
    pub measurements: &'a RoofMeasurements,
    /// Leaves out a flat area for which the estimate has no covering.
    pub squares: Option<Decimal>,
}

impl<'a> Structure<'a> {
    fn new(index: Option<usize>, measurements: &'a RoofMeasurements, scope: &Scope) -> Self {
        let total_squares = measurements.area_sf.map(convert_to_squares);
        let structure = Self { index, measurements, squares: total_squares };
        let has_flat_covering = !scope.select_covering_lines(Covering::Other).is_empty();
        match total_squares.zip(structure.sum_squares_by_pitch(..2)) {
            Some((total, flat)) if !has_flat_covering => {
                Self { squares: keep_positive(total - flat), ..structure }
            }
            _ => structure,
        }
    }

    pub fn calculate_perimeter_lf(&self) -> Option<Decimal> {
        Some(self.measurements.eave_lf? + self.measurements.rake_lf?)
    }

    /// Returns `None` if no area has a pitch in `pitch_range`.
    pub fn sum_squares_by_pitch(&self, pitch_range: impl RangeBounds<i32>) -> Option<Decimal> {
        let areas = self.measurements.pitch_areas.iter();
        let matching = areas.filter(|area| pitch_range.contains(&i32::from(area.pitch_rise)));
        let squares = convert_to_squares(matching.map(|area| area.area_sf).sum());
        // A report rounds each area, so their sum can exceed its total.
        keep_positive(squares.min(self.squares?))
    }
}

pub fn convert_to_squares(area_sf: Decimal) -> Decimal {
    round_to_hundredths(area_sf / SQUARE_FEET_PER_SQUARE)
}

/// Returns the structure at `index`, else the one that is closest in area to the selected roof.
/// Returns `None` if the report does not measure that roof on its own.
pub fn select_structure<'a>(
    report: &'a MeasurementReport,
    index: Option<usize>,
    scope: &Scope,
) -> Option<Structure<'a>> {
    if let Some(measurements) = index.and_then(|index| report.structures.get(index)) {
        return Some(Structure::new(index, measurements, scope));
    }
    // Without a sketch the lines may cover only a repair, so the dwelling is the largest structure.
    let is_main_roof = scope.roof_index == scope.roofs.main_index;
    let roof_squares = if is_main_roof {
        scope.get_roof().squares
    } else {
        scope.measure_roof_squares(scope.roof_index)
    };
    let closest = report.structures.iter().enumerate().min_by_key(|(_, measurements)| {
        let squares = convert_to_squares(measurements.area_sf.unwrap_or_default());
        roof_squares.map_or(-squares, |roof_squares| (roof_squares - squares).abs())
    });
    let structure = match closest {
        Some((index, measurements)) => Structure::new(Some(index), measurements, scope),
        None => Structure::new(None, &report.measurements, scope),
    };
    let is_mismatched =
        structure.squares.is_some_and(|squares| matches_other_roofs(squares, scope));
    (!is_mismatched).then_some(structure)
}

/// Whether `squares` is closer to another roof, or to all roofs together, than to the selected one.
fn matches_other_roofs(squares: Decimal, scope: &Scope) -> bool {
    let Some(selected) = scope.measure_roof_squares(scope.roof_index) else { return false };
    let areas = (0..scope.roofs.blocks.len()).filter_map(|index| scope.measure_roof_squares(index));
    let total: Decimal = areas.clone().sum();
    areas.chain([total]).any(|area| (area - squares).abs() < (selected - squares).abs())
}
