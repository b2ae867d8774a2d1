use sqlx::{PgConnection, PgExecutor, Result, query, query_as, query_scalar};
use time::OffsetDateTime;
use uuid::Uuid;

pub struct SignInCode {
    pub id: i64,
    pub code_hash: Option<Vec<u8>>,
    pub attempt_count: i32,
    pub is_used: bool,
    pub created_at: OffsetDateTime,
}

pub struct CodeCounts {
    pub for_email: i64,
    pub for_ip_address: i64,
}

/// Serializes concurrent code requests for `email`, so that each counts the earlier ones.
pub async fn lock_email(transaction: &mut PgConnection, email: &str) -> Result<()> {
    query!("select from pg_advisory_xact_lock(hashtextextended($1, 0))", email)
        .execute(transaction)
        .await?;
    Ok(())
}

pub async fn delete_codes_before(
    executor: impl PgExecutor<'_>,
    cutoff: OffsetDateTime,
) -> Result<()> {
    query!("delete from sign_in_codes where created_at < $1", cutoff).execute(executor).await?;
    Ok(())
}

pub async fn count_codes(
    executor: impl PgExecutor<'_>,
    email: &str,
    ip_address: &str,
) -> Result<CodeCounts> {
    query_as!(
        CodeCounts,
        r#"select count(*) filter (where email = $1) as "for_email!",
                  count(*) filter (where ip_address = $2) as "for_ip_address!"
           from sign_in_codes where email = $1 or ip_address = $2"#,
        email,
        ip_address,
    )
    .fetch_one(executor)
    .await
}

pub async fn insert_code(
    executor: impl PgExecutor<'_>,
    email: &str,
    ip_address: &str,
    now: OffsetDateTime,
) -> Result<i64> {
    query_scalar!(
        "insert into sign_in_codes (email, ip_address, created_at)
         values ($1, $2, $3) returning id",
        email,
        ip_address,
        now,
    )
    .fetch_one(executor)
    .await
}

/// Returns the code's email address, or `None` if the code has been deleted.
pub async fn set_code_hash(
    executor: impl PgExecutor<'_>,
    code_id: i64,
    code_hash: &[u8],
) -> Result<Option<String>> {
    query_scalar!(
        "update sign_in_codes set code_hash = $2 where id = $1 returning email",
        code_id,
        code_hash
    )
    .fetch_optional(executor)
    .await
}

pub async fn lock_latest_code(
    transaction: &mut PgConnection,
    email: &str,
) -> Result<Option<SignInCode>> {
    query_as!(
        SignInCode,
        "select id, code_hash, attempt_count, is_used, created_at from sign_in_codes
         where email = $1 order by id desc limit 1 for update",
        email,
    )
    .fetch_optional(transaction)
    .await
}

pub async fn record_attempt(
    executor: impl PgExecutor<'_>,
    code_id: i64,
    is_correct: bool,
) -> Result<()> {
    query!(
        "update sign_in_codes set attempt_count = attempt_count + 1, is_used = $2 where id = $1",
        code_id,
        is_correct,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn insert_session(
    executor: impl PgExecutor<'_>,
    token_hash: &[u8],
    user_id: Uuid,
    now: OffsetDateTime,
) -> Result<()> {
    query!(
        "insert into sessions (token_hash, user_id, created_at) values ($1, $2, $3)",
        token_hash,
        user_id,
        now
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn find_session_user_id(
    executor: impl PgExecutor<'_>,
    token_hash: &[u8],
) -> Result<Option<Uuid>> {
    query_scalar!("select user_id from sessions where token_hash = $1", token_hash)
        .fetch_optional(executor)
        .await
}

pub async fn delete_session(executor: impl PgExecutor<'_>, token_hash: &[u8]) -> Result<()> {
    query!("delete from sessions where token_hash = $1", token_hash).execute(executor).await?;
    Ok(())
}
