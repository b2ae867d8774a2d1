use estimate::SectionNote;
use rust_decimal::dec;
use serde_json::json;
use supplement::{ExclusionReason, Rule};

use crate::builders::Claim;

#[test]
fn starter_is_excluded_only_when_a_note_counts_it_in_waste() {
    for (note, is_excluded) in [
        ("Include eave starter course: Yes, Include rake starter course: No", true),
        ("Starter and cap are included in the waste factor.", true),
        ("Waste: 7% Include eave starter course: No, Exposure - Hip/Valley/Starter: 5", false),
        ("Waste does not include the starter.", false),
        ("Waste is 7% because starter has its own line.", false),
    ] {
        let claim = Claim::from_replacement()
            .edit_last_line(|line| line.notes.push(note.into()))
            .merge_answers(json!({"eave_lf": 100}));
        let reason = claim.find_line(Rule::StarterCourse).unwrap().exclusion_reason;

        assert_eq!(reason, is_excluded.then_some(ExclusionReason::CountedInWaste), "{note}");
    }
}

#[test]
fn cap_is_excluded_when_a_section_note_counts_it_in_waste() {
    let mut claim = Claim::from_replacement().merge_answers(json!({"ridge_lf": 50}));
    claim.estimate.section_notes.push(SectionNote {
        section: vec!["Dwelling Roof".into()],
        text: "Include ridge/hip cap: Yes".into(),
    });
    let line = claim.find_line(Rule::HipRidgeCap).unwrap();

    assert_eq!(line.exclusion_reason, Some(ExclusionReason::CountedInWaste));
}

#[test]
fn cap_is_excluded_on_a_three_tab_roof() {
    let claim =
        Claim::from_replacement().merge_answers(json!({"prior_covering": "3-tab", "hip_lf": 50}));
    let line = claim.find_line(Rule::HipRidgeCap).unwrap();

    assert_eq!(line.exclusion_reason, Some(ExclusionReason::ThreeTabRoof));
}

#[test]
fn aluminum_ridge_vent_takes_the_place_of_cap() {
    let claim = Claim::from_replacement()
        .add_rows(&["Continuous ridge vent - aluminum | 50 LF | 11"])
        .merge_answers(json!({"ridge_lf": 50}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn tile_roof_has_no_starter_course() {
    let claim =
        Claim::from_replacement().merge_answers(json!({"prior_covering": "tile", "eave_lf": 100}));

    assert_eq!(claim.find_line(Rule::StarterCourse), None);
}

#[test]
fn downspout_lines_are_ignored_until_downspouts_are_answered() {
    let claim = Claim::from_replacement()
        .add_rows(&["R&R Downspout - aluminum | 60 LF | 11"])
        .merge_answers(json!({"gutters_lf": 80}));

    assert_eq!(claim.summarize_findings(), "gutter 80.00 LF at 10.50");
}

#[test]
fn overhead_and_profit_needs_three_distinct_trades() {
    let claim = Claim::from_replacement()
        .merge_answers(json!({"coordinated_trades": ["roofing", "siding", "siding"]}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn overhead_and_profit_in_the_summary_silences_the_rule() {
    let mut claim = Claim::from_replacement()
        .merge_answers(json!({"coordinated_trades": ["roofing", "siding", "hvac"]}));
    claim.estimate.summary.overhead_and_profit = Some(dec!(400));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn drip_edge_and_starter_share_one_photo() {
    let claim =
        Claim::from_replacement().merge_answers(json!({"drip_edge_lf": 180, "eave_lf": 100}));
    let [drip_edge, starter] = claim.find_omissions().try_into().unwrap();

    assert_eq!(drip_edge.photo.unwrap(), starter.photo.unwrap());
}
