use crate::fixture::{format_lines, parse_estimate, parse_table};

#[test]
fn cells_without_spaces_are_split() {
    let estimate = parse_table(
        "
 1.Drip edge                  100.00LF        3.00       $6.00$306.00 2/30 yrs256.00",
    );

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
}

#[test]
fn depreciation_in_either_bracket_does_not_affect_the_total() {
    let estimate = parse_table(
        "
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 2. Valley metal              20.00 LF        7.00   0.00    140.00   <40.00>    100.00",
    );

    assert_eq!(
        format_lines(&estimate),
        [
            "1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00",
            "2 | Valley metal | 20.00 LF | 7.00 | 0.00 | 140.00"
        ]
    );
}

#[test]
fn quantity_in_a_description_stays_in_the_description() {
    let estimate = parse_estimate(&["
        QUANTITY    UNIT    TAX       RCV   AGE/LIFE  COND.  DEP %    DEPREC.      ACV
 1. Screen, 1 - 9.00 SF
       100.00 LF    3.00   6.00    306.00   7/35 yrs   Avg.  21% [%]  (64.26)   241.74"]);

    assert_eq!(
        format_lines(&estimate),
        ["1 | Screen, 1 - 9.00 SF | 100.00 LF | 3.00 | 6.00 | 306.00"]
    );
}

#[test]
fn asterisks_and_flags_are_ignored() {
    let estimate = parse_table(
        "
 * 17. Solar (Bid Item)*       1.00 EA 4,137.76*EN   0.00  4,137.76            4,137.76
 18. Permit                    1.00 EA     25.00 *   0.00     25.00               25.00",
    );

    assert_eq!(
        format_lines(&estimate),
        [
            "17 | Solar (Bid Item) | 1.00 EA | 4137.76 | 0.00 | 4137.76",
            "18 | Permit | 1.00 EA | 25.00 | 0.00 | 25.00"
        ]
    );
}

#[test]
fn credit_lines_are_negative() {
    let estimate = parse_table(
        "
 1. Prior payment             -1.00 EA      200.00   0.00   -200.00    (0.00)   -200.00
 2. Salvage                    1.00 EA     (50.00)   0.00   (50.00)    (0.00)   (50.00)",
    );

    assert_eq!(
        format_lines(&estimate),
        [
            "1 | Prior payment | -1.00 EA | 200.00 | 0.00 | -200.00",
            "2 | Salvage | 1.00 EA | -50.00 | 0.00 | -50.00"
        ]
    );
}

#[test]
fn any_short_code_is_a_unit() {
    let estimate = parse_table(
        "
 1. Membrane                 2.00 ROLL       90.00   0.00    180.00    (0.00)    180.00",
    );

    assert_eq!(estimate.lines[0].unit, "ROLL");
}

#[test]
fn blank_tax_cell_is_resolved_by_arithmetic() {
    let estimate = parse_table(
        "
 1. Drip edge                100.00 LF        3.00           300.00   (50.00)    250.00",
    );

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 0 | 300.00"]);
}

#[test]
fn table_without_prices_gives_totals() {
    let estimate = parse_estimate(&["
 DESCRIPTION               QTY       TOTAL
 1. Drip edge        100.00 LF      306.00"]);

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | none | 0 | 306.00"]);
}

#[test]
fn titles_stacked_on_two_rows_form_one_header() {
    let estimate = parse_estimate(&["
                                      Unit         Total    Total
~Description             Quantity    Price  Per      O&P    Taxes     Total
   1 Dumpster                   1  $500.00  EA    $50.00    $5.00   $555.00"]);

    assert_eq!(format_lines(&estimate), ["1 | Dumpster | 1 EA | 500.00 | 55.00 | 555.00"]);
}

#[test]
fn bundle_rounding_keeps_the_measured_quantity() {
    let estimate = parse_estimate(&["
 Description                     Quantity  Unit Price  Per         RC  Depreciation       ACV
   1 Shingles, Supply       22.21 (22.33)     $100.00  SQ   $2,233.00         $0.00 $2,233.00"]);

    assert_eq!(format_lines(&estimate), ["1 | Shingles, Supply | 22.21 SQ | 100.00 | 0 | 2233.00"]);
}

#[test]
fn rounded_quantity_on_the_next_row_is_not_description() {
    let estimate = parse_estimate(&["
 Description                     Quantity  Unit Price  Per         RC  Depreciation       ACV
   1 Shingles, 3-Tab,               22.21     $100.00  SQ   $2,233.00         $0.00 $2,233.00
~    Supply                       (22.33)"]);

    assert_eq!(
        format_lines(&estimate),
        ["1 | Shingles, 3-Tab, Supply | 22.21 SQ | 100.00 | 0 | 2233.00"]
    );
}

#[test]
fn minimum_charge_keeps_its_printed_total() {
    let estimate = parse_estimate(&["
 Description                     Quantity  Unit Price  Per         RC  Depreciation       ACV
   1 Minimum Charge, Glass              1     $324.36  LS     $293.05         $0.00   $293.05"]);

    assert_eq!(format_lines(&estimate), ["1 | Minimum Charge, Glass | 1 LS | 324.36 | 0 | 293.05"]);
}

#[test]
fn coverage_column_is_not_description() {
    let estimate = parse_estimate(&["
 Description             Coverage     Quantity  Unit Price  Per        RC  Depreciation       ACV
   1 Drip Edge,          Other             100       $3.00  LF    $300.00        $50.00   $250.00
~    Aluminum - Replace  Structures"]);

    assert_eq!(
        format_lines(&estimate),
        ["1 | Drip Edge, Aluminum - Replace | 100 LF | 3.00 | 0 | 300.00"]
    );
}

#[test]
fn zero_depreciation_after_a_blank_cell_is_not_the_total() {
    let estimate = parse_table(
        "
 1. Drip edge                100.00 LF        3.00           300.00    (0.00)    300.00",
    );

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 0 | 300.00"]);
}
