//! A claim's events, and the status changes that the contractor records.

mod model;
mod queries;

pub use model::{EventDetails, ReceivedMail};
pub use queries::record_event;

pub fn configure(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}
