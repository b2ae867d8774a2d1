//! Validates an edit and applies it to a stored line.

use rust_decimal::{Decimal, dec};
use serde::Deserialize;
use supplement::{Finding, Unit, find_forbidden_wording, parse_positive_amount};
use utoipa::ToSchema;

use super::stored_line::{LineEdits, StoredLine, TextByLanguage};
use crate::error::{ApiError, ApiResult};
use crate::prices::parse_unit_price;
use crate::validation::{MAX_LINE_LENGTH, parse_text};

const MAX_CODE_LENGTH: usize = 20;
const MAX_JUSTIFICATION_LENGTH: usize = 1_000;
const MAX_QUANTITY: Decimal = dec!(100_000);
const MAX_LINE_TOTAL: Decimal = dec!(10_000_000);

/// An absent field is unchanged, and blank text restores the generated text. A manual line needs
/// a description, a justification, a quantity and a price.
#[derive(Deserialize, ToSchema)]
pub struct CounterLineInput {
    /// For a manual line only, as is `unit`.
    code: Option<String>,
    description: Option<TextByLanguage>,
    justification: Option<TextByLanguage>,
    quantity: Option<Decimal>,
    unit: Option<Unit>,
    unit_price: Option<Decimal>,
    /// Also stores the line's price in the user's price list, under its `price_key`.
    #[serde(default)]
    pub save_price: bool,
    payable_on_completion: Option<bool>,
    included: Option<bool>,
}

pub fn apply_input(line: &mut StoredLine, input: CounterLineInput) -> ApiResult<()> {
    if line.finding.is_some() && (input.code.is_some() || input.unit.is_some()) {
        return Err(ApiError::Conflict("line_not_manual"));
    }
    line.mark_reviewed();
    merge_input(&mut line.edits, input)?;
    match &line.finding {
        Some(finding) => remove_redundant_edits(&mut line.edits, finding),
        None => validate_manual_line(&line.edits)?,
    }
    if line.to_counter_line().total > MAX_LINE_TOTAL {
        return Err(ApiError::BadRequest("line_total_too_large"));
    }
    Ok(())
}

fn merge_input(edits: &mut LineEdits, input: CounterLineInput) -> ApiResult<()> {
    let description = input.description.unwrap_or_default();
    let justification = input.justification.unwrap_or_default();
    for (edit, text, max_length) in [
        (&mut edits.code, input.code, MAX_CODE_LENGTH),
        (&mut edits.description.en, description.en, MAX_LINE_LENGTH),
        (&mut edits.description.es, description.es, MAX_LINE_LENGTH),
        (&mut edits.justification.en, justification.en, MAX_JUSTIFICATION_LENGTH),
        (&mut edits.justification.es, justification.es, MAX_JUSTIFICATION_LENGTH),
    ] {
        if let Some(text) = text {
            *edit = parse_line_text(&text, max_length)?;
        }
    }
    edits.quantity = input.quantity.map(parse_quantity).transpose()?.or(edits.quantity);
    edits.unit = input.unit.or(edits.unit);
    edits.unit_price = input.unit_price.map(parse_unit_price).transpose()?.or(edits.unit_price);
    edits.payable_on_completion = input.payable_on_completion.or(edits.payable_on_completion);
    edits.included = input.included.or(edits.included);
    Ok(())
}

/// A value that equals the generated one is no edit, so it follows later analyses.
fn remove_redundant_edits(edits: &mut LineEdits, finding: &Finding) {
    let justification = finding.select_justification(
        edits.quantity.unwrap_or(finding.quantity),
        edits.unit_price.unwrap_or(finding.unit_price),
    );
    edits.description.en.take_if(|text| *text == finding.description.en);
    edits.description.es.take_if(|text| *text == finding.description.es);
    edits.justification.en.take_if(|text| *text == justification.en);
    edits.justification.es.take_if(|text| *text == justification.es);
    edits.quantity.take_if(|quantity| *quantity == finding.quantity);
    edits.unit_price.take_if(|price| *price == finding.unit_price);
    edits.payable_on_completion.take_if(|flag| *flag == finding.payable_on_completion);
}

fn validate_manual_line(edits: &LineEdits) -> ApiResult<()> {
    let has_text = !edits.description.is_empty() && !edits.justification.is_empty();
    if !has_text || edits.quantity.is_none() || edits.unit_price.is_none() {
        return Err(ApiError::BadRequest("line_incomplete"));
    }
    Ok(())
}

fn parse_line_text(text: &str, max_length: usize) -> ApiResult<Option<String>> {
    let text = parse_text(text, max_length)?;
    match text.as_deref().and_then(find_forbidden_wording) {
        Some(phrase) => Err(ApiError::InvalidInput {
            code: "forbidden_line_wording",
            arguments: vec![("phrase", phrase.to_owned())],
        }),
        None => Ok(text),
    }
}

fn parse_quantity(quantity: Decimal) -> ApiResult<Decimal> {
    parse_positive_amount(quantity, MAX_QUANTITY)
        .ok_or(ApiError::BadRequest("invalid_line_quantity"))
}
