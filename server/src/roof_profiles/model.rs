use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use serde_json::Value;
use supplement::{RoofField, RoofProfile};
use utoipa::openapi::{RefOr, Schema};
use utoipa::{PartialSchema, ToSchema};

#[derive(Serialize, ToSchema)]
pub struct SavedRoofProfile {
    /// Empty until the first save.
    pub answers: RoofAnswers,
    /// The answers that equal their prefill.
    pub prefilled_fields: Vec<RoofField>,
}

/// Some fields of a [`RoofProfile`]. Unlike the profile, it tells a cleared answer (null) from one
/// that was never given (absent), so that a prefill cannot restore a cleared answer.
#[derive(Default, Serialize, Deserialize)]
pub struct RoofAnswers(pub BTreeMap<RoofField, Value>);

impl RoofAnswers {
    pub fn from_profile(profile: &RoofProfile) -> anyhow::Result<Self> {
        Ok(serde_json::from_value(serde_json::to_value(profile)?)?)
    }

    /// Fails if an answer does not have its field's type.
    pub fn to_profile(&self) -> anyhow::Result<RoofProfile> {
        Ok(serde_json::from_value(serde_json::to_value(self)?)?)
    }

    /// Returns a profile in which only `field` is answered, or `None` if its type is wrong.
    pub fn select_answer(&self, field: RoofField) -> Option<RoofProfile> {
        let value = self.0.get(&field).cloned().unwrap_or_default();
        Self([(field, value)].into()).to_profile().ok()
    }
}

impl PartialSchema for RoofAnswers {
    fn schema() -> RefOr<Schema> {
        let mut schema = RoofProfile::schema();
        if let RefOr::T(Schema::Object(object)) = &mut schema {
            object.required.clear();
            object.description = Some("Some fields of a `RoofProfile`.".to_owned());
        }
        schema
    }
}

impl ToSchema for RoofAnswers {}
