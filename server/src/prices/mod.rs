//! The contractor's own unit prices. A claim picks a changed price up at its next analysis.

mod model;
mod queries;
mod routes;
mod service;

pub use queries::{load_saved_prices, upsert_price};
pub use routes::configure;
pub use service::parse_unit_price;
