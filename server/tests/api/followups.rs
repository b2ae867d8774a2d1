use eavemark_dev::api_client::ApiResponse;
use eavemark_server::adapters::MailError;
use mail_parser::MessageParser;
use serde_json::json;
use sqlx::PgPool;

use crate::test_app::TestApp;

impl TestApp {
    pub async fn create_due_claim(&self) -> String {
        let claim_id = self.create_sent_claim().await;
        self.fire_reminders_after(7).await;
        claim_id
    }

    pub async fn create_followup(&self, claim_id: &str, channel: &str) -> ApiResponse {
        let path = format!("/claims/{claim_id}/followup");
        let response = self.client.post(&path, json!({ "channel": channel })).await;
        self.run_jobs().await;
        response
    }
}

#[sqlx::test]
async fn followup_replies_to_the_mail_of_the_counter(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.create_followup(&app.create_due_claim().await, "email").await.expect_success();

    let messages = app.fakes.mailer.list_messages().await;
    let counter = MessageParser::default().parse(&messages[0].raw_message).unwrap();
    let followup = MessageParser::default().parse(&messages.last().unwrap().raw_message).unwrap();
    assert_eq!(followup.in_reply_to().as_text().unwrap(), counter.message_id().unwrap());
}

#[sqlx::test]
async fn second_followup_for_one_reminder_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_due_claim().await;
    app.create_followup(&claim_id, "external").await.expect_success();

    app.create_followup(&claim_id, "email").await.assert_error(409, "followup_not_due");
}

#[sqlx::test]
async fn refused_followup_is_due_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_due_claim().await;
    app.fakes.mailer.set_failure(Some(MailError::Refused("550".to_owned()))).await;

    app.create_followup(&claim_id, "email").await.expect_success();

    assert_eq!(app.get_claim(&claim_id).await["has_due_followup"], true);
}

#[sqlx::test]
async fn reply_clears_a_due_followup(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_due_claim().await;

    app.receive_reply(&claim_id, None).await;

    assert_eq!(app.get_claim(&claim_id).await["has_due_followup"], false);
}
