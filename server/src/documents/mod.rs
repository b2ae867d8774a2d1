//! A claim's documents: intake from every source, parsing, and the contractor's corrections.

mod baseline;
mod corrections;
mod intake;
mod jobs;
mod loading;
mod model;
mod parser;
mod queries;
mod reconciliation;
mod review;
mod routes;
mod service;

pub use baseline::set_baseline;
pub use intake::{MAX_PHOTOS_PER_DOCUMENT, receive_document};
pub use jobs::{register_jobs, register_ocr_jobs};
pub use loading::{
    CheckedEstimate, EstimateOverview, load_baseline, load_checked_estimate, load_estimate,
    load_estimate_overview,
};
pub use model::{DocumentSource, ParseStatus};
pub use parser::ParserOptions;
pub use queries::find_latest_report;
pub use routes::configure;
pub use service::delete_claim_documents;
