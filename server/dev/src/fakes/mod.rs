//! Stand-ins for the server's adapters.

mod address_lookup;
mod clock;
mod mailer;
mod notifier;
mod receipt_verifier;

use std::sync::Arc;

pub use address_lookup::{SAMPLE_ADDRESS, SampleAddressLookup};
pub use clock::AdjustableClock;
use eavemark_server::adapters::Adapters;
use eavemark_server::addresses::DatabaseAddressLookup;
pub use mailer::{CapturedMail, RecordingMailer};
pub use notifier::RecordingNotifier;
pub use receipt_verifier::FakeReceiptVerifier;
use sqlx::PgPool;

#[derive(Clone, Default)]
pub struct Fakes {
    pub clock: Arc<AdjustableClock>,
    pub mailer: Arc<RecordingMailer>,
    pub notifier: Arc<RecordingNotifier>,
    pub receipt_verifier: Arc<FakeReceiptVerifier>,
}

impl Fakes {
    pub fn to_adapters(&self, pool: &PgPool) -> Adapters {
        let database_lookup = DatabaseAddressLookup { pool: pool.clone() };
        Adapters {
            clock: self.clock.clone(),
            mailer: self.mailer.clone(),
            notifier: self.notifier.clone(),
            receipt_verifier: self.receipt_verifier.clone(),
            address_lookup: Arc::new(SampleAddressLookup { database_lookup }),
        }
    }
}
