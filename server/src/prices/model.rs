use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use supplement::{LocalizedText, PriceKey, Unit};
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
pub struct PriceList {
    pub prices: Vec<Price>,
}

#[derive(Serialize, ToSchema)]
pub struct Price {
    pub key: PriceKey,
    pub name: LocalizedText,
    pub unit: Unit,
    pub default_price: Decimal,
    #[schema(required)]
    pub saved_price: Option<Decimal>,
}

#[derive(Deserialize, ToSchema)]
pub struct PriceInput {
    pub unit_price: Decimal,
}
