//! Deletion by the user and erasure by a specialist.
//!
//! Both cascade to `attachments`, whose trigger queues the files for deletion.

use sqlx::PgPool;
use uuid::Uuid;

use super::access::{Actor, lock_request};
use crate::error::{Error, Result};
use crate::http::DeviceId;

pub async fn delete_request(pool: &PgPool, device_id: DeviceId, request_id: Uuid) -> Result<()> {
    let mut transaction = pool.begin().await?;
    let request = lock_request(&mut transaction, Actor::Device(device_id), request_id).await?;
    if !request.state.is_deletable() {
        return Err(Error::InvalidTransition);
    }
    sqlx::query!("DELETE FROM help_requests WHERE id = $1", request_id)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction.commit().await?)
}

/// Removes the personal data, the conversation and the files. The number, type and state history
/// remain as a record of the association's work. Erasing a request again changes nothing.
pub async fn erase_request(pool: &PgPool, specialist_id: Uuid, request_id: Uuid) -> Result<()> {
    let mut transaction = pool.begin().await?;
    // The update comes first because it locks the request against concurrent replies and uploads.
    sqlx::query!(
        "UPDATE help_requests SET
             device_id = NULL, name = '', phone = '', text = '',
             property_id = NULL, property_name = NULL, consented_at = NULL, awaiting_since = NULL,
             updated_at = now(), erased_at = now(), erased_by_id = $2
         WHERE id = $1 AND erased_at IS NULL",
        request_id,
        specialist_id,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "DELETE FROM attachments WHERE help_request_id = $1",
        request_id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM replies WHERE help_request_id = $1", request_id)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction.commit().await?)
}
