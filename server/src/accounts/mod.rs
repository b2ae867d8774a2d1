//! The contractor's account and settings.

mod deletion;
mod logo;
mod model;
mod queries;
mod routes;
mod service;

pub use model::User;
pub use queries::{add_credits, find_or_create_user, get_user, is_user_registered, lock_user};
pub use routes::configure;
