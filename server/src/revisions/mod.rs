//! Sending a counter. Each send stores an immutable revision: its PDF, lines and mail.

mod delivery;
mod jobs;
mod mail;
mod model;
mod overview;
mod queries;
mod routes;
mod service;

pub use delivery::record_bounce;
pub use jobs::register_jobs;
pub use mail::{create_claim_mail_builder, format_signature, generate_message_id};
pub use model::{Revision, RevisionState, SendFailure};
pub use queries::{find_latest_sent, list_revisions};
pub use routes::configure;
