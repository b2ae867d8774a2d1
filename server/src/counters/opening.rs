//! Spends one credit to unlock a claim's counter.

use uuid::Uuid;

use super::queries;
use crate::accounts;
use crate::analysis::{self, AnalysisBlocker};
use crate::claims::{self, ClaimEvent};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub async fn open_claim(state: &AppState, user_id: Uuid, claim_id: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let user = accounts::lock_user(&mut transaction, user_id).await?;
    let mut claim =
        claims::lock_claim(&mut transaction, claim_id).await?.ok_or(ApiError::NotFound)?;
    if claims::is_claim_opened(&mut *transaction, claim_id).await? {
        return Ok(());
    }
    if user.credit_balance == 0 {
        return Err(ApiError::PaymentRequired("no_credits"));
    }
    match analysis::find_blocker(&mut transaction, &claim).await? {
        Some(AnalysisBlocker::LinesUnconfirmed) => {
            return Err(ApiError::Conflict("lines_unconfirmed"));
        }
        Some(_) => return Err(ApiError::Conflict("claim_not_analyzed")),
        None => {}
    }

    // The address selects the code citations, and can have changed since the last analysis.
    analysis::analyze_claim(state, &mut transaction, &mut claim).await?;
    let now = state.clock.now();
    accounts::add_credits(&mut *transaction, user_id, -1).await?;
    queries::insert_credit_spend(&mut *transaction, &claim, now).await?;
    claims::transition_claim(&mut transaction, &mut claim, ClaimEvent::Open, now).await?;
    Ok(transaction.commit().await?)
}
