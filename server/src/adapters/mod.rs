//! The server's external dependencies: each trait with its production implementation.

mod clock;
mod http_client;
mod mailer;
mod notifier;
mod settings;
mod signing_key;
mod stores;
mod token_cache;

use std::sync::Arc;

pub use clock::{Clock, SystemClock};
pub use mailer::{MailError, Mailer, SmtpMailer};
pub use notifier::{
    ApnsConfig, ApnsNotifier, Notifier, PushDevice, PushEnvironment, PushError, PushMessage,
};
use sqlx::PgPool;
pub use stores::{
    APPLE_ROOT_CERTIFICATE, AppStore, AppStoreConfig, GooglePlay, GooglePlayConfig,
    PurchaseProvider, ReceiptVerifier, StoreError, StoreNotification, StorePrice, StoreReceipt,
    StoreResult, StoreTransaction, StoreVerifier, TransactionState,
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
    #[command(flatten)]
    app_store: AppStoreConfig,
    #[command(flatten)]
    google_play: GooglePlayConfig,
    #[command(flatten)]
    apns: ApnsConfig,
}

impl Adapters {
    pub fn from_config(config: &AdapterConfig, pool: &PgPool) -> anyhow::Result<Self> {
        let clock = Arc::new(SystemClock);
        let store_verifier = StoreVerifier {
            app_store: AppStore::from_config(
                &config.app_store,
                APPLE_ROOT_CERTIFICATE,
                clock.clone(),
            )?,
            google_play: GooglePlay::from_config(&config.google_play, clock.clone())?,
        };
        let notifier: Arc<dyn Notifier> =
            match ApnsNotifier::from_config(&config.apns, clock.clone())? {
                Some(notifier) => Arc::new(notifier),
                None => Arc::new(notifier::DisabledNotifier),
            };
        Ok(Self {
            clock,
            mailer: Arc::new(SmtpMailer::new(&config.smtp_url)?),
            notifier,
            receipt_verifier: Arc::new(store_verifier),
            address_lookup: Arc::new(DatabaseAddressLookup { pool: pool.clone() }),
        })
    }
}
