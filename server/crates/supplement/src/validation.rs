//! The limits of a [`RoofProfile`]'s answers.

use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::RoofField::{self, *};
use crate::RoofProfile;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, thiserror::Error)]
#[error("roof profile is invalid: field={field}, cause={cause:?}")]
pub struct ProfileError {
    pub field: RoofField,
    pub cause: ProfileErrorCause,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum ProfileErrorCause {
    Required,
    /// Both limits are inclusive.
    OutOfRange {
        minimum: Decimal,
        maximum: Decimal,
    },
    /// The field is a part of `limit_field`, yet is greater.
    ExceedsField {
        limit_field: RoofField,
    },
}

/// The inclusive minimum and maximum.
type Limits = (Decimal, Decimal);

pub(crate) const MAX_WASTE_PERCENT: Decimal = dec!(50);
const MAX_SQUARES: Decimal = dec!(1000);
const SQUARES_LIMITS: Limits = (dec!(0), MAX_SQUARES);
const AREA_SF_LIMITS: Limits = (dec!(0), dec!(100_000));
const LENGTH_LIMITS: Limits = (dec!(0), dec!(10_000));
const COUNT_LIMITS: Limits = (dec!(0), dec!(200));

impl RoofProfile {
    /// Returns the first error: a required answer, then a range, then an inconsistency.
    pub fn validate_answers(&self) -> Result<(), ProfileError> {
        self.validate_required_answers()?;
        self.validate_ranges()?;
        self.validate_consistency()
    }

    fn validate_required_answers(&self) -> Result<(), ProfileError> {
        let answers = [
            (PriorCovering, self.prior_covering.is_some()),
            (PitchRise, self.pitch_rise.is_some()),
            (Stories, self.stories.is_some()),
            (Squares, self.squares.is_some()),
            (DripEdgeLf, self.drip_edge_lf.is_some()),
        ];
        match answers.into_iter().find(|(_, is_answered)| !is_answered) {
            Some((field, _)) => Err(ProfileError { field, cause: ProfileErrorCause::Required }),
            None => Ok(()),
        }
    }

    fn validate_ranges(&self) -> Result<(), ProfileError> {
        validate_range(PitchRise, self.pitch_rise, (dec!(0), dec!(24)))?;
        validate_range(Stories, self.stories, (dec!(1), dec!(4)))?;
        validate_range(Squares, self.squares, (dec!(0.01), MAX_SQUARES))?;
        validate_range(Vents, self.vents, COUNT_LIMITS)?;
        validate_range(FlashingLf, self.flashing_lf, LENGTH_LIMITS)?;
        validate_range(ValleyLf, self.valley_lf, LENGTH_LIMITS)?;
        validate_range(GuttersLf, self.gutters_lf, LENGTH_LIMITS)?;
        validate_range(DripEdgeLf, self.drip_edge_lf, LENGTH_LIMITS)?;
        validate_range(EaveLf, self.eave_lf, LENGTH_LIMITS)?;
        validate_range(RidgeLf, self.ridge_lf, LENGTH_LIMITS)?;
        validate_range(HipLf, self.hip_lf, LENGTH_LIMITS)?;
        validate_range(SteepSquares, self.steep_squares, SQUARES_LIMITS)?;
        validate_range(HighRoofSquares, self.high_roof_squares, SQUARES_LIMITS)?;
        validate_range(LowSlopeSquares, self.low_slope_squares, SQUARES_LIMITS)?;
        validate_range(WastePercent, self.waste_percent, (dec!(0), MAX_WASTE_PERCENT))?;
        validate_range(LayerCount, self.layer_count, (dec!(1), dec!(5)))?;
        validate_range(EaveOverhangIn, self.eave_overhang_in, (dec!(0), dec!(96)))?;
        validate_range(RidgeVentLf, self.ridge_vent_lf, LENGTH_LIMITS)?;
        validate_range(PipeJackCount, self.pipe_jack_count, COUNT_LIMITS)?;
        validate_range(HeadwallLf, self.headwall_lf, LENGTH_LIMITS)?;
        validate_range(ChimneyCount, self.chimney_count, COUNT_LIMITS)?;
        validate_range(CricketCount, self.cricket_count, COUNT_LIMITS)?;
        validate_range(KickOutCount, self.kick_out_count, COUNT_LIMITS)?;
        validate_range(SkylightCount, self.skylight_count, COUNT_LIMITS)?;
        validate_range(DeckingSf, self.decking_sf, AREA_SF_LIMITS)?;
        validate_range(DownspoutLf, self.downspout_lf, LENGTH_LIMITS)?;
        validate_range(SatelliteDishCount, self.satellite_dish_count, COUNT_LIMITS)?;
        validate_range(SolarPanelCount, self.solar_panel_count, COUNT_LIMITS)?;
        validate_range(TarpSf, self.tarp_sf, AREA_SF_LIMITS)
    }

    fn validate_consistency(&self) -> Result<(), ProfileError> {
        let squares = (Squares, self.squares);
        validate_part((SteepSquares, self.steep_squares), squares)?;
        validate_part((HighRoofSquares, self.high_roof_squares), squares)?;
        validate_part((LowSlopeSquares, self.low_slope_squares), squares)?;
        validate_part((CricketCount, self.cricket_count), (ChimneyCount, self.chimney_count))
    }
}

fn validate_range(
    field: RoofField,
    value: Option<impl Into<Decimal>>,
    (minimum, maximum): Limits,
) -> Result<(), ProfileError> {
    if value.is_some_and(|value| !(minimum..=maximum).contains(&value.into())) {
        let cause = ProfileErrorCause::OutOfRange { minimum, maximum };
        return Err(ProfileError { field, cause });
    }
    Ok(())
}

fn validate_part<T: PartialOrd>(
    (field, part): (RoofField, Option<T>),
    (limit_field, limit): (RoofField, Option<T>),
) -> Result<(), ProfileError> {
    if part.zip(limit).is_some_and(|(part, limit)| part > limit) {
        return Err(ProfileError { field, cause: ProfileErrorCause::ExceedsField { limit_field } });
    }
    Ok(())
}
