//! Conversions between field text and values. Forms accept the same spellings as imported files.

use chrono::{NaiveDate, NaiveTime};
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::json;

use crate::imports::CellError;
use crate::imports::numbers::{parse_decimal, remove_unit};

pub use crate::imports::dates::parse_date;
pub use crate::imports::numbers::{parse_month_count, parse_rubles};

const AREA_UNITS: &[&str] = &["м²", "м2", "кв.м.", "кв.м"];

pub fn parse_percent(text: &str) -> Result<f64, CellError> {
    parse_decimal(&remove_unit(text, &["%"]))
}

pub fn parse_area(text: &str) -> Result<f64, CellError> {
    parse_decimal(&remove_unit(text, AREA_UNITS))
}

/// Parses a calendar year or a count of years.
pub fn parse_years(text: &str) -> Result<i32, CellError> {
    remove_unit(text, &["лет", "года", "год", "г."])
        .parse()
        .map_err(|_| CellError::FractionalNumber)
}

pub fn parse_time(text: &str) -> Result<NaiveTime, &'static str> {
    NaiveTime::parse_from_str(&text.replace(['.', '-'], ":"), "%H:%M")
        .map_err(|_| "Введите время как ЧЧ:ММ")
}

/// Parses the value of a select or a radio button as an enum variant.
pub fn parse_variant<T: DeserializeOwned>(text: &str) -> Result<T, &'static str> {
    serde_json::from_value(json!(text)).map_err(|_| "Выберите значение из списка")
}

/// The inverse of [`parse_variant`]. `None` becomes an empty string.
pub fn format_variant(variant: impl Serialize) -> String {
    json!(variant).as_str().unwrap_or_default().to_owned()
}

/// Returns the (value, label) pairs that the `select` and `choice` macros take.
pub fn list_options<T: Copy + Serialize>(
    variants: impl IntoIterator<Item = T>,
    get_label: impl Fn(T) -> &'static str,
) -> Vec<(String, &'static str)> {
    variants
        .into_iter()
        .map(|variant| (format_variant(variant), get_label(variant)))
        .collect()
}

pub fn format_numeric_date(date: NaiveDate) -> String {
    date.format("%d.%m.%Y").to_string()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_percentage_below_one_needs_no_sign() {
        assert_eq!(parse_percent("0,5"), Ok(0.5));
    }

    #[test]
    fn parses_every_spelling_of_an_area() {
        for text in [
            "1024,5",
            "1024.5",
            "1\u{a0}024,5 м²",
            "1024,5м2",
            "1024,5 кв. м",
        ] {
            assert_eq!(parse_area(text), Ok(1024.5), "{text}");
        }
    }

    #[test]
    fn parses_every_spelling_of_a_time() {
        for text in ["09:05", "9:05", "9.05", "09-05"] {
            assert_eq!(parse_time(text).unwrap().to_string(), "09:05:00", "{text}");
        }
    }

    #[test]
    fn does_not_take_years_for_months() {
        assert_eq!(parse_month_count("25 лет"), Err(CellError::InvalidNumber));
    }
}
