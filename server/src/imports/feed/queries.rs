//! Reads and writes of the properties that belong to feeds.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use sqlx::types::Json;

use super::property::FeedProperty;

pub struct FeedSummary {
    pub name: String,
    pub published_count: i64,
    pub draft_count: i64,
    pub prices_updated_at: DateTime<Utc>,
}

pub async fn fetch_feed_summaries(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<FeedSummary>> {
    sqlx::query_as!(
        FeedSummary,
        r#"SELECT feed_name AS "name!",
            count(*) FILTER (WHERE status = 'published') AS "published_count!",
            count(*) FILTER (WHERE status = 'draft') AS "draft_count!",
            max(updated_at) AS "prices_updated_at!"
        FROM properties WHERE feed_name IS NOT NULL
        GROUP BY feed_name ORDER BY feed_name"#
    )
    .fetch_all(executor)
    .await
}

/// Locks the rows, so that a specialist's concurrent edit is not overwritten.
pub async fn lock_feed_properties(
    executor: impl PgExecutor<'_>,
    feed_name: &str,
) -> sqlx::Result<Vec<FeedProperty>> {
    sqlx::query_as!(
        FeedProperty,
        r#"SELECT id, external_id AS "external_id!", external_name_key, status AS "status: _",
            status_before_sold_out AS "status_before_sold_out: _", name, developer_name,
            region_code, address, lat, lon, completion, flats AS "flats: _", price_from,
            price_category AS "price_category: _", edited_fields
        FROM properties WHERE feed_name = $1 ORDER BY external_id
        FOR NO KEY UPDATE"#,
        feed_name,
    )
    .fetch_all(executor)
    .await
}

/// Leaves the columns that only specialists fill: category, discount, cash back, photos and note.
pub async fn save_feed_properties(
    executor: impl PgExecutor<'_>,
    feed_name: &str,
    properties: &[FeedProperty],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO properties AS stored (
            id, feed_name, external_id, external_name_key, status, status_before_sold_out, name,
            developer_name, region_code, address, lat, lon, completion, flats, price_from,
            price_category, updated_at
        )
        SELECT id, $1, external_id, external_name_key, status, status_before_sold_out, name,
            developer_name, region_code, address, lat, lon, completion, flats, price_from,
            price_category, date_trunc('second', now())
        FROM jsonb_populate_recordset(NULL::properties, $2)
        ON CONFLICT (id) DO UPDATE SET
            external_id = excluded.external_id, external_name_key = excluded.external_name_key,
            status = excluded.status, status_before_sold_out = excluded.status_before_sold_out,
            name = excluded.name, developer_name = excluded.developer_name,
            region_code = excluded.region_code, address = excluded.address, lat = excluded.lat,
            lon = excluded.lon, completion = excluded.completion, flats = excluded.flats,
            price_from = excluded.price_from,
            updated_at = CASE WHEN stored.flats = excluded.flats
                THEN stored.updated_at ELSE excluded.updated_at END",
        feed_name,
        Json(properties) as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}
