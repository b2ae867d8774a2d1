//! The supplemental estimate that the insurer receives, typeset from `templates/counter.typ`.

mod content;
mod renderer;
mod routes;
mod service;
mod snapshot;
mod text;

pub use routes::configure;
pub use service::{format_file_name, render_counter};
pub use snapshot::{CounterSnapshot, load_snapshot};
