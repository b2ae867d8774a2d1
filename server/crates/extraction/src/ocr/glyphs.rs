//! Locates the characters of a page without recognizing them.

use std::ops::RangeInclusive;

use hayro::vello_cpu::kurbo::Rect;
use image::{GrayImage, Luma};
use imageproc::contrast::{ThresholdType, otsu_level, threshold};
use imageproc::region_labelling::{Connectivity, connected_components};

/// The longer side of a character. Specks are smaller; rulings, logos and page edges are larger.
const GLYPH_SIZE_PIXELS: RangeInclusive<f64> = 10.0..=70.0;

/// Returns the bounds of each connected dark region that has the size of a character.
pub fn find_glyphs(image: &GrayImage) -> Vec<Rect> {
    let binary = threshold(image, otsu_level(image), ThresholdType::Binary);
    let labels = connected_components(&binary, Connectivity::Eight, Luma([u8::MAX]));
    let mut regions: Vec<Option<Rect>> = Vec::new();
    for (x, y, &Luma([label])) in labels.enumerate_pixels().filter(|(.., label)| label[0] != 0) {
        let index = label as usize;
        regions.resize(regions.len().max(index + 1), None);
        let pixel = Rect::from_origin_size((f64::from(x), f64::from(y)), (1.0, 1.0));
        regions[index] = Some(regions[index].map_or(pixel, |region| region.union(pixel)));
    }
    let is_glyph = |region: &Rect| GLYPH_SIZE_PIXELS.contains(&region.size().max_side());
    regions.into_iter().flatten().filter(is_glyph).collect()
}
