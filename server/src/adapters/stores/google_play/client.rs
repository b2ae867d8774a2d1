use std::sync::Arc;

use reqwest::header::CONTENT_LENGTH;
use reqwest::{Client, Method, RequestBuilder, Response, StatusCode};
use time::Duration;
use url::Url;

use super::responses::{ErrorResponse, Order, ProductPurchase, VoidedPurchasePage};
use super::service_account::ServiceAccount;
use crate::adapters::http_client::{build_url, create_client_builder};
use crate::adapters::settings::read_setting_group;
use crate::adapters::signing_key::SigningKey;
use crate::adapters::{Clock, StorePrice, StoreReceipt, StoreResult, StoreTransaction};

/// Google refuses a start time more than 30 days back.
const VOIDED_PURCHASE_WINDOW: Duration = Duration::days(29);

#[derive(clap::Args)]
pub struct GooglePlayConfig {
    #[arg(long, env)]
    pub google_play_package_name: Option<String>,
    /// `client_email` in the service account's key file.
    #[arg(long, env)]
    pub google_play_client_email: Option<String>,
    /// `private_key` in the service account's key file.
    #[arg(long, env, hide_env_values = true)]
    pub google_play_private_key: Option<String>,
    #[arg(long, env, default_value = "https://androidpublisher.googleapis.com")]
    pub google_play_api_url: Url,
    #[arg(long, env, default_value = "https://oauth2.googleapis.com/token")]
    pub google_play_token_url: Url,
}

pub struct GooglePlay {
    http_client: Client,
    clock: Arc<dyn Clock>,
    application_url: Url,
    service_account: ServiceAccount,
}

impl GooglePlay {
    /// Returns `None` if the settings are absent.
    pub fn from_config(
        config: &GooglePlayConfig,
        clock: Arc<dyn Clock>,
    ) -> anyhow::Result<Option<Self>> {
        let settings = [
            ("GOOGLE_PLAY_PACKAGE_NAME", &config.google_play_package_name),
            ("GOOGLE_PLAY_CLIENT_EMAIL", &config.google_play_client_email),
            ("GOOGLE_PLAY_PRIVATE_KEY", &config.google_play_private_key),
        ];
        let Some([package_name, email, pem]) = read_setting_group("Google Play", settings)? else {
            return Ok(None);
        };
        let signing_key = SigningKey::from_google_pem("GOOGLE_PLAY_PRIVATE_KEY", pem)?;
        let path = ["androidpublisher", "v3", "applications", package_name];
        let token_url = config.google_play_token_url.clone();
        Ok(Some(Self {
            http_client: create_client_builder().build()?,
            clock,
            application_url: build_url(&config.google_play_api_url, &path),
            service_account: ServiceAccount::new(email, signing_key, token_url),
        }))
    }

    pub async fn verify_purchase(&self, receipt: &StoreReceipt) -> StoreResult<StoreTransaction> {
        Ok(self.fetch_purchase(receipt).await?.into_transaction(receipt))
    }

    pub async fn consume_purchase(&self, receipt: &StoreReceipt) -> StoreResult<()> {
        let action = format!("{}:consume", receipt.content);
        let path = ["purchases", "products", &receipt.product_id, "tokens", &action];
        let request = self.build_request(Method::POST, &path).header(CONTENT_LENGTH, 0);
        // A repeated request fails, although the first one has consumed the purchase.
        if let Err(error) = self.send_request(request).await
            && !self.fetch_purchase(receipt).await?.is_consumed()
        {
            return Err(error);
        }
        Ok(())
    }

    pub async fn fetch_price(&self, receipt: &StoreReceipt) -> StoreResult<Option<StorePrice>> {
        let Some(order_id) = self.fetch_purchase(receipt).await?.order_id else {
            return Ok(None);
        };
        let request = self.build_request(Method::GET, &["orders", &order_id]);
        let order: Order = self.send_request(request).await?.json().await?;
        Ok(Some(order.into()))
    }

    pub async fn list_voided_tokens(&self) -> StoreResult<Vec<String>> {
        let start_time_ms = (self.clock.now() - VOIDED_PURCHASE_WINDOW).unix_timestamp() * 1000;
        let mut purchase_tokens = Vec::new();
        let mut page_token: Option<String> = None;
        loop {
            let request = self
                .build_request(Method::GET, &["purchases", "voidedpurchases"])
                .query(&[("startTime", Some(start_time_ms.to_string())), ("token", page_token)]);
            let page: VoidedPurchasePage = self.send_request(request).await?.json().await?;
            purchase_tokens
                .extend(page.voided_purchases.into_iter().map(|purchase| purchase.purchase_token));
            page_token = page.token_pagination.next_page_token;
            if page_token.is_none() {
                return Ok(purchase_tokens);
            }
        }
    }

    async fn fetch_purchase(&self, receipt: &StoreReceipt) -> StoreResult<ProductPurchase> {
        let path = ["purchases", "products", &receipt.product_id, "tokens", &receipt.content];
        Ok(self.send_request(self.build_request(Method::GET, &path)).await?.json().await?)
    }

    fn build_request(&self, method: Method, path: &[&str]) -> RequestBuilder {
        self.http_client.request(method, build_url(&self.application_url, path))
    }

    /// Returns only a 2xx response.
    async fn send_request(&self, request: RequestBuilder) -> StoreResult<Response> {
        let access_token =
            self.service_account.get_access_token(&self.http_client, self.clock.now()).await?;
        let response = request.bearer_auth(&access_token).send().await?;
        let status = response.status();
        if status.is_success() {
            return Ok(response);
        }
        if status == StatusCode::UNAUTHORIZED {
            self.service_account.discard_access_token(&access_token).await;
        }
        let error: ErrorResponse = response.json().await.unwrap_or_default();
        Err(error.into_store_error(status))
    }
}
