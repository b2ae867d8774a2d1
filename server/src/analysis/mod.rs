//! Runs the supplement rules on a claim, and reports the findings that are free to see.

mod findings;
mod inputs;
mod queries;
mod routes;
mod service;

pub use findings::{AnalysisBlocker, find_blocker};
pub use inputs::{ClaimDocuments, load_claim_documents};
pub use routes::configure;
pub use service::{analyze_claim, analyze_documents};
