//! Signed Google Static Maps URLs. Google's terms forbid proxying or storing the image.

use std::num::NonZeroU32;

use anyhow::Context;
use aws_lc_rs::hmac;
use data_encoding::BASE64URL;
use governor::{DefaultKeyedRateLimiter, Quota};
use url::{Position, Url};
use uuid::Uuid;

use crate::config::Config;

/// The width and height of the mapped area, in pixels at the requested zoom.
pub const MAP_SIZE: u16 = 400;
/// Google bills each URL that a phone loads.
const MAX_URLS_PER_USER_PER_HOUR: NonZeroU32 = NonZeroU32::new(120).expect("120 is not 0");

pub type SatelliteRateLimiter = DefaultKeyedRateLimiter<Uuid>;

pub fn create_satellite_rate_limiter() -> SatelliteRateLimiter {
    SatelliteRateLimiter::keyed(Quota::per_hour(MAX_URLS_PER_USER_PER_HOUR))
}

pub fn build_satellite_url(
    config: &Config,
    lat: f64,
    lng: f64,
    zoom: u8,
) -> anyhow::Result<String> {
    let mut url = config.static_maps_url.clone();
    url.query_pairs_mut()
        .append_pair("center", &format!("{lat:.6},{lng:.6}"))
        .append_pair("zoom", &zoom.to_string())
        .append_pair("size", &format!("{MAP_SIZE}x{MAP_SIZE}"))
        .append_pair("scale", "2")
        .append_pair("maptype", "hybrid")
        .append_pair("format", "jpg")
        .append_pair("key", &config.static_maps_key);
    sign_url(&url, &config.static_maps_secret)
}

fn sign_url(url: &Url, secret: &str) -> anyhow::Result<String> {
    let secret =
        BASE64URL.decode(secret.as_bytes()).context("STATIC_MAPS_SECRET is not base64url")?;
    let key = hmac::Key::new(hmac::HMAC_SHA1_FOR_LEGACY_USE_ONLY, &secret);
    let signature = hmac::sign(&key, url[Position::BeforePath..].as_bytes());
    Ok(format!("{url}&signature={}", BASE64URL.encode(signature.as_ref())))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn signature_matches_the_published_test_vector() {
        let url = "https://maps.example/maps/api/geocode/json?address=Sesame+St.&client=foo";

        let signed_url = sign_url(&url.parse().unwrap(), "a2V5").unwrap();

        assert_eq!(signed_url, format!("{url}&signature=fxbWUIcNPZSekVOhp2ul9LW5TpY="));
    }
}
