use estimate::{Page, TextSource};
use extraction::{MAX_PAGE_COUNT, extract_pdf_pages};
use pdf_writer::Content;
use pdf_writer::types::TextRenderingMode;

use crate::builder::{LIGATURE, build_multipage_pdf, build_pdf, draw_text};

fn extract_page(bytes: Vec<u8>) -> Page {
    extract_pdf_pages(bytes, MAX_PAGE_COUNT).expect("the PDF is valid").remove(0).page
}

fn extract_texts(draw: impl FnOnce(&mut Content)) -> Vec<String> {
    extract_page(build_pdf(draw)).words.into_iter().map(|word| word.text).collect()
}

fn is_struck_by_line(height: f32, gray: f32) -> bool {
    let page = extract_page(build_pdf(|content| {
        draw_text(content, 100.0, 700.0, "Drip");
        content
            .set_stroke_gray(gray)
            .move_to(90.0, 700.0 + height)
            .line_to(200.0, 700.0 + height)
            .stroke();
    }));
    page.words[0].is_struck_through
}

#[test]
fn words_are_positioned_on_the_upright_page_at_every_rotation() {
    for rotation_degrees in [0, 90, 180, 270] {
        let bytes = build_multipage_pdf(1, rotation_degrees, |content| {
            draw_text(content, 100.0, 700.0, "Drip")
        });

        let page = extract_page(bytes);

        let word = &page.words[0];
        let geometry = [page.width, word.left, word.right, word.baseline, word.font_size];
        assert_eq!(geometry.map(f32::round), [612.0, 100.0, 124.0, 92.0, 10.0]);
    }
}

#[test]
fn narrow_gap_without_a_space_splits_words() {
    let texts = extract_texts(|content| {
        draw_text(content, 100.0, 700.0, "15.88");
        draw_text(content, 131.9, 700.0, "SQ");
    });

    assert_eq!(texts, ["15.88", "SQ"]);
}

#[test]
fn kerning_does_not_split_a_word() {
    let texts = extract_texts(|content| {
        draw_text(content, 100.0, 700.0, "Val");
        draw_text(content, 118.5, 700.0, "ley metal");
    });

    assert_eq!(texts, ["Valley", "metal"]);
}

#[test]
fn backward_shift_splits_words() {
    let texts = extract_texts(|content| {
        draw_text(content, 200.0, 700.0, "RCV");
        draw_text(content, 100.0, 700.0, "TAX");
    });

    assert_eq!(texts, ["RCV", "TAX"]);
}

#[test]
fn vertical_shift_splits_words() {
    let texts = extract_texts(|content| {
        draw_text(content, 100.0, 700.0, "TAX");
        draw_text(content, 118.0, 704.0, "1");
    });

    assert_eq!(texts, ["TAX", "1"]);
}

#[test]
fn text_outside_the_page_is_dropped() {
    let texts = extract_texts(|content| {
        draw_text(content, -100.0, 700.0, "F5");
        draw_text(content, 100.0, 700.0, "Drip");
    });

    assert_eq!(texts, ["Drip"]);
}

#[test]
fn text_outside_the_clip_is_dropped() {
    let texts = extract_texts(|content| {
        content.save_state().rect(0.0, 0.0, 50.0, 50.0).clip_nonzero().end_path();
        draw_text(content, 300.0, 700.0, "F6");
        content.restore_state();
        draw_text(content, 100.0, 700.0, "Drip");
    });

    assert_eq!(texts, ["Drip"]);
}

#[test]
fn overprinted_words_appear_once() {
    let texts = extract_texts(|content| {
        draw_text(content, 100.0, 700.0, "Dwelling Roof");
        draw_text(content, 100.3, 700.0, "Dwelling Roof");
    });

    assert_eq!(texts, ["Dwelling", "Roof"]);
}

#[test]
fn filled_and_stroked_text_appears_once() {
    let texts = extract_texts(|content| {
        content.set_text_rendering_mode(TextRenderingMode::FillStroke);
        draw_text(content, 100.0, 700.0, "Roof");
    });

    assert_eq!(texts, ["Roof"]);
}

#[test]
fn diagonal_watermark_is_dropped() {
    let texts = extract_texts(|content| {
        draw_text(content, 100.0, 700.0, "Drip edge");
        content.transform([0.7, 0.7, -0.7, 0.7, 100.0, 680.0]);
        draw_text(content, 0.0, 0.0, "DRAFT");
    });

    assert_eq!(texts, ["Drip", "edge"]);
}

#[test]
fn ligature_is_expanded() {
    let texts =
        extract_texts(|content| draw_text(content, 100.0, 700.0, &format!("{LIGATURE}ashing")));

    assert_eq!(texts, ["flashing"]);
}

#[test]
fn line_through_a_word_strikes_it() {
    assert!(is_struck_by_line(3.0, 0.0));
}

#[test]
fn underline_does_not_strike_a_word() {
    assert!(!is_struck_by_line(-1.0, 0.0));
}

#[test]
fn line_of_another_color_does_not_strike_a_word() {
    assert!(!is_struck_by_line(3.0, 0.5));
}

#[test]
fn invisible_text_layer_counts_as_ocr() {
    let page = extract_page(build_pdf(|content| {
        content.set_text_rendering_mode(TextRenderingMode::Invisible);
        draw_text(content, 100.0, 700.0, "Drip");
    }));

    assert_eq!(page.source, TextSource::Ocr);
}
