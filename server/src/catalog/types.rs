//! The catalog's API types.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};

use crate::files::PhotoPath;
use crate::http::deserialize_empty_as_none;

/// A residential complex.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Property {
    pub id: String,
    pub name: String,
    pub developer_name: String,
    pub region_code: String,
    pub address: String,
    pub lat: f64,
    pub lon: f64,
    /// The lowest price in rubles, before the discount and cash back.
    pub price_from: i64,
    pub price_category: PriceCategory,
    pub discount_pct: f64,
    pub cashback_rub: i64,
    /// A quarter such as `Q3 2026`, or empty if unknown.
    pub completion: String,
    /// Paths relative to the API address. Append `/card` for the card-sized rendition.
    #[schema(value_type = Vec<String>)]
    pub photos: Vec<PhotoPath>,
    #[schema(value_type = Vec<Flat>)]
    pub flats: Json<Vec<Flat>>,
    pub developer_note: String,
    /// The date of the prices.
    pub updated_at: DateTime<Utc>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Flat {
    /// Display text, such as «Студия».
    pub r#type: String,
    pub area_m2: f64,
    pub price_rub: i64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "price_category", rename_all = "snake_case")]
pub enum PriceCategory {
    Economy,
    Comfort,
    Business,
}

impl PriceCategory {
    pub fn get_label(self) -> &'static str {
        match self {
            Self::Economy => "Эконом",
            Self::Comfort => "Комфорт",
            Self::Business => "Бизнес",
        }
    }
}

/// Only published properties are public. A property is withdrawn instead of deleted, because help
/// requests refer to it.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "property_status", rename_all = "snake_case")]
pub enum PropertyStatus {
    Draft,
    #[default]
    Published,
    Withdrawn,
}

#[derive(Clone, Default, PartialEq, Eq, Hash, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PropertyFilter {
    /// A region code. Empty means all regions.
    #[serde(default, deserialize_with = "deserialize_empty_as_none")]
    pub region: Option<String>,
    /// Empty means all categories.
    #[serde(default, deserialize_with = "deserialize_empty_as_none")]
    pub category: Option<PriceCategory>,
}
