mod documents;
mod estimates;
mod extractor;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config.configure(documents::configure).configure(estimates::configure);
}
