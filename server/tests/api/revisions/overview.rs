use eavemark_dev::samples::SampleEstimate;
use serde_json::json;
use sqlx::PgPool;

use super::RECIPIENT;
use crate::photos::create_photo;
use crate::test_app::TestApp;

#[sqlx::test]
async fn recipient_is_prefilled_from_the_estimate(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let overview = app.get_send_overview(&app.create_opened_claim().await).await;

    assert_eq!(overview["recipient"], SampleEstimate::default().adjuster_email);
}

#[sqlx::test]
async fn recipient_of_a_delivered_mail_is_prefilled_next(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;

    app.send_counter(&claim_id).await;

    assert_eq!(app.get_send_overview(&claim_id).await["recipient"], RECIPIENT);
}

#[sqlx::test]
async fn refused_recipient_is_not_prefilled(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;

    app.send_refused_counter(&claim_id).await;

    let overview = app.get_send_overview(&claim_id).await;
    assert_eq!(overview["recipient"], SampleEstimate::default().adjuster_email);
}

#[sqlx::test]
async fn overview_counts_attached_and_missing_photos(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    app.attach_photo(&claim_id, "valley", create_photo(40, 30)).await.expect_success();

    let overview = app.get_send_overview(&claim_id).await;
    assert_eq!([&overview["photo_count"], &overview["missing_photo_count"]], [1, 3]);
}

#[sqlx::test]
async fn overview_lists_a_justification_edited_in_one_language(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let description = app.get_counter_line(&claim_id, "permit").await["description"].take();

    let edit = json!({ "justification": { "es": "La ciudad requiere un permiso." } });
    app.edit_counter_line(&claim_id, "permit", edit).await.expect_success();

    assert_eq!(
        app.get_send_overview(&claim_id).await["one_language_edits"],
        json!([{ "description": description, "edited_language": "es" }])
    );
}

#[sqlx::test]
async fn overview_reports_a_missing_company(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let overview = app.get_send_overview(&app.create_opened_claim().await).await;

    assert_eq!(overview["is_company_missing"], true);
}
