use std::net::SocketAddr;
use std::path::PathBuf;

use eavemark_server::config::Config;

/// Returns settings that need no account with any service.
pub fn create_dev_config(
    database_url: String,
    http_address: SocketAddr,
    smtp_port: u16,
    storage_directory: PathBuf,
) -> anyhow::Result<Config> {
    Ok(Config {
        database_url,
        database_pool_size: 20,
        http_address,
        public_url: format!("http://{http_address}").parse()?,
        trust_proxy_headers: false,
        secret_key: "development".to_owned(),
        storage_directory,
        s3_bucket: None,
        parser_path: find_parser_path()?,
        mail_from: "Eavemark <hello@eavemark.example>".parse()?,
        inbound_mail_domain: "in.eavemark.example".to_owned(),
        inbound_smtp_address: SocketAddr::new(http_address.ip(), smtp_port),
        inbound_tls_certificate_path: None,
        inbound_tls_key_path: None,
        static_maps_url: format!("http://{http_address}/dev/satellite").parse()?,
        static_maps_key: "development".to_owned(),
        static_maps_secret: "a2V5".to_owned(),
    })
}

/// Returns `PARSER_PATH`, or else the `parse-document` that Cargo built with this executable.
fn find_parser_path() -> std::io::Result<PathBuf> {
    if let Some(path) = std::env::var_os("PARSER_PATH") {
        return Ok(path.into());
    }
    let mut directory = std::env::current_exe()?;
    directory.pop();
    // Test executables are one level below the binaries.
    if directory.ends_with("deps") {
        directory.pop();
    }
    Ok(directory.join("parse-document"))
}
