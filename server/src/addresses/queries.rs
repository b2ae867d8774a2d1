use sqlx::{PgExecutor, Result, query, query_as, query_scalar};

use super::AddressSuggestion;

/// Rows as parallel columns, which one `unnest` inserts.
#[derive(Default)]
pub struct AddressBatch {
    pub search_keys: Vec<String>,
    pub addresses: Vec<String>,
    pub lats: Vec<f64>,
    pub lngs: Vec<f64>,
}

/// Returns the number of rows that were not stored before.
pub async fn insert_address_points(
    executor: impl PgExecutor<'_>,
    batch: &AddressBatch,
) -> Result<u64> {
    let result = query!(
        "insert into address_points (search_key, address, lat, lng)
         select * from unnest($1::text[], $2::text[], $3::float8[], $4::float8[])
         on conflict do nothing",
        &batch.search_keys,
        &batch.addresses,
        &batch.lats,
        &batch.lngs,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected())
}

pub async fn has_address_points(executor: impl PgExecutor<'_>) -> Result<bool> {
    query_scalar!(r#"select exists (select from address_points) as "exists!""#)
        .fetch_one(executor)
        .await
}

pub async fn find_address_points(
    executor: impl PgExecutor<'_>,
    search_key: &str,
) -> Result<Vec<AddressSuggestion>> {
    query_as!(
        AddressSuggestion,
        r#"select address, lat, lng, true as "is_exact!" from address_points
           where search_key = $1 order by address"#,
        search_key,
    )
    .fetch_all(executor)
    .await
}
