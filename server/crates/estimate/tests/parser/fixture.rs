//! Turns monospaced text into pages. Two or more spaces separate cells. The first character of a
//! row is its style: a space for a new paragraph, `~` for wrapped text, `-` for struck-through
//! text, `.` for a small label and `!` for a stamp on the row above, and `_` for the page's footer.

use estimate::{DocumentContent, Estimate, EstimateLine, Page, TextSource, Word, parse_document};

const FONT_SIZE: f32 = 10.0;
const LABEL_FONT_SIZE: f32 = 6.0;
const STAMP_FONT_SIZE: f32 = 72.0;
const CHARACTER_WIDTH: f32 = 5.0;
const FOOTER_BASELINE: f32 = 730.0;

/// The header of [`parse_table`].
pub const HEADER: &str = "
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV";
/// A complete, reconciled table.
pub const TABLE: &str = "
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Totals: Roof                                        6.00    306.00     50.00    256.00
 Line Item Totals: BRAMWELL                          6.00    306.00     50.00    256.00";

pub fn build_page(text: &str) -> Page {
    let mut words = Vec::new();
    let mut baseline = 40.0;
    for row in text.lines().filter(|row| !row.is_empty()) {
        let (style, content) = row.split_at(1);
        baseline = match style {
            "." | "!" => baseline,
            "~" => baseline + 1.1 * FONT_SIZE,
            "_" => FOOTER_BASELINE,
            _ => baseline + 1.6 * FONT_SIZE,
        };
        let font_size = match style {
            "." => LABEL_FONT_SIZE,
            "!" => STAMP_FONT_SIZE,
            _ => FONT_SIZE,
        };
        let is_struck_through = style == "-";
        let mut left = 36.0;
        for text in content.split(' ').map(str::to_owned) {
            let right = left + CHARACTER_WIDTH * text.chars().count() as f32;
            if !text.is_empty() {
                words.push(Word {
                    text,
                    left,
                    right,
                    baseline,
                    font_size,
                    is_struck_through,
                    is_corroborated: false,
                });
            }
            left = right + CHARACTER_WIDTH;
        }
    }
    Page { width: 612.0, height: 792.0, source: TextSource::Embedded, words }
}

pub fn build_ocr_page(text: &str) -> Page {
    Page { source: TextSource::Ocr, ..build_page(text) }
}

pub fn parse_texts(texts: &[&str]) -> DocumentContent {
    parse_document(&texts.iter().map(|text| build_page(text)).collect::<Vec<_>>())
}

pub fn expect_estimate(content: DocumentContent) -> Estimate {
    match content {
        DocumentContent::Estimate(estimate) => *estimate,
        other => panic!("expected an estimate, got {other:?}"),
    }
}

pub fn parse_estimate(texts: &[&str]) -> Estimate {
    expect_estimate(parse_texts(texts))
}

pub fn parse_table(rows: &str) -> Estimate {
    parse_estimate(&[&format!("{HEADER}{rows}")])
}

pub fn parse_ocr_table(rows: &str) -> Estimate {
    expect_estimate(parse_document(&[build_ocr_page(&format!("{HEADER}{rows}"))]))
}

/// Formats each line as `number | description | quantity unit | price | markup | total`.
pub fn format_lines(estimate: &Estimate) -> Vec<String> {
    let format_line = |line: &EstimateLine| {
        let EstimateLine { line_no, description, quantity, unit, tax_and_markup, .. } = line;
        let [price, total] = [line.unit_price, line.total]
            .map(|amount| amount.map_or("none".into(), |value| value.to_string()));
        format!(
            "{line_no} | {description} | {quantity} {unit} | {price} | {tax_and_markup} | {total}"
        )
    };
    estimate.lines.iter().map(format_line).collect()
}
