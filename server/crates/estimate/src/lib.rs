//! Parses positioned words into an [`Estimate`] or a [`MeasurementReport`]. Performs no I/O.

mod model;
mod page;

pub use model::*;
pub use page::{Page, TextSource, Word};
