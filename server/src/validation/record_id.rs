//! IDs of content records.

use serde::Deserialize;

use super::{FieldErrorCode, parse_text};

/// Up to 64 ASCII letters, digits, dashes and underscores, so that it needs no escaping in a link.
#[derive(Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct RecordId(pub String);

impl TryFrom<String> for RecordId {
    type Error = FieldErrorCode;

    fn try_from(input: String) -> Result<Self, FieldErrorCode> {
        let id = parse_text(&input, 1..=64)?;
        let is_valid = id
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || b"-_".contains(&byte));
        is_valid
            .then_some(Self(id))
            .ok_or(FieldErrorCode::InvalidFormat)
    }
}
