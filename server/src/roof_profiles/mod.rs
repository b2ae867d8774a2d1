//! The answers to the roof questions, and their prefill from a claim's documents.

mod model;
mod queries;
mod routes;
mod service;
mod validation;

pub use queries::{load_profile, update_answer};
pub use routes::configure;
pub use service::transfer_roof_selection;
