//! Sample documents with invented people.
