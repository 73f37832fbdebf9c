//! Numbers as spreadsheets and feeds spell them.

use super::CellError;

/// Windows-1251 has no `₽`, so spreadsheet programs write `?` for it in a CSV file.
const RUBLE_UNITS: &[&str] = &["₽", "?", "руб.", "руб", "рублей", "р."];
const MONTH_UNITS: &[&str] = &["мес.", "мес", "месяцев"];

/// Parses a number too small to have thousands separators, so a comma is its decimal mark.
pub fn parse_decimal(text: &str) -> Result<f64, CellError> {
    let number = text.trim().replace(',', ".").parse::<f64>().ok();
    number
        .filter(|number| number.is_finite())
        .ok_or(CellError::InvalidNumber)
}

/// Parses a percentage. A bare value between 0 and 1 is ambiguous: 0.2 may mean 20%.
pub fn parse_percent(text: &str) -> Result<f64, CellError> {
    if let Some(number) = text.strip_suffix('%') {
        return parse_decimal(number);
    }
    match parse_decimal(text)? {
        number if number > 0.0 && number < 1.0 => Err(CellError::AmbiguousPercent),
        number => Ok(number),
    }
}

/// Parses an amount of money and rounds it to whole rubles.
pub fn parse_rubles(text: &str) -> Result<i64, CellError> {
    Ok(parse_grouped_number(text, RUBLE_UNITS)?.round() as i64)
}

pub fn parse_month_count(text: &str) -> Result<i32, CellError> {
    match parse_grouped_number(text, MONTH_UNITS)? {
        number if number.fract() == 0.0 => Ok(number as i32),
        _ => Err(CellError::FractionalNumber),
    }
}

/// Removes all white space and one of `units`, in any letter case, from either end.
pub fn remove_unit(text: &str, units: &[&str]) -> String {
    let text: String = text.to_lowercase().split_whitespace().collect();
    units
        .iter()
        .find_map(|unit| text.strip_suffix(unit).or(text.strip_prefix(unit)))
        .unwrap_or(&text)
        .to_owned()
}

/// Parses a number whose thousands may be separated by spaces, commas or points.
fn parse_grouped_number(text: &str, units: &[&str]) -> Result<f64, CellError> {
    let digits = &remove_unit(text, units);
    let groups: Vec<&str> = digits.split([',', '.']).collect();
    match groups[..] {
        [integer, fraction] if integer.len() <= 3 && is_thousands_group(fraction) => {
            Err(CellError::AmbiguousNumber)
        }
        [_] | [_, _] => parse_decimal(digits),
        _ => remove_thousands_separators(digits, ',', '.')
            .or_else(|| remove_thousands_separators(digits, '.', ','))
            .map_or(Err(CellError::InvalidNumber), |text| parse_decimal(&text)),
    }
}

fn remove_thousands_separators(text: &str, separator: char, decimal_mark: char) -> Option<String> {
    let (integer, fraction) = text.split_once(decimal_mark).unwrap_or((text, ""));
    let is_well_formed =
        integer.split(separator).skip(1).all(is_thousands_group) && has_only_digits(fraction);
    is_well_formed.then(|| text.replace(separator, ""))
}

fn is_thousands_group(text: &str) -> bool {
    text.len() == 3 && has_only_digits(text)
}

pub fn has_only_digits(text: &str) -> bool {
    text.bytes().all(|byte| byte.is_ascii_digit())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accepts_a_unit_in_any_letter_case() {
        for text in ["2 200 000 Руб.", "2 200 000 РУБ", "2 200 000 рублей"] {
            assert_eq!(parse_rubles(text), Ok(2_200_000), "{text}");
        }
    }

    #[test]
    fn accepts_a_unit_before_the_amount() {
        for text in ["₽2,200,000.00", "р.2 200 000,00"] {
            assert_eq!(parse_rubles(text), Ok(2_200_000), "{text}");
        }
    }

    #[test]
    fn accepts_the_windows_1251_replacement_of_the_ruble_sign() {
        assert_eq!(parse_rubles("2\u{a0}200\u{a0}000,00 ?"), Ok(2_200_000));
    }

    #[test]
    fn parses_every_spelling_of_an_amount() {
        for text in [
            "2200000",
            "2 200 000",
            "2\u{a0}200\u{202f}000,00 ₽",
            "2 200 000 руб.",
            "2,200,000.40",
            "2.200.000",
            "2.200.000,00",
            "2199999,5",
            "2,2E+06",
        ] {
            assert_eq!(parse_rubles(text), Ok(2_200_000), "{text}");
        }
    }

    #[test]
    fn rejects_a_separator_that_may_be_decimal_or_thousands() {
        assert_eq!(parse_rubles("900,000"), Err(CellError::AmbiguousNumber));
    }

    #[test]
    fn rejects_text_that_is_not_an_amount() {
        for text in ["", "?", "NaN", "inf", "2,2 млн", "от 100", "1,2,3", "#Н/Д"] {
            assert_eq!(parse_rubles(text), Err(CellError::InvalidNumber), "{text}");
        }
    }

    #[test]
    fn parses_every_spelling_of_a_percentage() {
        for text in ["17,125", "17.125", "17,125%", "17,125\u{a0}%"] {
            assert_eq!(parse_percent(text), Ok(17.125), "{text}");
        }
    }

    #[test]
    fn percentage_below_one_requires_the_sign() {
        assert_eq!(parse_percent("0,2"), Err(CellError::AmbiguousPercent));
        assert_eq!(parse_percent("0,2%"), Ok(0.2));
    }

    #[test]
    fn rejects_a_fractional_month_count() {
        assert_eq!(parse_month_count("12,5"), Err(CellError::FractionalNumber));
    }
}
