use actix_web::http::header::ContentDisposition;
use actix_web::web::{Data, Query};
use actix_web::{HttpResponse, get};
use serde::Deserialize;
use supplement::Language;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::{format_file_name, load_snapshot, render_counter};
use crate::claims::{ClaimPath, OpenedClaim};
use crate::error::ApiResult;
use crate::files::FileType;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(download_counter_pdf);
}

#[derive(Deserialize, IntoParams)]
struct PdfQuery {
    /// Defaults to the user's language.
    language: Option<Language>,
}

/// Renders the counter as it would be sent now. Returns 409 if it includes no line.
#[utoipa::path(
    tag = "sending",
    params(ClaimPath, PdfQuery),
    responses((
        status = OK,
        content_type = "application/pdf",
        headers(("Content-Disposition" = String), ("Page-Count" = u32)),
    )),
)]
#[get("/claims/{claim_id}/counter/pdf")]
async fn download_counter_pdf(
    state: Data<AppState>,
    opened: OpenedClaim,
    query: Query<PdfQuery>,
) -> ApiResult<HttpResponse> {
    let snapshot = load_snapshot(&state, opened.claim.id).await?;
    let language = query.language.unwrap_or(snapshot.user.language);
    let pdf = render_counter(&state, &snapshot, language).await?;
    Ok(HttpResponse::Ok()
        .content_type(FileType::Pdf.mime())
        .insert_header(ContentDisposition::attachment(format_file_name(&snapshot, language)?))
        .insert_header(("Page-Count", pdf.page_count))
        .body(pdf.content))
}
