//! The typed text and the errors of a form, from which the field macros render it.

mod coordinates;
mod merge;
mod messages;
pub mod values;

use std::collections::BTreeMap;

use axum::extract::{FromRequest, Request};
use url::form_urlencoded;

use crate::error::{Error, Result};
use crate::http::RawBody;
use crate::validation::{FieldErrorCode, FieldErrors, Valid, Validate};

pub use coordinates::parse_coordinates;
pub use messages::{FieldMessage, describe_cell_error, describe_error_code};

#[derive(Default)]
pub struct FormState {
    values: BTreeMap<String, Vec<String>>,
    errors: BTreeMap<String, String>,
}

/// Extracts a URL-encoded body.
impl<S: Send + Sync> FromRequest<S> for FormState {
    type Rejection = Error;

    async fn from_request(request: Request, state: &S) -> Result<Self> {
        let RawBody(body) = RawBody::from_request(request, state).await?;
        let mut form = Self::default();
        for (field, value) in form_urlencoded::parse(&body) {
            // Browsers submit line breaks as CRLF, and PostgreSQL cannot store U+0000.
            form.add_value(&field, value.replace("\r\n", "\n").replace('\0', ""));
        }
        Ok(form)
    }
}

impl<const N: usize> From<[(&str, String); N]> for FormState {
    fn from(fields: [(&str, String); N]) -> Self {
        let values = fields.map(|(field, value)| (field.to_owned(), vec![value]));
        Self {
            values: values.into(),
            errors: BTreeMap::new(),
        }
    }
}

impl FormState {
    /// Returns an empty string for an absent field.
    pub fn get_value(&self, field: &str) -> &str {
        self.get_values(field).first().map_or("", String::as_str)
    }

    /// Returns the values of a repeated field in the form's order.
    pub fn get_values(&self, field: &str) -> &[String] {
        self.values.get(field).map_or(&[], Vec::as_slice)
    }

    pub fn has_value(&self, field: &str, value: impl ToString) -> bool {
        self.get_values(field).contains(&value.to_string())
    }

    pub fn set_value(&mut self, field: &str, value: impl ToString) {
        self.values
            .insert(field.to_owned(), vec![value.to_string()]);
    }

    pub fn add_value(&mut self, field: &str, value: impl ToString) {
        self.values
            .entry(field.to_owned())
            .or_default()
            .push(value.to_string());
    }

    pub fn remove_values(&mut self, field: &str) -> Vec<String> {
        self.values.remove(field).unwrap_or_default()
    }

    pub fn get_error(&self, field: &str) -> Option<&str> {
        self.errors.get(field).map(String::as_str)
    }

    /// Keeps the first error of each field.
    pub fn add_error(&mut self, field: &str, message: impl Into<String>) {
        self.errors
            .entry(field.to_owned())
            .or_insert_with(|| message.into());
    }

    pub fn add_field_errors(&mut self, errors: &FieldErrors) {
        for (field, code) in errors.iter() {
            self.add_error(
                field,
                messages::describe_violation(code, errors.get_limits(field)),
            );
        }
    }

    /// Returns `None` if `field` is blank, or records an error and returns `None` if it is invalid.
    pub fn parse_optional<T, E: Into<FieldMessage>>(
        &mut self,
        field: &str,
        parse_text: fn(&str) -> Result<T, E>,
    ) -> Option<T> {
        let text = Some(self.get_value(field).trim()).filter(|text| !text.is_empty())?;
        parse_text(text)
            .map_err(|error| self.add_error(field, error.into().0))
            .ok()
    }

    /// If `field` is blank or invalid, records an error and returns a default value, so that the
    /// remaining fields can still be checked. [`Self::validate_input`] then refuses the input.
    pub fn parse_required<T: Default, E: Into<FieldMessage>>(
        &mut self,
        field: &str,
        parse_text: fn(&str) -> Result<T, E>,
    ) -> T {
        self.parse_optional(field, parse_text).unwrap_or_else(|| {
            self.add_error(field, describe_error_code(FieldErrorCode::Required));
            T::default()
        })
    }

    /// Applies the rules of `input`, and returns it only if the form has no error at all.
    pub fn validate_input<T: Validate>(&mut self, input: T) -> Option<Valid<T>> {
        let input = input
            .validate()
            .inspect_err(|errors| self.add_field_errors(errors));
        input.ok().filter(|_| !self.has_errors())
    }

    pub fn has_errors(&self) -> bool {
        !self.errors.is_empty()
    }
}
