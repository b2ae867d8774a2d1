//! Replaces the fonts that a PDF does not embed, where only text is extracted. Characters and widths
//! do not come from the substitute, but hayro scans its glyph names for each character that it draws.

use std::sync::Arc;

use hayro::hayro_interpret::font::{FontData, FontQuery};

/// The sections of a CFF font whose only glyph is `.notdef`.
const SECTIONS: [&[u8]; 6] = [
    &[1, 0, 4, 1],             // Header
    &[0, 1, 1, 1, 2, b'A'],    // Name
    &[0, 1, 1, 1, 3, 160, 17], // Top DICT: CharStrings start at byte 21
    &[0, 0],                   // Strings
    &[0, 0],                   // Global subroutines
    &[0, 1, 1, 1, 2, 14],      // CharStrings: `endchar`
];

/// Returns the font's data and its index in that data.
pub fn resolve_empty_font(_: &FontQuery) -> Option<(FontData, u32)> {
    Some((Arc::new(SECTIONS.concat()), 0))
}
