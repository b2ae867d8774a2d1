use actix_web::web::{Data, Json, Path, ServiceConfig};
use actix_web::{HttpResponse, get};
use eavemark_server::error::{ApiError, ApiResult};
use eavemark_server::files::FileType;

use crate::fakes::{CapturedMail, Fakes};

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_mail).service(download_attachment);
}

#[get("/mail")]
async fn list_mail(fakes: Data<Fakes>) -> Json<Vec<CapturedMail>> {
    Json(fakes.mailer.list_messages().await)
}

/// `index` is the message's index in `GET /dev/mail`.
#[get("/mail/{index}/attachment")]
async fn download_attachment(fakes: Data<Fakes>, index: Path<usize>) -> ApiResult<HttpResponse> {
    let mail = fakes.mailer.list_messages().await.into_iter().nth(*index);
    let attachment = mail.and_then(|mail| mail.attachment).ok_or(ApiError::NotFound)?;
    Ok(HttpResponse::Ok().content_type(FileType::Pdf.mime()).body(attachment))
}
