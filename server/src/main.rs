use std::path::PathBuf;

use clap::Parser;
use eavemark_server::adapters::{AdapterConfig, Adapters};
use eavemark_server::addresses::import_address_file;
use eavemark_server::config::Config;
use eavemark_server::openapi::build_openapi_document;
use eavemark_server::startup::{Application, connect_database};
use eavemark_server::state::AppState;
use eavemark_server::telemetry::initialize_logging;

#[derive(Parser)]
#[command(version)]
enum Command {
    /// Serve the API and run jobs.
    Serve {
        #[command(flatten)]
        config: Box<Config>,
        #[command(flatten)]
        adapter_config: Box<AdapterConfig>,
    },
    /// Load address points from OpenAddresses `.csv` or `.csv.gz` files.
    ImportAddresses {
        #[arg(long, env, hide_env_values = true)]
        database_url: String,
        #[arg(required = true)]
        files: Vec<PathBuf>,
    },
    /// Print the OpenAPI document.
    PrintOpenapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve { config, adapter_config } => {
            initialize_logging("warn,eavemark_server=info");
            let pool = connect_database(&config.database_url, config.database_pool_size).await?;
            let adapters = Adapters::from_config(&adapter_config, &pool)?;
            let state = AppState::new(*config, pool, adapters)?;
            Application::build(state, |_| {}).await?.run().await
        }
        Command::ImportAddresses { database_url, files } => {
            import_addresses(&database_url, &files).await
        }
        Command::PrintOpenapi => {
            println!("{}", build_openapi_document().to_pretty_json()?);
            Ok(())
        }
    }
}

async fn import_addresses(database_url: &str, files: &[PathBuf]) -> anyhow::Result<()> {
    let pool = connect_database(database_url, 2).await?;
    for path in files {
        import_address_file(&pool, path, |progress| {
            eprintln!(
                "{}: {} rows read, {} added",
                path.display(),
                progress.read_count,
                progress.added_count
            );
        })
        .await?;
    }
    Ok(())
}
