use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::history::{self, CreditHistoryEntry};
use super::model::CreditPurchase;
use super::packs::{CREDIT_PACKS, CreditPack};
use super::{notifications, purchases};
use crate::adapters::StoreReceipt;
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_credit_packs)
        .service(list_credit_history)
        .service(submit_purchase)
        .service(receive_app_store_notification);
}

#[utoipa::path(tag = "credits", responses((status = OK, body = Vec<CreditPack>)))]
#[get("/credits/packs")]
async fn list_credit_packs(_user: AuthenticatedUser) -> HttpResponse {
    HttpResponse::Ok().json(CREDIT_PACKS)
}

/// Lists purchases, refunds and spends, newest first.
#[utoipa::path(tag = "credits", responses((status = OK, body = Vec<CreditHistoryEntry>)))]
#[get("/credits/history")]
async fn list_credit_history(
    state: Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<Vec<CreditHistoryEntry>>> {
    Ok(Json(history::list_history(&state.pool, user.id).await?))
}

/// Verifies a receipt and adds its credits once. A repeat returns the same purchase with its
/// current status. Returns 400 for a forged receipt and 409 for another account's.
#[utoipa::path(tag = "credits", responses((status = OK, body = CreditPurchase)))]
#[post("/purchases")]
async fn submit_purchase(
    state: Data<AppState>,
    user: AuthenticatedUser,
    body: Json<StoreReceipt>,
) -> ApiResult<Json<CreditPurchase>> {
    Ok(Json(purchases::submit_receipt(&state, user.id, &body).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AppStoreNotification {
    signed_payload: String,
}

/// Receives App Store Server Notifications V2. The payload's signature authenticates the sender.
#[utoipa::path(tag = "credits", security(()), responses((status = OK)))]
#[post("/purchases/app-store-notifications")]
async fn receive_app_store_notification(
    state: Data<AppState>,
    body: Json<AppStoreNotification>,
) -> ApiResult<HttpResponse> {
    notifications::apply_notification(&state, &body.signed_payload).await?;
    Ok(HttpResponse::Ok().finish())
}
