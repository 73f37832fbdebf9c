//! Sends seeded, generated requests to every operation in `openapi.json`.

mod document;
mod records;
mod requests;
mod values;

use proptest::strategy::{Strategy, ValueTree};
use proptest::test_runner::TestRunner;

use crate::support::{TestResponse, TestServer};
use document::{Operation, SchemaValidator, list_operations};
use records::{StoredRecords, import_public_content};
use requests::generate_request;

const UNREACHED_RATE_LIMITS: &[(&str, &str)] = &[
    ("LOOKUP_RATE_LIMIT_PER_DEVICE", "1000000"),
    ("LOOKUP_RATE_LIMIT_PER_ADDRESS", "1000000"),
    ("WRITE_RATE_LIMIT_PER_DEVICE", "1000000"),
    ("WRITE_RATE_LIMIT_PER_ADDRESS", "1000000"),
];

fn get_case_count(operation: &Operation) -> usize {
    let has_input = |kind| operation.definition.get(kind).is_some();
    match (has_input("requestBody"), has_input("parameters")) {
        (true, _) => 400,
        (false, true) => 120,
        (false, false) => 20,
    }
}

async fn check_operation(server: &TestServer, operation: &Operation) {
    let operation_id = &operation.definition["operationId"];
    let strategy = generate_request(operation, &StoredRecords::create(server).await);
    let client = server.create_client();
    let mut runner = TestRunner::deterministic();
    let mut validator = SchemaValidator::default();
    let mut unreached_statuses = operation.list_success_statuses();

    for _ in 0..get_case_count(operation) {
        let request = strategy.new_tree(&mut runner).unwrap().current();
        let response = TestResponse::fetch(request.build(&client, operation)).await;
        if let Err(violation) = operation.check_response(&response, &mut validator) {
            panic!("{operation_id}: {violation}\n{request:?}\n{response:?}");
        }
        unreached_statuses.remove(&response.status);
    }

    assert!(
        unreached_statuses.is_empty(),
        "{operation_id} never answered {unreached_statuses:?}; extend list_known_values"
    );
}

#[tokio::test]
async fn every_response_is_declared_in_the_document() {
    let server = TestServer::start_with(UNREACHED_RATE_LIMITS).await;
    import_public_content(&server).await;

    for operation in list_operations() {
        check_operation(&server, &operation).await;
    }
}
