use actix_multipart::form::MultipartForm;
use actix_multipart::form::tempfile::TempFile;
use actix_web::dev::Payload;
use actix_web::http::StatusCode;
use actix_web::http::header::{CONTENT_SECURITY_POLICY, ContentType, REFERRER_POLICY};
use actix_web::web::{self, Data, Json, Query};
use actix_web::{FromRequest, HttpRequest, HttpResponse, post};
use anyhow::Context;
use askama::Template;
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use supplement::Language;
use utoipa_actix_web::service_config::ServiceConfig;

use super::page::UploadPage;
use super::service::{ClientLink, ClientLinkInput, create_link, find_usable_link};
use super::upload::{LINK_EXPIRED, MAX_UPLOAD_BYTES, UsableLink, receive_upload};
use crate::claims::{ClaimPath, OwnedClaim};
use crate::error::{ApiError, ApiResult};
use crate::files::create_multipart_config;
use crate::http::get_request_state;
use crate::i18n::get_request_language;
use crate::state::AppState;
use crate::token::generate_token;

pub fn configure(config: &mut ServiceConfig) {
    // Only the page calls `/share`, so it is absent from the OpenAPI document.
    let page_resource = web::resource("/share/{token}")
        .app_data(create_multipart_config(MAX_UPLOAD_BYTES))
        .get(show_upload_page)
        .post(upload_document);
    config.service(create_client_link).map(|config| config.service(page_resource));
}

/// Creates a link that works for 14 days and 10 uploads. The server sends an email link, and the
/// phone's composer sends an SMS link. Returns 429 above the daily limit of emails.
#[utoipa::path(tag = "client_links", params(ClaimPath), responses((status = CREATED, body = ClientLink)))]
#[post("/claims/{claim_id}/client-links")]
async fn create_client_link(
    state: Data<AppState>,
    owned: OwnedClaim,
    body: Json<ClientLinkInput>,
) -> ApiResult<HttpResponse> {
    Ok(HttpResponse::Created().json(create_link(&state, &owned.claim, body.into_inner()).await?))
}

#[derive(Deserialize)]
struct PageQuery {
    lang: Language,
}

/// Has no side effect, because messaging apps fetch a link to preview it.
async fn show_upload_page(
    state: Data<AppState>,
    request: HttpRequest,
    token: web::Path<String>,
    query: Option<Query<PageQuery>>,
) -> ApiResult<HttpResponse> {
    let page = UploadPage {
        language: query.map_or_else(|| get_request_language(&request), |query| query.lang),
        link: find_usable_link(&state.pool, &token, state.clock.now()).await?,
        nonce: generate_token(),
    };
    Ok(HttpResponse::build(if page.link.is_some() { StatusCode::OK } else { StatusCode::GONE })
        .content_type(ContentType::html())
        .insert_header((CONTENT_SECURITY_POLICY, page.build_content_security_policy()))
        .insert_header((REFERRER_POLICY, "no-referrer"))
        .body(page.render().context("cannot render the upload page")?))
}

#[derive(MultipartForm)]
struct ClientUpload {
    #[multipart(rename = "file")]
    files: Vec<TempFile>,
}

async fn upload_document(
    state: Data<AppState>,
    link: UsableLink,
    form: MultipartForm<ClientUpload>,
) -> ApiResult<HttpResponse> {
    receive_upload(&state, &link, &form.files).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// As an extractor, it refuses a bad token without waiting for the request's body.
impl FromRequest for UsableLink {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let state = get_request_state(request).clone();
        let token = request.match_info().query("token").to_owned();
        Box::pin(async move {
            let details = find_usable_link(&state.pool, &token, state.clock.now()).await?;
            Ok(Self { token, details: details.ok_or(LINK_EXPIRED)? })
        })
    }
}
