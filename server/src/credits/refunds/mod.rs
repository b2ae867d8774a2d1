//! A refund deducts credits down to a balance of 0. Opened claims stay open.

mod queries;
mod service;

pub use queries::list_refunds;
pub use service::{refund_purchase, reverse_refund};
