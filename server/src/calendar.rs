//! Moscow time, in which the association's calendar dates are stated.

use chrono::{DateTime, FixedOffset, NaiveDate, Utc};

/// Moscow has no daylight saving time.
pub const MOSCOW_OFFSET: FixedOffset = FixedOffset::east_opt(3 * 60 * 60).unwrap();

pub fn get_moscow_today() -> NaiveDate {
    to_moscow_date(Utc::now())
}

pub fn to_moscow_date(time: DateTime<Utc>) -> NaiveDate {
    time.with_timezone(&MOSCOW_OFFSET).date_naive()
}
