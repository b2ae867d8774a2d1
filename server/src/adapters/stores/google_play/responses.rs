use reqwest::StatusCode;
use serde::Deserialize;
use serde_with::{DisplayFromStr, serde_as};

use crate::adapters::{StoreError, StorePrice, StoreReceipt, StoreTransaction, TransactionState};

const STATE_PURCHASED: i32 = 0;
const STATE_CANCELED: i32 = 1;
const STATE_CONSUMED: i32 = 1;
const TYPE_TEST: i32 = 0;
const NANOS_PER_CENT: i64 = 10_000_000;
/// Every other error concerns the server's configuration, or is transient or unknown.
const INVALID_TOKEN_REASONS: [&str; 5] = [
    "invalid",
    "notFound",
    "purchaseTokenDoesNotMatchProductId",
    "purchaseTokenMismatch",
    "purchaseTokenNoLongerValid",
];

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ProductPurchase {
    pub order_id: Option<String>,
    purchase_state: i32,
    consumption_state: Option<i32>,
    purchase_type: Option<i32>,
    product_id: Option<String>,
    quantity: Option<i32>,
    obfuscated_external_account_id: Option<String>,
}

impl ProductPurchase {
    pub fn is_consumed(&self) -> bool {
        self.consumption_state == Some(STATE_CONSUMED)
    }

    pub fn into_transaction(self, receipt: &StoreReceipt) -> StoreTransaction {
        StoreTransaction {
            // Pending and promo purchases have no order id, so the purchase token is the key.
            provider_ref: receipt.content.clone(),
            user_id: self.obfuscated_external_account_id.and_then(|id| id.parse().ok()),
            // Google may omit the product id, having checked the one in the request.
            product_id: self.product_id.unwrap_or_else(|| receipt.product_id.clone()),
            quantity: self.quantity.unwrap_or(1),
            state: match self.purchase_state {
                STATE_PURCHASED => TransactionState::Purchased,
                STATE_CANCELED => TransactionState::Failed { message: None },
                _ => TransactionState::Pending,
            },
            price: None,
            is_sandbox: self.purchase_type == Some(TYPE_TEST),
        }
    }
}

#[derive(Deserialize)]
pub struct Order {
    total: Money,
}

/// Google omits a part that is 0.
#[serde_as]
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Money {
    currency_code: String,
    #[serde_as(as = "DisplayFromStr")]
    #[serde(default)]
    units: i64,
    #[serde(default)]
    nanos: i64,
}

impl From<Order> for StorePrice {
    fn from(Order { total }: Order) -> Self {
        let amount_cents = total.units * 100 + total.nanos / NANOS_PER_CENT;
        Self { amount_cents, currency: total.currency_code }
    }
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct VoidedPurchasePage {
    pub voided_purchases: Vec<VoidedPurchase>,
    pub token_pagination: Pagination,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct VoidedPurchase {
    pub purchase_token: String,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Pagination {
    pub next_page_token: Option<String>,
}

#[derive(Default, Deserialize)]
pub struct ErrorResponse {
    error: ErrorDetails,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct ErrorDetails {
    message: String,
    errors: Vec<ErrorCause>,
}

#[derive(Deserialize)]
struct ErrorCause {
    reason: String,
}

impl ErrorResponse {
    pub fn into_store_error(self, status: StatusCode) -> StoreError {
        let reason = self.error.errors.first().map_or("", |cause| &cause.reason);
        if matches!(status.as_u16(), 400 | 404 | 410) && INVALID_TOKEN_REASONS.contains(&reason) {
            StoreError::Invalid(self.error.message)
        } else {
            StoreError::Unavailable(format!("status={status}, reason={reason}"))
        }
    }
}
