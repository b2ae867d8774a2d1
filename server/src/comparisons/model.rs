use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use supplement::{Grant, LocalizedText, SentLine, calculate_line_total};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::claims::Outcome;

/// The latest sent counter, with the carrier's answer to each line.
#[derive(Serialize, ToSchema)]
pub struct Comparison {
    pub revision_number: i32,
    pub lines: Vec<ComparedLine>,
    pub sent_total: Decimal,
    pub granted_total: Decimal,
    /// The latest estimate that arrived after the send.
    #[schema(required)]
    pub revised_document_id: Option<Uuid>,
    /// That estimate does not reconcile, and is not compared until its lines are confirmed.
    pub needs_line_confirmation: bool,
    /// Null while the unmarked lines could change it.
    #[schema(required)]
    pub proposed_status: Option<Outcome>,
    /// The next supplement has been started, and these outcomes no longer change.
    pub is_superseded: bool,
}

#[derive(Serialize, ToSchema)]
pub struct ComparedLine {
    pub id: Uuid,
    #[serde(skip)]
    pub counter_line_id: Uuid,
    #[serde(skip)]
    pub finding_key: Option<String>,
    pub description: LocalizedText,
    pub quantity: Decimal,
    pub unit: String,
    pub unit_price: Decimal,
    pub total: Decimal,
    pub payable_on_completion: bool,
    /// Null until a revised estimate or the contractor marks the line.
    #[schema(required)]
    pub grant: Option<LineGrant>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct LineGrant {
    pub outcome: Outcome,
    pub quantity: Decimal,
    pub amount: Decimal,
}

#[derive(Deserialize, ToSchema)]
pub struct GrantInput {
    /// From 0 to the sent quantity.
    pub quantity: Decimal,
    /// Defaults to `quantity` at the sent price.
    pub amount: Option<Decimal>,
}

impl From<Grant> for LineGrant {
    fn from(Grant { quantity, amount, is_complete }: Grant) -> Self {
        let outcome = if is_complete {
            Outcome::Approved
        } else if quantity.is_zero() {
            Outcome::Denied
        } else {
            Outcome::PartiallyApproved
        };
        Self { outcome, quantity, amount }
    }
}

impl ComparedLine {
    pub fn get_ungranted_quantity(&self) -> Decimal {
        self.quantity - self.grant.map_or(Decimal::ZERO, |grant| grant.quantity)
    }

    pub fn get_ungranted_amount(&self) -> Decimal {
        let quantity = self.get_ungranted_quantity();
        match self.grant {
            // A charge that is granted on one of its two sides has its whole quantity.
            Some(grant) if quantity.is_zero() && grant.outcome != Outcome::Approved => {
                (self.total - grant.amount).max(Decimal::ZERO)
            }
            _ => calculate_line_total(quantity, self.unit_price),
        }
    }

    pub fn to_sent_line(&self) -> SentLine {
        SentLine {
            key: self.finding_key.clone(),
            description: self.description.en.clone(),
            quantity: self.quantity,
            unit: self.unit.clone(),
            unit_price: self.unit_price,
        }
    }
}

pub fn propose_status(lines: &[ComparedLine]) -> Option<Outcome> {
    let outcomes: Vec<Outcome> =
        lines.iter().filter_map(|line| Some(line.grant?.outcome)).collect();
    let uniform_outcome = [Outcome::Approved, Outcome::Denied]
        .into_iter()
        .find(|candidate| outcomes.iter().all(|outcome| outcome == candidate));
    match uniform_outcome {
        Some(outcome) => (outcomes.len() == lines.len()).then_some(outcome),
        None => Some(Outcome::PartiallyApproved),
    }
}
