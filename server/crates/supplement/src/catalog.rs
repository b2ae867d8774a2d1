//! The rules, and the facts about each that do not depend on a claim.

use serde::{Deserialize, Serialize};
use strum::{Display, EnumIter, EnumString};
use utoipa::ToSchema;

use crate::matching::{Item, Work};
use crate::{PhotoShot, Unit};

/// In the order in which a supplement lists its lines.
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
    EnumString,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[cfg_attr(
    feature = "sqlx",
    derive(sqlx::Type),
    sqlx(type_name = "text", rename_all = "snake_case")
)]
pub enum Rule {
    TearOff,
    RoofCovering,
    AdditionalLayer,
    ShingleGrade,
    SteepCharge,
    HighRoof,
    Underlayment,
    LowSlopeUnderlayment,
    IceBarrier,
    ValleyLining,
    DripEdge,
    StarterCourse,
    HipRidgeCap,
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
    OverheadAndProfit,
}

pub(crate) struct Definition {
    pub code: &'static str,
    pub unit: Unit,
    /// The items that count as allowed. Only the first lends its price.
    pub items: &'static [Item],
}

impl Rule {
    pub(crate) fn get_definition(self) -> Definition {
        use Item::*;
        use Unit::*;

        let (code, unit, items): (_, _, &[Item]) = match self {
            Self::TearOff | Self::RoofCovering | Self::ShingleGrade => ("RFG", Sq, &[Covering]),
            Self::AdditionalLayer => ("RFG ADDRMV", Sq, &[AdditionalLayer]),
            Self::SteepCharge => ("RFG STEEP", Sq, &[SteepCharge]),
            Self::HighRoof => ("RFG HIGH", Sq, &[HighRoofCharge]),
            Self::Underlayment | Self::LowSlopeUnderlayment => {
                ("RFG FELT15", Sq, &[Felt, DoubleFelt])
            }
            Self::IceBarrier => ("RFG IWS", Sf, &[IceBarrier, EaveAndValleyBarrier]),
            Self::ValleyLining => {
                ("RFG VMTL", Lf, &[ValleyMetal, ValleyMembrane, EaveAndValleyBarrier])
            }
            Self::DripEdge => ("RFG DRIP", Lf, &[DripEdge, MetalEdgeTrim]),
            Self::StarterCourse => ("RFG", Lf, &[Starter]),
            Self::HipRidgeCap => ("RFG RIDGC", Lf, &[HipRidgeCap, MetalRidgeVent]),
            Self::RidgeVent => ("RFG VENTR", Lf, &[RidgeVent, MetalRidgeVent]),
            Self::RoofVent => ("RFG VENTT", Ea, &[StaticVent, OtherVent]),
            Self::PipeJack => ("RFG FLPIPE", Ea, &[PipeJack]),
            Self::StepFlashing => ("RFG STEP", Lf, &[StepFlashing, WallFlashing]),
            Self::CounterFlashing => ("RFG", Lf, &[CounterFlashing, WallFlashing]),
            Self::ChimneyFlashing => ("RFG FLCH", Ea, &[ChimneyFlashing]),
            Self::ChimneyCricket => ("RFG", Ea, &[Cricket]),
            Self::KickOutFlashing => ("RFG", Ea, &[KickOut]),
            Self::SkylightFlashing => ("RFG", Ea, &[SkylightFlashing]),
            Self::Decking => ("RFG", Sf, &[Decking]),
            Self::Gutter => ("SFG GUTA", Lf, &[Gutter, Downspout]),
            Self::SatelliteDish => ("ELS", Ea, &[SatelliteDish]),
            Self::SolarPanel => ("ELE", Ea, &[SolarPanel]),
            Self::EmergencyTarp => ("TMP", Sf, &[Tarp]),
            Self::DebrisDisposal => ("DMO", Ea, &[Debris]),
            Self::Permit => ("FEE", Ea, &[Permit]),
            Self::OverheadAndProfit => ("O&P", Ea, &[OverheadAndProfit]),
        };
        Definition { code, unit, items }
    }

    pub(crate) fn get_work(self) -> Work {
        match self {
            Self::TearOff | Self::AdditionalLayer => Work::Removal,
            Self::SatelliteDish | Self::SolarPanel => Work::Reset,
            _ => Work::Installation,
        }
    }

    /// Whether removing the old item is separate work even when the whole roof is torn off.
    pub(crate) fn has_separate_removal(self) -> bool {
        matches!(self, Self::Decking | Self::Gutter | Self::EmergencyTarp)
    }

    pub(crate) fn is_payable_on_completion(self) -> bool {
        use Rule::*;

        matches!(
            self,
            IceBarrier | ChimneyCricket | Decking | SolarPanel | Permit | OverheadAndProfit
        )
    }

    /// Returns the section of the International Residential Code that the line cites.
    pub(crate) fn get_citation(self, is_shingle: bool, is_florida: bool) -> Option<&'static str> {
        use Rule::*;

        match self {
            Underlayment | LowSlopeUnderlayment | StarterCourse | HipRidgeCap => Some("R905.1"),
            IceBarrier if is_shingle => Some("R905.1.2"),
            ValleyLining if is_shingle => Some("R905.2.8.2"),
            DripEdge if is_shingle => Some("R905.2.8.5"),
            PipeJack if is_shingle => Some("R905.2.8.4"),
            StepFlashing if is_shingle => Some("R905.2.8.3"),
            Decking if is_shingle => Some("R905.2.1"),
            CounterFlashing | ChimneyFlashing | SkylightFlashing => Some("R903.2.1"),
            KickOutFlashing if !is_florida => Some("R903.2.1"),
            ChimneyCricket => Some("R903.2.2"),
            Permit if !is_florida => Some("R105.1"),
            _ => None,
        }
    }

    /// The tear-off and covering rules choose their photo from the claim instead.
    pub(crate) fn get_photo(self) -> Option<PhotoShot> {
        use Rule::*;

        match self {
            AdditionalLayer => Some(PhotoShot::LiftedLayers),
            ShingleGrade => Some(PhotoShot::ShingleCloseUp),
            SteepCharge => Some(PhotoShot::SteepPitchGauge),
            HighRoof => Some(PhotoShot::Elevation),
            LowSlopeUnderlayment => Some(PhotoShot::LowPitchGauge),
            IceBarrier => Some(PhotoShot::EaveOverhang),
            ValleyLining => Some(PhotoShot::Valley),
            DripEdge | StarterCourse => Some(PhotoShot::EaveEdge),
            HipRidgeCap => Some(PhotoShot::RidgeCap),
            RidgeVent => Some(PhotoShot::RidgeVent),
            RoofVent | PipeJack => Some(PhotoShot::RoofOverview),
            StepFlashing | CounterFlashing => Some(PhotoShot::WallJunction),
            ChimneyFlashing | ChimneyCricket => Some(PhotoShot::ChimneyBase),
            KickOutFlashing => Some(PhotoShot::EaveAtWall),
            SkylightFlashing => Some(PhotoShot::Skylight),
            Decking => Some(PhotoShot::BareDeck),
            Gutter => Some(PhotoShot::DamagedGutter),
            SatelliteDish => Some(PhotoShot::SatelliteDish),
            SolarPanel => Some(PhotoShot::SolarArray),
            EmergencyTarp => Some(PhotoShot::Tarp),
            TearOff | RoofCovering | Underlayment | DebrisDisposal | Permit | OverheadAndProfit => {
                None
            }
        }
    }
}
