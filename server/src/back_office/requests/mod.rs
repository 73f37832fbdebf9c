//! The inbox and the page of one help request.

mod actions;
mod detail;
mod inbox;
mod labels;
mod reply_form;

use axum::extract::DefaultBodyLimit;
use axum::routing::{get, post};
use sqlx::PgPool;
use uuid::Uuid;

use super::Routes;
use crate::error::{Error, Result};
use crate::help_requests::INBOX_PATH;

pub fn create_routes() -> Routes {
    let reply_limit = DefaultBodyLimit::max(reply_form::MAX_BODY_BYTES);
    Routes::new()
        .route(INBOX_PATH, get(inbox::show_inbox))
        .route("/back-office/requests/{number}", get(detail::show_request))
        .route(
            "/back-office/requests/{number}/replies",
            post(reply_form::submit_reply).layer(reply_limit),
        )
        .route(
            "/back-office/requests/{number}/state",
            post(actions::submit_state),
        )
        .route(
            "/back-office/requests/{number}/assignee",
            post(actions::submit_assignee),
        )
        .route(
            "/back-office/requests/{number}/erase",
            post(actions::submit_erasure),
        )
        .route(
            "/back-office/requests/{number}/attachments/{id}",
            get(actions::download_attachment),
        )
}

async fn fetch_request_id(pool: &PgPool, number: i64) -> Result<Uuid> {
    sqlx::query_scalar!("SELECT id FROM help_requests WHERE number = $1", number)
        .fetch_optional(pool)
        .await?
        .ok_or(Error::NotFound)
}

/// Returns the ID and name of each enabled specialist, and of `current_id` even if disabled.
async fn fetch_assignees(pool: &PgPool, current_id: Option<Uuid>) -> Result<Vec<(String, String)>> {
    let rows = sqlx::query!(
        "SELECT id, name FROM specialists WHERE disabled_at IS NULL OR id = $1 ORDER BY name",
        current_id,
    )
    .fetch_all(pool)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.id.to_string(), row.name))
        .collect())
}
