//! These tests run Tesseract.

use estimate::{DocumentContent, Estimate};
use image::codecs::jpeg::JpegEncoder;
use image::{ImageEncoder, Luma, LumaA};
use imageproc::geometric_transformations::{Border, Interpolation, rotate_about_center};
use imageproc::map::{map_enumerated_pixels, map_pixels};

use crate::builder::{TABLE, build_pdf, build_text_pdf, draw_rows};
use crate::images::{build_scanned_pdf, encode_png, render_page};
use crate::runner::parse_files;

/// A little-endian TIFF block whose only entry is orientation 2: mirrored.
const MIRRORED_EXIF: &[u8] = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x02\0\0\0\0\0\0\0";

fn parse_estimate(files: &[Vec<u8>]) -> Estimate {
    match parse_files(files).content {
        DocumentContent::Estimate(estimate) => *estimate,
        other => panic!("expected an estimate, got {other:?}"),
    }
}

fn assert_table_is_read(file: Vec<u8>) {
    let estimate = parse_estimate(&[file]);

    assert_eq!(estimate.lines[0].description, "Drip edge");
    assert!(estimate.is_reconciled, "{estimate:?}");
}

#[test]
fn scanned_pdf_is_read() {
    assert_table_is_read(build_scanned_pdf(&render_page(build_text_pdf(TABLE))));
}

#[test]
fn sideways_photo_is_read() {
    assert_table_is_read(encode_png(&render_page(build_text_pdf(TABLE)).rotate90()));
}

#[test]
fn upside_down_photo_is_read() {
    assert_table_is_read(encode_png(&render_page(build_text_pdf(TABLE)).rotate180()));
}

#[test]
fn skewed_scan_is_read() {
    let image = render_page(build_text_pdf(TABLE)).into_luma8();
    let border = Border::Constant(Luma([u8::MAX]));

    let skewed = rotate_about_center(&image, 4_f32.to_radians(), Interpolation::Bilinear, border);

    assert_table_is_read(encode_png(&skewed.into()));
}

#[test]
fn amounts_in_a_shadow_are_read() {
    let image = render_page(build_text_pdf(TABLE)).into_luma8();

    let shaded = map_enumerated_pixels(&image, |x, _, Luma([level])| {
        let brightness = (1.0 - x as f32 / 1000.0).max(0.3);
        Luma([(f32::from(level) * brightness) as u8])
    });

    assert_table_is_read(encode_png(&shaded.into()));
}

#[test]
fn transparent_background_is_paper() {
    let image = render_page(build_text_pdf(TABLE)).into_luma8();

    let transparent = map_pixels(&image, |Luma([level])| LumaA([0, u8::MAX - level]));

    assert_table_is_read(encode_png(&transparent.into()));
}

#[test]
fn exif_orientation_is_applied() {
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(MIRRORED_EXIF.to_vec()).unwrap();

    render_page(build_text_pdf(TABLE)).fliph().write_with_encoder(encoder).unwrap();

    assert_table_is_read(jpeg);
}

#[test]
fn scan_completes_a_table_that_starts_on_a_text_page() {
    let first_page = build_text_pdf(
        "
DESCRIPTION         QUANTITY   UNIT PRICE    TAX      RCV
1. Drip edge       100.00 LF         3.00   6.00   306.00",
    );
    let second_page = render_page(build_text_pdf(
        "
DESCRIPTION         QUANTITY   UNIT PRICE    TAX      RCV
2. Valley metal     20.00 LF         7.00   0.00   140.00
Line Item Totals: BRAMWELL                  6.00   446.00",
    ));

    let estimate = parse_estimate(&[first_page, encode_png(&second_page)]);

    assert_eq!(estimate.lines[1].page_number, 2);
    assert!(estimate.is_reconciled);
}

#[test]
fn struck_line_is_read_as_paid_when_incurred() {
    let pdf = build_pdf(|content| {
        draw_rows(
            content,
            "DESCRIPTION         QUANTITY   UNIT PRICE    TAX      RCV
1. Drip edge       100.00 LF         3.00   6.00   306.00
2. Valley metal     21.00 LF         7.00   0.00   147.00
The code upgrade cost is payable when incurred.
Totals: Roof                                6.00   306.00",
        );
        content.set_line_width(0.5).move_to(36.0, 711.0).line_to(380.0, 711.0).stroke();
    });

    let estimate = parse_estimate(&[encode_png(&render_page(pdf))]);

    assert!(estimate.lines[1].is_paid_when_incurred, "{estimate:?}");
    assert!(!estimate.lines[1].is_unverified, "{estimate:?}");
}
