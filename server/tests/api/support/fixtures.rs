//! Valid records for `TestServer::import_content`. A test overrides the fields that it is about.

use std::io::Cursor;

use image::{DynamicImage, ImageFormat};
use serde_json::{Value, json};

pub fn create_property(overrides: Value) -> Value {
    let defaults = json!({
        "id": "park",
        "name": "ЖК «Липовый парк»",
        "developerName": "Южный квартал",
        "regionCode": "RU-KDA",
        "address": "Краснодар, ул. Парковая, 12",
        "lat": 45.0862,
        "lon": 39.0148,
        "priceCategory": "economy",
        "discountPct": 3.5,
        "cashbackRub": 50_000,
        "completion": "Q3 2027",
        "flats": [{ "type": "Студия", "areaM2": 26.4, "priceRub": 4_850_000 }],
        "developerNote": "Двор без машин.",
    });
    merge_fields(defaults, overrides)
}

pub fn create_bank_offer(overrides: Value) -> Value {
    let defaults = json!({
        "id": "redut",
        "bankName": "Редут Банк",
        "program": "standard",
        "ratePct": 17.9,
        "maxLoanRub": 2_270_000,
        "minDownPct": 20.1,
        "maxTermMonths": 300,
        "validFrom": "2020-01-01",
        "validTo": null,
    });
    merge_fields(defaults, overrides)
}

pub fn create_scheme_params(overrides: Value) -> Value {
    merge_fields(
        json!({ "year": 2023, "annualContributionRub": 349_614 }),
        overrides,
    )
}

pub fn create_news_item(overrides: Value) -> Value {
    let defaults = json!({
        "id": "steps",
        "title": "Восемь шагов",
        "summary": "Что делать участнику НИС.",
        "body": "## Рапорт\n\nПодайте его командиру.",
        "imageUrl": null,
        "publishedAt": "2024-03-01T09:00:00Z",
    });
    merge_fields(defaults, overrides)
}

pub fn create_lookup(overrides: Value) -> Value {
    let defaults = json!({
        "kind": "agreement",
        "number": "2611-00012345",
        "state": "signed",
        "updatedAt": "2024-03-01T09:00:00Z",
    });
    merge_fields(defaults, overrides)
}

/// Creates a black PNG file.
pub fn create_png(width: u32, height: u32) -> Vec<u8> {
    encode_png(&DynamicImage::new_rgb8(width, height))
}

pub fn encode_png(image: &DynamicImage) -> Vec<u8> {
    let mut file = Cursor::new(Vec::new());
    image.write_to(&mut file, ImageFormat::Png).unwrap();
    file.into_inner()
}

pub(super) fn merge_fields(mut defaults: Value, overrides: Value) -> Value {
    for (field, value) in overrides.as_object().unwrap() {
        defaults[field] = value.clone();
    }
    defaults
}
