use sqlx::{PgConnection, PgPool, PgTransaction};
use supplement::{Finding, LineKind};
use uuid::Uuid;

use super::input::{CounterLineInput, apply_input};
use super::model::{Counter, CounterLine, CounterTotals, calculate_totals};
use super::queries;
use super::stored_line::StoredLine;
use crate::claims::{self, Claim};
use crate::error::{ApiError, ApiResult};
use crate::prices;

const MAX_MANUAL_LINE_COUNT: usize = 50;

/// Returns the lines in display order, the excluded ones too.
pub async fn list_lines(
    connection: &mut PgConnection,
    claim_id: Uuid,
) -> sqlx::Result<Vec<CounterLine>> {
    Ok(load_counter(connection, claim_id).await?.lines)
}

pub async fn load_counter(connection: &mut PgConnection, claim_id: Uuid) -> sqlx::Result<Counter> {
    Ok(build_counter(&queries::list_stored_lines(connection, claim_id).await?))
}

fn build_counter(stored_lines: &[StoredLine]) -> Counter {
    let listed_lines = stored_lines.iter().filter(|line| line.is_listed());
    let mut lines: Vec<_> = listed_lines.map(StoredLine::to_counter_line).collect();
    lines.sort_by_key(|line| (line.rule.is_none(), line.kind != LineKind::Missing, line.rule));
    Counter { totals: calculate_totals(&lines), lines }
}

/// Merges an analysis into the lines of `claim`, which `transaction` has locked.
pub async fn store_findings(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    mut findings: Vec<Finding>,
) -> ApiResult<()> {
    let mut lines = queries::list_stored_lines(&mut *transaction, claim.id).await?;
    for line in &mut lines {
        let Some(old_finding) = &line.finding else { continue };
        let index = findings.iter().position(|finding| finding.key == old_finding.key);
        let old_line = line.clone();
        line.replace_finding(index.map(|index| findings.remove(index)));
        if *line != old_line {
            queries::upsert_line(&mut *transaction, claim.id, line).await?;
        }
    }
    for finding in findings {
        let line = StoredLine::new(Some(finding));
        queries::upsert_line(&mut *transaction, claim.id, &line).await?;
        lines.push(line);
    }
    Ok(store_totals(transaction, claim, build_counter(&lines).totals).await?)
}

pub async fn add_line(
    pool: &PgPool,
    claim_id: Uuid,
    input: CounterLineInput,
) -> ApiResult<Counter> {
    let counter = LockedCounter::begin_transaction(pool, claim_id).await?;
    if counter.lines.iter().filter(|line| line.finding.is_none()).count() >= MAX_MANUAL_LINE_COUNT {
        return Err(ApiError::Conflict("too_many_manual_lines"));
    }
    let mut line = StoredLine::new(None);
    apply_input(&mut line, input)?;
    counter.commit_line(&line).await
}

pub async fn update_line(
    pool: &PgPool,
    claim_id: Uuid,
    line_id: Uuid,
    input: CounterLineInput,
) -> ApiResult<Counter> {
    let mut counter = LockedCounter::begin_transaction(pool, claim_id).await?;
    let mut line = counter.find_line(line_id)?;
    let should_save_price = input.save_price;
    apply_input(&mut line, input)?;
    if should_save_price {
        let CounterLine { price_key, unit_price, .. } = line.to_counter_line();
        let key = price_key.ok_or(ApiError::Conflict("price_not_savable"))?;
        prices::upsert_price(&mut *counter.transaction, counter.claim.user_id, key, unit_price)
            .await?;
    }
    counter.commit_line(&line).await
}

pub async fn reset_line(pool: &PgPool, claim_id: Uuid, line_id: Uuid) -> ApiResult<Counter> {
    let counter = LockedCounter::begin_transaction(pool, claim_id).await?;
    let mut line = counter.find_line(line_id)?;
    if line.finding.is_none() {
        return Err(ApiError::Conflict("line_not_resettable"));
    }
    line.reset_edits();
    counter.commit_line(&line).await
}

pub async fn delete_line(pool: &PgPool, claim_id: Uuid, line_id: Uuid) -> ApiResult<Counter> {
    let mut counter = LockedCounter::begin_transaction(pool, claim_id).await?;
    if counter.find_line(line_id)?.finding.is_some() {
        return Err(ApiError::Conflict("line_not_manual"));
    }
    queries::delete_line(&mut *counter.transaction, line_id).await?;
    counter.commit_changes().await
}

/// A transaction that holds a claim's lock, and updates the claim's totals when it commits.
struct LockedCounter {
    transaction: PgTransaction<'static>,
    claim: Claim,
    lines: Vec<StoredLine>,
}

impl LockedCounter {
    async fn begin_transaction(pool: &PgPool, claim_id: Uuid) -> ApiResult<Self> {
        let (mut transaction, claim) = claims::begin_claim_transaction(pool, claim_id).await?;
        let lines = queries::list_stored_lines(&mut *transaction, claim_id).await?;
        Ok(Self { transaction, claim, lines })
    }

    fn find_line(&self, line_id: Uuid) -> ApiResult<StoredLine> {
        let line = self.lines.iter().find(|line| line.id == line_id && line.is_listed());
        line.cloned().ok_or(ApiError::NotFound)
    }

    async fn commit_line(mut self, line: &StoredLine) -> ApiResult<Counter> {
        queries::upsert_line(&mut *self.transaction, self.claim.id, line).await?;
        self.commit_changes().await
    }

    async fn commit_changes(mut self) -> ApiResult<Counter> {
        let counter = update_claim_totals(&mut self.transaction, &mut self.claim).await?;
        self.transaction.commit().await?;
        Ok(counter)
    }
}

pub async fn update_claim_totals(
    transaction: &mut PgConnection,
    claim: &mut Claim,
) -> ApiResult<Counter> {
    let counter = load_counter(transaction, claim.id).await?;
    store_totals(transaction, claim, counter.totals).await?;
    Ok(counter)
}

async fn store_totals(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    totals: CounterTotals,
) -> sqlx::Result<()> {
    claim.finding_count = totals.included_count;
    claim.recoverable_total = totals.recoverable_total;
    queries::update_claim_totals(transaction, claim).await
}
