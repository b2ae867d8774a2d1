use sqlx::{PgConnection, PgExecutor, Result, query, query_as, query_scalar};
use time::OffsetDateTime;
use uuid::Uuid;

use crate::credits::model::CreditRefund;

pub struct Buyer {
    pub id: Uuid,
    pub credit_balance: i32,
}

/// Returns `None` if the buyer's account has been deleted.
pub async fn lock_buyer(
    transaction: &mut PgConnection,
    purchase_id: Uuid,
) -> Result<Option<Buyer>> {
    query_as!(
        Buyer,
        "select id, credit_balance from users
         where id = (select user_id from credit_purchases where id = $1) for no key update",
        purchase_id,
    )
    .fetch_optional(transaction)
    .await
}

/// Returns `false` if the purchase already has a refund.
pub async fn insert_refund(
    executor: impl PgExecutor<'_>,
    purchase_id: Uuid,
    deducted_count: i32,
    shortfall_count: i32,
    now: OffsetDateTime,
) -> Result<bool> {
    let result = query!(
        "insert into credit_refunds (purchase_id, deducted_count, shortfall_count, created_at)
         values ($1, $2, $3, $4) on conflict (purchase_id) do nothing",
        purchase_id,
        deducted_count,
        shortfall_count,
        now,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns the deleted refund's `deducted_count`.
pub async fn delete_refund(
    executor: impl PgExecutor<'_>,
    purchase_id: Uuid,
) -> Result<Option<i32>> {
    query_scalar!(
        "delete from credit_refunds where purchase_id = $1 returning deducted_count",
        purchase_id
    )
    .fetch_optional(executor)
    .await
}

pub async fn list_refunds(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> Result<Vec<CreditRefund>> {
    query_as!(
        CreditRefund,
        "select id, purchase_id, deducted_count, created_at from credit_refunds
         where purchase_id in (select id from credit_purchases where user_id = $1)",
        user_id,
    )
    .fetch_all(executor)
    .await
}
