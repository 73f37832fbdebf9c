//! Calendar dates as spreadsheets spell them.

use calamine::{Data, DataType};
use chrono::{Datelike, NaiveDate};

use super::CellError;
use crate::validation::YEAR_RANGE;

const DATE_FORMATS: [&str; 10] = [
    "%d.%m.%Y",
    "%Y-%m-%d",
    "%d.%m.%y",
    "%Y.%m.%d",
    "%Y/%m/%d",
    "%d-%m-%Y",
    "%d/%m/%Y",
    MONTH_FIRST_FORMAT,
    "%d %B %Y",
    "%d-%b-%Y",
];
const MONTH_FIRST_FORMAT: &str = "%m/%d/%Y";
const RUSSIAN_MONTH_PREFIXES: [&str; 12] = [
    "янв", "фев", "мар", "апр", "ма", "июн", "июл", "авг", "сен", "окт", "ноя", "дек",
];

/// Parses a date and ignores a time of day after it.
pub fn parse_date(text: &str) -> Result<NaiveDate, CellError> {
    let text = text.trim_end_matches(['г', '.', ' ', '\u{a0}']);
    let date = DATE_FORMATS
        .iter()
        .find_map(|format| parse_formatted_date(text, format))
        .or_else(|| parse_russian_date(text))
        .or_else(|| parse_serial_date(text))
        .ok_or(CellError::InvalidDate)?;
    match parse_formatted_date(text, MONTH_FIRST_FORMAT) {
        Some(month_first_date) if month_first_date != date => Err(CellError::AmbiguousDate),
        _ => Ok(date),
    }
}

fn parse_formatted_date(text: &str, format: &str) -> Option<NaiveDate> {
    let (date, remainder) = NaiveDate::parse_and_remainder(text, format).ok()?;
    let is_time = remainder.starts_with([' ', 'T']) && remainder.contains(':');
    Some(date).filter(|date| is_plausible(date) && (remainder.is_empty() || is_time))
}

/// Parses «31 января 2026» and «31 янв. 2026».
fn parse_russian_date(text: &str) -> Option<NaiveDate> {
    let text = text.to_lowercase();
    let [day, month_name, year] = text.split_whitespace().collect::<Vec<_>>()[..] else {
        return None;
    };
    let (month, _) = (1..)
        .zip(RUSSIAN_MONTH_PREFIXES)
        .find(|(_, prefix)| month_name.starts_with(prefix))?;
    NaiveDate::from_ymd_opt(year.parse().ok()?, month, day.parse().ok()?).filter(is_plausible)
}

/// Parses the day count that a spreadsheet shows when a date cell loses its format.
fn parse_serial_date(text: &str) -> Option<NaiveDate> {
    let day_count: u16 = text.parse().ok()?;
    Data::Int(day_count.into()).as_date().filter(is_plausible)
}

/// Excludes the results in which a format takes a day or a two-digit year for the full year.
fn is_plausible(date: &NaiveDate) -> bool {
    YEAR_RANGE.contains(&date.year())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_every_spelling_of_a_date() {
        for text in [
            "31.05.2026",
            "31.5.2026",
            "31.05.26",
            "31.05.2026 г.",
            "31.05.2026 0:00",
            "2026-05-31",
            "2026-05-31T10:15:00",
            "2026/05/31",
            "31/05/2026",
            "5/31/2026",
            "31 мая 2026 г.",
            "31 May 2026",
            "46173",
        ] {
            assert_eq!(
                parse_date(text),
                Ok("2026-05-31".parse().unwrap()),
                "{text}"
            );
        }
    }

    #[test]
    fn rejects_slashes_when_day_and_month_can_be_swapped() {
        assert_eq!(parse_date("01/02/2026"), Err(CellError::AmbiguousDate));
    }

    #[test]
    fn rejects_text_that_is_not_one_date() {
        for text in ["31.02.2026", "01.02.202", "2026", "01.02.2026 - 01.03.2026"] {
            assert_eq!(parse_date(text), Err(CellError::InvalidDate), "{text}");
        }
    }
}
