use actix_web::web::{Data, Json, Path};
use actix_web::{delete, get, put};
use serde::Deserialize;
use supplement::PriceKey;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{PriceInput, PriceList};
use super::{queries, service};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_prices).service(set_price).service(clear_price);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
struct PricePath {
    price_key: PriceKey,
}

/// Returns every price of the catalog, with its default and the user's own.
#[utoipa::path(tag = "prices", responses((status = OK, body = PriceList)))]
#[get("/prices")]
async fn list_prices(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<Json<PriceList>> {
    Ok(Json(service::list_prices(&state.pool, user.id).await?))
}

#[utoipa::path(tag = "prices", params(PricePath), responses((status = OK, body = PriceList)))]
#[put("/prices/{price_key}")]
async fn set_price(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<PricePath>,
    body: Json<PriceInput>,
) -> ApiResult<Json<PriceList>> {
    let unit_price = service::parse_unit_price(body.unit_price)?;
    queries::upsert_price(&state.pool, user.id, path.price_key, unit_price).await?;
    Ok(Json(service::list_prices(&state.pool, user.id).await?))
}

/// Restores the default price.
#[utoipa::path(tag = "prices", params(PricePath), responses((status = OK, body = PriceList)))]
#[delete("/prices/{price_key}")]
async fn clear_price(
    state: Data<AppState>,
    user: AuthenticatedUser,
    path: Path<PricePath>,
) -> ApiResult<Json<PriceList>> {
    queries::delete_price(&state.pool, user.id, path.price_key).await?;
    Ok(Json(service::list_prices(&state.pool, user.id).await?))
}
