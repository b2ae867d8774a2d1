//! Turns the counter into the next supplement.

use std::collections::HashMap;

use rust_decimal::Decimal;
use sqlx::PgConnection;
use supplement::ExclusionReason;
use uuid::Uuid;

use super::queries;
use super::service::update_claim_totals;
use super::stored_line::{LineEdits, StoredLine};
use crate::claims::Claim;
use crate::error::ApiResult;

/// `remainders` has the ungranted quantity of each sent line, by its id. Other lines are unchanged.
pub async fn reduce_to_remainders(
    transaction: &mut PgConnection,
    claim: &mut Claim,
    remainders: &HashMap<Uuid, Decimal>,
) -> ApiResult<()> {
    for mut line in queries::list_stored_lines(&mut *transaction, claim.id).await? {
        let Some(&remainder) = remainders.get(&line.id) else { continue };
        if remainder.is_zero() && (line.finding.is_none() || line.is_obsolete) {
            queries::delete_line(&mut *transaction, line.id).await?;
        } else {
            apply_remainder(&mut line, remainder);
            queries::upsert_line(&mut *transaction, claim.id, &line).await?;
        }
    }
    update_claim_totals(transaction, claim).await?;
    Ok(())
}

fn apply_remainder(line: &mut StoredLine, remainder: Decimal) {
    let generated_quantity = line.finding.as_ref().map(|finding| finding.quantity);
    if remainder.is_zero() {
        line.edits = LineEdits {
            included: Some(false),
            exclusion_reason: Some(ExclusionReason::AlreadyGranted),
            ..LineEdits::default()
        };
        line.needs_review = false;
    } else if line.is_obsolete {
        // Only a quantity that the contractor typed outlives its rule, pending review.
        line.edits.quantity = line.edits.quantity.map(|_| remainder);
    } else {
        line.edits.quantity = (generated_quantity != Some(remainder)).then_some(remainder);
    }
}
