use sqlx::{PgConnection, PgExecutor, Result, query, query_as, query_scalar};
use supplement::Language;
use time::OffsetDateTime;
use uuid::Uuid;

use super::User;

pub async fn find_or_create_user(
    transaction: &mut PgConnection,
    email: &str,
    language: Language,
    now: OffsetDateTime,
) -> Result<User> {
    // `do nothing` would return no row for an existing user.
    query_as!(
        User,
        "insert into users (email, language, created_at) values ($1, $2, $3)
         on conflict (email) do update set email = excluded.email returning *",
        email,
        language,
        now,
    )
    .fetch_one(transaction)
    .await
}

pub async fn get_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> Result<User> {
    query_as!(User, "select * from users where id = $1", user_id).fetch_one(executor).await
}

/// A transaction that locks a user and a claim locks the user first.
pub async fn lock_user(transaction: &mut PgConnection, user_id: Uuid) -> Result<User> {
    query_as!(User, "select * from users where id = $1 for no key update", user_id)
        .fetch_one(transaction)
        .await
}

pub async fn update_settings(executor: impl PgExecutor<'_>, user: &User) -> Result<()> {
    query!(
        "update users set company_name = $2, company_phone = $3, license_number = $4,
                          language = $5, followup_days = $6
         where id = $1",
        user.id,
        user.company_name,
        user.company_phone,
        user.license_number,
        user.language,
        user.followup_days,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// A negative `credit_count` deducts, and fails if the balance would fall below 0.
pub async fn add_credits(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    credit_count: i32,
) -> Result<()> {
    query!(
        "update users set credit_balance = credit_balance + $2 where id = $1",
        user_id,
        credit_count
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn is_user_registered(executor: impl PgExecutor<'_>, user_id: Uuid) -> Result<bool> {
    query_scalar!(r#"select exists (select from users where id = $1) as "exists!""#, user_id)
        .fetch_one(executor)
        .await
}

pub async fn update_logo(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    file_id: Option<Uuid>,
) -> Result<()> {
    query!("update users set logo_file_id = $2 where id = $1", user_id, file_id)
        .execute(executor)
        .await?;
    Ok(())
}

/// Unlike [`lock_user`], also blocks the insertion of rows that reference the user.
pub async fn lock_user_exclusively(transaction: &mut PgConnection, user_id: Uuid) -> Result<()> {
    query!("select from users where id = $1 for update", user_id).execute(transaction).await?;
    Ok(())
}

pub async fn list_file_ids(executor: impl PgExecutor<'_>, user_id: Uuid) -> Result<Vec<Uuid>> {
    query_scalar!("select id from files where user_id = $1", user_id).fetch_all(executor).await
}

pub async fn delete_claims(executor: impl PgExecutor<'_>, user_id: Uuid) -> Result<()> {
    query!("delete from claims where user_id = $1", user_id).execute(executor).await?;
    Ok(())
}

pub async fn delete_sign_in_codes(executor: impl PgExecutor<'_>, email: &str) -> Result<()> {
    query!("delete from sign_in_codes where email = $1", email).execute(executor).await?;
    Ok(())
}

pub async fn delete_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> Result<()> {
    query!("delete from users where id = $1", user_id).execute(executor).await?;
    Ok(())
}
