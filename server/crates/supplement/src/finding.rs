//! The result of a rule: one line of the supplement.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::matching::Work;
use crate::{LocalizedText, PhotoShot, PriceKey, PriceSource, Rule, Unit};

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct Finding {
    /// Unique in a claim and stable across analyses: `drip_edge`, `steep_charge:removal`.
    pub key: String,
    pub rule: Rule,
    pub kind: LineKind,
    pub code: String,
    pub description: LocalizedText,
    pub justification: LocalizedText,
    /// States neither the measurement nor how the price was calculated.
    pub general_justification: LocalizedText,
    /// Whether `justification` states how `unit_price` was calculated.
    pub is_price_explained: bool,
    pub allowed_quantity: Decimal,
    /// The quantity added to `allowed_quantity`.
    pub quantity: Decimal,
    pub unit: Unit,
    pub unit_price: Decimal,
    pub price_source: PriceSource,
    /// The key under which an edited price may be saved. A net price, a difference and the sum
    /// of a removal and an installation price have none.
    pub price_key: Option<PriceKey>,
    /// The carrier's lines that the justification names.
    pub referenced_line_numbers: Vec<String>,
    pub payable_on_completion: bool,
    pub has_code_citation: bool,
    /// Set when the line is created excluded.
    pub exclusion_reason: Option<ExclusionReason>,
    pub photo: Option<PhotoShot>,
}

impl Finding {
    /// Returns the justification that is true of a line with `quantity` and `unit_price`.
    pub fn select_justification(&self, quantity: Decimal, unit_price: Decimal) -> &LocalizedText {
        let is_contradicted =
            quantity != self.quantity || self.is_price_explained && unit_price != self.unit_price;
        if is_contradicted { &self.general_justification } else { &self.justification }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LineKind {
    Missing,
    QuantityIncrease,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExclusionReason {
    /// The estimate says that the shingle waste includes the item.
    CountedInWaste,
    /// On a 3-tab roof the item is usually cut from the field shingles.
    ThreeTabRoof,
    /// The contractor marked it granted in an earlier supplement, but no estimate shows it.
    AlreadyGranted,
}

/// `side` is set on a charge that covers only removal or only installation.
pub(crate) fn format_finding_key(rule: Rule, side: Option<Work>) -> String {
    match side {
        Some(side) => format!("{rule}:{side}"),
        None => rule.to_string(),
    }
}

pub(crate) fn parse_finding_key(key: &str) -> Option<(Rule, Option<Work>)> {
    match key.split_once(':') {
        Some((rule, side)) => Some((rule.parse().ok()?, Some(side.parse().ok()?))),
        None => Some((key.parse().ok()?, None)),
    }
}
