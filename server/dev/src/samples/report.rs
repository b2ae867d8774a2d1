use super::page::{Page, build_pdf};

/// Returns a measurement report of the sample estimate's roof.
pub fn build_report_pdf() -> Vec<u8> {
    let mut page = Page::new("Roof Measurement Report");
    page.draw_row("4821 Pecan Hollow Dr, Plano, TX 75024")
        .draw_heading("Lengths, Areas and Pitches")
        .draw_row("Total Area (All Pitches) = 2,840 sq ft")
        .draw_row("Predominant Pitch = 8/12")
        .draw_row("Ridges = 86 ft (3 Ridges)")
        .draw_row("Hips = 0 ft (0 Hips)")
        .draw_row("Valleys = 62 ft (4 Valleys)")
        .draw_row("Rakes = 104 ft (6 Rakes)")
        .draw_row("Eaves/Starter = 142 ft (6 Eaves)")
        .draw_row("Drip Edge (Eaves + Rakes) = 246 ft (12 Lengths)")
        .draw_row("Flashing = 8 ft (1 Lengths)")
        .draw_row("Step flashing = 18 ft (2 Lengths)");
    build_pdf(vec![page])
}
