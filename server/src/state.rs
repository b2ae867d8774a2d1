use std::fmt;
use std::sync::Arc;

use object_store::ObjectStore;
use sqlx::PgPool;

use crate::adapters::{Adapters, Clock, Mailer, Notifier, ReceiptVerifier};
use crate::addresses::{AddressLookup, SatelliteRateLimiter, create_satellite_rate_limiter};
use crate::config::Config;
use crate::files;

/// What handlers and jobs share.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub object_store: Arc<dyn ObjectStore>,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub notifier: Arc<dyn Notifier>,
    pub receipt_verifier: Arc<dyn ReceiptVerifier>,
    pub address_lookup: Arc<dyn AddressLookup>,
    pub satellite_rate_limiter: Arc<SatelliteRateLimiter>,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, adapters: Adapters) -> anyhow::Result<Self> {
        Ok(Self {
            object_store: files::create_object_store(&config)?,
            config: Arc::new(config),
            pool,
            clock: adapters.clock,
            mailer: adapters.mailer,
            notifier: adapters.notifier,
            receipt_verifier: adapters.receipt_verifier,
            address_lookup: adapters.address_lookup,
            satellite_rate_limiter: Arc::new(create_satellite_rate_limiter()),
        })
    }
}

/// The job queue requires `Debug`. The fields are omitted because `config` holds secrets.
impl fmt::Debug for AppState {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.debug_struct("AppState").finish_non_exhaustive()
    }
}
