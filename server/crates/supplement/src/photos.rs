use serde::{Deserialize, Serialize};
use strum::{Display, EnumIter};
use utoipa::ToSchema;

use crate::messages::translate_message;
use crate::{Language, MissingMessageError};

/// A photo that supports a line. Lines that one photo can support share a variant.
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
pub enum PhotoShot {
    SlopeMeasurement,
    RepairTest,
    ProductLabel,
    DamagedSlopes,
    LiftedLayers,
    ShingleCloseUp,
    SteepPitchGauge,
    Elevation,
    LowPitchGauge,
    EaveOverhang,
    Valley,
    EaveEdge,
    RidgeCap,
    RidgeVent,
    RoofOverview,
    WallJunction,
    ChimneyBase,
    EaveAtWall,
    Skylight,
    BareDeck,
    DamagedGutter,
    SatelliteDish,
    SolarArray,
    Tarp,
}

impl PhotoShot {
    pub fn format_label(self, language: Language) -> Result<String, MissingMessageError> {
        translate_message(language, &format!("photo-{self}"), &[])
    }

    pub fn format_instruction(self, language: Language) -> Result<String, MissingMessageError> {
        translate_message(language, &format!("photo-{self}.instruction"), &[])
    }
}
