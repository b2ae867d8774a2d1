use sqlx::types::Json;
use sqlx::{PgExecutor, Result, query};
use supplement::Finding;
use time::OffsetDateTime;
use uuid::Uuid;

use super::stored_line::{LineEdits, StoredLine};
use crate::claims::Claim;

pub async fn list_stored_lines(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
) -> Result<Vec<StoredLine>> {
    query!(
        r#"select id, finding as "finding: Json<Finding>", edits as "edits: Json<LineEdits>",
                  is_obsolete, needs_review
           from counter_lines where claim_id = $1 order by sequence_number"#,
        claim_id
    )
    .map(|row| StoredLine {
        id: row.id,
        finding: row.finding.map(|finding| finding.0),
        edits: row.edits.0,
        is_obsolete: row.is_obsolete,
        needs_review: row.needs_review,
    })
    .fetch_all(executor)
    .await
}

pub async fn upsert_line(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    line: &StoredLine,
) -> Result<()> {
    query!(
        "insert into counter_lines (id, claim_id, finding, edits, is_obsolete, needs_review)
         values ($1, $2, $3, $4, $5, $6)
         on conflict (id) do update set finding = $3, edits = $4, is_obsolete = $5, needs_review = $6",
        line.id,
        claim_id,
        line.finding.as_ref().map(Json) as _,
        Json(&line.edits) as _,
        line.is_obsolete,
        line.needs_review,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_line(executor: impl PgExecutor<'_>, line_id: Uuid) -> Result<()> {
    query!("delete from counter_lines where id = $1", line_id).execute(executor).await?;
    Ok(())
}

pub async fn update_claim_totals(executor: impl PgExecutor<'_>, claim: &Claim) -> Result<()> {
    query!(
        "update claims set finding_count = $2, recoverable_total = $3 where id = $1",
        claim.id,
        claim.finding_count,
        claim.recoverable_total,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn insert_credit_spend(
    executor: impl PgExecutor<'_>,
    claim: &Claim,
    now: OffsetDateTime,
) -> Result<()> {
    query!(
        "insert into credit_spends (user_id, claim_id, created_at) values ($1, $2, $3)",
        claim.user_id,
        claim.id,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}
