//! Rules for the layers between the deck and the covering.

use std::ops::Range;

use rust_decimal::{Decimal, dec};

use super::components::find_component_price;
use super::{Context, Request, request_component};
use crate::matching::{Item, Work, convert_to_squares};
use crate::messages::Argument;
use crate::money::round_to_hundredths;
use crate::{Covering, PriceKey, Rule, Unit};

/// The pitches, over 12, at which shingles need two layers of underlayment.
pub const LOW_SLOPE_PITCHES: Range<i32> = 2..4;

/// How far inside the exterior wall an ice barrier reaches, measured on the level.
const BARRIER_REACH_IN: Decimal = dec!(24);
/// The width of one roll.
const MIN_BARRIER_WIDTH_IN: Decimal = dec!(36);
const INCHES_PER_FOOT: Decimal = dec!(12);

pub fn request_underlayment(context: &Context) -> Option<Request> {
    if context.profile.prior_covering? == Covering::Other || context.scope.is_felt_bundled() {
        return None;
    }
    let required_barrier_sf = request_ice_barrier(context).map(|request| request.required);
    let barrier_squares = measure_barrier_squares(context)?
        .max(convert_to_squares(required_barrier_sf.unwrap_or_default()));
    let required = context.get_covering_squares()? - barrier_squares;
    let request = request_component(context, Rule::Underlayment, required, PriceKey::Underlayment)?
        .with_argument("barrier_squares", Argument::Number(barrier_squares))
        .with_argument("barrier", Argument::Quantity(barrier_squares, Unit::Sq));
    Some(request)
}

pub fn request_second_layer(context: &Context) -> Option<Request> {
    let rule = Rule::LowSlopeUnderlayment;
    let roof_squares = context.get_covering_squares().filter(|_| context.is_shingle())?;
    let required = match context.profile.low_slope_squares {
        // Another covering on a shingle roof is there because of the low slope.
        Some(squares) => (squares - (context.get_squares()? - roof_squares)).min(roof_squares),
        None if LOW_SLOPE_PITCHES.contains(&context.profile.pitch_rise?) => roof_squares,
        None => return None,
    };

    // Carriers also write the second layer as a full membrane or as more felt than roof.
    let barrier_squares = measure_barrier_squares(context)?;
    let bundled_squares =
        if context.scope.is_felt_bundled() { roof_squares } else { Decimal::ZERO };
    let felt_squares = context.scope.measure_allowance(rule)?.quantity + bundled_squares;
    let surplus_squares = felt_squares + barrier_squares - roof_squares;
    if Unit::Sq.is_within_tolerance(required - barrier_squares.max(surplus_squares)) {
        return None;
    }
    let allowance =
        context.scope.measure_items(&[Item::DoubleFelt], Work::Installation, Unit::Sq)?;
    let price = find_component_price(context, rule, PriceKey::Underlayment);
    Some(Request::new(rule, required, allowance, price))
}

pub fn request_ice_barrier(context: &Context) -> Option<Request> {
    let profile = context.profile;
    if !profile.ice_barrier_required? || context.is_florida {
        return None;
    }
    let (eave_lf, overhang_in) = (profile.eave_lf?, profile.eave_overhang_in?);
    let slope_factor = calculate_slope_factor(profile.pitch_rise?)?;
    let width_in = ((overhang_in + BARRIER_REACH_IN) * slope_factor).max(MIN_BARRIER_WIDTH_IN);
    let required = eave_lf * width_in / INCHES_PER_FOOT;
    let request = request_component(context, Rule::IceBarrier, required, PriceKey::IceBarrier)?
        .with_argument("eaves", Argument::Quantity(eave_lf, Unit::Lf))
        .with_argument("overhang_in", Argument::Number(overhang_in))
        .with_argument("width_in", Argument::Number(round_to_hundredths(width_in)));
    Some(request)
}

/// The length along the slope per unit of level run.
fn calculate_slope_factor(pitch_rise: i32) -> Option<Decimal> {
    Decimal::try_from((f64::from(pitch_rise) / 12.0).hypot(1.0)).ok()
}

/// The area of every allowed membrane, which carriers deduct from the felt.
fn measure_barrier_squares(context: &Context) -> Option<Decimal> {
    let items = [Item::IceBarrier, Item::EaveAndValleyBarrier, Item::ValleyMembrane];
    Some(context.scope.measure_items(&items, Work::Installation, Unit::Sq)?.quantity)
}
