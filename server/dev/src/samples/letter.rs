use super::page::{Page, build_pdf};

/// Returns a carrier's letter, which is neither an estimate nor a measurement report.
pub fn build_letter_pdf() -> Vec<u8> {
    let mut page = Page::new("Lone Prairie Mutual");
    page.draw_heading("We received your claim")
        .draw_row("Dear Dana Whitlock,")
        .draw_row("We are sorry to hear about the hail damage at 4821 Pecan Hollow Dr.")
        .draw_row("An adjuster will call you within three business days to schedule an inspection.")
        .draw_row("Until then, protect your home from further damage and keep your receipts.");
    build_pdf(vec![page])
}
