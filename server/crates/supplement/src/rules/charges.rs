//! The steep and high roof charges, which each have a removal side and an installation side.

use rust_decimal::Decimal;

use super::{Context, Request};
use crate::matching::{Item, SteepTier, Work};
use crate::messages::Argument;
use crate::prices::Price;
use crate::{PriceKey, Rule, Unit};

pub const HIGH_ROOF_STORIES: i32 = 2;

struct Charge {
    rule: Rule,
    /// The answered area that the charge applies to. `None` means the whole roof.
    partial_squares: Option<Decimal>,
    steep_tier: Option<SteepTier>,
    removal_key: PriceKey,
    installation_key: PriceKey,
}

pub fn request_steep_charge(context: &Context) -> Option<Vec<Request>> {
    use PriceKey::*;

    let partial_squares = context.profile.steep_squares;
    let pitch_rise = context.profile.pitch_rise.unwrap_or_default();
    let pitch_tier = SteepTier::from_pitch(pitch_rise);
    if pitch_tier.is_none() && partial_squares.is_none() {
        return None;
    }
    let carrier_line = context.scope.select_lines(&[Item::SteepCharge]).find_largest();
    let tier = pitch_tier.or_else(|| carrier_line?.steep_tier).unwrap_or(SteepTier::Steep);
    let rule = Rule::SteepCharge;
    let (code, removal_key, installation_key) = match tier {
        SteepTier::Steep => (rule.get_definition().code, SteepRemoval, SteepInstallation),
        SteepTier::Steeper => ("RFG STEEP>", SteeperRemoval, SteeperInstallation),
        SteepTier::Steepest => ("RFG STEEP>>", SteepestRemoval, SteepestInstallation),
    };
    let charge =
        Charge { rule, partial_squares, steep_tier: Some(tier), removal_key, installation_key };
    let requests = request_charge(context, &charge)?.into_iter().map(|request| {
        Request { code, ..request }
            .with_argument("tier", Argument::Text(tier.to_string()))
            .with_argument("pitch_rise", pitch_rise)
    });
    Some(requests.collect())
}

pub fn request_high_roof_charge(context: &Context) -> Option<Vec<Request>> {
    let stories = context.profile.stories.filter(|stories| *stories >= HIGH_ROOF_STORIES)?;
    let charge = Charge {
        rule: Rule::HighRoof,
        partial_squares: context.profile.high_roof_squares,
        steep_tier: None,
        removal_key: PriceKey::HighRoofRemoval,
        installation_key: PriceKey::HighRoofInstallation,
    };
    let requests = request_charge(context, &charge)?.into_iter();
    Some(requests.map(|request| request.with_argument("stories", stories)).collect())
}

/// Returns one request when both sides lack the same quantity, else one for each side.
fn request_charge(context: &Context, charge: &Charge) -> Option<Vec<Request>> {
    let removal = request_side(context, charge, Work::Removal)?;
    let installation = request_side(context, charge, Work::Installation)?;
    if removal.calculate_shortfall() != installation.calculate_shortfall() {
        return Some(vec![removal, installation]);
    }
    let price = Price {
        amount: removal.price.amount + installation.price.amount,
        source: removal.price.source.max(installation.price.source),
        key: None,
    };
    let mut combined = Request { side: None, price, ..removal };
    let lines = context.scope.select_lines(charge.rule.get_definition().items);
    combined.allowance.line_numbers = lines.list_line_numbers();
    Some(vec![combined])
}

fn request_side(context: &Context, charge: &Charge, side: Work) -> Option<Request> {
    let (key, other_side) = match side {
        Work::Removal => (charge.removal_key, Work::Installation),
        _ => (charge.installation_key, Work::Removal),
    };
    let lines = context.scope.select_lines(charge.rule.get_definition().items);
    let allowance = lines.measure_allowance(side, Unit::Sq)?;
    let other = lines.measure_allowance(other_side, Unit::Sq)?;

    let (required, extent, supporting_line_numbers) = match charge.partial_squares {
        Some(squares) => (squares, "partial", Vec::new()),
        None if lines.is_empty() => (context.profile.squares?, "whole", Vec::new()),
        // The carrier measured the area and the contractor did not, so only an absent side is short.
        None if allowance.quantity.is_zero() => {
            (other.quantity.min(context.profile.squares?), "other_side", other.line_numbers)
        }
        None => (allowance.quantity, "partial", Vec::new()),
    };
    let carrier_price = context.find_carrier_price(charge.rule, |lines| {
        lines.filter(|line| line.steep_tier == charge.steep_tier).find_price(side, Unit::Sq)
    });
    let price = context.resolve_price(key, carrier_price);
    let request =
        Request::new(charge.rule, required, allowance, price).with_argument("extent", extent);
    Some(Request { side: Some(side), supporting_line_numbers, ..request })
}
