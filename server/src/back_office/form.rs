//! The typed text and the errors of a form, from which the field macros render it.

use std::collections::BTreeMap;

use axum::extract::{FromRequest, Request};
use url::form_urlencoded;

use crate::error::{Error, Result};
use crate::http::RawBody;
use crate::validation::{FieldErrorCode, FieldErrors};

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
            self.add_error(field, describe_error_code(code));
        }
    }

    pub fn has_errors(&self) -> bool {
        !self.errors.is_empty()
    }
}

pub fn describe_error_code(code: FieldErrorCode) -> &'static str {
    match code {
        FieldErrorCode::Required => "Заполните это поле",
        FieldErrorCode::TooShort => "Слишком короткое значение",
        FieldErrorCode::TooLong => "Слишком длинное значение",
        FieldErrorCode::InvalidFormat => "Проверьте, как записано значение",
        FieldErrorCode::OutOfRange => "Значение вне допустимых пределов",
        FieldErrorCode::TooMany => "Слишком много элементов",
        FieldErrorCode::NotFound => "Такой записи больше нет, выберите другую",
    }
}
