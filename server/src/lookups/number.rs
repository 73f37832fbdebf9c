//! Certificate and participant numbers as people type and paste them.

use super::LookupKind;
use crate::validation::{FieldErrorCode, is_dash, is_invisible, parse_text};

/// Normalizes and checks the number that identifies a record of `kind`: a certificate number for an
/// agreement, a participant number for a certificate. `№ 2611/ 00012345` becomes `2611-00012345`.
pub fn parse_lookup_number(kind: LookupKind, input: &str) -> Result<String, FieldErrorCode> {
    let number = normalize_lookup_number(input);

    let is_allowed = |character: char| match kind {
        LookupKind::Agreement => matches!(character, '0'..='9' | 'A'..='Z' | 'А'..='Я' | 'Ё' | '-'),
        LookupKind::Certificate => character.is_ascii_digit(),
    };
    if !number.chars().all(is_allowed) {
        return Err(FieldErrorCode::InvalidFormat);
    }
    parse_text(&number, 6..=20)
}

/// Normalizes a whole number or a part of one without checking it.
pub fn normalize_lookup_number(input: &str) -> String {
    input
        .chars()
        .filter(|&character| !is_invisible(character) && character != '№')
        .map(|character| {
            if is_dash(character) || character == '/' {
                '-'
            } else {
                character
            }
        })
        .flat_map(char::to_uppercase)
        .collect::<String>()
        .replace("СЕРИЯ", "")
}

/// Returns the key under which all spellings of a normalized `number` are equal: it has no dashes,
/// and Cyrillic letters that look like Latin ones are Latin.
pub fn get_match_key(number: &str) -> String {
    number
        .chars()
        .filter(|&character| character != '-')
        .map(replace_homoglyph)
        .collect()
}

fn replace_homoglyph(character: char) -> char {
    match character {
        'А' => 'A',
        'В' => 'B',
        'Е' | 'Ё' => 'E',
        'К' => 'K',
        'М' => 'M',
        'Н' => 'H',
        'О' => 'O',
        'Р' => 'P',
        'С' => 'C',
        'Т' => 'T',
        'У' => 'Y',
        'Х' => 'X',
        _ => character,
    }
}
