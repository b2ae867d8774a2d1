use sqlx::{PgConnection, PgExecutor, Result, query, query_as};
use time::OffsetDateTime;
use uuid::Uuid;

use crate::adapters::PushDevice;
use crate::claims::Claim;

pub async fn lock_due_claims(
    transaction: &mut PgConnection,
    now: OffsetDateTime,
    limit: i64,
) -> Result<Vec<Claim>> {
    query_as!(
        Claim,
        "select * from claims where next_reminder_at <= $1 or next_collection_reminder_at <= $1
         limit $2 for no key update skip locked",
        now,
        limit,
    )
    .fetch_all(transaction)
    .await
}

pub async fn update_schedule(executor: impl PgExecutor<'_>, claim: &Claim) -> Result<()> {
    query!(
        "update claims set next_reminder_at = $2, next_collection_reminder_at = $3,
                           has_due_followup = $4
         where id = $1",
        claim.id,
        claim.next_reminder_at,
        claim.next_collection_reminder_at,
        claim.has_due_followup,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// A token moves to the session that registered it last, so that a shared phone gets one user's pushes.
pub async fn upsert_push_device(
    executor: impl PgExecutor<'_>,
    session_token_hash: &[u8],
    device: &PushDevice,
) -> Result<()> {
    query!(
        "insert into push_devices (token, environment, session_token_hash) values ($1, $2, $3)
         on conflict (token) do update set environment = $2, session_token_hash = $3",
        device.token,
        device.environment,
        session_token_hash,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_push_devices(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> Result<Vec<PushDevice>> {
    query_as!(
        PushDevice,
        "select token, environment from push_devices
         join sessions on token_hash = session_token_hash where user_id = $1",
        user_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn delete_push_device(executor: impl PgExecutor<'_>, token: &str) -> Result<()> {
    query!("delete from push_devices where token = $1", token).execute(executor).await?;
    Ok(())
}
