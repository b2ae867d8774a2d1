use estimate::{DocumentContent, MeasurementReport};
use sqlx::types::Json;
use sqlx::{PgExecutor, Result, query, query_as, query_scalar};
use time::OffsetDateTime;
use uuid::Uuid;

use crate::claims::Claim;
use crate::documents::model::{DocumentSource, OcrProgress, ParseStatus};
use crate::files::StoredFile;

pub struct DocumentRow {
    pub id: Uuid,
    pub claim_id: Uuid,
    pub source: DocumentSource,
    pub page_count: i32,
    pub parse_status: ParseStatus,
    pub ocr_progress: Option<Json<OcrProgress>>,
    pub content: Option<Json<DocumentContent>>,
    pub has_corrections: bool,
    pub are_lines_confirmed: bool,
    pub received_at: OffsetDateTime,
}

pub async fn insert_document(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    source: DocumentSource,
    sha256: &[u8],
    file_ids: &[Uuid],
    now: OffsetDateTime,
) -> Result<Uuid> {
    query_scalar!(
        "with document as (
             insert into documents (claim_id, source, sha256, received_at)
             values ($1, $2, $3, $5) returning id
         )
         insert into document_files (document_id, position, file_id)
         select document.id, file.position, file.id
         from document, unnest($4::uuid[]) with ordinality as file (id, position)
         returning document_id",
        claim_id,
        source,
        sha256,
        file_ids,
        now,
    )
    .fetch_one(executor)
    .await
}

pub async fn find_document(
    executor: impl PgExecutor<'_>,
    document_id: Uuid,
) -> Result<Option<DocumentRow>> {
    query_as!(
        DocumentRow,
        r#"select id, claim_id, source, page_count, parse_status, ocr_progress as "ocr_progress: _",
                  content as "content: _", has_corrections, are_lines_confirmed, received_at
           from documents where id = $1"#,
        document_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_latest_report(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
) -> Result<Option<MeasurementReport>> {
    let report = query_scalar!(
        r#"select content as "content!: Json<MeasurementReport>" from documents
           where claim_id = $1 and content ->> 'kind' = 'measurement_report'
           order by received_at desc limit 1"#,
        claim_id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(report.map(|report| report.0))
}

pub async fn find_duplicate_id(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    source: DocumentSource,
    sha256: &[u8],
) -> Result<Option<Uuid>> {
    query_scalar!(
        "select id from documents where claim_id = $1 and source = $2 and sha256 = $3",
        claim_id,
        source,
        sha256,
    )
    .fetch_optional(executor)
    .await
}

/// Oldest first. `kind` is a tag of [`DocumentContent`], or `None` for every document.
pub async fn list_document_ids(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    kind: Option<&str>,
) -> Result<Vec<Uuid>> {
    query_scalar!(
        "select id from documents
         where claim_id = $1 and ($2::text is null or content ->> 'kind' = $2)
         order by received_at, id",
        claim_id,
        kind,
    )
    .fetch_all(executor)
    .await
}

/// In page order.
pub async fn list_files(
    executor: impl PgExecutor<'_>,
    document_id: Uuid,
) -> Result<Vec<StoredFile>> {
    query_as!(
        StoredFile,
        "select id, name, file_type, size_bytes, sha256
         from document_files join files on id = file_id
         where document_id = $1 order by position",
        document_id,
    )
    .fetch_all(executor)
    .await
}

/// Returns whether the document had failed.
pub async fn reset_failed_document(
    executor: impl PgExecutor<'_>,
    document_id: Uuid,
) -> Result<bool> {
    let result = query!(
        "update documents set parse_status = 'pending', content = null
         where id = $1 and parse_status = 'failed'",
        document_id,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn update_ocr_progress(
    executor: impl PgExecutor<'_>,
    document_id: Uuid,
    progress: OcrProgress,
) -> Result<()> {
    query!(
        "update documents set ocr_progress = $2 where id = $1",
        document_id,
        Json(progress) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns whether the document was still pending.
pub async fn finish_pending_document(
    executor: impl PgExecutor<'_>,
    document_id: Uuid,
    status: ParseStatus,
    page_count: u32,
    content: Option<&DocumentContent>,
) -> Result<bool> {
    let result = query!(
        "update documents
         set parse_status = $2, page_count = $3, content = $4, ocr_progress = null
         where id = $1 and parse_status = 'pending'",
        document_id,
        status,
        page_count as i32,
        content.map(Json) as _,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// A confirmation covers the lines as they were, so a correction withdraws it.
pub async fn mark_corrected(executor: impl PgExecutor<'_>, document_id: Uuid) -> Result<()> {
    query!(
        "update documents set has_corrections = true, are_lines_confirmed = false where id = $1",
        document_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_document(executor: impl PgExecutor<'_>, document_id: Uuid) -> Result<()> {
    query!("delete from documents where id = $1", document_id).execute(executor).await?;
    Ok(())
}

pub async fn is_frozen(executor: impl PgExecutor<'_>, document_id: Uuid) -> Result<bool> {
    query_scalar!(
        r#"select exists (
               select from counter_revisions
               where baseline_document_id = $1 and state in ('sending', 'sent')
           ) as "exists!""#,
        document_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn update_baseline(executor: impl PgExecutor<'_>, claim: &Claim) -> Result<()> {
    query!(
        "update claims set baseline_document_id = $2, carrier_name = $3, claim_number = $4
         where id = $1",
        claim.id,
        claim.baseline_document_id,
        claim.carrier_name,
        claim.claim_number,
    )
    .execute(executor)
    .await?;
    Ok(())
}
