//! The `import` subcommands.

use std::fs::File;
use std::io::{self, Read, Write};
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use clap::{Args, Subcommand};

use super::content::import_content;
use super::{ImportFile, ImportKind, MAX_FILE_BYTES, Mode, Rejection, import_file};
use crate::database::connect_pool;
use crate::files::open_file_store;
use crate::settings::{DatabaseSettings, FileStoreSettings};

#[derive(Subcommand)]
pub enum ImportCommand {
    /// Add or replace content from a JSON file with the API's field names.
    Content {
        #[command(flatten)]
        command: FileCommand,
        #[command(flatten)]
        file_store: FileStoreSettings,
    },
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
        let (command, result) = match &self {
            Self::Content {
                command,
                file_store,
            } => (command, command.run_content_import(file_store).await),
            Self::Feed { name, command } => (
                command,
                command.run_import(ImportKind::Feed, name.clone()).await,
            ),
            Self::Lookups(command) => {
                (command, command.run_import(ImportKind::Lookups, None).await)
            }
            Self::Offers(command) => (command, command.run_import(ImportKind::Offers, None).await),
        };
        let mut report =
            result.with_context(|| format!("cannot import {}", command.file.display()))?;
        if command.dry_run {
            report += "dry run: nothing was saved\n";
        }
        Ok(io::stdout().write_all(report.as_bytes())?)
    }
}

impl FileCommand {
    fn get_mode(&self) -> Mode {
        if self.dry_run {
            Mode::Preview
        } else {
            Mode::Apply
        }
    }

    /// Returns the text of the report.
    async fn run_import(
        &self,
        kind: ImportKind,
        feed_name: Option<String>,
    ) -> anyhow::Result<String> {
        let file = ImportFile {
            kind,
            bytes: read_file(&self.file)?.into(),
            feed_name: feed_name.unwrap_or_default(),
        };
        let pool = connect_pool(&self.database).await?;
        Ok(import_file(&pool, file, self.get_mode()).await?.to_string())
    }

    /// Returns the text of the report.
    async fn run_content_import(&self, file_store: &FileStoreSettings) -> anyhow::Result<String> {
        let json = read_file(&self.file)?;
        let directory = self.file.parent().unwrap_or(&self.file);
        let pool = connect_pool(&self.database).await?;
        let file_store = open_file_store(file_store)?;
        let report = import_content(&pool, &file_store, &json, directory, self.get_mode()).await?;
        Ok(report
            .iter()
            .map(|(section, counts)| format!("{section}: {counts}\n"))
            .collect())
    }
}

fn read_file(path: &Path) -> anyhow::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    File::open(path)?
        .take(MAX_FILE_BYTES as u64 + 1)
        .read_to_end(&mut bytes)?;
    ensure!(bytes.len() <= MAX_FILE_BYTES, Rejection::FileTooLarge);
    Ok(bytes)
}
