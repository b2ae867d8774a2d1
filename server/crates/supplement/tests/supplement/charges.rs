use serde_json::json;
use supplement::Rule;

use crate::builders::Claim;

const STEEP_REMOVAL: &str = "Remove Additional charge for steep roof - 7/12 to 9/12 | 5 SQ | 16";
const STEEP_INSTALLATION: &str = "Additional charge for steep roof - 7/12 to 9/12 | 5.5 SQ | 62";

#[test]
fn steep_code_and_price_follow_the_pitch() {
    for (pitch_rise, code, price) in [
        (9, "RFG STEEP", 77),
        (10, "RFG STEEP>", 117),
        (12, "RFG STEEP>", 117),
        (13, "RFG STEEP>>", 148),
    ] {
        let claim = Claim::from_replacement().merge_answers(json!({"pitch_rise": pitch_rise}));
        let line = claim.find_line(Rule::SteepCharge).unwrap();

        assert_eq!((line.code.as_str(), line.unit_price), (code, price.into()));
    }
}

#[test]
fn pitch_below_seven_has_no_steep_charge() {
    let claim = Claim::from_replacement().merge_answers(json!({"pitch_rise": 6}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn sides_that_lack_different_quantities_get_separate_lines() {
    let claim = Claim::from_replacement()
        .add_rows(&[STEEP_REMOVAL, STEEP_INSTALLATION])
        .merge_answers(json!({"steep_squares": 9}));

    assert_eq!(
        claim.summarize_findings(),
        "steep_charge:removal 4.00 SQ at 16.00; steep_charge:installation 3.50 SQ at 62.00"
    );
}

#[test]
fn partial_steep_allowance_stands_when_steep_squares_is_unanswered() {
    let claim = Claim::from_replacement()
        .add_rows(&[STEEP_REMOVAL, STEEP_INSTALLATION])
        .merge_answers(json!({"pitch_rise": 8}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn absent_side_is_requested_at_the_quantity_of_the_other_side() {
    let claim = Claim::from_replacement()
        .add_rows(&[STEEP_INSTALLATION])
        .merge_answers(json!({"pitch_rise": 8}));

    assert_eq!(claim.summarize_findings(), "steep_charge:removal 5.50 SQ at 17.00");
}

#[test]
fn absent_removal_leaves_out_the_waste_of_the_installation() {
    let claim = Claim::from_replacement()
        .add_rows(&["Additional charge for high roof | 22 SQ | 27"])
        .merge_answers(json!({"stories": 2}));

    assert_eq!(claim.summarize_findings(), "high_roof:removal 20.00 SQ at 7.00");
}

#[test]
fn another_steep_tier_counts_as_allowed_but_lends_no_price() {
    let claim = Claim::from_replacement()
        .add_rows(&[STEEP_REMOVAL, STEEP_INSTALLATION])
        .merge_answers(json!({"pitch_rise": 11, "steep_squares": 9}));

    assert_eq!(
        claim.summarize_findings(),
        "steep_charge:removal 4.00 SQ at 27.00; steep_charge:installation 3.50 SQ at 90.00"
    );
}

#[test]
fn high_roof_squares_limits_the_high_roof_charge() {
    let claim =
        Claim::from_replacement().merge_answers(json!({"stories": 2, "high_roof_squares": 8}));

    assert_eq!(claim.summarize_findings(), "high_roof 8.00 SQ at 33.00");
}
