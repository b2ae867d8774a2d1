use sqlx::{PgConnection, PgExecutor, Result, query, query_as};
use time::OffsetDateTime;
use uuid::Uuid;

use super::Revision;
use crate::claims::Claim;
use crate::counters::CounterLine;

pub async fn insert_revision(executor: impl PgExecutor<'_>, revision: &Revision) -> Result<()> {
    query!(
        "insert into counter_revisions (
             id, claim_id, sequence_number, idempotency_key, number, language, pdf_file_id, total,
             recipient, message_id, subject, body, baseline_document_id, roof_section, created_at,
             state, request_count, requested_at)
         values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18)",
        revision.id,
        revision.claim_id,
        revision.sequence_number,
        revision.idempotency_key,
        revision.number,
        revision.language,
        revision.pdf_file_id,
        revision.total,
        revision.recipient,
        revision.message_id,
        revision.subject,
        revision.body,
        revision.baseline_document_id,
        revision.roof_section.as_deref(),
        revision.created_at,
        revision.state,
        revision.request_count,
        revision.requested_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn update_delivery(executor: impl PgExecutor<'_>, revision: &Revision) -> Result<()> {
    query!(
        "update counter_revisions
         set state = $2, request_count = $3, requested_at = $4, failure_reason = $5,
             failure_detail = $6, sent_at = $7, previous_status = $8, previous_reminder_at = $9
         where id = $1",
        revision.id,
        revision.state,
        revision.request_count,
        revision.requested_at,
        revision.failure_reason,
        revision.failure_detail,
        revision.sent_at,
        revision.previous_status,
        revision.previous_reminder_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn insert_revision_lines(
    transaction: &mut PgConnection,
    revision_id: Uuid,
    lines: &[CounterLine],
) -> Result<()> {
    for (line_number, line) in (1..).zip(lines) {
        query!(
            "insert into revision_lines (
                 revision_id, line_number, counter_line_id, finding_key, rule, description_en,
                 description_es, quantity, unit, unit_price, total, payable_on_completion)
             values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)",
            revision_id,
            line_number,
            line.id,
            line.finding_key,
            line.rule as _,
            line.description.en,
            line.description.es,
            line.quantity,
            line.unit.to_string(),
            line.unit_price,
            line.total,
            line.payable_on_completion,
        )
        .execute(&mut *transaction)
        .await?;
    }
    Ok(())
}

pub async fn find_revision(
    executor: impl PgExecutor<'_>,
    revision_id: Uuid,
) -> Result<Option<Revision>> {
    query_as!(Revision, "select * from counter_revisions where id = $1", revision_id)
        .fetch_optional(executor)
        .await
}

/// Returns the revisions in every state, newest first.
pub async fn list_revisions(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
) -> Result<Vec<Revision>> {
    query_as!(
        Revision,
        "select * from counter_revisions where claim_id = $1 order by sequence_number desc",
        claim_id
    )
    .fetch_all(executor)
    .await
}

/// Returns the latest revision that was mailed without a bounce, or marked as sent.
pub async fn find_latest_sent(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
) -> Result<Option<Revision>> {
    query_as!(
        Revision,
        "select * from counter_revisions where claim_id = $1 and state = 'sent'
         order by sequence_number desc limit 1",
        claim_id
    )
    .fetch_optional(executor)
    .await
}

pub struct SendCounts {
    pub claim_count: i64,
    pub user_count: i64,
}

/// Counts the mail requests after `since`, retries included, of `claim` and of its owner.
pub async fn count_mail_requests(
    executor: impl PgExecutor<'_>,
    claim: &Claim,
    since: OffsetDateTime,
) -> Result<SendCounts> {
    query_as!(
        SendCounts,
        r#"select coalesce(sum(request_count) filter (where claim_id = $1), 0) as "claim_count!",
                  coalesce(sum(request_count), 0) as "user_count!"
           from counter_revisions join claims on claims.id = claim_id
           where user_id = $2 and recipient is not null and requested_at > $3"#,
        claim.id,
        claim.user_id,
        since,
    )
    .fetch_one(executor)
    .await
}
