//! Rules for removing and installing the roof covering.

use estimate::LineAction;
use rust_decimal::{Decimal, dec};

use super::{Context, MeasurementSource, Request, find_measurement_source, request_component};
use crate::matching::{Allowance, Item, Material, Work};
use crate::messages::Argument;
use crate::prices::Price;
use crate::{Covering, PhotoShot, PriceKey, ReplacementReason, Rule, Unit};

const DEFAULT_WASTE_PERCENT: Decimal = dec!(10);
const BUNDLES_PER_SQUARE: Decimal = dec!(3);

pub fn request_tear_off(context: &Context) -> Option<Request> {
    if is_removal_bundled(context) {
        return None;
    }
    let rule = Rule::TearOff;
    let carrier_price =
        context.find_carrier_price(rule, |lines| lines.find_price(Work::Removal, Unit::Sq));
    let resolve_price = |key| context.resolve_price(key, carrier_price);
    let price = match context.profile.prior_covering? {
        Covering::ThreeTab | Covering::Architectural => resolve_price(PriceKey::TearOffShingle),
        Covering::Tile => resolve_price(PriceKey::TearOffTile),
        Covering::Metal => resolve_price(PriceKey::TearOffMetal),
        Covering::Other => Price::from_estimate(carrier_price?),
    };
    let allowance = context.scope.measure_allowance(rule)?;
    let request = Request::new(rule, context.get_squares()?, allowance, price);
    Some(Request { photo: select_measurement_photo(context), ..request })
}

pub fn request_covering(context: &Context) -> Option<Request> {
    let covering = context.profile.prior_covering?;
    let squares = context.get_covering_squares()?;
    let lines = context.scope.select_lines(&[Item::Covering]);
    let lines = lines.filter(|line| line.material.is_compatible_with(covering));
    let allowance = lines.measure_allowance(Work::Installation, Unit::Sq)?;

    let (waste_percent, waste_source) = select_waste(context, covering, &allowance);
    let mut required = squares * (Decimal::ONE + waste_percent / Decimal::ONE_HUNDRED);
    // Checked before rounding up to bundles, which alone must not create a line.
    if Unit::Sq.is_within_tolerance(required - allowance.quantity) {
        return None;
    }
    if covering.is_shingle() {
        required = (required * BUNDLES_PER_SQUARE).ceil() / BUNDLES_PER_SQUARE;
    }

    let price = find_covering_price(context, covering)?;
    let request = Request::new(Rule::RoofCovering, required, allowance, price)
        .with_argument("area", Argument::Quantity(squares, Unit::Sq))
        .with_argument("waste_percent", Argument::Number(waste_percent))
        .with_argument("waste_source", waste_source);
    Some(Request { photo: select_reason_photo(context), ..request })
}

/// Returns the waste percentage and the message variant that names its source.
fn select_waste(
    context: &Context,
    covering: Covering,
    allowance: &Allowance,
) -> (Decimal, &'static str) {
    if let Some(percent) = context.profile.waste_percent {
        return (percent, "contractor");
    }
    if context.replacement_reason.is_some() || allowance.quantity.is_zero() {
        return (DEFAULT_WASTE_PERCENT, "contractor");
    }
    match context.scope.calculate_waste_factor(covering) {
        // Truncated, so that the printed percentage reproduces the quantity and never adds to it.
        Some(factor) => {
            (((factor - Decimal::ONE) * Decimal::ONE_HUNDRED).trunc_with_scale(2), "estimate")
        }
        None => (Decimal::ZERO, "none"),
    }
}

fn find_covering_price(context: &Context, covering: Covering) -> Option<Price> {
    let carrier_price = context.find_carrier_price(Rule::RoofCovering, |lines| {
        let same_grade = lines
            .filter(|line| !matches!(line.material, Material::Known(known) if known != covering));
        if is_removal_bundled(context) {
            same_grade.find_combined_price(Unit::Sq)
        } else {
            same_grade.find_price(Work::Installation, Unit::Sq)
        }
    });
    let key = match covering {
        Covering::ThreeTab => PriceKey::CoveringThreeTab,
        Covering::Architectural => PriceKey::CoveringArchitectural,
        Covering::Tile => PriceKey::CoveringTile,
        Covering::Metal => PriceKey::CoveringMetal,
        Covering::Other => return carrier_price.map(Price::from_estimate),
    };
    Some(context.resolve_price(key, carrier_price))
}

/// Whether the carrier prices tear-off and covering as one line, as is usual for metal. The
/// covering's request then includes the tear-off.
fn is_removal_bundled(context: &Context) -> bool {
    let main_line = context.scope.select_lines(&[Item::Covering]).find_largest();
    main_line.zip(context.profile.prior_covering).is_some_and(|(line, covering)| {
        line.action == LineAction::RemoveAndReplace && line.material.is_compatible_with(covering)
    })
}

fn select_measurement_photo(context: &Context) -> Option<PhotoShot> {
    let source = find_measurement_source(context, Rule::TearOff, context.get_squares()?);
    (source != Some(MeasurementSource::Report)).then_some(PhotoShot::SlopeMeasurement)
}

fn select_reason_photo(context: &Context) -> Option<PhotoShot> {
    match context.replacement_reason? {
        ReplacementReason::ProductDiscontinued => Some(PhotoShot::ProductLabel),
        ReplacementReason::RepairTestFailed => Some(PhotoShot::RepairTest),
        ReplacementReason::OtherSlopesDamaged => Some(PhotoShot::DamagedSlopes),
        ReplacementReason::RoofUndermeasured => select_measurement_photo(context),
    }
}

pub fn request_additional_layers(context: &Context) -> Option<Request> {
    let layer_count = context.profile.layer_count?;
    let squares = context.get_covering_squares()?;
    let required = squares * Decimal::from(layer_count - 1);
    let request =
        request_component(context, Rule::AdditionalLayer, required, PriceKey::AdditionalLayer)?
            .with_argument("layer_count", layer_count)
            .with_argument("area", Argument::Quantity(squares, Unit::Sq));
    Some(request)
}

pub fn request_shingle_grade(context: &Context) -> Option<Request> {
    let measure_quantity = |covering| {
        context
            .scope
            .select_covering_lines(covering)
            .measure_allowance(Work::Installation, Unit::Sq)
    };
    let has_architectural_line = !measure_quantity(Covering::Architectural)?.quantity.is_zero();
    if context.profile.prior_covering? != Covering::Architectural || has_architectural_line {
        return None;
    }
    let three_tab = measure_quantity(Covering::ThreeTab)?;
    let price = Price { key: None, ..context.resolve_price(PriceKey::ShingleGrade, None) };
    let request = Request::new(Rule::ShingleGrade, three_tab.quantity, Allowance::default(), price);
    Some(Request { supporting_line_numbers: three_tab.line_numbers, ..request })
}
