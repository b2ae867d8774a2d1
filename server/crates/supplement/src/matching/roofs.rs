//! Finds an estimate's roofs and the roof that a section belongs to.

use std::sync::LazyLock;

use estimate::{Estimate, RoofBlock};
use regex::Regex;

use super::{ClassifiedLine, Item, compile_pattern};

static OUTBUILDING: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"\b(garage|shed|gazebo|barn|carport|patio|shop|detached|outbuilding|other structure)s?\d*\b",
    )
});
static DWELLING: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"\b(dwelling|house|attached)\b"));

#[derive(Debug)]
pub struct Roofs {
    /// Never empty. A roof without a sketch has a block without measurements.
    pub blocks: Vec<RoofBlock>,
    pub main_index: usize,
}

impl Roofs {
    pub fn new(estimate: &Estimate, lines: &[ClassifiedLine]) -> Self {
        let covered_sections: Vec<&[String]> = lines
            .iter()
            .filter(|line| matches!(line.item, Item::Covering | Item::ShingleRepair))
            .map(|line| line.source.section.as_slice())
            .collect();

        let mut blocks = estimate.roofs.clone();
        for section in &covered_sections {
            let has_block = blocks.iter().any(|block| section.starts_with(&block.section));
            let has_dwelling = blocks.iter().any(|block| !is_outbuilding(&block.section));
            // Further sections of the dwelling, such as one per slope, are the same roof.
            if !has_block && (is_outbuilding(section) || !has_dwelling) {
                blocks.push(RoofBlock { section: section.to_vec(), ..RoofBlock::default() });
            }
        }
        if blocks.is_empty() {
            blocks.push(RoofBlock::default());
        }

        let main = blocks.iter().enumerate().rev().max_by_key(|(_, block)| {
            let has_covering = covered_sections.iter().any(|path| path.starts_with(&block.section));
            (!is_outbuilding(&block.section), has_covering, block.squares)
        });
        Self { main_index: main.map_or(0, |(index, _)| index), blocks }
    }

    pub fn find_index(&self, section: &[String]) -> Option<usize> {
        self.blocks.iter().position(|block| block.section == section)
    }

    /// Finds a roof of another revision of the estimate: by path, by name, then by area.
    pub fn find_counterpart_index(&self, other: &RoofBlock) -> Option<usize> {
        let has_same_name = |block: &RoofBlock| block.section.last() == other.section.last();
        let has_same_area =
            |block: &RoofBlock| block.squares.is_some() && block.squares == other.squares;
        self.find_index(&other.section)
            .or_else(|| self.find_unique_index(has_same_name))
            .or_else(|| self.find_unique_index(has_same_area))
    }

    fn find_unique_index(&self, predicate: impl Fn(&RoofBlock) -> bool) -> Option<usize> {
        let first_index = self.blocks.iter().position(&predicate);
        first_index.filter(|_| first_index == self.blocks.iter().rposition(&predicate))
    }

    /// A section outside every roof, such as "Code upgrades", counts toward the main roof: to
    /// ignore its lines would report them as missing.
    pub fn find_owner_index(&self, section: &[String]) -> Option<usize> {
        let enclosing =
            self.blocks.iter().enumerate().filter(|(_, block)| section.starts_with(&block.section));
        match enclosing
            .max_by_key(|(index, block)| (block.section.len(), *index == self.main_index))
        {
            Some((index, _)) => Some(index),
            None => (!is_outbuilding(section)).then_some(self.main_index),
        }
    }
}

fn is_outbuilding(section: &[String]) -> bool {
    let mut headings = section.iter().map(|heading| heading.to_lowercase());
    headings.any(|heading| OUTBUILDING.is_match(&heading) && !DWELLING.is_match(&heading))
}
