//! Development tooling: the stand-ins, demo data and control routes that the production binary
//! must not contain. The API tests use the same stand-ins.

pub mod api_client;
pub mod claim_client;
pub mod config;
pub mod demo;
pub mod fakes;
pub mod insurer_reply;
pub mod routes;
pub mod samples;
pub mod server_process;
