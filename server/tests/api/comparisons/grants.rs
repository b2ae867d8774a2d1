use eavemark_dev::insurer_reply::build_revised_estimate;
use eavemark_dev::samples::SampleEstimate;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::documents::build_other_claims_estimate;
use crate::test_app::TestApp;

/// Returns `estimate` with the same lines and different bytes.
fn reprint_estimate(estimate: SampleEstimate) -> SampleEstimate {
    SampleEstimate { adjuster_email: "desk@loneprairie.example".to_owned(), ..estimate }
}

#[sqlx::test]
async fn partial_grant_is_valued_at_the_revised_price(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let line = app.get_compared_line(&app.create_revised_claim().await, "Valley").await;

    let expected_grant =
        json!({ "outcome": "partially_approved", "quantity": "10.00", "amount": "72.50" });
    assert_eq!(line["grant"], expected_grant);
}

#[sqlx::test]
async fn revised_estimate_proposes_a_status_without_setting_it(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let claim_id = app.create_revised_claim().await;

    assert_eq!(app.get_comparison(&claim_id).await["proposed_status"], "partially_approved");
    assert_eq!(app.get_claim(&claim_id).await["status"], "awaiting_response");
}

#[sqlx::test]
async fn uploaded_revision_is_compared_too(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;

    app.upload_document(&claim_id, build_revised_estimate().to_pdf()).await;

    assert_eq!(app.get_compared_line(&claim_id, "Drip").await["grant"]["outcome"], "approved");
}

#[sqlx::test]
async fn copy_of_the_original_estimate_denies_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;

    app.receive_reply(&claim_id, Some(SampleEstimate::default())).await;

    assert_eq!(app.get_comparison(&claim_id).await["proposed_status"], Value::Null);
}

#[sqlx::test]
async fn unreconciled_revision_waits_for_confirmation(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;

    app.receive_reply(&claim_id, Some(SampleEstimate::build_unreconciled())).await;

    let comparison = app.get_comparison(&claim_id).await;
    assert_eq!(comparison["needs_line_confirmation"], true);
    assert_eq!(comparison["proposed_status"], Value::Null);
}

#[sqlx::test]
async fn corrected_outcome_survives_a_later_comparison(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;
    app.set_granted_quantity(&claim_id, "Valley", "22").await.expect_success();

    app.receive_reply(&claim_id, Some(build_revised_estimate())).await;

    assert_eq!(app.get_compared_line(&claim_id, "Valley").await["grant"]["outcome"], "approved");
}

#[sqlx::test]
async fn granted_quantity_above_the_sent_one_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.set_granted_quantity(&app.create_sent_claim().await, "Valley", "23").await;

    response.assert_error(400, "invalid_granted_quantity");
}

#[sqlx::test]
async fn counter_with_granted_lines_cannot_be_sent_again(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.mark_counter_sent(&app.create_revised_claim().await).await;

    response.assert_error(409, "counter_has_granted_lines");
}

#[sqlx::test]
async fn list_totals_split_the_approved_and_the_outstanding_amounts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_revised_claim().await;

    let list = app.client.get("/claims").await.expect_success();

    assert_eq!([&list["approved_total"], &list["outstanding_total"]], ["3236.30", "1022.40"]);
}

#[sqlx::test]
async fn copy_of_the_original_estimate_denies_nothing_of_the_second_supplement(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    app.start_next_supplement(&claim_id).await;
    app.send_counter(&claim_id).await;

    app.receive_reply(&claim_id, Some(reprint_estimate(SampleEstimate::default()))).await;

    assert_eq!(app.get_comparison(&claim_id).await["revised_document_id"], Value::Null);
}

#[sqlx::test]
async fn estimate_that_changes_only_the_summary_is_compared(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;
    let pdf = reprint_estimate(SampleEstimate::default()).to_pdf();
    let document_id = app.upload_document(&claim_id, pdf).await;
    sqlx::query("update documents set content = content || $2 where id = $1::uuid")
        .bind(&document_id)
        .bind(json!({ "overhead_and_profit": "2900.00" }))
        .execute(&app.state.pool)
        .await
        .unwrap();

    assert_eq!(app.get_comparison(&claim_id).await["revised_document_id"], document_id);
}

#[sqlx::test]
async fn estimate_of_another_claim_is_not_compared(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;

    app.receive_reply(&claim_id, Some(build_other_claims_estimate())).await;

    assert_eq!(app.get_comparison(&claim_id).await["revised_document_id"], Value::Null);
}

#[sqlx::test]
async fn quantity_granted_by_hand_is_not_granted_again_to_the_second_supplement(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;
    app.set_granted_quantity(&claim_id, "Valley", "10").await.expect_success();
    app.change_status(&claim_id, "approved").await.expect_success();
    app.start_next_supplement(&claim_id).await;
    app.send_counter(&claim_id).await;

    app.receive_reply(&claim_id, Some(build_revised_estimate())).await;

    assert_eq!(app.get_compared_line(&claim_id, "Valley").await["grant"]["outcome"], "denied");
}

#[sqlx::test]
async fn counter_cannot_be_sent_again_while_its_revised_estimate_is_unconfirmed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;
    app.receive_reply(&claim_id, Some(SampleEstimate::build_unreconciled())).await;

    app.mark_counter_sent(&claim_id).await.assert_error(409, "revised_lines_unconfirmed");
}
