//! Generates the parts of a request from an operation's definition.

use percent_encoding::{NON_ALPHANUMERIC, utf8_percent_encode};
use proptest::prelude::*;
use proptest::sample::select;
use proptest::{collection, option};
use reqwest::RequestBuilder;
use serde_json::Value;

use super::document::Operation;
use super::records::StoredRecords;
use super::values::generate_value;
use crate::support::{PDF_CONTENT, TestClient};

type Headers = &'static [(&'static str, &'static str)];

const HEADER_SETS: &[Headers] = &[
    &[],
    &[("if-none-match", "*")],
    &[("if-none-match", "W/\""), ("range", "bytes=9-1")],
    &[
        ("connection", "upgrade"),
        ("upgrade", "websocket"),
        ("sec-websocket-version", "13"),
        ("sec-websocket-key", "AAAAAAAAAAAAAAAAAAAAAA=="),
    ],
];

#[derive(Debug)]
pub struct GeneratedRequest {
    /// The path and the query.
    target: String,
    device_id: Option<String>,
    headers: Headers,
    body: RequestBody,
}

#[derive(Clone, Debug)]
enum RequestBody {
    Absent,
    Json(Value),
    Bytes { media_type: String, bytes: Vec<u8> },
}

impl GeneratedRequest {
    pub fn build(&self, client: &TestClient, operation: &Operation) -> RequestBuilder {
        let mut request = client.build_request(operation.method.clone(), &self.target);
        if let Some(device_id) = &self.device_id {
            request = request.header("x-device-id", device_id);
        }
        for &(name, value) in self.headers {
            request = request.header(name, value);
        }
        match self.body.clone() {
            RequestBody::Absent => request,
            RequestBody::Json(value) => request.json(&value),
            RequestBody::Bytes { media_type, bytes } => {
                request.header("content-type", media_type).body(bytes)
            }
        }
    }
}

pub fn generate_request(
    operation: &Operation,
    records: &StoredRecords,
) -> BoxedStrategy<GeneratedRequest> {
    let device_id = prop_oneof![
        16 => Just(records.device_id.to_string()),
        1 => "[0-9a-f]{32}",
        1 => "[!-~]{0,40}",
    ];
    let parts = (
        generate_target(operation, records),
        option::weighted(0.95, device_id),
        select(HEADER_SETS),
        generate_body(operation, records),
    );
    parts
        .prop_map(|(target, device_id, headers, body)| GeneratedRequest {
            target,
            device_id,
            headers,
            body,
        })
        .boxed()
}

fn generate_target(operation: &Operation, records: &StoredRecords) -> BoxedStrategy<String> {
    let mut target = Just(operation.path_template.to_owned()).boxed();
    let parameters = operation.definition["parameters"].as_array();
    for parameter in parameters.into_iter().flatten() {
        let name = parameter["name"].as_str().unwrap();
        let value = generate_value(&parameter["schema"], name, records).prop_map(encode_parameter);
        target = if parameter["in"] == "path" {
            (target, value)
                .prop_map(move |(target, value)| target.replace(&format!("{{{name}}}"), &value))
                .boxed()
        } else {
            (target, option::of(value))
                .prop_map(move |(target, value)| match value {
                    Some(value) if target.contains('?') => format!("{target}&{name}={value}"),
                    Some(value) => format!("{target}?{name}={value}"),
                    None => target,
                })
                .boxed()
        };
    }
    target
}

fn encode_parameter(value: Value) -> String {
    let text = value.as_str().map_or(value.to_string(), str::to_owned);
    utf8_percent_encode(&text, NON_ALPHANUMERIC).to_string()
}

fn generate_body(operation: &Operation, records: &StoredRecords) -> BoxedStrategy<RequestBody> {
    let Some(content) = operation.definition["requestBody"]["content"].as_object() else {
        return Just(RequestBody::Absent).boxed();
    };
    let (media_type, definition) = content.iter().next().unwrap();
    let bytes = prop_oneof![
        Just(PDF_CONTENT.to_vec()),
        collection::vec(any::<u8>(), 0..32)
    ]
    .prop_map(|bytes| RequestBody::Bytes {
        media_type: media_type.clone(),
        bytes,
    });
    if media_type != "application/json" {
        return bytes.boxed();
    }
    let json = generate_value(&definition["schema"], "", records).prop_map(RequestBody::Json);
    prop_oneof![20 => json, 1 => bytes].boxed()
}
