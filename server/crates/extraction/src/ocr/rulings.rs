//! Erases strike-through, underlines and cell borders, which make a row illegible to Tesseract.

use image::{DynamicImage, GrayImage, Luma};

/// Includes the gray ink of a paid-when-incurred line.
const MAX_INK_LEVEL: u8 = 215;
/// Longer than a dash, and than the joined serifs of a word.
const MIN_RULING_LENGTH_PIXELS: usize = 60;
const MAX_RULING_THICKNESS_PIXELS: u32 = 8;

/// Keeps the part of a ruling where a character crosses it.
pub fn erase_rulings(image: &DynamicImage) -> DynamicImage {
    let image = image.to_luma8();
    let mut output = image.clone();
    for (y, row) in (0..).zip(image.chunks(image.width() as usize)) {
        let mut left = 0;
        for run in row.chunk_by(|&a, &b| is_ink(a) == is_ink(b)) {
            let right = left + run.len() as u32;
            if is_ink(run[0]) && run.len() >= MIN_RULING_LENGTH_PIXELS {
                let sections = (left..right).map(|x| measure_cross_section(&image, x, y));
                erase_thin_sections(&mut output, sections.collect());
            }
            left = right;
        }
    }
    output.into()
}

/// A vertical run of ink.
struct CrossSection {
    x: u32,
    top: u32,
    height: u32,
}

fn measure_cross_section(image: &GrayImage, x: u32, y: u32) -> CrossSection {
    let has_ink = |y: &u32| is_ink(image.get_pixel(x, *y)[0]);
    let limit = MAX_RULING_THICKNESS_PIXELS as usize + 1;
    let above_count = (0..y).rev().take(limit).take_while(has_ink).count() as u32;
    let remaining_count = (y..image.height()).take(limit).take_while(has_ink).count() as u32;
    CrossSection { x, top: y - above_count, height: above_count + remaining_count }
}

/// The lower quartile is the ruling's own thickness, since characters touch much of its length.
fn erase_thin_sections(image: &mut GrayImage, mut sections: Vec<CrossSection>) {
    sections.sort_by_key(|section| section.height);
    let max_height = MAX_RULING_THICKNESS_PIXELS.min(sections[sections.len() / 4].height + 1);
    for section in sections.iter().take_while(|section| section.height <= max_height) {
        for y in section.top..section.top + section.height {
            image.put_pixel(section.x, y, Luma([u8::MAX]));
        }
    }
}

fn is_ink(level: u8) -> bool {
    level <= MAX_INK_LEVEL
}
