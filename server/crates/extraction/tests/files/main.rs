mod builder;
mod command;
mod failures;
mod images;
mod ocr;
mod words;
