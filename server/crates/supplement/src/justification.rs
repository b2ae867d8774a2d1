//! Builds a line's description and justification from `locales/*/rules.ftl`.

use crate::catalog::Definition;
use crate::matching::Deduction;
use crate::messages::{Argument, format_message, render_arguments};
use crate::rules::{Context, Request, find_measurement_source};
use crate::{Language, MissingMessageError, format_money};

pub struct LineText {
    pub description: String,
    /// Three sentences: what the estimate allows, what this roof has, and the basis.
    pub justification: String,
    pub general_justification: String,
}

pub fn format_line_text(
    context: &Context,
    request: &Request,
    deduction: &Deduction,
    language: Language,
) -> Result<LineText, MissingMessageError> {
    let rule_key = format!("rule-{}", request.rule);
    let mut values = render_arguments(language, &list_arguments(context, request, deduction))?;
    for attribute in ["item", "condition", "basis"] {
        let text = format_message(language, &format!("{rule_key}.{attribute}"), &values)?;
        // The enclosing message ends each sentence, because it can append a clause.
        values.push((attribute, text.trim_end_matches('.').to_owned().into()));
    }
    Ok(LineText {
        description: format_message(language, &rule_key, &values)?,
        justification: format_message(language, "justification", &values)?,
        general_justification: format_message(language, "general-justification", &values)?,
    })
}

fn list_arguments(
    context: &Context,
    request: &Request,
    deduction: &Deduction,
) -> Vec<(&'static str, Argument)> {
    let Request { rule, required, allowance, .. } = request;
    let Definition { unit, items, .. } = rule.get_definition();
    let scope = if context.scope.has_lines_elsewhere(items) { "roof" } else { "estimate" };
    let mut arguments = vec![
        ("rule", Argument::Text(rule.to_string())),
        ("unit", Argument::Text(unit.to_string())),
        ("required", Argument::Quantity(*required, unit)),
        ("required_count", Argument::Number(*required)),
        ("allowed", Argument::Quantity(allowance.quantity, unit)),
        ("allowed_count", Argument::Number(allowance.quantity)),
        ("allowed_lines", Argument::LineNumbers(allowance.line_numbers.clone())),
        ("supporting_lines", Argument::LineNumbers(request.supporting_line_numbers.clone())),
        ("gross_price", Argument::Text(format_money(request.price.amount))),
        ("deduction", Argument::Text(format_money(deduction.amount))),
        ("deducted_line_count", Argument::Number(deduction.line_numbers.len().into())),
        ("deducted_lines", Argument::LineNumbers(deduction.line_numbers.clone())),
        ("scope", scope.into()),
        ("source", build_selector(find_measurement_source(context, *rule, *required))),
        ("citation", build_selector(context.get_citation(*rule))),
        ("covering", build_selector(context.profile.prior_covering)),
        ("reason", build_selector(context.replacement_reason)),
        ("side", build_selector(request.side)),
    ];
    arguments.extend_from_slice(&request.arguments);
    arguments
}

/// Fluent has no null, so an absent value selects the variant `none`.
fn build_selector(value: Option<impl ToString>) -> Argument {
    value.map_or("none".into(), |value| Argument::Text(value.to_string()))
}
