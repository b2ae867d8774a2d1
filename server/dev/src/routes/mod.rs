//! The `/dev` control routes, which the app's dev panel and the end-to-end tests call.

mod accounts;
mod mail;
mod samples;
mod satellite;
mod tracking;

use actix_web::web::{self, Data, ServiceConfig};

use crate::fakes::Fakes;

pub fn configure(config: &mut ServiceConfig, fakes: &Fakes) {
    config.service(
        web::scope("/dev")
            .app_data(Data::new(fakes.clone()))
            .configure(accounts::configure)
            .configure(mail::configure)
            .configure(samples::configure)
            .configure(satellite::configure)
            .configure(tracking::configure),
    );
}
