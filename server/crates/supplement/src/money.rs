//! Rounding and US number formats, which both languages use.

use rust_decimal::{Decimal, RoundingStrategy};

/// Returns `quantity` × `unit_price`, rounded half away from zero to cents.
pub fn calculate_line_total(quantity: Decimal, unit_price: Decimal) -> Decimal {
    round_to_hundredths(quantity * unit_price)
}

/// Returns the sum of rounded `amounts`, which serializes as `0.00` when there are none.
pub fn sum_amounts(amounts: impl IntoIterator<Item = Decimal>) -> Decimal {
    round_to_hundredths(amounts.into_iter().sum())
}

/// Returns `value` with a scale of 2, or `None` if it is not from 0.01 to `maximum` in hundredths.
pub fn parse_positive_amount(value: Decimal, maximum: Decimal) -> Option<Decimal> {
    keep_positive(round_to_hundredths(value)).filter(|amount| *amount == value && value <= maximum)
}

/// Formats as `$1,234.50` or `-$1,234.50`.
pub fn format_money(amount: Decimal) -> String {
    let number = format_quantity(amount);
    match number.strip_prefix('-') {
        Some(magnitude) => format!("-${magnitude}"),
        None => format!("${number}"),
    }
}

/// Formats as `1,234.50`.
pub fn format_quantity(quantity: Decimal) -> String {
    let rounded = round_to_hundredths(quantity);
    let mut text = rounded.abs().to_string();
    let mut group_start = text.find('.').unwrap_or(text.len());
    while group_start > 3 {
        group_start -= 3;
        text.insert(group_start, ',');
    }
    if rounded < Decimal::ZERO { format!("-{text}") } else { text }
}

/// Rounds half away from zero. The result has a scale of 2, so it serializes as `77.00`.
pub(crate) fn round_to_hundredths(value: Decimal) -> Decimal {
    let mut rounded = value.round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero);
    rounded.rescale(2);
    rounded
}

pub(crate) fn keep_positive(value: Decimal) -> Option<Decimal> {
    (value > Decimal::ZERO).then_some(value)
}
