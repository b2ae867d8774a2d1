use async_trait::async_trait;

use super::{
    AppStore, GooglePlay, PurchaseProvider, StoreError, StoreNotification, StorePrice,
    StoreReceipt, StoreResult, StoreTransaction,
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

/// A store without settings is `None`, and its purchases stay pending.
pub struct StoreVerifier {
    pub app_store: Option<AppStore>,
    pub google_play: Option<GooglePlay>,
}

#[async_trait]
impl ReceiptVerifier for StoreVerifier {
    async fn verify_receipt(&self, receipt: &StoreReceipt) -> StoreResult<StoreTransaction> {
        match receipt.provider {
            PurchaseProvider::AppStore => {
                require_store(&self.app_store)?.verify_transaction(&receipt.content).await
            }
            PurchaseProvider::GooglePlay => {
                require_store(&self.google_play)?.verify_purchase(receipt).await
            }
        }
    }

    fn verify_app_store_notification(
        &self,
        signed_payload: &str,
    ) -> StoreResult<Option<StoreNotification>> {
        require_store(&self.app_store)?.verify_notification(signed_payload)
    }

    async fn consume_play_purchase(&self, receipt: &StoreReceipt) -> StoreResult<()> {
        require_store(&self.google_play)?.consume_purchase(receipt).await
    }

    async fn fetch_play_price(&self, receipt: &StoreReceipt) -> StoreResult<Option<StorePrice>> {
        require_store(&self.google_play)?.fetch_price(receipt).await
    }

    async fn list_voided_play_purchases(&self) -> StoreResult<Vec<String>> {
        match &self.google_play {
            Some(google_play) => google_play.list_voided_tokens().await,
            None => Ok(Vec::new()),
        }
    }
}

fn require_store<T>(store: &Option<T>) -> StoreResult<&T> {
    store.as_ref().ok_or_else(|| StoreError::Unavailable("its settings are absent".to_owned()))
}
