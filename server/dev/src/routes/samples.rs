use actix_web::web::{Path, ServiceConfig};
use actix_web::{HttpResponse, get};
use eavemark_server::error::{ApiError, ApiResult};

use crate::insurer_reply::build_revised_estimate;
use crate::samples::{SampleEstimate, build_letter_pdf, build_report_pdf};

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_sample);
}

#[get("/samples/{name}.pdf")]
async fn get_sample(name: Path<String>) -> ApiResult<HttpResponse> {
    let content = match name.as_str() {
        "estimate" => SampleEstimate::default().to_pdf(),
        "unreconciled-estimate" => SampleEstimate::build_unreconciled().to_pdf(),
        "revised-estimate" => build_revised_estimate().to_pdf(),
        "measurement-report" => build_report_pdf(),
        "letter" => build_letter_pdf(),
        _ => return Err(ApiError::NotFound),
    };
    Ok(HttpResponse::Ok().content_type("application/pdf").body(content))
}
