use std::io::Cursor;

use eavemark_dev::api_client::ApiResponse;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, GenericImageView, ImageEncoder, ImageFormat, Rgb, RgbImage};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

/// A TIFF directory with one entry: orientation 6, a quarter turn clockwise.
const ROTATED_EXIF: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

pub fn encode_png(image: impl Into<DynamicImage>) -> Vec<u8> {
    let mut content = Cursor::new(Vec::new());
    image.into().write_to(&mut content, ImageFormat::Png).unwrap();
    content.into_inner()
}

pub fn create_photo(width: u32, height: u32) -> Vec<u8> {
    encode_png(RgbImage::from_pixel(width, height, Rgb([96, 88, 80])))
}

fn create_rotated_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut content = Vec::new();
    let mut encoder = JpegEncoder::new(&mut content);
    encoder.set_exif_metadata(ROTATED_EXIF.to_vec()).unwrap();
    RgbImage::new(width, height).write_with_encoder(encoder).unwrap();
    content
}

impl TestApp {
    pub async fn attach_photo(&self, claim_id: &str, shot: &str, content: Vec<u8>) -> ApiResponse {
        let file_id = self.client.upload_file("IMG_0142.jpg", content).await.expect_id();
        self.put_photo(claim_id, shot, &file_id).await
    }

    pub async fn list_photo_shots(&self, claim_id: &str) -> Vec<String> {
        let requirements = self.list_photo_requirements(claim_id).await;
        requirements.iter().map(|entry| entry["shot"].as_str().unwrap().to_owned()).collect()
    }

    async fn put_photo(&self, claim_id: &str, shot: &str, file_id: &str) -> ApiResponse {
        let path = format!("/claims/{claim_id}/photos/{shot}");
        self.client.put(&path, json!({ "file_id": file_id })).await
    }

    async fn list_photo_requirements(&self, claim_id: &str) -> Vec<Value> {
        let body = self.client.get(&format!("/claims/{claim_id}/photos")).await.expect_success();
        body["requirements"].as_array().unwrap().clone()
    }

    async fn get_photo_requirement(&self, claim_id: &str, shot: &str) -> Value {
        let requirements = self.list_photo_requirements(claim_id).await;
        requirements.into_iter().find(|entry| entry["shot"] == shot).unwrap()
    }

    async fn get_photo_file_id(&self, claim_id: &str, shot: &str) -> String {
        self.get_photo_requirement(claim_id, shot).await["file_id"].as_str().unwrap().to_owned()
    }

    /// Attaches `content` to a new claim, and returns the stored photo.
    pub async fn process_photo(&self, content: Vec<u8>) -> Vec<u8> {
        let claim_id = self.create_opened_claim().await;
        self.attach_photo(&claim_id, "valley", content).await.expect_success();
        let file_id = self.get_photo_file_id(&claim_id, "valley").await;
        self.client.get(&format!("/files/{file_id}")).await.content
    }
}

async fn create_claim_with_valley_photo(app: &TestApp) -> String {
    let claim_id = app.create_opened_claim().await;
    app.attach_photo(&claim_id, "valley", create_photo(40, 30)).await.expect_success();
    claim_id
}

#[sqlx::test]
async fn list_has_exactly_the_shots_of_the_lines(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let shots = app.list_photo_shots(&app.create_opened_claim().await).await;

    assert_eq!(shots, ["steep_pitch_gauge", "elevation", "eave_edge", "valley"]);
}

#[sqlx::test]
async fn excluded_line_needs_no_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    app.edit_counter_line(&claim_id, "high_roof", json!({ "included": false })).await;

    assert_eq!(app.list_photo_shots(&claim_id).await, ["steep_pitch_gauge", "eave_edge", "valley"]);
}

#[sqlx::test]
async fn shot_that_serves_two_lines_supports_their_sum(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    // Adds $240.00 of starter course to the $861.00 of drip edge.
    app.save_roof_answers(&claim_id, json!({ "eave_lf": "100" })).await;

    assert_eq!(app.list_photo_shots(&claim_id).await.len(), 4);
    let requirement = app.get_photo_requirement(&claim_id, "eave_edge").await;
    assert_eq!(requirement["supported_total"], "1101.00");
}

#[sqlx::test]
async fn shots_of_an_unopened_claim_are_withheld(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;

    let response = app.client.get(&format!("/claims/{claim_id}/photos")).await;

    response.assert_error(402, "claim_not_opened");
}

#[sqlx::test]
async fn photo_survives_the_exclusion_of_its_line(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_valley_photo(&app).await;

    app.edit_counter_line(&claim_id, "valley_lining", json!({ "included": false })).await;
    app.edit_counter_line(&claim_id, "valley_lining", json!({ "included": true })).await;

    assert_eq!(app.get_photo_requirement(&claim_id, "valley").await["done"], true);
}

#[sqlx::test]
async fn photo_survives_an_analysis_that_drops_its_line(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_valley_photo(&app).await;

    app.save_roof_answers(&claim_id, json!({ "valley_lf": "40" })).await;
    app.save_roof_answers(&claim_id, json!({ "valley_lf": "70" })).await;

    assert_eq!(app.get_photo_requirement(&claim_id, "valley").await["done"], true);
}

#[sqlx::test]
async fn photo_is_stored_upright(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let photo = app.process_photo(create_rotated_jpeg(80, 60)).await;

    assert_eq!(image::load_from_memory(&photo).unwrap().dimensions(), (60, 80));
}

#[sqlx::test]
async fn photo_is_stored_without_exif_data(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let photo = app.process_photo(create_rotated_jpeg(80, 60)).await;

    assert!(!photo.windows(4).any(|window| window == b"Exif"));
}

#[sqlx::test]
async fn large_photo_is_resized_to_1200_pixels(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let photo = app.process_photo(create_photo(2400, 200)).await;

    assert_eq!(image::load_from_memory(&photo).unwrap().dimensions(), (1200, 100));
}

#[sqlx::test]
async fn transparent_area_becomes_white(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let photo = app.process_photo(encode_png(DynamicImage::new_rgba8(8, 8))).await;

    assert_eq!(image::load_from_memory(&photo).unwrap().get_pixel(0, 0).0, [255; 4]);
}

#[sqlx::test]
async fn retake_deletes_the_upload_and_the_replaced_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let initial_object_count = app.count_stored_objects();
    app.attach_photo(&claim_id, "valley", create_photo(40, 30)).await.expect_success();

    app.attach_photo(&claim_id, "valley", create_photo(30, 40)).await.expect_success();
    app.run_jobs().await;

    assert_eq!(app.count_stored_objects(), initial_object_count + 1);
}

#[sqlx::test]
async fn repeated_attach_keeps_the_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let upload_id = app.client.upload_file("a.png", create_photo(40, 30)).await.expect_id();
    app.put_photo(&claim_id, "valley", &upload_id).await.expect_success();
    let expected_file_id = app.get_photo_file_id(&claim_id, "valley").await;

    app.put_photo(&claim_id, "valley", &upload_id).await.expect_success();

    assert_eq!(app.get_photo_file_id(&claim_id, "valley").await, expected_file_id);
}

#[sqlx::test]
async fn attaching_another_shots_file_keeps_that_shot_done(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_valley_photo(&app).await;
    let file_id = app.get_photo_file_id(&claim_id, "valley").await;

    app.put_photo(&claim_id, "elevation", &file_id).await.expect_success();

    assert_eq!(app.get_photo_requirement(&claim_id, "valley").await["done"], true);
}

#[sqlx::test]
async fn deleted_photo_is_needed_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_valley_photo(&app).await;

    app.client.delete(&format!("/claims/{claim_id}/photos/valley")).await.expect_success();

    assert_eq!(app.get_photo_requirement(&claim_id, "valley").await["done"], false);
}

#[sqlx::test]
async fn pdf_is_refused_as_a_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;

    let response = app.attach_photo(&claim_id, "valley", b"%PDF-1.7\n".to_vec()).await;

    response.assert_error(415, "image_unreadable");
}

#[sqlx::test]
async fn photo_that_declares_268_megapixels_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let mut content = create_rotated_jpeg(8, 8);
    // The frame header has the height and the width 5 bytes after its marker.
    let marker_index = content.windows(2).position(|window| window == [0xFF, 0xC0]).unwrap();
    content[marker_index + 5..][..4].copy_from_slice(&[0x40, 0, 0x40, 0]);

    app.attach_photo(&claim_id, "valley", content).await.assert_error(413, "image_too_large");
}

#[sqlx::test]
async fn upload_of_another_user_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_opened_claim().await;
    let other_client = app.create_other_client().await;
    let file_id = other_client.upload_file("a.png", create_photo(40, 30)).await.expect_id();

    app.put_photo(&claim_id, "valley", &file_id).await.assert_error(404, "not_found");
}

#[sqlx::test]
async fn deleting_a_photo_keeps_the_document_that_shares_its_file(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = create_claim_with_valley_photo(&app).await;
    let file_id = app.get_photo_file_id(&claim_id, "valley").await;
    app.post_stored_file(&claim_id, &file_id).await.expect_success();

    app.client.delete(&format!("/claims/{claim_id}/photos/valley")).await.expect_success();

    assert_eq!(app.list_documents(&claim_id).await[1]["file_id"], file_id);
}
