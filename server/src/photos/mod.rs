//! The photos that a counter's included lines need.

mod images;
mod queries;
mod requirements;
mod routes;
mod service;

pub use images::decode_upright_image;
pub use requirements::{PhotoRequirement, list_requirements};
pub use routes::configure;
pub use service::store_converted_copy;
