//! The one entry point of file imports, shared by the command line and the back office.

use bytes::Bytes;
use serde::Deserialize;
use sqlx::{PgPool, PgTransaction};

use super::table::Column;
use super::{ImportError, Rejection, Report, bank_offers, feed, lookups};
use crate::error::Error;

pub const MAX_FILE_MEGABYTES: usize = 100;
pub const MAX_FILE_BYTES: usize = MAX_FILE_MEGABYTES * 1024 * 1024;
pub const MAX_ROW_COUNT: usize = 1_000_000;

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum ImportKind {
    #[default]
    Feed,
    Lookups,
    Offers,
}

impl ImportKind {
    /// The columns of the spreadsheet, or `None` for a kind that is not a spreadsheet.
    pub fn get_columns(self) -> Option<&'static [Column]> {
        match self {
            Self::Feed => None,
            Self::Lookups => Some(&lookups::COLUMNS),
            Self::Offers => Some(&bank_offers::COLUMNS),
        }
    }

    pub fn as_str(self) -> &'static str {
        match self {
            Self::Feed => "feed",
            Self::Lookups => "lookups",
            Self::Offers => "offers",
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Mode {
    Preview,
    Apply,
}

pub struct ImportFile {
    pub kind: ImportKind,
    pub bytes: Bytes,
    /// The name of a feed. If blank, it is derived from the complexes in the file.
    pub feed_name: String,
}

/// Compares `file` with the database and, in `Mode::Apply`, saves the difference in one transaction.
pub async fn import_file(
    pool: &PgPool,
    file: ImportFile,
    mode: Mode,
) -> Result<Report, ImportError> {
    let ImportFile {
        kind,
        bytes,
        feed_name,
    } = file;
    let mut transaction;
    let report = match kind {
        ImportKind::Feed => {
            let feed = parse_file(bytes, feed::Feed::parse).await?;
            transaction = begin_import(pool, kind, mode).await?;
            feed::import_feed(&mut transaction, feed, &feed_name, mode).await?
        }
        ImportKind::Lookups => {
            let table = parse_file(bytes, lookups::parse_lookups).await?;
            transaction = begin_import(pool, kind, mode).await?;
            lookups::import_lookups(&mut transaction, table, mode).await?
        }
        ImportKind::Offers => {
            let table = parse_file(bytes, bank_offers::parse_offers).await?;
            transaction = begin_import(pool, kind, mode).await?;
            bank_offers::import_offers(&mut transaction, table, mode).await?
        }
    };
    transaction.commit().await?;
    Ok(report)
}

/// Parses off the async threads, and frees the file before the database work begins.
async fn parse_file<T: Send + 'static>(
    bytes: Bytes,
    parse: fn(&[u8]) -> Result<T, Rejection>,
) -> Result<T, ImportError> {
    if bytes.len() > MAX_FILE_BYTES {
        return Err(Rejection::FileTooLarge.into());
    }
    if bytes.trim_ascii().is_empty() {
        return Err(Rejection::NoRecords.into());
    }
    let result = tokio::task::spawn_blocking(move || parse(&bytes)).await;
    Ok(result.map_err(Error::from)??)
}

/// Imports of one kind apply one at a time; two at once could each add the same record.
async fn begin_import(
    pool: &PgPool,
    kind: ImportKind,
    mode: Mode,
) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    if mode == Mode::Apply {
        sqlx::query!(
            "SELECT pg_advisory_xact_lock(hashtext('import ' || $1))",
            kind.as_str()
        )
        .execute(&mut *transaction)
        .await?;
    }
    Ok(transaction)
}
