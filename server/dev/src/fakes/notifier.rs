use async_trait::async_trait;
use eavemark_server::adapters::{Notifier, PushDevice, PushError, PushMessage};
use tokio::sync::Mutex;

/// Keeps push messages in memory instead of sending them.
#[derive(Default)]
pub struct RecordingNotifier {
    messages: Mutex<Vec<PushMessage>>,
    failure: Mutex<Option<PushError>>,
}

impl RecordingNotifier {
    /// Oldest first.
    pub async fn list_messages(&self) -> Vec<PushMessage> {
        self.messages.lock().await.clone()
    }

    /// Makes every later send return `failure`, or succeed for `None`.
    pub async fn set_failure(&self, failure: Option<PushError>) {
        *self.failure.lock().await = failure;
    }
}

#[async_trait]
impl Notifier for RecordingNotifier {
    async fn send_push(&self, _: &PushDevice, message: &PushMessage) -> Result<(), PushError> {
        if let Some(failure) = self.failure.lock().await.clone() {
            return Err(failure);
        }
        self.messages.lock().await.push(message.clone());
        Ok(())
    }
}
