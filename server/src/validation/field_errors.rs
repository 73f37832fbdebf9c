//! Validation failures by field.

use std::collections::BTreeMap;
use std::fmt;
use std::ops::RangeInclusive;

use chrono::Datelike;
use serde::Serialize;
use utoipa::ToSchema;

use super::{RecordId, YEAR_RANGE, parse_text};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, thiserror::Error)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    TooShort,
    TooLong,
    InvalidFormat,
    OutOfRange,
    TooMany,
    NotFound,
}

/// The first error code of each invalid field, by field name.
#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, ToSchema, thiserror::Error)]
#[schema(value_type = BTreeMap<String, FieldErrorCode>)]
pub struct FieldErrors(BTreeMap<String, FieldError>);

#[derive(Clone, Debug, PartialEq, Eq, Serialize)]
#[serde(transparent)]
struct FieldError {
    code: FieldErrorCode,
    #[serde(skip)]
    limits: Option<RangeInclusive<String>>,
}

impl FieldErrors {
    pub fn single(field: impl Into<String>, code: FieldErrorCode) -> Self {
        Self(BTreeMap::from([(
            field.into(),
            FieldError { code, limits: None },
        )]))
    }

    pub fn add(&mut self, field: &str, code: FieldErrorCode) {
        self.0
            .entry(field.to_owned())
            .or_insert(FieldError { code, limits: None });
    }

    fn add_with_limits(
        &mut self,
        field: &str,
        code: FieldErrorCode,
        limits: RangeInclusive<impl ToString>,
    ) {
        let limits = Some(limits.start().to_string()..=limits.end().to_string());
        self.0
            .entry(field.to_owned())
            .or_insert(FieldError { code, limits });
    }

    /// The range of values or lengths that `field` violates, for messages that name it.
    pub fn get_limits(&self, field: &str) -> Option<&RangeInclusive<String>> {
        self.0.get(field)?.limits.as_ref()
    }

    pub fn get(&self, field: &str) -> Option<FieldErrorCode> {
        self.0.get(field).map(|error| error.code)
    }

    pub fn iter(&self) -> impl Iterator<Item = (&str, FieldErrorCode)> {
        self.0
            .iter()
            .map(|(field, error)| (field.as_str(), error.code))
    }

    pub fn is_empty(&self) -> bool {
        self.0.is_empty()
    }

    pub fn into_result(self) -> Result<(), Self> {
        if self.is_empty() { Ok(()) } else { Err(self) }
    }

    /// Returns the value of `result`, or records its error under `field`.
    pub fn check_result<T>(&mut self, field: &str, result: Result<T, FieldErrorCode>) -> Option<T> {
        result.inspect_err(|code| self.add(field, *code)).ok()
    }

    /// Normalizes `value` in place and checks its length; see [`parse_text`].
    pub fn check_text(&mut self, field: &str, value: &mut String, length: RangeInclusive<usize>) {
        match parse_text(value, length.clone()) {
            Ok(text) => *value = text,
            Err(code) => self.add_with_limits(field, code, length),
        }
    }

    /// Like [`Self::check_text`]; blank text becomes `None`.
    pub fn check_optional_text(
        &mut self,
        field: &str,
        value: &mut Option<String>,
        max_length: usize,
    ) {
        if let Some(text) = value {
            self.check_text(field, text, 0..=max_length);
        }
        value.take_if(|text| text.is_empty());
    }

    /// Normalizes `value` in place and checks that it is a [`RecordId`].
    pub fn check_id(&mut self, field: &str, value: &mut String) {
        if let Some(RecordId(id)) = self.check_result(field, value.clone().try_into()) {
            *value = id;
        }
    }

    /// NaN is outside every range.
    pub fn check_range<T: PartialOrd + ToString>(
        &mut self,
        field: &str,
        value: T,
        range: RangeInclusive<T>,
    ) {
        if !range.contains(&value) {
            self.add_with_limits(field, FieldErrorCode::OutOfRange, range);
        }
    }

    /// Refuses a date with a mistyped year, such as 0026.
    pub fn check_year(&mut self, field: &str, date: Option<impl Datelike>) {
        if let Some(date) = date {
            self.check_range(field, date.year(), YEAR_RANGE);
        }
    }

    pub fn check_present<T>(&mut self, field: &str, value: &Option<T>) {
        if value.is_none() {
            self.add(field, FieldErrorCode::Required);
        }
    }
}

impl fmt::Display for FieldErrorCode {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}

impl fmt::Display for FieldErrors {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let entries: Vec<_> = self
            .iter()
            .map(|(field, code)| format!("{field}: {code}"))
            .collect();
        formatter.write_str(&entries.join(", "))
    }
}
