//! The Google Play Developer API.

mod client;
mod responses;
mod service_account;

pub use client::{GooglePlay, GooglePlayConfig};
