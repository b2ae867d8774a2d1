use estimate::{Estimate, parse_document};

use crate::fixture::{
    TABLE, build_ocr_page, expect_estimate, format_lines, parse_estimate, parse_ocr_table,
};

/// Parses [`TABLE`] as a scan in which the first `printed` text was read as `recognized`.
fn parse_misread_table(printed: &str, recognized: &str) -> Estimate {
    assert!(TABLE.contains(printed));
    expect_estimate(parse_document(&[build_ocr_page(&TABLE.replacen(printed, recognized, 1))]))
}

#[track_caller]
fn assert_repaired(printed: &str, recognized: &str) {
    assert_eq!(parse_misread_table(printed, recognized), parse_estimate(&[TABLE]));
}

#[track_caller]
fn assert_unverified(printed: &str, recognized: &str) {
    let estimate = parse_misread_table(printed, recognized);

    assert_eq!(estimate.lines[0].description, "Drip edge");
    assert!(estimate.lines[0].is_unverified);
    assert!(!estimate.is_reconciled);
}

#[test]
fn letters_in_a_number_are_digits() {
    assert_repaired("100.00", "l0O.00");
}

#[test]
fn letters_for_both_decimals_are_digits() {
    assert_repaired("100.00 LF", " 100.OOLF");
}

#[test]
fn comma_before_two_decimals_is_a_point() {
    assert_repaired("3.00", "3,00");
}

#[test]
fn lost_decimal_points_are_restored() {
    assert_repaired("100.00 LF        3.00", " 10000 LF         300");
}

#[test]
fn dollar_sign_on_one_amount_is_a_five() {
    let estimate = parse_ocr_table(
        "
 1. Drip edge                 10.00 LF       $3.00   6.00    536.00   (50.00)    486.00",
    );

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 10.00 LF | 53.00 | 6.00 | 536.00"]);
}

#[test]
fn misread_unit_is_split_from_its_quantity() {
    assert_repaired("100.00 LF", " 100.001F");
}

#[test]
fn misread_line_number_is_repaired() {
    assert_repaired("1. Drip", "l, Drip");
}

#[test]
fn misread_line_number_keeps_its_letter() {
    assert_eq!(parse_misread_table("1. Drip edge ", "Sa. Drip edge").lines[0].line_no, "5a");
}

#[test]
fn mark_in_the_margin_is_ignored() {
    assert_repaired("1. Drip edge  ", "v 1. Drip edge");
}

#[test]
fn lookalike_letters_in_an_item_name_are_corrected() {
    assert_repaired("Drip edge", "Drlp cdge");
}

#[test]
fn misread_column_titles_are_recognized() {
    assert_repaired(
        "QUANTITY  UNIT PRICE    TAX       RCV",
        "OUANTIIY  UNIT PRICE    TAK       REV",
    );
}

#[test]
fn misread_total_label_closes_its_section() {
    assert_repaired("Totals: Roof", "Totais; Roof");
}

#[test]
fn embedded_text_is_never_repaired() {
    let estimate = parse_estimate(&[&TABLE.replace("Drip", "Drlp")]);

    assert_eq!(estimate.lines[0].description, "Drlp edge");
}

#[test]
fn line_with_an_illegible_quantity_is_kept_unverified() {
    assert_unverified("100.00 LF", "wm&x LF  ");
}

#[test]
fn zero_tax_does_not_verify_an_illegible_price() {
    assert_unverified("3.00   6.00", " TAS   0.00");
}

#[test]
fn speck_read_as_a_minus_sign_is_unverified() {
    assert_unverified(" 100.00", "-100.00");
}

#[test]
fn misread_line_without_its_number_is_kept_unverified() {
    assert_unverified("1. Drip edge                100.00", "   Drip edge                400.00");
}

#[test]
fn unknown_unit_is_unverified() {
    assert_unverified("LF", "XW");
}

#[test]
fn error_of_one_cent_is_unverified() {
    assert_unverified("100.00 LF        3.00", "  1.00 LF      300.01");
}

#[test]
fn numbered_line_without_legible_amounts_prevents_reconciliation() {
    let estimate = parse_misread_table(" Totals:", " 2. Valley metal     ee ae\n Totals:");

    assert_eq!(estimate.lines[1].description, "Valley metal");
    assert!(!estimate.is_reconciled);
}

#[test]
fn deferral_note_of_a_lost_line_prevents_reconciliation() {
    assert_unverified(" Totals:", " This item is payable when incurred.\n Totals:");
}

#[test]
fn total_is_found_under_columns_that_drift() {
    let estimate = parse_ocr_table(
        "
 1. Drip edge                100.00 LF      3.00   6.00   306.00   (50.00)   256.00
 Line Item Totals: BRAMWELL                     6.00   306.00     50.00   256.00",
    );

    assert!(estimate.is_reconciled);
}
