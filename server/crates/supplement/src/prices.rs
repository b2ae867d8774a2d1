//! The default prices, and where a line's price comes from.

use std::collections::HashMap;

use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use strum::{Display, EnumIter};
use utoipa::ToSchema;

use crate::messages::translate_message;
use crate::money::round_to_hundredths;
use crate::{Language, MissingMessageError, Unit};

/// The contractor's own unit prices.
pub type SavedPrices = HashMap<PriceKey, Decimal>;

/// In order of precedence.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PriceSource {
    Estimate,
    Saved,
    Default,
}

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    Display,
    EnumIter,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[cfg_attr(
    feature = "sqlx",
    derive(sqlx::Type),
    sqlx(type_name = "text", rename_all = "snake_case")
)]
pub enum PriceKey {
    TearOffShingle,
    TearOffTile,
    TearOffMetal,
    CoveringThreeTab,
    CoveringArchitectural,
    CoveringTile,
    CoveringMetal,
    AdditionalLayer,
    ShingleGrade,
    SteepRemoval,
    SteepInstallation,
    SteeperRemoval,
    SteeperInstallation,
    SteepestRemoval,
    SteepestInstallation,
    HighRoofRemoval,
    HighRoofInstallation,
    Underlayment,
    IceBarrier,
    ValleyLining,
    DripEdge,
    StarterCourse,
    HipRidgeCap,
    HipRidgeCapTile,
    RidgeVent,
    RoofVent,
    PipeJack,
    StepFlashing,
    CounterFlashing,
    ChimneyFlashing,
    ChimneyCricket,
    KickOutFlashing,
    SkylightFlashing,
    Decking,
    Gutter,
    SatelliteDish,
    SolarPanel,
    EmergencyTarp,
    DebrisDisposal,
    Permit,
}

impl PriceKey {
    /// Eavemark's own rounded estimate: USD, installed, 2026, before tax.
    pub fn default_price(self) -> Decimal {
        round_to_hundredths(self.get_default().0)
    }

    pub fn unit(self) -> Unit {
        self.get_default().1
    }

    pub fn format_name(self, language: Language) -> Result<String, MissingMessageError> {
        translate_message(language, &format!("price-{self}"), &[])
    }

    fn get_default(self) -> (Decimal, Unit) {
        match self {
            Self::TearOffShingle => (dec!(68), Unit::Sq),
            Self::TearOffTile => (dec!(220), Unit::Sq),
            Self::TearOffMetal => (dec!(75), Unit::Sq),
            Self::CoveringThreeTab => (dec!(270), Unit::Sq),
            Self::CoveringArchitectural => (dec!(300), Unit::Sq),
            Self::CoveringTile => (dec!(800), Unit::Sq),
            Self::CoveringMetal => (dec!(850), Unit::Sq),
            Self::AdditionalLayer => (dec!(45), Unit::Sq),
            Self::ShingleGrade => (dec!(30), Unit::Sq),
            Self::SteepRemoval => (dec!(17), Unit::Sq),
            Self::SteepInstallation => (dec!(60), Unit::Sq),
            Self::SteeperRemoval => (dec!(27), Unit::Sq),
            Self::SteeperInstallation => (dec!(90), Unit::Sq),
            Self::SteepestRemoval => (dec!(33), Unit::Sq),
            Self::SteepestInstallation => (dec!(115), Unit::Sq),
            Self::HighRoofRemoval => (dec!(7), Unit::Sq),
            Self::HighRoofInstallation => (dec!(26), Unit::Sq),
            Self::Underlayment => (dec!(42), Unit::Sq),
            Self::IceBarrier => (dec!(2), Unit::Sf),
            Self::ValleyLining => (dec!(7.25), Unit::Lf),
            Self::DripEdge => (dec!(3.50), Unit::Lf),
            Self::StarterCourse => (dec!(2.40), Unit::Lf),
            Self::HipRidgeCap => (dec!(7), Unit::Lf),
            Self::HipRidgeCapTile => (dec!(14), Unit::Lf),
            Self::RidgeVent => (dec!(12), Unit::Lf),
            Self::RoofVent => (dec!(82), Unit::Ea),
            Self::PipeJack => (dec!(62), Unit::Ea),
            Self::StepFlashing => (dec!(12), Unit::Lf),
            Self::CounterFlashing => (dec!(12), Unit::Lf),
            Self::ChimneyFlashing => (dec!(500), Unit::Ea),
            Self::ChimneyCricket => (dec!(450), Unit::Ea),
            Self::KickOutFlashing => (dec!(35), Unit::Ea),
            Self::SkylightFlashing => (dec!(160), Unit::Ea),
            Self::Decking => (dec!(3), Unit::Sf),
            Self::Gutter => (dec!(10.50), Unit::Lf),
            Self::SatelliteDish => (dec!(52), Unit::Ea),
            Self::SolarPanel => (dec!(250), Unit::Ea),
            Self::EmergencyTarp => (dec!(1.40), Unit::Sf),
            Self::DebrisDisposal => (dec!(550), Unit::Ea),
            Self::Permit => (dec!(250), Unit::Ea),
        }
    }
}

#[derive(Debug, Clone, Copy)]
pub(crate) struct Price {
    pub amount: Decimal,
    pub source: PriceSource,
    /// The key under which an edit of this price may be saved.
    pub key: Option<PriceKey>,
}

impl Price {
    /// Selects the carrier's price, then the saved price, then the default.
    pub fn select_price(
        key: PriceKey,
        carrier_price: Option<Decimal>,
        saved: &SavedPrices,
    ) -> Self {
        let (amount, source) = match (carrier_price, saved.get(&key)) {
            (Some(amount), _) => (amount, PriceSource::Estimate),
            (None, Some(amount)) => (*amount, PriceSource::Saved),
            (None, None) => (key.default_price(), PriceSource::Default),
        };
        Self { amount, source, key: Some(key) }
    }

    /// A price that has no default, and so cannot be saved.
    pub fn from_estimate(amount: Decimal) -> Self {
        Self { amount, source: PriceSource::Estimate, key: None }
    }
}
