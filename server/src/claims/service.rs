use sqlx::{PgConnection, PgPool, PgTransaction};
use time::{Duration, OffsetDateTime};
use uuid::Uuid;

use super::inbound_email::generate_inbound_email;
use super::model::{Claim, ClaimInput};
use super::queries;
use super::status::{ClaimEvent, ClaimState, apply_event};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::validation::{apply_line_update, parse_email};
use crate::{accounts, documents};

pub async fn create_claim(state: &AppState, user_id: Uuid, input: ClaimInput) -> ApiResult<Claim> {
    let address = parse_address(None, input.address.clone())?;
    let inbound_email = generate_inbound_email(&address, &state.config.inbound_mail_domain);
    let mut transaction = state.pool.begin().await?;
    let claim = queries::insert_claim(
        &mut *transaction,
        user_id,
        &address,
        &inbound_email,
        state.clock.now(),
    )
    .await?;
    let claim = apply_input(claim, input)?;
    queries::update_details(&mut *transaction, &claim).await?;
    transaction.commit().await?;
    Ok(claim)
}

pub async fn update_claim(state: &AppState, claim_id: Uuid, input: ClaimInput) -> ApiResult<Claim> {
    let (mut transaction, claim) = begin_claim_transaction(&state.pool, claim_id).await?;
    let previous_address = claim.address.clone();
    let claim = apply_input(claim, input)?;
    if claim.address != previous_address
        && queries::is_claim_opened(&mut *transaction, claim_id).await?
    {
        return Err(ApiError::Conflict("address_frozen"));
    }
    queries::update_details(&mut *transaction, &claim).await?;
    transaction.commit().await?;
    Ok(claim)
}

pub async fn delete_claim(state: &AppState, claim_id: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    queries::lock_claim(&mut transaction, claim_id).await?;
    if queries::is_claim_opened(&mut *transaction, claim_id).await? {
        return Err(ApiError::Conflict("opened_claim_not_deletable"));
    }
    documents::delete_claim_documents(state, &mut transaction, claim_id).await?;
    queries::delete_claim(&mut *transaction, claim_id).await?;
    Ok(transaction.commit().await?)
}

/// Returns a transaction that has locked the claim.
pub async fn begin_claim_transaction(
    pool: &PgPool,
    claim_id: Uuid,
) -> ApiResult<(PgTransaction<'static>, Claim)> {
    let mut transaction = pool.begin().await?;
    let claim = queries::lock_claim(&mut transaction, claim_id).await?.ok_or(ApiError::NotFound)?;
    Ok((transaction, claim))
}

pub async fn get_reminder_interval(
    connection: &mut PgConnection,
    claim: &Claim,
) -> sqlx::Result<Duration> {
    let user = accounts::get_user(connection, claim.user_id).await?;
    Ok(Duration::days(user.followup_days.into()))
}

/// Applies the status table to `claim`, which `transaction` has locked, and stores the result.
pub async fn transition_claim(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    event: ClaimEvent,
    now: OffsetDateTime,
) -> ApiResult<()> {
    let current_state = ClaimState {
        status: claim.status,
        previous_status: claim.previous_status,
        next_reminder_at: claim.next_reminder_at,
    };
    let followup_at = now + get_reminder_interval(transaction, claim).await?;
    let next_state = apply_event(current_state, event, followup_at)
        .ok_or(ApiError::Conflict("invalid_status"))?;
    claim.status = next_state.status;
    claim.previous_status = next_state.previous_status;
    // An event that restarts or stops the reminder also answers a due one.
    claim.has_due_followup &= next_state.next_reminder_at == claim.next_reminder_at;
    claim.next_reminder_at = next_state.next_reminder_at;
    match event {
        ClaimEvent::Open => claim.opened_at = Some(now),
        ClaimEvent::Send => claim.sent_at = Some(now),
        ClaimEvent::ReceiveReply => claim.has_unread_reply = true,
        _ => {}
    }
    Ok(queries::update_status(transaction, claim).await?)
}

fn apply_input(claim: Claim, input: ClaimInput) -> ApiResult<Claim> {
    let (lat, lng) = match (input.lat, input.lng) {
        (None, None) => (claim.lat, claim.lng),
        (Some(lat), Some(lng)) if lat.abs() <= 90.0 && lng.abs() <= 180.0 => (Some(lat), Some(lng)),
        _ => return Err(ApiError::BadRequest("invalid_location")),
    };
    let client_email = match apply_line_update(claim.client_email, input.client_email)? {
        Some(text) => Some(parse_email(&text)?.to_string()),
        None => None,
    };
    Ok(Claim {
        address: parse_address(Some(claim.address), input.address)?,
        lat,
        lng,
        property_confirmed: lat.is_some()
            && input.property_confirmed.unwrap_or(claim.property_confirmed),
        client_name: apply_line_update(claim.client_name, input.client_name)?,
        client_phone: apply_line_update(claim.client_phone, input.client_phone)?,
        client_email,
        carrier_name: apply_line_update(claim.carrier_name, input.carrier_name)?,
        claim_number: apply_line_update(claim.claim_number, input.claim_number)?,
        ..claim
    })
}

fn parse_address(current_address: Option<String>, update: Option<String>) -> ApiResult<String> {
    apply_line_update(current_address, update)?.ok_or(ApiError::BadRequest("address_required"))
}
