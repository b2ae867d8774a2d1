//! An estimate line reduced to the facts that the rules read.

use estimate::{EstimateLine, LineAction};
use rust_decimal::Decimal;
use strum::Display;

use super::{Item, classify_description, contains_any};
use crate::money::keep_positive;
use crate::{Covering, Unit};

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Material {
    Known(Covering),
    /// Asphalt shingles of an unstated grade.
    Shingle,
    Unstated,
}

impl Material {
    /// Whether the material can be `covering`, counting both shingle grades as one.
    pub fn is_compatible_with(self, covering: Covering) -> bool {
        match self {
            Self::Known(known) => known == covering || known.is_shingle() && covering.is_shingle(),
            Self::Shingle => covering.is_shingle(),
            Self::Unstated => true,
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Display)]
#[strum(serialize_all = "snake_case")]
pub enum SteepTier {
    Steep,
    Steeper,
    Steepest,
}

impl SteepTier {
    pub fn from_pitch(pitch_rise: i32) -> Option<Self> {
        [Self::Steepest, Self::Steeper, Self::Steep]
            .into_iter()
            .find(|tier| pitch_rise >= tier.get_minimum_pitch())
    }

    pub fn get_minimum_pitch(self) -> i32 {
        match self {
            Self::Steep => 7,
            Self::Steeper => 10,
            Self::Steepest => 13,
        }
    }
}

#[derive(Debug)]
pub struct ClassifiedLine<'a> {
    pub source: &'a EstimateLine,
    pub item: Item,
    pub action: LineAction,
    /// `None` for a bid item and for a unit that no rule measures in.
    pub unit: Option<Unit>,
    pub material: Material,
    pub steep_tier: Option<SteepTier>,
    pub includes_felt: bool,
    pub excludes_haul_off: bool,
}

impl<'a> ClassifiedLine<'a> {
    /// Returns `None` for another trade's line, a $0.00 notice and a superseded line.
    pub fn classify_line(source: &'a EstimateLine) -> Option<Self> {
        let is_notice = source.total.is_some_and(|total| total.is_zero());
        if is_notice || !(source.counted_in_total || source.is_paid_when_incurred) {
            return None;
        }
        let description = source.description.to_lowercase();
        let item = refine_item(classify_description(&description)?, &description, source);
        Some(Self {
            source,
            item,
            action: match item {
                Item::AdditionalLayer => LineAction::Remove,
                Item::Debris => LineAction::Replace,
                _ => source.action,
            },
            unit: match item {
                Item::Permit => Some(Unit::Ea),
                _ if description.contains("bid item") || source.quantity.is_zero() => None,
                _ => source.unit.parse().ok(),
            },
            material: match item {
                Item::Covering | Item::ShingleRepair | Item::HipRidgeCap => {
                    parse_material(&description)
                }
                _ => Material::Unstated,
            },
            steep_tier: (item == Item::SteepCharge).then(|| parse_steep_tier(&description)),
            includes_felt: contains_any(
                &description,
                &["w/ felt", "w/felt", "with felt", "incl. felt", "including felt"],
            ),
            excludes_haul_off: description.contains("no haul"),
        })
    }

    pub fn convert_quantity(&self, unit: Unit) -> Option<Decimal> {
        Some(self.source.quantity * self.unit?.get_conversion_factor(unit)?)
    }

    /// Derives the price from the amount in a layout without a price column.
    pub fn convert_price(&self, unit: Unit) -> Option<Decimal> {
        let derive_price = || self.get_amount()?.checked_div(self.source.quantity);
        let price = self.source.unit_price.or_else(derive_price)?;
        keep_positive(price / self.unit?.get_conversion_factor(unit)?)
    }

    /// The line's total before tax, overhead and profit.
    pub fn get_amount(&self) -> Option<Decimal> {
        Some(self.source.total? - self.source.tax_and_markup)
    }
}

/// Applies what the notes and the unit add to the description.
fn refine_item(item: Item, description: &str, source: &EstimateLine) -> Item {
    let text = format!("{description} {}", source.notes.join(" ").to_lowercase());
    let is_for_valleys = text.contains("valley");
    match item {
        Item::IceBarrier if is_for_valleys && text.contains("eave") => Item::EaveAndValleyBarrier,
        Item::IceBarrier if is_for_valleys => Item::ValleyMembrane,
        Item::Covering if is_for_valleys && description.contains("roll roofing") => {
            Item::ValleyMembrane
        }
        Item::Covering
            if source.unit.parse() == Ok(Unit::Ea)
                && description.contains("shingle")
                && !description.contains("bid item") =>
        {
            Item::ShingleRepair
        }
        Item::Felt if description.contains("valley") => Item::ValleyMembrane,
        Item::Felt if contains_any(&text, &["double", "two layers", "2 layers"]) => {
            Item::DoubleFelt
        }
        _ => item,
    }
}

fn parse_material(description: &str) -> Material {
    const KEYWORDS: &[(Material, &[&str])] = &[
        (Material::Known(Covering::ThreeTab), &["3 tab", "3-tab", "three tab", "three-tab"]),
        (Material::Known(Covering::Architectural), &["laminate", "lam.", "dimensional"]),
        (Material::Known(Covering::Metal), &["metal", "steel", "aluminum", "standing seam"]),
        // After metal, because "architectural" also describes metal panels.
        (Material::Known(Covering::Architectural), &["architectural"]),
        (Material::Known(Covering::Tile), &["tile"]),
        (Material::Known(Covering::Other), &["bitumen", "roll roofing", "built-up", "tpo", "epdm"]),
        (Material::Known(Covering::Other), &["rubber", "membrane", "wood", "cedar", "slate"]),
        (Material::Shingle, &["shingle", "shng", "asphalt", "comp."]),
    ];
    let entry = KEYWORDS.iter().find(|(_, keywords)| contains_any(description, keywords));
    entry.map_or(Material::Unstated, |(material, _)| *material)
}

fn parse_steep_tier(description: &str) -> SteepTier {
    if contains_any(description, &["than 12/12", "over 12/12", "13/12"]) {
        SteepTier::Steepest
    } else if contains_any(description, &["10/12", "11/12", "12/12"]) {
        SteepTier::Steeper
    } else {
        SteepTier::Steep
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Carriers' item descriptions, with model-labelled items.
    const WORDINGS: &str = include_str!("../../tests/fixtures/wordings.tsv");

    #[test]
    fn each_known_wording_classifies_as_its_item() {
        for row in WORDINGS.lines().skip(1) {
            let [expected, unit, description] =
                row.split('\t').collect::<Vec<_>>().try_into().unwrap();
            let line = EstimateLine {
                description: description.into(),
                unit: unit.into(),
                counted_in_total: true,
                ..EstimateLine::default()
            };

            let item = ClassifiedLine::classify_line(&line).map(|line| format!("{:?}", line.item));

            assert_eq!(item.as_deref().unwrap_or("None"), expected, "{description}");
        }
    }
}
