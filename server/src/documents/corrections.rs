//! The contractor's corrections of misread estimate lines.

use estimate::{EstimateLine, parse_line_action};
use rust_decimal::{Decimal, dec};
use serde::Deserialize;
use sqlx::PgConnection;
use supplement::calculate_line_total;
use utoipa::ToSchema;
use uuid::Uuid;

use super::baseline::refresh_claim;
use super::load_estimate;
use super::model::StoredEstimateLine;
use super::queries::{self, DocumentRow};
use super::reconciliation::parse_line_number;
use super::service::lock_claim_for_change;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::validation::{MAX_LINE_LENGTH, parse_text};

const MAX_AMOUNT: Decimal = dec!(1_000_000);
/// The limit of a line number and of a unit, in characters.
const MAX_LABEL_LENGTH: usize = 10;

#[derive(Deserialize, ToSchema)]
pub struct EstimateLineInput {
    line_no: String,
    description: String,
    quantity: Decimal,
    unit: String,
    unit_price: Option<Decimal>,
    /// The printed replacement cost. Without it, the quantity times the unit price.
    total: Option<Decimal>,
    #[serde(default)]
    is_paid_when_incurred: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct NewEstimateLine {
    /// The `path` of the line's section.
    section: Vec<String>,
    #[serde(flatten)]
    fields: EstimateLineInput,
}

pub enum Correction {
    Add(NewEstimateLine),
    Update(Uuid, EstimateLineInput),
    Delete(Uuid),
}

pub async fn correct_estimate(
    state: &AppState,
    document: &DocumentRow,
    correction: Correction,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let mut claim = lock_claim_for_change(&mut transaction, document).await?;
    load_estimate(&mut transaction, document.id).await?.ok_or(ApiError::NotFound)?;
    let lines = queries::list_lines(&mut *transaction, document.id).await?;
    let find_line = |id| lines.iter().find(|stored| stored.id == id).ok_or(ApiError::NotFound);
    match correction {
        Correction::Add(input) => add_line(&mut transaction, document.id, &lines, input).await?,
        Correction::Update(line_id, input) => {
            let line = apply_input(find_line(line_id)?.line.clone(), input)?;
            queries::update_line(&mut *transaction, line_id, &line).await?;
        }
        Correction::Delete(line_id) => {
            queries::delete_line(&mut *transaction, find_line(line_id)?.id).await?;
        }
    }
    queries::mark_corrected(&mut *transaction, document.id).await?;
    refresh_claim(state, &mut transaction, &mut claim).await?;
    Ok(transaction.commit().await?)
}

pub async fn confirm_lines(state: &AppState, document: &DocumentRow) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let mut claim = lock_claim_for_change(&mut transaction, document).await?;
    load_estimate(&mut transaction, document.id).await?.ok_or(ApiError::NotFound)?;
    queries::confirm_lines(&mut *transaction, document.id).await?;
    refresh_claim(state, &mut transaction, &mut claim).await?;
    Ok(transaction.commit().await?)
}

/// Inserts the line into its section in the order of the line numbers, or last without a number.
async fn add_line(
    transaction: &mut PgConnection,
    document_id: Uuid,
    lines: &[StoredEstimateLine],
    input: NewEstimateLine,
) -> ApiResult<()> {
    let mut line = apply_input(EstimateLine::default(), input.fields)?;
    for heading in &input.section {
        line.section.push(parse_text(heading, MAX_LINE_LENGTH)?.unwrap_or_default());
    }
    let number = parse_line_number(&line).unwrap_or(u32::MAX);
    let mut section_lines = lines.iter().filter(|stored| stored.line.section == line.section);
    let next_line =
        section_lines.clone().find(|stored| parse_line_number(&stored.line) > Some(number));
    let (previous_position, page_number) = match (next_line, section_lines.next_back()) {
        (Some(next), _) => (next.position - 1, next.line.page_number),
        (None, Some(last)) => (last.position, last.line.page_number),
        (None, None) => (lines.last().map_or(0, |last| last.position), 1),
    };
    line.page_number = page_number;
    Ok(queries::insert_lines(transaction, document_id, previous_position, &[line]).await?)
}

fn apply_input(line: EstimateLine, input: EstimateLineInput) -> ApiResult<EstimateLine> {
    const INCOMPLETE: ApiError = ApiError::BadRequest("estimate_line_incomplete");
    let EstimateLineInput { quantity, unit_price, is_paid_when_incurred, .. } = input;
    let mut amounts = [Some(quantity), unit_price, input.total].into_iter().flatten();
    if amounts.any(|amount| amount.abs() > MAX_AMOUNT || amount.normalize().scale() > 2) {
        return Err(ApiError::BadRequest("invalid_estimate_amount"));
    }
    let description = parse_text(&input.description, MAX_LINE_LENGTH)?.ok_or(INCOMPLETE)?;
    let subtotal = unit_price.map(|unit_price| calculate_line_total(quantity, unit_price));
    let total = input.total.or(subtotal);
    Ok(EstimateLine {
        line_no: parse_text(&input.line_no, MAX_LABEL_LENGTH)?.unwrap_or_default(),
        // Some layouts print the action as a symbol, outside the description.
        action: if description == line.description {
            line.action
        } else {
            parse_line_action(&description)
        },
        description,
        quantity,
        unit: parse_text(&input.unit, MAX_LABEL_LENGTH)?.ok_or(INCOMPLETE)?.to_uppercase(),
        unit_price,
        tax_and_markup: match (total, subtotal) {
            (Some(total), Some(subtotal)) => (total - subtotal).max(Decimal::ZERO),
            _ => line.tax_and_markup,
        },
        total,
        counted_in_total: total.is_some() && !is_paid_when_incurred,
        is_paid_when_incurred,
        is_unverified: false,
        ..line
    })
}
