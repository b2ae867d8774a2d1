use eavemark_dev::api_client::ApiResponse;
use eavemark_dev::samples::{ROOF_SECTION, SampleEstimate};
use estimate::LineAction;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

struct EstimateFixture {
    app: TestApp,
    document_id: String,
    path: String,
}

impl EstimateFixture {
    async fn new(pool: PgPool, estimate: SampleEstimate) -> Self {
        let app = TestApp::new(pool).await;
        let claim_id = app.create_claim().await;
        let document_id = app.upload_document(&claim_id, estimate.to_pdf()).await;
        Self { app, path: format!("/claims/{claim_id}/documents/{document_id}"), document_id }
    }

    async fn get_review(&self) -> Value {
        self.app.client.get(&format!("{}/estimate", self.path)).await.expect_success()
    }

    async fn get_first_line_path(&self) -> String {
        let line_id = &self.get_review().await["sections"][0]["lines"][0]["id"];
        format!("{}/lines/{}", self.path, line_id.as_str().unwrap())
    }

    async fn add_line(&self, line: Value) -> ApiResponse {
        self.app.client.post(&format!("{}/lines", self.path), line).await
    }

    async fn confirm_lines(&self) {
        self.app.client.post(&format!("{}/confirm", self.path), json!({})).await.expect_success();
    }

    async fn is_trusted(&self) -> bool {
        self.app.are_lines_trusted(&self.document_id).await
    }
}

/// The row that `SampleEstimate::build_unreconciled` omits.
fn build_lost_line() -> Value {
    json!({
        "section": [ROOF_SECTION],
        "line_no": "5",
        "description": "Flashing - pipe jack",
        "quantity": "3",
        "unit": "ea",
        "unit_price": "54.20",
        "total": "167.48",
    })
}

#[sqlx::test]
async fn review_shows_the_printed_total_of_only_the_doubtful_section(pool: PgPool) {
    let fixture = EstimateFixture::new(pool, SampleEstimate::build_unreconciled()).await;

    let review = fixture.get_review().await;

    let sections = review["sections"].as_array().unwrap().iter();
    let doubts: Vec<_> = sections.map(|section| section["printed_total"].is_string()).collect();
    assert_eq!(doubts, [true, false, false, false]);
}

#[sqlx::test]
async fn adding_the_lost_line_reconciles_the_estimate(pool: PgPool) {
    let fixture = EstimateFixture::new(pool, SampleEstimate::build_unreconciled()).await;

    fixture.add_line(build_lost_line()).await.expect_success();

    let estimate = fixture.app.load_stored_estimate(&fixture.document_id).await;
    assert!(estimate.is_reconciled);
    assert_eq!(estimate.unreconciled_sections, []);
}

#[sqlx::test]
async fn added_line_is_ordered_by_its_number(pool: PgPool) {
    let fixture = EstimateFixture::new(pool, SampleEstimate::build_unreconciled()).await;

    fixture.add_line(build_lost_line()).await.expect_success();

    let lines = fixture.app.load_stored_estimate(&fixture.document_id).await.lines;
    let numbers: Vec<_> = lines[3..6].iter().map(|line| &line.line_no).collect();
    assert_eq!(numbers, ["4", "5", "6"]);
}

#[sqlx::test]
async fn corrected_line_derives_its_action_and_total(pool: PgPool) {
    let fixture = EstimateFixture::new(pool, SampleEstimate::default()).await;
    let mut input = build_lost_line();
    input["description"] = json!("R&R Flashing - pipe jack");
    input["total"] = Value::Null;

    fixture.app.client.put(&fixture.get_first_line_path().await, input).await.expect_success();

    let line = &fixture.app.load_stored_estimate(&fixture.document_id).await.lines[0];
    assert_eq!(line.action, LineAction::RemoveAndReplace);
    assert_eq!(line.total.unwrap().to_string(), "162.60");
}

#[sqlx::test]
async fn deleting_a_roof_line_makes_the_lines_untrusted(pool: PgPool) {
    let fixture = EstimateFixture::new(pool, SampleEstimate::default()).await;

    fixture.app.client.delete(&fixture.get_first_line_path().await).await.expect_success();

    assert!(!fixture.is_trusted().await);
}

#[sqlx::test]
async fn confirmed_lines_are_trusted(pool: PgPool) {
    let fixture = EstimateFixture::new(pool, SampleEstimate::build_unreconciled()).await;

    fixture.confirm_lines().await;

    assert!(fixture.is_trusted().await);
}

#[sqlx::test]
async fn correction_withdraws_the_confirmation(pool: PgPool) {
    let fixture = EstimateFixture::new(pool, SampleEstimate::build_unreconciled()).await;
    fixture.confirm_lines().await;

    fixture.app.client.delete(&fixture.get_first_line_path().await).await.expect_success();

    assert!(!fixture.is_trusted().await);
}

#[sqlx::test]
async fn invalid_line_is_refused(pool: PgPool) {
    let fixture = EstimateFixture::new(pool, SampleEstimate::default()).await;

    for (field, value, expected_code) in [
        ("description", " ", "estimate_line_incomplete"),
        ("unit", "", "estimate_line_incomplete"),
        ("line_no", "12345678901", "text_too_long"),
        ("quantity", "79228162514264337593543950335", "invalid_estimate_amount"),
        ("unit_price", "0.001", "invalid_estimate_amount"),
    ] {
        let mut line = build_lost_line();
        line[field] = json!(value);
        fixture.add_line(line).await.assert_error(400, expected_code);
    }
}

#[sqlx::test]
async fn line_of_another_document_is_not_found(pool: PgPool) {
    let fixture = EstimateFixture::new(pool, SampleEstimate::default()).await;
    let claim_id = fixture.app.create_claim().await;
    let document_id = fixture.app.upload_sample_estimate(&claim_id).await;
    let other_path = format!("/claims/{claim_id}/documents/{document_id}");

    let line_path = fixture.get_first_line_path().await.replace(&fixture.path, &other_path);

    fixture.app.client.delete(&line_path).await.assert_error(404, "not_found");
}
