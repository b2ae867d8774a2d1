//! Push notifications.

mod apns;

pub use apns::{ApnsConfig, ApnsNotifier};
use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// A development build's token is valid only in `Sandbox`, and a store build's in `Production`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "push_environment", rename_all = "snake_case")]
pub enum PushEnvironment {
    Sandbox,
    Production,
}

#[derive(Clone, Deserialize, ToSchema)]
pub struct PushDevice {
    pub token: String,
    pub environment: PushEnvironment,
}

#[derive(Debug, Clone, PartialEq, Eq, Serialize)]
pub struct PushMessage {
    /// The collapse id, of at most 64 bytes. iOS uses it as the notification's identifier, so the
    /// push replaces a local notification that has the same one.
    pub identifier: String,
    pub title: String,
    pub body: String,
    pub claim_id: Uuid,
}

#[derive(Debug, Clone, PartialEq, Eq, thiserror::Error)]
pub enum PushError {
    /// The caller should delete the device.
    #[error("device token is no longer valid")]
    InvalidDevice,
    /// A retry cannot succeed.
    #[error("push service refused the message: {0}")]
    Refused(String),
    #[error("push service is unavailable: {0}")]
    Unavailable(String),
}

#[async_trait]
pub trait Notifier: Send + Sync {
    /// Returns once the push service has accepted `message`. Delivery is best effort.
    async fn send_push(&self, device: &PushDevice, message: &PushMessage) -> Result<(), PushError>;
}

/// Refuses every message. Used when the `APNS_*` settings are absent.
pub(super) struct DisabledNotifier;

#[async_trait]
impl Notifier for DisabledNotifier {
    async fn send_push(&self, _: &PushDevice, _: &PushMessage) -> Result<(), PushError> {
        Err(PushError::Refused("the APNS_* settings are absent".to_owned()))
    }
}
