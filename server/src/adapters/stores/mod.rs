//! The App Store's and Google Play's purchase APIs.

mod model;

use async_trait::async_trait;
pub use model::{
    PurchaseProvider, StoreError, StoreNotification, StorePrice, StoreReceipt, StoreResult,
    StoreTransaction, TransactionState,
};

#[async_trait]
pub trait ReceiptVerifier: Send + Sync {
    async fn verify_receipt(&self, receipt: &StoreReceipt) -> StoreResult<StoreTransaction>;

    /// Returns `None` for a notification type that changes no purchase.
    fn verify_app_store_notification(
        &self,
        signed_payload: &str,
    ) -> StoreResult<Option<StoreNotification>>;

    /// Succeeds for a purchase that is already consumed.
    async fn consume_play_purchase(&self, receipt: &StoreReceipt) -> StoreResult<()>;

    /// Returns `None` for a purchase without an order, such as a promo code's.
    async fn fetch_play_price(&self, receipt: &StoreReceipt) -> StoreResult<Option<StorePrice>>;

    /// Returns the `provider_ref` of each recently refunded purchase.
    async fn list_voided_play_purchases(&self) -> StoreResult<Vec<String>>;
}

/// Both stores, switched off.
pub(super) struct DisabledStores;

fn create_disabled_error() -> StoreError {
    StoreError::Unavailable("the store's settings are absent".to_owned())
}

#[async_trait]
impl ReceiptVerifier for DisabledStores {
    async fn verify_receipt(&self, _: &StoreReceipt) -> StoreResult<StoreTransaction> {
        Err(create_disabled_error())
    }

    fn verify_app_store_notification(&self, _: &str) -> StoreResult<Option<StoreNotification>> {
        Err(create_disabled_error())
    }

    async fn consume_play_purchase(&self, _: &StoreReceipt) -> StoreResult<()> {
        Err(create_disabled_error())
    }

    async fn fetch_play_price(&self, _: &StoreReceipt) -> StoreResult<Option<StorePrice>> {
        Err(create_disabled_error())
    }

    async fn list_voided_play_purchases(&self) -> StoreResult<Vec<String>> {
        Ok(Vec::new())
    }
}
