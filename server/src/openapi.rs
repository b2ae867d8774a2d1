//! The OpenAPI document, collected from the registered handlers.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{PathItem, RefOr};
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
    document.paths.paths.values_mut().for_each(describe_responses);
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("session", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));
    document
}

/// OpenAPI 3.1 requires a description of each response. Handlers declare only their success.
fn describe_responses(path: &mut PathItem) {
    let operations =
        [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
    for operation in operations.into_iter().flatten() {
        for response in operation.responses.responses.values_mut() {
            if let RefOr::T(response) = response {
                response.description = "Success".to_owned();
            }
        }
    }
}
