//! One SMTP session (RFC 5321), with the SIZE and STARTTLS extensions.

use std::borrow::Cow;
use std::io::Result;

use smtp_proto::{MailFrom, Request};
use tempfile::NamedTempFile;
use tokio::fs::File;
use tokio::io::{AsyncRead, AsyncWrite, BufWriter};
use tokio::net::TcpStream;
use tokio::sync::Semaphore;
use tokio_rustls::TlsAcceptor;

use super::connection::{Connection, MAX_MESSAGE_BYTES};
use super::service::{self, Envelope};
use crate::state::AppState;

const MAX_RECIPIENT_COUNT: usize = 100;
const OK: &str = "250 OK";
const BAD_SEQUENCE: &str = "503 Bad sequence of commands";
const TEMPORARY_FAILURE: &str = "451 Temporary failure, try again later";
const TOO_LARGE: &str = "552 Message exceeds the size limit";

/// Messages wait on disk, and only this many are in memory at once.
static STORAGE_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn run_session(
    state: &AppState,
    stream: TcpStream,
    tls_acceptor: Option<TlsAcceptor>,
) -> Result<()> {
    let mut session = Session::new(state, stream, tls_acceptor);
    session
        .connection
        .write_reply(&format!("220 {} ESMTP", state.config.inbound_mail_domain))
        .await?;
    if let Ending::StartTls(tls_acceptor) = session.process_commands().await? {
        let tls_stream = tls_acceptor.accept(session.connection.into_stream()).await?;
        Session::new(state, tls_stream, None).process_commands().await?;
    }
    Ok(())
}

enum Ending {
    Quit,
    StartTls(TlsAcceptor),
}

struct Session<'a, Stream> {
    state: &'a AppState,
    connection: Connection<Stream>,
    /// Present while STARTTLS is on offer.
    tls_acceptor: Option<TlsAcceptor>,
    is_greeted: bool,
    envelope: Option<Envelope>,
}

impl<'a, Stream: AsyncRead + AsyncWrite + Unpin> Session<'a, Stream> {
    fn new(state: &'a AppState, stream: Stream, tls_acceptor: Option<TlsAcceptor>) -> Self {
        let connection = Connection::new(stream);
        Self { state, connection, tls_acceptor, is_greeted: false, envelope: None }
    }

    async fn process_commands(&mut self) -> Result<Ending> {
        loop {
            let Some(line) = self.connection.read_command().await? else {
                self.connection.write_reply("500 Line too long").await?;
                continue;
            };
            let reply = match Request::parse(&mut line.iter()) {
                Ok(Request::Ehlo { .. }) => &self.accept_greeting(&self.list_extensions()),
                Ok(Request::Helo { .. }) => &self.accept_greeting(&[]),
                Ok(Request::Mail { from }) => self.start_envelope(from),
                Ok(Request::Rcpt { to }) => self.add_recipient(&to.address).await,
                Ok(Request::Data) => self.receive_message().await?,
                Ok(Request::Rset) => {
                    self.envelope = None;
                    OK
                }
                Ok(Request::Noop { .. }) => OK,
                Ok(Request::Vrfy { .. }) => "252 Cannot verify the address",
                Ok(Request::StartTls) if let Some(tls_acceptor) = self.tls_acceptor.clone() => {
                    self.connection.write_reply("220 Ready to start TLS").await?;
                    return Ok(Ending::StartTls(tls_acceptor));
                }
                Ok(Request::Quit) => {
                    self.connection.write_reply("221 Closing the connection").await?;
                    return Ok(Ending::Quit);
                }
                Ok(_) | Err(smtp_proto::Error::UnknownCommand) => "502 Command not implemented",
                Err(_) => "501 Syntax error",
            };
            self.connection.write_reply(reply).await?;
        }
    }

    fn list_extensions(&self) -> Vec<String> {
        let mut extensions = vec![format!("SIZE {MAX_MESSAGE_BYTES}"), "8BITMIME".to_owned()];
        if self.tls_acceptor.is_some() {
            extensions.push("STARTTLS".to_owned());
        }
        extensions
    }

    fn accept_greeting(&mut self, extensions: &[String]) -> String {
        self.is_greeted = true;
        self.envelope = None;
        // A hyphen after the code marks every line but the last.
        let mut reply = String::new();
        let mut last_line = &self.state.config.inbound_mail_domain;
        for extension in extensions {
            reply += &format!("250-{last_line}\r\n");
            last_line = extension;
        }
        format!("{reply}250 {last_line}")
    }

    fn start_envelope(&mut self, from: MailFrom<Cow<str>>) -> &'static str {
        if !self.is_greeted || self.envelope.is_some() {
            return BAD_SEQUENCE;
        }
        if from.size > MAX_MESSAGE_BYTES {
            return TOO_LARGE;
        }
        self.envelope =
            Some(Envelope { sender: from.address.into_owned(), recipients: Vec::new() });
        OK
    }

    async fn add_recipient(&mut self, address: &str) -> &'static str {
        let Some(envelope) = &mut self.envelope else {
            return BAD_SEQUENCE;
        };
        if envelope.recipients.len() == MAX_RECIPIENT_COUNT {
            return "452 Too many recipients";
        }
        match service::find_recipient(self.state, address).await {
            Ok(Some(recipient)) => {
                envelope.recipients.push(recipient);
                OK
            }
            Ok(None) => "550 No such mailbox",
            Err(error) => {
                tracing::error!("cannot look up an SMTP recipient: {error}");
                TEMPORARY_FAILURE
            }
        }
    }

    async fn receive_message(&mut self) -> Result<&'static str> {
        let Some(envelope) = self.envelope.take_if(|envelope| !envelope.recipients.is_empty())
        else {
            return Ok(BAD_SEQUENCE);
        };
        let spool_file = NamedTempFile::new()?;
        let mut writer = BufWriter::new(File::from_std(spool_file.reopen()?));
        self.connection.write_reply("354 End with <CRLF>.<CRLF>").await?;
        if self.connection.read_message(&mut writer).await? > MAX_MESSAGE_BYTES {
            return Ok(TOO_LARGE);
        }

        let _permit = STORAGE_PERMITS.acquire().await;
        let content = tokio::fs::read(&spool_file).await?;
        match service::accept_message(self.state, &envelope, &content).await {
            Ok(()) => Ok(OK),
            Err(error) => {
                tracing::error!("cannot store an inbound message: {error:#}");
                Ok(TEMPORARY_FAILURE)
            }
        }
    }
}
