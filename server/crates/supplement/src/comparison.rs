//! Finds what a revised estimate grants of a sent supplement. Lines are matched by item and work,
//! because carriers renumber, reprice and split them.

use std::collections::HashMap;

use estimate::{Estimate, EstimateLine};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use strum::IntoEnumIterator;
use utoipa::ToSchema;

use crate::finding::parse_finding_key;
use crate::matching::{Item, Scope, Work, classify_description, contains_any};
use crate::money::{keep_positive, round_to_hundredths};
use crate::{Covering, Rule, Unit, calculate_line_total};

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct SentLine {
    /// The finding's key. Null for a line that the contractor added.
    #[schema(required)]
    pub key: Option<String>,
    pub description: String,
    pub quantity: Decimal,
    pub unit: String,
    pub unit_price: Decimal,
}

impl SentLine {
    pub fn is_same_item(&self, estimate_line: &EstimateLine) -> bool {
        let item = classify_description(&estimate_line.description);
        self.find_rule()
            .zip(item)
            .is_some_and(|((rule, _), item)| rule.get_definition().items.contains(&item))
    }

    fn find_rule(&self) -> Option<(Rule, Option<Work>)> {
        match &self.key {
            Some(key) => parse_finding_key(key),
            None => classify_manual_line(&self.description),
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct Grant {
    /// From 0 up to the sent quantity. For a charge with two sides it is the greater of them, so
    /// that the remainder never repeats granted work.
    pub quantity: Decimal,
    /// At the revised price before tax, less the carrier's lines that the work superseded.
    pub amount: Decimal,
    /// Whether the whole quantity is granted, on both sides of a charge that has two.
    pub is_complete: bool,
}

impl Grant {
    fn new(line: &SentLine, quantity: Decimal, unit_price: Decimal) -> Self {
        Self {
            quantity: round_to_hundredths(quantity),
            amount: calculate_line_total(quantity, unit_price),
            is_complete: quantity == line.quantity,
        }
    }
}

/// Returns one entry for each of `sent_lines`, in order: `None` if the line cannot be matched.
/// `roof_section` is the profile's, and so names a roof of `baseline`.
pub fn compare_estimates(
    baseline: &Estimate,
    revised: &Estimate,
    roof_section: Option<&[String]>,
    sent_lines: &[SentLine],
) -> Vec<Option<Grant>> {
    let baseline = Scope::new(baseline, roof_section);
    let Some(revised) = find_counterpart_scope(&baseline, revised) else {
        return vec![None; sent_lines.len()];
    };
    let mut comparison = Comparison { baseline, revised, assigned_quantities: HashMap::new() };
    sent_lines.iter().map(|line| comparison.match_line(line)).collect()
}

/// Returns the section of `revised` that has the roof which `roof_section` names in `baseline`.
pub fn find_counterpart_section(
    baseline: &Estimate,
    revised: &Estimate,
    roof_section: Option<&[String]>,
) -> Option<Vec<String>> {
    let scope = find_counterpart_scope(&Scope::new(baseline, roof_section), revised)?;
    Some(scope.get_roof().section.clone())
}

fn find_counterpart_scope<'a>(baseline: &Scope, revised: &'a Estimate) -> Option<Scope<'a>> {
    let mut scope = Scope::new(revised, None);
    match scope.roofs.find_counterpart_index(baseline.get_roof()) {
        Some(index) => scope.roof_index = index,
        None if baseline.roof_index == baseline.roofs.main_index => {}
        None => return None,
    }
    Some(scope)
}

struct Comparison<'a> {
    baseline: Scope<'a>,
    revised: Scope<'a>,
    /// The part of each increase that earlier sent lines took, so that it is granted once.
    assigned_quantities: HashMap<(&'static [Item], Work), Decimal>,
}

impl Comparison<'_> {
    fn match_line(&mut self, line: &SentLine) -> Option<Grant> {
        let (rule, side) = line.find_rule()?;
        let is_felt_newly_bundled =
            self.revised.is_felt_bundled() && !self.baseline.is_felt_bundled();
        match (rule, side) {
            (Rule::ShingleGrade, _) => self.match_shingle_grade(line),
            (Rule::OverheadAndProfit, _) => Some(self.match_overhead_and_profit(line)),
            (Rule::Underlayment, _) if is_felt_newly_bundled => None,
            (Rule::SteepCharge | Rule::HighRoof, None) => self.match_both_sides(line, rule),
            _ => self.match_work(line, rule, side.unwrap_or(rule.get_work())),
        }
    }

    fn match_work(&mut self, line: &SentLine, rule: Rule, work: Work) -> Option<Grant> {
        let unit = line.unit.parse().ok()?;
        let quantity = self.assign_increase(line, rule, work)?;
        // A paid-when-incurred line can be printed without a price.
        let unit_price = self.find_revised_price(rule, work, unit).unwrap_or(line.unit_price);
        let grant = Grant::new(line, quantity, unit_price);

        let sum_superseded = |scope: &Scope| scope.select_superseded_lines(rule).sum_amounts();
        let withdrawn =
            (sum_superseded(&self.baseline) - sum_superseded(&self.revised)).max(Decimal::ZERO);
        Some(Grant {
            amount: round_to_hundredths(grant.amount - withdrawn.min(grant.amount)),
            ..grant
        })
    }

    fn match_both_sides(&mut self, line: &SentLine, rule: Rule) -> Option<Grant> {
        let unit = line.unit.parse().ok()?;
        let removed = self.assign_increase(line, rule, Work::Removal)?;
        let installed = self.assign_increase(line, rule, Work::Installation)?;
        let lines = self.revised.select_lines(rule.get_definition().items);
        let combined_price = lines.find_combined_price(unit).unwrap_or(line.unit_price);
        let both_sides = Grant::new(line, removed.min(installed), combined_price);
        if removed == installed {
            return Some(both_sides);
        }
        let greater_side = if removed > installed { Work::Removal } else { Work::Installation };
        let one_side =
            Grant::new(line, (removed - installed).abs(), lines.find_price(greater_side, unit)?);
        Some(Grant {
            quantity: both_sides.quantity + one_side.quantity,
            amount: both_sides.amount + one_side.amount,
            is_complete: false,
        })
    }

    fn match_shingle_grade(&self, line: &SentLine) -> Option<Grant> {
        let measure_quantity = |scope: &Scope| {
            let lines = scope.select_covering_lines(Covering::Architectural);
            Some(lines.measure_allowance(Work::Installation, Unit::Sq)?.quantity)
        };
        let Some(increase) =
            keep_positive(measure_quantity(&self.revised)? - measure_quantity(&self.baseline)?)
        else {
            return Some(Grant::new(line, Decimal::ZERO, line.unit_price));
        };
        let find_price = |scope: &Scope, covering| {
            scope.select_covering_lines(covering).find_price(Work::Installation, Unit::Sq)
        };
        let difference = find_price(&self.revised, Covering::Architectural)?
            - find_price(&self.baseline, Covering::ThreeTab)?;
        Some(Grant::new(line, increase.min(line.quantity), difference.max(Decimal::ZERO)))
    }

    fn match_overhead_and_profit(&self, line: &SentLine) -> Grant {
        let increase =
            self.revised.sum_overhead_and_profit() - self.baseline.sum_overhead_and_profit();
        match keep_positive(increase) {
            Some(amount) => Grant { quantity: line.quantity, amount, is_complete: true },
            None => Grant::new(line, Decimal::ZERO, line.unit_price),
        }
    }

    /// Takes up to the sent quantity from revised minus baseline, and returns it in the sent unit.
    fn assign_increase(&mut self, line: &SentLine, rule: Rule, work: Work) -> Option<Decimal> {
        let definition = rule.get_definition();
        let factor = line.unit.parse::<Unit>().ok()?.get_conversion_factor(definition.unit)?;
        let increase = self.measure_increase(definition.items, work, definition.unit)?;
        let assigned = self.assigned_quantities.entry((definition.items, work)).or_default();
        let quantity = (increase - *assigned).min(line.quantity * factor).max(Decimal::ZERO);
        *assigned += quantity;
        Some(quantity / factor)
    }

    fn measure_increase(&self, items: &[Item], work: Work, unit: Unit) -> Option<Decimal> {
        let measure_quantity =
            |scope: &Scope| Some(scope.measure_items(items, work, unit)?.quantity);
        Some(measure_quantity(&self.revised)? - measure_quantity(&self.baseline)?)
    }

    /// Returns the price of the rule's item that grew most.
    fn find_revised_price(&self, rule: Rule, work: Work, unit: Unit) -> Option<Decimal> {
        let items = rule.get_definition().items.iter();
        let item = items.max_by_key(|item| self.measure_increase(&[**item], work, unit))?;
        let lines = self.revised.select_lines(&[*item]);
        let (exact, combined) = (lines.find_price(work, unit), lines.find_combined_price(unit));
        match work {
            // A remove-and-replace line is valued once, on its installation.
            Work::Removal => exact.or(combined.map(|_| Decimal::ZERO)),
            _ if rule.has_separate_removal() => combined.or(exact),
            _ => exact.or(combined),
        }
    }
}

/// Returns the rule that reads the described item, and the work if the description limits it.
fn classify_manual_line(description: &str) -> Option<(Rule, Option<Work>)> {
    let item = classify_description(description)?;
    let description = description.to_lowercase();
    let contains_phrase = |phrases: &[&str]| contains_any(&description, phrases);
    let work = if item == Item::Debris || contains_phrase(&["r&r", "replace"]) {
        None
    } else if contains_phrase(&["reset"]) {
        Some(Work::Reset)
    } else {
        match (contains_phrase(&["remov", "tear"]), contains_phrase(&["install"])) {
            (true, false) => Some(Work::Removal),
            (false, true) => Some(Work::Installation),
            _ => None,
        }
    };
    let rule = match item {
        Item::Covering if work != Some(Work::Removal) => Rule::RoofCovering,
        _ => Rule::iter().find(|rule| rule.get_definition().items.contains(&item))?,
    };
    Some((rule, work))
}
