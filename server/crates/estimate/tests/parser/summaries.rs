use estimate::EstimateSummary;
use rust_decimal::dec;

use crate::fixture::{TABLE, parse_estimate};

#[test]
fn amounts_are_summed_over_coverages_before_and_after_the_items() {
    let estimate = parse_estimate(&[
        "
 Summary for Dwelling
 Line Item Total                                      200.00
 General Contractor Overhead   @   10.0% x 200.00      20.00
 General Contractor Profit     @   10.0% x 200.00      20.00
 Replacement Cost Value (Including Overhead)          246.00
 Less Overhead & Profit on Depreciation               (8.00)
 Less Deductible      [Full Deductible = 250.00]    (198.00)
 Replacement Cost Benefits                             48.00",
        TABLE,
        "
 Summary for Other Structures
 Line Item Total                                      100.00
 Replacement Cost Value                              $100.00
 Less Residual Deductible                            (52.00)
 Total Recoverable Depreciation                        10.00",
    ]);

    let expected = EstimateSummary {
        line_item_total: Some(dec!(306)),
        subtotal_before_tax: Some(dec!(300)),
        overhead_and_profit: Some(dec!(40)),
        replacement_cost_value: Some(dec!(346)),
        deductible: Some(dec!(250)),
        recoverable_depreciation: Some(dec!(58)),
    };
    assert_eq!(estimate.summary, expected);
}

#[test]
fn paid_when_incurred_summary_is_excluded() {
    let estimate = parse_estimate(&[
        TABLE,
        "
 Summary for Dwelling
 Line Item Total                 300.00
 Replacement Cost Value         $306.00
 Code Upgrade Paid When Incurred
 Line Item Total                 900.00
 Replacement Cost Value         $950.00",
    ]);

    assert_eq!(estimate.summary.replacement_cost_value, Some(dec!(306)));
}

#[test]
fn recap_is_not_added_to_the_summary() {
    let estimate = parse_estimate(&[
        TABLE,
        "
 Summary for Dwelling
 Line Item Total                 300.00
 Replacement Cost Value         $306.00",
        "
 Recap by Category
 Overhead                         30.00
 Total Recoverable Depreciation   50.00",
    ]);

    let expected = EstimateSummary {
        line_item_total: Some(dec!(306)),
        subtotal_before_tax: Some(dec!(300)),
        overhead_and_profit: None,
        replacement_cost_value: Some(dec!(306)),
        deductible: None,
        recoverable_depreciation: None,
    };
    assert_eq!(estimate.summary, expected);
}

#[test]
fn repeated_summary_counts_once() {
    let estimate = parse_estimate(&[
        "
 Summary for Dwelling
 Line Item Total                 300.00
 Replacement Cost Value         $306.00",
        TABLE,
        "
 Summary for Dwelling
 Line Item Total                 300.00
 Replacement Cost Value         $306.00",
    ]);

    assert_eq!(estimate.summary.replacement_cost_value, Some(dec!(306)));
}

#[test]
fn worksheet_summary_is_read_from_adjacent_columns() {
    let estimate = parse_estimate(&[
        "
 Estimate Total..........    $300.00    Estimated Total RC Benefits.....   $50.00
 Replacement Cost........    $306.00    Less Deferred Payments Made.....   -$0.00
 Less Deductible.........   -$100.00",
        TABLE,
    ]);

    let expected = EstimateSummary {
        line_item_total: Some(dec!(306)),
        subtotal_before_tax: Some(dec!(300)),
        overhead_and_profit: None,
        replacement_cost_value: Some(dec!(306)),
        deductible: Some(dec!(100)),
        recoverable_depreciation: Some(dec!(50)),
    };
    assert_eq!(estimate.summary, expected);
}

#[test]
fn symbility_summary_takes_the_applied_deductible() {
    let estimate = parse_estimate(&[
        "
 Description                     Quantity  Unit Price  Per         RC  Depreciation       ACV
   1 Replace - Drip Edge              100       $3.00  LF     $300.00        $50.00   $250.00",
        "
 Total Materials:                                        $100.00
 Total Labor:                                            $200.00
 Replacement Cost Value:                                 $300.00
 Less Recoverable Depreciation:                         $(50.00)
 Coverage A Deductible ($1,000.00) applied:            $(250.00)
 Net Actual Cash Value on Coverage A after Deductible:     $0.00",
    ]);

    let expected = EstimateSummary {
        line_item_total: Some(dec!(300)),
        subtotal_before_tax: Some(dec!(300)),
        overhead_and_profit: None,
        replacement_cost_value: Some(dec!(300)),
        deductible: Some(dec!(250)),
        recoverable_depreciation: Some(dec!(50)),
    };
    assert_eq!(estimate.summary, expected);
}

#[test]
fn stamp_across_a_row_is_not_part_of_its_label() {
    let estimate = parse_estimate(&[
        TABLE,
        "
 Line Item Total                              300.00
 Total Recoverable Depreciation                50.00
!                                   COPY",
    ]);

    assert_eq!(estimate.summary.recoverable_depreciation, Some(dec!(50)));
}

#[test]
fn summary_of_another_version_in_the_same_file_is_excluded() {
    let estimate = parse_estimate(&[
        TABLE,
        "
 Summary for Dwelling
 Line Item Total                 300.00
 Replacement Cost Value         $306.00",
        "
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                120.00 LF        3.00   7.00    367.00   (50.00)    317.00
 2. Valley metal              10.00 LF        7.00   1.00     71.00   (10.00)     61.00
 Totals: Roof                                        8.00    438.00     60.00    378.00
 Line Item Totals: BRAMWELL                          8.00    438.00     60.00    378.00",
        "
 Summary for Dwelling
 Line Item Total                 430.00
 Replacement Cost Value         $438.00",
    ]);

    assert_eq!(estimate.summary.replacement_cost_value, Some(dec!(438)));
}
