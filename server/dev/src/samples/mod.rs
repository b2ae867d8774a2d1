//! Sample documents with invented people.

mod estimate;
mod estimate_pdf;
mod letter;
mod page;
mod report;

pub use estimate::{ROOF_SECTION, SampleEstimate, SampleLine};
pub use letter::build_letter_pdf;
pub use report::build_report_pdf;
