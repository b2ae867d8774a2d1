use std::process::Command;

use eavemark_server::validation::collapse_whitespace;
use image::{Rgb, RgbImage};
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use supplement::find_forbidden_wording;
use tempfile::NamedTempFile;

use crate::photos::{create_photo, encode_png};
use crate::test_app::TestApp;

const MARKUP: &str = r#"#panic("x") *a* $b$ <i> @c \d {e}"#;

/// Returns the text of each page, with its whitespace collapsed.
pub fn extract_pdf_pages(pdf: &[u8]) -> Vec<String> {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, pdf).unwrap();
    let output = Command::new("pdftotext").arg("-raw").arg(file.path()).arg("-").output().unwrap();
    assert!(output.status.success(), "not a PDF: {}", String::from_utf8_lossy(pdf));
    let text = String::from_utf8(output.stdout).unwrap();
    text.split_terminator('\x0c').map(collapse_whitespace).collect()
}

#[track_caller]
pub fn assert_contains_all(text: &str, expected_parts: &[&str]) {
    for expected_part in expected_parts {
        assert!(text.contains(expected_part), "{expected_part:?} is missing from {text:?}");
    }
}

impl TestApp {
    async fn download_counter_pdf(&self, claim_id: &str, language: &str) -> Vec<u8> {
        let path = format!("/claims/{claim_id}/counter/pdf?language={language}");
        self.client.get(&path).await.content
    }

    pub async fn read_counter_pdf(&self, claim_id: &str, language: &str) -> String {
        extract_pdf_pages(&self.download_counter_pdf(claim_id, language).await).join(" ")
    }
}

/// Returns a claim on which nearly every rule fires.
async fn create_complex_claim(app: &TestApp) -> String {
    let claim_id = app.create_opened_claim().await;
    let answers = json!({
        "squares": "34", "layer_count": 2, "low_slope_squares": "3", "eave_lf": "148",
        "ice_barrier_required": true, "eave_overhang_in": "18", "ridge_lf": "120",
        "ridge_vent_lf": "40", "vents": 7, "pipe_jack_count": 6, "flashing_lf": "32",
        "headwall_lf": "14", "chimney_count": 1, "cricket_count": 1, "kick_out_count": 2,
        "skylight_count": 2, "decking_sf": "96", "gutters_lf": "148", "satellite_dish_count": 2,
        "solar_panel_count": 12, "tarp_sf": "400",
        "coordinated_trades": ["roofing", "gutters", "solar"],
    });
    app.save_roof_answers(&claim_id, answers).await;
    claim_id
}

#[sqlx::test]
async fn pdf_identifies_the_company_and_the_claim(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;

    let text = app.read_counter_pdf(&claim_id, "en").await;

    assert_contains_all(&text, &["Ridgeline Roofing", "License 04-1187 · (555) 010-0177"]);
    assert_contains_all(&text, &["43-K812", "Dana Whitlock", "Architectural, 28.40 SQ"]);
}

#[sqlx::test]
async fn pdf_embeds_the_logo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let file_id = app.client.upload_file("logo.png", create_photo(123, 45)).await.expect_id();
    app.client.put("/account/logo", json!({ "file_id": file_id })).await.expect_success();

    let pdf = app.download_counter_pdf(&app.create_opened_claim().await, "en").await;

    assert!(String::from_utf8_lossy(&pdf).contains("/Width 123"));
}

#[sqlx::test]
async fn response_headers_state_the_file_name_and_the_page_count(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let path = format!("/claims/{}/counter/pdf", app.create_opened_claim().await);

    let response = app.client.build_request(Method::GET, &path).send().await.unwrap();

    let headers = response.headers();
    assert_eq!(headers["content-disposition"], r#"attachment; filename="Supplement 43-K812.pdf""#);
    assert_eq!(headers["page-count"], "1");
}

#[sqlx::test]
async fn pdf_adds_the_supplement_to_the_carriers_total(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let text = app.read_counter_pdf(&app.create_opened_claim().await, "en").await;

    assert_contains_all(&text, &["$15,293.83", "$4,391.20", "$19,685.03"]);
}

#[sqlx::test]
async fn pdf_separates_the_amount_payable_on_completion(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let text = app.read_counter_pdf(&app.create_opened_claim().await, "en").await;

    assert_contains_all(&text, &["Payable on approval $4,141.20", "Payable on completion $250.00"]);
}

#[sqlx::test]
async fn pdf_omits_an_excluded_line_and_its_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    app.attach_photo(&claim_id, "valley", create_photo(40, 30)).await.expect_success();

    app.edit_counter_line(&claim_id, "valley_lining", json!({ "included": false })).await;

    let text = app.read_counter_pdf(&claim_id, "en").await;
    assert_contains_all(&text, &["Supplement total $4,235.00"]);
    assert!(!text.contains("Valley"), "{text}");
}

#[sqlx::test]
async fn pdf_numbers_only_the_attached_photos(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    app.attach_photo(&claim_id, "valley", create_photo(40, 30)).await.expect_success();

    let text = app.read_counter_pdf(&claim_id, "en").await;
    assert_contains_all(&text, &["Photo 1. Valley with tape measure Item 5: Valley"]);
    assert_eq!(text.matches("Photo ").count(), 2, "{text}");
}

#[sqlx::test]
async fn every_page_has_the_disclaimer_the_claim_number_and_its_number(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_complex_claim(&app).await;

    let pages = extract_pdf_pages(&app.download_counter_pdf(&claim_id, "en").await);

    assert!(pages.len() > 1);
    for (page_number, page) in (1..).zip(&pages) {
        let footer = format!("43-K812 · {page_number} of {}", pages.len());
        assert_contains_all(page, &["no legal or public adjusting services", &footer]);
    }
}

#[sqlx::test]
async fn pdf_has_no_forbidden_wording_in_either_language(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_complex_claim(&app).await;

    for language in ["en", "es"] {
        assert_eq!(find_forbidden_wording(&app.read_counter_pdf(&claim_id, language).await), None);
    }
}

#[sqlx::test]
async fn totals_omit_the_completion_amount_when_it_is_zero(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    app.edit_counter_line(&claim_id, "permit", json!({ "included": false })).await.expect_success();

    assert!(!app.read_counter_pdf(&claim_id, "en").await.contains("Payable on"));
}

#[sqlx::test]
async fn spanish_pdf_translates_the_cause_of_loss(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let text = app.read_counter_pdf(&app.create_opened_claim().await, "es").await;

    assert_contains_all(&text, &["Granizo"]);
}

#[sqlx::test]
async fn markup_in_every_user_field_prints_as_text(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;
    let input = format!("{MARKUP}\r\n🏠\tend");
    let company = json!({ "company_name": input, "company_phone": input, "license_number": input });
    app.client.patch("/account", company).await.expect_success();
    let details = json!({ "address": input, "carrier_name": input, "claim_number": input });
    app.client.patch(&format!("/claims/{claim_id}"), details).await.expect_success();
    app.grant_credits(1).await;
    app.open_claim(&claim_id).await.expect_success();
    let edit = json!({ "description": { "en": input }, "justification": { "en": input } });
    app.edit_counter_line(&claim_id, "drip_edge", edit).await.expect_success();

    let pages = extract_pdf_pages(&app.download_counter_pdf(&claim_id, "en").await);

    // Spaces are ignored because columns wrap. The footer repeats one of the eight fields.
    let expected_text = format!("{MARKUP}🏠end").replace(' ', "");
    assert_eq!(pages[0].replace(' ', "").matches(&expected_text).count(), 9, "{pages:?}");
}

#[sqlx::test]
async fn very_long_word_stays_on_the_page(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let word = "w".repeat(900);

    app.edit_counter_line(&claim_id, "permit", json!({ "justification": { "en": word } })).await;

    // pdftotext drops the characters that lie outside the page.
    assert_contains_all(&app.read_counter_pdf(&claim_id, "en").await.replace(' ', ""), &[&word]);
}

#[sqlx::test]
async fn pdf_with_an_incompressible_photo_for_every_shot_is_under_7_mb(pool: PgPool) {
    let noise = encode_png(RgbImage::from_fn(800, 800, |_, _| Rgb(rand::random())));
    let app = TestApp::new(pool).await;
    let claim_id = create_complex_claim(&app).await;
    let mut photo = app.process_photo(noise).await;
    // Compressing takes seconds in a debug build, so the other shots get copies of the result.
    let shots = app.list_photo_shots(&claim_id).await;
    for shot in &shots {
        // A trailing byte keeps the PDF from embedding equal images once.
        photo.push(0);
        sqlx::query("insert into photos values ($1::uuid, $2, $3::uuid, $3::uuid)")
            .bind(&claim_id)
            .bind(shot)
            .bind(app.client.upload_file("a.jpg", photo.clone()).await.expect_id())
            .execute(&app.state.pool)
            .await
            .unwrap();
    }

    let size_bytes = app.download_counter_pdf(&claim_id, "en").await.len();

    assert!((shots.len() * photo.len()..7_000_000).contains(&size_bytes), "{size_bytes}");
}

#[sqlx::test]
async fn pdf_that_comes_back_is_not_read_as_an_estimate(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_sendable_claim().await;

    for language in ["en", "es"] {
        app.upload_document(&claim_id, app.download_counter_pdf(&claim_id, language).await).await;
    }

    let documents = app.list_documents(&claim_id).await;
    let statuses: Vec<&Value> = documents.iter().map(|entry| &entry["parse_status"]).collect();
    assert_eq!(statuses, ["parsed", "failed", "failed"]);
}

#[sqlx::test]
async fn pdf_of_an_unopened_claim_is_withheld(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;

    let response = app.client.get(&format!("/claims/{claim_id}/counter/pdf")).await;

    response.assert_error(402, "claim_not_opened");
}
