//! Draws letter-size pages row by row. Coordinates are in points.

use pdf_writer::{Content, Name, Pdf, Rect, Ref, Str};

pub const LEFT_MARGIN: f32 = 40.0;
pub const RIGHT_MARGIN: f32 = 572.0;
const FONT_SIZE: f32 = 8.5;
const TITLE_FONT_SIZE: f32 = 14.0;
const ROW_HEIGHT: f32 = 16.0;
const REGULAR_FONT: Name = Name(b"Helvetica");
const BOLD_FONT: Name = Name(b"Helvetica-Bold");

pub struct Page {
    content: Content,
    baseline: f32,
}

impl Page {
    pub fn new(title: &str) -> Self {
        let mut page = Self { content: Content::new(), baseline: 744.0 };
        page.draw_text(BOLD_FONT, TITLE_FONT_SIZE, LEFT_MARGIN, title).end_row();
        page
    }

    pub fn draw_cell(&mut self, left: f32, text: &str) -> &mut Self {
        self.draw_text(REGULAR_FONT, FONT_SIZE, left, text)
    }

    pub fn draw_right_aligned_cell(&mut self, right: f32, text: &str) -> &mut Self {
        self.draw_cell(right - FONT_SIZE * text.chars().map(get_width_em).sum::<f32>(), text)
    }

    pub fn draw_row(&mut self, text: &str) -> &mut Self {
        self.draw_cell(LEFT_MARGIN, text).end_row()
    }

    pub fn draw_heading(&mut self, text: &str) -> &mut Self {
        self.end_row().draw_text(BOLD_FONT, FONT_SIZE, LEFT_MARGIN, text).end_row()
    }

    pub fn underline_row(&mut self) -> &mut Self {
        self.draw_rule(-0.5 * FONT_SIZE)
    }

    pub fn strike_row(&mut self) -> &mut Self {
        self.draw_rule(0.3 * FONT_SIZE)
    }

    pub fn end_row(&mut self) -> &mut Self {
        self.baseline -= ROW_HEIGHT;
        self
    }

    fn draw_rule(&mut self, baseline_offset: f32) -> &mut Self {
        let y = self.baseline + baseline_offset;
        self.content.set_line_width(0.5).move_to(LEFT_MARGIN, y).line_to(RIGHT_MARGIN, y).stroke();
        self
    }

    fn draw_text(&mut self, font: Name, font_size: f32, left: f32, text: &str) -> &mut Self {
        self.content.begin_text().set_font(font, font_size).next_line(left, self.baseline);
        self.content.show(Str(text.as_bytes())).end_text();
        self
    }
}

/// Helvetica's widths: exact for amounts, and the average capital's for letters.
fn get_width_em(character: char) -> f32 {
    match character {
        '0'..='9' | '$' => 0.556,
        '.' | ',' | ' ' | 'I' => 0.278,
        '(' | ')' => 0.333,
        _ => 0.69,
    }
}

pub fn build_pdf(pages: Vec<Page>) -> Vec<u8> {
    let mut pdf = Pdf::new();
    let mut next_id = Ref::new(1);
    let tree_id = next_id.bump();
    pdf.catalog(next_id.bump()).pages(tree_id);
    let fonts = [REGULAR_FONT, BOLD_FONT].map(|name| (name, next_id.bump()));
    for (name, font_id) in fonts {
        pdf.type1_font(font_id).base_font(name).encoding_predefined(Name(b"WinAnsiEncoding"));
    }
    let mut page_ids = Vec::new();
    for page in pages {
        let (page_id, content_id) = (next_id.bump(), next_id.bump());
        pdf.stream(content_id, &page.content.finish());
        let mut writer = pdf.page(page_id);
        writer.parent(tree_id).media_box(Rect::new(0.0, 0.0, 612.0, 792.0)).contents(content_id);
        writer.resources().fonts().pairs(fonts);
        page_ids.push(page_id);
    }
    pdf.pages(tree_id).count(page_ids.len() as i32).kids(page_ids);
    pdf.finish()
}
