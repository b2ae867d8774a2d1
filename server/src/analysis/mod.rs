pub fn configure(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}
pub fn register_jobs(options: graphile_worker::WorkerOptions) -> graphile_worker::WorkerOptions {
    options
}

/// Brings the counter of `claim`, which `transaction` has locked, up to date with its inputs.
pub async fn analyze_claim(
    _state: &crate::state::AppState,
    _transaction: &mut sqlx::PgConnection,
    _claim: &mut crate::claims::Claim,
) -> crate::error::ApiResult<()> {
    Ok(())
}
