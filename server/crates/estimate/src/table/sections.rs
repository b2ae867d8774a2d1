//! Builds section paths. A heading looks like any other text, so it is identified afterwards, by
//! the total that repeats its name.

use std::collections::HashSet;
use std::mem;

use rust_decimal::Decimal;

use super::roof::read_roof_block;
use crate::layout::Row;
use crate::text::{join_words, to_key};
use crate::{EstimateLine, RoofBlock, Word};

/// A worksheet heading separates its levels with a dash after two spaces.
const MIN_LEVEL_GAP_EM: f32 = 0.4;

/// The content between two totals.
#[derive(Default)]
pub struct Section {
    pub path: Vec<String>,
    pub lines: Vec<EstimateLine>,
    pub notes: Vec<String>,
    pub roof: Option<RoofBlock>,
    /// The printed total of `lines`.
    pub total: Option<Decimal>,
    /// The page of the total.
    pub last_page_number: u32,
}

/// A text row before a section's first line.
struct LeadingRow<'a> {
    row: &'a Row,
    section_index: usize,
}

#[derive(Default)]
pub struct SectionBuilder<'a> {
    pub current: Section,
    closed: Vec<Section>,
    /// The rows that can still be the heading of an open section or area.
    leading_rows: Vec<LeadingRow<'a>>,
}

impl<'a> SectionBuilder<'a> {
    pub fn add_leading_row(&mut self, row: &'a Row) {
        self.leading_rows.push(LeadingRow { row, section_index: self.closed.len() });
    }

    pub fn clear_leading_rows(&mut self) {
        self.leading_rows.clear();
    }

    /// Closes the current section, which has a table of its own.
    pub fn close_leaf(&mut self, name: &str, total: Option<Decimal>) {
        let start_index =
            self.leading_rows.partition_point(|leading| leading.section_index < self.closed.len());
        let rows: Vec<&Row> =
            self.leading_rows[start_index..].iter().map(|leading| leading.row).collect();
        let heading_index = rows.iter().rposition(|row| has_heading(row, name));
        // A sketch can repeat the name below the measurements.
        let block_index = rows.iter().position(|row| has_heading(row, name)).unwrap_or(0);
        self.current.roof = read_roof_block(&rows[block_index..]);
        self.current.path =
            if name.is_empty() { read_worksheet_path(&rows) } else { vec![name.to_owned()] };
        self.current.total = total;
        if let Some(index) = heading_index {
            self.leading_rows.truncate(start_index + index);
        }
        self.closed.push(mem::take(&mut self.current));
    }

    /// Prepends `name` to the path of each section since the heading with that name.
    pub fn close_parent(&mut self, name: &str) {
        let section_count = self.closed.len();
        self.leading_rows.retain(|leading| leading.section_index < section_count);
        self.current = Section::default();
        let Some(index) =
            self.leading_rows.iter().rposition(|leading| has_heading(leading.row, name))
        else {
            return;
        };
        for section in &mut self.closed[self.leading_rows[index].section_index..] {
            section.path.insert(0, name.to_owned());
        }
        self.leading_rows.truncate(index);
    }

    /// Whether the current section has lines, or starts with the heading `name`.
    pub fn is_leaf(&self, name: &str) -> bool {
        let mut own_rows =
            self.leading_rows.iter().filter(|leading| leading.section_index == self.closed.len());
        !self.current.lines.is_empty() || own_rows.any(|leading| has_heading(leading.row, name))
    }

    pub fn into_sections(mut self) -> Vec<Section> {
        if !self.current.lines.is_empty() {
            // No total names this section. Its heading precedes its measurements and wall openings.
            let mut rows = self.leading_rows.iter().map(|leading| leading.row);
            let heading =
                rows.rfind(|row| row.count_amounts() == 0 && !row.key.contains("opensinto"));
            let name = heading.and_then(|row| row.split_cells().next()).unwrap_or_default();
            self.close_leaf(&join_words(name), None);
        }
        for Section { path, notes, .. } in &mut self.closed {
            notes.retain(|note| {
                !is_heading(note, &path.concat()) && !path.iter().any(|name| is_heading(note, name))
            });
        }
        self.closed
    }
}

/// Numbers the later sections of the same path: `Roof`, `Roof (2)`.
pub fn make_paths_unique(sections: &mut [Section]) {
    let mut paths = HashSet::new();
    for Section { path, .. } in sections {
        let name = path.last().cloned().unwrap_or_default();
        let mut occurrence = 1;
        while !paths.insert(path.clone()) {
            occurrence += 1;
            path.pop();
            path.push(format!("{name} ({occurrence})"));
        }
    }
}

fn has_heading(row: &Row, name: &str) -> bool {
    row.split_cells().any(|cell| is_heading(&join_words(cell), name))
}

/// Symbility prints the kind of a plan before its name: `ROOFPLAN: Dwelling`.
fn is_heading(text: &str, name: &str) -> bool {
    let key = to_key(name);
    let plan_name = text.split_once(':').filter(|(kind, _)| !kind.contains(char::is_lowercase));
    !key.is_empty()
        && (to_key(text) == key || plan_name.is_some_and(|(_, name)| to_key(name) == key))
}

/// Reads the path from the first paragraph of a section whose total has no name.
fn read_worksheet_path(rows: &[&Row]) -> Vec<String> {
    let paragraph =
        rows.chunk_by(|above, row| row.is_wrapped_from(above)).next().unwrap_or_default();
    let mut path = Vec::new();
    let mut level: Vec<Word> = Vec::new();
    for row in paragraph {
        for (index, word) in row.words.iter().enumerate() {
            let gap = row.words[..index].last().map_or(0.0, |previous| word.left - previous.right);
            if word.text == "-" && gap > MIN_LEVEL_GAP_EM * row.font_size {
                path.push(join_words(&mem::take(&mut level)));
            } else {
                level.push(word.clone());
            }
        }
    }
    path.push(join_words(&level));
    path.retain(|name| !name.is_empty());
    path
}
