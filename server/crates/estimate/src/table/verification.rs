//! Decides whether a row from OCR can be trusted: a misread figure or unit must fail some check.

use rust_decimal::{Decimal, dec};

use super::header::Header;
use super::quantity::QuantityRow;
use crate::LineAction;
use crate::ocr::correct_unit;
use crate::text::{has_digit, join_words, to_key};

const HALF_CENT: Decimal = dec!(0.005);
const CENT: Decimal = dec!(0.01);

pub fn is_reading_verified(cells: &QuantityRow, header: &Header, action: LineAction) -> bool {
    let are_amounts_verified = match cells.amounts.total {
        Some(total) => is_arithmetic_exact(cells, total, action),
        None => has_marker(cells),
    };
    are_amounts_verified && is_quantity_verified(cells) && has_known_unit(cells, header)
}

fn is_arithmetic_exact(cells: &QuantityRow, total: Decimal, action: LineAction) -> bool {
    let QuantityRow { quantity, amounts, .. } = cells;
    // Anywhere else, an error of one cent is a misread last digit.
    let is_rounded_twice = action == LineAction::RemoveAndReplace && !quantity.is_integer();
    let max_error = if is_rounded_twice { CENT } else { HALF_CENT };
    // Except on a credit line, a minus sign is a speck.
    let has_stray_sign = !total.is_sign_negative()
        && (quantity.is_sign_negative()
            || amounts.unit_price.is_some_and(|price| price.is_sign_negative()));
    amounts.is_verified && amounts.error <= max_error && !has_stray_sign
}

/// Whether a word such as `REVISED` follows the quantity and the unit, in place of the amounts.
fn has_marker(cells: &QuantityRow) -> bool {
    let marker = to_key(&join_words(cells.trailing_words.get(2..).unwrap_or_default()));
    !marker.is_empty() && !has_digit(&marker)
}

/// Two readings must agree on a quantity that the arithmetic does not depend on.
fn is_quantity_verified(cells: &QuantityRow) -> bool {
    let QuantityRow { trailing_words, quantity, priced_quantity, amounts, .. } = cells;
    let is_priced =
        quantity == priced_quantity && amounts.unit_price.is_some_and(|price| !price.is_zero());
    // An illegible quantity is 0.
    !quantity.is_zero() && (is_priced || trailing_words[0].is_corroborated)
}

fn has_known_unit(cells: &QuantityRow, header: &Header) -> bool {
    let is_lump_sum =
        header.has_unit_column && cells.unit.is_empty() && cells.quantity == Decimal::ONE;
    is_lump_sum || correct_unit(&cells.unit).is_some()
}
