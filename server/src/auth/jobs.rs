use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext, WorkerOptions};
use serde::{Deserialize, Serialize};
use supplement::Language;

use super::queries;
use super::service::{CODE_LIFETIME, hash_code};
use crate::jobs::get_job_state;
use crate::notice::build_notice;
use crate::state::AppState;

pub fn register_jobs(options: WorkerOptions) -> WorkerOptions {
    options.define_job::<SendSignInCode>()
}

/// Generates the code itself, so that the queue never stores one.
#[derive(Serialize, Deserialize)]
pub(super) struct SendSignInCode {
    pub code_id: i64,
    pub language: Language,
}

impl TaskHandler for SendSignInCode {
    const IDENTIFIER: &'static str = "send_sign_in_code";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        self.send_code(get_job_state(&context)).await
    }
}

impl SendSignInCode {
    /// The last attempt falls within `CODE_LIFETIME`.
    pub const MAX_ATTEMPTS: i16 = 6;

    async fn send_code(self, state: &AppState) -> anyhow::Result<()> {
        let code = format!("{:06}", rand::random_range(0..1_000_000));
        let code_hash = hash_code(state, self.code_id, &code);
        let Some(email) = queries::set_code_hash(&state.pool, self.code_id, &code_hash).await?
        else {
            return Ok(());
        };
        let arguments = [("code", code.into()), ("minutes", CODE_LIFETIME.whole_minutes().into())];
        let message =
            build_notice(&state.config, email.parse()?, self.language, "sign-in-mail", &arguments)?;
        Ok(state.mailer.send_message(message).await?)
    }
}
