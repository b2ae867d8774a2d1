//! Finds the items and quantities that a carrier's estimate omits. Performs no I/O.

mod language;

pub use language::{Language, MissingMessageError};
