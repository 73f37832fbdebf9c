//! The page of one help request.

use askama::Template;
use axum::extract::State;
use axum::response::Response;
use chrono::{DateTime, Utc};
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::{fetch_assignees, labels};
use crate::back_office::{FormState, Layout, filters, render_page};
use crate::error::{Error, Result};
use crate::help_requests::attachments::get_expiry_time;
use crate::help_requests::{
    Attachment, Author, HelpRequestState, HelpRequestType, get_request_path,
};
use crate::http::Path;
use crate::state::AppState;

struct RequestRow {
    id: Uuid,
    number: i64,
    request_type: HelpRequestType,
    name: String,
    phone: String,
    text: String,
    property_id: Option<String>,
    property_name: Option<String>,
    state: HelpRequestState,
    assignee_id: Option<Uuid>,
    awaiting_since: Option<DateTime<Utc>>,
    consented_at: Option<DateTime<Utc>>,
    created_at: DateTime<Utc>,
    ended_at: Option<DateTime<Utc>>,
    erased_at: Option<DateTime<Utc>>,
    erased_by_name: Option<String>,
}

struct ReplyRow {
    /// `None` for the user's reply.
    specialist_name: Option<String>,
    text: String,
    at: DateTime<Utc>,
    attachments: Json<Vec<Attachment>>,
}

struct TransitionRow {
    /// `None` for the user's transition.
    specialist_name: Option<String>,
    state: HelpRequestState,
    at: DateTime<Utc>,
}

#[derive(Template)]
#[template(path = "back_office/requests/detail.html")]
pub struct RequestPage {
    layout: Layout,
    form: FormState,
    /// Distinguishes this rendering of the reply form from all others.
    form_id: Uuid,
    path: String,
    request: RequestRow,
    replies: Vec<ReplyRow>,
    transitions: Vec<TransitionRow>,
    /// The latest other requests with the same phone number.
    related_numbers: Vec<i64>,
    assignees: Vec<(String, String)>,
    files_expire_at: Option<DateTime<Utc>>,
}

impl RequestPage {
    fn are_files_expired(&self) -> bool {
        self.files_expire_at.is_some_and(|time| time <= Utc::now())
    }

    fn has_files(&self) -> bool {
        self.replies
            .iter()
            .any(|reply| !reply.attachments.is_empty())
    }
}

pub async fn show_request(
    State(state): State<AppState>,
    layout: Layout,
    Path(number): Path<i64>,
) -> Result<Response> {
    render_page(&fetch_page(&state, layout, number, FormState::default()).await?)
}

pub async fn fetch_page(
    state: &AppState,
    layout: Layout,
    number: i64,
    mut form: FormState,
) -> Result<RequestPage> {
    let pool = &state.pool;
    let request = fetch_request(pool, number).await?;
    if let Some(assignee_id) = request.assignee_id {
        form.set_value("assigneeId", assignee_id);
    }
    let retention_days = state.settings.file_retention_days;
    Ok(RequestPage {
        layout,
        form,
        form_id: Uuid::new_v4(),
        path: get_request_path(number),
        replies: fetch_replies(pool, request.id).await?,
        transitions: fetch_transitions(pool, request.id).await?,
        related_numbers: fetch_related_numbers(pool, &request).await?,
        assignees: fetch_assignees(pool, request.assignee_id).await?,
        files_expire_at: request
            .ended_at
            .map(|ended_at| get_expiry_time(ended_at, retention_days)),
        request,
    })
}

async fn fetch_request(pool: &PgPool, number: i64) -> Result<RequestRow> {
    sqlx::query_as!(
        RequestRow,
        r#"SELECT id, number, type AS "request_type: _", name, phone, text, property_id, property_name,
               state AS "state: _", assignee_id, awaiting_since, consented_at, created_at, ended_at,
               erased_at, (SELECT name FROM specialists WHERE id = erased_by_id) AS erased_by_name
           FROM help_requests WHERE number = $1"#,
        number,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(Error::NotFound)
}

async fn fetch_replies(pool: &PgPool, request_id: Uuid) -> sqlx::Result<Vec<ReplyRow>> {
    sqlx::query_as!(
        ReplyRow,
        r#"SELECT text AS "text!", at AS "at!", attachments AS "attachments!: _",
               (SELECT name FROM specialists WHERE id = specialist_id) AS specialist_name
           FROM replies_with_attachments WHERE help_request_id = $1 ORDER BY at"#,
        request_id,
    )
    .fetch_all(pool)
    .await
}

async fn fetch_transitions(pool: &PgPool, request_id: Uuid) -> sqlx::Result<Vec<TransitionRow>> {
    sqlx::query_as!(
        TransitionRow,
        r#"SELECT state AS "state: _", at,
               (SELECT name FROM specialists WHERE id = specialist_id) AS specialist_name
           FROM help_request_transitions WHERE help_request_id = $1 ORDER BY at"#,
        request_id,
    )
    .fetch_all(pool)
    .await
}

async fn fetch_related_numbers(pool: &PgPool, request: &RequestRow) -> sqlx::Result<Vec<i64>> {
    if request.erased_at.is_some() {
        return Ok(Vec::new());
    }
    sqlx::query_scalar!(
        "SELECT number FROM help_requests WHERE phone = $1 AND id <> $2 ORDER BY created_at DESC LIMIT 20",
        request.phone,
        request.id,
    )
    .fetch_all(pool)
    .await
}
