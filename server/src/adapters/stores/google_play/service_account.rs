use reqwest::Client;
use serde::Deserialize;
use serde_json::json;
use time::{Duration, OffsetDateTime};
use tokio::sync::Mutex;
use url::Url;

use crate::adapters::StoreResult;
use crate::adapters::signing_key::SigningKey;
use crate::adapters::token_cache::TokenCache;

const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const GRANT_TYPE: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const ASSERTION_LIFETIME: Duration = Duration::hours(1);
/// Keeps a token from expiring during a request.
const EXPIRY_MARGIN: Duration = Duration::minutes(1);

/// Obtains OAuth access tokens with a service account's key.
pub struct ServiceAccount {
    email: String,
    signing_key: SigningKey,
    token_url: Url,
    token_cache: Mutex<TokenCache>,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
    expires_in: u32,
}

impl ServiceAccount {
    pub fn new(email: &str, signing_key: SigningKey, token_url: Url) -> Self {
        Self { email: email.to_owned(), signing_key, token_url, token_cache: Mutex::default() }
    }

    /// Holds no lock during the request, so that callers do not queue behind its timeout.
    pub async fn get_access_token(
        &self,
        http_client: &Client,
        now: OffsetDateTime,
    ) -> StoreResult<String> {
        if let Some(token) = self.token_cache.lock().await.get_token(now) {
            return Ok(token);
        }
        let claims = json!({
            "iss": self.email,
            "scope": SCOPE,
            "aud": self.token_url,
            "iat": now.unix_timestamp(),
            "exp": (now + ASSERTION_LIFETIME).unix_timestamp(),
        });
        let assertion = self.signing_key.sign_token(&claims)?;
        let request = http_client
            .post(self.token_url.clone())
            .form(&[("grant_type", GRANT_TYPE), ("assertion", &assertion)]);
        let response: TokenResponse = request.send().await?.error_for_status()?.json().await?;
        let expires_at = now + Duration::seconds(response.expires_in.into()) - EXPIRY_MARGIN;
        self.token_cache.lock().await.set_token(&response.access_token, expires_at);
        Ok(response.access_token)
    }

    pub async fn discard_access_token(&self, token: &str) {
        self.token_cache.lock().await.remove_token(token);
    }
}
