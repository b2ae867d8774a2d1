//! The HTTP server: its routes and middleware.

use std::net::TcpListener;
use std::time::Duration;

use actix_web::dev::Server;
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::{App, HttpRequest, HttpResponse, HttpServer, web};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ApiResult, localize_errors};
use crate::state::AppState;
use crate::telemetry::log_requests;
use crate::{
    accounts, addresses, analysis, auth, claims, client_links, collections, comparisons,
    counter_pdf, counters, credits, documents, files, followups, health, photos, prices, reminders,
    revisions, roof_profiles, timeline,
};

/// Lets a slow client finish an oversized upload and read the 413, instead of a broken pipe.
const CLIENT_DISCONNECT_TIMEOUT: Duration = Duration::from_secs(30);
/// Outlasts the idle timeouts of proxies and HTTP clients. If the server closed an idle connection
/// first, a request sent at that instant would fail.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(120);

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .configure(accounts::configure)
        .configure(addresses::configure)
        .configure(analysis::configure)
        .configure(auth::configure)
        .configure(claims::configure)
        .configure(client_links::configure)
        .configure(collections::configure)
        .configure(comparisons::configure)
        .configure(counter_pdf::configure)
        .configure(counters::configure)
        .configure(credits::configure)
        .configure(documents::configure)
        .configure(files::configure)
        .configure(followups::configure)
        .configure(health::configure)
        .configure(photos::configure)
        .configure(prices::configure)
        .configure(reminders::configure)
        .configure(revisions::configure)
        .configure(roof_profiles::configure)
        .configure(timeline::configure);
}

pub fn create_http_server(
    state: AppState,
    listener: TcpListener,
    configure_extra_routes: impl Fn(&mut web::ServiceConfig) + Clone + Send + 'static,
) -> std::io::Result<Server> {
    const INVALID_REQUEST: ApiError = ApiError::BadRequest("invalid_request");
    let state = web::Data::new(state);
    let server = HttpServer::new(move || {
        App::new()
            .into_utoipa_app()
            .configure(configure_routes)
            .into_app()
            .configure(&configure_extra_routes)
            .default_service(web::to(reject_unknown_route))
            .app_data(state.clone())
            .app_data(web::JsonConfig::default().error_handler(|_, _| INVALID_REQUEST.into()))
            .app_data(web::QueryConfig::default().error_handler(|_, _| INVALID_REQUEST.into()))
            .app_data(web::PathConfig::default().error_handler(|_, _| ApiError::NotFound.into()))
            .wrap(from_fn(localize_errors))
            .wrap(
                DefaultHeaders::new()
                    .add(("Cache-Control", "no-store"))
                    .add(("X-Content-Type-Options", "nosniff")),
            )
            .wrap(from_fn(log_requests))
    });
    Ok(server
        .client_disconnect_timeout(CLIENT_DISCONNECT_TIMEOUT)
        .keep_alive(KEEP_ALIVE_TIMEOUT)
        .disable_signals()
        .listen(listener)?
        .run())
}

async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::NotFound)
}

pub fn get_request_state(request: &HttpRequest) -> &AppState {
    request.app_data::<web::Data<AppState>>().expect("create_http_server registers the AppState")
}
