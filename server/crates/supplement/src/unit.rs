use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use strum::{Display, EnumString};
use utoipa::ToSchema;

pub(crate) const SQUARE_FEET_PER_SQUARE: Decimal = dec!(100);

/// Serializes, displays and parses as the abbreviation that estimates print.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Display, EnumString,
)]
#[serde(rename_all = "UPPERCASE")]
#[strum(serialize_all = "UPPERCASE", ascii_case_insensitive)]
pub enum Unit {
    Sq,
    Sf,
    Lf,
    Ea,
}

impl Unit {
    /// Returns how many of `target` make one of `self`, or `None` for different dimensions.
    pub(crate) fn get_conversion_factor(self, target: Self) -> Option<Decimal> {
        match (self, target) {
            (Self::Sq, Self::Sf) => Some(SQUARE_FEET_PER_SQUARE),
            (Self::Sf, Self::Sq) => Some(Decimal::ONE / SQUARE_FEET_PER_SQUARE),
            _ => (self == target).then_some(Decimal::ONE),
        }
    }

    /// Whether `shortfall` is small enough to come from rounding a measurement.
    pub(crate) fn is_within_tolerance(self, shortfall: Decimal) -> bool {
        match self {
            Self::Sq => shortfall * dec!(3) < Decimal::ONE,
            Self::Sf | Self::Lf | Self::Ea => shortfall < Decimal::ONE,
        }
    }
}
