//! Each rule states a required quantity and a price. `analysis` subtracts what is allowed.

mod charges;
mod components;
mod context;
mod covering;
mod job_costs;
mod measurement_source;
mod request;
mod underlayment;

pub use charges::HIGH_ROOF_STORIES;
use components::request_component;
pub use context::Context;
pub use measurement_source::{MeasurementSource, find_measurement_source};
pub use request::Request;
pub use underlayment::LOW_SLOPE_PITCHES;

use crate::{PriceKey, Rule};

/// Returns no request if an answer that `rule` needs is null or its allowance is unknown.
pub fn apply_rule(rule: Rule, context: &Context) -> Vec<Request> {
    let profile = context.profile;
    let request_quantity = |answer: Option<_>, key| request_component(context, rule, answer?, key);
    let request_count = |answer: Option<i32>, key| request_quantity(answer.map(Into::into), key);
    let request = match rule {
        Rule::TearOff => covering::request_tear_off(context),
        Rule::RoofCovering => covering::request_covering(context),
        Rule::AdditionalLayer => covering::request_additional_layers(context),
        Rule::ShingleGrade => covering::request_shingle_grade(context),
        Rule::SteepCharge => return charges::request_steep_charge(context).unwrap_or_default(),
        Rule::HighRoof => return charges::request_high_roof_charge(context).unwrap_or_default(),
        Rule::Underlayment => underlayment::request_underlayment(context),
        Rule::LowSlopeUnderlayment => underlayment::request_second_layer(context),
        Rule::IceBarrier => underlayment::request_ice_barrier(context),
        Rule::ValleyLining => request_quantity(profile.valley_lf, PriceKey::ValleyLining),
        Rule::DripEdge => request_quantity(profile.drip_edge_lf, PriceKey::DripEdge),
        Rule::StarterCourse => components::request_starter_course(context),
        Rule::HipRidgeCap => components::request_cap(context),
        Rule::RidgeVent => request_quantity(profile.ridge_vent_lf, PriceKey::RidgeVent),
        Rule::RoofVent => request_count(profile.vents, PriceKey::RoofVent),
        Rule::PipeJack => request_count(profile.pipe_jack_count, PriceKey::PipeJack),
        Rule::StepFlashing => request_quantity(profile.flashing_lf, PriceKey::StepFlashing),
        Rule::CounterFlashing => request_quantity(profile.headwall_lf, PriceKey::CounterFlashing),
        Rule::ChimneyFlashing => request_count(profile.chimney_count, PriceKey::ChimneyFlashing),
        Rule::ChimneyCricket => request_count(profile.cricket_count, PriceKey::ChimneyCricket),
        Rule::KickOutFlashing => request_count(profile.kick_out_count, PriceKey::KickOutFlashing),
        Rule::SkylightFlashing => request_count(profile.skylight_count, PriceKey::SkylightFlashing),
        Rule::Decking => components::request_decking(context),
        Rule::Gutter => components::request_gutters(context),
        Rule::SatelliteDish => request_count(profile.satellite_dish_count, PriceKey::SatelliteDish),
        Rule::SolarPanel => request_count(profile.solar_panel_count, PriceKey::SolarPanel),
        Rule::EmergencyTarp => request_quantity(profile.tarp_sf, PriceKey::EmergencyTarp),
        Rule::DebrisDisposal => job_costs::request_debris_disposal(context),
        Rule::Permit => request_count(profile.permit_required.map(i32::from), PriceKey::Permit),
        Rule::OverheadAndProfit => job_costs::request_overhead_and_profit(context),
    };
    request.into_iter().collect()
}
