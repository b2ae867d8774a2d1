//! Rules for components that the contractor measures or counts.

use rust_decimal::{Decimal, dec};

use super::{Context, Request};
use crate::matching::{Item, Work};
use crate::messages::Argument;
use crate::prices::Price;
use crate::{Covering, ExclusionReason, PriceKey, Rule, Unit};

/// One 4 × 8 ft sheet.
const DECKING_SHEET_SF: Decimal = dec!(32);

pub fn request_component(
    context: &Context,
    rule: Rule,
    required: Decimal,
    key: PriceKey,
) -> Option<Request> {
    let allowance = context.scope.measure_allowance(rule)?;
    Some(Request::new(rule, required, allowance, find_component_price(context, rule, key)))
}

pub fn find_component_price(context: &Context, rule: Rule, key: PriceKey) -> Price {
    let (work, unit) = (rule.get_work(), key.unit());
    let exact = context.find_carrier_price(rule, |lines| lines.find_price(work, unit));
    let combined = context.find_carrier_price(rule, |lines| lines.find_combined_price(unit));
    let carrier_price = if work != Work::Installation {
        exact
    } else if rule.has_separate_removal() || !context.is_full_replacement {
        combined.or(exact)
    } else {
        // The tear-off already removes the item, so a remove-and-replace price is only a ceiling.
        let own_price = context.resolve_price(key, None).amount;
        exact.or(combined.filter(|price| *price <= own_price))
    };
    context.resolve_price(key, carrier_price)
}

pub fn request_starter_course(context: &Context) -> Option<Request> {
    let eave_lf = context.profile.eave_lf.filter(|_| context.is_shingle())?;
    let request =
        request_component(context, Rule::StarterCourse, eave_lf, PriceKey::StarterCourse)?;
    Some(Request { exclusion_reason: find_exclusion_reason(context, Item::Starter), ..request })
}

pub fn request_cap(context: &Context) -> Option<Request> {
    let profile = context.profile;
    let key = match profile.prior_covering? {
        Covering::Tile => PriceKey::HipRidgeCapTile,
        // A membrane roof has ridges but no cap.
        Covering::Other if context.scope.select_lines(&[Item::HipRidgeCap]).is_empty() => {
            return None;
        }
        _ => PriceKey::HipRidgeCap,
    };
    let required = profile.ridge_lf.unwrap_or_default() + profile.hip_lf.unwrap_or_default();
    let request = request_component(context, Rule::HipRidgeCap, required, key)?;
    Some(Request { exclusion_reason: find_exclusion_reason(context, Item::HipRidgeCap), ..request })
}

fn find_exclusion_reason(context: &Context, item: Item) -> Option<ExclusionReason> {
    if context.scope.is_counted_in_waste(item) {
        return Some(ExclusionReason::CountedInWaste);
    }
    let is_three_tab = context.profile.prior_covering == Some(Covering::ThreeTab);
    is_three_tab.then_some(ExclusionReason::ThreeTabRoof)
}

pub fn request_decking(context: &Context) -> Option<Request> {
    let sheet_count = (context.profile.decking_sf? / DECKING_SHEET_SF).ceil();
    let required = sheet_count * DECKING_SHEET_SF;
    let request = request_component(context, Rule::Decking, required, PriceKey::Decking)?;
    Some(request.with_argument("sheet_count", Argument::Number(sheet_count)))
}

pub fn request_gutters(context: &Context) -> Option<Request> {
    let (gutters_lf, downspout_lf) = (context.profile.gutters_lf, context.profile.downspout_lf);
    let (items, parts): (&[_], _) = match downspout_lf {
        Some(_) => (&[Item::Gutter, Item::Downspout], "both"),
        None => (&[Item::Gutter], "gutters"),
    };
    let required = gutters_lf.unwrap_or_default() + downspout_lf.unwrap_or_default();
    let allowance = context.scope.measure_items(items, Work::Installation, Unit::Lf)?;
    let price = find_component_price(context, Rule::Gutter, PriceKey::Gutter);
    Some(Request::new(Rule::Gutter, required, allowance, price).with_argument("parts", parts))
}
