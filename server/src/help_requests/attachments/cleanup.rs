//! File expiry, and the worker that deletes queued objects from the file store.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;

use super::get_object_path;
use crate::files::{FileStore, delete_object};
use crate::state::AppState;
use crate::task_queue::{TaskOutcome, poll_queue};

pub fn get_expiry_time(ended_at: DateTime<Utc>, file_retention_days: u16) -> DateTime<Utc> {
    ended_at + TimeDelta::days(file_retention_days.into())
}

/// Queues for deletion the files of requests that ended more than `file_retention_days` ago, and
/// the uploads that no reply has referenced within a day.
pub async fn expire_files(pool: &PgPool, file_retention_days: u16) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM attachments WHERE reply_id IS NULL AND uploaded_at < now() - interval '1 day'"
    )
    .execute(pool)
    .await?;
    sqlx::query!(
        "UPDATE attachments SET file_id = NULL
         FROM help_requests
         WHERE help_requests.id = help_request_id AND file_id IS NOT NULL
             AND ended_at < now() - make_interval(days => $1)",
        i32::from(file_retention_days),
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn run_deletion_worker(state: AppState) {
    let delete_file = || delete_next_file(&state.pool, &state.file_store);
    poll_queue("attachment_file_deletions", &state.shutdown, delete_file).await;
}

/// Deletes the object that has been due the longest.
pub async fn delete_next_file(pool: &PgPool, file_store: &FileStore) -> sqlx::Result<TaskOutcome> {
    // Postponing the row claims it for this instance and schedules the retry of a failure.
    let file_id = sqlx::query_scalar!(
        "UPDATE attachment_file_deletions SET due_at = now() + interval '1 minute'
         WHERE file_id = (
             SELECT file_id FROM attachment_file_deletions
             WHERE due_at <= now()
             ORDER BY due_at LIMIT 1
             FOR UPDATE SKIP LOCKED
         )
         RETURNING file_id"
    )
    .fetch_optional(pool)
    .await?;
    let Some(file_id) = file_id else {
        return Ok(TaskOutcome::NoTaskDue);
    };

    match delete_object(file_store, &get_object_path(file_id)).await {
        Ok(()) => {
            sqlx::query!(
                "DELETE FROM attachment_file_deletions WHERE file_id = $1",
                file_id
            )
            .execute(pool)
            .await?;
            Ok(TaskOutcome::Completed)
        }
        Err(error) => {
            tracing::warn!(%error, "cannot delete an attachment file");
            Ok(TaskOutcome::Rescheduled)
        }
    }
}
