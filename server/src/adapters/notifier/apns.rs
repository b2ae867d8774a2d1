//! The Apple Push Notification service.

use std::sync::Arc;

use async_trait::async_trait;
use reqwest::{Client, StatusCode};
use serde::Deserialize;
use serde_json::json;
use time::Duration;
use tokio::sync::Mutex;
use url::Url;

use super::{Notifier, PushDevice, PushEnvironment, PushError, PushMessage};
use crate::adapters::Clock;
use crate::adapters::http_client::{build_url, create_client_builder, describe_request_error};
use crate::adapters::settings::read_setting_group;
use crate::adapters::signing_key::SigningKey;
use crate::adapters::token_cache::TokenCache;

/// APNs refuses a token that is older than 60 minutes, or renewed within 20.
const TOKEN_LIFETIME: Duration = Duration::minutes(40);
const EXPIRED_TOKEN_REASON: &str = "ExpiredProviderToken";

#[derive(clap::Args)]
pub struct ApnsConfig {
    #[arg(long, env)]
    pub apns_bundle_id: Option<String>,
    #[arg(long, env)]
    pub apns_team_id: Option<String>,
    #[arg(long, env)]
    pub apns_key_id: Option<String>,
    /// The content of the APNs key's `.p8` file.
    #[arg(long, env, hide_env_values = true)]
    pub apns_private_key: Option<String>,
    #[arg(long, env, default_value = "https://api.push.apple.com")]
    pub apns_production_url: Url,
    #[arg(long, env, default_value = "https://api.sandbox.push.apple.com")]
    pub apns_sandbox_url: Url,
}

pub struct ApnsNotifier {
    http_client: Client,
    clock: Arc<dyn Clock>,
    bundle_id: String,
    team_id: String,
    signing_key: SigningKey,
    production_url: Url,
    sandbox_url: Url,
    token_cache: Mutex<TokenCache>,
}

#[derive(Default, Deserialize)]
struct ErrorResponse {
    reason: String,
}

impl ApnsNotifier {
    /// Returns `None` if the settings are absent.
    pub fn from_config(config: &ApnsConfig, clock: Arc<dyn Clock>) -> anyhow::Result<Option<Self>> {
        let settings = [
            ("APNS_BUNDLE_ID", &config.apns_bundle_id),
            ("APNS_TEAM_ID", &config.apns_team_id),
            ("APNS_KEY_ID", &config.apns_key_id),
            ("APNS_PRIVATE_KEY", &config.apns_private_key),
        ];
        let Some([bundle_id, team_id, key_id, pem]) = read_setting_group("APNs", settings)? else {
            return Ok(None);
        };
        let signing_key = SigningKey::from_apple_pem("APNS_PRIVATE_KEY", pem, key_id)?;
        Ok(Some(Self {
            http_client: create_client_builder().http2_prior_knowledge().build()?,
            clock,
            bundle_id: bundle_id.to_owned(),
            team_id: team_id.to_owned(),
            signing_key,
            production_url: config.apns_production_url.clone(),
            sandbox_url: config.apns_sandbox_url.clone(),
            token_cache: Mutex::default(),
        }))
    }

    async fn get_provider_token(&self) -> Result<String, PushError> {
        let now = self.clock.now();
        let mut token_cache = self.token_cache.lock().await;
        if let Some(token) = token_cache.get_token(now) {
            return Ok(token);
        }
        let token = self
            .signing_key
            .sign_token(&json!({ "iss": self.team_id, "iat": now.unix_timestamp() }))
            .map_err(|error| PushError::Refused(format!("cannot sign the token: {error}")))?;
        token_cache.set_token(&token, now + TOKEN_LIFETIME);
        Ok(token)
    }
}

#[async_trait]
impl Notifier for ApnsNotifier {
    async fn send_push(&self, device: &PushDevice, message: &PushMessage) -> Result<(), PushError> {
        let base_url = match device.environment {
            PushEnvironment::Production => &self.production_url,
            PushEnvironment::Sandbox => &self.sandbox_url,
        };
        let provider_token = self.get_provider_token().await?;
        let alert = json!({ "title": message.title, "body": message.body });
        let response = self
            .http_client
            .post(build_url(base_url, &["3", "device", &device.token]))
            .bearer_auth(&provider_token)
            .header("apns-topic", &self.bundle_id)
            .header("apns-push-type", "alert")
            .header("apns-collapse-id", &message.identifier)
            .json(&json!({ "aps": { "alert": alert }, "claim_id": message.claim_id }))
            .send()
            .await
            .map_err(|error| PushError::Unavailable(describe_request_error(error)))?;
        let status = response.status();
        if status.is_success() {
            return Ok(());
        }
        let ErrorResponse { reason } = response.json().await.unwrap_or_default();
        if reason == EXPIRED_TOKEN_REASON {
            self.token_cache.lock().await.remove_token(&provider_token);
        }
        Err(classify_error(status, &reason))
    }
}

fn classify_error(status: StatusCode, reason: &str) -> PushError {
    let cause = format!("status={}, reason={reason}", status.as_u16());
    match (status.as_u16(), reason) {
        (410, _) => PushError::InvalidDevice,
        (429 | 500.., _) | (_, EXPIRED_TOKEN_REASON) => PushError::Unavailable(cause),
        _ => PushError::Refused(cause),
    }
}
