//! The OpenAPI document, collected from the registered handlers.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa_actix_web::AppExt;

use crate::error::ErrorBody;
use crate::http::configure_routes;

#[derive(OpenApi)]
#[openapi(
    info(title = "Eavemark", description = "Every 4xx and 5xx response has an `ErrorBody`."),
    components(schemas(ErrorBody)),
    security(("session" = [])),
)]
struct BaseDocument;

pub fn build_openapi_document() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("session", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));
    document
}
