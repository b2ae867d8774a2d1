use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use supplement::{
    ExclusionReason, Language, LineKind, LocalizedText, PhotoShot, PriceKey, PriceSource, Rule,
    Unit, sum_amounts,
};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
pub struct Counter {
    /// Missing items, then quantity increases, then manual lines.
    pub lines: Vec<CounterLine>,
    #[serde(flatten)]
    pub totals: CounterTotals,
}

/// A line with the contractor's edits applied.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct CounterLine {
    /// Stable across analyses.
    pub id: Uuid,
    /// Null for a manual line, as is `rule`.
    #[schema(required)]
    pub finding_key: Option<String>,
    #[schema(required)]
    pub rule: Option<Rule>,
    pub kind: LineKind,
    /// Can be empty on a manual line.
    pub code: String,
    pub description: LocalizedText,
    pub justification: LocalizedText,
    /// The languages that have all of the contractor's edits to the description and the
    /// justification. One entry means that the other language lacks an edit.
    pub edited_languages: Vec<Language>,
    pub allowed_quantity: Decimal,
    /// The quantity added to `allowed_quantity`.
    pub quantity: Decimal,
    pub unit: Unit,
    pub unit_price: Decimal,
    pub total: Decimal,
    /// Null for a price that the contractor typed on this line.
    #[schema(required)]
    pub price_source: Option<PriceSource>,
    /// Null if the line's price cannot be saved for other claims.
    #[schema(required)]
    pub price_key: Option<PriceKey>,
    pub has_code_citation: bool,
    pub payable_on_completion: bool,
    pub included: bool,
    /// Why the line was excluded without the contractor's choice.
    #[schema(required)]
    pub exclusion_reason: Option<ExclusionReason>,
    /// Whether a reset would change the line.
    pub is_edited: bool,
    #[schema(required)]
    pub review_reason: Option<ReviewReason>,
    #[schema(required)]
    pub photo: Option<PhotoShot>,
}

/// How a later analysis conflicts with the contractor's edits.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReviewReason {
    /// The rule no longer fires. The line is excluded until the contractor includes it again.
    NoLongerFound,
    /// A generated value changed beneath its edit.
    FindingChanged,
}

/// Covers the included lines only.
#[derive(Debug, Clone, Copy, Serialize, ToSchema)]
pub struct CounterTotals {
    pub included_count: i32,
    pub recoverable_total: Decimal,
    /// A part of `recoverable_total`.
    pub payable_on_completion_total: Decimal,
}

pub fn calculate_totals(lines: &[CounterLine]) -> CounterTotals {
    let included_lines = lines.iter().filter(|line| line.included);
    let completion_lines = included_lines.clone().filter(|line| line.payable_on_completion);
    CounterTotals {
        included_count: included_lines.clone().count() as i32,
        recoverable_total: sum_amounts(included_lines.map(|line| line.total)),
        payable_on_completion_total: sum_amounts(completion_lines.map(|line| line.total)),
    }
}
