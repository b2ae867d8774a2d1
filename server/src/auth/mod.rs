//! Sign-in by emailed code, and sessions.

mod extractor;
mod jobs;
mod queries;
mod routes;
mod service;

pub use extractor::{AuthenticatedUser, hash_bearer_token};
pub use jobs::register_jobs;
pub use routes::configure;
pub use service::{Session, create_session};
