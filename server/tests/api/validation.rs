//! The app's tests run the same cases, which keeps the rules of both sides equal.

use military_mortgage_server::lookups::{LookupKind, parse_lookup_number};
use military_mortgage_server::validation::{
    FieldErrorCode, LAWYER_TEXT_LENGTH, PERSON_NAME_LENGTH, PhoneNumber, normalize_text, parse_text,
};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use serde_json::{Value, json};

fn assert_cases(field: &str, parse_input: impl Fn(&str) -> Result<String, FieldErrorCode>) {
    let cases: Value = serde_json::from_str(include_str!("../validation-cases.json")).unwrap();
    for case in cases[field].as_array().unwrap() {
        let input = case["input"].as_str().unwrap();
        let actual = match parse_input(input) {
            Ok(value) => json!({ "input": input, "expected": value }),
            Err(code) => json!({ "input": input, "error": code }),
        };
        assert_eq!(&actual, case);
    }
}

#[test]
fn parses_phone_numbers() {
    assert_cases("phone", |input| {
        input.parse::<PhoneNumber>().map(String::from)
    });
}

#[test]
fn parses_names() {
    assert_cases("name", |input| parse_text(input, PERSON_NAME_LENGTH));
}

#[test]
fn parses_lawyer_questions() {
    assert_cases("lawyerText", |input| parse_text(input, LAWYER_TEXT_LENGTH));
}

#[test]
fn parses_certificate_numbers() {
    assert_cases("certificateNumber", |input| {
        parse_lookup_number(LookupKind::Agreement, input)
    });
}

#[test]
fn parses_participant_numbers() {
    assert_cases("participantNumber", |input| {
        parse_lookup_number(LookupKind::Certificate, input)
    });
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    /// The server normalizes text that the app has already normalized.
    #[test]
    fn normalizing_text_is_idempotent(input in "[\\x00\\s\u{FEFF}aя]{0,8}") {
        let text = normalize_text(&input);

        prop_assert_eq!(normalize_text(&text), text);
    }
}
