//! Template filters. askama looks for them in a module named `filters` in the template's scope.
//!
//! askama passes a value behind any number of references, so the filters take traits.

use std::fmt::Display;

use askama::{Error, Result, Values, filter_fn};
use chrono::{DateTime, NaiveDate, NaiveTime, Utc};

use super::format;
use crate::calendar::{MOSCOW_OFFSET, get_moscow_today, to_moscow_date};

pub trait ToDateTime {
    fn to_date_time(&self) -> DateTime<Utc>;
}

impl ToDateTime for DateTime<Utc> {
    fn to_date_time(&self) -> DateTime<Utc> {
        *self
    }
}

/// The start of the day in Moscow.
impl ToDateTime for NaiveDate {
    fn to_date_time(&self) -> DateTime<Utc> {
        (self.and_time(NaiveTime::MIN) - MOSCOW_OFFSET).and_utc()
    }
}

impl<T: ToDateTime> ToDateTime for &T {
    fn to_date_time(&self) -> DateTime<Utc> {
        T::to_date_time(self)
    }
}

#[filter_fn]
pub fn number(value: impl Display, _: &dyn Values) -> Result<String> {
    Ok(format::format_number(value))
}

#[filter_fn]
pub fn rubles(value: impl Display, _: &dyn Values) -> Result<String> {
    Ok(format::format_quantity(value, "₽"))
}

#[filter_fn]
pub fn plural(
    count: impl Display,
    _: &dyn Values,
    one: &str,
    few: &str,
    many: &str,
) -> Result<String> {
    Ok(format::format_plural(
        convert_to_integer(count)?,
        [one, few, many],
    ))
}

#[filter_fn]
pub fn file_size(size_bytes: impl Display, _: &dyn Values) -> Result<String> {
    Ok(format::format_file_size(convert_to_integer(size_bytes)?))
}

#[filter_fn]
pub fn phone(value: impl Display, _: &dyn Values) -> Result<String> {
    Ok(format::format_phone(&value.to_string()))
}

#[filter_fn]
pub fn date(value: impl ToDateTime, _: &dyn Values) -> Result<String> {
    Ok(format::format_date(to_moscow_date(value.to_date_time())))
}

#[filter_fn]
pub fn date_time(value: impl ToDateTime, _: &dyn Values) -> Result<String> {
    Ok(format::format_date_time(
        value.to_date_time(),
        get_moscow_today(),
    ))
}

fn convert_to_integer(value: impl Display) -> Result<u64> {
    value.to_string().parse().map_err(Error::custom)
}
