use aws_lc_rs::constant_time::verify_slices_are_equal;
use aws_lc_rs::hmac;
use lettre::Address;
use serde::Serialize;
use sqlx::PgConnection;
use supplement::Language;
use time::{Duration, OffsetDateTime};
use utoipa::ToSchema;

use super::jobs::SendSignInCode;
use super::queries::{self, SignInCode};
use crate::accounts::{self, User};
use crate::error::{ApiError, ApiResult};
use crate::jobs::enqueue_job;
use crate::state::AppState;
use crate::token::{generate_token, hash_token};

pub(super) const CODE_LIFETIME: Duration = Duration::minutes(10);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;
const RATE_LIMIT_WINDOW: Duration = Duration::hours(1);
const MAX_CODES_PER_EMAIL: i64 = 5;
const MAX_CODES_PER_IP_ADDRESS: i64 = 50;

#[derive(Serialize, ToSchema)]
pub struct Session {
    pub token: String,
    pub user: User,
}

pub(super) async fn request_code(
    state: &AppState,
    email: &Address,
    ip_address: &str,
    language: Language,
) -> ApiResult<()> {
    let now = state.clock.now();
    queries::delete_codes_before(&state.pool, now - RATE_LIMIT_WINDOW).await?;

    let mut transaction = state.pool.begin().await?;
    queries::lock_email(&mut transaction, email.as_ref()).await?;
    let counts = queries::count_codes(&mut *transaction, email.as_ref(), ip_address).await?;
    if counts.for_email >= MAX_CODES_PER_EMAIL || counts.for_ip_address >= MAX_CODES_PER_IP_ADDRESS
    {
        return Err(ApiError::TooManyRequests("too_many_codes"));
    }
    let code_id = queries::insert_code(&mut *transaction, email.as_ref(), ip_address, now).await?;
    let job = SendSignInCode { code_id, language };
    enqueue_job(state, &mut transaction, job, SendSignInCode::MAX_ATTEMPTS).await?;
    Ok(transaction.commit().await?)
}

pub(super) async fn verify_code(
    state: &AppState,
    email: &Address,
    typed_code: &str,
    language: Language,
) -> ApiResult<Session> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let code = queries::lock_latest_code(&mut transaction, email.as_ref())
        .await?
        .filter(|code| is_code_valid(code, now))
        .ok_or(ApiError::BadRequest("code_expired"))?;

    let digits: String = typed_code.chars().filter(char::is_ascii_digit).collect();
    let typed_hash = hash_code(state, code.id, &digits);
    let is_correct =
        code.code_hash.is_some_and(|hash| verify_slices_are_equal(&hash, &typed_hash).is_ok());
    queries::record_attempt(&mut *transaction, code.id, is_correct).await?;
    if !is_correct {
        transaction.commit().await?;
        return Err(ApiError::BadRequest("wrong_code"));
    }

    let session = create_session(&mut transaction, email, language, now).await?;
    transaction.commit().await?;
    Ok(session)
}

fn is_code_valid(code: &SignInCode, now: OffsetDateTime) -> bool {
    !code.is_used
        && code.attempt_count < MAX_ATTEMPTS_PER_CODE
        && now < code.created_at + CODE_LIFETIME
}

/// Signs `email` in. `language` applies only if this creates the account.
pub async fn create_session(
    transaction: &mut PgConnection,
    email: &Address,
    language: Language,
    now: OffsetDateTime,
) -> sqlx::Result<Session> {
    let user = accounts::find_or_create_user(transaction, email.as_ref(), language, now).await?;
    let token = generate_token();
    queries::insert_session(transaction, &hash_token(&token), user.id, now).await?;
    Ok(Session { token, user })
}

/// The hash is keyed because six digits are too few to resist a search of a leaked table.
pub(super) fn hash_code(state: &AppState, code_id: i64, code: &str) -> Vec<u8> {
    let key = hmac::Key::new(hmac::HMAC_SHA256, state.config.secret_key.as_bytes());
    hmac::sign(&key, format!("{code_id}:{code}").as_bytes()).as_ref().to_vec()
}
