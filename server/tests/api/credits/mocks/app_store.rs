use std::sync::{Arc, Mutex};

use actix_web::http::StatusCode;
use actix_web::web::{Data, Path, get};
use actix_web::{HttpRequest, HttpResponse};
use eavemark_server::adapters::{AppStore, AppStoreConfig, StoreVerifier, SystemClock};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use rcgen::{KeyPair, PKCS_ECDSA_P256_SHA256};
use serde_json::{Value, json};
use sqlx::PgPool;
use time::OffsetDateTime;
use uuid::Uuid;

use super::apple_signer::AppleSigner;
use super::{create_app_with_verifier, get_bearer_token, start_mock_server};
use crate::test_app::TestApp;

const BUNDLE_ID: &str = "com.example.app";
const APP_ID: i64 = 1234;
const ISSUER_ID: &str = "issuer-1";
const KEY_ID: &str = "KEY1";

/// Holds one transaction: a pack of 5 that the test's user bought in production.
pub struct AppStoreMock {
    pub transaction: Mutex<Value>,
    signer: AppleSigner,
    api_key: DecodingKey,
    failure: Mutex<Option<(StatusCode, String)>>,
}

impl AppStoreMock {
    pub async fn start_server(pool: PgPool) -> (TestApp, Data<Self>) {
        let key = KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap();
        let mock = Data::new(Self {
            transaction: Mutex::default(),
            signer: AppleSigner::generate_chain(),
            api_key: DecodingKey::from_ec_der(key.public_key_raw()),
            failure: Mutex::default(),
        });
        let url = start_mock_server(mock.clone(), |config| {
            config.route("/{environment}/inApps/v1/transactions/{id}", get().to(get_transaction));
        });
        let config = AppStoreConfig {
            app_store_bundle_id: Some(BUNDLE_ID.to_owned()),
            app_store_app_id: Some(APP_ID.to_string()),
            app_store_issuer_id: Some(ISSUER_ID.to_owned()),
            app_store_key_id: Some(KEY_ID.to_owned()),
            app_store_private_key: Some(key.serialize_pem()),
            app_store_production_url: url.join("Production").unwrap(),
            app_store_sandbox_url: url.join("Sandbox").unwrap(),
        };
        let root = &mock.signer.root_certificate;
        let app_store = AppStore::from_config(&config, root, Arc::new(SystemClock)).unwrap();
        let verifier = StoreVerifier { app_store, google_play: None };
        let app = create_app_with_verifier(pool, verifier).await;
        *mock.transaction.lock().unwrap() = build_transaction(app.user_id);
        (app, mock)
    }

    pub fn set_field(&self, name: &str, value: impl Into<Value>) {
        self.transaction.lock().unwrap()[name] = value.into();
    }

    pub fn set_failure(&self, status: u16, body: &str) {
        *self.failure.lock().unwrap() = Some((status.try_into().unwrap(), body.to_owned()));
    }

    pub fn sign_transaction(&self) -> String {
        self.signer.sign_payload(&self.transaction.lock().unwrap())
    }

    pub fn sign_notification(&self, notification_type: &str) -> String {
        self.signer.sign_payload(&self.build_notification(notification_type))
    }

    pub fn build_notification(&self, notification_type: &str) -> Value {
        json!({
            "notificationType": notification_type,
            "notificationUUID": Uuid::new_v4(),
            "signedDate": get_time_ms(),
            "data": {
                "bundleId": BUNDLE_ID,
                "appAppleId": APP_ID,
                "environment": "Production",
                "signedTransactionInfo": self.sign_transaction(),
            },
        })
    }
}

pub fn get_time_ms() -> i64 {
    OffsetDateTime::now_utc().unix_timestamp() * 1000
}

fn build_transaction(user_id: Uuid) -> Value {
    json!({
        "transactionId": "2000000001",
        "bundleId": BUNDLE_ID,
        "productId": "credits_5",
        "type": "Consumable",
        "appAccountToken": user_id,
        "environment": "Production",
        "quantity": 1,
        "price": 119_990,
        "currency": "USD",
        "signedDate": get_time_ms(),
    })
}

async fn get_transaction(
    mock: Data<AppStoreMock>,
    request: HttpRequest,
    path: Path<(String, String)>,
) -> HttpResponse {
    if !is_token_valid(get_bearer_token(&request), &mock.api_key) {
        return HttpResponse::Unauthorized().body("Unauthenticated");
    }
    if let Some((status, body)) = mock.failure.lock().unwrap().clone() {
        return HttpResponse::build(status).body(body);
    }
    let (environment, transaction_id) = path.into_inner();
    let transaction = mock.transaction.lock().unwrap().clone();
    if transaction["environment"] != environment || transaction["transactionId"] != transaction_id {
        return HttpResponse::NotFound()
            .json(json!({ "errorCode": 4_040_010, "errorMessage": "Transaction id not found." }));
    }
    HttpResponse::Ok().json(json!({ "signedTransactionInfo": mock.sign_transaction() }))
}

fn is_token_valid(token: &str, key: &DecodingKey) -> bool {
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_audience(&["appstoreconnect-v1"]);
    validation.set_issuer(&[ISSUER_ID]);
    validation.set_required_spec_claims(&["aud", "exp", "iss"]);
    jsonwebtoken::decode::<Value>(token, key, &validation).is_ok_and(|token| {
        token.claims["bid"] == BUNDLE_ID && token.header.kid.as_deref() == Some(KEY_ID)
    })
}
