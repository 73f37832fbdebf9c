//! Reads of published properties.

use anyhow::Context;
use futures_util::TryStreamExt;
use serde::ser::{SerializeSeq, Serializer};
use sqlx::PgPool;

use super::{Property, PropertyFilter};
use crate::error::Result;

/// Returns the matching properties as a JSON array. Rows are serialized as they arrive, so the
/// catalog is never in memory as both values and JSON.
pub async fn serialize_properties(pool: &PgPool, filter: &PropertyFilter) -> Result<Vec<u8>> {
    const ERROR_MESSAGE: &str = "cannot serialize the catalog";

    let mut properties = sqlx::query_as!(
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
    .fetch(pool);

    let mut serializer = serde_json::Serializer::new(Vec::new());
    let mut array = serializer.serialize_seq(None).context(ERROR_MESSAGE)?;
    while let Some(property) = properties.try_next().await? {
        array.serialize_element(&property).context(ERROR_MESSAGE)?;
    }
    array.end().context(ERROR_MESSAGE)?;
    Ok(serializer.into_inner())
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
