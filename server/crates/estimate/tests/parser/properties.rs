use estimate::{DocumentContent, Page, Word, parse_document};
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;
use rust_decimal::Decimal;

use crate::fixture::{
    HEADER, TABLE, build_ocr_page, build_page, expect_estimate, format_lines, parse_estimate,
};

/// A table's text, and its lines as [`format_lines`] returns them.
fn generate_table() -> impl Strategy<Value = (String, Vec<String>)> {
    let description =
        select(&["Drip edge", "3 tab - 25 yr.", "Screen, 1 - 9 SF", "Tarp 10.00 SF"][..]);
    let unit = select(&["SQ", "LF", "EA", "HR"][..]);
    let generate_amount = |max_cents: i64| (1..max_cents).prop_map(|cents| Decimal::new(cents, 2));
    let item = (
        description,
        generate_amount(99_999),
        unit,
        generate_amount(99_999),
        generate_amount(9_999),
    );
    vec(item, 1..20).prop_map(|items| {
        let mut text = HEADER.to_owned();
        let mut lines = Vec::new();
        let mut sum = Decimal::ZERO;
        for ((description, quantity, unit, price, tax), number) in items.into_iter().zip(1..) {
            let total = (quantity * price).round_dp(2) + tax;
            sum += total;
            let label = format!("{number}. {description}");
            text += &format!("\n {label:<26}{quantity:>8} {unit}{price:>12}{tax:>7}{total:>11}   (0.00){total:>11}");
            lines.push(format!("{number} | {description} | {quantity} {unit} | {price} | {tax} | {total}"));
        }
        (format!("{text}\n Line Item Totals:{sum:>50}"), lines)
    })
}

/// Moves and resizes each word by the next of `offsets`, in points.
fn add_noise(page: &mut Page, offsets: &[[f32; 3]]) {
    for (word, [x, y, size]) in page.words.iter_mut().zip(offsets.iter().cycle()) {
        word.left += x;
        word.right += x;
        word.baseline += y;
        word.font_size += size;
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 128,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn generated_table_round_trips((text, expected) in generate_table()) {
        let estimate = parse_estimate(&[&text]);

        prop_assert_eq!(format_lines(&estimate), expected);
        prop_assert!(estimate.is_reconciled);
    }

    #[test]
    fn noisy_word_positions_give_the_same_lines(
        (text, expected) in generate_table(),
        offsets in vec([-2.0_f32..2.0, -2.0..2.0, -3.0..3.0], 50),
    ) {
        let mut page = build_ocr_page(&text);
        add_noise(&mut page, &offsets);

        let estimate = expect_estimate(parse_document(&[page]));

        prop_assert_eq!(format_lines(&estimate), expected);
    }

    #[test]
    fn misread_figure_never_reconciles(
        (text, expected) in generate_table(),
        index: Index,
        misreading in "[0-9.,$lSTA]{1,7}",
    ) {
        let mut page = build_ocr_page(&text);
        let is_figure = |word: &&mut Word| word.left > 160.0 && word.text.parse::<f32>().is_ok();
        let mut figures: Vec<&mut Word> = page.words.iter_mut().filter(is_figure).collect();
        index.get_mut(&mut figures).text = misreading;

        let estimate = expect_estimate(parse_document(&[page]));

        prop_assert!(!estimate.is_reconciled || format_lines(&estimate) == expected);
    }

    #[test]
    fn corrupted_words_give_a_result_that_round_trips_through_json(
        edits in vec((any::<Index>(), "[-0-9.,$()*:/ASé²]{0,32}", proptest::num::f32::ANY), 1..6),
        is_scan: bool,
    ) {
        let mut page = if is_scan { build_ocr_page(TABLE) } else { build_page(TABLE) };
        for (index, text, coordinate) in edits {
            let word = index.get_mut(&mut page.words);
            word.text = text;
            word.left = coordinate;
        }

        let content = parse_document(&[page]);

        let json = serde_json::to_string(&content)?;
        prop_assert_eq!(serde_json::from_str::<DocumentContent>(&json)?, content);
    }
}
