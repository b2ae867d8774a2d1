//! A claim's counter: opening it for a credit, its lines and the contractor's edits.

mod input;
mod model;
mod opening;
mod queries;
mod remainders;
mod routes;
mod service;
mod stored_line;

pub use model::{CounterLine, CounterTotals, ReviewReason, calculate_totals};
pub use remainders::reduce_to_remainders;
pub use routes::configure;
pub use service::{list_lines, store_findings};
