//! Rules for what people type, paste and import. Input is normalized first and checked second.

mod coordinates;
mod field_errors;
mod phone_number;
mod record_id;
mod text;

use std::ops::{Deref, RangeInclusive};

use serde::Serialize;

pub use coordinates::{Coordinates, LATITUDE_RANGE, LONGITUDE_RANGE};
pub use field_errors::{FieldErrorCode, FieldErrors};
pub use phone_number::PhoneNumber;
pub use record_id::RecordId;
pub use text::{
    LAWYER_TEXT_LENGTH, PERSON_NAME_LENGTH, is_dash, is_invisible, normalize_text, parse_text,
};

pub const PERCENT_RANGE: RangeInclusive<f64> = 0.0..=100.0;
pub const YEAR_RANGE: RangeInclusive<i32> = 2000..=2100;
pub const MAX_AMOUNT_RUB: i64 = 10_000_000_000;

/// The rules of one input type, shared by every route, form and import that accepts it.
pub trait Validate: Sized {
    /// Normalizes the fields in place and adds each violation to `errors` under its API name.
    fn check_fields(&mut self, errors: &mut FieldErrors);

    fn validate(mut self) -> Result<Valid<Self>, FieldErrors> {
        let mut errors = FieldErrors::default();
        self.check_fields(&mut errors);
        errors.into_result().map(|()| Valid(self))
    }
}

/// An input that has passed [`Validate::validate`]. Save functions accept nothing else.
#[derive(Clone, Debug, PartialEq, Serialize)]
pub struct Valid<T>(T);

impl<T> Valid<T> {
    pub fn into_inner(self) -> T {
        self.0
    }
}

impl<T> Deref for Valid<T> {
    type Target = T;

    fn deref(&self) -> &T {
        &self.0
    }
}
