mod messages;
mod protocol;

use std::net::SocketAddr;

use eavemark_server::inbound_mail::SmtpServer;
use lettre::address::Envelope;
use lettre::{AsyncSmtpTransport, AsyncTransport, Tokio1Executor};
use tokio_util::sync::CancellationToken;

use crate::test_app::TestApp;

const ADJUSTER: &str = "adjuster@loneprairie.example";

type Transport = AsyncSmtpTransport<Tokio1Executor>;

impl TestApp {
    async fn start_smtp_server(&self) -> SocketAddr {
        let server = SmtpServer::bind(self.state.clone()).await.unwrap();
        let address = server.local_address().unwrap();
        tokio::spawn(server.run(CancellationToken::new()));
        address
    }

    async fn get_inbound_email(&self, claim_id: &str) -> String {
        self.get_claim(claim_id).await["inbound_email"].as_str().unwrap().to_owned()
    }

    /// `sender` is `None` for a bounce.
    async fn build_envelope(&self, claim_id: &str, sender: Option<&str>) -> Envelope {
        let recipient = self.get_inbound_email(claim_id).await.parse().unwrap();
        Envelope::new(sender.map(|sender| sender.parse().unwrap()), vec![recipient]).unwrap()
    }

    /// Delivers `message` to the claim's address over SMTP, and runs the jobs.
    async fn deliver_mail(&self, claim_id: &str, sender: Option<&str>, message: &str) {
        let port = self.start_smtp_server().await.port();
        let transport: Transport = Transport::builder_dangerous("127.0.0.1").port(port).build();
        let envelope = self.build_envelope(claim_id, sender).await;
        transport.send_raw(&envelope, message.replace('\n', "\r\n").as_bytes()).await.unwrap();
        self.run_jobs().await;
    }
}
