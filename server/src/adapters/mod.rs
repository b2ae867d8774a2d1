//! The server's external dependencies: each trait with its production implementation.

mod clock;
mod mailer;
mod notifier;
mod stores;

use std::sync::Arc;

pub use clock::{Clock, SystemClock};
pub use mailer::{MailError, Mailer, SmtpMailer};
pub use notifier::{Notifier, PushDevice, PushEnvironment, PushError, PushMessage};
use sqlx::PgPool;
pub use stores::{
    PurchaseProvider, ReceiptVerifier, StoreError, StoreNotification, StorePrice, StoreReceipt,
    StoreResult, StoreTransaction, TransactionState,
};

use crate::addresses::{AddressLookup, DatabaseAddressLookup};

/// The implementations that an entry point passes to the server.
pub struct Adapters {
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub notifier: Arc<dyn Notifier>,
    pub receipt_verifier: Arc<dyn ReceiptVerifier>,
    pub address_lookup: Arc<dyn AddressLookup>,
}

/// The settings of the production implementations.
#[derive(clap::Args)]
pub struct AdapterConfig {
    /// The outbound relay, such as `smtps://user:password@smtp.example.com`.
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,
}

impl Adapters {
    pub fn from_config(config: &AdapterConfig, pool: &PgPool) -> anyhow::Result<Self> {
        Ok(Self {
            clock: Arc::new(SystemClock),
            mailer: Arc::new(SmtpMailer::new(&config.smtp_url)?),
            notifier: Arc::new(notifier::DisabledNotifier),
            receipt_verifier: Arc::new(stores::DisabledStores),
            address_lookup: Arc::new(DatabaseAddressLookup { pool: pool.clone() }),
        })
    }
}
