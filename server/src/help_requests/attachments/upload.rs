//! Stores an uploaded file.

use bytes::Bytes;
use object_store::ObjectStoreExt;
use sqlx::PgConnection;
use uuid::Uuid;

use super::file_type::detect_content_type;
use super::get_object_path;
use crate::error::{Error, Result};
use crate::help_requests::Author;
use crate::help_requests::access::{Actor, lock_request};
use crate::state::AppState;
use crate::validation::{FieldErrorCode, FieldErrors};

pub const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
const MAX_FILES_PER_REQUEST: i64 = 100;
const MAX_BYTES_PER_REQUEST: i64 = 200 * 1024 * 1024;

struct Upload {
    actor: Actor,
    request_id: Uuid,
    attachment_id: Uuid,
    size_bytes: i32,
}

#[derive(PartialEq)]
enum UploadStatus {
    Accepted,
    AlreadyStored,
}

/// Stores `content` for a later reply to reference. Repeating `attachment_id` changes nothing.
///
/// The object's deletion is scheduled before it is written and cancelled together with the insert
/// of its row, so a failure at any step leaves no orphaned object. No database connection is held
/// during the write.
pub async fn store_upload(
    state: &AppState,
    actor: Actor,
    request_id: Uuid,
    attachment_id: Uuid,
    content: Bytes,
) -> Result<()> {
    if content.len() > MAX_FILE_BYTES {
        return Err(Error::PayloadTooLarge);
    }
    let content_type = detect_content_type(&content).ok_or(Error::UnsupportedMediaType)?;
    let upload = Upload {
        actor,
        request_id,
        attachment_id,
        size_bytes: content.len() as i32,
    };
    let file_id = Uuid::new_v4();

    let mut transaction = state.pool.begin().await?;
    if check_upload(&mut transaction, &upload).await? == UploadStatus::AlreadyStored {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO attachment_file_deletions (file_id, due_at) VALUES ($1, now() + interval '1 hour')",
        file_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    state
        .file_store
        .put(&get_object_path(file_id), content.into())
        .await?;

    let mut transaction = state.pool.begin().await?;
    if check_upload(&mut transaction, &upload).await? == UploadStatus::AlreadyStored {
        return Ok(());
    }
    sqlx::query!(
        "WITH cancelled_deletion AS (DELETE FROM attachment_file_deletions WHERE file_id = $3)
         INSERT INTO attachments (help_request_id, id, file_id, content_type, size_bytes)
         VALUES ($1, $2, $3, $4, $5)",
        request_id,
        attachment_id,
        file_id,
        content_type,
        upload.size_bytes,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

/// Locks the request and checks its owner, state and storage limits.
async fn check_upload(transaction: &mut PgConnection, upload: &Upload) -> Result<UploadStatus> {
    let request = lock_request(transaction, upload.actor, upload.request_id).await?;
    let stored = sqlx::query!(
        r#"SELECT count(*) AS "file_count!",
               coalesce(sum(size_bytes), 0) AS "total_bytes!",
               coalesce(bool_or(id = $2), false) AS "has_attachment!"
           FROM attachments WHERE help_request_id = $1"#,
        upload.request_id,
        upload.attachment_id,
    )
    .fetch_one(transaction)
    .await?;

    if stored.has_attachment {
        return Ok(UploadStatus::AlreadyStored);
    }
    if request.state.is_ended() {
        return Err(Error::RequestEnded);
    }
    let exceeds_limit = stored.file_count >= MAX_FILES_PER_REQUEST
        || stored.total_bytes + i64::from(upload.size_bytes) > MAX_BYTES_PER_REQUEST;
    // A specialist can still answer with a file after the user has reached the limit.
    if exceeds_limit && upload.actor.get_author() == Author::User {
        return Err(FieldErrors::single("attachments", FieldErrorCode::TooMany).into());
    }
    Ok(UploadStatus::Accepted)
}
