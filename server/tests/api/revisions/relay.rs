//! An SMTP server on loopback, which stands in for the outbound relay.

use std::sync::Arc;

use eavemark_dev::fakes::Fakes;
use eavemark_server::adapters::{Adapters, SmtpMailer};
use sqlx::PgPool;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpSocket, TcpStream};
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};

use crate::test_app::TestApp;

pub const ACCEPTANCE: &str = "250 2.0.0 OK";

pub struct RelayedMail {
    pub mail_command: String,
    pub content: String,
}

/// Holds a port that refuses connections until `start_listening`.
pub struct Relay(TcpSocket);

impl Relay {
    /// Answers each `RCPT` command with `recipient_reply`.
    pub fn start_listening(self, recipient_reply: &'static str) -> UnboundedReceiver<RelayedMail> {
        let listener = self.0.listen(8).unwrap();
        let (sender, receiver) = unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(run_session(stream, recipient_reply, sender.clone()));
            }
        });
        receiver
    }
}

/// Returns an app that sends its mail with the production `SmtpMailer`.
pub async fn create_app_with_relay(pool: PgPool) -> (TestApp, Relay) {
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
    let mailer = SmtpMailer::new(&format!("smtp://{}", socket.local_addr().unwrap())).unwrap();
    let fakes = Fakes::default();
    let adapters = Adapters { mailer: Arc::new(mailer), ..fakes.to_adapters(&pool) };
    (TestApp::with_adapters(pool, adapters, fakes).await, Relay(socket))
}

async fn run_session(
    stream: TcpStream,
    recipient_reply: &str,
    sender: UnboundedSender<RelayedMail>,
) -> anyhow::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut mail_command = String::new();
    writer.write_all(b"220 relay.example\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command.starts_with("MAIL") {
            mail_command.clone_from(&command);
        } else if command == "DATA" {
            writer.write_all(b"354 Start mail input\r\n").await?;
            let mut content = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                content.extend([line.strip_prefix('.').unwrap_or(&line), "\r\n"]);
            }
            sender.send(RelayedMail { mail_command: mail_command.clone(), content })?;
        }
        let reply = if command.starts_with("RCPT") { recipient_reply } else { ACCEPTANCE };
        writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
    }
    Ok(())
}
