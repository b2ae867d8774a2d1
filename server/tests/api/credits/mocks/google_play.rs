use std::collections::HashMap;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::sync::{Arc, LazyLock, Mutex};

use actix_web::web::{Data, Form, Path, Query};
use actix_web::{HttpRequest, HttpResponse, get, post, web};
use eavemark_server::adapters::{GooglePlay, GooglePlayConfig, StoreVerifier, SystemClock};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use rcgen::{KeyPair, PKCS_RSA_SHA256};
use serde_json::{Value, json};
use sqlx::PgPool;
use time::{Duration, OffsetDateTime};

use super::{create_app_with_verifier, get_bearer_token, start_mock_server};
use crate::test_app::TestApp;

/// Has characters that end a URL's path unless they are encoded.
pub const PURCHASE_TOKEN: &str = "token.AO-J1?x#y";
const CLIENT_EMAIL: &str = "billing@project.example";
const ORDER_ID: &str = "GPA.1234-5678";

/// Shared because generating an RSA key is slow.
static SERVICE_ACCOUNT_KEY: LazyLock<KeyPair> =
    LazyLock::new(|| KeyPair::generate_for(&PKCS_RSA_SHA256).unwrap());

/// Holds one purchase: a pack of 5 that the test's user bought.
#[derive(Default)]
pub struct GooglePlayMock {
    /// Served one per page.
    pub voided_tokens: Mutex<Vec<&'static str>>,
    /// Only the latest access token, which is this count, is valid.
    pub issued_token_count: AtomicUsize,
    purchase: Mutex<Value>,
    failure: Mutex<Option<(u16, &'static str)>>,
}

impl GooglePlayMock {
    pub async fn start_server(pool: PgPool) -> (TestApp, Data<Self>) {
        let mock = Data::new(Self::default());
        let url = start_mock_server(mock.clone(), |config| {
            let application = web::scope("/androidpublisher/v3/applications/com.example.app")
                .service((consume_purchase, get_purchase, get_order, list_voided_purchases));
            config.service(issue_token).service(application);
        });
        let config = GooglePlayConfig {
            google_play_package_name: Some("com.example.app".to_owned()),
            google_play_client_email: Some(CLIENT_EMAIL.to_owned()),
            google_play_private_key: Some(SERVICE_ACCOUNT_KEY.serialize_pem().replace('\n', "\\n")),
            google_play_token_url: url.join("token").unwrap(),
            google_play_api_url: url,
        };
        let google_play = GooglePlay::from_config(&config, Arc::new(SystemClock)).unwrap();
        let verifier = StoreVerifier { app_store: None, google_play };
        let app = create_app_with_verifier(pool, verifier).await;
        *mock.purchase.lock().unwrap() = json!({
            "purchaseState": 0,
            "consumptionState": 0,
            "orderId": ORDER_ID,
            "obfuscatedExternalAccountId": app.user_id,
        });
        (app, mock)
    }

    pub fn set_field(&self, name: &str, value: impl Into<Value>) {
        self.purchase.lock().unwrap()[name] = value.into();
    }

    pub fn set_failure(&self, failure: Option<(u16, &'static str)>) {
        *self.failure.lock().unwrap() = failure;
    }

    pub fn is_consumed(&self) -> bool {
        self.purchase.lock().unwrap()["consumptionState"] == 1
    }

    fn find_error(&self, request: &HttpRequest) -> Option<HttpResponse> {
        if get_bearer_token(request) != self.issued_token_count.load(Ordering::SeqCst).to_string() {
            return Some(build_error(401, "authError"));
        }
        if let Some((status, reason)) = *self.failure.lock().unwrap() {
            return Some(build_error(status, reason));
        }
        let path = request.match_info();
        match (path.get("product_id")?, path.get("token")?) {
            ("credits_5", PURCHASE_TOKEN) => None,
            (_, PURCHASE_TOKEN) => Some(build_error(400, "purchaseTokenDoesNotMatchProductId")),
            _ => Some(build_error(400, "invalid")),
        }
    }
}

fn build_error(status: u16, reason: &str) -> HttpResponse {
    let errors = json!([{ "domain": "androidpublisher", "reason": reason }]);
    HttpResponse::build(status.try_into().unwrap())
        .json(json!({ "error": { "code": status, "message": "Refused.", "errors": errors } }))
}

#[post("/token")]
async fn issue_token(
    mock: Data<GooglePlayMock>,
    request: HttpRequest,
    form: Form<HashMap<String, String>>,
) -> HttpResponse {
    let key = DecodingKey::from_rsa_der(SERVICE_ACCOUNT_KEY.public_key_raw());
    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_audience(&[request.full_url()]);
    validation.set_issuer(&[CLIENT_EMAIL]);
    let assertion = jsonwebtoken::decode::<Value>(&form["assertion"], &key, &validation);
    let scope = "https://www.googleapis.com/auth/androidpublisher";
    if form["grant_type"] != "urn:ietf:params:oauth:grant-type:jwt-bearer"
        || !assertion.is_ok_and(|assertion| assertion.claims["scope"] == scope)
    {
        return HttpResponse::BadRequest().json(json!({ "error": "invalid_grant" }));
    }
    let access_token = (mock.issued_token_count.fetch_add(1, Ordering::SeqCst) + 1).to_string();
    HttpResponse::Ok().json(json!({ "access_token": access_token, "expires_in": 3599 }))
}

#[get("/purchases/products/{product_id}/tokens/{token}")]
async fn get_purchase(mock: Data<GooglePlayMock>, request: HttpRequest) -> HttpResponse {
    mock.find_error(&request).unwrap_or_else(|| HttpResponse::Ok().json(&mock.purchase))
}

#[post("/purchases/products/{product_id}/tokens/{token}:consume")]
async fn consume_purchase(mock: Data<GooglePlayMock>, request: HttpRequest) -> HttpResponse {
    if let Some(error) = mock.find_error(&request) {
        return error;
    }
    if mock.is_consumed() {
        return build_error(400, "productNotOwnedByUser");
    }
    mock.set_field("consumptionState", 1);
    HttpResponse::NoContent().finish()
}

#[get("/orders/{order_id}")]
async fn get_order(
    mock: Data<GooglePlayMock>,
    request: HttpRequest,
    order_id: Path<String>,
) -> HttpResponse {
    if *order_id != ORDER_ID {
        return build_error(404, "notFound");
    }
    let order = json!({ "total": { "currencyCode": "USD", "units": "119", "nanos": 990_000_000 } });
    mock.find_error(&request).unwrap_or_else(|| HttpResponse::Ok().json(order))
}

#[get("/purchases/voidedpurchases")]
async fn list_voided_purchases(
    mock: Data<GooglePlayMock>,
    request: HttpRequest,
    query: Query<HashMap<String, i64>>,
) -> HttpResponse {
    let start_time = OffsetDateTime::UNIX_EPOCH + Duration::milliseconds(query["startTime"]);
    if OffsetDateTime::now_utc() - start_time > Duration::days(30) {
        return build_error(400, "invalid");
    }
    let index = query.get("token").map_or(0, |token| *token as usize);
    let page = match mock.voided_tokens.lock().unwrap().get(index) {
        Some(purchase_token) => json!({
            "voidedPurchases": [{ "purchaseToken": purchase_token, "voidedReason": "7" }],
            "tokenPagination": { "nextPageToken": (index + 1).to_string() },
        }),
        None => json!({}),
    };
    mock.find_error(&request).unwrap_or_else(|| HttpResponse::Ok().json(page))
}
