use rust_decimal::Decimal;

use crate::matching::{Item, LineSet, Scope, Structure, Work, select_structure};
use crate::money::keep_positive;
use crate::prices::Price;
use crate::{
    AnalysisInput, Covering, PriceKey, ReplacementReason, RoofProfile, Rule, SavedPrices, Unit,
};

/// The facts about a claim that several rules read.
pub struct Context<'a> {
    pub profile: &'a RoofProfile,
    pub scope: Scope<'a>,
    pub structure: Option<Structure<'a>>,
    pub is_florida: bool,
    /// Set only when the carrier estimated a repair.
    pub replacement_reason: Option<ReplacementReason>,
    /// False for a repair that stays a repair.
    pub is_full_replacement: bool,
    saved_prices: &'a SavedPrices,
}

impl<'a> Context<'a> {
    pub fn new(input: &AnalysisInput<'a>) -> Self {
        let profile = input.profile;
        let scope = Scope::new(input.estimate, profile.roof_section.as_deref());
        let structure = input
            .report
            .and_then(|report| select_structure(report, profile.report_structure_index, &scope));
        let is_repair = scope.is_repair(structure.as_ref(), profile.squares);
        Self {
            profile,
            scope,
            structure,
            is_florida: input.state_code.is_some_and(|code| code.eq_ignore_ascii_case("FL")),
            replacement_reason: profile.replacement_reason.filter(|_| is_repair),
            is_full_replacement: !is_repair || profile.replacement_reason.is_some(),
            saved_prices: input.saved_prices,
        }
    }

    pub fn is_shingle(&self) -> bool {
        self.profile.prior_covering.is_some_and(Covering::is_shingle)
    }

    pub fn get_citation(&self, rule: Rule) -> Option<&'static str> {
        rule.get_citation(self.is_shingle(), self.is_florida)
    }

    /// The answered squares, which a repair without a reason limits to the carrier's.
    pub fn get_squares(&self) -> Option<Decimal> {
        let squares = self.profile.squares?;
        if self.is_full_replacement {
            return Some(squares);
        }
        Some(squares.min(self.scope.measure_replaced_squares(self.scope.roof_index)))
    }

    /// [`Self::get_squares`] less the area that the estimate gives to another covering.
    pub fn get_covering_squares(&self) -> Option<Decimal> {
        let covering = self.profile.prior_covering?;
        let lines = self.scope.select_lines(&[Item::Covering]);
        let others = lines.filter(|line| !line.material.is_compatible_with(covering));
        let removed = others.measure_allowance(Work::Removal, Unit::Sq)?.quantity;
        let installed = others.measure_allowance(Work::Installation, Unit::Sq)?.quantity;
        keep_positive(self.get_squares()? - keep_positive(removed).unwrap_or(installed))
    }

    /// Applies `find_price` to the lines of the rule's own item: on this roof, then on every roof.
    pub fn find_carrier_price(
        &self,
        rule: Rule,
        find_price: impl Fn(LineSet) -> Option<Decimal>,
    ) -> Option<Decimal> {
        let items = &rule.get_definition().items[..1];
        let covering = self.profile.prior_covering;
        [self.scope.select_lines(items), self.scope.select_estimate_lines(items)].iter().find_map(
            |lines| {
                find_price(lines.filter(|line| {
                    covering.is_none_or(|covering| line.material.is_compatible_with(covering))
                }))
            },
        )
    }

    pub fn resolve_price(&self, key: PriceKey, carrier_price: Option<Decimal>) -> Price {
        Price::select_price(key, carrier_price, self.saved_prices)
    }
}
