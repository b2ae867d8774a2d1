pub fn configure(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}
pub fn register_jobs(options: graphile_worker::WorkerOptions) -> graphile_worker::WorkerOptions {
    options
}
