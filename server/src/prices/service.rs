use rust_decimal::{Decimal, dec};
use sqlx::PgPool;
use strum::IntoEnumIterator;
use supplement::{LocalizedText, PriceKey, parse_positive_amount};
use uuid::Uuid;

use super::model::{Price, PriceList};
use super::queries;
use crate::error::{ApiError, ApiResult};

const MAX_UNIT_PRICE: Decimal = dec!(1_000_000);

pub fn parse_unit_price(unit_price: Decimal) -> ApiResult<Decimal> {
    parse_positive_amount(unit_price, MAX_UNIT_PRICE).ok_or(ApiError::BadRequest("invalid_price"))
}

pub async fn list_prices(pool: &PgPool, user_id: Uuid) -> ApiResult<PriceList> {
    let saved_prices = queries::load_saved_prices(pool, user_id).await?;
    let prices = PriceKey::iter().map(|key| {
        Ok(Price {
            key,
            name: LocalizedText::try_from_fn(|language| key.format_name(language))?,
            unit: key.unit(),
            default_price: key.default_price(),
            saved_price: saved_prices.get(&key).copied(),
        })
    });
    Ok(PriceList { prices: prices.collect::<ApiResult<_>>()? })
}
