use estimate::{DocumentContent, FailureReason};
use rust_decimal::dec;

use crate::fixture::{TABLE, format_lines, parse_estimate, parse_texts};

#[test]
fn guide_page_contributes_nothing() {
    let estimate = parse_estimate(&[
        "
 Your guide to reading your adjuster summary
 Claim Number: 1000000001
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 2. Valley metal              20.00 LF        7.00   0.00    140.00    (0.00)    140.00
 Line Item Total           140.00
 Less Deductible         (100.00)",
        TABLE,
    ]);

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
    assert_eq!(estimate.claim_number, None);
    assert_eq!(estimate.summary.deductible, None);
}

#[test]
fn untitled_second_page_of_a_guide_is_ignored() {
    let estimate = parse_estimate(&[
        " Guide to Understanding Your Property Estimate",
        "
 Estimate detail
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 2. Valley metal              20.00 LF        7.00   0.00    140.00    (0.00)    140.00",
        "
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
_BRAMWELL          Page: 2",
    ]);

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
}

#[test]
fn trade_summary_after_the_grand_total_adds_no_lines() {
    let estimate = parse_estimate(&[
        TABLE,
        "
 Trade Summary
 DESCRIPTION           LINE ITEM QTY    REPL. COST TOTAL        ACV
 Drip edge                 100.00 LF             $306.00    $256.00
 30 lb. felt                10.00 SQ             $400.00    $300.00",
    ]);

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
}

#[test]
fn numbered_photo_captions_are_neither_lines_nor_notes() {
    let estimate = parse_estimate(&[
        "
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00",
        "
 2.   Front slope            12.00 SQ
      Date Taken: 6/9/2024",
    ]);

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
    assert!(estimate.lines[0].notes.is_empty());
}

#[test]
fn second_copy_of_the_estimate_is_ignored() {
    let estimate = parse_estimate(&[TABLE, TABLE]);

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
}

#[test]
fn tables_with_distinct_line_numbers_are_one_estimate() {
    let estimate = parse_estimate(&[
        TABLE,
        "
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 2. Valley metal              20.00 LF        7.00   0.00    140.00    (0.00)    140.00
 Line Item Totals: SHED                              0.00    140.00      0.00    140.00",
    ]);

    assert_eq!(
        format_lines(&estimate),
        [
            "1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00",
            "2 | Valley metal | 20.00 LF | 7.00 | 0.00 | 140.00"
        ]
    );
    assert_eq!(estimate.summary.line_item_total, Some(dec!(446)));
}

#[test]
fn second_table_without_its_grand_total_prevents_reconciliation() {
    let estimate = parse_estimate(&[
        TABLE,
        "
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 2. Valley metal              20.00 LF        7.00   0.00    140.00    (0.00)    140.00
 Totals: Shed                                        0.00    140.00      0.00    140.00",
    ]);

    assert_eq!(estimate.lines.len(), 2);
    assert!(!estimate.is_reconciled);
}

#[test]
fn letter_is_not_an_estimate() {
    let content = parse_texts(&[" Dear Odette Bramwell, we received your claim."]);

    assert_eq!(content, DocumentContent::Failed { failure_reason: FailureReason::NotAnEstimate });
}

#[test]
fn invoice_is_not_an_estimate() {
    let content = parse_texts(&["
 Description          Qty    Unit Price      Total
 Copy paper       2.00 BX         40.00      80.00
 Subtotal                                    80.00
 Total:                                      80.00"]);

    assert_eq!(content, DocumentContent::Failed { failure_reason: FailureReason::NotAnEstimate });
}

#[test]
fn own_supplement_is_not_an_estimate() {
    let content = parse_texts(&["
 Supplemental estimate
 Description        Quantity    Unit Price      Total
 1. Drip edge      100.00 LF         $3.00    $300.00"]);

    assert_eq!(content, DocumentContent::Failed { failure_reason: FailureReason::NotAnEstimate });
}

#[test]
fn pages_without_text_are_unreadable() {
    let content = parse_texts(&[""]);

    assert_eq!(content, DocumentContent::Failed { failure_reason: FailureReason::Unreadable });
}
