use actix_web::get;
use actix_web::web::{Data, Json, Query};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;

use super::AddressSuggestion;
use super::satellite::{MAP_SIZE, build_satellite_url};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::validation::{MAX_LINE_LENGTH, parse_text};

pub fn configure(config: &mut ServiceConfig) {
    config.service(suggest_addresses).service(get_satellite_image);
}

#[derive(Deserialize, IntoParams)]
struct SuggestionQuery {
    /// The start of an address, in any case and with or without abbreviations.
    q: String,
}

#[utoipa::path(tag = "addresses", params(SuggestionQuery), responses((status = OK, body = Vec<AddressSuggestion>)))]
#[get("/address/suggest")]
async fn suggest_addresses(
    state: Data<AppState>,
    _user: AuthenticatedUser,
    query: Query<SuggestionQuery>,
) -> ApiResult<Json<Vec<AddressSuggestion>>> {
    let text = parse_text(&query.q, MAX_LINE_LENGTH)?.unwrap_or_default();
    Ok(Json(state.address_lookup.suggest_addresses(&text).await?))
}

#[derive(Deserialize, IntoParams)]
struct SatelliteQuery {
    lat: f64,
    lng: f64,
    zoom: u8,
}

#[derive(Serialize, ToSchema)]
struct SatelliteImage {
    url: String,
    /// The width and height of the mapped area, in pixels at the requested zoom.
    map_size: u16,
}

#[utoipa::path(tag = "addresses", params(SatelliteQuery), responses((status = OK, body = SatelliteImage)))]
#[get("/address/satellite")]
async fn get_satellite_image(
    state: Data<AppState>,
    user: AuthenticatedUser,
    query: Query<SatelliteQuery>,
) -> ApiResult<Json<SatelliteImage>> {
    state
        .satellite_rate_limiter
        .check_key(&user.id)
        .map_err(|_| ApiError::TooManyRequests("too_many_satellite_views"))?;
    let url = build_satellite_url(&state.config, query.lat, query.lng, query.zoom)?;
    Ok(Json(SatelliteImage { url, map_size: MAP_SIZE }))
}
