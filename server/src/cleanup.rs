//! The hourly deletion of files that are no longer needed.

use std::time::Duration;

use chrono::Utc;

use crate::back_office::imports::delete_expired_uploads;
use crate::files::delete_unused_photos;
use crate::help_requests::attachments::expire_files;
use crate::state::AppState;

const CLEANUP_INTERVAL: Duration = Duration::from_secs(60 * 60);

pub async fn run_cleanup_loop(state: AppState) {
    loop {
        if let Err(error) = expire_files(&state.pool, state.settings.file_retention_days).await {
            tracing::warn!(%error, "cannot expire attachment files");
        }
        if let Err(error) = delete_expired_uploads(&state.file_store, Utc::now()).await {
            tracing::warn!(%error, "cannot delete expired import uploads");
        }
        if let Err(error) = delete_unused_photos(&state.pool, &state.file_store).await {
            tracing::warn!(%error, "cannot delete unused photos");
        }
        tokio::time::sleep(CLEANUP_INTERVAL).await;
    }
}
