//! Claims, their list and their status.

mod extractors;
mod inbound_email;
mod list;
mod model;
mod queries;
mod routes;
mod service;
mod status;

pub use extractors::{ClaimPath, OpenedClaim, OwnedClaim};
pub use model::Claim;
pub use queries::{find_claim, is_claim_opened, lock_claim};
pub use routes::configure;
pub use service::{begin_claim_transaction, get_reminder_interval, transition_claim};
pub use status::{ClaimEvent, ClaimStatus, Outcome};
