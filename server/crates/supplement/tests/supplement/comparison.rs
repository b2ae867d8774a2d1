use rust_decimal::dec;
use serde_json::json;
use supplement::{SentLine, compare_estimates};

use crate::builders::{Claim, FELT, SHINGLES, TEAR_OFF};

const STEEP_INSTALLATION: &str = "Additional charge for steep roof - 7/12 to 9/12 | 22 SQ | 62";

/// Sends the findings of `baseline`, then `manual_lines`, and formats each result.
fn summarize_grants(baseline: &Claim, revised: &Claim, manual_lines: &[SentLine]) -> Vec<String> {
    let findings = baseline.find_omissions().into_iter().map(|finding| SentLine {
        key: Some(finding.key),
        description: finding.description.es,
        quantity: finding.quantity,
        unit: finding.unit.to_string(),
        unit_price: finding.unit_price,
    });
    let sent_lines: Vec<_> = findings.chain(manual_lines.iter().cloned()).collect();
    let roof_section = baseline.profile.roof_section.as_deref();
    let grants =
        compare_estimates(&baseline.estimate, &revised.estimate, roof_section, &sent_lines);
    grants
        .into_iter()
        .map(|grant| match grant {
            Some(grant) if grant.is_complete => format!("all for {}", grant.amount),
            Some(grant) => format!("{} for {}", grant.quantity, grant.amount),
            None => "unmatched".into(),
        })
        .collect()
}

fn build_manual_line(description: &str) -> SentLine {
    SentLine {
        key: None,
        description: description.into(),
        quantity: dec!(10),
        unit: "LF".into(),
        unit_price: dec!(15),
    }
}

/// Asks for 36 LF beyond the 24 LF allowed.
fn build_short_valley() -> Claim {
    Claim::from_replacement()
        .add_rows(&["Valley metal | 24 LF | 7"])
        .merge_answers(json!({"valley_lf": 60}))
}

#[test]
fn granted_quantity_is_the_increase_from_zero_up_to_the_sent_quantity() {
    for (revised_lf, expected) in [
        (10, "0.00 for 0.00"),
        (24, "0.00 for 0.00"),
        (34, "10.00 for 80.00"),
        (90, "all for 288.00"),
    ] {
        let revised =
            Claim::from_replacement().add_rows(&[&format!("Valley metal | {revised_lf} LF | 8")]);

        assert_eq!(summarize_grants(&build_short_valley(), &revised, &[]), [expected]);
    }
}

#[test]
fn renamed_renumbered_and_split_lines_are_matched() {
    let revised = Claim::default().add_section(
        "Roof1",
        &[
            "Material Only Valley metal | 60 LF | 3",
            SHINGLES,
            "Install Valley metal | 60 LF | 5",
            TEAR_OFF,
        ],
    );

    assert_eq!(summarize_grants(&build_short_valley(), &revised, &[]), ["all for 288.00"]);
}

#[test]
fn increase_on_another_roof_is_not_granted() {
    let revised =
        build_short_valley().add_section("Garage", &[SHINGLES, "Valley metal | 36 LF | 7"]);

    assert_eq!(summarize_grants(&build_short_valley(), &revised, &[]), ["0.00 for 0.00"]);
}

#[test]
fn revised_line_in_another_unit_is_unmatched() {
    let revised = build_short_valley().add_rows(&["Ice & water barrier - valleys | 108 SF | 2"]);

    assert_eq!(summarize_grants(&build_short_valley(), &revised, &[]), ["unmatched"]);
}

#[test]
fn charge_granted_on_two_lines_adds_both_sides() {
    let baseline = Claim::from_replacement().merge_answers(json!({"pitch_rise": 8}));
    let revised = baseline
        .clone()
        .add_rows(&["Remove Additional charge for steep roof | 20 SQ | 16", STEEP_INSTALLATION]);

    assert_eq!(summarize_grants(&baseline, &revised, &[]), ["all for 1560.00"]);
}

#[test]
fn charge_granted_on_one_side_is_incomplete() {
    let baseline = Claim::from_replacement().merge_answers(json!({"pitch_rise": 8}));
    let revised = baseline.clone().add_rows(&[STEEP_INSTALLATION]);

    assert_eq!(summarize_grants(&baseline, &revised, &[]), ["20.00 for 1240.00"]);
}

#[test]
fn granted_replacement_is_net_of_the_withdrawn_repair_lines() {
    let baseline =
        Claim::from_repair().merge_answers(json!({"replacement_reason": "repair_test_failed"}));

    assert_eq!(
        summarize_grants(&baseline, &Claim::from_replacement(), &[]),
        ["all for 800.00", "all for 5280.00", "all for 800.00"]
    );
}

#[test]
fn shingle_grade_is_granted_at_the_price_difference() {
    let baseline = Claim::from_rows(&[TEAR_OFF, "3 tab shingles | 22 SQ | 255", FELT]);

    assert_eq!(summarize_grants(&baseline, &Claim::from_replacement(), &[]), ["all for 550.00"]);
}

#[test]
fn overhead_and_profit_is_granted_from_the_summary() {
    let baseline = Claim::from_replacement()
        .merge_answers(json!({"coordinated_trades": ["roofing", "siding", "hvac"]}));
    let mut revised = baseline.clone();
    revised.estimate.summary.overhead_and_profit = Some(dec!(1700.00));

    assert_eq!(summarize_grants(&baseline, &revised, &[]), ["all for 1700.00"]);
}

#[test]
fn manual_line_is_matched_only_when_its_description_classifies() {
    let revised = Claim::from_replacement().add_rows(&["Step flashing | 10 LF | 13"]);
    let manual_lines = ["Step flashing at the porch", "Copper finial"].map(build_manual_line);

    assert_eq!(
        summarize_grants(&Claim::from_replacement(), &revised, &manual_lines),
        ["all for 130.00", "unmatched"]
    );
}

#[test]
fn one_increase_is_not_granted_to_two_sent_lines() {
    let revised = Claim::from_replacement().add_rows(&["Valley metal | 64 LF | 7"]);
    let manual_lines = [build_manual_line("Valley metal at the porch")];

    assert_eq!(
        summarize_grants(&build_short_valley(), &revised, &manual_lines),
        ["all for 252.00", "4.00 for 28.00"]
    );
}
