mod builder;
mod command;
mod failures;
mod words;
