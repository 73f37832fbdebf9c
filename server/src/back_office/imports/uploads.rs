//! Files that wait in the file store between the preview and the apply, which any instance may serve.

use std::future::ready;

use bytes::Bytes;
use chrono::{DateTime, TimeDelta, Utc};
use futures_util::{StreamExt, TryStreamExt};
use object_store::ObjectStoreExt;
use object_store::path::Path;
use uuid::Uuid;

use crate::files::{FileStore, delete_object, fetch_object};

const PREFIX: &str = "imports";
const RETENTION: TimeDelta = TimeDelta::days(1);

fn get_object_path(upload_id: Uuid) -> Path {
    Path::from(format!("{PREFIX}/{upload_id}"))
}

pub async fn store_upload(file_store: &FileStore, bytes: Bytes) -> object_store::Result<Uuid> {
    let upload_id = Uuid::new_v4();
    file_store
        .put(&get_object_path(upload_id), bytes.into())
        .await?;
    Ok(upload_id)
}

/// Returns `None` for an upload that was applied, was cancelled or has expired.
pub async fn fetch_upload(
    file_store: &FileStore,
    upload_id: Uuid,
) -> object_store::Result<Option<Bytes>> {
    match fetch_object(file_store, &get_object_path(upload_id)).await? {
        Some(object) => object.bytes().await.map(Some),
        None => Ok(None),
    }
}

/// A failure is only logged, because the hourly cleanup deletes the file later.
pub async fn discard_upload(file_store: &FileStore, upload_id: Uuid) {
    if let Err(error) = delete_object(file_store, &get_object_path(upload_id)).await {
        tracing::warn!(%error, "cannot delete an import upload");
    }
}

pub async fn delete_expired_uploads(
    file_store: &FileStore,
    now: DateTime<Utc>,
) -> object_store::Result<()> {
    let expired_paths = file_store
        .list(Some(&Path::from(PREFIX)))
        .try_filter(move |object| ready(object.last_modified < now - RETENTION))
        .map_ok(|object| object.location);
    file_store
        .delete_stream(expired_paths.boxed())
        .map_ok(drop)
        .try_collect()
        .await
}
