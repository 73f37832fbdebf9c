//! Photos in the file store, under IDs derived from their content.

use bytes::Bytes;
use image::ImageError;
use object_store::ObjectStoreExt;
use object_store::path::Path;
use serde::{Serialize, Serializer};
use sha2::{Digest, Sha256};
use sqlx::PgPool;

use super::renditions::{Renditions, create_renditions};
use super::{FileStore, delete_object};
use crate::error::{Error, Result};

pub const MAX_PHOTO_BYTES: usize = 20 * 1024 * 1024;
/// IDs do not compress, so their length decides much of the catalog's size on the wire.
const PHOTO_ID_BYTES: usize = 8;

/// A photo ID that serializes as the path of its route.
#[derive(sqlx::Type)]
#[sqlx(transparent)]
pub struct PhotoPath(String);

impl Serialize for PhotoPath {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(&format_args!("/photos/{}", self.0))
    }
}

/// Stores the renditions of a JPEG, PNG or WebP file and returns the photo's ID. The photo is
/// deleted later unless a record references it.
///
/// Fails with [`Error::PayloadTooLarge`] past the size or pixel limits, and with
/// [`Error::UnsupportedMediaType`] if `source` does not decode.
pub async fn store_photo(pool: &PgPool, file_store: &FileStore, source: Bytes) -> Result<String> {
    let photo_id = compute_photo_id(&source);
    // Precedes the existence check: it waits for a running deletion and postpones a pending one.
    sqlx::query!("SELECT schedule_photo_deletions(ARRAY[$1])", photo_id)
        .execute(pool)
        .await?;
    let card_path = get_card_path(&photo_id);
    match file_store.head(&card_path).await {
        Ok(_) => {}
        Err(object_store::Error::NotFound { .. }) => {
            let Renditions { full, card } = render_photo(source).await?;
            // The card is written last, so its presence means that the photo is complete.
            file_store
                .put(&get_full_path(&photo_id), full.into())
                .await?;
            file_store.put(&card_path, card.into()).await?;
        }
        Err(error) => return Err(error.into()),
    }
    Ok(photo_id)
}

/// Returns what [`store_photo`] would, without storing anything.
pub async fn check_photo(source: Bytes) -> Result<String> {
    let photo_id = compute_photo_id(&source);
    render_photo(source).await?;
    Ok(photo_id)
}

/// Deletes the photos in `photo_deletions` that are due and that no record references.
pub async fn delete_unused_photos(pool: &PgPool, file_store: &FileStore) -> Result<()> {
    let mut transaction = pool.begin().await?;
    let photo_ids = sqlx::query_scalar!(
        r#"WITH due AS (DELETE FROM photo_deletions WHERE due_at <= now() RETURNING photo_id)
        SELECT photo_id AS "photo_id!" FROM due
        EXCEPT SELECT unnest(photo_ids) FROM properties
        EXCEPT SELECT photo_id FROM news_items"#
    )
    .fetch_all(&mut *transaction)
    .await?;
    for photo_id in photo_ids {
        delete_object(file_store, &get_card_path(&photo_id)).await?;
        delete_object(file_store, &get_full_path(&photo_id)).await?;
    }
    Ok(transaction.commit().await?)
}

pub(super) fn get_full_path(photo_id: &str) -> Path {
    format!("photos/full/{photo_id}.jpg").into()
}

pub(super) fn get_card_path(photo_id: &str) -> Path {
    format!("photos/card/{photo_id}.jpg").into()
}

fn compute_photo_id(source: &[u8]) -> String {
    hex::encode(&Sha256::digest(source)[..PHOTO_ID_BYTES])
}

async fn render_photo(source: Bytes) -> Result<Renditions> {
    if source.len() > MAX_PHOTO_BYTES {
        return Err(Error::PayloadTooLarge);
    }
    let result = tokio::task::spawn_blocking(move || create_renditions(&source)).await?;
    result.map_err(|error| match error {
        ImageError::Limits(_) => Error::PayloadTooLarge,
        _ => Error::UnsupportedMediaType,
    })
}
