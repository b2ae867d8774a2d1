//! The daily deletion of data that nothing refers to.

use graphile_worker::{Cron, IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};
use time::Duration;

use crate::jobs::get_job_state;
use crate::state::AppState;
use crate::{files, inbound_mail};

/// The app attaches a file seconds after uploading it.
const UNATTACHED_FILE_LIFETIME: Duration = Duration::DAY;
const POSTMASTER_MAIL_LIFETIME: Duration = Duration::days(30);

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    let schedule = Cron::daily_at::<DeleteExpiredData>(8, 0).expect("08:00 is a valid time");
    options.define_job::<DeleteExpiredData>().with_cron(schedule)
}

#[derive(Serialize, Deserialize)]
struct DeleteExpiredData;

impl TaskHandler for DeleteExpiredData {
    const IDENTIFIER: &'static str = "delete_expired_data";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        delete_expired_data(get_job_state(&context)).await
    }
}

pub async fn delete_expired_data(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let file_ids =
        files::list_unattached_file_ids(&mut *transaction, now - UNATTACHED_FILE_LIFETIME).await?;
    files::delete_unattached_files(state, &mut transaction, &file_ids).await?;
    inbound_mail::delete_postmaster_mail(&mut *transaction, now - POSTMASTER_MAIL_LIFETIME).await?;
    Ok(transaction.commit().await?)
}
