//! Structured logs.

use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use tracing::Instrument;
use tracing_subscriber::EnvFilter;
use uuid::Uuid;

/// Writes one JSON object per event to stdout. `RUST_LOG` overrides `default_filter`.
pub fn initialize_logging(default_filter: &str) {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| default_filter.into());
    tracing_subscriber::fmt().json().with_span_list(false).with_env_filter(filter).init();
}

/// Middleware that logs each request by its route pattern. The URL is never logged: it can hold a
/// client link's token or a homeowner's address.
pub async fn log_requests(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let span = tracing::info_span!(
        "request",
        id = %Uuid::new_v4(),
        method = %request.method(),
        route = request.match_pattern(),
    );
    let start_time = Instant::now();
    let response = next.call(request).instrument(span.clone()).await?;
    tracing::info!(
        parent: &span,
        status = response.status().as_u16(),
        elapsed_ms = start_time.elapsed().as_millis() as u64,
        "request completed",
    );
    Ok(response)
}
