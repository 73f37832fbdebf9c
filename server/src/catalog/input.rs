//! The rules for a property from any source.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};

use super::{Flat, PriceCategory, PropertyStatus};
use crate::validation::{
    FieldErrorCode, FieldErrors, LATITUDE_RANGE, LONGITUDE_RANGE, MAX_AMOUNT_RUB, PERCENT_RANGE,
    Validate,
};

pub const MAX_FLAT_COUNT: usize = 50;
pub const MAX_PHOTO_COUNT: usize = 20;

#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
#[serde(default, deny_unknown_fields, rename_all = "camelCase")]
pub struct PropertyInput {
    pub id: String,
    pub status: PropertyStatus,
    pub name: String,
    pub developer_name: String,
    pub region_code: Option<String>,
    pub address: String,
    pub lat: Option<f64>,
    pub lon: Option<f64>,
    /// Required only without flats. Validation lowers it to the price of the cheapest flat.
    pub price_from: Option<i64>,
    pub price_category: Option<PriceCategory>,
    pub discount_pct: f64,
    pub cashback_rub: i64,
    pub completion: String,
    /// Results of [`crate::files::store_photo`], the cover first.
    #[serde(rename = "photos", skip_deserializing)]
    pub photo_ids: Vec<String>,
    pub flats: Vec<Flat>,
    pub developer_note: String,
    /// The date of the prices. `None` means the time at which they are changed.
    pub updated_at: Option<DateTime<Utc>>,
}

impl Validate for PropertyInput {
    fn check_fields(&mut self, errors: &mut FieldErrors) {
        errors.check_id("id", &mut self.id);
        errors.check_text("name", &mut self.name, 1..=200);
        errors.check_text("developerName", &mut self.developer_name, 0..=200);
        errors.check_text("developerNote", &mut self.developer_note, 0..=2000);
        errors.check_range("discountPct", self.discount_pct, PERCENT_RANGE);
        errors.check_range("cashbackRub", self.cashback_rub, 0..=MAX_AMOUNT_RUB);
        errors.check_year("updatedAt", self.updated_at);
        if self.photo_ids.len() > MAX_PHOTO_COUNT {
            errors.add("photos", FieldErrorCode::TooMany);
        }
        self.check_location(errors);
        self.check_completion(errors);
        self.check_prices(errors);
        if self.status == PropertyStatus::Published {
            errors.check_present("regionCode", &self.region_code);
            errors.check_present("priceCategory", &self.price_category);
            errors.check_present("lat", &self.lat);
            errors.check_present("lon", &self.lon);
        }
    }
}

impl PropertyInput {
    fn check_location(&mut self, errors: &mut FieldErrors) {
        errors.check_text("address", &mut self.address, 0..=500);
        errors.check_optional_text("regionCode", &mut self.region_code, 64);
        if let Some(code) = &mut self.region_code {
            code.make_ascii_uppercase();
        }
        if let Some(lat) = self.lat {
            errors.check_range("lat", lat, LATITUDE_RANGE);
        }
        if let Some(lon) = self.lon {
            errors.check_range("lon", lon, LONGITUDE_RANGE);
        }
    }

    fn check_completion(&mut self, errors: &mut FieldErrors) {
        self.completion = self.completion.trim().to_ascii_uppercase();
        let is_valid = match self.completion.as_bytes() {
            [] => true,
            [b'Q', b'1'..=b'4', b' ', year @ ..] => {
                year.len() == 4 && year.iter().all(u8::is_ascii_digit)
            }
            _ => false,
        };
        if !is_valid {
            errors.add("completion", FieldErrorCode::InvalidFormat);
        }
    }

    fn check_prices(&mut self, errors: &mut FieldErrors) {
        if self.flats.len() > MAX_FLAT_COUNT {
            errors.add("flats", FieldErrorCode::TooMany);
        }
        for (index, flat) in self.flats.iter_mut().enumerate() {
            let get_path = |field| format!("flats[{index}].{field}");
            errors.check_text(&get_path("type"), &mut flat.r#type, 1..=60);
            errors.check_range(&get_path("areaM2"), flat.area_m2, 1.0..=10_000.0);
            errors.check_range(&get_path("priceRub"), flat.price_rub, 1..=MAX_AMOUNT_RUB);
        }
        if let Some(price_from) = self.price_from {
            errors.check_range("priceFrom", price_from, 1..=MAX_AMOUNT_RUB);
        }
        self.price_from = self
            .flats
            .iter()
            .map(|flat| flat.price_rub)
            .chain(self.price_from)
            .min();
        errors.check_present("flats", &self.price_from);
    }
}
