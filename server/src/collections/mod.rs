//! The amounts that the carrier withholds until the job is complete.

mod amounts;
mod queries;
mod routes;
mod service;

pub use amounts::{Collection, build_collection};
pub use routes::configure;
pub use service::refresh_collection;
