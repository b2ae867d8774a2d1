//! Finds the items and quantities that a carrier's estimate omits. Performs no I/O.
//!
//! `docs/rules.md` describes the matching, the catalog and how to add a rule.

mod analysis;
mod catalog;
mod comparison;
mod finding;
mod justification;
mod language;
mod matching;
mod messages;
mod money;
mod photos;
mod prefill;
mod prices;
mod profile;
mod rules;
mod unit;
mod validation;
mod wording;

pub use analysis::{AnalysisInput, find_omissions};
pub use catalog::Rule;
pub use comparison::{Grant, SentLine, compare_estimates, find_counterpart_section};
pub use finding::{ExclusionReason, Finding, LineKind};
pub use language::{Language, MissingMessageError};
pub use messages::LocalizedText;
pub use money::{
    calculate_line_total, format_money, format_quantity, parse_positive_amount, sum_amounts,
};
pub use photos::PhotoShot;
pub use prefill::{Prefill, PrefillSource, RoofOption, StructureOption, prefill_profile};
pub use prices::{PriceKey, PriceSource, SavedPrices};
pub use profile::{Covering, ReplacementReason, RoofField, RoofProfile, RoofSelection, Trade};
pub use unit::Unit;
pub use validation::{ProfileError, ProfileErrorCause};
pub use wording::find_forbidden_wording;
