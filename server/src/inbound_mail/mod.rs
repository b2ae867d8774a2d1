//! The SMTP server behind the claims' email addresses.

mod connection;
mod jobs;
mod listener;
mod parser;
mod queries;
mod service;
mod session;

pub use jobs::register_jobs;
pub use listener::SmtpServer;
pub use queries::delete_postmaster_mail;
pub use service::{Envelope, Recipient, accept_message};
