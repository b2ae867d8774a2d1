use eavemark_server::{claims, revisions};
use sqlx::PgPool;

use crate::test_app::TestApp;

async fn record_bounce(app: &TestApp, claim_id: &str) {
    let mut transaction = app.state.pool.begin().await.unwrap();
    let claim_id = claim_id.parse().unwrap();
    let mut claim = claims::lock_claim(&mut transaction, claim_id).await.unwrap().unwrap();
    revisions::record_bounce(&mut transaction, &mut claim, app.state.clock.now()).await.unwrap();
    transaction.commit().await.unwrap();
}

#[sqlx::test]
async fn bounce_restores_the_claim_as_it_was_before_the_send(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    let expected_claim = app.get_claim(&claim_id).await;
    app.send_counter(&claim_id).await;

    record_bounce(&app, &claim_id).await;

    assert_eq!(app.get_claim(&claim_id).await, expected_claim);
    assert_eq!(app.get_latest_revision(&claim_id).await["state"], "bounced");
}

#[sqlx::test]
async fn repeated_bounce_leaves_the_earlier_supplement_sent(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.send_counter(&claim_id).await;
    let expected_claim = app.get_claim(&claim_id).await;
    app.send_counter(&claim_id).await;

    record_bounce(&app, &claim_id).await;
    record_bounce(&app, &claim_id).await;

    assert_eq!(app.get_claim(&claim_id).await, expected_claim);
}

#[sqlx::test]
async fn bounce_after_mark_as_sent_leaves_the_claim_sent(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.send_counter(&claim_id).await;
    app.mark_counter_sent(&claim_id).await.expect_success();

    record_bounce(&app, &claim_id).await;

    assert_eq!(app.get_claim(&claim_id).await["status"], "sent");
}

#[sqlx::test]
async fn bounced_send_does_not_use_up_a_supplement_number(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.send_counter(&claim_id).await;

    record_bounce(&app, &claim_id).await;

    assert_eq!(app.post_send(&claim_id, "key").await.expect_success()["number"], 1);
}
