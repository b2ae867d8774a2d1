//! The App Store's and Google Play's purchase APIs.

mod app_store;
mod google_play;
mod model;
mod verifier;

pub use app_store::{APPLE_ROOT_CERTIFICATE, AppStore, AppStoreConfig};
pub use google_play::{GooglePlay, GooglePlayConfig};
pub use model::{
    PurchaseProvider, StoreError, StoreNotification, StorePrice, StoreReceipt, StoreResult,
    StoreTransaction, TransactionState,
};
pub use verifier::{ReceiptVerifier, StoreVerifier};
