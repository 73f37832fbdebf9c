//! The import of this service's own JSON format.

mod document;
mod photos;

use std::path::Path;

use anyhow::Context;
use sqlx::{PgConnection, PgPool};

use super::Mode;
use crate::error::Result;
use crate::files::FileStore;
use crate::offers::RecordOrigin::Manual;
use crate::records::{SaveCounts, SaveOutcome};
use crate::validation::Valid;
use crate::{association, catalog, lookups, news, offers, regions};
use document::{Document, RawDocument, Section};

pub(super) use document::{RawRecord, parse_bank_offers, parse_json, parse_scheme_params};

/// The save counts of each section that the file has records in.
pub type ContentReport = Vec<(&'static str, SaveCounts)>;

/// Saves all records of `json` in one transaction. Records that it omits stay as they are.
/// Relative photo paths start at `photo_directory`.
pub async fn import_content(
    pool: &PgPool,
    file_store: &FileStore,
    json: &[u8],
    photo_directory: &Path,
    mode: Mode,
) -> anyhow::Result<ContentReport> {
    let raw_document: RawDocument = parse_json(json)?;
    // A stored photo is not listed until a record references it, so photos can precede the commit.
    let photo_ids =
        photos::import_photos(pool, file_store, &raw_document, photo_directory, mode).await;
    let document = raw_document.validate(&photo_ids)?;

    let mut transaction = pool.begin().await?;
    let mut report = save_document(&mut transaction, &document).await?;
    match mode {
        Mode::Preview => transaction.rollback().await?,
        Mode::Apply => transaction.commit().await?,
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
        (
            document.bank_offers.name,
            offers::save_bank_offers(connection, &document.bank_offers.records, Manual).await?,
        ),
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
