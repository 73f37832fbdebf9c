//! The accepted file types, and file names that are safe to display and to save.

use std::path::Path;

/// Each accepted media type with its file name extensions, the usual one first.
const FILE_TYPES: [(&str, &[&str]); 4] = [
    ("image/jpeg", &["jpg", "jpeg"]),
    ("image/png", &["png"]),
    ("image/webp", &["webp"]),
    ("application/pdf", &["pdf"]),
];

/// Returns the media type that the signature of `content` shows, if it is an accepted one.
pub fn detect_content_type(content: &[u8]) -> Option<&'static str> {
    let content_type = infer::get(content)?.mime_type();
    find_extensions(content_type).map(|_| content_type)
}

/// Replaces path separators, control characters and the marks that reverse displayed text.
pub fn sanitize_file_name(file_name: &str) -> String {
    let is_unsafe = |character: char| {
        character.is_control()
            || matches!(character, '/' | '\\' | '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}')
    };
    file_name.trim().replace(is_unsafe, "_")
}

/// Appends the extension of `content_type` unless `file_name` has it. The extension decides which
/// program opens a saved file, and a script can begin with the signature of a PDF.
pub fn ensure_extension(file_name: &str, content_type: &str) -> String {
    let extension = Path::new(file_name).extension().unwrap_or_default();
    match find_extensions(content_type) {
        Some(expected)
            if !expected
                .iter()
                .any(|value| extension.eq_ignore_ascii_case(value)) =>
        {
            format!("{file_name}.{}", expected[0])
        }
        _ => file_name.to_owned(),
    }
}

fn find_extensions(content_type: &str) -> Option<&'static [&'static str]> {
    let file_type = FILE_TYPES
        .iter()
        .find(|(accepted, _)| *accepted == content_type);
    file_type.map(|(_, extensions)| *extensions)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn detects_each_accepted_type() {
        let files: [&[u8]; 4] = [
            b"\xFF\xD8\xFF\xE0",
            b"\x89PNG\r\n\x1A\n",
            b"RIFF\0\0\0\0WEBPVP8 ",
            b"%PDF-1.7",
        ];

        assert_eq!(
            files.map(detect_content_type),
            ["image/jpeg", "image/png", "image/webp", "application/pdf"].map(Some)
        );
    }

    #[test]
    fn refuses_other_types() {
        let files: [&[u8]; 4] = [b"", b"GIF89a", b"<svg></svg>", b"<!DOCTYPE html>"];

        assert_eq!(files.map(detect_content_type), [None; 4]);
    }

    #[test]
    fn replaces_unsafe_characters_in_a_file_name() {
        assert_eq!(
            sanitize_file_name("../a\\b\r\n\u{202E}fdp.exe"),
            ".._a_b___fdp.exe"
        );
    }

    #[test]
    fn keeps_an_extension_that_matches_the_content() {
        assert_eq!(
            ensure_extension("Паспорт.JPEG", "image/jpeg"),
            "Паспорт.JPEG"
        );
    }

    #[test]
    fn appends_the_extension_of_the_content() {
        assert_eq!(
            ensure_extension("справка.bat", "application/pdf"),
            "справка.bat.pdf"
        );
    }
}
