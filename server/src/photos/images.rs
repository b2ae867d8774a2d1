//! Decoding and resizing of uploaded images. Each function blocks for up to a second.

use std::io::Cursor;

use anyhow::Context;
use image::codecs::jpeg::JpegEncoder;
use image::error::{LimitError, LimitErrorKind};
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageReader, ImageResult, Limits, RgbImage, Rgba,
    RgbaImage, imageops,
};

use crate::error::{ApiError, ApiResult};

const MAX_SOURCE_SIDE_PIXELS: u32 = 20_000;
/// Holds a 64-megapixel photo.
const MAX_DECODED_BYTES: u64 = 200 * 1024 * 1024;
const MAX_PHOTO_SIDE_PIXELS: u32 = 1200;
/// Keeps a PDF with every `PhotoShot` and a logo under 7 MB.
const MAX_PHOTO_BYTES: usize = 240_000;
const JPEG_QUALITY: u8 = 75;

/// Returns the image with its EXIF orientation applied and no side above `max_side` pixels.
pub fn decode_upright_image(content: &[u8], max_side: u32) -> ApiResult<DynamicImage> {
    decode_image(content, max_side).map_err(|error| match error {
        ImageError::Limits(_) => ApiError::PayloadTooLarge("image_too_large"),
        _ => ApiError::UnsupportedMediaType("image_unreadable"),
    })
}

/// Returns an upright JPEG of at most `MAX_PHOTO_BYTES`, without metadata.
pub fn compress_photo(content: &[u8]) -> ApiResult<Vec<u8>> {
    let mut image = flatten_onto_white(decode_upright_image(content, MAX_PHOTO_SIDE_PIXELS)?);
    loop {
        let mut jpeg = Vec::new();
        JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY)
            .encode(&image, image.width(), image.height(), image::ExtendedColorType::Rgb8)
            .context("cannot encode the photo")?;
        if jpeg.len() <= MAX_PHOTO_BYTES {
            return Ok(jpeg);
        }
        let reduced_side = image.width().max(image.height()) * 5 / 6;
        image = DynamicImage::from(image).thumbnail(reduced_side, reduced_side).into_rgb8();
    }
}

fn decode_image(content: &[u8], max_side: u32) -> ImageResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SOURCE_SIDE_PIXELS);
    limits.max_image_height = Some(MAX_SOURCE_SIDE_PIXELS);
    let mut reader = ImageReader::new(Cursor::new(content)).with_guessed_format()?;
    reader.limits(limits);
    let mut decoder = reader.into_decoder()?;
    if decoder.total_bytes() > MAX_DECODED_BYTES {
        return Err(ImageError::Limits(LimitError::from_kind(LimitErrorKind::InsufficientMemory)));
    }
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    if image.width().max(image.height()) > max_side {
        image = image.thumbnail(max_side, max_side);
    }
    image.apply_orientation(orientation);
    Ok(image)
}

/// JPEG has no alpha channel, and dropping it would turn transparent areas black.
fn flatten_onto_white(image: DynamicImage) -> RgbImage {
    if !image.color().has_alpha() {
        return image.into_rgb8();
    }
    let mut background = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut background, &image.into_rgba8(), 0, 0);
    DynamicImage::from(background).into_rgb8()
}
