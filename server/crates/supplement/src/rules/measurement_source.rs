//! Finds the document in which an adjuster can check a measurement.

use rust_decimal::Decimal;
use strum::Display;

use super::{Context, LOW_SLOPE_PITCHES};
use crate::Rule;
use crate::matching::{SteepTier, Structure};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Display)]
#[strum(serialize_all = "snake_case")]
pub enum MeasurementSource {
    Sketch,
    Report,
}

/// Returns the document that shows `quantity` for `rule`, or `None` if the contractor measured it.
pub fn find_measurement_source(
    context: &Context,
    rule: Rule,
    quantity: Decimal,
) -> Option<MeasurementSource> {
    let sketch = context.scope.get_roof();
    let sketch_quantity = match rule {
        Rule::TearOff => sketch.squares,
        Rule::ValleyLining => sketch.valley_lf,
        Rule::DripEdge => sketch.perimeter_lf,
        Rule::StarterCourse => sketch.eave_lf,
        Rule::HipRidgeCap => Some([sketch.ridge_lf, sketch.hip_lf].iter().flatten().sum()),
        _ => None,
    };
    let report_quantity =
        context.structure.as_ref().and_then(|structure| read_report(structure, rule));
    let unit = rule.get_definition().unit;
    [(MeasurementSource::Report, report_quantity), (MeasurementSource::Sketch, sketch_quantity)]
        .into_iter()
        .find_map(|(source, shown)| {
            unit.is_within_tolerance((shown? - quantity).abs()).then_some(source)
        })
}

fn read_report(structure: &Structure, rule: Rule) -> Option<Decimal> {
    let report = structure.measurements;
    match rule {
        Rule::TearOff => structure.squares,
        Rule::SteepCharge => structure.sum_squares_by_pitch(SteepTier::Steep.get_minimum_pitch()..),
        Rule::LowSlopeUnderlayment => structure.sum_squares_by_pitch(LOW_SLOPE_PITCHES),
        Rule::ValleyLining => report.valley_lf,
        Rule::DripEdge => structure.calculate_perimeter_lf(),
        Rule::StarterCourse => report.eave_lf,
        Rule::HipRidgeCap => Some([report.ridge_lf, report.hip_lf].iter().flatten().sum()),
        Rule::StepFlashing => report.step_flashing_lf,
        Rule::CounterFlashing => report.headwall_flashing_lf,
        _ => None,
    }
}
