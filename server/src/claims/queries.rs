use sqlx::{PgConnection, PgExecutor, Result, query, query_as, query_scalar};
use time::OffsetDateTime;
use uuid::Uuid;

use super::Claim;
use super::list::ClaimSummary;

#[derive(PartialEq)]
pub enum ClaimAccess {
    Owned,
    /// Owned, and paid for with a credit.
    Opened,
}

pub async fn insert_claim(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    address: &str,
    inbound_email: &str,
    now: OffsetDateTime,
) -> Result<Claim> {
    query_as!(
        Claim,
        "insert into claims (user_id, address, inbound_email, created_at)
         values ($1, $2, $3, $4) returning *",
        user_id,
        address,
        inbound_email,
        now,
    )
    .fetch_one(executor)
    .await
}

pub async fn find_claim(executor: impl PgExecutor<'_>, claim_id: Uuid) -> Result<Option<Claim>> {
    query_as!(Claim, "select * from claims where id = $1", claim_id).fetch_optional(executor).await
}

/// Authenticates and authorizes in one round trip, because nearly every request starts with this.
pub async fn find_accessible_claim(
    executor: impl PgExecutor<'_>,
    token_hash: &[u8],
    claim_id: Uuid,
    access: ClaimAccess,
) -> Result<Option<Claim>> {
    query_as!(
        Claim,
        "select * from claims
         where id = $2
           and user_id = (select user_id from sessions where token_hash = $1)
           and ($3 or exists (select from credit_spends where claim_id = $2))",
        token_hash,
        claim_id,
        access == ClaimAccess::Owned,
    )
    .fetch_optional(executor)
    .await
}

/// Every change to a claim or its children starts here. Returns `None` for a deleted claim.
pub async fn lock_claim(transaction: &mut PgConnection, claim_id: Uuid) -> Result<Option<Claim>> {
    query_as!(Claim, "select * from claims where id = $1 for no key update", claim_id)
        .fetch_optional(transaction)
        .await
}

/// Paid content depends on this, never on the claim's status.
pub async fn is_claim_opened(executor: impl PgExecutor<'_>, claim_id: Uuid) -> Result<bool> {
    query_scalar!(
        r#"select exists (select from credit_spends where claim_id = $1) as "exists!""#,
        claim_id
    )
    .fetch_one(executor)
    .await
}

pub async fn has_roof_profile(executor: impl PgExecutor<'_>, claim_id: Uuid) -> Result<bool> {
    query_scalar!(
        r#"select exists (select from roof_profiles where claim_id = $1) as "exists!""#,
        claim_id
    )
    .fetch_one(executor)
    .await
}

pub async fn list_claims(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> Result<Vec<ClaimSummary>> {
    query_as!(
        ClaimSummary,
        "select id, address, client_name, carrier_name, claim_number, baseline_document_id, status,
                finding_count, recoverable_total, ungranted_total, approved_total,
                collectible_total, has_unread_reply, has_due_followup, opened_at, next_reminder_at,
                job_completed_at, next_collection_reminder_at, created_at
         from claims where user_id = $1
         order by (has_unread_reply or has_due_followup
                   or next_collection_reminder_at is not null) desc,
                  created_at desc",
        user_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn update_details(executor: impl PgExecutor<'_>, claim: &Claim) -> Result<()> {
    query!(
        "update claims set address = $2, lat = $3, lng = $4, property_confirmed = $5,
                           client_name = $6, client_phone = $7, client_email = $8,
                           carrier_name = $9, claim_number = $10
         where id = $1",
        claim.id,
        claim.address,
        claim.lat,
        claim.lng,
        claim.property_confirmed,
        claim.client_name,
        claim.client_phone,
        claim.client_email,
        claim.carrier_name,
        claim.claim_number,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn update_status(executor: impl PgExecutor<'_>, claim: &Claim) -> Result<()> {
    query!(
        "update claims set status = $2, previous_status = $3, next_reminder_at = $4,
                           opened_at = $5, sent_at = $6, has_unread_reply = $7, has_due_followup = $8
         where id = $1",
        claim.id,
        claim.status,
        claim.previous_status,
        claim.next_reminder_at,
        claim.opened_at,
        claim.sent_at,
        claim.has_unread_reply,
        claim.has_due_followup,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_claim(executor: impl PgExecutor<'_>, claim_id: Uuid) -> Result<()> {
    query!("delete from claims where id = $1", claim_id).execute(executor).await?;
    Ok(())
}
