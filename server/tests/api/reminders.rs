use eavemark_server::adapters::{PushError, PushMessage};
use eavemark_server::reminders::fire_due_reminders;
use serde_json::json;
use sqlx::PgPool;
use time::format_description::well_known::Rfc3339;
use time::{Duration, OffsetDateTime};

use crate::test_app::{TestApp, USER_EMAIL};

impl TestApp {
    pub async fn register_push_device(&self) {
        let device = json!({ "token": "a1b2", "environment": "sandbox" });
        self.client.put("/push-device", device).await.expect_success();
    }

    /// Advances the clock, runs the scheduler, and returns all pushes so far.
    pub async fn fire_reminders_after(&self, day_count: i64) -> Vec<PushMessage> {
        self.fakes.clock.advance_by(Duration::days(day_count));
        fire_due_reminders(&self.state).await.unwrap();
        self.run_jobs().await;
        self.fakes.notifier.list_messages().await
    }

    async fn get_next_reminder_day(&self, claim_id: &str) -> i64 {
        let claim = self.get_claim(claim_id).await;
        let parse_time =
            |field: &str| OffsetDateTime::parse(claim[field].as_str().unwrap(), &Rfc3339).unwrap();
        (parse_time("next_reminder_at") - parse_time("sent_at")).whole_days()
    }

    async fn count_mail_to_user(&self) -> usize {
        self.fakes
            .mailer
            .list_messages()
            .await
            .iter()
            .filter(|mail| mail.recipient == USER_EMAIL)
            .count()
    }
}

/// Returns an app with a push device, and its claim, sent on day 0 with an interval of 3 days.
async fn create_app_with_sent_claim(pool: PgPool) -> (TestApp, String) {
    let app = TestApp::new(pool).await;
    app.client.patch("/account", json!({ "followup_days": 3 })).await.expect_success();
    app.register_push_device().await;
    let claim_id = app.create_sent_claim().await;
    (app, claim_id)
}

#[sqlx::test]
async fn reminder_fires_on_its_day_and_not_before(pool: PgPool) {
    let (app, _) = create_app_with_sent_claim(pool).await;

    assert_eq!(app.fire_reminders_after(2).await.len(), 0);
    assert_eq!(app.fire_reminders_after(1).await.len(), 1);
}

#[sqlx::test]
async fn thirty_days_of_downtime_yield_one_reminder(pool: PgPool) {
    let (app, _) = create_app_with_sent_claim(pool).await;

    app.fire_reminders_after(30).await;

    assert_eq!(app.fire_reminders_after(0).await.len(), 1);
}

#[sqlx::test]
async fn schedule_advances_by_whole_intervals(pool: PgPool) {
    let (app, claim_id) = create_app_with_sent_claim(pool).await;

    app.fire_reminders_after(31).await;

    assert_eq!(app.get_next_reminder_day(&claim_id).await, 33);
}

#[sqlx::test]
async fn two_instances_fire_each_reminder_once(pool: PgPool) {
    let app = TestApp::new(pool.clone()).await;
    let other_instance = TestApp::new(pool.clone()).await;
    sqlx::query(
        "insert into claims (user_id, address, inbound_email, status, next_reminder_at, created_at)
         select $1, 'Address', index, 'sent', now(), now() from generate_series(1, 250) index",
    )
    .bind(app.user_id)
    .execute(&pool)
    .await
    .unwrap();

    tokio::try_join!(fire_due_reminders(&app.state), fire_due_reminders(&other_instance.state))
        .unwrap();

    let query = sqlx::query_as("select count(*), count(distinct claim_id) from timeline_events");
    let counts: (i64, i64) = query.fetch_one(&pool).await.unwrap();
    assert_eq!(counts, (250, 250));
}

#[sqlx::test]
async fn approved_claim_gets_no_reminder(pool: PgPool) {
    let (app, claim_id) = create_app_with_sent_claim(pool).await;

    app.change_status(&claim_id, "approved").await.expect_success();

    assert_eq!(app.fire_reminders_after(3).await.len(), 0);
}

#[sqlx::test]
async fn pushed_reminder_is_not_emailed(pool: PgPool) {
    let (app, _) = create_app_with_sent_claim(pool).await;

    app.fire_reminders_after(3).await;

    assert_eq!(app.count_mail_to_user().await, 0);
}

#[sqlx::test]
async fn reminder_is_emailed_after_the_phone_signs_out(pool: PgPool) {
    let (app, _) = create_app_with_sent_claim(pool).await;
    app.client.delete("/auth/session").await.expect_success();

    app.fire_reminders_after(3).await;

    assert_eq!(app.count_mail_to_user().await, 1);
}

#[sqlx::test]
async fn invalid_device_gets_no_further_push(pool: PgPool) {
    let (app, _) = create_app_with_sent_claim(pool).await;
    app.fakes.notifier.set_failure(Some(PushError::InvalidDevice)).await;
    app.fire_reminders_after(3).await;

    app.fakes.notifier.set_failure(None).await;

    assert_eq!(app.fire_reminders_after(3).await.len(), 0);
}
