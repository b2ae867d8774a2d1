use eavemark_dev::insurer_reply::build_revised_estimate;
use eavemark_dev::samples::{SampleEstimate, SampleLine};
use rust_decimal::dec;
use serde_json::json;
use sqlx::PgPool;

use crate::test_app::TestApp;

#[sqlx::test]
async fn next_supplement_holds_only_the_ungranted_quantities(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let lines = app.start_next_supplement(&app.create_revised_claim().await).await;

    assert_eq!(lines, [("high_roof".into(), 28.4), ("valley_lining".into(), 12.0)]);
}

#[sqlx::test]
async fn next_supplement_keeps_the_remainder_of_an_edited_quantity(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    app.edit_counter_line(&claim_id, "valley_lining", json!({ "quantity": "30" })).await;
    app.send_counter(&claim_id).await;
    app.receive_reply(&claim_id, Some(build_revised_estimate())).await;

    let lines = app.start_next_supplement(&claim_id).await;

    assert!(lines.contains(&("valley_lining".into(), 20.0)), "{lines:?}");
}

#[sqlx::test]
async fn next_supplement_omits_a_line_marked_approved_by_hand(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    app.set_granted_quantity(&claim_id, "High roof", "28.4").await.expect_success();

    assert_eq!(app.start_next_supplement(&claim_id).await, [("valley_lining".into(), 12.0)]);
}

#[sqlx::test]
async fn line_marked_approved_by_hand_states_why_it_is_excluded(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    app.set_granted_quantity(&claim_id, "High roof", "28.4").await.expect_success();

    app.start_next_supplement(&claim_id).await;

    let line = app.get_counter_line(&claim_id, "high_roof").await;
    assert_eq!(line["exclusion_reason"], "already_granted");
}

#[sqlx::test]
async fn next_supplement_adds_a_newly_found_item(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    app.save_roof_answers(&claim_id, json!({ "decking_sf": "64" })).await;

    let lines = app.start_next_supplement(&claim_id).await;

    assert!(lines.contains(&("decking".into(), 64.0)), "{lines:?}");
}

#[sqlx::test]
async fn next_supplement_is_unchanged_when_started_twice(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;

    let first_lines = app.start_next_supplement(&claim_id).await;

    assert_eq!(app.start_next_supplement(&claim_id).await, first_lines);
}

#[sqlx::test]
async fn next_supplement_is_refused_while_a_line_is_unmarked(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.post_action(&app.create_sent_claim().await, "next-supplement").await;

    response.assert_error(409, "lines_unmarked");
}

#[sqlx::test]
async fn approved_total_spans_both_supplements(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    app.start_next_supplement(&claim_id).await;
    app.send_counter(&claim_id).await;

    app.change_status(&claim_id, "approved").await;

    // 3,236.30 of the first, plus 937.20 and 12 LF at 7.25.
    assert_eq!(app.get_claim(&claim_id).await["approved_total"], "4260.50");
}

#[sqlx::test]
async fn next_supplement_holds_the_rest_of_a_partly_granted_steep_charge(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;
    let mut revised = build_revised_estimate();
    for line in revised.lines.iter_mut().filter(|line| line.description.contains("steep")) {
        line.quantity = dec!(10);
    }
    app.receive_reply(&claim_id, Some(revised)).await;

    let lines = app.start_next_supplement(&claim_id).await;

    assert!(lines.contains(&("steep_charge".into(), 18.4)), "{lines:?}");
}

#[sqlx::test]
async fn next_supplement_holds_the_ungranted_side_of_a_steep_charge(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sent_claim().await;
    let mut revised = build_revised_estimate();
    revised.lines.retain(|line| !line.description.starts_with("Remove Additional charge"));
    app.receive_reply(&claim_id, Some(revised)).await;

    let mut lines = app.start_next_supplement(&claim_id).await;

    lines.retain(|(key, _)| key.starts_with("steep_charge"));
    assert_eq!(lines, [("steep_charge:removal".into(), 28.4)]);
}

#[sqlx::test]
async fn third_supplement_holds_the_rest_of_the_second(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    app.start_next_supplement(&claim_id).await;
    app.send_counter(&claim_id).await;
    let mut revised = build_revised_estimate();
    revised.lines.push(SampleLine::new("Valley metal", dec!(5), "LF", dec!(7.25)));
    app.receive_reply(&claim_id, Some(revised)).await;

    let lines = app.start_next_supplement(&claim_id).await;

    assert_eq!(lines, [("high_roof".into(), 28.4), ("valley_lining".into(), 7.0)]);
}

#[sqlx::test]
async fn revised_estimate_without_the_selected_roof_does_not_become_the_baseline(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;
    let mut estimate = SampleEstimate::default();
    estimate.lines.push(SampleLine { section: "Garage".to_owned(), ..estimate.lines[1].clone() });
    let document_id = app.upload_document(&claim_id, estimate.to_pdf()).await;
    app.select_estimate(&claim_id, &document_id).await.expect_success();
    app.save_roof_answers(&claim_id, json!({ "roof_section": ["Garage"] })).await;
    app.send_counter(&claim_id).await;
    app.receive_reply(&claim_id, Some(build_revised_estimate())).await;
    app.change_status(&claim_id, "approved").await.expect_success();

    app.start_next_supplement(&claim_id).await;

    assert_eq!(app.get_baseline_id(&claim_id).await, document_id);
}

#[sqlx::test]
async fn original_estimate_cannot_be_selected_for_the_next_supplement(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    let original_id = app.get_baseline_id(&claim_id).await;
    app.start_next_supplement(&claim_id).await;

    app.select_estimate(&claim_id, &original_id).await.assert_error(409, "baseline_frozen");
}

#[sqlx::test]
async fn estimate_of_the_next_supplement_cannot_be_removed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    app.start_next_supplement(&claim_id).await;

    let response = app.delete_document(&claim_id, &app.get_baseline_id(&claim_id).await).await;

    response.assert_error(409, "estimate_frozen");
}

#[sqlx::test]
async fn pdf_omits_the_revised_total_after_a_line_is_marked_approved_by_hand(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_revised_claim().await;
    app.set_granted_quantity(&claim_id, "High roof", "28.4").await.expect_success();

    app.start_next_supplement(&claim_id).await;

    let text = app.read_counter_pdf(&claim_id, "en").await;
    assert_eq!(
        ["THIS SUPPLEMENT", "REVISED TOTAL"].map(|label| text.contains(label)),
        [true, false]
    );
}
