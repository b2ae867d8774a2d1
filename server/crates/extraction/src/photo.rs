//! Opens a JPEG or PNG file as one page.

use std::io::Cursor;

use estimate::{FailureReason, Page, TextSource};
use image::{DynamicImage, GrayImage, ImageDecoder, ImageError, ImageReader, ImageResult};
use image::{Luma, LumaA, Pixel};
use imageproc::map::map_pixels;

use crate::scan::{ExtractedPage, Scan};

/// Holds a 64-megapixel photo.
const MAX_PIXEL_COUNT: u64 = 65_000_000;

/// Reads only the header.
pub fn extract_photo_page(bytes: Vec<u8>) -> Result<ExtractedPage, FailureReason> {
    let (width, height) = match open_decoder(&bytes) {
        Ok(decoder) => decoder.dimensions(),
        Err(ImageError::Limits(_)) => return Err(FailureReason::ImageTooLarge),
        Err(_) => return Err(FailureReason::Corrupt),
    };
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT {
        return Err(FailureReason::ImageTooLarge);
    }
    let page = Page { width: 0.0, height: 0.0, source: TextSource::Ocr, words: Vec::new() };
    Ok(ExtractedPage { page, scan: Some(Scan::Photo(bytes)) })
}

/// Applies the EXIF orientation, and shows transparent areas as white paper.
pub fn decode_photo(bytes: &[u8]) -> ImageResult<GrayImage> {
    let mut decoder = open_decoder(bytes)?;
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    image = if image.has_alpha() {
        map_pixels(&image.into_luma_alpha8(), blend_onto_white).into()
    } else {
        image.grayscale()
    };
    image.apply_orientation(orientation);
    Ok(image.into_luma8())
}

fn open_decoder(bytes: &[u8]) -> ImageResult<impl ImageDecoder> {
    ImageReader::new(Cursor::new(bytes)).with_guessed_format()?.into_decoder()
}

fn blend_onto_white(pixel: LumaA<u8>) -> Luma<u8> {
    let mut paper = LumaA([u8::MAX; 2]);
    paper.blend(&pixel);
    paper.to_luma()
}
