//! The values that a feed supplies, and handing an edited one back to the feed.

use axum::extract::State;
use axum::response::Response;

use super::get_editor_url;
use crate::back_office::{Flash, redirect_with_flash};
use crate::error::{Error, Result};
use crate::http::Path;
use crate::state::AppState;
use crate::validation::RecordId;

pub struct FeedField {
    pub label: &'static str,
    /// Entries of `properties.edited_fields`. Any of them stops the feed from updating the value.
    pub names: &'static [&'static str],
}

const FEED_FIELDS: &[FeedField] = &[
    FeedField {
        label: "Квартиры и цены",
        names: &["flats", "priceFrom"],
    },
    FeedField {
        label: "Название",
        names: &["name"],
    },
    FeedField {
        label: "Застройщик",
        names: &["developerName"],
    },
    FeedField {
        label: "Срок сдачи",
        names: &["completion"],
    },
    FeedField {
        label: "Адрес",
        names: &["address"],
    },
    FeedField {
        label: "Координаты",
        names: &["lat", "lon"],
    },
];

pub fn list_edited_feed_fields(edited_fields: &[String]) -> Vec<&'static FeedField> {
    let is_edited = |field: &&FeedField| {
        edited_fields
            .iter()
            .any(|name| field.names.contains(&name.as_str()))
    };
    FEED_FIELDS.iter().filter(is_edited).collect()
}

/// Lets the next feed import replace a value that a specialist edited.
pub async fn reset_edited_field(
    State(state): State<AppState>,
    Path((RecordId(id), name)): Path<(RecordId, String)>,
) -> Result<Response> {
    let field = FEED_FIELDS
        .iter()
        .find(|field| field.names.contains(&name.as_str()))
        .ok_or(Error::NotFound)?;
    sqlx::query!(
        "UPDATE properties
         SET edited_fields = ARRAY(SELECT unnest(edited_fields) EXCEPT SELECT unnest($2::text[]))
         WHERE id = $1",
        id,
        field.names as &[&str],
    )
    .execute(&state.pool)
    .await?;
    Ok(redirect_with_flash(
        &get_editor_url(&id),
        Flash::success("Значение обновится при следующем импорте фида"),
    ))
}
