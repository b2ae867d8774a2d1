use serde_json::json;
use supplement::{PhotoShot, Rule};

use crate::builders::{Claim, FELT, TEAR_OFF, build_measurements};

fn build_failed_repair() -> Claim {
    Claim::from_repair().merge_answers(json!({"replacement_reason": "repair_test_failed"}))
}

#[test]
fn added_squares_use_the_waste_of_the_carrier_rounded_up_to_bundles() {
    let claim = Claim::from_replacement().merge_answers(json!({"squares": 22}));

    assert_eq!(
        claim.summarize_findings(),
        "tear_off 2.00 SQ at 60.00; roof_covering 2.33 SQ at 280.00; underlayment 2.00 SQ at 40.00"
    );
}

#[test]
fn answered_waste_replaces_the_waste_of_the_carrier() {
    let claim = Claim::from_replacement().merge_answers(json!({"waste_percent": 15}));

    assert_eq!(claim.summarize_findings(), "roof_covering 1.00 SQ at 280.00");
}

#[test]
fn bundle_rounding_alone_gives_no_line() {
    let claim = Claim::from_rows(&[TEAR_OFF, "Laminated shingles | 22.33 SQ | 280", FELT])
        .merge_answers(json!({"waste_percent": "11.7"}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn repair_without_a_reason_gets_no_more_squares() {
    let claim = Claim::from_replacement().merge_answers(json!({"squares": 26}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn repair_with_a_reason_is_replaced_net_of_the_repair_lines() {
    let claim = build_failed_repair();

    assert_eq!(
        claim.summarize_findings(),
        "tear_off 20.00 SQ at 48.00; roof_covering 22.00 SQ at 260.00; \
         underlayment 20.00 SQ at 42.00"
    );
}

#[test]
fn net_price_cannot_be_saved() {
    let line = build_failed_repair().find_line(Rule::TearOff).unwrap();

    assert_eq!(line.price_key, None);
}

#[test]
fn justification_states_the_reason_and_the_deducted_lines() {
    let line = build_failed_repair().find_line(Rule::RoofCovering).unwrap();

    assert!(line.justification.en.contains("$880.00 already allowed on line 2"));
    assert!(line.justification.en.contains("failed a repair test"));
}

#[test]
fn failed_repair_test_needs_its_photo() {
    let line = build_failed_repair().find_line(Rule::RoofCovering).unwrap();

    assert_eq!(line.photo, Some(PhotoShot::RepairTest));
}

#[test]
fn tear_off_needs_a_photo_unless_a_report_shows_the_area() {
    for (area_sf, expected) in [(2200, None), (2000, Some(PhotoShot::SlopeMeasurement))] {
        let claim = Claim::from_replacement()
            .add_report(build_measurements(&[(5, area_sf)]))
            .merge_answers(json!({"squares": 22}));

        assert_eq!(claim.find_line(Rule::TearOff).unwrap().photo, expected);
    }
}

#[test]
fn squares_of_another_covering_count_as_allowed() {
    let claim = Claim::from_replacement()
        .add_rows(&[
            "Remove Modified bitumen roof | 4 SQ | 110",
            "Modified bitumen roof | 4 SQ | 450",
        ])
        .merge_answers(json!({"squares": 24}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn remove_and_replace_metal_in_square_feet_gives_one_line_in_squares() {
    let claim = Claim::from_rows(&["R&R Metal roofing - ribbed | 1800 SF | 8.50", FELT])
        .merge_answers(json!({"prior_covering": "metal"}));

    assert_eq!(claim.summarize_findings(), "roof_covering 2.00 SQ at 850.00");
}

#[test]
fn three_tab_roof_estimated_as_three_tab_has_no_grade_difference() {
    let claim = Claim::from_rows(&[TEAR_OFF, "3 tab - comp. shingle roofing | 22 SQ | 250", FELT])
        .merge_answers(json!({"prior_covering": "3-tab"}));

    assert_eq!(claim.summarize_findings(), "");
}
