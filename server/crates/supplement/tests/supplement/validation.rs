use std::collections::BTreeSet;

use rust_decimal::dec;
use serde_json::{Value, json};
use strum::IntoEnumIterator;
use supplement::ProfileErrorCause::{self, *};
use supplement::{RoofField, RoofProfile};

use crate::builders::Claim;

fn find_error(answers: Value) -> Option<(RoofField, ProfileErrorCause)> {
    let error =
        Claim::from_replacement().merge_answers(answers).profile.validate_answers().err()?;
    Some((error.field, error.cause))
}

#[test]
fn required_answers_alone_are_valid() {
    assert_eq!(find_error(json!({})), None);
}

#[test]
fn null_required_answer_is_refused() {
    assert_eq!(find_error(json!({"drip_edge_lf": null})), Some((RoofField::DripEdgeLf, Required)));
}

#[test]
fn out_of_range_answer_is_refused_with_its_limits() {
    let cause = OutOfRange { minimum: dec!(0), maximum: dec!(24) };

    assert_eq!(find_error(json!({"pitch_rise": 25})), Some((RoofField::PitchRise, cause)));
}

#[test]
fn every_numeric_field_refuses_a_negative_value() {
    let build_answers = |field: RoofField| json!({field.to_string(): -1});
    let is_numeric =
        |field: &RoofField| serde_json::from_value::<RoofProfile>(build_answers(*field)).is_ok();
    for field in RoofField::iter().filter(is_numeric) {
        assert_eq!(find_error(build_answers(field)).map(|(field, _)| field), Some(field));
    }
}

#[test]
fn steep_squares_above_squares_is_refused() {
    let cause = ExceedsField { limit_field: RoofField::Squares };

    assert_eq!(find_error(json!({"steep_squares": 21})), Some((RoofField::SteepSquares, cause)));
}

#[test]
fn roof_field_names_equal_the_profile_field_names() {
    let profile = json!(RoofProfile::default());
    let expected: BTreeSet<_> = profile.as_object().unwrap().keys().cloned().collect();
    let names = RoofField::iter().map(|field| json!(field).as_str().unwrap().to_owned());

    assert_eq!(names.collect::<BTreeSet<_>>(), expected);
}
