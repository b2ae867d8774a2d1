//! The APNs sender, against a mock of APNs that speaks only HTTP/2.

use std::sync::Arc;

use bytes::Bytes;
use eavemark_dev::fakes::AdjustableClock;
use eavemark_server::adapters::{
    ApnsConfig, ApnsNotifier, Notifier, PushDevice, PushEnvironment, PushError, PushMessage,
    SystemClock,
};
use futures_util::TryStreamExt;
use http::{Request, Response};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use rcgen::{KeyPair, PKCS_ECDSA_P256_SHA256, PKCS_ECDSA_P384_SHA384};
use serde_json::{Value, json};
use time::Duration;
use tokio::net::TcpListener;
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};
use url::Url;
use uuid::Uuid;

struct TestNotifier {
    notifier: ApnsNotifier,
    clock: Arc<AdjustableClock>,
    key: KeyPair,
    requests: UnboundedReceiver<Request<Value>>,
}

impl TestNotifier {
    /// The mock answers every request with `status` and `reason`.
    async fn start_server(status: u16, reason: &'static str) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let key = generate_key();
        let clock = Arc::new(AdjustableClock::default());
        let config = create_config(&listener, &key);
        let notifier = ApnsNotifier::from_config(&config, clock.clone()).unwrap().unwrap();
        let (sender, requests) = unbounded_channel();
        tokio::spawn(serve_connection(listener, status, reason, sender));
        Self { notifier, clock, key, requests }
    }

    async fn send_push(&self, environment: PushEnvironment) -> Result<(), PushError> {
        let message = PushMessage {
            identifier: "followup-1".to_owned(),
            title: "Dé seguimiento".to_owned(),
            body: "12 \"Elm\" St".to_owned(),
            claim_id: Uuid::nil(),
        };
        self.notifier
            .send_push(&PushDevice { token: "a1b2".to_owned(), environment }, &message)
            .await
    }

    async fn capture_request(&mut self) -> Request<Value> {
        let _ = self.send_push(PushEnvironment::Production).await;
        self.requests.try_recv().unwrap()
    }

    async fn capture_provider_token(&mut self) -> String {
        let request = self.capture_request().await;
        request.headers()["authorization"].to_str().unwrap().replace("Bearer ", "")
    }
}

fn generate_key() -> KeyPair {
    KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap()
}

fn create_config(listener: &TcpListener, key: &KeyPair) -> ApnsConfig {
    let url = Url::parse(&format!("http://{}", listener.local_addr().unwrap())).unwrap();
    ApnsConfig {
        apns_bundle_id: Some("com.example.app".to_owned()),
        apns_team_id: Some("TEAM1".to_owned()),
        apns_key_id: Some("KEY1".to_owned()),
        apns_private_key: Some(key.serialize_pem()),
        apns_production_url: url.join("production").unwrap(),
        apns_sandbox_url: url.join("sandbox").unwrap(),
    }
}

/// Accepts one connection only, because a sender must reuse it.
async fn serve_connection(
    listener: TcpListener,
    status: u16,
    reason: &'static str,
    sender: UnboundedSender<Request<Value>>,
) {
    let (socket, _) = listener.accept().await.unwrap();
    let mut connection = h2::server::handshake(socket).await.unwrap();
    while let Some(Ok((request, mut responder))) = connection.accept().await {
        let sender = sender.clone();
        tokio::spawn(async move {
            let (parts, mut body) = request.into_parts();
            let chunks = futures_util::stream::poll_fn(|context| body.poll_data(context));
            let content = chunks.try_collect::<Vec<Bytes>>().await.unwrap().concat();
            let payload = serde_json::from_slice(&content).unwrap();
            sender.send(Request::from_parts(parts, payload)).unwrap();

            let response = Response::builder().status(status).body(()).unwrap();
            let mut stream = responder.send_response(response, reason.is_empty()).unwrap();
            if !reason.is_empty() {
                stream.send_data(json!({ "reason": reason }).to_string().into(), true).unwrap();
            }
        });
    }
}

async fn send_refused_push(status: u16, reason: &'static str) -> PushError {
    let notifier = TestNotifier::start_server(status, reason).await;
    notifier.send_push(PushEnvironment::Production).await.unwrap_err()
}

#[tokio::test]
async fn request_follows_the_apns_contract() {
    let request = TestNotifier::start_server(200, "").await.capture_request().await;

    assert_eq!(request.method(), "POST");
    assert_eq!(request.uri().path(), "/production/3/device/a1b2");
    assert_eq!(request.headers()["apns-topic"], "com.example.app");
    assert_eq!(request.headers()["apns-push-type"], "alert");
    assert_eq!(request.headers()["apns-collapse-id"], "followup-1");
    let alert = json!({ "title": "Dé seguimiento", "body": "12 \"Elm\" St" });
    assert_eq!(request.body(), &json!({ "aps": { "alert": alert }, "claim_id": Uuid::nil() }));
}

#[tokio::test]
async fn sandbox_device_is_reached_through_the_sandbox_host() {
    let mut notifier = TestNotifier::start_server(200, "").await;

    notifier.send_push(PushEnvironment::Sandbox).await.unwrap();

    assert_eq!(notifier.requests.try_recv().unwrap().uri().path(), "/sandbox/3/device/a1b2");
}

#[tokio::test]
async fn provider_token_is_signed_with_the_team_key() {
    let mut notifier = TestNotifier::start_server(200, "").await;

    let token = notifier.capture_provider_token().await;

    let key = DecodingKey::from_ec_der(notifier.key.public_key_raw());
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_required_spec_claims(&["iss"]);
    validation.set_issuer(&["TEAM1"]);
    let token = jsonwebtoken::decode::<Value>(token, &key, &validation).unwrap();
    assert_eq!(token.header.kid.as_deref(), Some("KEY1"));
}

#[tokio::test]
async fn provider_token_is_renewed_between_20_and_60_minutes() {
    let mut notifier = TestNotifier::start_server(200, "").await;
    let first_token = notifier.capture_provider_token().await;

    notifier.clock.advance_by(Duration::minutes(20));
    assert_eq!(notifier.capture_provider_token().await, first_token);

    notifier.clock.advance_by(Duration::minutes(39));
    assert_ne!(notifier.capture_provider_token().await, first_token);
}

#[tokio::test]
async fn provider_token_refused_as_expired_is_renewed() {
    let mut notifier = TestNotifier::start_server(403, "ExpiredProviderToken").await;

    let refused_token = notifier.capture_provider_token().await;

    assert_ne!(notifier.capture_provider_token().await, refused_token);
}

#[tokio::test]
async fn unregistered_device_is_invalid() {
    assert_eq!(send_refused_push(410, "Unregistered").await, PushError::InvalidDevice);
}

#[tokio::test]
async fn request_and_configuration_errors_are_final() {
    for (status, reason) in [(400, "BadDeviceToken"), (403, "Forbidden"), (413, "PayloadTooLarge")]
    {
        let error = send_refused_push(status, reason).await;

        assert_eq!(error, PushError::Refused(format!("status={status}, reason={reason}")));
    }
}

#[tokio::test]
async fn transient_errors_are_retryable() {
    for (status, reason) in [(429, "TooManyRequests"), (503, ""), (403, "ExpiredProviderToken")] {
        let error = send_refused_push(status, reason).await;

        assert_eq!(error, PushError::Unavailable(format!("status={status}, reason={reason}")));
    }
}

#[tokio::test]
async fn absent_settings_disable_the_sender() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let config = ApnsConfig {
        apns_bundle_id: None,
        apns_team_id: None,
        apns_key_id: Some(String::new()),
        apns_private_key: None,
        ..create_config(&listener, &generate_key())
    };

    assert!(ApnsNotifier::from_config(&config, Arc::new(SystemClock)).unwrap().is_none());
}

#[tokio::test]
async fn partial_settings_are_an_error_that_names_the_missing_one() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let mut config = create_config(&listener, &generate_key());
    config.apns_key_id = None;

    let error = ApnsNotifier::from_config(&config, Arc::new(SystemClock)).err().unwrap();

    assert_eq!(error.to_string(), "APNs is partly configured: set APNS_KEY_ID");
}

#[tokio::test]
async fn key_on_the_wrong_curve_is_an_error_that_names_its_setting() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let config = create_config(&listener, &KeyPair::generate_for(&PKCS_ECDSA_P384_SHA384).unwrap());

    let error = ApnsNotifier::from_config(&config, Arc::new(SystemClock)).err().unwrap();

    assert_eq!(error.to_string(), "APNS_PRIVATE_KEY is not a PEM private key for ES256");
}
