//! The server's settings. Each is a command-line option and an environment variable.

use std::net::SocketAddr;
use std::path::PathBuf;

use clap::builder::NonEmptyStringValueParser;
use lettre::message::Mailbox;
use url::Url;

#[derive(Clone, clap::Parser)]
pub struct Config {
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,
    #[arg(long, env, default_value_t = 20)]
    pub database_pool_size: u32,
    #[arg(long, env, default_value = "0.0.0.0:8080")]
    pub http_address: SocketAddr,
    /// The address at which phones and browsers reach this server.
    #[arg(long, env)]
    pub public_url: Url,
    /// Read the client's IP address from `Forwarded` or `X-Forwarded-For`. Set it only behind a
    /// proxy that overwrites those headers.
    #[arg(long, env)]
    pub trust_proxy_headers: bool,
    /// The key of the sign-in code hashes.
    #[arg(long, env, hide_env_values = true, value_parser = NonEmptyStringValueParser::new())]
    pub secret_key: String,

    /// Holds the files unless `S3_BUCKET` is set.
    #[arg(long, env, default_value = "data/files")]
    pub storage_directory: PathBuf,
    /// Keys, region and endpoint come from the standard `AWS_*` variables.
    #[arg(long, env)]
    pub s3_bucket: Option<String>,
    /// The `parse-document` executable: a path, or a name to find in `PATH`. `parse-mail` must be
    /// beside it.
    #[arg(long, env, default_value = "parse-document")]
    pub parser_path: PathBuf,

    /// The sender of sign-in codes and notices.
    #[arg(long, env)]
    pub mail_from: Mailbox,
    /// The domain of the claims' email addresses.
    #[arg(long, env)]
    pub inbound_mail_domain: String,
    #[arg(long, env, default_value = "0.0.0.0:2525")]
    pub inbound_smtp_address: SocketAddr,
    /// A PEM certificate chain. Without one, the SMTP server does not offer STARTTLS.
    #[arg(long, env, requires = "inbound_tls_key_path")]
    pub inbound_tls_certificate_path: Option<PathBuf>,
    #[arg(long, env, requires = "inbound_tls_certificate_path")]
    pub inbound_tls_key_path: Option<PathBuf>,

    #[arg(long, env, default_value = "https://maps.googleapis.com/maps/api/staticmap")]
    pub static_maps_url: Url,
    #[arg(long, env, hide_env_values = true, value_parser = NonEmptyStringValueParser::new())]
    pub static_maps_key: String,
    /// The URL signing secret, in base64url.
    #[arg(long, env, hide_env_values = true, value_parser = NonEmptyStringValueParser::new())]
    pub static_maps_secret: String,
}
