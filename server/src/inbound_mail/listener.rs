use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use tokio::io::AsyncWriteExt;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::Semaphore;
use tokio::time::timeout;
use tokio_rustls::TlsAcceptor;
use tokio_rustls::rustls::ServerConfig;
use tokio_rustls::rustls::crypto::aws_lc_rs::default_provider;
use tokio_rustls::rustls::pki_types::pem::PemObject;
use tokio_rustls::rustls::pki_types::{CertificateDer, PrivateKeyDer};
use tokio_util::sync::CancellationToken;

use super::session::run_session;
use crate::config::Config;
use crate::state::AppState;

const MAX_CONNECTION_COUNT: usize = 200;
const SESSION_TIMEOUT: Duration = Duration::from_secs(30 * 60);
const ACCEPT_RETRY_DELAY: Duration = Duration::from_secs(1);

pub struct SmtpServer {
    state: AppState,
    listener: TcpListener,
    tls_acceptor: Option<TlsAcceptor>,
    connection_permits: Arc<Semaphore>,
}

impl SmtpServer {
    pub async fn bind(state: AppState) -> anyhow::Result<Self> {
        let address = state.config.inbound_smtp_address;
        Ok(Self {
            listener: TcpListener::bind(address)
                .await
                .with_context(|| format!("cannot bind INBOUND_SMTP_ADDRESS={address}"))?,
            tls_acceptor: create_tls_acceptor(&state.config)?,
            connection_permits: Arc::new(Semaphore::new(MAX_CONNECTION_COUNT)),
            state,
        })
    }

    pub fn local_address(&self) -> std::io::Result<SocketAddr> {
        self.listener.local_addr()
    }

    /// Does not wait for open sessions at shutdown: a sender retries any message without a 250.
    pub async fn run(self, shutdown: CancellationToken) {
        while let Some(result) = shutdown.run_until_cancelled(self.listener.accept()).await {
            match result {
                Ok((stream, _)) => self.spawn_session(stream),
                Err(error) => {
                    tracing::error!("cannot accept an SMTP connection: {error}");
                    tokio::time::sleep(ACCEPT_RETRY_DELAY).await;
                }
            }
        }
    }

    fn spawn_session(&self, mut stream: TcpStream) {
        let permit = self.connection_permits.clone().try_acquire_owned();
        let (state, tls_acceptor) = (self.state.clone(), self.tls_acceptor.clone());
        let session = async move {
            match permit {
                Ok(_permit) => run_session(&state, stream, tls_acceptor).await,
                Err(_) => stream.write_all(b"421 Too many connections\r\n").await,
            }
        };
        tokio::spawn(async move {
            if let Ok(Err(error)) = timeout(SESSION_TIMEOUT, session).await {
                tracing::debug!("SMTP session ended early: {error}");
            }
        });
    }
}

fn create_tls_acceptor(config: &Config) -> anyhow::Result<Option<TlsAcceptor>> {
    let (Some(certificate_path), Some(key_path)) =
        (&config.inbound_tls_certificate_path, &config.inbound_tls_key_path)
    else {
        tracing::info!("STARTTLS is off because INBOUND_TLS_CERTIFICATE_PATH is not set");
        return Ok(None);
    };
    let certificates = CertificateDer::pem_file_iter(certificate_path)
        .and_then(Iterator::collect)
        .context("cannot read INBOUND_TLS_CERTIFICATE_PATH")?;
    let key = PrivateKeyDer::from_pem_file(key_path).context("cannot read INBOUND_TLS_KEY_PATH")?;
    let tls_config = ServerConfig::builder_with_provider(default_provider().into())
        .with_safe_default_protocol_versions()?
        .with_no_client_auth()
        .with_single_cert(certificates, key)?;
    Ok(Some(Arc::new(tls_config).into()))
}
