use estimate::{RoofBlock, SectionNote};
use rust_decimal::dec;

use crate::fixture::{parse_estimate, parse_table};

#[test]
fn totals_nest_sections_under_their_headings() {
    let estimate = parse_estimate(&["
                                BRAMWELL
                                Dwelling
                                Exterior
 Roof
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Totals: Roof                                        6.00    306.00     50.00    256.00
 Total: Exterior                                     6.00    306.00     50.00    256.00
 Porch
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 2. Valley metal              20.00 LF        7.00   0.00    140.00    (0.00)    140.00
 Totals: Porch                                       0.00    140.00      0.00    140.00
 Total: Dwelling                                     6.00    446.00     50.00    396.00"]);

    let paths: Vec<_> = estimate.lines.iter().map(|line| line.section.join(" > ")).collect();
    assert_eq!(paths, ["Dwelling > Exterior > Roof", "Dwelling > Porch"]);
}

#[test]
fn sections_with_one_name_get_distinct_paths() {
    let estimate = parse_estimate(&["
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Totals: Roof                                        6.00    306.00     50.00    256.00
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 2. Valley metal              20.00 LF        7.00   0.00    140.00    (0.00)    140.00
 Totals: Roof                                        0.00    140.00      0.00    140.00"]);

    let paths: Vec<_> = estimate.lines.iter().map(|line| line.section.join(" > ")).collect();
    assert_eq!(paths, ["Roof", "Roof (2)"]);
}

#[test]
fn wrapped_total_label_names_the_section() {
    let estimate = parse_table(
        "
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Totals: Detached Garage                             6.00    306.00     50.00    256.00
~Roof",
    );

    assert_eq!(estimate.lines[0].section, ["Detached Garage Roof"]);
}

#[test]
fn section_without_a_total_takes_the_heading_above_its_table() {
    let estimate = parse_estimate(&["
 Dwelling Roof
     2,000.00 Surface Area       20.00 Number of Squares
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00"]);

    assert_eq!(estimate.lines[0].section, ["Dwelling Roof"]);
}

#[test]
fn empty_section_keeps_its_note() {
    let estimate = parse_table(
        "
 No storm damage.
 Totals: Shed                                        0.00      0.00      0.00      0.00
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00",
    );

    let expected = SectionNote { section: vec!["Shed".into()], text: "No storm damage.".into() };
    assert_eq!(estimate.section_notes, [expected]);
}

#[test]
fn worksheet_heading_is_split_into_levels() {
    let estimate = parse_estimate(&["
 Payment Worksheet
      Description                                                                      Actual Cash
~                            Qty    Estimate Amount  Taxes  Replacement Cost Total        Value
 Dwelling  - Exterior  - Main
~Roof
    4a. Remove Roof vent     2.00 EA         $22.00  $1.54                  $23.54       $20.00
 Subtotals                                   $22.00  $1.54                  $23.54       $20.00"]);

    assert_eq!(estimate.lines[0].section, ["Dwelling", "Exterior", "Main Roof"]);
}

#[test]
fn symbility_subtotals_without_replacement_cost_still_close_sections() {
    let estimate = parse_estimate(&["
 Description                     Quantity  Unit Price  Per         RC  Depreciation       ACV
  ROOFPLAN: House
   Roof
   1 Replace - Drip Edge              100       $3.00  LF     $300.00        $50.00   $250.00
   Roof - Subtotal (1 item)                                                           $250.00
  House - Subtotal (1 item)                                                           $250.00"]);

    assert_eq!(estimate.lines[0].section, ["House", "Roof"]);
    assert_eq!(estimate.unreconciled_sections, []);
}

#[test]
fn xactimate_roof_block_prints_each_value_before_its_label() {
    let estimate = parse_estimate(&["
 Roof
     2,725.77 Surface Area                27.26 Number of Squares
       392.05 Total Perimeter Length      76.34 Total Ridge Length
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Totals: Roof                                        6.00    306.00     50.00    256.00"]);

    let expected = RoofBlock {
        section: vec!["Roof".into()],
        squares: Some(dec!(27.26)),
        perimeter_lf: Some(dec!(392.05)),
        ridge_lf: Some(dec!(76.34)),
        ..RoofBlock::default()
    };
    assert_eq!(estimate.roofs, [expected]);
}

#[test]
fn symbility_roof_block_prints_each_value_after_its_label() {
    let estimate = parse_estimate(&["
 Description                     Quantity  Unit Price  Per         RC  Depreciation       ACV
   Roof
   Roof area: 2,588.61 SF Squares: 25.9 SQ   Soffit: 377.95 SF
   Eaves: 89.87 LF   Valley: 12.00 LF
   1 Replace - Drip Edge              100       $3.00  LF     $300.00        $50.00   $250.00
   Roof - Subtotal (1 item)                                   $300.00        $50.00   $250.00"]);

    let expected = RoofBlock {
        section: vec!["Roof".into()],
        squares: Some(dec!(25.9)),
        eave_lf: Some(dec!(89.87)),
        valley_lf: Some(dec!(12)),
        ..RoofBlock::default()
    };
    assert_eq!(estimate.roofs, [expected]);
}

#[test]
fn area_totals_are_not_a_roof_block() {
    let estimate = parse_table(
        "
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Totals: Roof                                        6.00    306.00     50.00    256.00
 Area Totals: Exterior
     2,725.77 Surface Area                27.26 Number of Squares
 Porch
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 2. Valley metal              20.00 LF        7.00   0.00    140.00    (0.00)    140.00
 Totals: Porch                                       0.00    140.00      0.00    140.00",
    );

    assert_eq!(estimate.roofs, []);
}

const ROOF_WITHOUT_MEASUREMENTS: &str = "
 1. Tear off shingles         20.00 SQ       60.00   0.00  1,200.00    (0.00)  1,200.00
 Totals: Roof                                        0.00  1,200.00      0.00  1,200.00
 Line Item Totals: BRAMWELL                          0.00  1,200.00      0.00  1,200.00
 Grand Total Areas:";

#[test]
fn only_roof_takes_the_grand_total_areas() {
    let estimate = parse_table(&format!("{ROOF_WITHOUT_MEASUREMENTS}\n 20.00 Number of Squares"));

    assert_eq!(estimate.roofs[0].section, ["Roof"]);
    assert_eq!(estimate.roofs[0].squares, Some(dec!(20.00)));
}

#[test]
fn grand_total_areas_that_include_another_roof_are_ignored() {
    let estimate = parse_table(&format!("{ROOF_WITHOUT_MEASUREMENTS}\n 26.50 Number of Squares"));

    assert_eq!(estimate.roofs, []);
}
