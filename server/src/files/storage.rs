use std::sync::Arc;

use anyhow::Context;
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::{ObjectStore, ObjectStoreExt};
use uuid::Uuid;

use crate::config::Config;
use crate::state::AppState;

pub fn create_object_store(config: &Config) -> anyhow::Result<Arc<dyn ObjectStore>> {
    if let Some(bucket) = &config.s3_bucket {
        return Ok(Arc::new(AmazonS3Builder::from_env().with_bucket_name(bucket).build()?));
    }
    let directory = &config.storage_directory;
    std::fs::create_dir_all(directory)
        .with_context(|| format!("cannot create STORAGE_DIRECTORY={}", directory.display()))?;
    Ok(Arc::new(LocalFileSystem::new_with_prefix(directory)?.with_fsync(true)))
}

pub fn get_object_path(file_id: Uuid) -> Path {
    Path::from(file_id.to_string())
}

pub async fn read_file(state: &AppState, file_id: Uuid) -> anyhow::Result<Vec<u8>> {
    let object = state.object_store.get(&get_object_path(file_id)).await?;
    Ok(object.bytes().await?.into())
}
