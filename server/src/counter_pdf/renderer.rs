//! Runs Typst. The engine has no file resolver, so the template can read only its inputs.

use std::sync::LazyLock;

use anyhow::anyhow;
use serde_json::Value;
use typst::foundations::{Bytes, Dict, IntoValue};
use typst::text::Font;
use typst_as_lib::{TypstEngine, TypstTemplateMainFile};
use typst_layout::PagedDocument;
use typst_pdf::PdfOptions;

use super::content::PdfContent;
use crate::validation::collapse_whitespace;

const TEMPLATE: &str = include_str!("../../templates/counter.typ");
const FONT_FILES: [&[u8]; 3] = [
    include_bytes!("../../assets/fonts/Inter-Regular.otf"),
    include_bytes!("../../assets/fonts/Inter-SemiBold.otf"),
    include_bytes!("../../assets/fonts/NotoEmoji-Regular.ttf"),
];

static FONTS: LazyLock<Vec<Font>> =
    LazyLock::new(|| FONT_FILES.into_iter().map(Bytes::new).flat_map(Font::iter).collect());
static ENGINE: LazyLock<TypstEngine<TypstTemplateMainFile>> =
    LazyLock::new(|| TypstEngine::builder().main_file(TEMPLATE).fonts(FONTS.clone()).build());

pub struct PdfImages {
    pub logo: Option<Vec<u8>>,
    /// One for each of the content's captions.
    pub photos: Vec<Vec<u8>>,
}

pub struct RenderedPdf {
    pub content: Vec<u8>,
    pub page_count: usize,
}

/// Blocks while it typesets.
pub fn typeset_pdf(content: &PdfContent, images: PdfImages) -> anyhow::Result<RenderedPdf> {
    let mut content = serde_json::to_value(content)?;
    sanitize_strings(&mut content);
    let photos: Vec<Bytes> = images.photos.into_iter().map(Bytes::new).collect();
    let inputs = Dict::from_iter([
        ("content".into(), Bytes::new(serde_json::to_vec(&content)?).into_value()),
        ("logo".into(), images.logo.map(Bytes::new).into_value()),
        ("photos".into(), photos.into_value()),
    ]);
    let document: PagedDocument = ENGINE.compile_with_input(inputs).output?;
    let content = typst_pdf::pdf(&document, &PdfOptions::default())
        .map_err(|errors| anyhow!("PDF export failed: {errors:?}"))?;
    Ok(RenderedPdf { content, page_count: document.pages().len() })
}

fn sanitize_strings(value: &mut Value) {
    match value {
        Value::String(text) => *text = sanitize_text(text),
        Value::Array(elements) => elements.iter_mut().for_each(sanitize_strings),
        Value::Object(fields) => fields.values_mut().for_each(sanitize_strings),
        _ => {}
    }
}

/// A tab would print as nothing, and a character that the fonts lack as a box. A missing symbol is
/// dropped; a missing letter becomes `?`, so that the preview shows the loss.
fn sanitize_text(text: &str) -> String {
    let has_glyph =
        |character: char| FONTS.iter().any(|font| font.info().coverage.contains(character.into()));
    let printable_text: String = collapse_whitespace(text)
        .chars()
        .filter(|&character| has_glyph(character) || character.is_alphanumeric())
        .map(|character| if has_glyph(character) { character } else { '?' })
        .collect();
    collapse_whitespace(&printable_text)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn emoji_is_kept_with_its_joiners() {
        assert_eq!(sanitize_text("Ridge 👷‍🔧 cap"), "Ridge 👷‍🔧 cap");
    }

    #[test]
    fn tab_and_line_break_become_spaces() {
        assert_eq!(sanitize_text("Ridge\tcap\r\nvent"), "Ridge cap vent");
    }

    #[test]
    fn letter_without_a_glyph_becomes_a_question_mark() {
        assert_eq!(sanitize_text("Peña 王"), "Peña ?");
    }
}
