use estimate::UnreconciledSection;
use rust_decimal::dec;

use crate::fixture::{TABLE, parse_estimate, parse_ocr_table, parse_table};

#[test]
fn lines_that_sum_to_the_printed_total_are_reconciled() {
    let estimate = parse_estimate(&[TABLE]);

    assert_eq!(estimate.summary.line_item_total, Some(dec!(306.00)));
    assert!(estimate.is_reconciled);
}

#[test]
fn missing_line_marks_its_section_and_pages() {
    let estimate = parse_estimate(&[
        "
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00",
        "
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 Totals: Roof                                        6.00    446.00     50.00    396.00
 Line Item Totals: BRAMWELL                          6.00    446.00     50.00    396.00",
    ]);

    let expected = UnreconciledSection {
        section: vec!["Roof".into()],
        printed_total: dec!(446.00),
        page_numbers: vec![1, 2],
    };
    assert_eq!(estimate.unreconciled_sections, [expected]);
    assert!(!estimate.is_reconciled);
}

#[test]
fn summary_replaces_a_missing_grand_total() {
    let estimate = parse_estimate(&[
        "
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Totals: Roof                                        6.00    306.00     50.00    256.00",
        "
 Line Item Total                 300.00
 Material Sales Tax                6.00
 Overhead                         30.60
 Replacement Cost Value         $336.60",
    ]);

    assert_eq!(estimate.summary.line_item_total, Some(dec!(306.00)));
    assert!(estimate.is_reconciled);
}

#[test]
fn section_totals_alone_do_not_reconcile() {
    let estimate = parse_table(
        "
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Totals: Roof                                        6.00    306.00     50.00    256.00",
    );

    assert!(!estimate.is_reconciled);
}

#[test]
fn misread_quantity_is_unverified_although_the_totals_agree() {
    let estimate = parse_ocr_table(
        "
 1. Drip edge                400.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Line Item Totals: BRAMWELL                          6.00    306.00     50.00    256.00",
    );

    assert!(estimate.lines[0].is_unverified);
    assert!(!estimate.is_reconciled);
}

#[test]
fn note_and_section_total_reveal_a_deferred_line_on_a_scan() {
    let estimate = parse_ocr_table(
        "
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 2. Valley metal              20.00 LF        7.00   0.00    140.00    (0.00)    140.00
 The code upgrade cost is payable when incurred.
 Totals: Roof                                        6.00    306.00     50.00    256.00",
    );

    assert!(estimate.lines[1].is_paid_when_incurred);
    assert_eq!(estimate.unreconciled_sections, []);
}

#[test]
fn struck_line_that_the_section_total_includes_is_counted() {
    let estimate = parse_table(
        "
-1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Totals: Roof                                        6.00    306.00     50.00    256.00",
    );

    assert!(estimate.lines[0].counted_in_total);
    assert!(!estimate.lines[0].is_paid_when_incurred);
}

#[test]
fn base_service_charges_are_not_part_of_the_line_item_total() {
    let estimate = parse_table(
        "
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Line Item Subtotals: BRAMWELL                       6.00    306.00     50.00    256.00
 Total Adjustments for Base Service Charges:                                     200.00
 Line Item Totals: BRAMWELL                          6.00    506.00     50.00    456.00",
    );

    assert_eq!(estimate.summary.line_item_total, Some(dec!(306.00)));
}

#[test]
fn tax_is_not_read_as_an_illegible_price() {
    let estimate = parse_ocr_table(
        "
 1. Drip edge                100.00 LF        ####   6.00    306.00   (50.00)    256.00",
    );

    assert_eq!(estimate.lines[0].unit_price, None);
    assert!(estimate.lines[0].is_unverified);
}
