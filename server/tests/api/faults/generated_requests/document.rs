//! The committed OpenAPI document, and the check of a response against it.

use std::collections::{BTreeSet, HashMap};
use std::sync::LazyLock;

use boon::{Compiler, SchemaIndex, Schemas};
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::TestResponse;

static DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(include_str!("../../../../openapi.json")).unwrap());

pub struct Operation {
    pub method: Method,
    pub path_template: &'static str,
    pub definition: &'static Value,
}

pub fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path_template, item) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, definition) in item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path_template,
                definition,
            });
        }
    }
    operations
}

pub fn resolve_reference(schema: &Value) -> &Value {
    match schema["$ref"].as_str() {
        Some(reference) => DOCUMENT.pointer(reference.trim_start_matches('#')).unwrap(),
        None => schema,
    }
}

impl Operation {
    pub fn list_success_statuses(&self) -> BTreeSet<u16> {
        let statuses = self.definition["responses"].as_object().unwrap().keys();
        statuses.filter_map(|status| status.parse().ok()).collect()
    }

    /// Checks the status, media type and body of `response` against this operation's definition.
    pub fn check_response(
        &self,
        response: &TestResponse,
        validator: &mut SchemaValidator,
    ) -> Result<(), String> {
        let responses = &self.definition["responses"];
        let declared = match response.status {
            400..500 => &responses["default"],
            status => responses
                .get(status.to_string())
                .ok_or("the status is not declared")?,
        };
        // The content of a 101 describes the socket's messages.
        if declared["content"].is_null() || response.status == 101 {
            return Ok(());
        }

        let media_type = response.header("content-type");
        let content = declared["content"]
            .get(media_type)
            .ok_or("the media type is not declared")?;
        if media_type.ends_with("json") {
            validator.validate_json(&content["schema"], &response.json())?;
        }
        Ok(())
    }
}

/// Compiles each schema once.
#[derive(Default)]
pub struct SchemaValidator(HashMap<String, (Schemas, SchemaIndex)>);

impl SchemaValidator {
    fn validate_json(&mut self, schema: &Value, value: &Value) -> Result<(), String> {
        let entry = self.0.entry(schema.to_string());
        let (schemas, index) = entry.or_insert_with(|| compile_schema(schema));
        schemas
            .validate(value, *index)
            .map_err(|error| format!("{error:#}"))
    }
}

fn compile_schema(schema: &Value) -> (Schemas, SchemaIndex) {
    const SCHEMA_URI: &str = "urn:response";

    let root = json!({ "allOf": [schema], "components": DOCUMENT["components"] });
    let mut compiler = Compiler::new();
    compiler.enable_format_assertions();
    compiler.add_resource(SCHEMA_URI, root).unwrap();
    let mut schemas = Schemas::new();
    let index = compiler.compile(SCHEMA_URI, &mut schemas).unwrap();
    (schemas, index)
}

#[test]
fn validation_refuses_a_value_outside_the_schema() {
    let schema = json!({ "$ref": "#/components/schemas/NewAttachment" });
    let value = json!({ "id": "1", "fileName": "Справка.pdf" });

    let result = SchemaValidator::default().validate_json(&schema, &value);

    assert!(result.unwrap_err().contains("uuid"));
}
