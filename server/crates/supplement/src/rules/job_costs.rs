//! Rules for costs of the whole job.

use std::collections::BTreeSet;

use estimate::Estimate;
use rust_decimal::{Decimal, dec};

use super::{Context, Request, request_component};
use crate::matching::{Allowance, Item};
use crate::messages::Argument;
use crate::prices::Price;
use crate::{PriceKey, Rule, format_money};

const MIN_COORDINATED_TRADES: usize = 3;
/// 10% overhead plus 10% profit, as the rule's messages state.
const OVERHEAD_AND_PROFIT_RATE: Decimal = dec!(0.2);

pub fn request_debris_disposal(context: &Context) -> Option<Request> {
    let tear_off =
        context.scope.select_lines(&[Item::Covering]).filter(|line| line.excludes_haul_off);
    if tear_off.is_empty() || !context.scope.select_lines(&[Item::Debris]).is_empty() {
        return None;
    }
    let request =
        request_component(context, Rule::DebrisDisposal, Decimal::ONE, PriceKey::DebrisDisposal)?;
    Some(Request { supporting_line_numbers: tear_off.list_line_numbers(), ..request })
}

pub fn request_overhead_and_profit(context: &Context) -> Option<Request> {
    let trades: BTreeSet<_> = context.profile.coordinated_trades.as_ref()?.iter().collect();
    if trades.len() < MIN_COORDINATED_TRADES
        || context.scope.sum_overhead_and_profit() > Decimal::ZERO
    {
        return None;
    }
    let subtotal = calculate_subtotal(context.scope.estimate);
    let price = Price::from_estimate(subtotal * OVERHEAD_AND_PROFIT_RATE);
    let trade_keys = trades.iter().map(|trade| format!("trade-{trade}")).collect();
    let request = Request::new(Rule::OverheadAndProfit, Decimal::ONE, Allowance::default(), price)
        .with_argument("trades", Argument::MessageList(trade_keys))
        .with_argument("trade_count", Argument::Number(trades.len().into()))
        .with_argument("subtotal", Argument::Text(format_money(subtotal)));
    Some(request)
}

/// The carrier's line item total before tax.
fn calculate_subtotal(estimate: &Estimate) -> Decimal {
    estimate.summary.subtotal_before_tax.unwrap_or_else(|| {
        let counted_lines = estimate.lines.iter().filter(|line| line.counted_in_total);
        counted_lines.filter_map(|line| Some(line.total? - line.tax_and_markup)).sum()
    })
}
