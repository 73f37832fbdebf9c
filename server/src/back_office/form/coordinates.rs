//! Coordinates as people paste them from maps and reference pages.

use std::ops::RangeInclusive;

use crate::imports::numbers::parse_decimal;
use crate::validation::{Coordinates, is_dash};

const FORMAT_MESSAGE: &str = "Введите широту и долготу, например 55.7558, 37.6173";
const SWAPPED_MESSAGE: &str = "Похоже, числа перепутаны: сначала идёт широта, затем долгота";
const RUSSIAN_LATITUDES: RangeInclusive<f64> = 41.0..=82.0;
/// The letters of N, E, «с. ш.» and «в. д.». A western longitude is written with a minus sign.
const HEMISPHERE_LETTERS: &str = "neсшвд";

/// Parses a latitude and a longitude in decimal degrees or in degrees, minutes and seconds.
pub fn parse_coordinates(text: &str) -> Result<Coordinates, &'static str> {
    let (lat, lon) = match parse_numbers(text).ok_or(FORMAT_MESSAGE)?[..] {
        [lat, lon] => (lat, lon),
        ref parts @ ([_, _, _, _] | [_, _, _, _, _, _]) if text.matches('°').count() == 2 => {
            let (lat, lon) = parts.split_at(parts.len() / 2);
            (convert_to_degrees(lat), convert_to_degrees(lon))
        }
        _ => return Err(FORMAT_MESSAGE),
    };
    if !RUSSIAN_LATITUDES.contains(&lat) && RUSSIAN_LATITUDES.contains(&lon) {
        return Err(SWAPPED_MESSAGE);
    }
    Some(Coordinates { lat, lon })
        .filter(Coordinates::is_in_range)
        .ok_or(FORMAT_MESSAGE)
}

fn parse_numbers(text: &str) -> Option<Vec<f64>> {
    let text = text.to_lowercase().replace(is_dash, "-");
    if text
        .chars()
        .any(|character| character.is_alphabetic() && !HEMISPHERE_LETTERS.contains(character))
    {
        return None;
    }
    text.split(|character| !matches!(character, '0'..='9' | '.' | ',' | '-'))
        .flat_map(|token| split_joined_numbers(token.trim_matches(['.', ','])))
        .filter(|number| !number.is_empty())
        .map(|number| parse_decimal(number).ok())
        .collect()
}

/// Splits `55.75,37.61` and `55,75,37,61` at the comma that is not a decimal mark.
fn split_joined_numbers(token: &str) -> [&str; 2] {
    let preceding_comma_count = usize::from(!token.contains('.'));
    match token.match_indices(',').nth(preceding_comma_count) {
        Some((index, _)) => [&token[..index], &token[index + 1..]],
        None => [token, ""],
    }
}

/// Takes degrees, minutes and optional seconds, and rounds to six decimals, about 10 cm.
fn convert_to_degrees(parts: &[f64]) -> f64 {
    let degrees = parts
        .iter()
        .rfold(0.0, |fraction, part| part.abs() + fraction / 60.0);
    ((degrees * 1e6).round() / 1e6).copysign(parts[0])
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_every_spelling_of_a_point() {
        for text in [
            "55.755, 37.62",
            "55.755,37.62",
            "55.755 37.62",
            "55,755 37,62",
            "55,755, 37,62",
            "55,755,37,62",
            "55,755;37,62",
            "55,755\t37,62",
            "[55.755, 37.62]",
            "55.755° N, 37.62° E",
            "55°45'18.0\"N 37°37'12.0\"E",
            "55°45′18″ с. ш. 37°37′12″ в. д.",
            "N 55°45,3′ E 37°37,2′",
        ] {
            assert_eq!(
                parse_coordinates(text),
                Ok(Coordinates {
                    lat: 55.755,
                    lon: 37.62
                }),
                "{text}"
            );
        }
    }

    #[test]
    fn keeps_the_sign_of_a_western_longitude() {
        for text in ["64.5, −173.25", "64°30′ -173°15′"] {
            assert_eq!(
                parse_coordinates(text),
                Ok(Coordinates {
                    lat: 64.5,
                    lon: -173.25
                }),
                "{text}"
            );
        }
    }

    #[test]
    fn rejects_text_that_is_not_one_point() {
        for text in [
            "55,755",
            "55 75 37 62",
            "64.5 N 173.25 W",
            "55.7, 200",
            "maps/?ll=37.62,55.755",
        ] {
            assert_eq!(parse_coordinates(text), Err(FORMAT_MESSAGE), "{text}");
        }
    }

    #[test]
    fn detects_swapped_numbers() {
        for text in ["37.62, 55.755", "131.89, 43.12"] {
            assert_eq!(parse_coordinates(text), Err(SWAPPED_MESSAGE), "{text}");
        }
    }
}
