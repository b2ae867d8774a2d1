//! Page geometry: rows, cells, and the text that is not part of the document's content.

mod guide;
mod margins;
mod row;
mod tokens;

pub use guide::remove_guide_pages;
pub use margins::remove_margin_rows;
pub use row::{
    PageRows, Row, Span, find_median, group_rows, is_same_row, iterate_rows, join_paragraphs,
};
pub use tokens::split_word;

/// Text this much larger than that around it is a stamp or a watermark.
pub const MIN_STAMP_SIZE_RATIO: f32 = 2.5;
