//! Generates JSON values from a schema: mostly accepted ones, and some that violate it.

use proptest::prelude::*;
use proptest::sample::select;
use proptest::strategy::Union;
use proptest::{collection, option};
use serde_json::{Value, json};
use uuid::Uuid;

use super::document::resolve_reference;
use super::records::StoredRecords;

const DATE_TIMES: &[&str] = &[
    "2027-01-08T09:00:00.123456789+03:00",
    "2016-12-31T23:59:60Z",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:60.999999999Z",
    "+262142-12-31T23:59:59Z",
];

/// `name` is that of the parameter or field which `schema` describes.
pub fn generate_value(schema: &Value, name: &str, records: &StoredRecords) -> BoxedStrategy<Value> {
    let schema = resolve_reference(schema);
    let typed_value = generate_typed_value(schema, name, records);
    let known_values = records.list_known_values(name, schema["format"].as_str());
    let weighted_strategies = if known_values.is_empty() {
        vec![(12, typed_value), (1, generate_edge_value())]
    } else {
        let known_value = select(known_values).boxed();
        vec![
            (8, known_value),
            (2, typed_value),
            (1, generate_edge_value()),
        ]
    };
    Union::new_weighted(weighted_strategies).boxed()
}

fn generate_typed_value(
    schema: &Value,
    name: &str,
    records: &StoredRecords,
) -> BoxedStrategy<Value> {
    if let Some(variants) = schema["enum"].as_array() {
        return select(variants.clone()).boxed();
    }
    // A nullable type is `[type, "null"]`.
    let type_name = schema["type"].as_str().or(schema["type"][0].as_str());
    match (type_name, schema["format"].as_str()) {
        (Some("object"), _) => generate_object(schema, records),
        (Some("array"), _) => {
            let items = collection::vec(generate_value(&schema["items"], name, records), 0..3);
            items.prop_map_into().boxed()
        }
        (Some("string"), Some("uuid")) => any::<u128>()
            .prop_map(|bits| json!(Uuid::from_u128(bits)))
            .boxed(),
        (Some("string"), Some("date-time")) => select(DATE_TIMES).prop_map_into().boxed(),
        (Some("string"), None) => collection::vec(any::<char>(), 0..40)
            .prop_map(|characters| json!(String::from_iter(characters)))
            .boxed(),
        _ => panic!("no generator for the schema {schema}"),
    }
}

fn generate_object(schema: &Value, records: &StoredRecords) -> BoxedStrategy<Value> {
    let required_names = schema["required"].as_array().cloned().unwrap_or_default();
    let mut fields = Vec::new();
    for (name, field_schema) in schema["properties"].as_object().unwrap() {
        let is_required = required_names.contains(&json!(name));
        let field = (
            Just(name.clone()),
            generate_value(field_schema, name, records),
        );
        fields.push(option::weighted(
            if is_required { 0.95 } else { 0.6 },
            field,
        ));
    }
    fields
        .prop_map(|fields| fields.into_iter().flatten().collect())
        .boxed()
}

fn generate_edge_value() -> BoxedStrategy<Value> {
    select(vec![
        json!(null),
        json!(true),
        json!(-1),
        json!(1e308),
        json!([]),
        json!({}),
        json!(""),
        json!(" "),
        json!("\u{0}"),
        json!("12345\u{0}678"),
        json!("%_\\'\""),
        json!("я".repeat(2001)),
    ])
    .boxed()
}
