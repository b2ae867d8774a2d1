//! Parses positioned words into an [`Estimate`] or a [`MeasurementReport`]. Performs no I/O.

mod action;
mod cover;
mod document;
mod layout;
mod model;
mod number;
mod ocr;
mod page;
mod readings;
mod reconciliation;
mod report;
mod summary;
mod table;
mod text;

pub use action::parse_line_action;
pub use document::parse_document;
pub use layout::find_median;
pub use model::*;
pub use page::{Page, TextSource, Word};
pub use readings::{find_doubtful_pages, merge_reading};
pub use reconciliation::{are_lines_reconciled, sum_counted_lines};
