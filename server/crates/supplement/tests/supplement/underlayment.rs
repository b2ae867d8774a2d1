use rust_decimal::dec;
use serde_json::json;
use supplement::Rule;

use crate::builders::{Claim, FELT, SHINGLES, TEAR_OFF};

/// Requires 300 SF: 100 LF at the minimum width of 3 ft.
fn require_ice_barrier(claim: Claim) -> Claim {
    claim
        .merge_answers(json!({"ice_barrier_required": true, "eave_lf": 100, "eave_overhang_in": 0}))
}

#[test]
fn shingles_with_felt_cover_the_underlayment() {
    let claim = Claim::from_rows(&[TEAR_OFF, "Laminated shingle rfg. - w/ felt | 22 SQ | 330"]);

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn felt_on_the_tear_off_line_does_not_cover_the_underlayment() {
    let claim = Claim::from_rows(&["Remove Laminated shingles - w/ felt | 20 SQ | 60", SHINGLES]);

    assert_eq!(claim.summarize_findings(), "underlayment 20.00 SQ at 42.00");
}

#[test]
fn allowed_ice_barrier_reduces_the_underlayment() {
    let claim = Claim::from_rows(&[TEAR_OFF, SHINGLES, "Ice & water barrier | 600 SF | 2"]);

    assert_eq!(claim.summarize_findings(), "underlayment 14.00 SQ at 42.00");
}

#[test]
fn required_ice_barrier_reduces_the_underlayment() {
    let claim = require_ice_barrier(Claim::from_rows(&[TEAR_OFF, SHINGLES]));

    assert_eq!(claim.find_line(Rule::Underlayment).unwrap().quantity, dec!(17));
}

#[test]
fn ice_barrier_in_linear_feet_silences_the_rules_that_need_its_area() {
    let claim = require_ice_barrier(Claim::from_rows(&[
        TEAR_OFF,
        SHINGLES,
        "Ice/Water Shield | 50 LF | 8",
    ]));

    assert_eq!(claim.find_line(Rule::Underlayment), None);
    assert_eq!(claim.find_line(Rule::IceBarrier), None);
}

#[test]
fn valley_membrane_does_not_count_toward_the_eaves() {
    let claim = require_ice_barrier(Claim::from_replacement())
        .add_rows(&["Ice & water barrier | 120 SF | 2 | Valleys only"]);

    assert_eq!(claim.find_line(Rule::IceBarrier).unwrap().quantity, dec!(300));
}

#[test]
fn ice_barrier_needs_an_answered_overhang() {
    let claim = require_ice_barrier(Claim::from_replacement())
        .merge_answers(json!({"eave_overhang_in": null}));

    assert_eq!(claim.find_line(Rule::IceBarrier), None);
}

#[test]
fn ice_barrier_is_never_requested_in_florida() {
    let claim = Claim { state_code: Some("FL"), ..require_ice_barrier(Claim::from_replacement()) };

    assert_eq!(claim.find_line(Rule::IceBarrier), None);
}

#[test]
fn full_membrane_covers_a_low_slope() {
    let claim = Claim::from_rows(&[TEAR_OFF, SHINGLES, "Ice & water barrier | 2000 SF | 2"])
        .merge_answers(json!({"pitch_rise": 3}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn second_felt_line_covers_a_low_slope() {
    let claim = Claim::from_replacement().add_rows(&[FELT]).merge_answers(json!({"pitch_rise": 3}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn low_slope_squares_applies_at_any_main_pitch() {
    let claim = Claim::from_replacement().merge_answers(json!({"low_slope_squares": 4}));

    assert_eq!(claim.summarize_findings(), "low_slope_underlayment 4.00 SQ at 40.00");
}
