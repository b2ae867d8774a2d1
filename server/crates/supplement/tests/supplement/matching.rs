use rust_decimal::dec;
use serde_json::json;
use supplement::{LineKind, Rule};

use crate::builders::{Claim, FELT, SHINGLES, TEAR_OFF};

const DRIP_EDGE: &str = "Drip edge | 100 LF | 3.20";

/// The garage is printed first, and only the garage has drip edge.
fn build_two_roofs() -> Claim {
    Claim::from_rows(&[])
        .add_section("Garage Roof", &[TEAR_OFF, SHINGLES, FELT, DRIP_EDGE])
        .add_rows(&[TEAR_OFF, SHINGLES, FELT])
        .merge_answers(json!({"drip_edge_lf": 100}))
}

#[test]
fn partial_allowance_gives_a_quantity_increase_that_names_its_line() {
    let claim = Claim::from_replacement()
        .add_rows(&[DRIP_EDGE])
        .merge_answers(json!({"drip_edge_lf": 180}));
    let line = claim.find_line(Rule::DripEdge).unwrap();

    assert_eq!(line.kind, LineKind::QuantityIncrease);
    assert_eq!((line.allowed_quantity, line.quantity), (dec!(100), dec!(80)));
    assert_eq!(line.referenced_line_numbers, ["4"]);
}

#[test]
fn removal_quantity_is_not_added_to_the_replacement_quantity() {
    let claim = Claim::from_replacement()
        .add_rows(&["Remove Drip edge | 100 LF | 0.40", DRIP_EDGE])
        .merge_answers(json!({"drip_edge_lf": 180}));

    assert_eq!(claim.summarize_findings(), "drip_edge 80.00 LF at 3.20");
}

#[test]
fn material_and_install_lines_are_one_quantity_at_the_sum_of_their_prices() {
    let claim = Claim::from_replacement()
        .add_rows(&["Material Only Drip edge | 100 LF | 1.10", "Install Drip edge | 100 LF | 2"])
        .merge_answers(json!({"drip_edge_lf": 180}));

    assert_eq!(claim.summarize_findings(), "drip_edge 80.00 LF at 3.10");
}

#[test]
fn rounding_differences_give_no_line() {
    let claim = Claim::from_replacement()
        .add_rows(&["Valley metal | 40 LF | 7"])
        .merge_answers(json!({"valley_lf": "40.99", "squares": "20.3"}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn line_under_25_dollars_is_dropped() {
    let claim = Claim::from_replacement()
        .add_rows(&[DRIP_EDGE])
        .merge_answers(json!({"drip_edge_lf": 105, "flashing_lf": 2}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn core_check_reports_a_line_under_25_dollars() {
    let claim = Claim::from_replacement().merge_answers(json!({"drip_edge_lf": 5, "valley_lf": 2}));

    assert_eq!(
        claim.summarize_findings(),
        "valley_lining 2.00 LF at 7.25; drip_edge 5.00 LF at 3.50"
    );
}

#[test]
fn uncounted_line_is_allowed_only_when_paid_when_incurred() {
    for is_paid_when_incurred in [true, false] {
        let claim = Claim::from_replacement()
            .add_rows(&[DRIP_EDGE])
            .merge_answers(json!({"drip_edge_lf": 100}))
            .edit_last_line(|line| {
                line.counted_in_total = false;
                line.is_paid_when_incurred = is_paid_when_incurred;
            });

        assert_eq!(claim.find_omissions().is_empty(), is_paid_when_incurred);
    }
}

#[test]
fn zero_dollar_notice_is_not_an_item() {
    let claim = Claim::from_replacement()
        .add_rows(&["Permit fees are considered on receipt | 1 EA | 0"])
        .merge_answers(json!({"permit_required": true}));

    assert_eq!(claim.summarize_findings(), "permit 1.00 EA at 250.00");
}

#[test]
fn another_roof_lends_its_price_but_not_its_quantity() {
    assert_eq!(build_two_roofs().summarize_findings(), "drip_edge 100.00 LF at 3.20");
}

#[test]
fn chosen_roof_is_read_instead_of_the_dwelling() {
    let claim = build_two_roofs().merge_answers(json!({"roof_section": ["Garage Roof"]}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn section_outside_every_roof_counts_toward_the_dwelling() {
    let claim = build_two_roofs().add_section("Code Upgrades", &[DRIP_EDGE]);

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn gutters_count_in_any_section() {
    let claim = Claim::from_replacement()
        .add_section("Garage", &["R&R Gutter - aluminum | 80 LF | 11"])
        .merge_answers(json!({"gutters_lf": 80}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn unanswered_questionnaire_gives_no_line() {
    let claim = Claim::default().add_rows(&[TEAR_OFF]);

    assert_eq!(claim.summarize_findings(), "");
}
