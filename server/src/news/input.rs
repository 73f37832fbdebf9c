//! Validating and saving an article.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgExecutor;

use crate::error::Result;
use crate::records::SaveOutcome;
use crate::validation::{FieldErrors, Valid, Validate};

#[derive(Clone, Debug, PartialEq, Deserialize)]
#[serde(deny_unknown_fields, rename_all = "camelCase")]
pub struct NewsItemInput {
    pub id: String,
    pub title: String,
    pub summary: String,
    pub body: String,
    /// A result of [`crate::files::store_photo`].
    #[serde(skip)]
    pub photo_id: Option<String>,
    pub published_at: DateTime<Utc>,
    #[serde(default)]
    pub is_draft: bool,
}

impl Validate for NewsItemInput {
    fn check_fields(&mut self, errors: &mut FieldErrors) {
        errors.check_id("id", &mut self.id);
        errors.check_text("title", &mut self.title, 1..=200);
        errors.check_text("summary", &mut self.summary, 1..=500);
        errors.check_text("body", &mut self.body, 1..=50_000);
        errors.check_year("publishedAt", Some(self.published_at));
    }
}

/// Adds or replaces the article with `item.id`.
pub async fn save_news_item(
    executor: impl PgExecutor<'_>,
    item: &Valid<NewsItemInput>,
) -> Result<SaveOutcome> {
    let is_inserted = sqlx::query_scalar!(
        r#"INSERT INTO news_items AS stored (
            id, title, summary, body, photo_id, published_at, is_draft
        )
        VALUES ($1, $2, $3, $4, $5, $6, $7)
        ON CONFLICT (id) DO UPDATE SET
            title = $2, summary = $3, body = $4, photo_id = $5, published_at = $6, is_draft = $7
        WHERE stored IS DISTINCT FROM excluded
        RETURNING xmax = 0 AS "is_inserted!""#,
        item.id,
        item.title,
        item.summary,
        item.body,
        item.photo_id,
        item.published_at,
        item.is_draft,
    )
    .fetch_optional(executor)
    .await?;
    Ok(SaveOutcome::from_upsert(is_inserted))
}
