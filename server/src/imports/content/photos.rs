//! The photo files that a content file refers to.

use std::collections::{HashMap, HashSet};
use std::path::Path;

use anyhow::{anyhow, bail};
use futures_util::{StreamExt, stream};
use sqlx::PgPool;

use super::document::RawDocument;
use crate::error::Error;
use crate::files::{self, FileStore};
use crate::imports::Mode;

const CONCURRENT_PHOTO_COUNT: usize = 4;

/// The result of each photo by its path, kept so that an error can name the record with that path.
pub struct PhotoIds(HashMap<String, anyhow::Result<String>>);

impl PhotoIds {
    pub fn get_id(&self, path: &str) -> anyhow::Result<String> {
        match self.0.get(path) {
            Some(Ok(photo_id)) => Ok(photo_id.clone()),
            Some(Err(error)) => bail!("{path}: {error:#}"),
            None => bail!("{path}: the photo was not imported"),
        }
    }
}

/// Stores the photos of `document`, or only checks them in `Mode::Preview`.
pub async fn import_photos(
    pool: &PgPool,
    file_store: &FileStore,
    document: &RawDocument,
    directory: &Path,
    mode: Mode,
) -> PhotoIds {
    let paths: HashSet<&str> = document.list_photo_paths().collect();
    let results = stream::iter(paths)
        .map(async |path| {
            let result = import_photo(pool, file_store, &directory.join(path), mode).await;
            (path.to_owned(), result)
        })
        .buffer_unordered(CONCURRENT_PHOTO_COUNT);
    PhotoIds(results.collect().await)
}

async fn import_photo(
    pool: &PgPool,
    file_store: &FileStore,
    file: &Path,
    mode: Mode,
) -> anyhow::Result<String> {
    let source = tokio::fs::read(file).await?.into();
    let result = match mode {
        Mode::Apply => files::store_photo(pool, file_store, source).await,
        Mode::Preview => files::check_photo(source).await,
    };
    result.map_err(|error| match error {
        Error::PayloadTooLarge => anyhow!("the image exceeds the size or pixel limit"),
        Error::UnsupportedMediaType => anyhow!("the file is not a JPEG, PNG or WebP image"),
        error => error.into(),
    })
}
