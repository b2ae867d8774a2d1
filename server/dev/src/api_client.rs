//! A JSON client of the API, for the demo data, the API tests and the benchmarks.

use reqwest::multipart::{Form, Part};
use reqwest::{Client, Method, RequestBuilder, StatusCode};
use serde_json::Value;
use url::Url;

#[derive(Clone)]
pub struct ApiClient {
    http_client: Client,
    base_url: Url,
    token: Option<String>,
}

pub struct ApiResponse {
    pub status: StatusCode,
    /// `Null` unless the response is JSON.
    pub body: Value,
    pub content: Vec<u8>,
}

/// The methods panic on a transport error: the server runs in the same process or on loopback.
impl ApiClient {
    pub fn new(base_url: Url) -> Self {
        // Loading the system's certificates takes 100 ms, and loopback needs none.
        let http_client = Client::builder()
            .tls_certs_only([])
            .no_proxy()
            .build()
            .expect("HTTP client settings are valid");
        Self { http_client, base_url, token: None }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self { token: Some(token.to_owned()), ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = self.base_url.join(path).expect("path is a valid URL path");
        let request = self.http_client.request(method, url);
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn upload_file(&self, name: &str, content: Vec<u8>) -> ApiResponse {
        let form = build_file_form(name, content);
        send_request(self.build_request(Method::POST, "/files").multipart(form)).await
    }
}

pub fn build_file_form(name: &str, content: Vec<u8>) -> Form {
    Form::new().part("file", Part::bytes(content).file_name(name.to_owned()))
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.expect("server responds");
    let status = response.status();
    let content = response.bytes().await.expect("response is complete").to_vec();
    ApiResponse { status, body: serde_json::from_slice(&content).unwrap_or_default(), content }
}

impl ApiResponse {
    /// Returns the body of a 2xx response, and panics on any other.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            self.status.is_success(),
            "expected a 2xx response, got status={}, body={}",
            self.status,
            self.body
        );
        self.body
    }

    /// Returns the `id` of a 2xx response, and panics on any other.
    #[track_caller]
    pub fn expect_id(self) -> String {
        self.expect_success()["id"].as_str().expect("response has an id").to_owned()
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(
            (self.status.as_u16(), self.body["code"].as_str()),
            (expected_status, Some(expected_code))
        );
    }
}
