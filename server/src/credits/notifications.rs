//! App Store Server Notifications.

use super::packs::find_pack;
use super::{purchases, refunds};
use crate::accounts;
use crate::adapters::{StoreError, StoreNotification, TransactionState};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Notifications repeat and arrive out of order, so this applies the transaction's current state,
/// not the state that the notification holds. Apple retries after an error response.
pub async fn apply_notification(state: &AppState, signed_payload: &str) -> ApiResult<()> {
    let verifier = &state.receipt_verifier;
    let Some(StoreNotification { receipt, is_refund_reversal }) =
        verifier.verify_app_store_notification(signed_payload).map_err(convert_store_error)?
    else {
        return Ok(());
    };
    let store_transaction = verifier.verify_receipt(&receipt).await.map_err(convert_store_error)?;
    let provider_ref = &store_transaction.provider_ref;
    if let TransactionState::Refunded { fraction } = store_transaction.state {
        return Ok(refunds::refund_purchase(state, receipt.provider, provider_ref, fraction).await?);
    }
    if is_refund_reversal {
        refunds::reverse_refund(state, receipt.provider, provider_ref).await?;
    }
    if let Some(user_id) = store_transaction.user_id
        && let Some(pack) = find_pack(&store_transaction.product_id)
        && accounts::is_user_registered(&state.pool, user_id).await?
    {
        purchases::record_transaction(state, user_id, &receipt, pack, &store_transaction).await?;
    }
    Ok(())
}

fn convert_store_error(error: StoreError) -> ApiError {
    match error {
        StoreError::Invalid(_) => ApiError::BadRequest("invalid_request"),
        StoreError::Unavailable(_) => ApiError::Internal(error.into()),
    }
}
