use uuid::Uuid;

use super::queries;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::{credits, files};

/// Leaves only the succeeded purchases and their refunds, without a user id.
pub async fn delete_account(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let user = queries::lock_user(&mut transaction, user_id).await?;
    // Claims go before the exclusive lock, which would block a transaction that stores a file
    // while it holds a claim's lock.
    queries::delete_claims(&mut *transaction, user_id).await?;
    queries::lock_user_exclusively(&mut transaction, user_id).await?;
    queries::update_logo(&mut *transaction, user_id, None).await?;
    let file_ids = queries::list_file_ids(&mut *transaction, user_id).await?;
    files::delete_unattached_files(state, &mut transaction, &file_ids).await?;
    credits::delete_unpaid_purchases(&mut *transaction, user_id).await?;
    queries::delete_sign_in_codes(&mut *transaction, &user.email).await?;
    queries::delete_user(&mut *transaction, user_id).await?;
    Ok(transaction.commit().await?)
}
