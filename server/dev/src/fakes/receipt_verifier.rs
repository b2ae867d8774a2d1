use std::collections::HashSet;

use async_trait::async_trait;
use eavemark_server::adapters::{
    ReceiptVerifier, StoreError, StoreNotification, StorePrice, StoreReceipt, StoreResult,
    StoreTransaction, TransactionState,
};
use tokio::sync::Mutex;

const DECLINE_MESSAGE: &str = "Your payment method was declined.";

/// Reads receipts of the form `<succeeded|pending|failed>:<user id>:<transaction id>`, and treats
/// any other as forged. A pending transaction succeeds when it is next verified.
#[derive(Default)]
pub struct FakeReceiptVerifier {
    seen_transaction_ids: Mutex<HashSet<String>>,
    failure: Mutex<Option<StoreError>>,
}

impl FakeReceiptVerifier {
    /// Makes every later verification return `failure`, or read its receipt for `None`.
    pub async fn set_failure(&self, failure: Option<StoreError>) {
        *self.failure.lock().await = failure;
    }
}

#[async_trait]
impl ReceiptVerifier for FakeReceiptVerifier {
    async fn verify_receipt(&self, receipt: &StoreReceipt) -> StoreResult<StoreTransaction> {
        if let Some(failure) = self.failure.lock().await.clone() {
            return Err(failure);
        }
        let fields: Vec<&str> = receipt.content.split(':').collect();
        let [outcome, user_id, transaction_id] = fields[..] else {
            return Err(create_forgery_error());
        };
        let is_new = self.seen_transaction_ids.lock().await.insert(transaction_id.to_owned());
        let state = match outcome {
            "pending" if is_new => TransactionState::Pending,
            "pending" | "succeeded" => TransactionState::Purchased,
            "failed" => TransactionState::Failed { message: Some(DECLINE_MESSAGE.to_owned()) },
            _ => return Err(create_forgery_error()),
        };
        Ok(StoreTransaction {
            provider_ref: transaction_id.to_owned(),
            user_id: Some(user_id.parse().map_err(|_| create_forgery_error())?),
            product_id: receipt.product_id.clone(),
            quantity: 1,
            state,
            price: find_price(&receipt.product_id),
            is_sandbox: true,
        })
    }

    fn verify_app_store_notification(&self, _: &str) -> StoreResult<Option<StoreNotification>> {
        Err(create_forgery_error())
    }

    async fn consume_play_purchase(&self, _: &StoreReceipt) -> StoreResult<()> {
        Ok(())
    }

    async fn fetch_play_price(&self, receipt: &StoreReceipt) -> StoreResult<Option<StorePrice>> {
        Ok(find_price(&receipt.product_id))
    }

    async fn list_voided_play_purchases(&self) -> StoreResult<Vec<String>> {
        Ok(Vec::new())
    }
}

fn create_forgery_error() -> StoreError {
    StoreError::Invalid("The store did not issue this receipt.".to_owned())
}

fn find_price(product_id: &str) -> Option<StorePrice> {
    let amount_cents = match product_id {
        "credits_1" => 2_999,
        "credits_5" => 11_999,
        "credits_20" => 39_999,
        _ => return None,
    };
    Some(StorePrice { amount_cents, currency: "USD".to_owned() })
}
