// Lets Clippy's `allow-unwrap-in-tests` apply to the helper functions too.
#![cfg(test)]

mod builders;
mod catalog;
mod charges;
mod comparison;
mod components;
mod covering;
mod edits;
mod matching;
mod money;
mod prefill;
mod prices;
mod text;
mod underlayment;
mod validation;
mod wording;
