use std::collections::BTreeSet;

use estimate::{Estimate, find_doubtful_pages, merge_reading, parse_document};

use crate::fixture::{TABLE, build_ocr_page, expect_estimate, parse_estimate};

const WORKSHEET: &str = "
 Description                 Qty    Estimate Amount  Taxes  Replacement Cost Total
 4. Remove Roof vent     2.00 EA             $22.00  $1.54                  $23.54";

fn merge_texts(first_reading: &str, second_reading: &str) -> Estimate {
    let mut pages = [build_ocr_page(first_reading)];
    merge_reading(&mut pages, 0, &build_ocr_page(second_reading));
    expect_estimate(parse_document(&pages))
}

#[test]
fn reconciled_estimate_has_no_doubtful_page() {
    assert_eq!(find_doubtful_pages(&[build_ocr_page(TABLE)]), BTreeSet::new());
}

#[test]
fn only_the_page_of_an_unverified_line_is_doubtful() {
    let pages = [" Claim Number: 4410-KT", &TABLE.replace("100.00", "400.00")].map(build_ocr_page);

    assert_eq!(find_doubtful_pages(&pages), BTreeSet::from([1]));
}

#[test]
fn table_without_a_legible_header_is_doubtful() {
    let pages = [build_ocr_page(&TABLE.replace("QUANTITY", "wwwwwwww"))];

    assert_eq!(find_doubtful_pages(&pages), BTreeSet::from([0]));
}

#[test]
fn readings_with_different_wrong_cells_combine() {
    let estimate = merge_texts(&TABLE.replace("100.00", "400.00"), &TABLE.replace("3.00", "8.00"));

    assert_eq!(estimate, parse_estimate(&[TABLE]));
}

#[test]
fn second_reading_restores_a_lost_header() {
    let estimate = merge_texts(&TABLE.replace("QUANTITY", "wwwwwwww"), TABLE);

    assert!(estimate.is_reconciled);
}

#[test]
fn line_that_fails_in_both_readings_stays_unverified() {
    let estimate =
        merge_texts(&TABLE.replace("100.00", "400.00"), &TABLE.replace("100.00", "700.00"));

    assert_eq!(estimate.lines[0].quantity.to_string(), "400.00");
    assert!(estimate.lines[0].is_unverified);
}

#[test]
fn quantity_without_a_price_is_verified_when_the_readings_agree() {
    assert!(!merge_texts(WORKSHEET, WORKSHEET).lines[0].is_unverified);
}

#[test]
fn quantity_without_a_price_is_unverified_when_the_readings_differ() {
    let estimate = merge_texts(WORKSHEET, &WORKSHEET.replace("2.00 EA", "7.00 EA"));

    assert!(estimate.lines[0].is_unverified);
}
