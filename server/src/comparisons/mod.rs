//! What the carrier granted of each sent counter, and the next supplement for the rest.

mod model;
mod queries;
mod recovery;
mod routes;
mod service;

pub use model::ComparedLine;
pub use recovery::{
    SentCounter, has_granted_lines, list_sent_counters, load_latest_estimate, refresh_recovery,
};
pub use routes::configure;
