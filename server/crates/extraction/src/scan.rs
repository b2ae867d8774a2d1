//! A page whose text may exist only as pixels or outlines.

use std::sync::Arc;
use std::time::Duration;

use anyhow::anyhow;
use estimate::Page;
use hayro::hayro_syntax::Pdf;
use hayro::vello_cpu::kurbo::Size;
use image::GrayImage;

use crate::pdf::render_pdf_page;
use crate::photo::decode_photo;
use crate::watchdog::run_with_watchdog;

/// A page takes about a second, and the work on the other pages in progress counts too.
const RENDER_CPU_TIMEOUT: Duration = Duration::from_secs(20);

pub struct ExtractedPage {
    pub page: Page,
    /// Present when OCR can read more than the embedded text has.
    pub scan: Option<Scan>,
}

pub enum Scan {
    /// An encoded JPEG or PNG file.
    Photo(Vec<u8>),
    PdfPage {
        pdf: Arc<Pdf>,
        page_index: usize,
        /// The size of one image pixel in points, on a page that draws only images.
        pixel_size: Option<Size>,
    },
}

impl Scan {
    pub fn load_image(&self) -> anyhow::Result<GrayImage> {
        match *self {
            Self::Photo(ref bytes) => Ok(decode_photo(bytes)?),
            Self::PdfPage { ref pdf, page_index, pixel_size } => {
                let pdf = Arc::clone(pdf);
                run_with_watchdog(RENDER_CPU_TIMEOUT, move |_| {
                    render_pdf_page(&pdf.pages()[page_index], pixel_size)
                })
                .map_err(|reason| anyhow!("rendering failed with reason={reason:?}"))?
            }
        }
    }
}
