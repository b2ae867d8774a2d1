//! Converts Tesseract's word boxes into words with a baseline and a font size.

use estimate::{Word, find_median};

pub const POINTS_PER_PIXEL: f32 = 72.0 / 300.0;
/// The height of a capital or a digit, between those of Times and Helvetica.
const CAPITAL_HEIGHT_EM: f32 = 0.7;
const DESCENDER_DEPTH_EM: f32 = 0.2;
const DESCENDING_CHARACTERS: &str = "gjpqyQ()[]{}|@_$,;";
/// On Tesseract's scale of 0 to 100.
const MIN_LEGIBLE_CONFIDENCE: f32 = 75.0;
/// Specks are read as one or two characters, often with a high confidence.
const MIN_RATED_WORD_LENGTH: usize = 4;
/// One or two confident words occur by chance, even on a page that is upside down.
const MIN_RATED_WORD_COUNT: usize = 12;
/// Leaves room for a line number beside the legible words.
const TEXT_MARGIN_POINTS: f32 = 30.0;

/// Coordinates are in points.
pub struct WordBox<'a> {
    /// The block, paragraph and line numbers.
    line_id: [&'a str; 3],
    left: f32,
    top: f32,
    width: f32,
    height: f32,
    confidence: f32,
    text: &'a str,
}

impl WordBox<'_> {
    fn is_rated(&self) -> bool {
        self.text.chars().count() >= MIN_RATED_WORD_LENGTH
    }

    fn is_legible(&self) -> bool {
        self.is_rated() && self.confidence >= MIN_LEGIBLE_CONFIDENCE
    }

    fn has_descender(&self) -> bool {
        self.text.contains(|character| DESCENDING_CHARACTERS.contains(character))
    }

    fn has_capital_height(&self) -> bool {
        self.text.contains(|c: char| c.is_uppercase() || c.is_numeric() || "bdfhikl".contains(c))
    }

    fn estimate_font_size(&self) -> f32 {
        self.height / (CAPITAL_HEIGHT_EM + self.get_depth_em())
    }

    fn estimate_baseline(&self) -> f32 {
        self.top + self.height - self.get_depth_em() * self.estimate_font_size()
    }

    fn get_depth_em(&self) -> f32 {
        if self.has_descender() { DESCENDER_DEPTH_EM } else { 0.0 }
    }
}

/// Omits what lies beside the legible text, such as punched holes and the table under a sheet.
pub fn parse_word_boxes(tsv: &str) -> Vec<WordBox<'_>> {
    let mut boxes: Vec<WordBox> = tsv.lines().filter_map(parse_word_box).collect();
    let legible = boxes.iter().filter(|word| word.is_legible());
    let left = legible.clone().map(|word| word.left).fold(f32::INFINITY, f32::min);
    let right = legible.map(|word| word.left + word.width).fold(0.0, f32::max);
    boxes.retain(|word| {
        !word.text.is_empty()
            && word.left + word.width > left - TEXT_MARGIN_POINTS
            && word.left < right + TEXT_MARGIN_POINTS
    });
    boxes
}

/// Returns the fraction of the words that Tesseract is confident of.
pub fn measure_legibility(boxes: &[WordBox]) -> f32 {
    let rated_count = boxes.iter().filter(|word| word.is_rated()).count();
    boxes.iter().filter(|word| word.is_legible()).count() as f32
        / rated_count.max(MIN_RATED_WORD_COUNT) as f32
}

pub fn build_words(boxes: &[WordBox]) -> Vec<Word> {
    boxes.chunk_by(|a, b| a.line_id == b.line_id).flat_map(build_line).collect()
}

/// A speck or a ruling enlarges a word's box, so the words of a line share its median metrics.
fn build_line(boxes: &[WordBox]) -> Vec<Word> {
    let tall_boxes = || boxes.iter().filter(|word| word.has_capital_height());
    let find_metric = |estimate: fn(&WordBox) -> f32| {
        find_median(tall_boxes().map(estimate)).unwrap_or_else(|| estimate(&boxes[0]))
    };
    let baseline = find_metric(|word| word.estimate_baseline());
    let font_size = find_metric(|word| word.estimate_font_size());
    let build_word = |word: &WordBox| Word {
        text: word.text.to_owned(),
        left: word.left,
        right: word.left + word.width,
        baseline,
        font_size,
        is_struck_through: false,
        is_corroborated: false,
    };
    boxes.iter().map(build_word).collect()
}

fn parse_word_box(record: &str) -> Option<WordBox<'_>> {
    let fields: Vec<&str> = record.split('\t').collect();
    let [_, _, block, paragraph, line, _, left, top, width, height, confidence, text] = fields[..]
    else {
        return None;
    };
    let parse_length = |pixels: &str| Some(pixels.parse::<f32>().ok()? * POINTS_PER_PIXEL);
    Some(WordBox {
        line_id: [block, paragraph, line],
        left: parse_length(left)?,
        top: parse_length(top)?,
        width: parse_length(width)?,
        height: parse_length(height)?,
        confidence: confidence.parse().ok()?,
        text: text.trim(),
    })
}
