use estimate::Estimate;
use supplement::RoofProfile;
use uuid::Uuid;

use crate::accounts::{self, User};
use crate::claims::{self, Claim};
use crate::counters::{self, CounterLine, CounterTotals};
use crate::error::ApiResult;
use crate::photos::{self, PhotoRequirement};
use crate::revisions::{self, Revision};
use crate::state::AppState;
use crate::{comparisons, documents, roof_profiles};

/// Everything that a PDF states, read at one instant.
pub struct CounterSnapshot {
    pub user: User,
    pub claim: Claim,
    /// Empty if the claim has no estimate in use.
    pub estimate: Estimate,
    pub profile: RoofProfile,
    /// The included lines only.
    pub lines: Vec<CounterLine>,
    pub totals: CounterTotals,
    pub photo_requirements: Vec<PhotoRequirement>,
    /// The latest supplement that was delivered.
    pub previous_revision: Option<Revision>,
    /// Whether the carrier granted an amount that `estimate` may not include.
    pub has_manual_grant: bool,
}

impl CounterSnapshot {
    pub fn get_revision_number(&self) -> i32 {
        self.previous_revision.as_ref().map_or(1, |revision| revision.number + 1)
    }

    /// In the order in which the PDF numbers them.
    pub fn iterate_attached_photos(&self) -> impl Iterator<Item = &PhotoRequirement> {
        self.photo_requirements.iter().filter(|requirement| requirement.done)
    }

    /// Identifies the claim to the insurer: its number, or without one its street.
    pub fn get_reference(&self) -> &str {
        self.claim.claim_number.as_deref().unwrap_or(self.split_address().0)
    }

    /// Returns the street and the locality, which is empty for an address without a comma.
    pub fn split_address(&self) -> (&str, &str) {
        self.claim.address.split_once(',').unwrap_or((&self.claim.address, ""))
    }
}

pub async fn load_snapshot(state: &AppState, claim_id: Uuid) -> ApiResult<CounterSnapshot> {
    // The lock keeps a re-analysis from pairing new lines with the old estimate.
    let (mut transaction, claim) = claims::begin_claim_transaction(&state.pool, claim_id).await?;
    let estimate = documents::load_baseline(&mut transaction, claim.baseline_document_id).await?;
    let mut lines = counters::list_lines(&mut transaction, claim_id).await?;
    lines.retain(|line| line.included);
    let snapshot = CounterSnapshot {
        user: accounts::get_user(&mut *transaction, claim.user_id).await?,
        profile: roof_profiles::load_profile(&mut *transaction, claim_id)
            .await?
            .unwrap_or_default(),
        totals: counters::calculate_totals(&lines),
        photo_requirements: photos::list_requirements(&mut *transaction, claim_id, &lines).await?,
        previous_revision: revisions::find_latest_sent(&mut *transaction, claim_id).await?,
        has_manual_grant: comparisons::has_manual_grant(&mut *transaction, claim_id).await?,
        estimate: estimate.unwrap_or_default(),
        claim,
        lines,
    };
    transaction.commit().await?;
    Ok(snapshot)
}
