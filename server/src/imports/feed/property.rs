//! The part of a property that a feed supplies.

use serde::Serialize;
use sqlx::types::Json;

use super::grouping::Complex;
use crate::catalog::{Flat, PriceCategory, PropertyInput, PropertyStatus};
use crate::records::generate_record_id;
use crate::validation::Validate;

/// Keeps the feed key within the size of a PostgreSQL index entry.
const MAX_EXTERNAL_ID_BYTES: usize = 1000;

/// The fields have the names of their columns in `properties`.
#[derive(Clone, Default, PartialEq, Serialize)]
pub struct FeedProperty {
    pub id: String,
    pub external_id: String,
    pub external_name_key: String,
    pub status: PropertyStatus,
    pub status_before_sold_out: Option<PropertyStatus>,
    pub name: String,
    pub developer_name: String,
    pub region_code: Option<String>,
    pub address: String,
    pub lat: Option<f64>,
    pub lon: Option<f64>,
    pub completion: String,
    pub flats: Json<Vec<Flat>>,
    pub price_from: i64,
    /// Never changed by a feed, but a published property is valid only with it.
    pub price_category: Option<PriceCategory>,
    #[serde(skip)]
    pub edited_fields: Vec<String>,
}

impl FeedProperty {
    /// No feed has a price category, so a new property always waits for a specialist.
    pub fn new_draft() -> Self {
        Self {
            id: generate_record_id(),
            status: PropertyStatus::Draft,
            ..Self::default()
        }
    }

    /// Takes each value that `complex` has and that no specialist has edited.
    pub fn update_from(&mut self, complex: &Complex, region_code: Option<&String>) {
        let is_edited = |field: &str| self.edited_fields.iter().any(|edited| edited == field);
        let completion = complex.completion.map(|completion| completion.to_string());
        for (field, stored, supplied) in [
            ("name", &mut self.name, &complex.name),
            (
                "developerName",
                &mut self.developer_name,
                &complex.developer_name,
            ),
            ("address", &mut self.address, &complex.address),
            (
                "completion",
                &mut self.completion,
                &completion.unwrap_or_default(),
            ),
        ] {
            if !is_edited(field) && !supplied.is_empty() {
                stored.clone_from(supplied);
            }
        }
        if let Some(coordinates) = complex.coordinates
            && !is_edited("lat")
            && !is_edited("lon")
        {
            (self.lat, self.lon) = (Some(coordinates.lat), Some(coordinates.lon));
        }
        if self.region_code.is_none() && !is_edited("regionCode") {
            self.region_code = region_code.cloned();
        }

        self.external_id.clone_from(&complex.external_id);
        self.external_name_key.clone_from(&complex.name_key);
        if !self.has_edited_prices() {
            self.update_prices(complex);
        }
        self.restore_status();
    }

    pub fn has_edited_prices(&self) -> bool {
        self.edited_fields
            .iter()
            .any(|field| field == "flats" || field == "priceFrom")
    }

    fn update_prices(&mut self, complex: &Complex) {
        let flats = complex.cheapest_flats.values().map(|flat| Flat {
            r#type: flat.layout.to_string(),
            area_m2: flat.area_m2,
            price_rub: flat.price_rub,
        });
        self.flats = Json(flats.collect());
        self.price_from = self
            .flats
            .iter()
            .map(|flat| flat.price_rub)
            .min()
            .unwrap_or_default();
    }

    pub fn withdraw_as_sold_out(&mut self) {
        self.status_before_sold_out = Some(self.status);
        self.status = PropertyStatus::Withdrawn;
    }

    fn restore_status(&mut self) {
        if let Some(status) = self.status_before_sold_out.take() {
            self.status = status;
            // A specialist may have cleared a required field while the property was withdrawn.
            if !self.is_valid() {
                self.status = PropertyStatus::Draft;
            }
        }
    }

    pub fn is_valid(&self) -> bool {
        let input = PropertyInput {
            id: self.id.clone(),
            status: self.status,
            name: self.name.clone(),
            developer_name: self.developer_name.clone(),
            region_code: self.region_code.clone(),
            address: self.address.clone(),
            lat: self.lat,
            lon: self.lon,
            price_category: self.price_category,
            completion: self.completion.clone(),
            flats: self.flats.0.clone(),
            ..PropertyInput::default()
        };
        input.validate().is_ok() && self.external_id.len() <= MAX_EXTERNAL_ID_BYTES
    }
}
