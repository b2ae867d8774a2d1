use rust_decimal::dec;
use serde_json::json;
use supplement::{Finding, Rule};

use crate::builders::Claim;

fn find_drip_edge(claim: Claim) -> Finding {
    claim.merge_answers(json!({"drip_edge_lf": 180})).find_line(Rule::DripEdge).unwrap()
}

#[test]
fn other_quantity_omits_the_measurement_in_spanish() {
    let finding = find_drip_edge(Claim::from_replacement());
    assert_eq!(
        finding.select_justification(dec!(200), finding.unit_price).es,
        "El estimado no incluye borde de goteo nuevo. \
         La cantidad agregada corresponde a nuestro trabajo en este techo. \
         La sección R905.2.8.5 del IRC requiere borde de goteo en los aleros y bordes inclinados \
         de los techos de teja asfáltica."
    );
}

#[test]
fn other_quantity_keeps_the_reason_for_a_replacement() {
    let claim =
        Claim::from_repair().merge_answers(json!({"replacement_reason": "repair_test_failed"}));
    let finding = claim.find_line(Rule::RoofCovering).unwrap();
    assert_eq!(
        finding.select_justification(dec!(25), finding.unit_price).en,
        "The estimate lists no roofing by the square. \
         The added quantity is from our scope of work for this roof. \
         The existing roofing failed a repair test, so our scope replaces the whole roof."
    );
}

#[test]
fn other_price_keeps_a_justification_that_states_no_price() {
    let finding = find_drip_edge(Claim::from_replacement());
    assert_eq!(finding.select_justification(finding.quantity, dec!(5)), &finding.justification);
}

#[test]
fn other_price_omits_the_deduction_of_a_net_price() {
    let finding = find_drip_edge(
        Claim::from_replacement().add_rows(&["Detach & reset drip edge | 180 LF | 2"]),
    );
    let edited_text = finding.select_justification(finding.quantity, dec!(5));
    assert_eq!(
        [&finding.justification, edited_text].map(|text| text.en.contains('$')),
        [true, false]
    );
}

#[test]
fn other_price_omits_the_rate_of_overhead_and_profit() {
    let trades = json!({"coordinated_trades": ["roofing", "gutters", "siding"]});
    let claim = Claim::from_replacement().merge_answers(trades);
    let finding = claim.find_line(Rule::OverheadAndProfit).unwrap();
    assert_eq!(
        finding.select_justification(finding.quantity, dec!(900)).en,
        "The estimate lists no overhead and profit. \
         We schedule and supervise 3 trades on this job: roofing, gutters and siding."
    );
}
