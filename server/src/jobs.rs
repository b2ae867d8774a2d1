//! The PostgreSQL job queue. Every side effect is an idempotent job, enqueued in the transaction
//! that causes it.

use std::time::Duration;

use graphile_worker::{
    JobSpec, LocalQueueConfig, RefetchDelayConfig, TaskHandler, WorkerContext, WorkerOptions,
    WorkerUtils,
};
use sqlx::{PgConnection, PgPool};
use tokio_util::sync::CancellationToken;

use crate::state::AppState;
use crate::{
    auth, cleanup, client_links, credits, documents, files, followups, inbound_mail, reminders,
    revisions,
};

const SCHEMA: &str = "graphile_worker";
const GENERAL_CONCURRENCY: usize = 8;
const IDLE_POLL_INTERVAL: Duration = Duration::from_millis(250);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
/// The jobs of a worker without a heartbeat for this long are retried elsewhere.
const HEARTBEAT_TIMEOUT: Duration = Duration::from_secs(20);
const RESTART_DELAY: Duration = Duration::from_secs(1);

pub fn register_general_jobs(options: WorkerOptions) -> WorkerOptions {
    [
        auth::register_jobs,
        cleanup::register_jobs,
        client_links::register_jobs,
        credits::register_jobs,
        documents::register_jobs,
        files::register_jobs,
        followups::register_jobs,
        inbound_mail::register_jobs,
        reminders::register_jobs,
        revisions::register_jobs,
    ]
    .iter()
    .fold(options, |options, register_jobs| register_jobs(options))
}

pub fn create_queue_client(pool: &PgPool) -> WorkerUtils {
    WorkerUtils::new(pool, SCHEMA)
}

/// Attempts are e^attempt seconds apart: 5 span 1.5 minutes, and 10 span 3.5 hours.
pub async fn enqueue_job(
    state: &AppState,
    transaction: &mut PgConnection,
    job: impl TaskHandler,
    max_attempts: i16,
) -> anyhow::Result<()> {
    let spec = JobSpec { max_attempts: Some(max_attempts), ..JobSpec::default() };
    create_queue_client(&state.pool).with_executor(transaction).add_job(job, spec).await?;
    Ok(())
}

pub fn get_job_state(context: &WorkerContext) -> &AppState {
    context.get_ext().expect("create_worker_options adds the AppState extension")
}

pub fn is_last_attempt(context: &WorkerContext) -> bool {
    context.job().attempts() >= context.job().max_attempts()
}

pub fn create_worker_options(state: &AppState) -> WorkerOptions {
    WorkerOptions::default()
        .pg_pool(state.pool.clone())
        .schema(SCHEMA)
        .add_extension(state.clone())
        .listen_os_shutdown_signals(false)
}

/// Runs jobs until `shutdown`. OCR has its own worker, so that a long scan delays no other job.
pub async fn run_workers(state: &AppState, shutdown: &CancellationToken) {
    tokio::join!(
        supervise_worker(state, shutdown, configure_general_worker),
        supervise_worker(state, shutdown, |options| documents::register_ocr_jobs(options)
            .concurrency(1)),
    );
}

/// Without a local queue, a backlog drains at only `concurrency` jobs per second. Without a refetch
/// delay, an empty local queue polls continuously. A new job ends the delay.
fn configure_general_worker(options: WorkerOptions) -> WorkerOptions {
    let refetch_delay =
        RefetchDelayConfig::default().with_duration(IDLE_POLL_INTERVAL).with_max_abort_threshold(1);
    let local_queue = LocalQueueConfig::default()
        .with_size(GENERAL_CONCURRENCY)
        .with_refetch_delay(refetch_delay);
    register_general_jobs(options).concurrency(GENERAL_CONCURRENCY).local_queue(local_queue)
}

/// Restarts the worker, which returns on its first database error.
async fn supervise_worker(
    state: &AppState,
    shutdown: &CancellationToken,
    configure_worker: fn(WorkerOptions) -> WorkerOptions,
) {
    while !shutdown.is_cancelled() {
        let options = configure_worker(create_worker_options(state))
            .heartbeat_interval(HEARTBEAT_INTERVAL)
            .sweep_interval(HEARTBEAT_INTERVAL)
            .sweep_threshold(HEARTBEAT_TIMEOUT)
            .recovery_delay(RESTART_DELAY)
            .shutdown_signal(shutdown.clone().cancelled_owned());
        if let Err(error) = run_worker(options).await {
            tracing::error!("job worker stopped: {error:#}");
            tokio::time::sleep(RESTART_DELAY).await;
        }
    }
}

async fn run_worker(options: WorkerOptions) -> anyhow::Result<()> {
    Ok(options.init().await?.run().await?)
}
