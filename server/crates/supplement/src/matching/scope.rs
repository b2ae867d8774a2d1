//! An estimate's classified lines, seen from one of its roofs.

use estimate::{Estimate, LineAction, RoofBlock};
use rust_decimal::{Decimal, dec};

use super::roofs::Roofs;
use super::waste_notes::is_counted_in_waste;
use super::{Allowance, ClassifiedLine, Item, LineSet, Material, Structure, Work};
use crate::money::{keep_positive, round_to_hundredths};
use crate::{Covering, Rule, Unit};

/// An estimate that replaces less than this share of the roof is a repair.
const REPLACEMENT_SHARE: Decimal = dec!(0.8);
/// A higher ratio of installed to removed squares means a short tear-off, not waste.
const MAX_WASTE_FACTOR: Decimal = dec!(1.3);

#[derive(Debug)]
pub struct Scope<'a> {
    pub estimate: &'a Estimate,
    pub roofs: Roofs,
    pub roof_index: usize,
    lines: Vec<ClassifiedLine<'a>>,
    /// The index of the roof that each of `lines` belongs to.
    owner_indexes: Vec<Option<usize>>,
}

impl<'a> Scope<'a> {
    /// Selects the main dwelling unless `roof_section` names a roof of `estimate`.
    pub fn new(estimate: &'a Estimate, roof_section: Option<&[String]>) -> Self {
        let lines: Vec<_> =
            estimate.lines.iter().filter_map(ClassifiedLine::classify_line).collect();
        let roofs = Roofs::new(estimate, &lines);
        let roof_index =
            roof_section.and_then(|section| roofs.find_index(section)).unwrap_or(roofs.main_index);
        let owner_indexes =
            lines.iter().map(|line| roofs.find_owner_index(&line.source.section)).collect();
        Self { estimate, roofs, roof_index, lines, owner_indexes }
    }

    pub fn get_roof(&self) -> &RoofBlock {
        &self.roofs.blocks[self.roof_index]
    }

    /// The selected roof's lines of `items`, and the claim-wide ones.
    pub fn select_lines(&self, items: &[Item]) -> LineSet<'_> {
        self.select_roof_lines(self.roof_index).filter_items(items)
    }

    /// The lines of `items` on every roof.
    pub fn select_estimate_lines(&self, items: &[Item]) -> LineSet<'_> {
        LineSet::new(self.lines.iter()).filter_items(items)
    }

    /// The selected roof's covering lines that name exactly `covering`.
    pub fn select_covering_lines(&self, covering: Covering) -> LineSet<'_> {
        self.select_lines(&[Item::Covering])
            .filter(|line| line.material == Material::Known(covering))
    }

    /// The lines that become unnecessary when the work of `rule` is added.
    pub fn select_superseded_lines(&self, rule: Rule) -> LineSet<'_> {
        let repairs = self.select_lines(&[Item::ShingleRepair]);
        match rule {
            Rule::TearOff => repairs.filter(|line| line.action == LineAction::Remove),
            Rule::RoofCovering => repairs.filter(|line| line.action != LineAction::Remove),
            _ => self.select_lines(rule.get_definition().items).filter(|line| {
                line.action == LineAction::DetachAndReset && rule.get_work() == Work::Installation
            }),
        }
    }

    /// Whether the estimate has a line of `items` that does not count toward the selected roof.
    pub fn has_lines_elsewhere(&self, items: &[Item]) -> bool {
        self.select_estimate_lines(items).len() > self.select_lines(items).len()
    }

    fn select_roof_lines(&self, roof_index: usize) -> LineSet<'_> {
        let lines = self.lines.iter().zip(&self.owner_indexes);
        LineSet::new(lines.filter_map(|(line, owner_index)| {
            (*owner_index == Some(roof_index) || line.item.is_claim_wide()).then_some(line)
        }))
    }

    /// Returns what the estimate allows toward `rule`, or `None` if its units do not tell.
    pub fn measure_allowance(&self, rule: Rule) -> Option<Allowance> {
        let definition = rule.get_definition();
        self.measure_items(definition.items, rule.get_work(), definition.unit)
    }

    pub fn measure_items(&self, items: &[Item], work: Work, unit: Unit) -> Option<Allowance> {
        // Valley metal lies over a membrane in the same valleys, so their lengths do not add.
        let lines = self.select_lines(items);
        let metal =
            lines.filter(|line| line.item == Item::ValleyMetal).measure_allowance(work, unit)?;
        let others =
            lines.filter(|line| line.item != Item::ValleyMetal).measure_allowance(work, unit)?;
        Some(if metal.quantity >= others.quantity { metal } else { others })
    }

    /// The area, without waste and over all coverings, that the carrier replaces on a roof.
    pub fn measure_replaced_squares(&self, roof_index: usize) -> Decimal {
        let lines = self.select_roof_lines(roof_index).filter(|line| {
            line.item == Item::Covering && line.convert_quantity(Unit::Sq).is_some()
        });
        let measure_quantity =
            |work| lines.measure_allowance(work, Unit::Sq).unwrap_or_default().quantity;
        let (removed, installed) =
            (measure_quantity(Work::Removal), measure_quantity(Work::Installation));
        if removed.is_zero() {
            return installed;
        }
        removed.max(round_to_hundredths(installed / MAX_WASTE_FACTOR))
    }

    /// A roof's area by its sketch, else by its lines.
    pub fn measure_roof_squares(&self, roof_index: usize) -> Option<Decimal> {
        let sketch_squares = self.roofs.blocks[roof_index].squares;
        sketch_squares.or_else(|| keep_positive(self.measure_replaced_squares(roof_index)))
    }

    /// The carrier's installed squares of `covering` per removed square, if that is plausible.
    pub fn calculate_waste_factor(&self, covering: Covering) -> Option<Decimal> {
        let lines = self
            .select_lines(&[Item::Covering])
            .filter(|line| line.material.is_compatible_with(covering));
        let installed = lines.measure_allowance(Work::Installation, Unit::Sq)?.quantity;
        let removed = lines.measure_allowance(Work::Removal, Unit::Sq)?.quantity;
        installed
            .checked_div(removed)
            .filter(|factor| *factor > Decimal::ONE && *factor <= MAX_WASTE_FACTOR)
    }

    pub fn is_repair(&self, structure: Option<&Structure>, typed_squares: Option<Decimal>) -> bool {
        let replaced = self.measure_replaced_squares(self.roof_index);
        let measured =
            structure.and_then(|structure| structure.squares).or(self.get_roof().squares);
        match measured.max(typed_squares) {
            Some(squares) => replaced < squares * REPLACEMENT_SHARE,
            None => replaced.is_zero(),
        }
    }

    /// Whether the covering's price includes felt. A roof without a covering line takes its price
    /// from the other roofs, and so their felt too.
    pub fn is_felt_bundled(&self) -> bool {
        let mut lines = self.select_lines(&[Item::Covering]).filter_work(Work::Installation);
        if lines.is_empty() {
            lines = self.select_estimate_lines(&[Item::Covering]).filter_work(Work::Installation);
        }
        !lines.filter(|line| line.includes_felt).is_empty()
    }

    /// Whether the roof's notes say that the shingle waste includes `item`.
    pub fn is_counted_in_waste(&self, item: Item) -> bool {
        let applies_to_roof = |section: &[String]| {
            self.get_roof().section.starts_with(section)
                || self.roofs.find_owner_index(section) == Some(self.roof_index)
        };
        let section_notes =
            self.estimate.section_notes.iter().filter(|note| applies_to_roof(&note.section));
        let section_text =
            section_notes.map(|note| note.text.as_str()).collect::<Vec<_>>().join(" ");
        let lines = self.estimate.lines.iter().filter(|line| applies_to_roof(&line.section));
        let line_texts =
            lines.map(|line| format!("{}. {}", line.description, line.notes.join(" ")));
        line_texts.chain([section_text]).any(|text| is_counted_in_waste(item, &text))
    }

    /// The overhead and profit of the summaries, plus any that is written as a line.
    pub fn sum_overhead_and_profit(&self) -> Decimal {
        self.estimate.summary.overhead_and_profit.unwrap_or_default()
            + self.select_lines(&[Item::OverheadAndProfit]).sum_amounts()
    }
}
