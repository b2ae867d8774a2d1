use crate::fixture::{format_lines, parse_estimate};

#[test]
fn family_a_wraps_the_description_below_the_amounts() {
    let estimate = parse_estimate(&["
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX     O&P      RCV   DEPREC.      ACV
 12. Hip / Ridge cap -       100.00 LF        7.00   9.00  140.00   849.00   (49.00)   800.00
~composition shingles"]);

    assert_eq!(
        format_lines(&estimate),
        ["12 | Hip / Ridge cap - composition shingles | 100.00 LF | 7.00 | 149.00 | 849.00"]
    );
}

#[test]
fn family_b_prints_the_amounts_below_the_description() {
    let estimate = parse_estimate(&["
        QUANTITY    UNIT    TAX       RCV   AGE/LIFE  COND.  DEP %    DEPREC.      ACV
 1. Drip edge
       100.00 LF    3.00   6.00    306.00   7/35 yrs   Avg.  21% [%]  (64.26)   241.74"]);

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
}

#[test]
fn family_c_has_a_second_row_for_condition_and_depreciation() {
    let estimate = parse_estimate(&["
        QUANTITY  UNIT PRICE    TAX       RCV    AGE/LIFE   DEPREC.      ACV
~                                               CONDITION     DEP %
 1. Drip edge
       100.00 LF        3.00   6.00    306.00   13/35 yrs  (113.65)   192.35
                                                     Avg.    37.14%"]);

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
    assert!(estimate.lines[0].notes.is_empty());
}

#[test]
fn family_d_titles_the_price_column_unit() {
    let estimate = parse_estimate(&["
 DESCRIPTION          QUANTITY   UNIT      RCV  AGE/LIFE COND.  DEP %  DEPREC.     ACV
 5. R&R Drip edge    100.00 LF   3.59   359.00  3/35 yrs Avg.   8.57%  (30.77)  328.23"]);

    assert_eq!(format_lines(&estimate), ["5 | R&R Drip edge | 100.00 LF | 3.59 | 0 | 359.00"]);
}

#[test]
fn family_e_prints_a_formula_before_the_quantity() {
    let estimate = parse_estimate(&["
 Description             Quantity   Unit Price       RCV   Depreciation      ACV
 7. Roofing felt
              1.50        1.50 SQ        40.00     60.00        (30.00)    30.00
 8. R&R Gutter
         28'6+33'6       62.00 LF        10.00    620.00         (0.00)   620.00
 9. Starter
          2 * eave       80.00 LF         2.00    160.00         (0.00)   160.00"]);

    assert_eq!(
        format_lines(&estimate),
        [
            "7 | Roofing felt | 1.50 SQ | 40.00 | 0 | 60.00",
            "8 | R&R Gutter | 62.00 LF | 10.00 | 0 | 620.00",
            "9 | Starter | 80.00 LF | 2.00 | 0 | 160.00"
        ]
    );
}

#[test]
fn family_f_sums_its_price_columns() {
    let estimate = parse_estimate(&["
 DESCRIPTION                     QTY   RESET   REMOVE   REPLACE    TAX    *TOTAL
 1. R&R Drip edge          100.00 LF             0.50      3.00   6.00    356.00
 2. Detach & Reset Vent      2.00 EA   80.00     0.00      0.00   1.00    161.00"]);

    assert_eq!(
        format_lines(&estimate),
        [
            "1 | R&R Drip edge | 100.00 LF | 3.50 | 6.00 | 356.00",
            "2 | Detach & Reset Vent | 2.00 EA | 80.00 | 1.00 | 161.00"
        ]
    );
}

#[test]
fn family_g_has_no_unit_price() {
    let estimate = parse_estimate(&["
      Description                                                                      Actual Cash
~                            Qty    Estimate Amount  Taxes  Replacement Cost Total        Value
    4a. Remove Roof vent     2.00 EA         $22.00  $1.54                  $23.54       $20.00"]);

    assert_eq!(format_lines(&estimate), ["4a | Remove Roof vent | 2.00 EA | none | 1.54 | 23.54"]);
}

#[test]
fn family_h_ends_at_the_replacement_cost() {
    let estimate = parse_estimate(&["
 DESCRIPTION                  QUANTITY  UNIT PRICE     TAX    GCO&P        RCV
 33. R&R Drip edge/gutter    200.00 LF        4.00   20.00   164.00     984.00
~apron"]);

    assert_eq!(
        format_lines(&estimate),
        ["33 | R&R Drip edge/gutter apron | 200.00 LF | 4.00 | 184.00 | 984.00"]
    );
}

#[test]
fn family_i_prints_a_code_before_the_description() {
    let estimate = parse_estimate(&["
     CAT   SEL     ACT DESCRIPTION
       CALC           QTY         RESET   REMOVE   REPLACE     TAX      O&P     TOTAL
 22. RFG   DRIP    & R&R Drip edge
       P        200.00 LF [*EN]            0.50+    3.50 =   20.00   164.00    984.00"]);

    assert_eq!(
        format_lines(&estimate),
        ["22 | R&R Drip edge | 200.00 LF | 4.00 | 184.00 | 984.00"]
    );
    assert_eq!(estimate.lines[0].code.as_deref(), Some("RFG DRIP"));
}

#[test]
fn family_j_prints_the_unit_after_the_price() {
    let estimate = parse_estimate(&["
 Description             Quantity  Unit Price  Per  Total O&P  Total Taxes       RC  Depreciation     ACV
   7 Replace - Flashing,        2      $40.00  EA       $8.00        $3.00   $91.00         $0.00  $91.00
~    Pipe Jack"]);

    assert_eq!(
        format_lines(&estimate),
        ["7 | Replace - Flashing, Pipe Jack | 2 EA | 40.00 | 11.00 | 91.00"]
    );
}
