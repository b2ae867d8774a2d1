use sqlx::{PgExecutor, Result, query_scalar};
use uuid::Uuid;

pub async fn has_pending_document(executor: impl PgExecutor<'_>, claim_id: Uuid) -> Result<bool> {
    query_scalar!(
        r#"select exists (
               select from documents where claim_id = $1 and parse_status = 'pending'
           ) as "exists!""#,
        claim_id
    )
    .fetch_one(executor)
    .await
}
