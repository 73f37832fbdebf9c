//! The `import` subcommands.

use std::fs::File;
use std::io::{self, Read, Write};
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use clap::{Args, Subcommand};

use super::content::ContentCommand;
use super::{ImportFile, ImportKind, MAX_FILE_BYTES, Mode, Rejection, import_file};
use crate::database;
use crate::settings::DatabaseSettings;

#[derive(Subcommand)]
pub enum ImportCommand {
    /// Add or replace content from a JSON file with the API's field names.
    Content(ContentCommand),
    /// Add, update and withdraw properties from a Yandex Realty, CIAN or Domclick XML feed.
    Feed {
        /// The name that ties successive files to one feed [default: derived from the complexes].
        #[arg(long)]
        name: Option<String>,
        #[command(flatten)]
        command: FileCommand,
    },
    /// Add and update lookup statuses from an XLSX or CSV file.
    Lookups(FileCommand),
    /// Add and update bank offers from an XLSX or CSV file.
    Offers(FileCommand),
}

#[derive(Args)]
pub struct FileCommand {
    /// Report what would change and save nothing.
    #[arg(long)]
    dry_run: bool,

    /// The file to import.
    file: PathBuf,

    #[command(flatten)]
    database: DatabaseSettings,
}

impl ImportCommand {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Content(command) => command.run().await,
            Self::Feed { name, command } => command.run(ImportKind::Feed, name).await,
            Self::Lookups(command) => command.run(ImportKind::Lookups, None).await,
            Self::Offers(command) => command.run(ImportKind::Offers, None).await,
        }
    }
}

impl FileCommand {
    async fn run(self, kind: ImportKind, feed_name: Option<String>) -> anyhow::Result<()> {
        let describe_failure = || format!("cannot import {}", self.file.display());
        let file = ImportFile {
            kind,
            bytes: read_file(&self.file).with_context(describe_failure)?.into(),
            feed_name: feed_name.unwrap_or_default(),
        };
        let pool = database::connect_pool(&self.database).await?;
        let mode = if self.dry_run {
            Mode::Preview
        } else {
            Mode::Apply
        };
        let report = import_file(&pool, file, mode)
            .await
            .with_context(describe_failure)?;

        let footer = if self.dry_run {
            "dry run: nothing was saved\n"
        } else {
            ""
        };
        Ok(io::stdout().write_all(format!("{report}{footer}").as_bytes())?)
    }
}

fn read_file(path: &Path) -> anyhow::Result<Vec<u8>> {
    let file = File::open(path)?;
    let size_bytes = file.metadata()?.len() as usize;
    ensure!(size_bytes <= MAX_FILE_BYTES, Rejection::FileTooLarge);
    let mut bytes = Vec::with_capacity(size_bytes);
    // A pipe has no size. One byte past the limit is enough for `import_file` to refuse it.
    file.take(MAX_FILE_BYTES as u64 + 1)
        .read_to_end(&mut bytes)?;
    Ok(bytes)
}
