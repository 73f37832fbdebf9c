//! Streams an attachment from the file store.

use axum::body::Body;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use percent_encoding::{NON_ALPHANUMERIC, utf8_percent_encode};
use uuid::Uuid;

use super::file_type::ensure_extension;
use super::get_object_path;
use crate::error::{Error, Result};
use crate::files::fetch_object;
use crate::help_requests::Actor;
use crate::state::AppState;

/// Replaces the back office's policy, which blocks the styles of the browser's image viewer.
const CONTENT_SECURITY_POLICY: &str = "script-src 'none'; frame-ancestors 'none'";

/// Responds with the file. Another device's file and a deleted one are [`Error::NotFound`].
pub async fn serve_attachment(
    state: &AppState,
    actor: Actor,
    request_id: Uuid,
    attachment_id: Uuid,
) -> Result<Response> {
    let attachment = sqlx::query!(
        r#"SELECT file_id AS "file_id!", content_type, file_name
           FROM attachments JOIN help_requests ON help_requests.id = help_request_id
           WHERE help_request_id = $1 AND attachments.id = $2 AND file_id IS NOT NULL
               AND ($3::uuid IS NULL OR device_id = $3)"#,
        request_id,
        attachment_id,
        actor.get_device_id(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(Error::NotFound)?;

    let object = fetch_object(&state.file_store, &get_object_path(attachment.file_id))
        .await?
        .ok_or(Error::NotFound)?;
    let file_name = attachment
        .file_name
        .unwrap_or_else(|| attachment_id.to_string());
    let file_name = ensure_extension(&file_name, &attachment.content_type);
    let encoded_name = utf8_percent_encode(&file_name, NON_ALPHANUMERIC);
    let headers = [
        (
            header::CONTENT_SECURITY_POLICY,
            CONTENT_SECURITY_POLICY.to_owned(),
        ),
        (header::CONTENT_TYPE, attachment.content_type),
        (header::CONTENT_LENGTH, object.meta.size.to_string()),
        (
            header::CONTENT_DISPOSITION,
            format!("inline; filename*=UTF-8''{encoded_name}"),
        ),
    ];
    Ok((headers, Body::from_stream(object.into_stream())).into_response())
}
