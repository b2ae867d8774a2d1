//! The contractor's answers about one roof.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use strum::{Display, EnumIter};
use utoipa::ToSchema;

/// Every quantity is what is to be replaced. Null means unanswered and yields no line.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(default)]
pub struct RoofProfile {
    #[schema(required)]
    pub prior_covering: Option<Covering>,
    /// The predominant pitch, over 12.
    #[schema(required)]
    pub pitch_rise: Option<i32>,
    #[schema(required)]
    pub stories: Option<i32>,
    /// The area without waste.
    #[schema(required)]
    pub squares: Option<Decimal>,
    #[schema(required)]
    pub vents: Option<i32>,
    /// Sidewall flashing.
    #[schema(required)]
    pub flashing_lf: Option<Decimal>,
    #[schema(required)]
    pub valley_lf: Option<Decimal>,
    #[schema(required)]
    pub gutters_lf: Option<Decimal>,
    /// Eaves plus rakes.
    #[schema(required)]
    pub drip_edge_lf: Option<Decimal>,
    #[schema(required)]
    pub permit_required: Option<bool>,
    #[schema(required)]
    pub eave_lf: Option<Decimal>,
    #[schema(required)]
    pub ridge_lf: Option<Decimal>,
    #[schema(required)]
    pub hip_lf: Option<Decimal>,
    /// The area at 7/12 or steeper.
    #[schema(required)]
    pub steep_squares: Option<Decimal>,
    /// The area two or more stories above the ground.
    #[schema(required)]
    pub high_roof_squares: Option<Decimal>,
    /// The area from 2/12 to below 4/12.
    #[schema(required)]
    pub low_slope_squares: Option<Decimal>,
    #[schema(required)]
    pub waste_percent: Option<Decimal>,
    /// Includes the top layer.
    #[schema(required)]
    pub layer_count: Option<i32>,
    #[schema(required)]
    pub ice_barrier_required: Option<bool>,
    #[schema(required)]
    pub eave_overhang_in: Option<Decimal>,
    #[schema(required)]
    pub ridge_vent_lf: Option<Decimal>,
    #[schema(required)]
    pub pipe_jack_count: Option<i32>,
    #[schema(required)]
    pub headwall_lf: Option<Decimal>,
    #[schema(required)]
    pub chimney_count: Option<i32>,
    /// Chimneys wider than 30 inches.
    #[schema(required)]
    pub cricket_count: Option<i32>,
    #[schema(required)]
    pub kick_out_count: Option<i32>,
    #[schema(required)]
    pub skylight_count: Option<i32>,
    #[schema(required)]
    pub decking_sf: Option<Decimal>,
    #[schema(required)]
    pub downspout_lf: Option<Decimal>,
    #[schema(required)]
    pub satellite_dish_count: Option<i32>,
    #[schema(required)]
    pub solar_panel_count: Option<i32>,
    #[schema(required)]
    pub tarp_sf: Option<Decimal>,
    #[schema(required)]
    pub coordinated_trades: Option<Vec<Trade>>,
    /// Why the whole roof is replaced although the carrier estimated a repair.
    #[schema(required)]
    pub replacement_reason: Option<ReplacementReason>,
    /// The section path of the estimate's roof. Null selects the main dwelling.
    #[schema(required)]
    pub roof_section: Option<Vec<String>>,
    /// 0-based. Null selects the structure whose area is closest to the roof's.
    #[schema(required)]
    pub report_structure_index: Option<usize>,
}

/// The fields of `RoofProfile`, under the same serialized names.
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
pub enum RoofField {
    PriorCovering,
    PitchRise,
    Stories,
    Squares,
    Vents,
    FlashingLf,
    ValleyLf,
    GuttersLf,
    DripEdgeLf,
    PermitRequired,
    EaveLf,
    RidgeLf,
    HipLf,
    SteepSquares,
    HighRoofSquares,
    LowSlopeSquares,
    WastePercent,
    LayerCount,
    IceBarrierRequired,
    EaveOverhangIn,
    RidgeVentLf,
    PipeJackCount,
    HeadwallLf,
    ChimneyCount,
    CricketCount,
    KickOutCount,
    SkylightCount,
    DeckingSf,
    DownspoutLf,
    SatelliteDishCount,
    SolarPanelCount,
    TarpSf,
    CoordinatedTrades,
    ReplacementReason,
    RoofSection,
    ReportStructureIndex,
}

/// The answers that decide which roof is read and whether its estimate is a repair.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(default)]
pub struct RoofSelection {
    #[schema(required)]
    pub roof_section: Option<Vec<String>>,
    #[schema(required)]
    pub report_structure_index: Option<usize>,
    #[schema(required)]
    pub replacement_reason: Option<ReplacementReason>,
    /// The squares that the contractor typed.
    #[schema(required)]
    pub squares: Option<Decimal>,
}

impl From<&RoofProfile> for RoofSelection {
    fn from(profile: &RoofProfile) -> Self {
        Self {
            roof_section: profile.roof_section.clone(),
            report_structure_index: profile.report_structure_index,
            replacement_reason: profile.replacement_reason,
            squares: profile.squares,
        }
    }
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Display, EnumIter,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Covering {
    #[serde(rename = "3-tab")]
    ThreeTab,
    Architectural,
    Metal,
    Tile,
    Other,
}

impl Covering {
    pub fn is_shingle(self) -> bool {
        matches!(self, Self::ThreeTab | Self::Architectural)
    }
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, Display, EnumIter,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum ReplacementReason {
    ProductDiscontinued,
    RepairTestFailed,
    OtherSlopesDamaged,
    RoofUndermeasured,
}

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    Display,
    EnumIter,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Trade {
    Roofing,
    Gutters,
    Siding,
    Windows,
    Painting,
    Drywall,
    Carpentry,
    Fencing,
    Hvac,
    Electrical,
    Solar,
}
