use actix_web::web::{Query, ServiceConfig};
use actix_web::{HttpResponse, get};
use serde::Deserialize;

const DRAWING: &str = include_str!("satellite.svg");
const DRAWING_ZOOM: i32 = 20;

pub fn configure(config: &mut ServiceConfig) {
    config.service(draw_satellite_image);
}

#[derive(Deserialize)]
struct MapQuery {
    zoom: i32,
}

/// Stands in for Google Static Maps: the same drawn street at every location.
#[get("/satellite")]
async fn draw_satellite_image(query: Query<MapQuery>) -> HttpResponse {
    let scale = 2_f64.powi(query.zoom - DRAWING_ZOOM);
    HttpResponse::Ok()
        .content_type("image/svg+xml")
        .body(DRAWING.replace("scale(1)", &format!("scale({scale})")))
}
