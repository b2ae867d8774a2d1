//! Bearer tokens of sessions and client links. Only a token's hash is stored.

use aws_lc_rs::digest::{SHA256, digest};
use data_encoding::BASE64URL_NOPAD;

pub fn generate_token() -> String {
    BASE64URL_NOPAD.encode(&rand::random::<[u8; 32]>())
}

pub fn hash_token(token: &str) -> Vec<u8> {
    digest(&SHA256, token.as_bytes()).as_ref().to_vec()
}
