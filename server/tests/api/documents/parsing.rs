use eavemark_dev::samples::{SampleEstimate, build_letter_pdf, build_report_pdf};
use eavemark_server::documents::find_latest_report;
use rust_decimal::dec;
use serde_json::json;
use sqlx::PgPool;

use crate::test_app::TestApp;

#[sqlx::test]
async fn estimate_is_stored_with_its_lines_and_details(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let document_id = app.upload_sample_estimate(&app.create_claim().await).await;

    let estimate = app.load_stored_estimate(&document_id).await;

    assert_eq!(estimate.lines.len(), SampleEstimate::default().lines.len());
    assert_eq!(estimate.lines[5].description, "Valley metal");
    assert_eq!(estimate.lines[5].section, ["Dwelling Roof"]);
    assert_eq!(estimate.lines[5].quantity.to_string(), "40.00");
    assert!(estimate.lines[9].is_paid_when_incurred);
    assert_eq!(estimate.roofs[0].squares, Some(dec!(28.40)));
    assert_eq!(estimate.insured_name.as_deref(), Some("Dana Whitlock"));
    assert_eq!(estimate.adjuster_email, Some(SampleEstimate::default().adjuster_email));
    assert!(estimate.date_of_loss.is_some() && estimate.summary.recoverable_depreciation.is_some());
    assert!(estimate.is_reconciled);
}

#[sqlx::test]
async fn first_estimate_is_in_use_and_names_the_carrier(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;

    let first_id = app.upload_sample_estimate(&claim_id).await;
    app.upload_document(&claim_id, SampleEstimate::build_unreconciled().to_pdf()).await;

    let claim = app.get_claim(&claim_id).await;
    assert_eq!(claim["baseline_document_id"], first_id);
    assert_eq!(claim["carrier_name"], "Lone Prairie Mutual");
    assert_eq!(claim["claim_number"], "43-K812");
}

#[sqlx::test]
async fn estimate_keeps_a_typed_claim_number(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let update = json!({ "claim_number": "A-1" });
    app.client.patch(&format!("/claims/{claim_id}"), update).await.expect_success();

    app.upload_sample_estimate(&claim_id).await;

    assert_eq!(app.get_claim(&claim_id).await["claim_number"], "A-1");
}

#[sqlx::test]
async fn letter_fails_as_not_an_estimate_and_leaves_the_claim_unchanged(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let expected_claim = app.get_claim(&claim_id).await;

    app.upload_document(&claim_id, build_letter_pdf()).await;

    let document = &app.list_documents(&claim_id).await[0];
    assert_eq!(document["parse_status"], "failed");
    assert_eq!(document["failure_reason"], "not_an_estimate");
    assert_eq!(app.get_claim(&claim_id).await, expected_claim);
}

#[sqlx::test]
async fn truncated_pdf_fails_as_corrupt(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let mut content = SampleEstimate::default().to_pdf();
    content.truncate(content.len() / 2);

    app.upload_document(&claim_id, content).await;

    assert_eq!(app.list_documents(&claim_id).await[0]["failure_reason"], "corrupt");
}

#[sqlx::test]
async fn measurement_report_is_stored_without_becoming_the_estimate(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;

    app.upload_document(&claim_id, build_report_pdf()).await;

    let mut connection = app.state.pool.acquire().await.unwrap();
    let report = find_latest_report(&mut *connection, claim_id.parse().unwrap()).await.unwrap();
    assert_eq!(report.unwrap().measurements.valley_lf, Some(dec!(62)));
    let expected_overview = json!({ "area_sf": "2840", "pitch_rise": 8 });
    assert_eq!(app.list_documents(&claim_id).await[0]["report"], expected_overview);
    assert!(app.get_claim(&claim_id).await["baseline_document_id"].is_null());
}

#[sqlx::test]
async fn lost_roof_row_is_located_and_makes_the_lines_untrusted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;

    let document_id =
        app.upload_document(&claim_id, SampleEstimate::build_unreconciled().to_pdf()).await;

    let reconciliation = &app.list_documents(&claim_id).await[0]["reconciliation"];
    assert_eq!(reconciliation["doubtful_page_numbers"], json!([2]));
    assert_eq!(reconciliation["missing_line_numbers"], json!([5]));
    assert!(!app.are_lines_trusted(&document_id).await);
}

#[sqlx::test]
async fn lost_row_outside_the_roof_leaves_the_lines_trusted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    let mut estimate = SampleEstimate::default();
    estimate.lines.iter_mut().find(|line| line.section == "Fence").unwrap().is_printed = false;

    let document_id = app.upload_document(&claim_id, estimate.to_pdf()).await;

    let reconciliation = &app.list_documents(&claim_id).await[0]["reconciliation"];
    assert_eq!(reconciliation["status"], "roof_reconciled");
    assert!(app.are_lines_trusted(&document_id).await);
}
