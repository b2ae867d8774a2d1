use std::ops::RangeInclusive;

use uuid::Uuid;

use super::model::{User, UserUpdate};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::validation::apply_line_update;

const FOLLOWUP_DAYS_RANGE: RangeInclusive<i32> = 3..=30;

pub async fn update_user(state: &AppState, user_id: Uuid, update: UserUpdate) -> ApiResult<User> {
    if update.followup_days.is_some_and(|days| !FOLLOWUP_DAYS_RANGE.contains(&days)) {
        return Err(ApiError::BadRequest("invalid_followup_days"));
    }
    let mut transaction = state.pool.begin().await?;
    let mut user = queries::lock_user(&mut transaction, user_id).await?;
    user.company_name = apply_line_update(user.company_name, update.company_name)?;
    user.company_phone = apply_line_update(user.company_phone, update.company_phone)?;
    user.license_number = apply_line_update(user.license_number, update.license_number)?;
    user.language = update.language.unwrap_or(user.language);
    user.followup_days = update.followup_days.unwrap_or(user.followup_days);
    queries::update_settings(&mut *transaction, &user).await?;
    transaction.commit().await?;
    Ok(user)
}
