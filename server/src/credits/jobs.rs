use futures_util::{StreamExt, stream};
use graphile_worker::{Cron, IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::{self, PendingPurchase};
use super::{purchases, refunds};
use crate::adapters::PurchaseProvider;
use crate::jobs::{enqueue_job, get_job_state};
use crate::state::AppState;

/// The attempts span more than the 3 days after which Google refunds an unconsumed purchase.
const MAX_PLAY_ATTEMPTS: i16 = 25;
const POLL_CONCURRENCY: usize = 4;

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    // A failed poll needs no retry, because the next one covers the same purchases.
    let pending_schedule = Cron::every_minute::<PollPendingPurchases>().max_attempts(1);
    let voided_schedule =
        Cron::hourly_at::<PollVoidedPurchases>(0).expect("minute 0 is valid").max_attempts(1);
    options
        .define_job::<ConsumePlayPurchase>()
        .define_job::<FetchPlayPrice>()
        .define_job::<PollPendingPurchases>()
        .define_job::<PollVoidedPurchases>()
        .with_cron(pending_schedule)
        .with_cron(voided_schedule)
}

pub(super) async fn enqueue_play_jobs(
    state: &AppState,
    transaction: &mut PgConnection,
    purchase_id: Uuid,
) -> anyhow::Result<()> {
    enqueue_job(state, transaction, ConsumePlayPurchase { purchase_id }, MAX_PLAY_ATTEMPTS).await?;
    enqueue_job(state, transaction, FetchPlayPrice { purchase_id }, MAX_PLAY_ATTEMPTS).await
}

#[derive(Serialize, Deserialize)]
struct ConsumePlayPurchase {
    purchase_id: Uuid,
}

impl TaskHandler for ConsumePlayPurchase {
    const IDENTIFIER: &'static str = "consume_play_purchase";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_job_state(&context);
        let receipt = queries::get_play_receipt(&state.pool, self.purchase_id).await?;
        state.receipt_verifier.consume_play_purchase(&receipt).await?;
        anyhow::Ok(())
    }
}

/// Google reports a price only with the order, which is a separate request.
#[derive(Serialize, Deserialize)]
struct FetchPlayPrice {
    purchase_id: Uuid,
}

impl TaskHandler for FetchPlayPrice {
    const IDENTIFIER: &'static str = "fetch_play_price";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_job_state(&context);
        let receipt = queries::get_play_receipt(&state.pool, self.purchase_id).await?;
        if let Some(price) = state.receipt_verifier.fetch_play_price(&receipt).await? {
            queries::set_price(&state.pool, self.purchase_id, &price).await?;
        }
        anyhow::Ok(())
    }
}

#[derive(Serialize, Deserialize)]
pub struct PollPendingPurchases;

impl TaskHandler for PollPendingPurchases {
    const IDENTIFIER: &'static str = "poll_pending_purchases";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_job_state(&context);
        let due_purchases = queries::take_due_purchases(&state.pool, state.clock.now()).await?;
        stream::iter(due_purchases)
            .for_each_concurrent(POLL_CONCURRENCY, |purchase| poll_purchase(state, purchase))
            .await;
        anyhow::Ok(())
    }
}

/// Logs an error instead of returning it, so that one purchase cannot block the others.
async fn poll_purchase(state: &AppState, purchase: PendingPurchase) {
    if let Err(error) = purchases::submit_receipt(state, purchase.user_id, &purchase.receipt).await
    {
        tracing::warn!(purchase_id = %purchase.id, %error, "pending purchase is not granted");
    }
}

#[derive(Serialize, Deserialize)]
pub struct PollVoidedPurchases;

impl TaskHandler for PollVoidedPurchases {
    const IDENTIFIER: &'static str = "poll_voided_purchases";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let state = get_job_state(&context);
        let provider = PurchaseProvider::GooglePlay;
        for provider_ref in state.receipt_verifier.list_voided_play_purchases().await? {
            refunds::refund_purchase(state, provider, &provider_ref, Decimal::ONE).await?;
        }
        anyhow::Ok(())
    }
}
