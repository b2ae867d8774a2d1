//! Loopback mocks of the stores' APIs, for the production verifiers.

pub mod app_store;
pub mod apple_signer;
pub mod google_play;

use std::net::TcpListener;
use std::sync::Arc;

use actix_web::web::{Data, ServiceConfig};
use actix_web::{App, HttpRequest, HttpServer};
use eavemark_dev::fakes::Fakes;
use eavemark_server::adapters::{Adapters, StoreVerifier};
use sqlx::PgPool;
use url::Url;

use crate::test_app::TestApp;

pub async fn create_app_with_verifier(pool: PgPool, verifier: StoreVerifier) -> TestApp {
    let fakes = Fakes::default();
    let adapters = Adapters { receipt_verifier: Arc::new(verifier), ..fakes.to_adapters(&pool) };
    TestApp::with_adapters(pool, adapters, fakes).await
}

fn start_mock_server<T: Send + Sync + 'static>(
    mock: Data<T>,
    configure_routes: fn(&mut ServiceConfig),
) -> Url {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let url = format!("http://{}", listener.local_addr().unwrap());
    let server =
        HttpServer::new(move || App::new().app_data(mock.clone()).configure(configure_routes));
    tokio::spawn(server.workers(1).disable_signals().listen(listener).unwrap().run());
    url.parse().unwrap()
}

fn get_bearer_token(request: &HttpRequest) -> &str {
    request.headers().get("authorization").unwrap().to_str().unwrap().trim_start_matches("Bearer ")
}
