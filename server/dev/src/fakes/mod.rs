//! Stand-ins for the server's adapters.

mod clock;
mod mailer;

use std::sync::Arc;

pub use clock::AdjustableClock;
use eavemark_server::adapters::Adapters;
pub use mailer::{CapturedMail, RecordingMailer};

#[derive(Clone, Default)]
pub struct Fakes {
    pub clock: Arc<AdjustableClock>,
    pub mailer: Arc<RecordingMailer>,
}

impl Fakes {
    pub fn to_adapters(&self) -> Adapters {
        Adapters { clock: self.clock.clone(), mailer: self.mailer.clone() }
    }
}
