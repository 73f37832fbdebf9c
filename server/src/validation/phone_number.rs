//! Russian phone numbers.

use std::str::FromStr;

use super::{FieldErrorCode, is_dash, is_invisible};

const NATIONAL_DIGIT_COUNT: usize = 10;

/// Eleven digits starting with 7.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct PhoneNumber(String);

impl FromStr for PhoneNumber {
    type Err = FieldErrorCode;

    /// Accepts ten digits, alone or after `+7`, `7` or `8`, with any usual punctuation.
    fn from_str(input: &str) -> Result<Self, FieldErrorCode> {
        let compact = input.replace(is_separator, "");
        if compact.is_empty() {
            return Err(FieldErrorCode::Required);
        }
        // No Russian area code starts with 7 or 89: ten such digits are a number that lacks one.
        let has_prefix = compact.starts_with('7') || compact.starts_with("89");
        ["+7", "7", "8"]
            .into_iter()
            .chain((!has_prefix).then_some(""))
            .filter_map(|prefix| compact.strip_prefix(prefix))
            .find(|digits| {
                digits.len() == NATIONAL_DIGIT_COUNT
                    && digits.bytes().all(|byte| byte.is_ascii_digit())
            })
            .map(|digits| Self(format!("7{digits}")))
            .ok_or(FieldErrorCode::InvalidFormat)
    }
}

impl From<PhoneNumber> for String {
    fn from(number: PhoneNumber) -> Self {
        number.0
    }
}

fn is_separator(character: char) -> bool {
    is_invisible(character) || is_dash(character) || matches!(character, '(' | ')' | '.')
}
