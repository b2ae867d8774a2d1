//! What the adapters of HTTP services share.

use std::time::Duration;

use reqwest::{Client, ClientBuilder};
use url::Url;

/// Two requests in sequence end within the app's 20 s timeout.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(8);

pub fn create_client_builder() -> ClientBuilder {
    Client::builder().timeout(REQUEST_TIMEOUT)
}

/// Appends `segments` to the path of `base_url`, each percent-encoded.
pub fn build_url(base_url: &Url, segments: &[&str]) -> Url {
    let mut url = base_url.clone();
    url.path_segments_mut().expect("base_url is an HTTP URL").pop_if_empty().extend(segments);
    url
}

/// Omits the URL, which holds a purchase token or a device token.
pub fn describe_request_error(error: reqwest::Error) -> String {
    format!("{:#}", anyhow::Error::new(error.without_url()))
}
