use std::net::{IpAddr, SocketAddr};
use std::sync::Arc;

use anyhow::Context;
use clap::Parser;
use eavemark_dev::config::create_dev_config;
use eavemark_dev::demo::seed_demo_account;
use eavemark_dev::fakes::Fakes;
use eavemark_dev::routes;
use eavemark_server::adapters::SmtpMailer;
use eavemark_server::startup::{Application, connect_database};
use eavemark_server::state::AppState;
use eavemark_server::telemetry::initialize_logging;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

/// Runs the server with stand-ins, the demo account and the `/dev` routes.
#[derive(Parser)]
struct Arguments {
    /// The database is created if it does not exist.
    #[arg(long, env, hide_env_values = true)]
    database_url: String,
    /// The `/dev` routes sign anyone in, so keep this off untrusted networks.
    #[arg(long, env, default_value = "127.0.0.1")]
    api_host: IpAddr,
    #[arg(long, env, default_value_t = 8080)]
    api_port: u16,
    /// Receives mail for the claims' addresses.
    #[arg(long, env, default_value_t = 2525)]
    smtp_port: u16,
    /// Drop the database first.
    #[arg(long)]
    reset_database: bool,
    /// Exit once the database exists, as the tests require.
    #[arg(long)]
    create_database_only: bool,
    /// Do not create the demo account.
    #[arg(long)]
    skip_demo: bool,
    /// Send mail to this SMTP server instead of capturing it.
    #[arg(long, env)]
    dev_smtp_url: Option<String>,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    initialize_logging("warn");
    prepare_database(&arguments).await.context(
        "PostgreSQL is unreachable at DATABASE_URL. Start it, or set DATABASE_URL to its address",
    )?;
    if arguments.create_database_only {
        return Ok(());
    }

    let http_address = SocketAddr::new(arguments.api_host, arguments.api_port);
    let config = create_dev_config(
        arguments.database_url,
        http_address,
        arguments.smtp_port,
        "data/files".into(),
    )?;
    let fakes = Fakes::default();
    let pool = connect_database(&config.database_url, config.database_pool_size).await?;
    let mut adapters = fakes.to_adapters(&pool);
    if let Some(smtp_url) = &arguments.dev_smtp_url {
        adapters.mailer = Arc::new(SmtpMailer::new(smtp_url)?);
    }
    let state = AppState::new(config, pool, adapters)?;
    let route_fakes = fakes.clone();
    let application =
        Application::build(state.clone(), move |config| routes::configure(config, &route_fakes))
            .await?;

    let bound_address = application.http_address;
    let seed_and_announce = async {
        if !arguments.skip_demo {
            seed_demo_account(&state, &fakes).await?;
        }
        println!("API ready at http://{bound_address}");
        Ok(())
    };
    tokio::try_join!(application.run(), seed_and_announce)?;
    Ok(())
}

async fn prepare_database(arguments: &Arguments) -> sqlx::Result<()> {
    if arguments.reset_database {
        Postgres::drop_database(&arguments.database_url).await?;
    }
    if !Postgres::database_exists(&arguments.database_url).await? {
        Postgres::create_database(&arguments.database_url).await?;
    }
    Ok(())
}
