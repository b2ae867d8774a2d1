use std::sync::atomic::{AtomicI64, Ordering};

use eavemark_server::adapters::Clock;
use time::{Duration, OffsetDateTime};

/// The system time plus an offset.
#[derive(Default)]
pub struct AdjustableClock {
    offset_seconds: AtomicI64,
}

impl AdjustableClock {
    pub fn advance_by(&self, duration: Duration) {
        self.offset_seconds.fetch_add(duration.whole_seconds(), Ordering::Relaxed);
    }
}

impl Clock for AdjustableClock {
    fn now(&self) -> OffsetDateTime {
        OffsetDateTime::now_utc() + Duration::seconds(self.offset_seconds.load(Ordering::Relaxed))
    }
}
