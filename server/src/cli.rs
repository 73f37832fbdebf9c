//! The command line of the server binary.

use std::io::{self, Write};

use clap::{Parser, Subcommand};
use tokio::signal::unix::{SignalKind, signal};

use crate::back_office::access::SpecialistCommand;
use crate::imports::ImportCommand;
use crate::server::Server;
use crate::settings::{DatabaseSettings, Settings};
use crate::{database, router};

#[derive(Parser)]
#[command(version, about)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the API and the back office until SIGINT or SIGTERM.
    Serve(Box<Settings>),
    /// Create the database if it is missing and apply pending migrations.
    Migrate(DatabaseSettings),
    /// Print the OpenAPI document.
    ExportOpenapi,
    /// Load records from a file, all or nothing.
    #[command(subcommand)]
    Import(ImportCommand),
    /// Manage the accounts of the back office.
    #[command(subcommand)]
    Specialist(SpecialistCommand),
}

impl Cli {
    pub async fn run(self) -> anyhow::Result<()> {
        match self.command {
            Command::Serve(settings) => serve_until_signal(*settings).await,
            Command::Migrate(settings) => database::migrate_database(&settings.database_url).await,
            Command::ExportOpenapi => {
                let document = router::create_openapi().to_pretty_json()?;
                Ok(writeln!(io::stdout(), "{document}")?)
            }
            Command::Import(command) => command.run().await,
            Command::Specialist(command) => command.run().await,
        }
    }
}

async fn serve_until_signal(settings: Settings) -> anyhow::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let server = Server::start(settings).await?;
    println!("listening on http://{}", server.address);
    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }
    server.stop().await;
    Ok(())
}
