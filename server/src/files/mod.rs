//! Stored PDFs and images: a row in PostgreSQL and an object in the object store.

mod file_type;
mod jobs;
mod queries;
mod routes;
mod service;
mod storage;

pub use file_type::FileType;
pub use jobs::register_jobs;
pub use queries::{StoredFile, list_unattached_file_ids};
pub use routes::{configure, create_multipart_config, store_upload};
pub use service::{MAX_FILE_BYTES, delete_unattached_files, get_owned_file, store_file};
pub use storage::{create_object_store, read_file};
