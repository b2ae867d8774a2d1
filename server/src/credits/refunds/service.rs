use rust_decimal::{Decimal, RoundingStrategy};

use super::queries;
use crate::accounts;
use crate::adapters::PurchaseProvider;
use crate::credits::PurchaseStatus;
use crate::credits::queries::find_purchase;
use crate::state::AppState;

/// Does nothing if the purchase added no credits or is already refunded.
pub async fn refund_purchase(
    state: &AppState,
    provider: PurchaseProvider,
    provider_ref: &str,
    fraction: Decimal,
) -> anyhow::Result<()> {
    let purchase = find_purchase(&state.pool, provider, provider_ref).await?;
    let Some(purchase) = purchase.filter(|purchase| purchase.status == PurchaseStatus::Succeeded)
    else {
        return Ok(());
    };
    let refunded_count: i32 = (Decimal::from(purchase.credit_count) * fraction)
        .round_dp_with_strategy(0, RoundingStrategy::MidpointAwayFromZero)
        .try_into()?;

    let mut transaction = state.pool.begin().await?;
    let buyer = queries::lock_buyer(&mut transaction, purchase.id).await?;
    let deducted_count = buyer.as_ref().map_or(0, |buyer| buyer.credit_balance.min(refunded_count));
    let is_new = queries::insert_refund(
        &mut *transaction,
        purchase.id,
        deducted_count,
        refunded_count - deducted_count,
        state.clock.now(),
    )
    .await?;
    if is_new && let Some(buyer) = buyer {
        accounts::add_credits(&mut *transaction, buyer.id, -deducted_count).await?;
    }
    Ok(transaction.commit().await?)
}

/// Restores the credits that the purchase's refund deducted, if it has one.
pub async fn reverse_refund(
    state: &AppState,
    provider: PurchaseProvider,
    provider_ref: &str,
) -> sqlx::Result<()> {
    let Some(purchase) = find_purchase(&state.pool, provider, provider_ref).await? else {
        return Ok(());
    };
    let mut transaction = state.pool.begin().await?;
    let buyer = queries::lock_buyer(&mut transaction, purchase.id).await?;
    let deducted_count = queries::delete_refund(&mut *transaction, purchase.id).await?;
    if let (Some(buyer), Some(deducted_count)) = (buyer, deducted_count) {
        accounts::add_credits(&mut *transaction, buyer.id, deducted_count).await?;
    }
    transaction.commit().await
}
