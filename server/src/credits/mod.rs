//! Credit packs, their purchases and refunds, and the credit history.

mod history;
mod jobs;
mod model;
mod notifications;
mod packs;
mod purchases;
mod queries;
mod refunds;
mod routes;

pub use jobs::{PollPendingPurchases, PollVoidedPurchases, register_jobs};
pub use model::PurchaseStatus;
pub use queries::delete_unpaid_purchases;
pub use routes::configure;
