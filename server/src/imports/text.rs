//! Decoding and normalization of the text in imported files.

use std::borrow::Cow;

use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};
use encoding_rs::Encoding;
use unicode_normalization::UnicodeNormalization;

use super::Rejection;

/// Detection is far slower than decoding, so it reads only this far past the leading ASCII.
const DETECTION_PREFIX_BYTES: usize = 64 * 1024;
const DECODING_CHUNK_BYTES: usize = 64 * 1024;

pub fn decode_text(bytes: &[u8]) -> Result<Cow<'_, str>, Rejection> {
    let prefix_length = Encoding::ascii_valid_up_to(bytes) + DETECTION_PREFIX_BYTES;
    let prefix = &bytes[..bytes.len().min(prefix_length)];
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(prefix, prefix.len() == bytes.len());
    let encoding = detector.guess(Some(b"ru"), Utf8Detection::Allow);
    if encoding.is_single_byte() && Encoding::for_bom(bytes).is_none() {
        // One `decode` call would allocate the worst case, three times the size of the file.
        let chunks = bytes.chunks(DECODING_CHUNK_BYTES);
        let texts = chunks.map(|chunk| encoding.decode_without_bom_handling(chunk).0);
        return Ok(Cow::Owned(texts.collect()));
    }
    match encoding.decode(bytes) {
        (text, _, false) => Ok(text),
        (_, _, true) => Err(Rejection::UndecodableText),
    }
}

/// Composes accents and replaces each run of whitespace and control characters with one space.
pub fn normalize_line(text: &str) -> String {
    let words: Vec<&str> = text
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect();
    words.join(" ").nfc().collect()
}

/// Returns a key under which names that differ in case, punctuation, spacing or «ё» are equal.
pub fn to_match_key(text: &str) -> String {
    text.nfc()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .map(|character| if character == 'ё' { 'е' } else { character })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    const TEXT: &str = "Банк;Ставка\nБанк «Северный»;17,9\n";

    #[test]
    fn decodes_windows_1251() {
        let (bytes, _, _) = encoding_rs::WINDOWS_1251.encode(TEXT);
        assert_eq!(decode_text(&bytes).unwrap(), TEXT);
    }

    #[test]
    fn decodes_windows_1251_after_a_long_run_of_ascii() {
        let text = "1;2\n".repeat(DETECTION_PREFIX_BYTES) + TEXT;
        let (bytes, _, _) = encoding_rs::WINDOWS_1251.encode(&text);

        assert!(decode_text(&bytes).unwrap().ends_with(TEXT));
    }

    #[test]
    fn decodes_utf_16_by_its_byte_order_mark() {
        let text = format!("\u{feff}{TEXT}");
        let bytes: Vec<u8> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();
        assert_eq!(decode_text(&bytes).unwrap(), TEXT);
    }

    #[test]
    fn removes_the_byte_order_mark() {
        let text = format!("\u{feff}{TEXT}");
        assert_eq!(decode_text(text.as_bytes()).unwrap(), TEXT);
    }

    #[test]
    fn rejects_a_second_encoding_after_the_detection_prefix() {
        let mut bytes = TEXT.repeat(2000).into_bytes();
        bytes.extend_from_slice(&encoding_rs::WINDOWS_1251.encode(TEXT).0);
        assert_eq!(decode_text(&bytes), Err(Rejection::UndecodableText));
    }

    #[test]
    fn normalizes_spaces_and_decomposed_letters() {
        assert_eq!(normalize_line(" Новыи\u{306}\u{a0}\n дом "), "Новый дом");
    }

    #[test]
    fn match_key_ignores_case_punctuation_and_yo() {
        assert_eq!(to_match_key("ЖК «Зелёный-2»"), "жкзеленый2");
    }
}
