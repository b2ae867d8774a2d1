//! The follow-up that answers a due reminder, in the sent counter's mail thread.

mod draft;
mod jobs;
mod queries;
mod routes;
mod service;

pub use jobs::register_jobs;
pub use routes::configure;
pub use service::restore_due_followup;
