//! Builds a line's description and justification from `locales/*/rules.ftl`.

use crate::catalog::Definition;
use crate::matching::Deduction;
use crate::messages::{Argument, translate_message};
use crate::rules::{Context, Request, find_measurement_source};
use crate::{Language, MissingMessageError, Rule, format_money};

pub struct LineText {
    rule: Rule,
    arguments: Vec<(&'static str, Argument)>,
}

impl LineText {
    pub fn new(context: &Context, request: &Request, deduction: &Deduction) -> Self {
        let Request { rule, required, allowance, .. } = request;
        let Definition { unit, items, .. } = rule.get_definition();
        let scope = if context.scope.has_lines_elsewhere(items) { "roof" } else { "estimate" };
        let mut arguments = vec![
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
        Self { rule: *rule, arguments }
    }

    pub fn format_description(&self, language: Language) -> Result<String, MissingMessageError> {
        translate_message(language, &format!("rule-{}", self.rule), &self.arguments)
    }

    /// Three sentences: what the estimate allows, what this roof has, and the basis.
    pub fn format_justification(&self, language: Language) -> Result<String, MissingMessageError> {
        let mut arguments = self.arguments.clone();
        for attribute in ["item", "condition", "basis"] {
            let key = format!("rule-{}.{attribute}", self.rule);
            let text = translate_message(language, &key, &self.arguments)?;
            // The enclosing message ends each sentence, because it can append a clause.
            arguments.push((attribute, text.trim_end_matches('.').into()));
        }
        translate_message(language, "justification", &arguments)
    }
}

/// Fluent has no null, so an absent value selects the variant `none`.
fn build_selector(value: Option<impl ToString>) -> Argument {
    value.map_or("none".into(), |value| Argument::Text(value.to_string()))
}
