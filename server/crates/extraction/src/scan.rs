//! A page whose text may exist only as pixels or outlines.

use anyhow::anyhow;
use estimate::Page;
use hayro::hayro_syntax::PdfData;
use hayro::vello_cpu::kurbo::Size;
use image::GrayImage;

use crate::pdf::render_pdf_page;
use crate::photo::decode_photo;

pub struct ExtractedPage {
    pub page: Page,
    /// Present when OCR can read more than the embedded text has.
    pub scan: Option<Scan>,
}

pub enum Scan {
    /// An encoded JPEG or PNG file.
    Photo(Vec<u8>),
    PdfPage {
        data: PdfData,
        page_index: usize,
        /// The size of one image pixel in points, on a page that draws only images.
        pixel_size: Option<Size>,
    },
}

impl Scan {
    pub fn load_image(&self) -> anyhow::Result<GrayImage> {
        match self {
            Self::Photo(bytes) => Ok(decode_photo(bytes)?),
            Self::PdfPage { data, page_index, pixel_size } => {
                render_pdf_page(data.clone(), *page_index, *pixel_size)
                    .map_err(|reason| anyhow!("rendering failed with reason={reason:?}"))
            }
        }
    }
}
