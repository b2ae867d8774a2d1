use sqlx::{PgExecutor, Result, query, query_scalar};
use supplement::{Grant, LocalizedText};
use uuid::Uuid;

use super::ComparedLine;
use crate::claims::Claim;
use crate::revisions::Revision;

pub async fn list_compared_lines(
    executor: impl PgExecutor<'_>,
    revision_id: Uuid,
) -> Result<Vec<ComparedLine>> {
    query!(
        r#"select lines.*, grants.quantity as "granted_quantity?", amount as "amount?",
                  is_complete as "is_complete?"
           from revision_lines lines left join line_grants grants on revision_line_id = lines.id
           where revision_id = $1 order by line_number"#,
        revision_id,
    )
    .map(|row| ComparedLine {
        id: row.id,
        counter_line_id: row.counter_line_id,
        finding_key: row.finding_key,
        description: LocalizedText { en: row.description_en, es: row.description_es },
        quantity: row.quantity,
        unit: row.unit,
        unit_price: row.unit_price,
        total: row.total,
        payable_on_completion: row.payable_on_completion,
        grant: match (row.granted_quantity, row.amount, row.is_complete) {
            (Some(quantity), Some(amount), Some(is_complete)) => {
                Some(Grant { quantity, amount, is_complete }.into())
            }
            _ => None,
        },
    })
    .fetch_all(executor)
    .await
}

/// A computed grant does not replace a manual one.
pub async fn upsert_grant(
    executor: impl PgExecutor<'_>,
    line_id: Uuid,
    grant: Grant,
    is_manual: bool,
) -> Result<()> {
    query!(
        "insert into line_grants (revision_line_id, quantity, amount, is_complete, is_manual)
         values ($1, $2, $3, $4, $5)
         on conflict (revision_line_id) do update
         set quantity = $2, amount = $3, is_complete = $4, is_manual = $5
         where $5 or not line_grants.is_manual",
        line_id,
        grant.quantity,
        grant.amount,
        grant.is_complete,
        is_manual,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_computed_grants(
    executor: impl PgExecutor<'_>,
    revision_id: Uuid,
) -> Result<()> {
    query!(
        "delete from line_grants using revision_lines
         where revision_line_id = revision_lines.id and revision_id = $1 and not is_manual",
        revision_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn is_superseded(executor: impl PgExecutor<'_>, revision_id: Uuid) -> Result<bool> {
    query_scalar!(
        r#"select exists (select from superseded_revisions where revision_id = $1) as "exists!""#,
        revision_id
    )
    .fetch_one(executor)
    .await
}

pub async fn mark_superseded(executor: impl PgExecutor<'_>, revision_id: Uuid) -> Result<()> {
    query!("insert into superseded_revisions (revision_id) values ($1)", revision_id)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn update_claim_totals(executor: impl PgExecutor<'_>, claim: &Claim) -> Result<()> {
    query!(
        "update claims set ungranted_total = $2, approved_total = $3 where id = $1",
        claim.id,
        claim.ungranted_total,
        claim.approved_total,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns the documents that arrived after `revision` was sent, newest first. Omits those with
/// the bytes of a baseline, whose corrected lines no longer equal those of its copy.
pub async fn list_later_document_ids(
    executor: impl PgExecutor<'_>,
    revision: &Revision,
) -> Result<Vec<Uuid>> {
    query_scalar!(
        "select id from documents
         where claim_id = $1 and received_at > $2 and sha256 not in (
             select sha256 from counter_revisions revisions
             join documents baselines on baselines.id = baseline_document_id
             where revisions.claim_id = $1 and state = 'sent'
         )
         order by received_at desc",
        revision.claim_id,
        revision.sent_at,
    )
    .fetch_all(executor)
    .await
}

/// Returns the estimates that the claim's sent counters rest on.
pub async fn list_baseline_ids(executor: impl PgExecutor<'_>, claim_id: Uuid) -> Result<Vec<Uuid>> {
    query_scalar!(
        r#"select distinct baseline_document_id as "id!" from counter_revisions
           where claim_id = $1 and state = 'sent' and baseline_document_id is not null"#,
        claim_id,
    )
    .fetch_all(executor)
    .await
}

/// Whether the contractor marked a sent line as granted, wholly or in part.
pub async fn has_manual_grant(executor: impl PgExecutor<'_>, claim_id: Uuid) -> Result<bool> {
    query_scalar!(
        r#"select exists (
               select from line_grants
               join revision_lines on revision_lines.id = revision_line_id
               join counter_revisions on counter_revisions.id = revision_id
               where claim_id = $1 and is_manual and amount > 0
           ) as "exists!""#,
        claim_id,
    )
    .fetch_one(executor)
    .await
}
