use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use object_store::ObjectStoreExt;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::storage::get_object_path;
use crate::jobs::get_job_state;

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options.define_job::<DeleteObjects>()
}

#[derive(Serialize, Deserialize)]
pub(super) struct DeleteObjects {
    pub file_ids: Vec<Uuid>,
}

impl DeleteObjects {
    pub const MAX_ATTEMPTS: i16 = 25;
}

impl TaskHandler for DeleteObjects {
    const IDENTIFIER: &'static str = "delete_objects";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        let object_store = &get_job_state(&context).object_store;
        for file_id in self.file_ids {
            match object_store.delete(&get_object_path(file_id)).await {
                Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
                Err(error) => return Err(error),
            }
        }
        Ok(())
    }
}
