use estimate::MeasurementReport;
use rust_decimal::dec;
use supplement::*;

use crate::builders::{Claim, build_measurements};

fn prefill_with(claim: &Claim, selection: RoofSelection) -> Prefill {
    prefill_profile(Some(&claim.estimate), claim.report.as_ref(), &selection)
}

fn prefill_claim(claim: &Claim) -> Prefill {
    prefill_with(claim, RoofSelection::default())
}

#[test]
fn report_precedes_the_sketch_and_the_sketch_precedes_the_line() {
    let with_line = Claim::from_replacement().add_rows(&["Drip edge | 100 LF | 3"]);
    let with_sketch = with_line.clone().add_sketch("Dwelling Roof", 20);
    let with_report = with_sketch.clone().add_report(build_measurements(&[(5, 2000)]));
    let answers = [with_line, with_sketch, with_report].map(|claim| {
        let prefill = prefill_claim(&claim);
        (prefill.profile.drip_edge_lf.unwrap(), prefill.sources[&RoofField::DripEdgeLf])
    });

    assert_eq!(
        answers,
        [
            (dec!(100), PrefillSource::Estimate),
            (dec!(180), PrefillSource::Estimate),
            (dec!(200), PrefillSource::Report)
        ]
    );
}

#[test]
fn unchanged_prefill_from_lines_gives_no_finding() {
    let claim = Claim::from_replacement().add_rows(&[
        "R&R Additional charge for steep roof - 10/12 - 12/12 slope | 14 SQ | 120",
        "R&R Additional charge for high roof | 6 SQ | 34",
        "Valley metal | 40 LF | 7",
        "Ice/Water-Valley | 38 LF | 4",
        "Detach & Reset Roof vent - turtle type | 4 EA | 40",
        "Aluminum sidewall/endwall flashing | 30 LF | 9",
        "R&R Gutter / downspout - aluminum | 90 LF | 11",
        "R&R Downspout - aluminum | 20 LF | 11",
    ]);
    let claim = Claim { profile: prefill_claim(&claim).profile, ..claim };

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn item_absent_from_the_documents_stays_unanswered() {
    let prefill = prefill_claim(&Claim::from_replacement());

    assert_eq!(
        Vec::from_iter(prefill.sources.into_keys()),
        [RoofField::PriorCovering, RoofField::Squares]
    );
    assert_eq!(prefill.profile.vents, None);
}

#[test]
fn prior_covering_comes_from_the_tear_off() {
    let claim = Claim::from_rows(&[
        "Remove 3 tab shingles | 20 SQ | 60",
        "Laminated shingles | 22 SQ | 280",
    ]);

    assert_eq!(prefill_claim(&claim).profile.prior_covering, Some(Covering::ThreeTab));
}

#[test]
fn steep_charge_gives_a_pitch_only_when_it_covers_most_of_the_roof() {
    for (squares, expected) in [(14, Some(10)), (3, None)] {
        let row = format!("Additional charge for steep roof - 10/12 - 12/12 | {squares} SQ | 90");
        let claim = Claim::from_replacement().add_rows(&[&row]);

        assert_eq!(prefill_claim(&claim).profile.pitch_rise, expected);
    }
}

#[test]
fn estimate_is_a_repair_below_80_percent_of_the_sketch() {
    for (sketch_squares, expected) in [(25, false), (26, true)] {
        let claim = Claim::from_replacement().add_sketch("Dwelling Roof", sketch_squares);

        assert_eq!(prefill_claim(&claim).is_repair, expected);
    }
}

#[test]
fn typed_squares_can_make_an_estimate_a_repair() {
    let selection = RoofSelection { squares: Some(dec!(30)), ..RoofSelection::default() };

    assert!(prefill_with(&Claim::from_replacement(), selection).is_repair);
}

#[test]
fn repair_prefills_the_squares_of_the_carrier_and_no_whole_roof_length() {
    let claim = Claim::from_replacement()
        .add_sketch("Dwelling Roof", 40)
        .add_report(build_measurements(&[(5, 4000)]));
    let profile = prefill_claim(&claim).profile;

    assert_eq!(profile.squares, Some(dec!(20)));
    assert_eq!([profile.drip_edge_lf, profile.ridge_lf, profile.valley_lf], [None; 3]);
}

#[test]
fn replacement_reason_prefills_the_whole_roof() {
    let claim = Claim::from_repair().add_sketch("Dwelling Roof", 40);
    let replacement_reason = Some(ReplacementReason::ProductDiscontinued);
    let profile =
        prefill_with(&claim, RoofSelection { replacement_reason, ..RoofSelection::default() })
            .profile;

    assert_eq!((profile.squares, profile.ridge_lf), (Some(dec!(40)), Some(dec!(50))));
}

#[test]
fn dwelling_is_preselected_over_a_larger_outbuilding() {
    let claim = Claim::from_replacement().add_sketch("Barn", 45).add_sketch("Dwelling Roof", 20);
    let prefill = prefill_claim(&claim);

    assert_eq!(prefill.profile.roof_section.unwrap(), ["Dwelling Roof"]);
    assert_eq!(prefill.roofs.len(), 2);
}

#[test]
fn structure_closest_in_area_to_the_roof_is_preselected() {
    let mut claim = Claim::from_replacement().add_sketch("Dwelling Roof", 20);
    claim.report = Some(MeasurementReport {
        measurements: build_measurements(&[(4, 4500), (9, 2050)]),
        structures: vec![build_measurements(&[(4, 4500)]), build_measurements(&[(9, 2050)])],
    });
    let profile = prefill_claim(&claim).profile;

    assert_eq!((profile.report_structure_index, profile.pitch_rise), (Some(1), Some(9)));
}

#[test]
fn report_that_sums_several_roofs_is_not_applied_to_one() {
    let claim = Claim::from_replacement()
        .add_sketch("Dwelling Roof", 20)
        .add_sketch("Shed", 4)
        .add_report(build_measurements(&[(5, 2400)]));

    assert_eq!(prefill_claim(&claim).profile.squares, Some(dec!(20)));
}

#[test]
fn report_areas_are_split_by_pitch_and_a_flat_area_is_left_out() {
    let claim = Claim::from_replacement().add_report(build_measurements(&[
        (5, 1200),
        (8, 500),
        (3, 300),
        (0, 250),
    ]));
    let profile = prefill_claim(&claim).profile;

    assert_eq!(
        [profile.squares, profile.steep_squares, profile.low_slope_squares],
        [dec!(20), dec!(5), dec!(3)].map(Some)
    );
}

#[test]
fn report_prefills_without_an_estimate() {
    let claim = Claim::default().add_report(build_measurements(&[(5, 2150)]));
    let prefill = prefill_profile(None, claim.report.as_ref(), &RoofSelection::default());

    assert_eq!((prefill.profile.squares, prefill.is_repair), (Some(dec!(21.5)), false));
}
