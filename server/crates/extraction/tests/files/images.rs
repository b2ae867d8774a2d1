//! Builds scans and photos of text. They show only the top of a page, which keeps OCR quick.

use std::io::Cursor;

use hayro::hayro_syntax::Pdf;
use hayro::vello_cpu::color::palette::css::WHITE;
use hayro::{RenderCache, RenderSettings};
use image::{DynamicImage, GrayImage, ImageFormat, Luma, RgbaImage};
use pdf_writer::{Content, Finish, Name, Rect, Ref};

use crate::builder::start_pdf;

/// About 200 dpi.
const PIXELS_PER_POINT: f32 = 2.75;
const HEIGHT_PIXELS: u16 = 400;

pub fn render_page(pdf_bytes: Vec<u8>) -> DynamicImage {
    let pdf = Pdf::new(pdf_bytes).expect("fixture is a valid PDF");
    let settings = RenderSettings {
        x_scale: PIXELS_PER_POINT,
        y_scale: PIXELS_PER_POINT,
        width: None,
        height: Some(HEIGHT_PIXELS),
        bg_color: WHITE,
    };
    let pixmap =
        hayro::render(&pdf.pages()[0], &RenderCache::new(), &Default::default(), &settings);
    let bytes = pixmap.data_as_u8_slice().to_vec();
    let image = RgbaImage::from_raw(pixmap.width().into(), pixmap.height().into(), bytes);
    DynamicImage::from(image.expect("pixmap is RGBA")).into_luma8().into()
}

pub fn encode_png(image: &DynamicImage) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, ImageFormat::Png).expect("image is encodable");
    bytes.into_inner()
}

pub fn build_blank_photo() -> Vec<u8> {
    encode_png(&GrayImage::from_pixel(400, 50, Luma([230])).into())
}

/// Builds a PDF whose only page is the grayscale `image`.
pub fn build_scanned_pdf(image: &DynamicImage) -> Vec<u8> {
    let [width, height] =
        [image.width(), image.height()].map(|side| side as f32 / PIXELS_PER_POINT);
    let (image_name, image_id) = (Name(b"Scan"), Ref::new(5));
    let mut content = Content::new();
    content.transform([width, 0.0, 0.0, height, 0.0, 0.0]).x_object(image_name);

    let mut pdf = start_pdf(Rect::new(0.0, 0.0, width, height), &content.finish(), |resources| {
        resources.x_objects().pair(image_name, image_id);
    });
    let mut object = pdf.image_xobject(image_id, image.as_bytes());
    object.width(image.width() as i32).height(image.height() as i32).bits_per_component(8);
    object.color_space().device_gray();
    object.finish();
    pdf.finish()
}
