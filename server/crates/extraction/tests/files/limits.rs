//! Small PDFs that would keep the PDF library busy almost endlessly.

use estimate::FailureReason;
use pdf_writer::types::CidFontType;
use pdf_writer::{Content, Finish, Name, Ref};

use crate::builder::{FONT_NAME, PAGE_BOUNDS, draw_text, start_pdf};
use crate::runner::assert_failure;

#[test]
fn huge_range_in_the_widths_of_a_font_exceeds_the_limit() {
    let [font_id, cid_font_id] = [5, 6].map(Ref::new);
    let mut content = Content::new();
    draw_text(&mut content, 100.0, 700.0, "Drip");
    let mut pdf = start_pdf(PAGE_BOUNDS, &content.finish(), |resources| {
        resources.fonts().pair(FONT_NAME, font_id);
    });
    pdf.type0_font(font_id)
        .base_font(Name(b"Helvetica"))
        .encoding_predefined(Name(b"Identity-H"))
        .descendant_font(cid_font_id);

    let mut cid_font = pdf.cid_font(cid_font_id);
    cid_font.subtype(CidFontType::Type2).base_font(Name(b"Helvetica"));
    cid_font.insert(Name(b"W")).array().items([0, i32::MAX, 500]);
    cid_font.finish();

    assert_failure(pdf.finish(), FailureReason::LimitExceeded);
}

#[test]
fn form_that_draws_itself_twice_exceeds_the_limit() {
    let (form_name, form_id) = (Name(b"Form"), Ref::new(5));
    let content = b"/Form Do /Form Do";
    let mut pdf = start_pdf(PAGE_BOUNDS, content, |resources| {
        resources.x_objects().pair(form_name, form_id);
    });

    pdf.form_xobject(form_id, content).bbox(PAGE_BOUNDS);

    assert_failure(pdf.finish(), FailureReason::LimitExceeded);
}
