//! Builds letter-size PDFs in Courier, whose glyphs are all 0.6 em wide.

use pdf_writer::writers::Resources;
use pdf_writer::{Content, Finish, Name, Pdf, Rect, Ref, Str};

pub const PAGE_BOUNDS: Rect = Rect { x1: 0.0, y1: 0.0, x2: 612.0, y2: 792.0 };
const FONT_SIZE: f32 = 10.0;
/// The character code of the `fl` ligature.
pub const LIGATURE: &str = "\u{1}";
pub const FONT_NAME: Name = Name(b"F1");

/// A complete, reconciled table.
pub const TABLE: &str = "
DESCRIPTION         QUANTITY   UNIT PRICE    TAX      RCV
1. Drip edge       100.00 LF         3.00   6.00   306.00
Line Item Totals: BRAMWELL                  6.00   306.00";

/// Sets the size in the text matrix, with a font size of 1, as many estimate printers do.
pub fn draw_text(content: &mut Content, x: f32, y: f32, text: &str) {
    content.begin_text().set_font(FONT_NAME, 1.0);
    content.set_text_matrix([FONT_SIZE, 0.0, 0.0, FONT_SIZE, x, y]);
    content.show(Str(text.as_bytes())).end_text();
}

pub fn build_pdf(draw: impl FnOnce(&mut Content)) -> Vec<u8> {
    build_multipage_pdf(1, 0, draw)
}

/// Every page has the same content.
pub fn build_multipage_pdf(
    page_count: i32,
    rotation_degrees: i32,
    draw: impl FnOnce(&mut Content),
) -> Vec<u8> {
    let [catalog_id, tree_id, font_id, content_id] = [1, 2, 3, 4].map(Ref::new);
    let page_ids = (5..5 + page_count).map(Ref::new);
    let mut content = Content::new();
    draw(&mut content);

    let mut pdf = Pdf::new();
    pdf.catalog(catalog_id).pages(tree_id);
    pdf.pages(tree_id).kids(page_ids.clone()).count(page_count);
    let mut font = pdf.type1_font(font_id);
    font.base_font(Name(b"Courier")).encoding_custom().differences().consecutive(1, [Name(b"fl")]);
    font.finish();
    pdf.stream(content_id, &content.finish());
    for page_id in page_ids {
        let mut page = pdf.page(page_id);
        page.parent(tree_id).media_box(PAGE_BOUNDS);
        page.rotate(rotation_degrees).contents(content_id);
        page.resources().fonts().pair(FONT_NAME, font_id);
    }
    pdf.finish()
}

pub fn draw_rows(content: &mut Content, text: &str) {
    for (index, row) in text.lines().enumerate() {
        draw_text(content, 36.0, 740.0 - 1.6 * FONT_SIZE * index as f32, row);
    }
}

pub fn build_text_pdf(text: &str) -> Vec<u8> {
    build_pdf(|content| draw_rows(content, text))
}

/// Starts a PDF of one page. The caller adds the objects of its resources, with ids from 5.
pub fn start_pdf(
    bounds: Rect,
    content: &[u8],
    write_resources: impl FnOnce(&mut Resources),
) -> Pdf {
    let [catalog_id, tree_id, page_id, content_id] = [1, 2, 3, 4].map(Ref::new);
    let mut pdf = Pdf::new();
    pdf.catalog(catalog_id).pages(tree_id);
    pdf.pages(tree_id).kids([page_id]).count(1);
    pdf.stream(content_id, content);
    let mut page = pdf.page(page_id);
    page.parent(tree_id).media_box(bounds).contents(content_id);
    write_resources(&mut page.resources());
    page.finish();
    pdf
}
