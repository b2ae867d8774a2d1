//! A claim's events, and the status changes that the contractor records.

mod model;
mod queries;
mod routes;
mod service;

pub use model::{EventDetails, ReceivedMail};
pub use queries::{has_mailed_followup, record_event};
pub use routes::configure;
