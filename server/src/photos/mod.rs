//! The photos that a counter's included lines need.

mod images;

pub use images::{compress_photo, decode_upright_image};

pub fn configure(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}
