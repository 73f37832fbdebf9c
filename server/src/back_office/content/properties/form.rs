//! Conversions between a property and its form.

use super::flats::{add_blank_row, add_flat_row, parse_flats};
use crate::back_office::FormState;
use crate::back_office::content::photos::parse_photo_ids;
use crate::back_office::form::parse_coordinates;
use crate::back_office::form::values::{self, format_variant};
use crate::back_office::format::format_number;
use crate::catalog::{PropertyInput, PropertyStatus};
use crate::validation::{Coordinates, FieldErrors, Valid, YEAR_RANGE};

pub fn create_blank_form() -> FormState {
    let mut form = FormState::default();
    add_blank_row(&mut form);
    form
}

pub fn create_form(property: &PropertyInput) -> FormState {
    let coordinates = property
        .lat
        .zip(property.lon)
        .map(|(lat, lon)| Coordinates { lat, lon }.to_string());
    let (quarter, year) = property.completion.split_once(' ').unwrap_or_default();
    let mut form = FormState::from([
        ("name", property.name.clone()),
        ("developerName", property.developer_name.clone()),
        (
            "regionCode",
            property.region_code.clone().unwrap_or_default(),
        ),
        ("address", property.address.clone()),
        ("coordinates", coordinates.unwrap_or_default()),
        (
            "priceFrom",
            property.price_from.map(format_number).unwrap_or_default(),
        ),
        ("discountPct", format_number(property.discount_pct)),
        ("cashbackRub", format_number(property.cashback_rub)),
        ("completion.quarter", quarter.to_owned()),
        ("completion.year", year.to_owned()),
        ("developerNote", property.developer_note.clone()),
    ]);
    // A browser omits a radio group without a selection.
    if let Some(category) = property.price_category {
        form.set_value("priceCategory", format_variant(category));
    }
    for photo_id in &property.photo_ids {
        form.add_value("photos", photo_id);
    }
    for flat in &property.flats {
        add_flat_row(&mut form, flat);
    }
    form.with_baseline()
}

pub fn parse_form(
    form: &mut FormState,
    id: String,
    status: PropertyStatus,
) -> Option<Valid<PropertyInput>> {
    let coordinates = form.parse_optional("coordinates", parse_coordinates);
    let flats = parse_flats(form);
    let property = PropertyInput {
        id,
        status,
        name: form.get_value("name").to_owned(),
        developer_name: form.get_value("developerName").to_owned(),
        region_code: Some(form.get_value("regionCode").to_owned()),
        address: form.get_value("address").to_owned(),
        lat: coordinates.map(|coordinates| coordinates.lat),
        lon: coordinates.map(|coordinates| coordinates.lon),
        price_from: flats
            .is_empty()
            .then(|| form.parse_required("priceFrom", values::parse_rubles)),
        price_category: form.parse_optional("priceCategory", values::parse_variant),
        discount_pct: form
            .parse_optional("discountPct", values::parse_percent)
            .unwrap_or_default(),
        cashback_rub: form
            .parse_optional("cashbackRub", values::parse_rubles)
            .unwrap_or_default(),
        completion: parse_completion(form),
        photo_ids: parse_photo_ids(form),
        flats,
        developer_note: form.get_value("developerNote").to_owned(),
        updated_at: None,
    };
    let property = form.validate_input(property);
    // The form has one field for `lat` and `lon`.
    if let Some(message) = form.get_error("lat").map(str::to_owned) {
        form.add_error("coordinates", message);
    }
    property
}

fn parse_completion(form: &mut FormState) -> String {
    if form.get_value("completion.quarter").is_empty()
        && form.get_value("completion.year").trim().is_empty()
    {
        return String::new();
    }
    let quarter = form.get_value("completion.quarter").to_owned();
    if quarter.is_empty() {
        form.add_error("completion.quarter", "Выберите квартал");
    }
    let year = form.parse_required("completion.year", values::parse_years);
    let mut errors = FieldErrors::default();
    errors.check_range("completion.year", year, YEAR_RANGE);
    form.add_field_errors(&errors);
    format!("{quarter} {year}")
}
