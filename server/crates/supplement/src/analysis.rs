//! Turns each rule's request into a finding: required minus allowed, at a net price.

use estimate::{Estimate, MeasurementReport};
use rust_decimal::{Decimal, dec};
use strum::IntoEnumIterator;

use crate::finding::format_finding_key;
use crate::justification::format_line_text;
use crate::money::round_to_hundredths;
use crate::rules::{Context, Request, apply_rule};
use crate::{
    Finding, Language, LineKind, LocalizedText, MissingMessageError, RoofProfile, Rule,
    SavedPrices, calculate_line_total,
};

/// A smaller line costs more of the adjuster's attention than it recovers.
const MIN_LINE_TOTAL: Decimal = dec!(25);

#[derive(Debug, Clone, Copy)]
pub struct AnalysisInput<'a> {
    pub estimate: &'a Estimate,
    pub profile: &'a RoofProfile,
    pub report: Option<&'a MeasurementReport>,
    pub saved_prices: &'a SavedPrices,
    /// The property's two-letter postal code, such as `TX`.
    pub state_code: Option<&'a str>,
}

/// Returns the findings in the order of [`Rule`].
pub fn find_omissions(input: &AnalysisInput) -> Result<Vec<Finding>, MissingMessageError> {
    let context = Context::new(input);
    Rule::iter()
        .flat_map(|rule| apply_rule(rule, &context))
        .filter_map(|request| build_finding(&context, &request).transpose())
        .collect()
}

fn build_finding(
    context: &Context,
    request: &Request,
) -> Result<Option<Finding>, MissingMessageError> {
    let Some(quantity) = request.calculate_shortfall() else { return Ok(None) };
    let rule = request.rule;
    let unit = rule.get_definition().unit;
    let deduction = context.scope.select_superseded_lines(rule).calculate_deduction(quantity, unit);
    let unit_price = round_to_hundredths(request.price.amount - deduction.amount / quantity);
    let is_too_small = calculate_line_total(quantity, unit_price) < MIN_LINE_TOTAL;
    if unit_price <= Decimal::ZERO || is_too_small && !is_exempt_from_minimum(request) {
        return Ok(None);
    }

    let en = format_line_text(context, request, &deduction, Language::En)?;
    let es = format_line_text(context, request, &deduction, Language::Es)?;
    let line_numbers = [
        &request.allowance.line_numbers,
        &request.supporting_line_numbers,
        &deduction.line_numbers,
    ];
    Ok(Some(Finding {
        key: format_finding_key(rule, request.side),
        rule,
        kind: request.get_kind(),
        code: request.code.to_owned(),
        description: LocalizedText { en: en.description, es: es.description },
        justification: LocalizedText { en: en.justification, es: es.justification },
        general_justification: LocalizedText {
            en: en.general_justification,
            es: es.general_justification,
        },
        is_price_explained: rule == Rule::OverheadAndProfit || !deduction.amount.is_zero(),
        allowed_quantity: round_to_hundredths(request.allowance.quantity),
        quantity,
        unit,
        unit_price,
        price_source: request.price.source,
        price_key: request.price.key.filter(|_| deduction.amount.is_zero()),
        referenced_line_numbers: line_numbers.into_iter().flatten().cloned().collect(),
        payable_on_completion: rule.is_payable_on_completion(),
        has_code_citation: context.get_citation(rule).is_some(),
        exclusion_reason: request.exclusion_reason,
        photo: request.photo,
    }))
}

/// The five core checks report a line of any amount.
fn is_exempt_from_minimum(request: &Request) -> bool {
    match request.rule {
        Rule::ValleyLining => true,
        Rule::DripEdge | Rule::SteepCharge | Rule::HighRoof | Rule::Permit => {
            request.get_kind() == LineKind::Missing && request.side.is_none()
        }
        _ => false,
    }
}
