//! The public news routes. Drafts and future-dated articles are hidden.

use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::content_cache::{Content, serve_content};
use crate::error::{Error, Result};
use crate::files::PhotoPath;
use crate::http::{Json, Path};
use crate::state::AppState;
use crate::validation::RecordId;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewsItem {
    pub id: String,
    pub title: String,
    pub summary: String,
    /// Markdown.
    pub body: String,
    /// A path relative to the API address. Append `/card` for the card-sized rendition.
    #[schema(value_type = Option<String>, required = true)]
    pub image_url: Option<PhotoPath>,
    pub published_at: DateTime<Utc>,
}

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_news))
        .routes(routes!(get_news_item))
}

/// Lists the published articles with their bodies, newest first.
#[utoipa::path(
    get,
    path = "/news",
    responses((status = OK, body = Vec<NewsItem>), (status = NOT_MODIFIED))
)]
async fn list_news(State(state): State<AppState>, headers: HeaderMap) -> Result<Response> {
    serve_content(&state, Content::News, &headers).await
}

/// Returns one published article.
#[utoipa::path(
    get,
    path = "/news/{id}",
    params(("id" = String, Path)),
    responses((status = OK, body = NewsItem))
)]
async fn get_news_item(
    State(state): State<AppState>,
    Path(id): Path<RecordId>,
) -> Result<Json<NewsItem>> {
    let item = sqlx::query_as!(
        NewsItem,
        r#"SELECT id, title, summary, body, photo_id AS "image_url: PhotoPath", published_at
        FROM news_items WHERE NOT is_draft AND published_at <= now() AND id = $1"#,
        id.0,
    )
    .fetch_optional(&state.pool)
    .await?;
    item.map(Json).ok_or(Error::NotFound)
}

pub async fn fetch_published_news(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<NewsItem>> {
    sqlx::query_as!(
        NewsItem,
        r#"SELECT id, title, summary, body, photo_id AS "image_url: PhotoPath", published_at
        FROM news_items WHERE NOT is_draft AND published_at <= now()
        ORDER BY published_at DESC, id"#,
    )
    .fetch_all(executor)
    .await
}
