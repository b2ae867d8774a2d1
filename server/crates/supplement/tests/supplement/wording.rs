use supplement::find_forbidden_wording;

#[test]
fn forbidden_wording_is_found_in_both_languages() {
    for phrase in [
        "Counter",
        "demand",
        "settlement",
        "negotiate",
        "on behalf\nof",
        "we represent",
        "the policy covers",
        "you owe",
        "entitled",
        "BAD FAITH",
        "underpaid",
        "contraoferta",
        "exigimos",
        "negociación",
        "en nombre del",
        "la póliza cubre",
        "tiene derecho",
        "mala fe",
    ] {
        assert_eq!(find_forbidden_wording(&format!("Counter flashing: {phrase}.")), Some(phrase));
    }
}

#[test]
fn trade_terms_and_longer_words_are_permitted() {
    for text in [
        "counter flashing",
        "Counter-flashing",
        "counterflashing",
        "we encountered rot",
        "contratapajuntas",
        "nuestro negocio",
        "el lado derecho",
    ] {
        assert_eq!(find_forbidden_wording(text), None);
    }
}
