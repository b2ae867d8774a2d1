use serde_json::Value;
use sqlx::types::Json;
use sqlx::{PgExecutor, Result, query, query_scalar};
use supplement::{RoofField, RoofProfile};
use time::OffsetDateTime;
use uuid::Uuid;

use super::model::RoofAnswers;

/// Returns `None` until the first save.
pub async fn load_profile(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
) -> anyhow::Result<Option<RoofProfile>> {
    find_answers(executor, claim_id).await?.map(|answers| answers.to_profile()).transpose()
}

pub async fn find_answers(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
) -> Result<Option<RoofAnswers>> {
    let answers = query_scalar!(
        r#"select answers as "answers: Json<RoofAnswers>" from roof_profiles where claim_id = $1"#,
        claim_id
    )
    .fetch_optional(executor)
    .await?;
    Ok(answers.map(|answers| answers.0))
}

pub async fn upsert_answers(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    answers: &RoofAnswers,
    now: OffsetDateTime,
) -> Result<()> {
    query!(
        "insert into roof_profiles (claim_id, answers, saved_at) values ($1, $2, $3)
         on conflict (claim_id) do update set answers = $2, saved_at = $3",
        claim_id,
        Json(answers) as _,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn update_answer(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    field: RoofField,
    value: Value,
) -> Result<()> {
    query!(
        "update roof_profiles set answers = answers || $2 where claim_id = $1",
        claim_id,
        Json(RoofAnswers([(field, value)].into())) as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}
