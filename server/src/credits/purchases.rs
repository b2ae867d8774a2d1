//! The grant rule: a store transaction adds credits once, to the account that it names.

use sqlx::PgConnection;
use uuid::Uuid;

use super::jobs::enqueue_play_jobs;
use super::model::{CreditPurchase, PurchaseStatus};
use super::packs::{CreditPack, find_pack};
use super::{queries, refunds};
use crate::accounts;
use crate::adapters::{
    PurchaseProvider, StoreError, StoreReceipt, StoreTransaction, TransactionState,
};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// An App Store receipt, with its three certificates, has about 6 KB.
const MAX_RECEIPT_BYTES: usize = 16 * 1024;
/// Per user. The phone keeps a refused receipt and submits it again.
const MAX_PENDING_PURCHASES: i64 = 20;
const INVALID_RECEIPT: ApiError = ApiError::BadRequest("receipt_invalid");
const UNKNOWN_PRODUCT: ApiError = ApiError::BadRequest("unknown_product");

pub async fn submit_receipt(
    state: &AppState,
    user_id: Uuid,
    receipt: &StoreReceipt,
) -> ApiResult<CreditPurchase> {
    let submitted_pack = find_pack(&receipt.product_id).ok_or(UNKNOWN_PRODUCT)?;
    if !is_well_formed(&receipt.content) {
        return Err(INVALID_RECEIPT);
    }
    let (error, store_message) = match state.receipt_verifier.verify_receipt(receipt).await {
        Ok(store_transaction) if store_transaction.user_id != Some(user_id) => {
            (ApiError::Conflict("receipt_of_other_account"), None)
        }
        Ok(store_transaction) => match find_pack(&store_transaction.product_id) {
            Some(pack) => {
                return record_transaction(state, user_id, receipt, pack, &store_transaction).await;
            }
            None => (UNKNOWN_PRODUCT, None),
        },
        Err(StoreError::Invalid(message)) => (INVALID_RECEIPT, Some(message)),
        Err(StoreError::Unavailable(cause)) => {
            tracing::warn!(provider = ?receipt.provider, cause, "receipt verification is deferred");
            return record_unverified_receipt(state, user_id, receipt, submitted_pack).await;
        }
    };
    tracing::info!(code = error.code(), store_message, "receipt is refused");
    queries::fail_pending_purchase(&state.pool, user_id, receipt, store_message).await?;
    Err(error)
}

fn is_well_formed(content: &str) -> bool {
    (1..=MAX_RECEIPT_BYTES).contains(&content.len())
        && content.bytes().all(|byte| byte.is_ascii_graphic())
}

/// `store_transaction` must name `user_id`. The lock on that user serializes its submissions.
pub async fn record_transaction(
    state: &AppState,
    user_id: Uuid,
    receipt: &StoreReceipt,
    pack: CreditPack,
    store_transaction: &StoreTransaction,
) -> ApiResult<CreditPurchase> {
    let provider_ref = &store_transaction.provider_ref;
    if let TransactionState::Refunded { fraction } = store_transaction.state {
        refunds::refund_purchase(state, receipt.provider, provider_ref, fraction).await?;
    }
    let mut transaction = state.pool.begin().await?;
    accounts::lock_user(&mut transaction, user_id).await?;
    let unverified_purchase =
        queries::delete_unverified_purchase(&mut *transaction, user_id, receipt).await?;
    let purchase =
        match queries::find_purchase(&mut *transaction, receipt.provider, provider_ref).await? {
            Some(purchase) if purchase.status == PurchaseStatus::Succeeded => purchase,
            verified_purchase => {
                let purchase = verified_purchase
                    .or(unverified_purchase)
                    .unwrap_or_else(|| CreditPurchase::new_pending(pack, state.clock.now()))
                    .with_transaction(pack, store_transaction);
                let source = Some(store_transaction);
                queries::upsert_purchase(&mut *transaction, user_id, &purchase, receipt, source)
                    .await?;
                if purchase.status == PurchaseStatus::Succeeded {
                    grant_credits(state, &mut transaction, user_id, receipt.provider, &purchase)
                        .await?;
                }
                purchase
            }
        };
    transaction.commit().await?;
    Ok(purchase)
}

async fn grant_credits(
    state: &AppState,
    transaction: &mut PgConnection,
    user_id: Uuid,
    provider: PurchaseProvider,
    purchase: &CreditPurchase,
) -> anyhow::Result<()> {
    accounts::add_credits(&mut *transaction, user_id, purchase.credit_count).await?;
    if provider == PurchaseProvider::GooglePlay {
        enqueue_play_jobs(state, transaction, purchase.id).await?;
    }
    Ok(())
}

/// Keeps `receipt` as a pending purchase, which the poll job verifies later.
async fn record_unverified_receipt(
    state: &AppState,
    user_id: Uuid,
    receipt: &StoreReceipt,
    pack: CreditPack,
) -> ApiResult<CreditPurchase> {
    let mut transaction = state.pool.begin().await?;
    accounts::lock_user(&mut transaction, user_id).await?;
    if let Some(purchase) =
        queries::find_purchase_by_receipt(&mut *transaction, user_id, receipt).await?
    {
        return Ok(purchase);
    }
    if queries::count_pending_purchases(&mut *transaction, user_id).await? >= MAX_PENDING_PURCHASES
    {
        return Err(ApiError::TooManyRequests("too_many_pending_purchases"));
    }
    let purchase = CreditPurchase::new_pending(pack, state.clock.now());
    queries::upsert_purchase(&mut *transaction, user_id, &purchase, receipt, None).await?;
    transaction.commit().await?;
    Ok(purchase)
}
