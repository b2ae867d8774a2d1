use rust_decimal::Decimal;

use crate::matching::{Allowance, Work};
use crate::messages::Argument;
use crate::money::round_to_hundredths;
use crate::prices::Price;
use crate::{ExclusionReason, LineKind, PhotoShot, Rule};

/// What a roof requires of one item, beside what the carrier allowed.
#[derive(Debug, Clone)]
pub struct Request {
    pub rule: Rule,
    /// Set on a charge that covers only removal or only installation.
    pub side: Option<Work>,
    pub code: &'static str,
    pub required: Decimal,
    pub allowance: Allowance,
    pub price: Price,
    pub photo: Option<PhotoShot>,
    pub exclusion_reason: Option<ExclusionReason>,
    /// The carrier's lines that support the request without allowing any of it.
    pub supporting_line_numbers: Vec<String>,
    /// The arguments that only this rule's messages take.
    pub arguments: Vec<(&'static str, Argument)>,
}

impl Request {
    pub fn new(rule: Rule, required: Decimal, allowance: Allowance, price: Price) -> Self {
        Self {
            rule,
            side: None,
            code: rule.get_definition().code,
            required: round_to_hundredths(required),
            allowance,
            price,
            photo: rule.get_photo(),
            exclusion_reason: None,
            supporting_line_numbers: Vec::new(),
            arguments: Vec::new(),
        }
    }

    pub fn with_argument(mut self, name: &'static str, value: impl Into<Argument>) -> Self {
        self.arguments.push((name, value.into()));
        self
    }

    pub fn get_kind(&self) -> LineKind {
        if self.allowance.line_numbers.is_empty() {
            LineKind::Missing
        } else {
            LineKind::QuantityIncrease
        }
    }

    /// Returns required minus allowed, unless that is only a rounding difference.
    pub fn calculate_shortfall(&self) -> Option<Decimal> {
        let shortfall = self.required - self.allowance.quantity;
        let is_rounding = self.get_kind() == LineKind::QuantityIncrease
            && self.rule.get_definition().unit.is_within_tolerance(shortfall);
        (shortfall > Decimal::ZERO && !is_rounding).then_some(shortfall)
    }
}
