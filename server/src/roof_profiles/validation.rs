//! Turns an invalid answer into an error that names its field and the cause.

use supplement::{ProfileError, ProfileErrorCause, RoofField};

use super::model::RoofAnswers;
use crate::error::{ApiError, ApiResult};

/// The limit of one answer's JSON. The longest valid answer is a roof's section path.
const MAX_ANSWER_BYTES: usize = 2_000;

/// Returns `answers` in their canonical JSON, in which a decimal is a string.
pub fn parse_answers(answers: &RoofAnswers) -> ApiResult<RoofAnswers> {
    for (field, value) in &answers.0 {
        let json = value.to_string();
        // PostgreSQL cannot store U+0000 in jsonb.
        let is_storable = json.len() <= MAX_ANSWER_BYTES && !json.contains(r"\u0000");
        if !is_storable || answers.select_answer(*field).is_none() {
            return Err(create_field_error("roof_answer_invalid", *field, vec![]));
        }
    }
    let profile = answers.to_profile()?;
    profile.validate_answers().map_err(convert_profile_error)?;
    let mut canonical_answers = RoofAnswers::from_profile(&profile)?;
    canonical_answers.0.retain(|field, _| answers.0.contains_key(field));
    Ok(canonical_answers)
}

fn convert_profile_error(ProfileError { field, cause }: ProfileError) -> ApiError {
    let (code, arguments) = match cause {
        ProfileErrorCause::Required => ("roof_answer_required", vec![]),
        ProfileErrorCause::OutOfRange { minimum, maximum } => (
            "roof_answer_out_of_range",
            vec![("minimum", minimum.to_string()), ("maximum", maximum.to_string())],
        ),
        ProfileErrorCause::ExceedsField { limit_field } => {
            ("roof_answer_exceeds_total", vec![("limit_field", limit_field.to_string())])
        }
    };
    create_field_error(code, field, arguments)
}

fn create_field_error(
    code: &'static str,
    field: RoofField,
    mut arguments: Vec<(&'static str, String)>,
) -> ApiError {
    arguments.push(("field", field.to_string()));
    ApiError::InvalidInput { code, arguments }
}
