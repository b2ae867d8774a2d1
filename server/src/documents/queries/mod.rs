mod documents;
mod lines;

pub use documents::*;
pub use lines::*;
