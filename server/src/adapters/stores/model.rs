use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::adapters::http_client::describe_request_error;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "purchase_provider", rename_all = "snake_case")]
pub enum PurchaseProvider {
    AppStore,
    GooglePlay,
}

/// A purchase as the phone reports it.
#[derive(Deserialize, ToSchema)]
pub struct StoreReceipt {
    pub provider: PurchaseProvider,
    pub product_id: String,
    /// StoreKit's `jwsRepresentation`, or Google Play's purchase token.
    #[serde(rename = "receipt")]
    pub content: String,
}

/// A purchase as the store reports it now.
pub struct StoreTransaction {
    /// Unique within the provider.
    pub provider_ref: String,
    /// The account that the app named when it started the purchase.
    pub user_id: Option<Uuid>,
    pub product_id: String,
    pub quantity: i32,
    pub state: TransactionState,
    pub price: Option<StorePrice>,
    pub is_sandbox: bool,
}

#[derive(Debug, PartialEq, Eq)]
pub enum TransactionState {
    Pending,
    Purchased,
    Failed {
        message: Option<String>,
    },
    /// `fraction` is the refunded part of the price, from 0 to 1.
    Refunded {
        fraction: Decimal,
    },
}

pub struct StorePrice {
    /// In hundredths of `currency`.
    pub amount_cents: i64,
    pub currency: String,
}

/// The App Store's notice that a transaction has changed.
pub struct StoreNotification {
    pub receipt: StoreReceipt,
    pub is_refund_reversal: bool,
}

pub type StoreResult<T> = Result<T, StoreError>;

#[derive(Debug, Clone, thiserror::Error)]
pub enum StoreError {
    /// The store did not issue the receipt or notification for this app.
    #[error("store data is invalid: {0}")]
    Invalid(String),
    /// An outage, a configuration error or an unknown response. The receipt may be valid.
    #[error("store is unavailable: {0}")]
    Unavailable(String),
}

impl From<reqwest::Error> for StoreError {
    fn from(error: reqwest::Error) -> Self {
        Self::Unavailable(describe_request_error(error))
    }
}

impl From<jsonwebtoken::errors::Error> for StoreError {
    fn from(error: jsonwebtoken::errors::Error) -> Self {
        Self::Unavailable(format!("cannot sign the token: {error}"))
    }
}
