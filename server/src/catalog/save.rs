//! Writes of properties.

use serde_json::json;
use sqlx::types::Json;
use sqlx::{Connection, PgConnection, PgExecutor};

use super::{Flat, PriceCategory, PropertyInput, PropertyStatus};
use crate::error::{Error, Result};
use crate::records::SaveOutcome;
use crate::validation::{FieldErrorCode, FieldErrors, Valid};

/// Adds or replaces a property. Its feed key and edited fields stay as they are.
pub async fn save_property(
    executor: impl PgExecutor<'_>,
    property: &Valid<PropertyInput>,
) -> Result<SaveOutcome> {
    let is_inserted = sqlx::query_scalar!(
        r#"INSERT INTO properties AS stored (
            id, status, name, developer_name, region_code, address, lat, lon, price_from,
            price_category, discount_pct, cashback_rub, completion, photo_ids, flats,
            developer_note, updated_at
        )
        VALUES (
            $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16,
            coalesce($17, date_trunc('second', now()))
        )
        ON CONFLICT (id) DO UPDATE SET
            status = $2, name = $3, developer_name = $4, region_code = $5, address = $6, lat = $7,
            lon = $8, price_from = $9, price_category = $10, discount_pct = $11,
            cashback_rub = $12, completion = $13, photo_ids = $14, flats = $15,
            developer_note = $16,
            updated_at = CASE WHEN $17 IS NULL AND (stored.price_from, stored.flats) = ($9, $15)
                THEN stored.updated_at ELSE excluded.updated_at END
        WHERE (
            stored.status, stored.name, stored.developer_name, stored.region_code, stored.address,
            stored.lat, stored.lon, stored.price_from, stored.price_category, stored.discount_pct,
            stored.cashback_rub, stored.completion, stored.photo_ids, stored.flats,
            stored.developer_note, stored.updated_at
        ) IS DISTINCT FROM (
            $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16,
            coalesce($17, stored.updated_at)
        )
        RETURNING xmax = 0 AS "is_inserted!""#,
        property.id,
        property.status as PropertyStatus,
        property.name,
        property.developer_name,
        property.region_code,
        property.address,
        property.lat,
        property.lon,
        property.price_from,
        property.price_category as Option<PriceCategory>,
        property.discount_pct,
        property.cashback_rub,
        property.completion,
        &property.photo_ids,
        Json(&property.flats) as _,
        property.developer_note,
        property.updated_at,
    )
    .fetch_optional(executor)
    .await
    .map_err(convert_save_error)?;
    Ok(SaveOutcome::from_upsert(is_inserted))
}

/// Saves a property and marks the fields that differ from the stored ones as edited, so that later
/// feed imports keep them.
pub async fn save_specialist_edit(
    connection: &mut PgConnection,
    property: &Valid<PropertyInput>,
) -> Result<SaveOutcome> {
    let mut transaction = connection.begin().await?;
    sqlx::query!(
        "SELECT id FROM properties WHERE id = $1 FOR NO KEY UPDATE",
        property.id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let stored = fetch_property_input(&mut *transaction, &property.id).await?;
    let outcome = save_property(&mut *transaction, property).await?;
    if let (Some(stored), SaveOutcome::Changed) = (stored, outcome) {
        sqlx::query!(
            "UPDATE properties
             SET edited_fields = ARRAY(SELECT DISTINCT unnest(edited_fields || $2) ORDER BY 1)
             WHERE id = $1",
            property.id,
            &list_changed_fields(&stored, property),
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await?;
    Ok(outcome)
}

/// Returns a property of any status as an input that saves without a change. Values that follow
/// from the flats are left unset, so they stay right if the caller changes the flats.
pub async fn fetch_property_input(
    executor: impl PgExecutor<'_>,
    id: &str,
) -> sqlx::Result<Option<PropertyInput>> {
    let row = sqlx::query!(
        r#"SELECT id, status AS "status: PropertyStatus", name, developer_name, region_code,
            address, lat, lon, price_from, price_category AS "price_category: PriceCategory",
            discount_pct, cashback_rub, completion, photo_ids, flats AS "flats: Json<Vec<Flat>>",
            developer_note
        FROM properties WHERE id = $1"#,
        id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(row.map(|row| PropertyInput {
        id: row.id,
        status: row.status,
        name: row.name,
        developer_name: row.developer_name,
        region_code: row.region_code,
        address: row.address,
        lat: row.lat,
        lon: row.lon,
        price_from: row.flats.is_empty().then_some(row.price_from),
        price_category: row.price_category,
        discount_pct: row.discount_pct,
        cashback_rub: row.cashback_rub,
        completion: row.completion,
        photo_ids: row.photo_ids,
        flats: row.flats.0,
        developer_note: row.developer_note,
        updated_at: None,
    }))
}

fn list_changed_fields(stored: &PropertyInput, edited: &PropertyInput) -> Vec<String> {
    let is_derived = |field: &str| field == "priceFrom" && !edited.flats.is_empty();
    let (stored_fields, edited_fields) = (json!(stored), json!(edited));
    let fields = edited_fields.as_object().into_iter().flatten();
    fields
        .filter(|(field, value)| stored_fields[field] != **value && !is_derived(field))
        .map(|(field, _)| field.clone())
        .collect()
}

fn convert_save_error(error: sqlx::Error) -> Error {
    match error.as_database_error() {
        Some(cause) if cause.is_foreign_key_violation() => {
            FieldErrors::single("regionCode", FieldErrorCode::NotFound).into()
        }
        _ => error.into(),
    }
}
