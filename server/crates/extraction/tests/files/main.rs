mod builder;
mod command;
mod failures;
mod images;
mod limits;
mod ocr;
mod runner;
mod words;
