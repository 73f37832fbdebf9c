//! The import of this service's own JSON format.

mod document;
mod photos;

use std::path::{Path, PathBuf};

use anyhow::Context;
use clap::Args;
use sqlx::{PgConnection, PgPool};

use crate::error::Result;
use crate::files::{self, FileStore};
use crate::offers::RecordOrigin::Manual;
use crate::records::{SaveCounts, SaveOutcome};
use crate::settings::{DatabaseSettings, FileStoreSettings};
use crate::validation::Valid;
use crate::{association, catalog, database, lookups, news, offers, regions};
use document::{Document, RawDocument, Section};
pub(super) use document::{RawRecord, parse_bank_offers, parse_json, parse_scheme_params};

/// The save counts of each section that the file has records in.
pub type ContentReport = Vec<(&'static str, SaveCounts)>;

#[derive(Args)]
pub struct ContentCommand {
    /// Report what would change and save nothing.
    #[arg(long)]
    dry_run: bool,

    /// The JSON file. Relative photo paths start at its directory.
    file: PathBuf,

    #[command(flatten)]
    database: DatabaseSettings,

    #[command(flatten)]
    file_store: FileStoreSettings,
}

impl ContentCommand {
    pub async fn run(self) -> anyhow::Result<()> {
        let pool = database::connect_pool(&self.database).await?;
        let file_store = files::open_file_store(&self.file_store)?;
        for (section, counts) in
            import_content(&pool, &file_store, &self.file, self.dry_run).await?
        {
            println!("{section}: {counts}");
        }
        if self.dry_run {
            println!("dry run: nothing was saved");
        }
        Ok(())
    }
}

/// Saves all records of `file` in one transaction. Records that the file omits stay as they are.
pub async fn import_content(
    pool: &PgPool,
    file_store: &FileStore,
    file: &Path,
    is_dry_run: bool,
) -> anyhow::Result<ContentReport> {
    let raw_document = RawDocument::read(file)
        .await
        .with_context(|| format!("cannot read {}", file.display()))?;
    // A stored photo is not public until a record refers to it, so photos can precede the commit.
    let photo_ids =
        photos::import_photos(&raw_document, file, (!is_dry_run).then_some(file_store)).await;
    let document = raw_document.validate(&photo_ids)?;

    let mut transaction = pool.begin().await?;
    let mut report = save_document(&mut transaction, &document).await?;
    if is_dry_run {
        transaction.rollback().await?;
    } else {
        transaction.commit().await?;
    }
    report.retain(|(_, counts)| *counts != SaveCounts::default());
    Ok(report)
}

async fn save_document(
    connection: &mut PgConnection,
    document: &Document,
) -> anyhow::Result<ContentReport> {
    Ok(vec![
        save_section(&document.regions, async |region| {
            regions::save_region(&mut *connection, region).await
        })
        .await?,
        save_section(&document.properties, async |property| {
            catalog::save_property(&mut *connection, property).await
        })
        .await?,
        save_section(&document.bank_offers, async |offer| {
            offers::save_bank_offer(&mut *connection, offer, Manual).await
        })
        .await?,
        save_section(&document.scheme_params, async |params| {
            offers::save_scheme_params(&mut *connection, params, Manual).await
        })
        .await?,
        save_section(&document.news, async |item| {
            news::save_news_item(&mut *connection, item).await
        })
        .await?,
        save_section(&document.association, async |details| {
            association::save_association(&mut *connection, details).await
        })
        .await?,
        (
            document.lookups.name,
            lookups::save_lookups(connection, &document.lookups.records).await?,
        ),
    ])
}

async fn save_section<T>(
    section: &Section<T>,
    mut save_record: impl AsyncFnMut(&Valid<T>) -> Result<SaveOutcome>,
) -> anyhow::Result<(&'static str, SaveCounts)> {
    let mut counts = SaveCounts::default();
    for (record, label) in section.records.iter().zip(&section.labels) {
        counts.add_outcome(save_record(record).await.with_context(|| label.clone())?);
    }
    Ok((section.name, counts))
}
