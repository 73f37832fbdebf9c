//! Bounded text.

use std::ops::RangeInclusive;

use super::FieldErrorCode;

pub const PERSON_NAME_LENGTH: RangeInclusive<usize> = 2..=60;
pub const LAWYER_TEXT_LENGTH: RangeInclusive<usize> = 10..=2000;

/// Removes U+0000, which PostgreSQL cannot store and users cannot see, and trims the same
/// characters as the app's `String.prototype.trim`.
pub fn normalize_text(input: &str) -> String {
    let is_trimmed = |character: char| match character {
        '\0' | '\u{FEFF}' => true,
        '\u{85}' => false,
        _ => character.is_whitespace(),
    };
    input.trim_matches(is_trimmed).replace('\0', "")
}

/// Normalizes `input` and checks that its count of code points is within `length`.
pub fn parse_text(input: &str, length: RangeInclusive<usize>) -> Result<String, FieldErrorCode> {
    let text = normalize_text(input);
    match text.chars().count() {
        count if length.contains(&count) => Ok(text),
        0 => Err(FieldErrorCode::Required),
        count if count < *length.start() => Err(FieldErrorCode::TooShort),
        _ => Err(FieldErrorCode::TooLong),
    }
}

/// Whether `character` is white space or one of the formatting marks that come with pasted text.
pub fn is_invisible(character: char) -> bool {
    character.is_whitespace()
        || matches!(
            character,
            '\0' | '\u{AD}' | '\u{200B}'..='\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2060}'..='\u{2069}' | '\u{FEFF}'
        )
}

/// Whether `character` is a hyphen, a typographic dash or a minus sign.
pub fn is_dash(character: char) -> bool {
    matches!(character, '-' | '\u{2010}'..='\u{2015}' | '\u{2212}')
}
