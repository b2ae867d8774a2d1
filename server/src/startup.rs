//! Startup and shutdown, shared by the production and the development entry points.

use std::net::{SocketAddr, TcpListener};
use std::time::Duration;

use actix_web::dev::Server;
use actix_web::web::ServiceConfig;
use anyhow::Context;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, PgPool};
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::addresses::import_bundled_county;
use crate::http::create_http_server;
use crate::inbound_mail::SmtpServer;
use crate::jobs::{create_queue_client, run_workers};
use crate::state::AppState;

/// Shorter than the app's 20 s request timeout, so that a database outage yields a response.
const DATABASE_TIMEOUT: Duration = Duration::from_secs(10);
/// Under load, checking a connection that was just in use would add a round trip to every query.
const MAX_UNCHECKED_IDLE_TIME: Duration = Duration::from_millis(50);

pub struct Application {
    /// Has the assigned port if the configured one is 0.
    pub http_address: SocketAddr,
    state: AppState,
    http_server: Server,
    smtp_server: SmtpServer,
}

impl Application {
    /// Loads the bundled addresses and binds the listeners.
    pub async fn build(
        state: AppState,
        configure_extra_routes: impl Fn(&mut ServiceConfig) + Clone + Send + 'static,
    ) -> anyhow::Result<Self> {
        import_bundled_county(&state.pool).await?;
        let http_address = state.config.http_address;
        let listener = TcpListener::bind(http_address)
            .with_context(|| format!("cannot bind HTTP_ADDRESS={http_address}"))?;
        let http_address = listener.local_addr()?;
        let http_server = create_http_server(state.clone(), listener, configure_extra_routes)?;
        let smtp_server = SmtpServer::bind(state.clone()).await?;
        Ok(Self { http_address, state, http_server, smtp_server })
    }

    /// Serves until SIGINT or SIGTERM, then finishes the running jobs and requests.
    pub async fn run(self) -> anyhow::Result<()> {
        let http_handle = self.http_server.handle();
        let http_task = tokio::spawn(self.http_server);
        let shutdown = listen_for_shutdown()?;
        tokio::join!(run_workers(&self.state, &shutdown), self.smtp_server.run(shutdown.clone()));
        // Actix stops last: the pooled connections that its threads opened end with them.
        http_handle.stop(true).await;
        Ok(http_task.await??)
    }
}

/// Connects and applies the pending migrations.
pub async fn connect_database(database_url: &str, pool_size: u32) -> anyhow::Result<PgPool> {
    let pool = PgPoolOptions::new()
        .max_connections(pool_size)
        .acquire_timeout(DATABASE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNCHECKED_IDLE_TIME {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect(database_url)
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?;
    sqlx::migrate!().run(&pool).await?;
    create_queue_client(&pool).migrate().await?;
    Ok(pool)
}

fn listen_for_shutdown() -> std::io::Result<CancellationToken> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown = CancellationToken::new();
    let trigger = shutdown.clone();
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutdown requested");
        trigger.cancel();
    });
    Ok(shutdown)
}
