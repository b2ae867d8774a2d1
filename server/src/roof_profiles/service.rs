use estimate::Estimate;
use sqlx::PgConnection;
use supplement::{Prefill, RoofField, RoofSelection, find_counterpart_section, prefill_profile};
use uuid::Uuid;

use super::model::{RoofAnswers, SavedRoofProfile};
use super::queries;
use super::validation::parse_answers;
use crate::analysis::{self, ClaimDocuments};
use crate::claims::{self, Claim};
use crate::error::ApiResult;
use crate::state::AppState;

pub async fn get_saved_profile(
    connection: &mut PgConnection,
    claim: &Claim,
) -> ApiResult<SavedRoofProfile> {
    let answers = queries::find_answers(&mut *connection, claim.id).await?.unwrap_or_default();
    build_saved_profile(answers, &analysis::load_claim_documents(connection, claim).await?)
}

fn build_saved_profile(
    answers: RoofAnswers,
    documents: &ClaimDocuments,
) -> ApiResult<SavedRoofProfile> {
    // Typed squares decide only whether the repair question is asked, not what is prefilled.
    let selection = RoofSelection { squares: None, ..RoofSelection::from(&answers.to_profile()?) };
    let prefill =
        prefill_profile(documents.estimate.as_ref(), documents.report.as_ref(), &selection);
    let prefilled_answers = RoofAnswers::from_profile(&prefill.profile)?;
    let prefilled_fields = prefill
        .sources
        .into_keys()
        .filter(|field| answers.select_answer(*field) == prefilled_answers.select_answer(*field))
        .collect();
    Ok(SavedRoofProfile { answers, prefilled_fields })
}

pub async fn update_profile(
    state: &AppState,
    claim_id: Uuid,
    changes: RoofAnswers,
) -> ApiResult<SavedRoofProfile> {
    let (mut transaction, mut claim) =
        claims::begin_claim_transaction(&state.pool, claim_id).await?;
    let mut answers = queries::find_answers(&mut *transaction, claim_id).await?.unwrap_or_default();
    answers.0.extend(changes.0);
    let answers = parse_answers(&answers)?;
    queries::upsert_answers(&mut *transaction, claim_id, &answers, state.clock.now()).await?;
    let documents = analysis::load_claim_documents(&mut transaction, &claim).await?;
    let profile = answers.to_profile()?;
    analysis::analyze_documents(state, &mut transaction, &mut claim, &documents, Some(&profile))
        .await?;
    transaction.commit().await?;
    build_saved_profile(answers, &documents)
}

pub async fn build_prefill(
    connection: &mut PgConnection,
    claim: &Claim,
    selection: &RoofSelection,
) -> ApiResult<Prefill> {
    let ClaimDocuments { estimate, report } =
        analysis::load_claim_documents(connection, claim).await?;
    Ok(prefill_profile(estimate.as_ref(), report.as_ref(), selection))
}

/// The answers name their roof by its section in `previous`, which `next` can have renamed.
pub async fn transfer_roof_selection(
    transaction: &mut PgConnection,
    claim_id: Uuid,
    previous: &Estimate,
    next: &Estimate,
) -> ApiResult<()> {
    let profile = queries::load_profile(&mut *transaction, claim_id).await?;
    if let Some(section) = profile.and_then(|profile| profile.roof_section)
        && let Some(counterpart) = find_counterpart_section(previous, next, Some(&section))
    {
        queries::update_answer(transaction, claim_id, RoofField::RoofSection, counterpart.into())
            .await?;
    }
    Ok(())
}
