use sqlx::{PgExecutor, Result, query, query_as, query_scalar};
use time::OffsetDateTime;
use uuid::Uuid;

use super::model::{CreditPurchase, CreditSpend, PurchaseStatus};
use crate::adapters::{PurchaseProvider, StorePrice, StoreReceipt, StoreTransaction};
use crate::token::hash_token;

pub struct PendingPurchase {
    pub id: Uuid,
    pub user_id: Uuid,
    pub receipt: StoreReceipt,
}

/// `store_transaction` is `None` for a receipt that the store has not verified.
pub async fn upsert_purchase(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    purchase: &CreditPurchase,
    receipt: &StoreReceipt,
    store_transaction: Option<&StoreTransaction>,
) -> Result<()> {
    query!(
        "insert into credit_purchases (
             id, user_id, provider, provider_ref, created_at, is_sandbox, receipt, receipt_hash,
             product_id, status, failure_message, pack_size, credit_count, amount_cents, currency
         ) values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
         on conflict (id) do update set
             is_sandbox = $6, receipt = $7, receipt_hash = $8, product_id = $9, status = $10,
             failure_message = $11, pack_size = $12, credit_count = $13, amount_cents = $14,
             currency = $15",
        purchase.id,
        user_id,
        receipt.provider,
        store_transaction.map(|transaction| transaction.provider_ref.as_str()),
        purchase.created_at,
        store_transaction.is_some_and(|transaction| transaction.is_sandbox),
        (purchase.status == PurchaseStatus::Pending).then_some(receipt.content.as_str()),
        hash_token(&receipt.content),
        purchase.product_id,
        purchase.status,
        purchase.failure_message,
        purchase.pack_size,
        purchase.credit_count,
        purchase.amount_cents,
        purchase.currency,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn find_purchase(
    executor: impl PgExecutor<'_>,
    provider: PurchaseProvider,
    provider_ref: &str,
) -> Result<Option<CreditPurchase>> {
    query_as!(
        CreditPurchase,
        "select id, product_id, status, failure_message, pack_size, credit_count, amount_cents,
                currency, created_at
         from credit_purchases where provider = $1 and provider_ref = $2",
        provider,
        provider_ref,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_purchase_by_receipt(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    receipt: &StoreReceipt,
) -> Result<Option<CreditPurchase>> {
    query_as!(
        CreditPurchase,
        "select id, product_id, status, failure_message, pack_size, credit_count, amount_cents,
                currency, created_at
         from credit_purchases where user_id = $1 and receipt_hash = $2",
        user_id,
        hash_token(&receipt.content),
    )
    .fetch_optional(executor)
    .await
}

pub async fn delete_unverified_purchase(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    receipt: &StoreReceipt,
) -> Result<Option<CreditPurchase>> {
    query_as!(
        CreditPurchase,
        "delete from credit_purchases
         where user_id = $1 and receipt_hash = $2 and provider_ref is null
         returning id, product_id, status, failure_message, pack_size, credit_count, amount_cents,
                   currency, created_at",
        user_id,
        hash_token(&receipt.content),
    )
    .fetch_optional(executor)
    .await
}

pub async fn fail_pending_purchase(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    receipt: &StoreReceipt,
    failure_message: Option<String>,
) -> Result<()> {
    query!(
        "update credit_purchases set status = 'failed', failure_message = $5, receipt = null
         where user_id = $1 and provider = $2 and product_id = $3 and receipt = $4",
        user_id,
        receipt.provider,
        receipt.product_id,
        receipt.content,
        failure_message,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn count_pending_purchases(executor: impl PgExecutor<'_>, user_id: Uuid) -> Result<i64> {
    query_scalar!(
        r#"select count(*) as "count!" from credit_purchases
           where user_id = $1 and status = 'pending'"#,
        user_id,
    )
    .fetch_one(executor)
    .await
}

/// Returns the pending purchases that are due for a poll, and marks them polled. The interval is a
/// tenth of a purchase's age, up to an hour, which keeps slow payments within the stores' quotas.
pub async fn take_due_purchases(
    executor: impl PgExecutor<'_>,
    now: OffsetDateTime,
) -> Result<Vec<PendingPurchase>> {
    query!(
        r#"update credit_purchases set polled_at = $1
           where status = 'pending'
             and (polled_at is null
                  or polled_at + least((polled_at - created_at) / 10, interval '1 hour') <= $1)
           returning id, user_id as "user_id!", provider, product_id, receipt as "receipt!""#,
        now,
    )
    .map(|row| PendingPurchase {
        id: row.id,
        user_id: row.user_id,
        receipt: StoreReceipt {
            provider: row.provider,
            product_id: row.product_id,
            content: row.receipt,
        },
    })
    .fetch_all(executor)
    .await
}

/// A verified Google Play purchase's `provider_ref` is its purchase token.
pub async fn get_play_receipt(
    executor: impl PgExecutor<'_>,
    purchase_id: Uuid,
) -> Result<StoreReceipt> {
    query_as!(
        StoreReceipt,
        r#"select provider, product_id, provider_ref as "content!"
           from credit_purchases where id = $1"#,
        purchase_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn set_price(
    executor: impl PgExecutor<'_>,
    purchase_id: Uuid,
    price: &StorePrice,
) -> Result<()> {
    query!(
        "update credit_purchases set amount_cents = $2, currency = $3 where id = $1",
        purchase_id,
        price.amount_cents,
        price.currency,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Accounting needs only the succeeded purchases, and a pending one's receipt names its user.
pub async fn delete_unpaid_purchases(executor: impl PgExecutor<'_>, user_id: Uuid) -> Result<()> {
    query!("delete from credit_purchases where user_id = $1 and status <> 'succeeded'", user_id)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn list_purchases(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> Result<Vec<CreditPurchase>> {
    query_as!(
        CreditPurchase,
        "select id, product_id, status, failure_message, pack_size, credit_count, amount_cents,
                currency, created_at
         from credit_purchases where user_id = $1",
        user_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_spends(executor: impl PgExecutor<'_>, user_id: Uuid) -> Result<Vec<CreditSpend>> {
    query_as!(
        CreditSpend,
        "select credit_spends.id, claim_id, address as claim_address, credit_spends.created_at
         from credit_spends join claims on claims.id = claim_id where credit_spends.user_id = $1",
        user_id,
    )
    .fetch_all(executor)
    .await
}
