use estimate::{DocumentContent, MeasurementReport, PitchArea, RoofMeasurements};
use rust_decimal::dec;

use crate::fixture::parse_texts;

fn parse_report(texts: &[&str]) -> MeasurementReport {
    match parse_texts(texts) {
        DocumentContent::MeasurementReport(report) => *report,
        other => panic!("expected a measurement report, got {other:?}"),
    }
}

#[test]
fn eagleview_summary_gives_every_measurement() {
    let report = parse_report(&[
        "
 Total Roof Area =2,000 sq ft
 Total Ridges/Hips =70 ft",
        "
 Roof Pitches      4/12      8/12
 Area (sq ft)     500.0    1500.0
 Waste %            0%       5%       10%       15%
 Area (Sq ft)      2000     2100      2200      2300
                 Measured          Suggested
 Ridges = 50 ft (2 Ridges)         Longitude = -99.5
 Hips = 20 ft (2 Hips).
 Valleys = 30 ft (2 Valleys)
 Rakes† = 80 ft (4 Rakes)
 Eaves/Starter‡ = 120 ft (4 Eaves)
 Drip Edge (Eaves + Rakes) = 200 ft (8 Lengths)
 Flashing = 9 ft (1 Lengths)
 Step flashing = 14 ft (2 Lengths)
 Predominant Pitch = 8/12",
    ]);

    let expected = RoofMeasurements {
        area_sf: Some(dec!(2000)),
        ridge_lf: Some(dec!(50)),
        hip_lf: Some(dec!(20)),
        valley_lf: Some(dec!(30)),
        rake_lf: Some(dec!(80)),
        eave_lf: Some(dec!(120)),
        step_flashing_lf: Some(dec!(14)),
        headwall_flashing_lf: Some(dec!(9)),
        pitch_rise: Some(8),
        suggested_waste_percent: Some(dec!(10)),
        pitch_areas: vec![
            PitchArea { pitch_rise: 4, area_sf: dec!(500) },
            PitchArea { pitch_rise: 8, area_sf: dec!(1500) },
        ],
    };
    assert_eq!(report.measurements, expected);
}

#[test]
fn structures_are_separate_from_the_totals() {
    let report = parse_report(&["
 Structure #1
 Predominant Pitch = 9/12
 Total Area (All Pitches) = 1800 sq ft
 Structure #2
 Predominant Pitch = 4/12
 Total Area (All Pitches) = 200 sq ft
 All Structures
 Predominant Pitch = 9/12
 Total Area (All Pitches) = 2,000 sq ft"]);

    let areas: Vec<_> = report.structures.iter().map(|roof| roof.area_sf).collect();
    assert_eq!(areas, [Some(dec!(1800)), Some(dec!(200))]);
    assert_eq!(report.measurements.area_sf, Some(dec!(2000)));
}

#[test]
fn hover_lengths_are_converted_to_decimal_feet() {
    let report = parse_report(&[
        r#"
 Roof Facets       2000 ft²    10    -
 Ridges / Hips     -            5    50' 8"
 4 / 12             500 ft²    25%
 8 / 12            1500 ft²    75%
 6" - 12"          eaves        8    99' 3"     90 ft²"#,
        r#"
 Ridges (RI)            50' 8"
 Hips (H)               -
 Valleys (V)            30' 9"
 Rakes (RA)             80' 4"
 Eaves (E)              120'
 Flashing (F)*          6"
 Step Flashing (SF)*    14'
 8 / 12            1500 ft²    75%"#,
    ]);

    let expected = RoofMeasurements {
        area_sf: Some(dec!(2000)),
        ridge_lf: Some(dec!(50.67)),
        hip_lf: Some(dec!(0)),
        valley_lf: Some(dec!(30.75)),
        rake_lf: Some(dec!(80.33)),
        eave_lf: Some(dec!(120)),
        step_flashing_lf: Some(dec!(14)),
        headwall_flashing_lf: Some(dec!(0.5)),
        pitch_rise: Some(8),
        suggested_waste_percent: None,
        pitch_areas: vec![
            PitchArea { pitch_rise: 4, area_sf: dec!(500) },
            PitchArea { pitch_rise: 8, area_sf: dec!(1500) },
        ],
    };
    assert_eq!(report.measurements, expected);
}
