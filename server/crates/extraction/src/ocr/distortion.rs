//! Measures and removes skew, perspective and paper curvature. Most characters stand on a baseline,
//! so the best correction is the one that gathers their lower edges into the fewest rows.

use std::iter::successors;

use hayro::vello_cpu::kurbo::{Point, Size};
use image::{GrayImage, Luma};
use imageproc::geometric_transformations::{Border, Interpolation, warp_into_with};

/// Less than half the height of a lowercase letter.
const GRID_STEP_PIXELS: f64 = 8.0;
/// About 11 degrees.
const MAX_SKEW_STEPS: i32 = 30;
/// About 4 degrees between the middle row and the first or last.
const MAX_PERSPECTIVE_STEPS: i32 = 10;
/// A smaller distortion does not affect recognition, and resampling would blur the text.
const MIN_CORRECTED_OFFSET_PIXELS: f64 = 3.0;

/// A row's vertical offset in pixels, as the coefficients of [`calculate_terms`]: three for the
/// middle row, and three for their change from there to the last row.
#[derive(Clone, Copy, Default)]
struct Coefficients([f64; 6]);

#[derive(Clone, Copy, Default)]
pub struct Distortion {
    coefficients: Coefficients,
    /// Grows with the number of points that share a row after the correction.
    pub alignment: f64,
}

/// `points` are the lower edges of the characters, relative to the center of a page of `size`.
pub fn measure_distortion(points: &[Point], size: Size) -> Distortion {
    let grid = (-MAX_SKEW_STEPS..=MAX_SKEW_STEPS).flat_map(|skew| {
        (-MAX_PERSPECTIVE_STEPS..=MAX_PERSPECTIVE_STEPS).map(move |perspective| {
            let steps = [skew, 0, 0, perspective, 0, 0];
            Coefficients(steps.map(|count| f64::from(count) * GRID_STEP_PIXELS))
        })
    });
    let mut best = select_best(grid, points, size, GRID_STEP_PIXELS);
    for step in successors(Some(GRID_STEP_PIXELS), |step| (*step > 1.0).then_some(step / 2.0)) {
        let select_candidate =
            |candidates: Vec<_>| select_best(candidates, points, size, step.max(2.0));
        best = select_candidate(vec![best.coefficients]);
        while let neighbor = select_candidate(best.coefficients.list_neighbors(step))
            && neighbor.alignment > best.alignment
        {
            best = neighbor;
        }
    }
    best
}

/// The result is larger than `image`, so that no corner is cut off.
pub fn remove_distortion(image: GrayImage, distortion: Distortion) -> GrayImage {
    let coefficients = distortion.coefficients;
    let max_offset: f64 = coefficients.0.iter().map(|coefficient| coefficient.abs()).sum();
    if max_offset < MIN_CORRECTED_OFFSET_PIXELS {
        return image;
    }
    let half = Size::new(image.width().into(), image.height().into()) / 2.0;
    let slope = coefficients.0[0] / half.width;
    let output_half = half + Size::new(slope.abs() * half.height, max_offset).round();
    let find_source = |x: f32, y: f32| {
        let y = f64::from(y) - output_half.height;
        // Skew tilts the columns as much as the rows.
        let x = f64::from(x) - output_half.width - slope * y;
        let (offset, change) = coefficients.calculate_offsets(x / half.width);
        let y = (y + offset) / (1.0 - change / half.height);
        ((x + half.width) as f32, (y + half.height) as f32)
    };
    let mut output = GrayImage::new(2 * output_half.width as u32, 2 * output_half.height as u32);
    let border = Border::Constant(Luma([u8::MAX]));
    warp_into_with(&image, find_source, Interpolation::Bilinear, border, &mut output);
    output
}

impl Coefficients {
    /// Returns the middle row's offset at `x`, and its change from there to the last row.
    fn calculate_offsets(&self, x: f64) -> (f64, f64) {
        let [linear, quadratic, cubic] = calculate_terms(x);
        let sum_terms =
            |factors: &[f64]| factors[0] * linear + factors[1] * quadratic + factors[2] * cubic;
        (sum_terms(&self.0[..3]), sum_terms(&self.0[3..]))
    }

    fn list_neighbors(self, step: f64) -> Vec<Self> {
        let adjust_coefficient = |index: usize, change: f64| {
            let mut neighbor = self;
            neighbor.0[index] += change;
            neighbor
        };
        (0..self.0.len())
            .flat_map(|index| [adjust_coefficient(index, -step), adjust_coefficient(index, step)])
            .collect()
    }
}

/// Legendre polynomials of `x` in -1..=1. They are orthogonal, so each can be fitted by itself.
fn calculate_terms(x: f64) -> [f64; 3] {
    [x, 1.5 * x * x - 0.5, (2.5 * x * x - 1.5) * x]
}

fn select_best(
    candidates: impl IntoIterator<Item = Coefficients>,
    points: &[Point],
    size: Size,
    bin_height: f64,
) -> Distortion {
    let measure_candidate = |coefficients| Distortion {
        coefficients,
        alignment: measure_alignment(coefficients, points, size, bin_height),
    };
    let distortions = candidates.into_iter().map(measure_candidate);
    distortions.max_by(|a, b| a.alignment.total_cmp(&b.alignment)).unwrap_or_default()
}

/// Returns the sum of squares of a histogram of the corrected heights of `points`.
fn measure_alignment(
    coefficients: Coefficients,
    points: &[Point],
    size: Size,
    bin_height: f64,
) -> f64 {
    // Twice the page's height, because the correction moves points beyond its edges.
    let mut counts = vec![0_u32; (2.0 * size.height / bin_height) as usize];
    for point in points {
        let (offset, change) = coefficients.calculate_offsets(2.0 * point.x / size.width);
        let y = point.y - offset - change * 2.0 * point.y / size.height;
        if let Some(count) = counts.get_mut(((y + size.height) / bin_height) as usize) {
            *count += 1;
        }
    }
    // Overlapping pairs of bins also count a row that lies on the boundary between two.
    counts.windows(2).map(|pair| f64::from(pair[0] + pair[1]).powi(2)).sum()
}
