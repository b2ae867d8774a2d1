//! Assigns the amounts after a quantity to the price, markup and total columns.

use rust_decimal::{Decimal, dec};

use super::header::{Header, Pricing};
use crate::layout::Span;
use crate::number::{parse_amount, parse_hundredths};
use crate::{TextSource, Word};

/// The removal and the replacement of one line are rounded separately.
const ROUNDING_TOLERANCE: Decimal = dec!(0.015);
const MAX_PRICE_COUNT: usize = 3;
const MAX_MARKUP_COUNT: usize = 3;
/// Symbility aligns a title to the left and its amounts to the right.
const MAX_TOTAL_OFFSET_EM: f32 = 3.0;

pub struct Amount {
    pub value: Decimal,
    span: Span,
}

#[derive(Default)]
pub struct LineAmounts {
    pub unit_price: Option<Decimal>,
    pub tax_and_markup: Decimal,
    pub total: Option<Decimal>,
    /// Whether quantity × price + tax and markup = total.
    pub is_verified: bool,
    /// The difference between the two sides of that equation.
    pub error: Decimal,
    pub total_span: Option<Span>,
}

pub fn collect_amounts(words: &[Word], source: TextSource) -> Vec<Amount> {
    let to_amount =
        |word: &Word| Some(Amount { value: parse_cell(word, source)?, span: word.into() });
    words.iter().filter_map(to_amount).collect()
}

/// Parses a word in a column of numbers with two decimals.
pub fn parse_cell(word: &Word, source: TextSource) -> Option<Decimal> {
    match source {
        TextSource::Embedded => parse_amount(&word.text),
        TextSource::Ocr => parse_amount(&word.text).or_else(|| parse_hundredths(&word.text)),
    }
}

/// Returns the index of the amount that is printed under the total's title.
pub fn find_total_index(amounts: &[Amount], header: &Header) -> Option<usize> {
    let gaps = amounts.iter().map(|amount| amount.span.measure_gap(header.total));
    gaps.enumerate()
        .filter(|&(_, gap)| gap <= MAX_TOTAL_OFFSET_EM * header.font_size)
        .min_by(|(_, a), (_, b)| a.total_cmp(b))
        .map(|(index, _)| index)
}

/// Cells can be blank, so arithmetic decides first, starting from the columns that the header
/// declares. Position decides where no arithmetic holds, as for a minimum charge.
pub fn assign_amounts(amounts: &[Amount], quantity: Decimal, header: &Header) -> LineAmounts {
    let (declared_price_count, multiplier) = match header.pricing {
        Pricing::PerUnit { column_count } => (column_count, quantity),
        Pricing::Extended => (1, Decimal::ONE),
        Pricing::TotalOnly => (0, Decimal::ZERO),
    };
    let split_columns = |(price_count, markup_count): (usize, usize)| {
        let &Amount { value: total, span } = amounts.get(price_count + markup_count)?;
        let price = sum_values(&amounts[..price_count]);
        let tax_and_markup = sum_values(&amounts[price_count..][..markup_count]);
        // A credit line can print its sign on the total alone.
        let error = (multiplier * price).abs() - (total - tax_and_markup).abs();
        // With a zero price or quantity, total - depreciation = ACV would pass as the equation.
        let is_markup_plausible = tax_and_markup.is_zero() || tax_and_markup.abs() < total.abs();
        Some(LineAmounts {
            unit_price: (price_count > 0 && header.pricing != Pricing::Extended).then_some(price),
            tax_and_markup,
            total: Some(total),
            is_verified: error.abs() <= ROUNDING_TOLERANCE && is_markup_plausible,
            error: error.abs(),
            total_span: Some(span),
        })
    };
    list_column_counts(declared_price_count, header.markup_count)
        .into_iter()
        .filter_map(split_columns)
        .find(|line| line.is_verified)
        .or_else(|| {
            split_columns(count_columns_by_position(amounts, declared_price_count, header)?)
        })
        .unwrap_or_else(|| {
            let price =
                amounts.first().filter(|_| matches!(header.pricing, Pricing::PerUnit { .. }));
            LineAmounts { unit_price: price.map(|amount| amount.value), ..LineAmounts::default() }
        })
}

/// Lists the possible numbers of printed prices and markups, nearest to the declared ones first.
fn list_column_counts(price_count: usize, markup_count: usize) -> Vec<(usize, usize)> {
    let mut counts: Vec<(usize, usize)> = (1..=price_count.min(MAX_PRICE_COUNT))
        .flat_map(|prices| (0..=MAX_MARKUP_COUNT).map(move |markups| (prices, markups)))
        .collect();
    counts.sort_by_key(|&(prices, markups)| (markups.abs_diff(markup_count), price_count - prices));
    counts
}

fn count_columns_by_position(
    amounts: &[Amount],
    declared_price_count: usize,
    header: &Header,
) -> Option<(usize, usize)> {
    let declared_index = declared_price_count + header.markup_count;
    let total_index = find_total_index(amounts, header)
        .or((declared_index < amounts.len()).then_some(declared_index))?;
    let price_count = total_index.saturating_sub(header.markup_count).min(declared_price_count);
    Some((price_count, total_index - price_count))
}

fn sum_values(amounts: &[Amount]) -> Decimal {
    amounts.iter().map(|amount| amount.value).sum()
}
