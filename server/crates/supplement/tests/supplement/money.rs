use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use rust_decimal::{Decimal, dec};
use supplement::{calculate_line_total, format_money, format_quantity};

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn line_total_equals_integer_arithmetic(hundredths in 0..10_000_000i64, cents in 0..500_000i64) {
        let total = calculate_line_total(Decimal::new(hundredths, 2), Decimal::new(cents, 2));

        prop_assert_eq!(total, Decimal::new((hundredths * cents + 50) / 100, 2));
    }

    #[test]
    fn formatted_money_parses_back_to_its_amount(cents in any::<i64>()) {
        let amount = Decimal::new(cents, 2);

        prop_assert_eq!(format_money(amount).replace(['$', ','], "").parse(), Ok(amount));
    }
}

#[test]
fn half_a_cent_rounds_away_from_zero() {
    assert_eq!(calculate_line_total(dec!(0.5), dec!(0.25)), dec!(0.13));
    assert_eq!(calculate_line_total(dec!(-0.5), dec!(0.25)), dec!(-0.13));
}

#[test]
fn money_has_the_us_format() {
    let amounts = [dec!(0), dec!(999.995), dec!(1234567.8), dec!(-52), dec!(-0.001)];

    assert_eq!(
        amounts.map(format_money),
        ["$0.00", "$1,000.00", "$1,234,567.80", "-$52.00", "$0.00"]
    );
}

#[test]
fn quantity_has_two_decimals() {
    assert_eq!([dec!(28.4), dec!(1250)].map(format_quantity), ["28.40", "1,250.00"]);
}
