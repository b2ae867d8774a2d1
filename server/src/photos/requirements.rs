use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgExecutor;
use supplement::{LocalizedText, PhotoShot, sum_amounts};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::counters::CounterLine;
use crate::error::ApiResult;

#[derive(Serialize, ToSchema)]
pub struct PhotoRequirement {
    pub shot: PhotoShot,
    pub label: LocalizedText,
    pub instruction: LocalizedText,
    /// The included lines that the photo supports.
    pub line_descriptions: Vec<LocalizedText>,
    /// The sum of those lines.
    pub supported_total: Decimal,
    pub done: bool,
    #[schema(required)]
    pub file_id: Option<Uuid>,
}

/// Returns one requirement for each shot that an included line needs, in the order of `lines`.
pub async fn list_requirements(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    lines: &[CounterLine],
) -> ApiResult<Vec<PhotoRequirement>> {
    let photos = queries::list_photos(executor, claim_id).await?;
    let included_lines = lines.iter().filter(|line| line.included);
    let mut requirements: Vec<PhotoRequirement> = Vec::new();
    for shot in included_lines.clone().filter_map(|line| line.photo) {
        if requirements.iter().any(|requirement| requirement.shot == shot) {
            continue;
        }
        let supported_lines = included_lines.clone().filter(|line| line.photo == Some(shot));
        let file_id = photos.iter().find(|photo| photo.shot == shot).map(|photo| photo.file_id);
        requirements.push(PhotoRequirement {
            shot,
            label: LocalizedText::try_from_fn(|language| shot.format_label(language))?,
            instruction: LocalizedText::try_from_fn(|language| shot.format_instruction(language))?,
            supported_total: sum_amounts(supported_lines.clone().map(|line| line.total)),
            line_descriptions: supported_lines.map(|line| line.description.clone()).collect(),
            done: file_id.is_some(),
            file_id,
        });
    }
    Ok(requirements)
}
