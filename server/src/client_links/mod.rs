//! Links with which a homeowner uploads the estimate without an account.

mod invitation;
mod jobs;
mod page;
mod queries;
mod routes;
mod service;
mod upload;

pub use jobs::register_jobs;
pub use routes::configure;
