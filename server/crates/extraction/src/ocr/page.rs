//! Recognizes the words of one page image.

use estimate::{Page, TextSource};
use image::imageops::FilterType;
use image::{DynamicImage, GrayImage};

use super::preprocessing::normalize_page;
use super::rulings::erase_rulings;
use super::tesseract::{detect_quarter_turns, recognize_text};
use super::tsv::{POINTS_PER_PIXEL, build_words, measure_legibility, parse_word_boxes};

/// Upside-down text, blurred text and textures stay below this fraction of confident words.
const MIN_LEGIBILITY: f32 = 0.3;
const BLUR_SIGMA_PIXELS: f32 = 1.2;
const WIDE_SCALE: f32 = 1.4;
const SMALL_SCALE: f32 = 0.7;

pub struct RecognizedPage {
    pub page: Page,
    /// Upright and straightened.
    image: DynamicImage,
}

/// A change to the image after which Tesseract makes other mistakes.
#[derive(Clone, Copy)]
pub enum RetryFilter {
    /// Joins the broken strokes of a fax or a black-and-white scan. Keeps the rulings, in case
    /// erasing them damaged a character.
    Blur,
    /// Separates narrow characters, such as those of `7.1`.
    Widen,
    /// Smooths ragged edges.
    Shrink,
}

/// Returns `None` for a page without legible text.
pub fn recognize_page(image: GrayImage) -> anyhow::Result<Option<RecognizedPage>> {
    let Some(normalized) = normalize_page(image) else { return Ok(None) };
    let quarter_turns = normalized.guess_quarter_turns();
    let image = normalized.straighten_rows(quarter_turns);
    if let Some(page) = read_image(&erase_rulings(&image))? {
        return Ok(Some(RecognizedPage { page, image }));
    }
    // Tesseract's own orientation check is too slow to run on every page.
    let Some(further_turns @ 1..) = detect_quarter_turns(&image) else { return Ok(None) };
    let image = normalized.straighten_rows(quarter_turns + further_turns);
    Ok(read_image(&erase_rulings(&image))?.map(|page| RecognizedPage { page, image }))
}

impl RecognizedPage {
    /// Returns another reading in the same coordinates.
    pub fn recognize_again(&self, filter: RetryFilter) -> anyhow::Result<Option<Page>> {
        let image = match filter {
            RetryFilter::Blur => self.image.blur(BLUR_SIGMA_PIXELS),
            RetryFilter::Widen => {
                scale_image(&erase_rulings(&self.image).blur(BLUR_SIGMA_PIXELS), WIDE_SCALE, 1.0)
            }
            RetryFilter::Shrink => {
                scale_image(&erase_rulings(&self.image), SMALL_SCALE, SMALL_SCALE)
            }
        };
        Ok(read_image(&image)?.map(|page| resize_page(page, self.page.width, self.page.height)))
    }
}

fn read_image(image: &DynamicImage) -> anyhow::Result<Option<Page>> {
    let tsv = recognize_text(image)?;
    let boxes = parse_word_boxes(&tsv);
    Ok((measure_legibility(&boxes) >= MIN_LEGIBILITY).then(|| Page {
        width: image.width() as f32 * POINTS_PER_PIXEL,
        height: image.height() as f32 * POINTS_PER_PIXEL,
        source: TextSource::Ocr,
        words: build_words(&boxes),
    }))
}

fn scale_image(image: &DynamicImage, x_scale: f32, y_scale: f32) -> DynamicImage {
    let width = (image.width() as f32 * x_scale) as u32;
    let height = (image.height() as f32 * y_scale) as u32;
    image.resize_exact(width, height, FilterType::Triangle)
}

fn resize_page(mut page: Page, width: f32, height: f32) -> Page {
    let (x_scale, y_scale) = (width / page.width, height / page.height);
    for word in &mut page.words {
        word.left *= x_scale;
        word.right *= x_scale;
        word.baseline *= y_scale;
        word.font_size *= y_scale;
    }
    Page { width, height, ..page }
}
