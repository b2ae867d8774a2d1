//! The answers to the roof questions, and their prefill from a claim's documents.

mod model;
mod queries;
mod routes;
mod service;
mod validation;

pub use queries::load_profile;
pub use routes::configure;
