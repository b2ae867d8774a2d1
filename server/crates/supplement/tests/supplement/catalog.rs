//! Each rule fires on its answers, and is silent once the estimate has the item.

use serde_json::json;

use crate::builders::{Claim, FELT, SHINGLES, TEAR_OFF};

const REPLACEMENT: &[&str] = &[TEAR_OFF, SHINGLES, FELT];

/// Takes the rule, the estimate's rows, the answers, the expected line and the rows that cover it.
macro_rules! test_rule {
    ($rule:ident: $rows:expr, $answers:tt => $expected:literal, $covering_rows:expr) => {
        mod $rule {
            use super::*;

            #[test]
            fn fires_when_the_estimate_lacks_the_item() {
                let claim = Claim::from_rows($rows).merge_answers(json!($answers));

                assert_eq!(claim.summarize_findings(), concat!(stringify!($rule), " ", $expected));
            }

            #[test]
            fn is_silent_when_the_estimate_has_the_item() {
                let claim = Claim::from_rows($rows).merge_answers(json!($answers));

                assert_eq!(claim.add_rows(&$covering_rows).summarize_findings(), "");
            }
        }
    };
}

test_rule!(tear_off: &[SHINGLES, FELT], {} => "20.00 SQ at 68.00", [TEAR_OFF]);
test_rule!(roof_covering: &[TEAR_OFF, FELT], {} => "22.00 SQ at 300.00", [SHINGLES]);
test_rule!(additional_layer: REPLACEMENT, {"layer_count": 3} => "40.00 SQ at 45.00",
    ["Add. layer of comp. shingles, remove & disp. | 40 SQ | 41"]);
test_rule!(shingle_grade: &[TEAR_OFF, "3 tab - comp. shingle roofing | 22 SQ | 250", FELT], {}
    => "22.00 SQ at 30.00", [SHINGLES]);
test_rule!(steep_charge: REPLACEMENT, {"pitch_rise": 7} => "20.00 SQ at 77.00",
    ["R&R Additional charge for steep roof - 7/12 to 9/12 slope | 20 SQ | 80"]);
test_rule!(high_roof: REPLACEMENT, {"stories": 2} => "20.00 SQ at 33.00",
    ["R&R Additional charge for high roof (2 stories or greater) | 20 SQ | 34"]);
test_rule!(underlayment: &[TEAR_OFF, SHINGLES], {} => "20.00 SQ at 42.00", [FELT]);
test_rule!(low_slope_underlayment: REPLACEMENT, {"pitch_rise": 3} => "20.00 SQ at 40.00",
    ["Roofing felt - 15 lb. - double coverage/low slope | 20 SQ | 70"]);
test_rule!(ice_barrier: &[TEAR_OFF, SHINGLES, FELT, "Asphalt starter | 100 LF | 2"],
    {"ice_barrier_required": true, "eave_lf": 100, "eave_overhang_in": 12} => "325.00 SF at 2.00",
    ["Ice & water barrier | 325 SF | 2.10"]);
test_rule!(valley_lining: REPLACEMENT, {"valley_lf": 40} => "40.00 LF at 7.25",
    ["Valley metal | 40 LF | 7"]);
test_rule!(drip_edge: REPLACEMENT, {"drip_edge_lf": 180} => "180.00 LF at 3.50",
    ["Drip edge | 80 LF | 3", "Gutter apron | 100 LF | 3"]);
test_rule!(starter_course: REPLACEMENT, {"eave_lf": 100} => "100.00 LF at 2.40",
    ["Asphalt starter - universal starter course | 100 LF | 2"]);
test_rule!(hip_ridge_cap: REPLACEMENT, {"ridge_lf": 30, "hip_lf": 20} => "50.00 LF at 7.00",
    ["Hip / Ridge cap - composition shingles | 50 LF | 6"]);
test_rule!(ridge_vent: REPLACEMENT, {"ridge_vent_lf": 30} => "30.00 LF at 12.00",
    ["Continuous ridge vent - shingle-over style | 30 LF | 11"]);
test_rule!(roof_vent: REPLACEMENT, {"vents": 3} => "3.00 EA at 82.00",
    ["Roof vent - turtle type | 2 EA | 80", "Roof vent - turbine type | 1 EA | 170"]);
test_rule!(pipe_jack: REPLACEMENT, {"pipe_jack_count": 2} => "2.00 EA at 62.00",
    ["Flashing - pipe jack | 2 EA | 60"]);
test_rule!(step_flashing: REPLACEMENT, {"flashing_lf": 25} => "25.00 LF at 12.00",
    ["Step flashing | 25 LF | 13"]);
test_rule!(counter_flashing: REPLACEMENT, {"headwall_lf": 15} => "15.00 LF at 12.00",
    ["R&R Counterflashing - Apron flashing | 15 LF | 14"]);
test_rule!(chimney_flashing: REPLACEMENT, {"chimney_count": 1} => "1.00 EA at 500.00",
    ["Chimney flashing - average | 1 EA | 560"]);
test_rule!(chimney_cricket: REPLACEMENT, {"cricket_count": 1} => "1.00 EA at 450.00",
    ["Saddle or cricket - up to 25 SF | 1 EA | 400"]);
test_rule!(kick_out_flashing: REPLACEMENT, {"kick_out_count": 2} => "2.00 EA at 35.00",
    ["Flashing - kick-out diverter | 2 EA | 30"]);
test_rule!(skylight_flashing: REPLACEMENT, {"skylight_count": 1} => "1.00 EA at 160.00",
    ["R&R Skylight flashing kit - dome | 1 EA | 150"]);
test_rule!(decking: REPLACEMENT, {"decking_sf": 70} => "96.00 SF at 3.00",
    ["R&R Sheathing - OSB | 96 SF | 3"]);
test_rule!(gutter: REPLACEMENT, {"gutters_lf": 80, "downspout_lf": 20} => "100.00 LF at 10.50",
    ["R&R Gutter - aluminum | 80 LF | 11", "R&R Downspout - aluminum | 20 LF | 11"]);
test_rule!(satellite_dish: REPLACEMENT, {"satellite_dish_count": 1} => "1.00 EA at 52.00",
    ["Detach & Reset Digital satellite system | 1 EA | 50"]);
test_rule!(solar_panel: REPLACEMENT, {"solar_panel_count": 12} => "12.00 EA at 250.00",
    ["Solar panels (Bid Item) | 1 EA | 2800"]);
test_rule!(emergency_tarp: REPLACEMENT, {"tarp_sf": 300} => "300.00 SF at 1.40",
    ["R&R Tarp - all-purpose poly | 300 SF | 1.30"]);
test_rule!(debris_disposal: &["Tear off shingles (no haul off) | 20 SQ | 45", SHINGLES, FELT], {}
    => "1.00 EA at 550.00", ["Haul debris - per pickup truck load | 0.5 EA | 160"]);
test_rule!(permit: REPLACEMENT, {"permit_required": true} => "1.00 EA at 250.00",
    ["Taxes, insurance, permits & fees (Bid Item) | 1 EA | 180"]);
test_rule!(overhead_and_profit: REPLACEMENT,
    {"coordinated_trades": ["roofing", "gutters", "siding"]} => "1.00 EA at 1632.00",
    ["Overhead & Profit | 1 EA | 900"]);
