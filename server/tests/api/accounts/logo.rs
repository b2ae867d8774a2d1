use std::io::Cursor;

use eavemark_dev::api_client::ApiResponse;
use image::codecs::jpeg::JpegEncoder;
use image::{
    GenericImageView, ImageDecoder, ImageEncoder, ImageFormat, ImageReader, RgbImage, RgbaImage,
};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

/// One entry: orientation 6, which means "rotate 90 degrees clockwise".
const ROTATION_EXIF: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

pub fn create_transparent_png(width: u32, height: u32) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    RgbaImage::new(width, height).write_to(&mut png, ImageFormat::Png).unwrap();
    png.into_inner()
}

fn create_rotated_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(ROTATION_EXIF.to_vec()).unwrap();
    RgbImage::new(width, height).write_with_encoder(encoder).unwrap();
    jpeg
}

impl TestApp {
    pub async fn upload_account_logo(&self, content: Vec<u8>) -> ApiResponse {
        let file_id = self.client.upload_file("logo", content).await.expect_id();
        self.client.put("/account/logo", json!({ "file_id": file_id })).await
    }
}

async fn download_logo(app: &TestApp) -> Vec<u8> {
    let user = app.client.get("/account").await.body;
    app.client.get(&format!("/files/{}", user["logo_file_id"].as_str().unwrap())).await.content
}

#[sqlx::test]
async fn large_logo_is_reduced_to_600_pixels(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.upload_account_logo(create_transparent_png(1200, 40)).await;

    let logo = image::load_from_memory(&download_logo(&app).await).unwrap();
    assert_eq!(logo.dimensions(), (600, 20));
}

#[sqlx::test]
async fn logo_keeps_its_transparency(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.upload_account_logo(create_transparent_png(8, 8)).await;

    let logo = image::load_from_memory(&download_logo(&app).await).unwrap();
    assert_eq!(logo.get_pixel(0, 0).0, [0, 0, 0, 0]);
}

#[sqlx::test]
async fn exif_rotation_moves_into_the_pixels(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.upload_account_logo(create_rotated_jpeg(32, 16)).await;

    let reader = ImageReader::new(Cursor::new(download_logo(&app).await));
    let mut logo = reader.with_guessed_format().unwrap().into_decoder().unwrap();
    assert_eq!((logo.dimensions(), logo.exif_metadata().unwrap()), ((16, 32), None));
}

#[sqlx::test]
async fn uploads_and_the_replaced_logo_are_deleted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.upload_account_logo(create_transparent_png(8, 8)).await;

    app.upload_account_logo(create_transparent_png(9, 9)).await;
    app.run_jobs().await;

    assert_eq!(app.count_stored_objects(), 1);
}

#[sqlx::test]
async fn removed_logo_is_deleted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.upload_account_logo(create_transparent_png(8, 8)).await;

    let user = app.client.delete("/account/logo").await.expect_success();
    app.run_jobs().await;

    assert_eq!((&user["logo_file_id"], app.count_stored_objects()), (&Value::Null, 0));
}

#[sqlx::test]
async fn pdf_is_refused_as_a_logo(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.upload_account_logo(b"%PDF-1.7".to_vec()).await.assert_error(415, "logo_not_image");
}

#[sqlx::test]
async fn corrupt_image_keeps_the_current_logo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let png = create_transparent_png(8, 8);
    let expected_user = app.upload_account_logo(png.clone()).await.expect_success();

    app.upload_account_logo(png[..20].to_vec()).await.assert_error(415, "image_unreadable");

    assert_eq!(app.client.get("/account").await.body, expected_user);
}

#[sqlx::test]
async fn file_of_another_user_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let file_id = app.client.upload_file("logo", create_transparent_png(8, 8)).await.expect_id();
    let other_client = app.create_other_client().await;

    let response = other_client.put("/account/logo", json!({ "file_id": file_id })).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn document_page_used_as_the_logo_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let file_id = app.client.upload_file("page", create_transparent_png(8, 8)).await.expect_id();
    let documents_path = format!("/claims/{}/documents", app.create_claim().await);
    app.client.post(&documents_path, json!({ "file_ids": [file_id] })).await.expect_success();

    app.client.put("/account/logo", json!({ "file_id": file_id })).await.expect_success();

    assert_eq!(app.client.get(&format!("/files/{file_id}")).await.status, 200);
}
