use crate::fixture::{format_lines, parse_estimate, parse_table};

#[test]
fn sketch_labels_among_the_cells_are_ignored() {
    let estimate = parse_table(
        r#"
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
.               F6 (B)                  18' 11"  "#,
    );

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
}

#[test]
fn line_numbers_are_kept_as_printed_and_in_printed_order() {
    let estimate = parse_table(
        "
 41. Starter                  10.00 LF        2.00   0.00     20.00    (0.00)     20.00
 3a. Remove Vent               1.00 EA       10.00   0.00     10.00    (0.00)     10.00
 7 Vent                        1.00 EA       80.00   0.00     80.00    (0.00)     80.00",
    );

    let numbers: Vec<_> = estimate.lines.iter().map(|line| &line.line_no).collect();
    assert_eq!(numbers, ["41", "3a", "7"]);
}

#[test]
fn estimate_printed_without_line_numbers_is_read() {
    let estimate = parse_table(
        "
 3 tab shingles               10.00 SQ      200.00   0.00  2,000.00    (0.00)  2,000.00
 Totals: Roof                                        0.00  2,000.00      0.00  2,000.00",
    );

    assert_eq!(format_lines(&estimate), [" | 3 tab shingles | 10.00 SQ | 200.00 | 0.00 | 2000.00"]);
}

#[test]
fn wider_spacing_separates_a_note_from_a_wrapped_description() {
    let estimate = parse_table(
        "
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
~- painted
 Rake Only
 Starter is counted
~in the waste.",
    );

    assert_eq!(estimate.lines[0].description, "Drip edge - painted");
    assert_eq!(estimate.lines[0].notes, ["Rake Only", "Starter is counted in the waste."]);
}

#[test]
fn numbered_notes_with_quantities_are_not_lines() {
    let estimate = parse_estimate(&["
        QUANTITY    UNIT    TAX       RCV   AGE/LIFE  COND.  DEP %    DEPREC.      ACV
 1. Drip edge
       100.00 LF    3.00   6.00    306.00   7/35 yrs   Avg.  21% [%]  (64.26)   241.74
 1. Front slope 60.00 LF x 3.00 = 180.00
 2. Rear slope
 4.00 LF"]);

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
}

#[test]
fn word_in_place_of_the_amounts_gives_an_uncounted_line() {
    let estimate = parse_table(
        "
 1. Shingle repair            69.00 EA                                          REVISED
 2. Permit                     1.00 EA   OPEN ITEM
 3. Gutter                    40.00 LF                                 SEE Front Elevation",
    );

    assert_eq!(
        format_lines(&estimate),
        [
            "1 | Shingle repair | 69.00 EA | none | 0 | none",
            "2 | Permit | 1.00 EA | none | 0 | none",
            "3 | Gutter | 40.00 LF | none | 0 | none"
        ]
    );
    assert!(
        estimate.lines.iter().all(|line| !line.counted_in_total && !line.is_paid_when_incurred)
    );
}

#[test]
fn deferral_marker_gives_a_paid_when_incurred_line() {
    let estimate = parse_table(
        "
 5. Ice & water barrier      852.00 SF                                            PWARR",
    );

    assert!(estimate.lines[0].is_paid_when_incurred);
}

#[test]
fn struck_through_line_keeps_its_amounts_and_is_not_counted() {
    let estimate = parse_table(
        "
-1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00",
    );

    assert_eq!(format_lines(&estimate), ["1 | Drip edge | 100.00 LF | 3.00 | 6.00 | 306.00"]);
    assert!(estimate.lines[0].is_paid_when_incurred);
    assert!(!estimate.lines[0].counted_in_total);
}

#[test]
fn line_below_a_lost_header_is_read() {
    let estimate = parse_table(
        "
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Totals: Roof                                        6.00    306.00     50.00    256.00
 Garage
 2. Valley metal              20.00 LF        7.00   0.00    140.00    (0.00)    140.00",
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
fn wide_space_does_not_end_a_wrapped_description() {
    let estimate = parse_table(
        "
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
~- aluminum,   painted",
    );

    assert_eq!(estimate.lines[0].description, "Drip edge - aluminum, painted");
}
