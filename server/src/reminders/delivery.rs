use graphile_worker::{IntoTaskHandlerResult, TaskHandler, WorkerContext};
use serde::{Deserialize, Serialize};
use supplement::format_money;
use time::OffsetDateTime;
use uuid::Uuid;

use super::queries;
use crate::adapters::{PushError, PushMessage};
use crate::i18n::translate_message;
use crate::jobs::get_job_state;
use crate::notice::build_notice;
use crate::state::AppState;
use crate::{accounts, claims};

/// Pushes to the user's phones, and sends an email instead if none accepts the push.
#[derive(Serialize, Deserialize)]
pub(super) struct DeliverReminder {
    pub claim_id: Uuid,
    pub is_collection: bool,
    pub due_at: OffsetDateTime,
}

impl TaskHandler for DeliverReminder {
    const IDENTIFIER: &'static str = "deliver_reminder";

    async fn run(self, context: WorkerContext) -> impl IntoTaskHandlerResult {
        self.deliver_reminder(get_job_state(&context)).await
    }
}

impl DeliverReminder {
    pub const MAX_ATTEMPTS: i16 = 10;

    async fn deliver_reminder(self, state: &AppState) -> anyhow::Result<()> {
        let Some(claim) = claims::find_claim(&state.pool, self.claim_id).await? else {
            return Ok(());
        };
        let user = accounts::get_user(&state.pool, claim.user_id).await?;
        let kind = if self.is_collection { "collection" } else { "followup" };
        let key = format!("{kind}-reminder");
        let street = claim.address.split(',').next().unwrap_or_default();
        let arguments =
            [("street", street.into()), ("total", format_money(claim.collectible_total).into())];
        let message = PushMessage {
            // The app's local notification has the same identifier, so that the user sees one.
            identifier: format!("{kind}-{}-{}", claim.id, self.due_at.unix_timestamp()),
            title: translate_message(user.language, &format!("{key}.subject"), &arguments)?,
            body: translate_message(user.language, &format!("{key}.body"), &arguments)?,
            claim_id: claim.id,
        };
        if !push_to_devices(state, user.id, &message).await? {
            let notice =
                build_notice(&state.config, user.email.parse()?, user.language, &key, &arguments)?;
            state.mailer.send_message(notice).await?;
        }
        Ok(())
    }
}

/// Returns whether the push service accepted `message` for at least one device.
async fn push_to_devices(
    state: &AppState,
    user_id: Uuid,
    message: &PushMessage,
) -> sqlx::Result<bool> {
    let mut is_accepted = false;
    for device in queries::list_push_devices(&state.pool, user_id).await? {
        match state.notifier.send_push(&device, message).await {
            Ok(()) => is_accepted = true,
            Err(PushError::InvalidDevice) => {
                queries::delete_push_device(&state.pool, &device.token).await?
            }
            Err(error) => tracing::warn!("cannot push a reminder: {error}"),
        }
    }
    Ok(is_accepted)
}
