use std::sync::Arc;

use lettre::AsyncTransport;
use lettre::transport::smtp::client::{Certificate, CertificateStore, Tls, TlsParameters};
use sqlx::PgPool;
use tempfile::NamedTempFile;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use super::{ADJUSTER, Transport};
use crate::test_app::TestApp;

struct SmtpClient {
    stream: BufReader<TcpStream>,
}

impl SmtpClient {
    /// Connects and sends HELO.
    async fn new(app: &TestApp) -> Self {
        let stream = TcpStream::connect(app.start_smtp_server().await).await.unwrap();
        let mut client = Self { stream: BufReader::new(stream) };
        client.read_reply_code().await;
        client.send_lines(&["HELO sender.example"]).await;
        client
    }

    /// Returns the code of the reply to the last line.
    async fn send_lines(&mut self, lines: &[&str]) -> u16 {
        let mut code = 0;
        for line in lines {
            self.stream.write_all(format!("{line}\r\n").as_bytes()).await.unwrap();
            code = self.read_reply_code().await;
        }
        code
    }

    async fn send_recipient(&mut self, recipient: &str) -> u16 {
        self.send_lines(&["MAIL FROM:<>", &format!("RCPT TO:<{recipient}>")]).await
    }

    async fn read_reply_code(&mut self) -> u16 {
        let mut reply = String::new();
        self.stream.read_line(&mut reply).await.unwrap();
        reply[..3].parse().unwrap()
    }
}

#[sqlx::test]
async fn unknown_recipient_is_refused(pool: PgPool) {
    let mut client = SmtpClient::new(&TestApp::new(pool).await).await;

    assert_eq!(client.send_recipient("nobody@in.eavemark.example").await, 550);
}

#[sqlx::test]
async fn recipient_in_upper_case_is_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let recipient = app.get_inbound_email(&app.create_claim().await).await;

    assert_eq!(SmtpClient::new(&app).await.send_recipient(&recipient.to_uppercase()).await, 250);
}

#[sqlx::test]
async fn mail_to_the_postmaster_is_accepted(pool: PgPool) {
    let mut client = SmtpClient::new(&TestApp::new(pool).await).await;
    client.send_recipient("Postmaster").await;

    assert_eq!(client.send_lines(&["DATA", "Subject: Hello\r\n\r\nHello\r\n."]).await, 250);
}

#[sqlx::test]
async fn data_without_a_recipient_is_refused(pool: PgPool) {
    let mut client = SmtpClient::new(&TestApp::new(pool).await).await;

    assert_eq!(client.send_lines(&["MAIL FROM:<>", "DATA"]).await, 503);
}

#[sqlx::test]
async fn declared_size_above_the_limit_is_refused(pool: PgPool) {
    let mut client = SmtpClient::new(&TestApp::new(pool).await).await;

    assert_eq!(client.send_lines(&["MAIL FROM:<> SIZE=52428801"]).await, 552);
}

#[sqlx::test]
async fn actual_size_above_the_limit_is_refused(pool: PgPool) {
    let mut client = SmtpClient::new(&TestApp::new(pool).await).await;
    client.send_recipient("Postmaster").await;

    let message = format!("{}\r\n.", "a".repeat(52_428_800));

    assert_eq!(client.send_lines(&["DATA", &message]).await, 552);
}

#[sqlx::test]
async fn overlong_command_is_refused(pool: PgPool) {
    let mut client = SmtpClient::new(&TestApp::new(pool).await).await;

    assert_eq!(client.send_lines(&[&"NOOP ".repeat(2000)]).await, 500);
}

#[sqlx::test]
async fn recipient_is_deferred_while_the_database_is_down(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.state.pool.close().await;

    assert_eq!(SmtpClient::new(&app).await.send_recipient("a@in.eavemark.example").await, 451);
}

#[sqlx::test]
async fn message_that_cannot_be_stored_is_not_acknowledged(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut client = SmtpClient::new(&app).await;
    client.send_recipient(&app.get_inbound_email(&app.create_claim().await).await).await;

    app.state.pool.close().await;

    assert_eq!(client.send_lines(&["DATA", "Hello\r\n."]).await, 451);
}

#[sqlx::test]
async fn message_is_accepted_after_starttls(pool: PgPool) {
    let mut app = TestApp::new(pool).await;
    let identity = rcgen::generate_simple_self_signed(["localhost".to_owned()]).unwrap();
    let pem_file = NamedTempFile::new().unwrap();
    std::fs::write(&pem_file, identity.cert.pem() + &identity.signing_key.serialize_pem()).unwrap();
    let config = Arc::make_mut(&mut app.state.config);
    config.inbound_tls_certificate_path = Some(pem_file.path().into());
    config.inbound_tls_key_path = Some(pem_file.path().into());
    let tls = TlsParameters::builder("localhost".to_owned())
        .certificate_store(CertificateStore::None)
        .add_root_certificate(Certificate::from_pem(identity.cert.pem().as_bytes()).unwrap());
    let transport: Transport = Transport::builder_dangerous("127.0.0.1")
        .port(app.start_smtp_server().await.port())
        .tls(Tls::Required(tls.build().unwrap()))
        .build();

    let envelope = app.build_envelope(&app.create_claim().await, Some(ADJUSTER)).await;
    let response = transport.send_raw(&envelope, b"Subject: Hello\r\n\r\nHello").await;

    assert!(response.unwrap().has_code(250));
}
