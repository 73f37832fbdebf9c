//! Files that wait in the file store between the preview and the apply, which any instance may serve.

use std::future::ready;
use std::time::Duration;

use bytes::Bytes;
use chrono::{DateTime, TimeDelta, Utc};
use futures_util::{StreamExt, TryStreamExt};
use object_store::ObjectStoreExt;
use object_store::path::Path;
use uuid::Uuid;

use crate::files::FileStore;
use crate::state::AppState;

const PREFIX: &str = "imports";
const RETENTION: TimeDelta = TimeDelta::days(1);
const CLEANUP_INTERVAL: Duration = Duration::from_secs(60 * 60);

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
pub async fn load_upload(
    file_store: &FileStore,
    upload_id: Uuid,
) -> object_store::Result<Option<Bytes>> {
    match file_store.get(&get_object_path(upload_id)).await {
        Err(object_store::Error::NotFound { .. }) => Ok(None),
        result => result?.bytes().await.map(Some),
    }
}

/// A failure is only logged, because the cleanup worker deletes the file later.
pub async fn discard_upload(file_store: &FileStore, upload_id: Uuid) {
    match file_store.delete(&get_object_path(upload_id)).await {
        Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
        Err(error) => tracing::warn!(%error, "cannot delete an import upload"),
    }
}

pub async fn run_cleanup_worker(state: AppState) {
    loop {
        if let Err(error) = delete_uploads_before(&state.file_store, Utc::now() - RETENTION).await {
            tracing::warn!(%error, "cannot delete expired import uploads");
        }
        tokio::time::sleep(CLEANUP_INTERVAL).await;
    }
}

pub async fn delete_uploads_before(
    file_store: &FileStore,
    cutoff: DateTime<Utc>,
) -> object_store::Result<()> {
    let expired_paths = file_store
        .list(Some(&Path::from(PREFIX)))
        .try_filter(move |object| ready(object.last_modified < cutoff))
        .map_ok(|object| object.location);
    file_store
        .delete_stream(expired_paths.boxed())
        .map_ok(drop)
        .try_collect()
        .await
}
