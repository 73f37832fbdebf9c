use serde_json::{Value, json};

use crate::support::fixtures::create_lookup;
use crate::support::{TestResponse, TestServer};

/// Requests `path` from a server whose only record has `overrides`.
async fn fetch_lookup(overrides: Value, path: &str) -> TestResponse {
    let server = TestServer::start().await;
    server
        .import_content(json!({ "lookups": [create_lookup(overrides)] }))
        .await;
    server.create_device().get(path).await
}

#[tokio::test]
async fn returns_the_state_of_an_agreement() {
    let response = fetch_lookup(
        json!({ "note": "Ожидайте" }),
        "/lookups/agreement/2611-00012345",
    )
    .await;

    assert_eq!(
        response.json(),
        json!({
            "kind": "agreement",
            "number": "2611-00012345",
            "state": "signed",
            "stateLabel": "Договор подписан",
            "updatedAt": "2024-03-01T09:00:00Z",
            "note": "Ожидайте",
        })
    );
}

#[tokio::test]
async fn keeps_all_digits_of_a_participant_number() {
    let record = json!({ "kind": "certificate", "number": "00991111222233334445" });

    let response = fetch_lookup(record, "/lookups/certificate/00991111222233334445").await;

    assert_eq!(response.json()["number"], "00991111222233334445");
}

#[tokio::test]
async fn matches_a_number_as_it_is_printed() {
    let response = fetch_lookup(json!({}), "/lookups/agreement/№ 2611%2F 00012345").await;

    assert_eq!(response.json()["number"], "2611-00012345");
}

#[tokio::test]
async fn matches_ignoring_dashes() {
    let response = fetch_lookup(json!({}), "/lookups/agreement/261100012345").await;

    assert_eq!(response.json()["number"], "2611-00012345");
}

#[tokio::test]
async fn matches_latin_letters_to_look_alike_cyrillic_ones() {
    let response = fetch_lookup(
        json!({ "number": "АВС-12345" }),
        "/lookups/agreement/abc-12345",
    )
    .await;

    assert_eq!(response.json()["number"], "АВС-12345");
}

#[tokio::test]
async fn an_unknown_number_is_not_found() {
    let response = fetch_lookup(json!({}), "/lookups/agreement/2611-00012346").await;

    response.assert_problem(404, "not_found");
}

#[tokio::test]
async fn a_number_of_the_other_kind_is_not_found() {
    let response = fetch_lookup(json!({}), "/lookups/certificate/261100012345").await;

    response.assert_problem(404, "not_found");
}

#[tokio::test]
async fn refuses_an_invalid_number() {
    let response = fetch_lookup(json!({}), "/lookups/certificate/12345").await;

    response.assert_problem(422, "validation_failed");
    assert_eq!(
        response.json()["fieldErrors"],
        json!({ "number": "too_short" })
    );
}

#[tokio::test]
async fn forbids_storing_the_response() {
    let response = fetch_lookup(json!({}), "/lookups/agreement/2611-00012345").await;

    assert_eq!(response.header("cache-control"), "no-store");
}
