//! Recognizes the words of one page image.

use std::cmp;

use estimate::{Page, TextSource};
use image::imageops::FilterType;
use image::{DynamicImage, GrayImage};

use super::preprocessing::normalize_page;
use super::rulings::erase_rulings;
use super::tesseract::{detect_quarter_turns, recognize_text};
use super::tsv::{POINTS_PER_PIXEL, build_words, measure_legibility, parse_word_boxes};

/// Fractions of confident words. Upside-down text stays below the first, and blurred text and
/// textures below the second.
const MIN_UPRIGHT_LEGIBILITY: f32 = 0.45;
const MIN_LEGIBILITY: f32 = 0.2;
const BLUR_SIGMA_PIXELS: f32 = 1.2;
const WIDE_SCALE: f32 = 1.4;
const SMALL_SCALE: f32 = 0.7;

pub struct RecognizedPage {
    pub page: Page,
    /// Upright and straightened.
    image: DynamicImage,
    legibility: f32,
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
    let read_turned_page = |quarter_turns| {
        let image = normalized.straighten_rows(quarter_turns);
        let (page, legibility) = read_image(&erase_rulings(&image))?;
        anyhow::Ok(RecognizedPage { page, image, legibility })
    };
    let quarter_turns = normalized.guess_quarter_turns();
    let mut recognized = read_turned_page(quarter_turns)?;
    // Tesseract's own orientation check is too slow to run on every page. It fails on a page
    // of a few rows, whose capitals and digits align equally well upside down.
    if recognized.legibility < MIN_UPRIGHT_LEGIBILITY
        && let further_turns @ 1.. = detect_quarter_turns(&recognized.image).unwrap_or(2)
    {
        let turned = read_turned_page(quarter_turns + further_turns)?;
        recognized = cmp::max_by(recognized, turned, |a, b| a.legibility.total_cmp(&b.legibility));
    }
    Ok((recognized.legibility >= MIN_LEGIBILITY).then_some(recognized))
}

impl RecognizedPage {
    /// Returns another reading in the same coordinates.
    pub fn recognize_again(&self, filter: RetryFilter) -> anyhow::Result<Page> {
        let image = match filter {
            RetryFilter::Blur => self.image.blur(BLUR_SIGMA_PIXELS),
            RetryFilter::Widen => {
                scale_image(&erase_rulings(&self.image).blur(BLUR_SIGMA_PIXELS), WIDE_SCALE, 1.0)
            }
            RetryFilter::Shrink => {
                scale_image(&erase_rulings(&self.image), SMALL_SCALE, SMALL_SCALE)
            }
        };
        let (page, _) = read_image(&image)?;
        Ok(resize_page(page, self.page.width, self.page.height))
    }
}

/// Returns the page and its legibility.
fn read_image(image: &DynamicImage) -> anyhow::Result<(Page, f32)> {
    let tsv = recognize_text(image)?;
    let boxes = parse_word_boxes(&tsv);
    let page = Page {
        width: image.width() as f32 * POINTS_PER_PIXEL,
        height: image.height() as f32 * POINTS_PER_PIXEL,
        source: TextSource::Ocr,
        words: build_words(&boxes),
    };
    Ok((page, measure_legibility(&boxes)))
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
