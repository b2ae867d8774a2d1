use actix_web::get;
use actix_web::web::{Data, Json};
use utoipa_actix_web::service_config::ServiceConfig;

use super::findings::{Findings, summarize_findings};
use crate::claims::{ClaimPath, OwnedClaim};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_findings);
}

/// Returns the counts and the total. Costs no credit.
#[utoipa::path(tag = "analysis", params(ClaimPath), responses((status = OK, body = Findings)))]
#[get("/claims/{claim_id}/findings")]
async fn get_findings(state: Data<AppState>, owned: OwnedClaim) -> ApiResult<Json<Findings>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(summarize_findings(&mut connection, &owned.claim).await?))
}
