//! The App Store's signed transactions and its Server API.

use std::sync::Arc;

use anyhow::Context;
use app_store_server_library::models::app_store_environment::Environment;
use app_store_server_library::models::jws_transaction_decoded_payload::JWSTransactionDecodedPayload;
use app_store_server_library::models::notification_type_v2::NotificationTypeV2;
use app_store_server_library::signed_data_verifier::{SignedDataVerifier, SignedDataVerifierError};
use reqwest::Client;
use rust_decimal::Decimal;
use serde::Deserialize;
use serde_json::json;
use url::Url;

use super::{
    PurchaseProvider, StoreError, StoreNotification, StorePrice, StoreReceipt, StoreResult,
    StoreTransaction, TransactionState,
};
use crate::adapters::Clock;
use crate::adapters::http_client::{build_url, create_client_builder};
use crate::adapters::settings::read_setting_group;
use crate::adapters::signing_key::SigningKey;

/// Apple Root CA - G3, which expires on 2039-04-30.
pub const APPLE_ROOT_CERTIFICATE: &[u8] = include_bytes!("../../../assets/AppleRootCA-G3.cer");
const TOKEN_LIFETIME_SECONDS: i64 = 300;
/// A malformed transaction id and an unknown one.
const FINAL_ERROR_CODES: [i64; 2] = [4_000_006, 4_040_010];

#[derive(clap::Args)]
pub struct AppStoreConfig {
    #[arg(long, env)]
    pub app_store_bundle_id: Option<String>,
    /// The app's numeric Apple ID in App Store Connect.
    #[arg(long, env)]
    pub app_store_app_id: Option<String>,
    #[arg(long, env)]
    pub app_store_issuer_id: Option<String>,
    #[arg(long, env)]
    pub app_store_key_id: Option<String>,
    /// The content of the In-App Purchase key's `.p8` file.
    #[arg(long, env, hide_env_values = true)]
    pub app_store_private_key: Option<String>,
    #[arg(long, env, default_value = "https://api.storekit.apple.com")]
    pub app_store_production_url: Url,
    #[arg(long, env, default_value = "https://api.storekit-sandbox.apple.com")]
    pub app_store_sandbox_url: Url,
}

pub struct AppStore {
    http_client: Client,
    clock: Arc<dyn Clock>,
    bundle_id: String,
    issuer_id: String,
    signing_key: SigningKey,
    /// Production, and the sandbox in which App Review buys. A payload never selects another: the
    /// library skips the signature check for `Xcode` and `LocalTesting`.
    environments: [StoreEnvironment; 2],
}

struct StoreEnvironment {
    name: &'static str,
    verifier: SignedDataVerifier,
    api_url: Url,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TransactionResponse {
    signed_transaction_info: String,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct ErrorResponse {
    error_code: i64,
    error_message: String,
}

impl AppStore {
    /// Returns `None` if the settings are absent. `root_certificate` is in DER.
    pub fn from_config(
        config: &AppStoreConfig,
        root_certificate: &[u8],
        clock: Arc<dyn Clock>,
    ) -> anyhow::Result<Option<Self>> {
        let settings = [
            ("APP_STORE_BUNDLE_ID", &config.app_store_bundle_id),
            ("APP_STORE_APP_ID", &config.app_store_app_id),
            ("APP_STORE_ISSUER_ID", &config.app_store_issuer_id),
            ("APP_STORE_KEY_ID", &config.app_store_key_id),
            ("APP_STORE_PRIVATE_KEY", &config.app_store_private_key),
        ];
        let Some([bundle_id, app_id, issuer_id, key_id, pem]) =
            read_setting_group("App Store", settings)?
        else {
            return Ok(None);
        };
        let app_id = app_id.parse().context("APP_STORE_APP_ID is not a number")?;
        let signing_key = SigningKey::from_apple_pem("APP_STORE_PRIVATE_KEY", pem, key_id)?;
        let create_environment = |name, environment, api_url: &Url| {
            let roots = vec![root_certificate.to_vec()];
            SignedDataVerifier::new(roots, environment, bundle_id.to_owned(), Some(app_id), false)
                .map(|verifier| StoreEnvironment { name, verifier, api_url: api_url.clone() })
        };
        let production_url = &config.app_store_production_url;
        Ok(Some(Self {
            http_client: create_client_builder().build()?,
            clock,
            bundle_id: bundle_id.to_owned(),
            issuer_id: issuer_id.to_owned(),
            signing_key,
            environments: [
                create_environment("production", Environment::Production, production_url)?,
                create_environment("sandbox", Environment::Sandbox, &config.app_store_sandbox_url)?,
            ],
        }))
    }

    /// Fetches the transaction again, because `signed_transaction` may predate a refund.
    pub(super) async fn verify_transaction(
        &self,
        signed_transaction: &str,
    ) -> StoreResult<StoreTransaction> {
        let (environment, payload) = self.verify_signed_data(|verifier| {
            verifier.verify_and_decode_signed_transaction(signed_transaction)
        })?;
        let transaction_id = payload.transaction_id.ok_or_else(create_signature_error)?;
        let current_payload = self.fetch_transaction(environment, &transaction_id).await?;
        Ok(convert_transaction(format!("{}:{transaction_id}", environment.name), current_payload))
    }

    pub(super) fn verify_notification(
        &self,
        signed_payload: &str,
    ) -> StoreResult<Option<StoreNotification>> {
        let (_, notification) = self.verify_signed_data(|verifier| {
            verifier.verify_and_decode_notification(signed_payload)
        })?;
        let notification_type = notification.notification_type.as_ref();
        let is_refund_reversal = match notification_type.map(NotificationTypeV2::raw_value) {
            Some("ONE_TIME_CHARGE" | "REFUND") => false,
            Some("REFUND_REVERSED") => true,
            _ => return Ok(None),
        };
        let content =
            notification.data.and_then(|data| data.signed_transaction_info).unwrap_or_default();
        let (_, payload) = self.verify_signed_data(|verifier| {
            verifier.verify_and_decode_signed_transaction(&content)
        })?;
        let product_id = payload.product_id.unwrap_or_default();
        let receipt = StoreReceipt { provider: PurchaseProvider::AppStore, product_id, content };
        Ok(Some(StoreNotification { receipt, is_refund_reversal }))
    }

    fn verify_signed_data<T>(
        &self,
        verify: impl Fn(&SignedDataVerifier) -> Result<T, SignedDataVerifierError>,
    ) -> StoreResult<(&StoreEnvironment, T)> {
        self.environments
            .iter()
            .find_map(|environment| Some((environment, verify(&environment.verifier).ok()?)))
            .ok_or_else(create_signature_error)
    }

    async fn fetch_transaction(
        &self,
        environment: &StoreEnvironment,
        transaction_id: &str,
    ) -> StoreResult<JWSTransactionDecodedPayload> {
        let issued_at = self.clock.now().unix_timestamp();
        let token = self.signing_key.sign_token(&json!({
            "iss": self.issuer_id,
            "iat": issued_at,
            "exp": issued_at + TOKEN_LIFETIME_SECONDS,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        }))?;
        let url =
            build_url(&environment.api_url, &["inApps", "v1", "transactions", transaction_id]);
        let response = self.http_client.get(url).bearer_auth(token).send().await?;
        let status = response.status();
        if !status.is_success() {
            let error: ErrorResponse = response.json().await.unwrap_or_default();
            return Err(if FINAL_ERROR_CODES.contains(&error.error_code) {
                StoreError::Invalid(error.error_message)
            } else {
                StoreError::Unavailable(format!("status={status}, errorCode={}", error.error_code))
            });
        }
        let body: TransactionResponse = response.json().await?;
        environment
            .verifier
            .verify_and_decode_signed_transaction(&body.signed_transaction_info)
            .map_err(|error| StoreError::Unavailable(format!("response is not valid: {error}")))
    }
}

fn create_signature_error() -> StoreError {
    StoreError::Invalid("The App Store did not sign this purchase for this app.".to_owned())
}

fn convert_transaction(
    provider_ref: String,
    payload: JWSTransactionDecodedPayload,
) -> StoreTransaction {
    let state = match (payload.revocation_date, payload.revocation_percentage) {
        (None, _) => TransactionState::Purchased,
        (Some(_), None) => TransactionState::Refunded { fraction: Decimal::ONE },
        // `revocation_percentage` is in thousandths of a percent.
        (Some(_), Some(percentage)) => {
            TransactionState::Refunded { fraction: Decimal::new(percentage.into(), 5) }
        }
    };
    let price = payload
        .price
        .zip(payload.currency)
        .map(|(thousandths, currency)| StorePrice { amount_cents: thousandths / 10, currency });
    StoreTransaction {
        provider_ref,
        user_id: payload.app_account_token,
        product_id: payload.product_id.unwrap_or_default(),
        quantity: payload.quantity.unwrap_or(1),
        state,
        price,
        is_sandbox: payload.environment == Some(Environment::Sandbox),
    }
}
