//! The server's external dependencies: each trait with its production implementation.

mod clock;
mod mailer;

use std::sync::Arc;

pub use clock::{Clock, SystemClock};
pub use mailer::{MailError, Mailer, SmtpMailer};
use sqlx::PgPool;

use crate::addresses::{AddressLookup, DatabaseAddressLookup};

/// The implementations that an entry point passes to the server.
pub struct Adapters {
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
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
            address_lookup: Arc::new(DatabaseAddressLookup { pool: pool.clone() }),
        })
    }
}
