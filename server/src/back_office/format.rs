//! Numbers, dates and phone numbers as Russian text. Times are Moscow time.

use std::fmt::Display;

use chrono::{DateTime, Datelike, NaiveDate, Utc};

use crate::calendar::MOSCOW_OFFSET;

const NO_BREAK_SPACE: char = '\u{a0}';
const BYTES_PER_KILOBYTE: f64 = 1024.0;
/// The genitive and the abbreviated name of each month.
const MONTH_NAMES: [(&str, &str); 12] = [
    ("января", "янв."),
    ("февраля", "февр."),
    ("марта", "марта"),
    ("апреля", "апр."),
    ("мая", "мая"),
    ("июня", "июня"),
    ("июля", "июля"),
    ("августа", "авг."),
    ("сентября", "сент."),
    ("октября", "окт."),
    ("ноября", "нояб."),
    ("декабря", "дек."),
];

/// Formats an integer or a float with grouped thousands and a decimal comma.
pub fn format_number(number: impl Display) -> String {
    let mut text = number.to_string().replace('.', ",");
    let first_digit_index = usize::from(text.starts_with('-'));
    let mut group_index = text.find(',').unwrap_or(text.len());
    while group_index > first_digit_index + 3 {
        group_index -= 3;
        text.insert(group_index, NO_BREAK_SPACE);
    }
    text
}

pub fn format_quantity(number: impl Display, unit: &str) -> String {
    format!("{}{NO_BREAK_SPACE}{unit}", format_number(number))
}

/// Formats `count` with the form of a noun that goes with 1, 2 or 5.
pub fn format_plural(count: u64, [one, few, many]: [&str; 3]) -> String {
    let noun = match (count % 100, count % 10) {
        (11..=14, _) => many,
        (_, 1) => one,
        (_, 2..=4) => few,
        _ => many,
    };
    format_quantity(count, noun)
}

pub fn format_file_size(size_bytes: u64) -> String {
    let kilobytes = (size_bytes as f64 / BYTES_PER_KILOBYTE).ceil();
    if kilobytes < BYTES_PER_KILOBYTE {
        format_quantity(kilobytes, "КБ")
    } else {
        format_quantity((kilobytes / BYTES_PER_KILOBYTE * 10.0).round() / 10.0, "МБ")
    }
}

pub fn format_date(date: NaiveDate) -> String {
    let (month_name, _) = MONTH_NAMES[date.month0() as usize];
    format!("{} {month_name} {}", date.day(), date.year())
}

pub fn format_date_time(time: DateTime<Utc>, today: NaiveDate) -> String {
    let time = time.with_timezone(&MOSCOW_OFFSET);
    let (_, month_name) = MONTH_NAMES[time.month0() as usize];
    let day = match (today - time.date_naive()).num_days() {
        0 => "сегодня".to_owned(),
        1 => "вчера".to_owned(),
        _ if time.year() == today.year() => format!("{} {month_name}", time.day()),
        _ => format!("{} {month_name} {}", time.day(), time.year()),
    };
    format!("{day}, {}", time.format("%H:%M"))
}

/// Formats a stored phone number. Any other text is returned as it is.
pub fn format_phone(number: &str) -> String {
    if number.len() != 11 || !number.bytes().all(|byte| byte.is_ascii_digit()) {
        return number.to_owned();
    }
    let area_code = &number[1..4];
    let prefix = if area_code == "800" { "8" } else { "+7" };
    format!(
        "{prefix} {area_code} {}-{}-{}",
        &number[4..7],
        &number[7..9],
        &number[9..]
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn groups_thousands_of_the_integer_part_only() {
        let texts = [0.0, 999.0, -100.0, 1000.0, 4_850_000.0, 1234.5678].map(format_number);

        assert_eq!(
            texts,
            [
                "0",
                "999",
                "-100",
                "1\u{a0}000",
                "4\u{a0}850\u{a0}000",
                "1\u{a0}234,5678"
            ]
        );
    }

    #[test]
    fn selects_the_plural_form() {
        let texts =
            [0, 1, 3, 11, 21, 114].map(|count| format_plural(count, ["год", "года", "лет"]));

        assert_eq!(
            texts.join(";").replace(NO_BREAK_SPACE, " "),
            "0 лет;1 год;3 года;11 лет;21 год;114 лет"
        );
    }

    #[test]
    fn selects_the_file_size_unit() {
        let texts = [1, 421_888, 2_621_440].map(format_file_size);

        assert_eq!(texts, ["1\u{a0}КБ", "412\u{a0}КБ", "2,5\u{a0}МБ"]);
    }

    #[test]
    fn names_the_day_in_moscow_time() {
        let today = "2027-01-08".parse().unwrap();
        let times = [
            "2027-01-07T21:05:00Z",
            "2027-01-07T20:59:00Z",
            "2026-12-31T21:00:00Z",
            "2026-05-09T07:00:00Z",
        ];

        let texts = times.map(|time| format_date_time(time.parse().unwrap(), today));

        assert_eq!(
            texts,
            [
                "сегодня, 00:05",
                "вчера, 23:59",
                "1 янв., 00:00",
                "9 мая 2026, 10:00"
            ]
        );
    }

    #[test]
    fn only_a_toll_free_number_starts_with_8() {
        let texts = ["79161234567", "78000000000"].map(format_phone);

        assert_eq!(texts, ["+7 916 123-45-67", "8 800 000-00-00"]);
    }
}
