//! The development server as a child process on loopback, for the fault tests and the benchmarks.

use std::path::{Path, PathBuf};
use std::process::{Child, Command};

use anyhow::Context;
use serde_json::json;
use tempfile::TempDir;
use uuid::Uuid;

use crate::api_client::ApiClient;
use crate::claim_client::wait_until;

/// The settings and the storage that successive or concurrent processes share.
pub struct Deployment {
    pub executable: PathBuf,
    pub database_url: String,
    /// The working directory, which holds the stored files and the logs.
    pub directory: TempDir,
}

/// Dropping it kills the process with SIGKILL.
pub struct ServerProcess {
    pub child: Child,
    pub port: u16,
    /// Signed in to the same account in every process.
    pub client: ApiClient,
    pub token: String,
    log_path: PathBuf,
}

impl Deployment {
    pub async fn start_server(&self, variables: &[(&str, &str)]) -> anyhow::Result<ServerProcess> {
        let log_path = self.directory.path().join(format!("{}.log", Uuid::new_v4()));
        let child = Command::new(&self.executable)
            .args(["--skip-demo", "--api-host=127.0.0.1", "--api-port=0", "--smtp-port=0"])
            .env("DATABASE_URL", &self.database_url)
            .envs(variables.iter().copied())
            .current_dir(&self.directory)
            .stdout(std::fs::File::create(&log_path)?)
            .spawn()?;
        wait_until(|| async { read_port(&log_path).is_some() }).await;
        let port = read_port(&log_path).context("the log has no port")?;
        let client = ApiClient::new(format!("http://127.0.0.1:{port}").parse()?);
        let mut server = ServerProcess { child, port, client, token: String::new(), log_path };
        server.token = server.create_token("owner@ridgeline.example").await;
        server.client = server.client.with_token(&server.token);
        server
            .client
            .patch("/account", json!({ "company_name": "Ridgeline Roofing" }))
            .await
            .expect_success();
        Ok(server)
    }
}

fn read_port(log_path: &Path) -> Option<u16> {
    let log = std::fs::read_to_string(log_path).ok()?;
    log.lines().find_map(|line| line.strip_prefix("API ready at http://127.0.0.1:")?.parse().ok())
}

impl ServerProcess {
    pub async fn create_token(&self, email: &str) -> String {
        let session =
            self.client.post("/dev/sessions", json!({ "email": email })).await.expect_success();
        session["token"].as_str().expect("session has a token").to_owned()
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_path).unwrap_or_default()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        // Both fail only if the process has already been reaped.
        let _ = self.child.kill();
        let _ = self.child.wait();
    }
}
