//! Quantities and prices over a set of classified lines.

use estimate::LineAction::{self, *};
use rust_decimal::Decimal;
use strum::{Display, EnumString};

use super::{ClassifiedLine, Item};
use crate::Unit;
use crate::money::round_to_hundredths;

/// What is done to an item. Quantities of different work are never added.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Display, EnumString)]
#[strum(serialize_all = "snake_case")]
pub enum Work {
    Removal,
    Installation,
    /// Taking equipment off the roof and putting it back, which replacing it also covers.
    Reset,
}

impl Work {
    fn is_covered_by(self, action: LineAction) -> bool {
        match self {
            Self::Removal => matches!(action, Remove | RemoveAndReplace),
            Self::Installation => !matches!(action, Remove | DetachAndReset),
            Self::Reset => action != Remove,
        }
    }
}

/// A quantity that the carrier allowed, and the lines that allow it.
#[derive(Debug, Clone, Default)]
pub struct Allowance {
    pub quantity: Decimal,
    pub line_numbers: Vec<String>,
}

/// The amount, before tax, of the carrier's lines that a request makes unnecessary.
#[derive(Debug, Clone, Default)]
pub struct Deduction {
    pub amount: Decimal,
    pub line_numbers: Vec<String>,
}

#[derive(Debug)]
pub struct LineSet<'a>(Vec<&'a ClassifiedLine<'a>>);

impl<'a> LineSet<'a> {
    pub fn new(lines: impl Iterator<Item = &'a ClassifiedLine<'a>>) -> Self {
        Self(lines.collect())
    }

    pub fn filter(&self, predicate: impl Fn(&ClassifiedLine) -> bool) -> Self {
        Self::new(self.0.iter().copied().filter(|line| predicate(line)))
    }

    pub fn filter_items(&self, items: &[Item]) -> Self {
        self.filter(|line| items.contains(&line.item))
    }

    pub fn filter_work(&self, work: Work) -> Self {
        self.filter(|line| work.is_covered_by(line.action))
    }

    pub fn len(&self) -> usize {
        self.0.len()
    }

    pub fn is_empty(&self) -> bool {
        self.0.is_empty()
    }

    pub fn find_largest(&self) -> Option<&'a ClassifiedLine<'a>> {
        let get_size = |line: &&ClassifiedLine| {
            line.convert_quantity(Unit::Sq).unwrap_or(line.source.quantity)
        };
        // Reversed, because `max_by_key` returns the last of equal elements.
        self.0.iter().copied().rev().max_by_key(get_size)
    }

    pub fn list_line_numbers(&self) -> Vec<String> {
        self.0.iter().map(|line| line.source.line_no.clone()).collect()
    }

    pub fn sum_amounts(&self) -> Decimal {
        self.0.iter().filter_map(|line| line.get_amount()).sum()
    }

    /// Returns `None` if a line cannot be converted to `unit`: the allowance is then unknown.
    pub fn measure_allowance(&self, work: Work, unit: Unit) -> Option<Allowance> {
        let lines = self.filter_work(work);
        let [mut complete, mut material, mut labor] = [Decimal::ZERO; 3];
        for line in &lines.0 {
            let quantity = line.convert_quantity(unit)?;
            match line.action {
                MaterialOnly => material += quantity,
                InstallOnly => labor += quantity,
                _ => complete += quantity,
            }
        }
        let quantity = round_to_hundredths(complete + material.max(labor));
        Some(Allowance { quantity, line_numbers: lines.list_line_numbers() })
    }

    /// Returns the unit price of `work` alone.
    pub fn find_price(&self, work: Work, unit: Unit) -> Option<Decimal> {
        let find_price_of = |action| self.find_action_price(action, unit);
        match work {
            Work::Removal => find_price_of(Remove),
            Work::Installation => find_price_of(Replace)
                .or_else(|| Some(find_price_of(MaterialOnly)? + find_price_of(InstallOnly)?)),
            Work::Reset => find_price_of(DetachAndReset),
        }
    }

    /// Returns the unit price of removal and installation together.
    pub fn find_combined_price(&self, unit: Unit) -> Option<Decimal> {
        self.find_action_price(RemoveAndReplace, unit).or_else(|| {
            Some(
                self.find_price(Work::Removal, unit)?
                    + self.find_price(Work::Installation, unit)?,
            )
        })
    }

    fn find_action_price(&self, action: LineAction, unit: Unit) -> Option<Decimal> {
        let priced =
            self.filter(|line| line.action == action && line.convert_price(unit).is_some());
        priced.find_largest()?.convert_price(unit).map(round_to_hundredths)
    }

    /// Deducts up to `quantity` of these lines. A line in another unit is deducted whole.
    pub fn calculate_deduction(&self, quantity: Decimal, unit: Unit) -> Deduction {
        let mut deduction = Deduction::default();
        let mut remaining = quantity;
        for line in &self.0 {
            let mut amount = line.get_amount().unwrap_or_default();
            if let Some(line_quantity) = line.convert_quantity(unit) {
                let deducted = line_quantity.min(remaining);
                remaining -= deducted;
                amount = round_to_hundredths(amount * deducted / line_quantity);
            }
            if amount > Decimal::ZERO {
                deduction.amount += amount;
                deduction.line_numbers.push(line.source.line_no.clone());
            }
        }
        deduction
    }
}
