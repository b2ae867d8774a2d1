use rust_decimal::Decimal;
use sqlx::{PgExecutor, Result, query};
use supplement::{PriceKey, SavedPrices};
use uuid::Uuid;

pub async fn load_saved_prices(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> Result<SavedPrices> {
    let rows = query!(
        r#"select price_key as "price_key: PriceKey", unit_price
           from saved_prices where user_id = $1"#,
        user_id
    )
    .fetch_all(executor)
    .await?;
    Ok(rows.into_iter().map(|row| (row.price_key, row.unit_price)).collect())
}

pub async fn upsert_price(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    key: PriceKey,
    unit_price: Decimal,
) -> Result<()> {
    query!(
        "insert into saved_prices (user_id, price_key, unit_price) values ($1, $2, $3)
         on conflict (user_id, price_key) do update set unit_price = excluded.unit_price",
        user_id,
        key as _,
        unit_price,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_price(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    key: PriceKey,
) -> Result<()> {
    query!("delete from saved_prices where user_id = $1 and price_key = $2", user_id, key as _)
        .execute(executor)
        .await?;
    Ok(())
}
