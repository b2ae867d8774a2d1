//! Turns a scan or a photo into dark, upright, straight rows on white.

use std::f64::consts::FRAC_PI_2;

use hayro::vello_cpu::kurbo::{Affine, Point, Rect};
use image::imageops::FilterType;
use image::metadata::Orientation;
use image::{DynamicImage, GrayImage};
use imageproc::morphology::{Mask, grayscale_dilate, grayscale_erode};

use super::distortion::{Distortion, measure_distortion, remove_distortion};
use super::glyphs::find_glyphs;

/// A letter-size page at 300 dpi.
pub const PAGE_SIDE_PIXELS: u32 = 3300;
const BACKGROUND_SIDE_PIXELS: u32 = 400;
/// At `BACKGROUND_SIDE_PIXELS`, a window of this radius is taller than a row of text.
const BACKGROUND_RADIUS_PIXELS: u8 = 3;
/// Above 255, so that the paper's grain saturates to white.
const BACKGROUND_LEVEL: u32 = 290;
/// The division would amplify the sensor noise in the dark surroundings of a sheet.
const MAX_NOISE_LEVEL: u8 = 16;
const MIN_GLYPH_COUNT: usize = 20;
/// Bounds the time spent on a dense page or on a photo of shingles.
const MAX_SAMPLED_GLYPH_COUNT: usize = 1500;
/// By the number of clockwise quarter turns.
const ORIENTATIONS: [Orientation; 4] = [
    Orientation::NoTransforms,
    Orientation::Rotate90,
    Orientation::Rotate180,
    Orientation::Rotate270,
];

/// A page of the standard size with even lighting, in its original orientation.
pub struct NormalizedPage {
    image: GrayImage,
    /// By the number of clockwise quarter turns that precede the correction.
    distortions: [Distortion; 4],
}

/// Returns `None` for a page without characters.
pub fn normalize_page(image: GrayImage) -> Option<NormalizedPage> {
    let image =
        DynamicImage::from(image).resize(PAGE_SIDE_PIXELS, PAGE_SIDE_PIXELS, FilterType::Triangle);
    let image = normalize_lighting(image);
    let glyphs = find_glyphs(&image);
    if glyphs.len() < MIN_GLYPH_COUNT {
        return None;
    }
    let bounds = Rect::new(0.0, 0.0, image.width().into(), image.height().into());
    let distortions = [0, 1, 2, 3].map(|turns| measure_turned_page(&glyphs, bounds, turns));
    Some(NormalizedPage { image, distortions })
}

impl NormalizedPage {
    /// Characters differ in height and width, so their lower edges align best on the upright page.
    pub fn guess_quarter_turns(&self) -> usize {
        let get_alignment = |turns: &usize| self.distortions[*turns].alignment;
        (0..4).rev().max_by(|a, b| get_alignment(a).total_cmp(&get_alignment(b))).unwrap_or(0)
    }

    pub fn straighten_rows(&self, quarter_turns: usize) -> DynamicImage {
        let mut image = DynamicImage::from(self.image.clone());
        image.apply_orientation(ORIENTATIONS[quarter_turns % 4]);
        remove_distortion(image.into_luma8(), self.distortions[quarter_turns % 4]).into()
    }
}

/// Divides each pixel by the brightness of the paper around it, which removes shadows.
fn normalize_lighting(image: DynamicImage) -> GrayImage {
    let thumbnail = image.thumbnail(BACKGROUND_SIDE_PIXELS, BACKGROUND_SIDE_PIXELS).into_luma8();
    let without_text = grayscale_dilate(&thumbnail, &Mask::square(BACKGROUND_RADIUS_PIXELS));
    // The extra pixel keeps the edge of a sheet or a shadow from becoming a dark line.
    let paper = grayscale_erode(&without_text, &Mask::square(BACKGROUND_RADIUS_PIXELS + 1));
    let background =
        DynamicImage::from(paper).resize_exact(image.width(), image.height(), FilterType::Triangle);
    let mut image = image.into_luma8();
    for (pixel, &paper) in image.iter_mut().zip(background.as_bytes()) {
        let level = u32::from(*pixel) * BACKGROUND_LEVEL / (u32::from(paper) + 1);
        let is_noise = paper.saturating_sub(*pixel) <= MAX_NOISE_LEVEL;
        *pixel = if is_noise { u8::MAX } else { level.try_into().unwrap_or(u8::MAX) };
    }
    image
}

fn measure_turned_page(glyphs: &[Rect], bounds: Rect, quarter_turns: u8) -> Distortion {
    let transform = Affine::translate(-bounds.center().to_vec2())
        .then_rotate(f64::from(quarter_turns) * FRAC_PI_2);
    let lower_edges: Vec<Point> = glyphs
        .iter()
        .step_by(glyphs.len().div_ceil(MAX_SAMPLED_GLYPH_COUNT))
        .map(|&glyph| transform.transform_rect_bbox(glyph))
        .map(|glyph| Point::new(glyph.center().x, glyph.y1))
        .collect();
    measure_distortion(&lower_edges, transform.transform_rect_bbox(bounds).size())
}
