//! Reads of published properties.

use futures_util::stream::BoxStream;
use sqlx::PgPool;

use super::{Property, PropertyFilter};

pub fn stream_properties<'a>(
    pool: &'a PgPool,
    filter: &PropertyFilter,
) -> BoxStream<'a, sqlx::Result<Property>> {
    sqlx::query_as!(
        Property,
        r#"SELECT id, name, developer_name, region_code AS "region_code!", address, lat AS "lat!",
            lon AS "lon!", price_from, price_category AS "price_category!: _", discount_pct,
            cashback_rub, completion, photo_ids AS "photos: _", flats AS "flats: _",
            developer_note, updated_at
        FROM properties
        WHERE status = 'published'
            AND ($1::text IS NULL OR region_code = $1)
            AND ($2::price_category IS NULL OR price_category = $2)
        ORDER BY price_from, id"#,
        filter.region,
        filter.category as _,
    )
    .fetch(pool)
}

pub async fn fetch_property(pool: &PgPool, id: &str) -> sqlx::Result<Option<Property>> {
    sqlx::query_as!(
        Property,
        r#"SELECT id, name, developer_name, region_code AS "region_code!", address, lat AS "lat!",
            lon AS "lon!", price_from, price_category AS "price_category!: _", discount_pct,
            cashback_rub, completion, photo_ids AS "photos: _", flats AS "flats: _",
            developer_note, updated_at
        FROM properties
        WHERE status = 'published' AND id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await
}
