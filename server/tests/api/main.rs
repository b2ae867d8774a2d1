//! API tests: each runs the real HTTP server on its own PostgreSQL database.

// Test helpers unwrap too, and `allow-unwrap-in-tests` covers only `#[test]` functions.
#![allow(clippy::unwrap_used)]

mod access;
mod accounts;
mod addresses;
mod analysis;
mod auth;
mod claims;
mod cleanup;
mod client_links;
mod collections;
mod comparisons;
mod counter_pdf;
mod counters;
mod credits;
mod documents;
mod errors;
mod files;
mod followups;
mod inbound_mail;
mod notifier;
mod photos;
mod prices;
mod reminders;
mod revisions;
mod roof_profiles;
mod startup;
mod test_app;
mod timeline;
