//! What the carrier granted of each sent counter, and the next supplement for the rest.

mod model;
mod next_supplement;
mod queries;
mod recovery;
mod revised_estimate;
mod routes;
mod service;

pub use model::ComparedLine;
pub use queries::has_manual_grant;
pub use recovery::{SentCounter, check_nothing_granted, list_sent_counters, refresh_recovery};
pub use revised_estimate::load_latest_estimate;
pub use routes::configure;
