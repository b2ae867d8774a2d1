//! Joins a page's glyphs into upright words.

use std::collections::HashMap;
use std::ops::RangeInclusive;

use estimate::{Page, TextSource, Word};
use hayro::vello_cpu::kurbo::{Affine, Point, Rect};
use unicode_normalization::char::decompose_compatible;

use super::device::{PositionedGlyph, Segment};

/// A quantity and its unit can be 0.19 em apart with no space between them.
const MAX_GLYPH_GAP_EM: f64 = 0.10;
const MAX_GLYPH_SHIFT_EM: f64 = 0.3;
/// Less than the narrowest advance, so that a doubled letter is not an overprint.
const MAX_OVERPRINT_OFFSET_EM: f64 = 0.12;
const MAX_ANGLE_DIFFERENCE_DEGREES: usize = 3;
const STRIKE_HEIGHT_EM: RangeInclusive<f64> = 0.15..=0.55;
const LIGATURES: RangeInclusive<char> = '\u{FB00}'..='\u{FB06}';

pub fn build_page(bounds: Rect, mut glyphs: Vec<PositionedGlyph>, segments: &[Segment]) -> Page {
    // Text at any other angle is a watermark or a sketch label.
    let angle_degrees = find_dominant_angle(&glyphs);
    glyphs.retain(|glyph| {
        let difference = glyph.angle_degrees.abs_diff(angle_degrees);
        difference.min(360 - difference) <= MAX_ANGLE_DIFFERENCE_DEGREES
    });
    // Fill-and-stroke text draws each glyph twice.
    glyphs.dedup_by(|next, glyph| next.text == glyph.text && is_overprint(next, glyph.origin));

    let rotation = Affine::rotate(-(angle_degrees as f64).to_radians());
    let rotated_bounds = rotation.transform_rect_bbox(bounds);
    let to_upright = rotation.then_translate(-rotated_bounds.origin().to_vec2());
    for glyph in &mut glyphs {
        glyph.origin = to_upright * glyph.origin;
    }
    let horizontal_segments: Vec<Segment> = segments
        .iter()
        .map(|segment| Segment {
            bounds: to_upright.transform_rect_bbox(segment.bounds),
            ..*segment
        })
        .filter(|segment| segment.bounds.width() > segment.bounds.height())
        .collect();

    Page {
        width: rotated_bounds.width() as f32,
        height: rotated_bounds.height() as f32,
        source: detect_source(&glyphs),
        words: build_words(&glyphs, &horizontal_segments),
    }
}

fn find_dominant_angle(glyphs: &[PositionedGlyph]) -> usize {
    let mut glyph_counts = [0_usize; 360];
    for glyph in glyphs {
        glyph_counts[glyph.angle_degrees] += 1;
    }
    // Reversed, so that a tie selects the smallest angle.
    (0..360).rev().max_by_key(|&angle| glyph_counts[angle]).unwrap_or(0)
}

/// A scanner stores its own OCR result as invisible text over the image.
fn detect_source(glyphs: &[PositionedGlyph]) -> TextSource {
    let invisible_count = glyphs.iter().filter(|glyph| glyph.is_invisible).count();
    if invisible_count * 2 > glyphs.len() { TextSource::Ocr } else { TextSource::Embedded }
}

fn build_words(glyphs: &[PositionedGlyph], segments: &[Segment]) -> Vec<Word> {
    let mut origins_by_text: HashMap<String, Vec<Point>> = HashMap::new();
    let mut words = Vec::new();
    for run in glyphs.chunk_by(is_same_word).filter(|run| !is_blank(&run[0])) {
        let (first, last) = (&run[0], &run[run.len() - 1]);
        let text = join_glyphs(run);
        let origins = origins_by_text.entry(text.clone()).or_default();
        if origins.iter().any(|&origin| is_overprint(first, origin)) {
            continue;
        }
        origins.push(first.origin);
        let right = last.origin.x + last.advance;
        words.push(Word {
            text,
            left: first.origin.x as f32,
            right: right as f32,
            baseline: first.origin.y as f32,
            font_size: first.font_size as f32,
            is_struck_through: segments.iter().any(|segment| is_strike(segment, first, right)),
            is_corroborated: false,
        });
    }
    words
}

fn is_same_word(glyph: &PositionedGlyph, next: &PositionedGlyph) -> bool {
    let gap_em = (next.origin.x - glyph.origin.x - glyph.advance) / glyph.font_size;
    let rise_em = (next.origin.y - glyph.origin.y) / glyph.font_size;
    !is_blank(glyph)
        && !is_blank(next)
        && (-MAX_GLYPH_SHIFT_EM..=MAX_GLYPH_GAP_EM).contains(&gap_em)
        && rise_em.abs() <= MAX_GLYPH_SHIFT_EM
}

fn is_blank(glyph: &PositionedGlyph) -> bool {
    glyph.text.chars().all(|character| character.is_whitespace() || character.is_control())
}

fn is_overprint(glyph: &PositionedGlyph, earlier_origin: Point) -> bool {
    glyph.origin.distance(earlier_origin) <= MAX_OVERPRINT_OFFSET_EM * glyph.font_size
}

/// Expands only ligatures: full normalization would also turn `1½` into `11⁄2`. Drops control
/// characters, because PostgreSQL cannot store a NUL.
fn join_glyphs(glyphs: &[PositionedGlyph]) -> String {
    let mut text = String::new();
    for character in glyphs.iter().flat_map(|glyph| glyph.text.chars()) {
        if LIGATURES.contains(&character) {
            decompose_compatible(character, |letter| text.push(letter));
        } else if !character.is_control() {
            text.push(character);
        }
    }
    text
}

fn is_strike(segment: &Segment, first_glyph: &PositionedGlyph, word_right: f64) -> bool {
    let Rect { x0, y0, x1, y1 } = segment.bounds;
    let origin = first_glyph.origin;
    segment.color == first_glyph.color
        && (x0..=x1).contains(&origin.x.midpoint(word_right))
        && [y0, y1]
            .iter()
            .all(|y| STRIKE_HEIGHT_EM.contains(&((origin.y - y) / first_glyph.font_size)))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn control_character_in_a_glyph_is_dropped() {
        let glyph = PositionedGlyph {
            text: "a\0".into(),
            origin: Point::ORIGIN,
            advance: 5.0,
            font_size: 10.0,
            angle_degrees: 0,
            color: None,
            is_invisible: false,
        };

        assert_eq!(join_glyphs(&[glyph]), "a");
    }
}
