use clap::Parser;
use eavemark_server::adapters::{AdapterConfig, Adapters};
use eavemark_server::config::Config;
use eavemark_server::openapi::build_openapi_document;
use eavemark_server::startup::Application;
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
    /// Print the OpenAPI document.
    PrintOpenapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve { config, adapter_config } => {
            initialize_logging("warn,eavemark_server=info");
            let adapters = Adapters::from_config(&adapter_config)?;
            Application::build(*config, adapters, |_| {}).await?.run().await
        }
        Command::PrintOpenapi => {
            println!("{}", build_openapi_document().to_pretty_json()?);
            Ok(())
        }
    }
}
