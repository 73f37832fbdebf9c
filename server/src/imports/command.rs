//! The `import` subcommands.

use clap::Subcommand;

use super::content::ContentCommand;

#[derive(Subcommand)]
pub enum ImportCommand {
    /// Add or replace content from a JSON file with the API's field names.
    Content(ContentCommand),
}

impl ImportCommand {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Content(command) => command.run().await,
        }
    }
}
