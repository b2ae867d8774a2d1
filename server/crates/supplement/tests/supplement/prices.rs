use rust_decimal::{Decimal, dec};
use serde_json::json;
use supplement::{PriceKey, PriceSource, Rule};

use crate::builders::Claim;

fn find_drip_edge_price(claim: Claim) -> (Decimal, PriceSource) {
    let line = claim.merge_answers(json!({"drip_edge_lf": 180})).find_line(Rule::DripEdge).unwrap();
    (line.unit_price, line.price_source)
}

fn build_claim_with_saved_price() -> Claim {
    Claim { saved_prices: [(PriceKey::DripEdge, dec!(4))].into(), ..Claim::from_replacement() }
}

#[test]
fn default_price_applies_without_another_source() {
    assert_eq!(find_drip_edge_price(Claim::from_replacement()), (dec!(3.50), PriceSource::Default));
}

#[test]
fn saved_price_precedes_the_default() {
    assert_eq!(find_drip_edge_price(build_claim_with_saved_price()), (dec!(4), PriceSource::Saved));
}

#[test]
fn carrier_price_precedes_the_saved_price() {
    let claim = build_claim_with_saved_price().add_rows(&["Drip edge | 100 LF | 3"]);

    assert_eq!(find_drip_edge_price(claim), (dec!(3), PriceSource::Estimate));
}

#[test]
fn full_tear_off_does_not_pay_for_removal_twice() {
    let claim = Claim::from_replacement().add_rows(&["R&R Drip edge | 100 LF | 3.90"]);

    assert_eq!(find_drip_edge_price(claim), (dec!(3.50), PriceSource::Default));
}

#[test]
fn own_price_never_exceeds_the_remove_and_replace_price_of_the_carrier() {
    let claim = Claim::from_replacement().add_rows(&["R&R Drip edge | 100 LF | 2.90"]);

    assert_eq!(find_drip_edge_price(claim), (dec!(2.90), PriceSource::Estimate));
}

#[test]
fn repair_uses_the_remove_and_replace_price() {
    let claim = Claim::from_repair().add_rows(&["R&R Drip edge | 100 LF | 3.90"]);

    assert_eq!(find_drip_edge_price(claim), (dec!(3.90), PriceSource::Estimate));
}

#[test]
fn price_is_derived_before_tax_without_a_price_column() {
    let claim =
        Claim::from_replacement().add_rows(&["Drip edge | 100 LF | 3.21"]).edit_last_line(|line| {
            line.unit_price = None;
            line.tax_and_markup = dec!(21);
        });

    assert_eq!(find_drip_edge_price(claim), (dec!(3), PriceSource::Estimate));
}

#[test]
fn replacement_is_net_of_only_the_reset_quantity_that_it_replaces() {
    let claim = Claim::from_replacement()
        .add_rows(&["Detach & Reset Gutter | 100 LF | 5"])
        .merge_answers(json!({"gutters_lf": 40}));

    assert_eq!(claim.summarize_findings(), "gutter 40.00 LF at 5.50");
}

#[test]
fn net_price_of_zero_or_less_gives_no_line() {
    let claim = Claim::from_replacement()
        .add_rows(&["Detach & Reset Drip edge | 100 LF | 3.50"])
        .merge_answers(json!({"drip_edge_lf": 100}));

    assert_eq!(claim.summarize_findings(), "");
}

#[test]
fn plain_price_can_be_saved_under_its_key() {
    let claim = Claim::from_replacement().merge_answers(json!({"vents": 2}));

    assert_eq!(claim.find_line(Rule::RoofVent).unwrap().price_key, Some(PriceKey::RoofVent));
}
