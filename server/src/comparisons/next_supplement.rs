//! Starts the supplement that asks for what the carrier has not granted.

use sqlx::PgConnection;
use supplement::{Grant, RoofField, Rule, find_counterpart_section};
use uuid::Uuid;

use super::queries;
use super::recovery::{SentCounter, find_latest_counter, refresh_recovery};
use super::revised_estimate::find_revised_estimate;
use crate::claims::{self, Claim};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::{analysis, counters, documents, roof_profiles};

/// Reduces the counter to the ungranted and the newly found items. A repeated call changes nothing.
pub async fn start_next_supplement(state: &AppState, claim_id: Uuid) -> ApiResult<()> {
    let (mut transaction, mut claim) =
        claims::begin_claim_transaction(&state.pool, claim_id).await?;
    let counter = find_latest_counter(&mut transaction, claim.id)
        .await?
        .ok_or(ApiError::Conflict("invalid_status"))?;
    if counter.is_superseded {
        return Ok(());
    }
    select_revised_estimate(state, &mut transaction, &mut claim, &counter).await?;
    grant_unmarked_lines(&mut transaction, &claim, &counter).await?;
    queries::mark_superseded(&mut *transaction, counter.revision.id).await?;

    let lines = queries::list_compared_lines(&mut *transaction, counter.revision.id).await?;
    let remainders =
        lines.iter().map(|line| (line.counter_line_id, line.get_ungranted_quantity())).collect();
    counters::reduce_to_remainders(&mut transaction, &mut claim, &remainders).await?;
    refresh_recovery(&mut transaction, &mut claim, state.clock.now()).await?;
    Ok(transaction.commit().await?)
}

/// Makes the revised estimate the one in use, so that the lines cite its numbers and prices.
async fn select_revised_estimate(
    state: &AppState,
    transaction: &mut PgConnection,
    claim: &mut Claim,
    counter: &SentCounter,
) -> ApiResult<()> {
    let Some(revised) = find_revised_estimate(transaction, &counter.revision).await? else {
        return Ok(());
    };
    if !revised.is_trusted {
        return Err(ApiError::Conflict("revised_lines_unconfirmed"));
    }
    // If it lacks the counter's roof, the rules would apply the answers to another one.
    let roof_section = counter.revision.roof_section.as_deref();
    if find_counterpart_section(&revised.baseline, &revised.estimate, roof_section).is_none() {
        return Ok(());
    }
    documents::set_baseline(transaction, claim, revised.document_id).await?;
    save_charged_areas(transaction, claim.id, counter).await?;
    analysis::analyze_claim(state, transaction, claim).await
}

/// Saves the sent area of a partly granted steep or high roof charge as the contractor's answer.
/// Without an answer, those rules accept the carrier's area and would drop the remainder.
async fn save_charged_areas(
    transaction: &mut PgConnection,
    claim_id: Uuid,
    counter: &SentCounter,
) -> ApiResult<()> {
    let profile =
        roof_profiles::load_profile(&mut *transaction, claim_id).await?.unwrap_or_default();
    for (rule, field, answer) in [
        (Rule::SteepCharge, RoofField::SteepSquares, profile.steep_squares),
        (Rule::HighRoof, RoofField::HighRoofSquares, profile.high_roof_squares),
    ] {
        let key = Some(rule.to_string());
        if answer.is_none()
            && let Some(line) = counter.lines.iter().find(|line| line.finding_key == key)
            && line
                .grant
                .is_some_and(|grant| !grant.quantity.is_zero() && grant.quantity < line.quantity)
            && let Some(roof_squares) = profile.squares
        {
            let squares = line.quantity.min(roof_squares).to_string();
            roof_profiles::update_answer(&mut *transaction, claim_id, field, squares.into())
                .await?;
        }
    }
    Ok(())
}

/// Fails unless the claim is approved: asking again for an unmarked line could repeat what the
/// carrier has paid.
async fn grant_unmarked_lines(
    transaction: &mut PgConnection,
    claim: &Claim,
    counter: &SentCounter,
) -> ApiResult<()> {
    for line in counter.lines.iter().filter(|line| line.grant.is_none()) {
        if !claim.is_approved() {
            return Err(ApiError::Conflict("lines_unmarked"));
        }
        let grant = Grant { quantity: line.quantity, amount: line.total, is_complete: true };
        queries::upsert_grant(&mut *transaction, line.id, grant, true).await?;
    }
    Ok(())
}
