use serde::Serialize;
use sqlx::{PgExecutor, Result, query, query_as, query_scalar};
use time::OffsetDateTime;
use utoipa::ToSchema;
use uuid::Uuid;

use super::FileType;

#[derive(Serialize, ToSchema)]
pub struct StoredFile {
    pub id: Uuid,
    /// For display only.
    #[schema(required)]
    pub name: Option<String>,
    pub file_type: FileType,
    pub size_bytes: i32,
    #[serde(skip)]
    pub sha256: Vec<u8>,
}

pub async fn insert_file(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    file: &StoredFile,
    now: OffsetDateTime,
) -> Result<()> {
    query!(
        "insert into files (id, user_id, name, file_type, size_bytes, sha256, created_at)
         values ($1, $2, $3, $4, $5, $6, $7)",
        file.id,
        user_id,
        file.name,
        file.file_type,
        file.size_bytes,
        file.sha256,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn find_file(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    file_id: Uuid,
) -> Result<Option<StoredFile>> {
    query_as!(
        StoredFile,
        "select id, name, file_type, size_bytes, sha256 from files where id = $1 and user_id = $2",
        file_id,
        user_id,
    )
    .fetch_optional(executor)
    .await
}

/// Returns the ids of the deleted rows. Checks the same columns as [`list_unattached_file_ids`].
pub async fn delete_unattached_files(
    executor: impl PgExecutor<'_>,
    file_ids: &[Uuid],
) -> Result<Vec<Uuid>> {
    query_scalar!(
        "delete from files
         where id = any($1)
           and not exists (select from document_files where file_id = files.id)
           and not exists (select from photos where file_id = files.id)
           and not exists (select from counter_revisions where pdf_file_id = files.id)
           and not exists (select from users where logo_file_id = files.id)
         returning id",
        file_ids,
    )
    .fetch_all(executor)
    .await
}

/// Must name every column that references `files`. A test compares it with the schema.
pub async fn list_unattached_file_ids(
    executor: impl PgExecutor<'_>,
    cutoff: OffsetDateTime,
) -> Result<Vec<Uuid>> {
    query_scalar!(
        r#"select id as "id!" from files where created_at < $1
           except select file_id from document_files
           except select file_id from photos
           except select pdf_file_id from counter_revisions
           except select logo_file_id from users"#,
        cutoff,
    )
    .fetch_all(executor)
    .await
}
