//! Reads a document's scans in parallel, and reads again those that the parser doubts.

mod distortion;
mod glyphs;
mod page;
mod preprocessing;
mod rulings;
mod tesseract;
mod tsv;

use std::collections::BTreeMap;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::time::{Duration, Instant};

use estimate::{Page, TextSource, find_doubtful_pages, merge_reading};
use rayon::iter::{ParallelBridge, ParallelIterator};

use crate::scan::Scan;
use page::{RecognizedPage, RetryFilter, recognize_page};
pub use preprocessing::PAGE_SIDE_PIXELS;
pub use tesseract::is_tesseract_installed;

/// A long, poor scan ends with unverified lines instead of reaching the caller's timeout.
const MAX_DURATION_BEFORE_RETRY: Duration = Duration::from_secs(240);

/// Receives the number of scans that have been read once, and the number of scans.
pub type ProgressCallback<'a> = &'a (dyn Fn(usize, usize) + Sync);

/// Replaces each of `pages` that has a legible scan, at the same index, with its recognized words.
pub fn recognize_scans(
    mut pages: Vec<Page>,
    scans: &[Option<Scan>],
    report_progress: ProgressCallback,
) -> Vec<Page> {
    let start_time = Instant::now();
    let scans: Vec<(usize, &Scan)> = scans
        .iter()
        .enumerate()
        .filter_map(|(index, scan)| Some((index, scan.as_ref()?)))
        .collect();
    let finished_count = AtomicUsize::new(0);
    report_progress(0, scans.len());
    let recognized_pages = read_in_parallel(&scans, |scan| {
        let result = scan.load_image().and_then(recognize_page);
        report_progress(finished_count.fetch_add(1, Ordering::Relaxed) + 1, scans.len());
        result
    });
    for (index, _) in scans {
        match recognized_pages.get(&index) {
            Some(recognized) => pages[index] = recognized.page.clone(),
            None if pages[index].words.is_empty() => pages[index].source = TextSource::Ocr,
            None => {}
        }
    }
    for filter in [RetryFilter::Blur, RetryFilter::Widen, RetryFilter::Shrink] {
        if start_time.elapsed() > MAX_DURATION_BEFORE_RETRY {
            break;
        }
        retry_doubtful_pages(&mut pages, &recognized_pages, filter);
    }
    pages
}

fn retry_doubtful_pages(
    pages: &mut [Page],
    recognized_pages: &BTreeMap<usize, RecognizedPage>,
    filter: RetryFilter,
) {
    let doubtful_pages: Vec<(usize, &RecognizedPage)> = find_doubtful_pages(pages)
        .into_iter()
        .filter_map(|index| Some((index, recognized_pages.get(&index)?)))
        .collect();
    let readings = read_in_parallel(&doubtful_pages, |page| page.recognize_again(filter).map(Some));
    for (index, reading) in readings {
        merge_reading(pages, index, &reading);
    }
}

/// Returns the results by page index. A page that fails is omitted like an illegible one, which
/// leaves the estimate unreconciled if the page has lines.
fn read_in_parallel<Input: Sync, Output: Send>(
    inputs: &[(usize, &Input)],
    read_page: impl Fn(&Input) -> anyhow::Result<Option<Output>> + Sync,
) -> BTreeMap<usize, Output> {
    let read_input = |&(index, input): &(usize, &Input)| {
        let output = read_page(input)
            .inspect_err(|error| eprintln!("OCR failed at page_index={index}: {error:#}"));
        Some((index, output.ok()??))
    };
    // The bridge hands out one page at a time, so that no thread idles while another has a backlog.
    inputs.iter().par_bridge().filter_map(read_input).collect()
}
