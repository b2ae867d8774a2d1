use std::collections::BTreeSet;
use std::sync::LazyLock;

use regex::Regex;
use serde_json::json;
use strum::IntoEnumIterator;
use supplement::*;

use crate::builders::{Claim, build_measurements};

/// The findings of claims that together reach every rule, covering and replacement reason.
static FINDINGS: LazyLock<Vec<Finding>> = LazyLock::new(|| {
    let partial = Claim::from_rows(&[
        "Tear off shingles (no haul off) | 18 SQ | 45",
        "3 tab shingles | 20 SQ | 250",
        "Additional charge for high roof | 18 SQ | 27",
        "Remove Additional charge for steep roof | 18 SQ | 17",
        "Roof vent - turtle type | 1 EA | 80",
    ]);
    let coverings = Covering::iter().map(|covering| {
        Claim::from_rows(&["Remove roofing | 18 SQ | 60"])
            .merge_answers(json!({"prior_covering": covering, "steep_squares": 9}))
    });
    let repairs = ReplacementReason::iter()
        .map(|reason| Claim::from_repair().merge_answers(json!({"replacement_reason": reason})));
    let claims = coverings.chain(repairs).chain([partial]);
    claims.flat_map(|claim| answer_everything(claim).find_omissions()).collect()
});

fn answer_everything(claim: Claim) -> Claim {
    claim.merge_answers(json!({
        "pitch_rise": 8, "stories": 2, "vents": 3, "flashing_lf": 20, "valley_lf": 40,
        "gutters_lf": 90, "drip_edge_lf": 180, "permit_required": true, "eave_lf": 100,
        "ridge_lf": 40, "low_slope_squares": 3, "layer_count": 2, "ice_barrier_required": true,
        "eave_overhang_in": 16, "ridge_vent_lf": 30, "pipe_jack_count": 1, "headwall_lf": 12,
        "chimney_count": 2, "cricket_count": 1, "kick_out_count": 1, "skylight_count": 2,
        "decking_sf": 20, "satellite_dish_count": 1, "solar_panel_count": 8, "tarp_sf": 1200,
        "coordinated_trades": Trade::iter().collect::<Vec<_>>(),
    }))
}

fn list_texts(findings: &[Finding]) -> Vec<&str> {
    let texts = findings.iter().flat_map(|finding| {
        [&finding.description, &finding.justification, &finding.general_justification]
    });
    texts.flat_map(|text| [text.en.as_str(), text.es.as_str()]).collect()
}

fn list_citations(findings: &[Finding]) -> String {
    let text = list_texts(findings).join(" ");
    let pattern = Regex::new(r"R\d+(\.\d+)+").unwrap();
    let citations: BTreeSet<_> = pattern.find_iter(&text).map(|found| found.as_str()).collect();
    Vec::from_iter(citations).join(" ")
}

#[test]
fn sample_claims_reach_every_rule() {
    let rules: BTreeSet<_> = FINDINGS.iter().map(|finding| finding.rule).collect();

    assert_eq!(rules, Rule::iter().collect());
}

#[test]
fn no_generated_text_has_forbidden_wording() {
    for text in list_texts(&FINDINGS) {
        assert_eq!(find_forbidden_wording(text), None, "{text}");
    }
}

#[test]
fn each_justification_has_three_sentences() {
    for text in FINDINGS.iter().flat_map(|line| [&line.justification.en, &line.justification.es]) {
        assert!(
            text.split(". ").count() == 3 && text.ends_with('.') && !text.contains('\n'),
            "{text}"
        );
    }
}

#[test]
fn only_the_listed_code_sections_are_cited() {
    assert_eq!(
        list_citations(&FINDINGS),
        "R105.1 R903.2.1 R903.2.2 R905.1 R905.1.2 R905.2.1 \
         R905.2.8.2 R905.2.8.3 R905.2.8.4 R905.2.8.5"
    );
}

#[test]
fn metal_roof_cites_no_shingle_section() {
    let claim = answer_everything(Claim::from_replacement())
        .merge_answers(json!({"prior_covering": "metal"}));

    assert_eq!(list_citations(&claim.find_omissions()), "R105.1 R903.2.1 R903.2.2 R905.1");
}

#[test]
fn permit_and_kick_out_cite_nothing_in_florida() {
    let claim = Claim { state_code: Some("FL"), ..Claim::from_replacement() };
    let findings =
        claim.merge_answers(json!({"permit_required": true, "kick_out_count": 1})).find_omissions();

    assert_eq!((findings.len(), list_citations(&findings).as_str()), (2, ""));
}

#[test]
fn citation_flag_agrees_with_both_justifications() {
    for finding in FINDINGS.iter() {
        let LocalizedText { en, es } = &finding.justification;

        assert_eq!(
            [en.contains("IRC"), es.contains("IRC")],
            [finding.has_code_citation; 2],
            "{en}"
        );
    }
}

#[test]
fn six_rules_are_payable_on_completion() {
    use Rule::*;
    let payable = FINDINGS.iter().filter(|finding| finding.payable_on_completion);

    assert_eq!(
        payable.map(|finding| finding.rule).collect::<BTreeSet<_>>(),
        [IceBarrier, ChimneyCricket, Decking, SolarPanel, Permit, OverheadAndProfit].into()
    );
}

#[test]
fn justification_states_the_allowance_the_measurement_and_the_basis() {
    let claim = Claim::from_replacement()
        .add_rows(&["Valley metal | 14 LF | 7", "Valley metal | 10.5 LF | 7"])
        .merge_answers(json!({"valley_lf": 60}));
    let text = claim.find_line(Rule::ValleyLining).unwrap().justification;

    assert_eq!(
        text.en,
        "The estimate allows 24.50 LF of valley lining on lines 4 and 5. \
         The valleys to be lined measure 60 LF. \
         IRC R905.2.8.2 requires valleys to be lined before shingles are applied."
    );
    assert_eq!(
        text.es,
        "El estimado incluye 24.50 pies lineales de revestimiento de valles en las partidas 4 y 5. \
         Los valles por revestir miden 60 pies lineales. La sección R905.2.8.2 del IRC requiere \
         revestir los valles antes de colocar la teja asfáltica."
    );
}

#[test]
fn nouns_agree_with_their_counts() {
    let claim = Claim::from_replacement()
        .add_rows(&["Roof vent - turtle type | 1 EA | 80"])
        .merge_answers(json!({"vents": 3}));
    let LocalizedText { en, es } = claim.find_line(Rule::RoofVent).unwrap().justification;

    assert!(en.contains("1 new roof vent on line 4") && en.contains("3 vents"), "{en}");
    assert!(es.contains("1 ventila nueva en la partida 4") && es.contains("3 ventilas"), "{es}");
}

#[test]
fn every_price_has_a_name_in_each_language() {
    for key in PriceKey::iter() {
        assert_ne!(key.format_name(Language::En).unwrap(), key.format_name(Language::Es).unwrap());
    }
}

#[test]
fn every_photo_has_a_label_and_an_instruction_in_each_language() {
    for shot in PhotoShot::iter() {
        for format_text in [PhotoShot::format_label, PhotoShot::format_instruction] {
            assert_ne!(
                format_text(shot, Language::En).unwrap(),
                format_text(shot, Language::Es).unwrap()
            );
        }
    }
}

#[test]
fn spanish_defines_every_english_message() {
    let pattern = Regex::new(r"(?m)^ *\.?[\w-]+ =").unwrap();
    for file_name in ["common", "photos", "prices", "rules"] {
        let [english_keys, spanish_keys] = ["en", "es"].map(|language| {
            let source =
                std::fs::read_to_string(format!("locales/{language}/{file_name}.ftl")).unwrap();
            pattern.find_iter(&source).map(|key| key.as_str().to_owned()).collect::<Vec<_>>()
        });

        assert_eq!(spanish_keys, english_keys);
    }
}

#[test]
fn justification_names_only_a_document_that_shows_the_measurement() {
    let claim = Claim::from_replacement()
        .add_sketch("Dwelling Roof", 20)
        .add_report(build_measurements(&[(5, 2000)]));
    for (drip_edge_lf, expected) in [
        (200, "200 LF, per the measurement report."),
        (180, "180 LF, per the estimate's own sketch."),
        (190, "190 LF."),
    ] {
        let claim = claim.clone().merge_answers(json!({"drip_edge_lf": drip_edge_lf}));

        let text = claim.find_line(Rule::DripEdge).unwrap().justification.en;

        assert!(text.contains(expected), "{text}");
    }
}

#[test]
fn item_on_another_roof_is_called_absent_from_this_roof_only() {
    let claim = Claim::from_replacement()
        .add_section("Shed", &["Drip edge | 40 LF | 3"])
        .merge_answers(json!({"drip_edge_lf": 180}));

    let text = claim.find_line(Rule::DripEdge).unwrap().justification.en;

    assert!(text.starts_with("The estimate lists no new drip edge for this roof."), "{text}");
}
