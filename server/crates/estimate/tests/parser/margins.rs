use estimate::{Estimate, Page, parse_document};

use crate::fixture::{HEADER, build_page, expect_estimate, format_lines, parse_estimate};

fn parse_table_on_page(height: f32, rows: &str) -> Estimate {
    expect_estimate(parse_document(&[Page { height, ..build_page(&format!("{HEADER}{rows}")) }]))
}

#[test]
fn page_break_can_separate_a_description_from_its_amounts() {
    let estimate = parse_estimate(&[
        "
 Harrowgate Mutual
        QUANTITY    UNIT    TAX       RCV   AGE/LIFE  COND.  DEP %    DEPREC.      ACV
 1. Drip edge
_BRAMWELL                6/11/2025          Page: 1",
        "
 Harrowgate Mutual
                     CONTINUED - Roof
       100.00 LF    3.00   6.00    306.00   7/35 yrs   Avg.  21% [%]  (64.26)   241.74",
    ]);

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
    assert_eq!(estimate.lines[0].page_number, 1);
}

#[test]
fn page_headers_and_footers_are_not_notes() {
    let estimate = parse_estimate(&[
        "
 Harrowgate Mutual
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
_Confidential",
        "
 Harrowgate Mutual
                     CONTINUED - Roof
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 Eaves only
_Confidential",
    ]);

    assert_eq!(estimate.lines[0].notes, ["Eaves only"]);
}

#[test]
fn repeated_estimate_banner_is_not_a_note() {
    let estimate = parse_estimate(&[
        "
 Description                     Quantity  Unit Price  Per         RC  Depreciation       ACV
 ESTIMATE: Structure                                   Claim #P100, (BRAMWELL, ODETTE)
    Approved
   1 Replace - Drip Edge              100       $3.00  LF     $300.00        $50.00   $250.00",
        "
 Description                     Quantity  Unit Price  Per         RC  Depreciation       ACV
 ESTIMATE: Structure                                   Claim #P100, (BRAMWELL, ODETTE)
    Approved
      Includes 5% waste on quantity.",
    ]);

    assert_eq!(estimate.lines[0].notes, ["Includes 5% waste on quantity."]);
}

#[test]
fn footer_on_larger_paper_is_not_a_note() {
    let estimate = parse_table_on_page(
        1008.0,
        "
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
_BRAMWELL                6/11/2025          Page: 1",
    );

    assert!(estimate.lines[0].notes.is_empty());
}

#[test]
fn line_below_a_note_that_cites_a_page_is_kept() {
    let estimate = parse_table_on_page(
        110.0,
        "
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Page 4 of the roof report has the lengths.
 2. Valley metal              20.00 LF        7.00   0.00    140.00    (0.00)    140.00",
    );

    assert_eq!(estimate.lines.len(), 2);
}
