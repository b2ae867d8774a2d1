use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use time::{Duration, OffsetDateTime};

use super::delivery::DeliverReminder;
use super::queries;
use crate::claims::{self, Claim};
use crate::collections::{self, Collection};
use crate::jobs::{enqueue_job, get_job_state};
use crate::state::AppState;
use crate::timeline::{self, EventDetails};

const CLAIMS_PER_TRANSACTION: i64 = 100;

#[derive(Serialize, Deserialize)]
pub(super) struct FireDueReminders;

impl TaskHandler for FireDueReminders {
    const IDENTIFIER: &'static str = "fire_due_reminders";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        fire_due_reminders(get_job_state(&context)).await
    }
}

/// Concurrent calls, from any instance, fire each reminder once: each skips the others' locked claims.
pub async fn fire_due_reminders(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    loop {
        let mut transaction = state.pool.begin().await?;
        let claims =
            queries::lock_due_claims(&mut transaction, now, CLAIMS_PER_TRANSACTION).await?;
        if claims.is_empty() {
            return Ok(());
        }
        for claim in claims {
            fire_claim_reminders(state, &mut transaction, claim, now).await?;
        }
        transaction.commit().await?;
    }
}

async fn fire_claim_reminders(
    state: &AppState,
    transaction: &mut PgConnection,
    mut claim: Claim,
    now: OffsetDateTime,
) -> anyhow::Result<()> {
    let interval = claims::get_reminder_interval(transaction, &claim).await?;
    if let Some(due_at) = claim.next_reminder_at.filter(|&due_at| due_at <= now) {
        claim.next_reminder_at = Some(advance_past(due_at, interval, now));
        claim.has_due_followup = true;
        record_reminder(state, transaction, &claim, due_at, None).await?;
    }
    if let Some(due_at) = claim.next_collection_reminder_at.filter(|&due_at| due_at <= now) {
        claim.next_collection_reminder_at = Some(advance_past(due_at, interval, now));
        let collection = collections::build_collection(transaction, &claim).await?;
        record_reminder(state, transaction, &claim, due_at, Some(collection)).await?;
    }
    Ok(queries::update_schedule(transaction, &claim).await?)
}

async fn record_reminder(
    state: &AppState,
    transaction: &mut PgConnection,
    claim: &Claim,
    due_at: OffsetDateTime,
    collection: Option<Collection>,
) -> anyhow::Result<()> {
    let job = DeliverReminder { claim_id: claim.id, is_collection: collection.is_some(), due_at };
    enqueue_job(state, transaction, job, DeliverReminder::MAX_ATTEMPTS).await?;
    let details = EventDetails::Reminder { collection };
    Ok(timeline::record_event(transaction, claim.id, details, state.clock.now()).await?)
}

/// Advances by whole intervals, so that downtime neither repeats a reminder nor shifts its hour.
fn advance_past(due_at: OffsetDateTime, interval: Duration, now: OffsetDateTime) -> OffsetDateTime {
    let mut next_due_at = due_at;
    while next_due_at <= now {
        next_due_at += interval;
    }
    next_due_at
}
