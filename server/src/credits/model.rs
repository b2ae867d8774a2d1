use serde::Serialize;
use time::OffsetDateTime;
use utoipa::ToSchema;
use uuid::Uuid;

use super::packs::CreditPack;
use crate::adapters::{StoreTransaction, TransactionState};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "purchase_status", rename_all = "snake_case")]
pub enum PurchaseStatus {
    Pending,
    Succeeded,
    Failed,
}

#[derive(Serialize, ToSchema)]
pub struct CreditPurchase {
    pub id: Uuid,
    pub product_id: String,
    pub status: PurchaseStatus,
    /// The store's message, if the purchase failed and the store gave one.
    #[schema(required)]
    pub failure_message: Option<String>,
    pub pack_size: i32,
    /// `pack_size` times the quantity bought.
    pub credit_count: i32,
    /// In hundredths of `currency`. Null until the store reports the price.
    #[schema(required)]
    pub amount_cents: Option<i64>,
    #[schema(required)]
    pub currency: Option<String>,
    #[serde(with = "time::serde::rfc3339")]
    pub created_at: OffsetDateTime,
}

impl CreditPurchase {
    pub fn new_pending(pack: CreditPack, now: OffsetDateTime) -> Self {
        Self {
            id: Uuid::new_v4(),
            product_id: pack.product_id.to_owned(),
            status: PurchaseStatus::Pending,
            failure_message: None,
            pack_size: pack.pack_size,
            credit_count: pack.pack_size,
            amount_cents: None,
            currency: None,
            created_at: now,
        }
    }

    /// Replaces everything but `id` and `created_at` with what the store reports.
    pub fn with_transaction(self, pack: CreditPack, store_transaction: &StoreTransaction) -> Self {
        let (status, failure_message) = match &store_transaction.state {
            TransactionState::Pending => (PurchaseStatus::Pending, None),
            TransactionState::Purchased => (PurchaseStatus::Succeeded, None),
            TransactionState::Failed { message } => (PurchaseStatus::Failed, message.clone()),
            TransactionState::Refunded { .. } => (PurchaseStatus::Failed, None),
        };
        let price = store_transaction.price.as_ref();
        Self {
            product_id: pack.product_id.to_owned(),
            status,
            failure_message,
            pack_size: pack.pack_size,
            credit_count: pack.pack_size * store_transaction.quantity,
            amount_cents: price.map(|price| price.amount_cents),
            currency: price.map(|price| price.currency.clone()),
            ..self
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct CreditRefund {
    pub id: Uuid,
    pub purchase_id: Uuid,
    /// The credits taken from the balance: fewer than were refunded if some had been spent.
    pub deducted_count: i32,
    #[serde(with = "time::serde::rfc3339")]
    pub created_at: OffsetDateTime,
}

#[derive(Serialize, ToSchema)]
pub struct CreditSpend {
    pub id: Uuid,
    pub claim_id: Uuid,
    pub claim_address: String,
    #[serde(with = "time::serde::rfc3339")]
    pub created_at: OffsetDateTime,
}
