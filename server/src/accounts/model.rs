use serde::{Deserialize, Serialize};
use supplement::Language;
use time::OffsetDateTime;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
pub struct User {
    pub id: Uuid,
    pub email: String,
    #[schema(required)]
    pub company_name: Option<String>,
    #[schema(required)]
    pub company_phone: Option<String>,
    #[schema(required)]
    pub license_number: Option<String>,
    #[schema(required)]
    pub logo_file_id: Option<Uuid>,
    pub language: Language,
    pub credit_balance: i32,
    pub followup_days: i32,
    #[serde(with = "time::serde::rfc3339")]
    pub created_at: OffsetDateTime,
}

/// An absent field is unchanged, and blank text clears its field.
#[derive(Deserialize, ToSchema)]
pub struct UserUpdate {
    pub company_name: Option<String>,
    pub company_phone: Option<String>,
    pub license_number: Option<String>,
    pub language: Option<Language>,
    #[schema(minimum = 3, maximum = 30)]
    pub followup_days: Option<i32>,
}
