//! Suggests questionnaire answers. A value copied from a carrier's line can never show that line
//! to be short, so the report comes first, then the sketch, then the line.

use std::collections::BTreeMap;

use estimate::{Estimate, MeasurementReport};
use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::RoofField::{self, *};
use crate::matching::{
    Item, Material, Scope, SteepTier, Structure, Work, convert_to_squares, select_structure,
};
use crate::money::keep_positive;
use crate::rules::{HIGH_ROOF_STORIES, LOW_SLOPE_PITCHES};
use crate::validation::MAX_WASTE_PERCENT;
use crate::{Covering, RoofProfile, RoofSelection, Rule, Unit};

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Prefill {
    pub profile: RoofProfile,
    /// Has an entry for each prefilled answer.
    pub sources: BTreeMap<RoofField, PrefillSource>,
    pub roofs: Vec<RoofOption>,
    pub structures: Vec<StructureOption>,
    /// Whether the carrier replaces under 80% of the measured or typed squares.
    pub is_repair: bool,
    /// The squares that the carrier replaces on the selected roof. Null without an estimate.
    #[schema(required)]
    pub carrier_squares: Option<Decimal>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PrefillSource {
    Estimate,
    Report,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct RoofOption {
    /// The value for `roof_section`.
    pub section: Vec<String>,
    /// The section's heading. Empty for an estimate without headings, which has one roof.
    pub name: String,
    #[schema(required)]
    pub squares: Option<Decimal>,
}

/// Reports number their structures from 1 and do not name them.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct StructureOption {
    /// The value for `report_structure_index`; 0-based.
    pub index: usize,
    #[schema(required)]
    pub squares: Option<Decimal>,
}

pub fn prefill_profile(
    estimate: Option<&Estimate>,
    report: Option<&MeasurementReport>,
    selection: &RoofSelection,
) -> Prefill {
    let empty_estimate = Estimate::default();
    let scope = Scope::new(estimate.unwrap_or(&empty_estimate), selection.roof_section.as_deref());
    let structure = report
        .and_then(|report| select_structure(report, selection.report_structure_index, &scope));
    let structure = structure.as_ref();
    let is_repair = estimate.is_some() && scope.is_repair(structure, selection.squares);

    let mut sources = Sources::default();
    let mut profile = RoofProfile {
        roof_section: estimate.map(|_| scope.get_roof().section.clone()),
        report_structure_index: structure.and_then(|structure| structure.index),
        replacement_reason: selection.replacement_reason,
        ..read_lines(&scope, &mut sources)
    };
    let report_pitch = structure.and_then(|structure| structure.measurements.pitch_rise);
    sources.overwrite_field(
        PitchRise,
        &mut profile.pitch_rise,
        report_pitch.map(i32::from),
        PrefillSource::Report,
    );
    if is_repair && selection.replacement_reason.is_some() {
        // The repaired area says nothing about the size of the whole roof.
        profile.squares = None;
        sources.0.remove(&Squares);
    }
    if !is_repair || selection.replacement_reason.is_some() {
        apply_sketch(&scope, &mut profile, &mut sources);
        if let Some(structure) = structure {
            apply_report(structure, &mut profile, &mut sources);
        }
    }

    Prefill {
        profile,
        sources: sources.0,
        roofs: estimate.map(|_| list_roofs(&scope)).unwrap_or_default(),
        structures: report.map(list_structures).unwrap_or_default(),
        is_repair,
        carrier_squares: estimate.map(|_| scope.measure_replaced_squares(scope.roof_index)),
    }
}

#[derive(Default)]
struct Sources(BTreeMap<RoofField, PrefillSource>);

impl Sources {
    /// Records the estimate as the source of `value`, if there is one, and returns it.
    fn record_source<T>(&mut self, field: RoofField, value: Option<T>) -> Option<T> {
        let mut answer = None;
        self.overwrite_field(field, &mut answer, value, PrefillSource::Estimate);
        answer
    }

    /// Keeps `answer` and its source if `value` is `None`.
    fn overwrite_field<T>(
        &mut self,
        field: RoofField,
        answer: &mut Option<T>,
        value: Option<T>,
        source: PrefillSource,
    ) {
        if value.is_some() {
            *answer = value;
            self.0.insert(field, source);
        }
    }
}

fn read_lines(scope: &Scope, sources: &mut Sources) -> RoofProfile {
    let measure_quantity = |rule| keep_positive(scope.measure_allowance(rule)?.quantity);
    let count_items = |rule| measure_quantity(rule)?.to_i32();
    let measure_length =
        |item| keep_positive(scope.measure_items(&[item], Work::Installation, Unit::Lf)?.quantity);
    let has_item = |item| !scope.select_lines(&[item]).is_empty();
    RoofProfile {
        prior_covering: sources.record_source(PriorCovering, infer_covering(scope)),
        pitch_rise: sources.record_source(PitchRise, infer_pitch(scope)),
        stories: sources
            .record_source(Stories, has_item(Item::HighRoofCharge).then_some(HIGH_ROOF_STORIES)),
        squares: sources.record_source(Squares, measure_quantity(Rule::TearOff)),
        vents: sources.record_source(Vents, count_items(Rule::RoofVent)),
        flashing_lf: sources.record_source(FlashingLf, measure_quantity(Rule::StepFlashing)),
        valley_lf: sources.record_source(ValleyLf, measure_quantity(Rule::ValleyLining)),
        gutters_lf: sources.record_source(GuttersLf, measure_length(Item::Gutter)),
        drip_edge_lf: sources.record_source(DripEdgeLf, measure_quantity(Rule::DripEdge)),
        permit_required: sources
            .record_source(PermitRequired, has_item(Item::Permit).then_some(true)),
        ridge_vent_lf: sources.record_source(RidgeVentLf, measure_quantity(Rule::RidgeVent)),
        pipe_jack_count: sources.record_source(PipeJackCount, count_items(Rule::PipeJack)),
        headwall_lf: sources.record_source(HeadwallLf, measure_length(Item::CounterFlashing)),
        chimney_count: sources.record_source(ChimneyCount, count_items(Rule::ChimneyFlashing)),
        kick_out_count: sources.record_source(KickOutCount, count_items(Rule::KickOutFlashing)),
        skylight_count: sources.record_source(SkylightCount, count_items(Rule::SkylightFlashing)),
        downspout_lf: sources.record_source(DownspoutLf, measure_length(Item::Downspout)),
        satellite_dish_count: sources
            .record_source(SatelliteDishCount, count_items(Rule::SatelliteDish)),
        solar_panel_count: sources.record_source(SolarPanelCount, count_items(Rule::SolarPanel)),
        ..RoofProfile::default()
    }
}

fn apply_sketch(scope: &Scope, profile: &mut RoofProfile, sources: &mut Sources) {
    let sketch = scope.get_roof();
    for (field, answer, value) in [
        (Squares, &mut profile.squares, sketch.squares),
        (DripEdgeLf, &mut profile.drip_edge_lf, sketch.perimeter_lf),
        (ValleyLf, &mut profile.valley_lf, sketch.valley_lf),
        (EaveLf, &mut profile.eave_lf, sketch.eave_lf),
        (RidgeLf, &mut profile.ridge_lf, sketch.ridge_lf),
        (HipLf, &mut profile.hip_lf, sketch.hip_lf),
    ] {
        sources.overwrite_field(field, answer, value, PrefillSource::Estimate);
    }
}

fn apply_report(structure: &Structure, profile: &mut RoofProfile, sources: &mut Sources) {
    let report = structure.measurements;
    // The steep charge is priced at the main pitch's tier, so a lower tier's area is left out.
    let tier = profile.pitch_rise.and_then(SteepTier::from_pitch).unwrap_or(SteepTier::Steep);
    let steep_squares = structure.sum_squares_by_pitch(tier.get_minimum_pitch()..);
    let low_slope_squares = structure.sum_squares_by_pitch(LOW_SLOPE_PITCHES);
    // Reports calculate their suggested waste for asphalt shingles.
    let is_shingle = profile.prior_covering.is_none_or(Covering::is_shingle);
    let waste_percent = report
        .suggested_waste_percent
        .filter(|percent| is_shingle && *percent <= MAX_WASTE_PERCENT);
    for (field, answer, value) in [
        (Squares, &mut profile.squares, structure.squares),
        (DripEdgeLf, &mut profile.drip_edge_lf, structure.calculate_perimeter_lf()),
        (FlashingLf, &mut profile.flashing_lf, report.step_flashing_lf),
        (ValleyLf, &mut profile.valley_lf, report.valley_lf),
        (EaveLf, &mut profile.eave_lf, report.eave_lf),
        (RidgeLf, &mut profile.ridge_lf, report.ridge_lf),
        (HipLf, &mut profile.hip_lf, report.hip_lf),
        (SteepSquares, &mut profile.steep_squares, steep_squares),
        (LowSlopeSquares, &mut profile.low_slope_squares, low_slope_squares),
        (WastePercent, &mut profile.waste_percent, waste_percent),
        (HeadwallLf, &mut profile.headwall_lf, report.headwall_flashing_lf.and_then(keep_positive)),
    ] {
        sources.overwrite_field(field, answer, value, PrefillSource::Report);
    }
}

/// The tear-off names what is on the roof. Where it states no grade, the new covering does.
fn infer_covering(scope: &Scope) -> Option<Covering> {
    [Item::Covering, Item::ShingleRepair].into_iter().find_map(|item| {
        [Work::Removal, Work::Installation].into_iter().find_map(|work| {
            match scope.select_lines(&[item]).filter_work(work).find_largest()?.material {
                Material::Known(covering) => Some(covering),
                Material::Shingle | Material::Unstated => None,
            }
        })
    })
}

/// An estimate prints no pitch, but a steep charge on most of the roof gives its lower bound.
fn infer_pitch(scope: &Scope) -> Option<i32> {
    let charge = scope.select_lines(&[Item::SteepCharge]).find_largest()?;
    let half_of_roof = scope.measure_roof_squares(scope.roof_index)? / Decimal::TWO;
    (charge.convert_quantity(Unit::Sq)? > half_of_roof)
        .then_some(charge.steep_tier?.get_minimum_pitch())
}

fn list_roofs(scope: &Scope) -> Vec<RoofOption> {
    let blocks = scope.roofs.blocks.iter().enumerate();
    blocks
        .map(|(index, block)| RoofOption {
            section: block.section.clone(),
            name: block.section.last().cloned().unwrap_or_default(),
            squares: scope.measure_roof_squares(index),
        })
        .collect()
}

fn list_structures(report: &MeasurementReport) -> Vec<StructureOption> {
    let areas = report.structures.iter().map(|structure| structure.area_sf.map(convert_to_squares));
    areas.enumerate().map(|(index, squares)| StructureOption { index, squares }).collect()
}
