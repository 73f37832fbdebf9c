use serde_json::json;
use uuid::Uuid;

use crate::support::{TestServer, create_request_body};

#[tokio::test]
async fn lists_the_most_recently_updated_request_first() {
    let server = TestServer::start().await;
    let oldest = server.submit_request().await;
    for _ in 0..2 {
        oldest
            .device
            .post("/help-requests", &create_request_body(json!({})))
            .await;
    }
    server.answer_request(&oldest, "Добрый день!").await;

    let requests = oldest.device.get("/help-requests").await.json();

    let numbers: Vec<_> = requests
        .as_array()
        .unwrap()
        .iter()
        .map(|item| &item["number"])
        .collect();
    assert_eq!(numbers, [1001, 1003, 1002]);
}

#[tokio::test]
async fn list_is_not_cacheable() {
    let server = TestServer::start().await;

    let response = server.create_device().get("/help-requests").await;

    assert_eq!(response.header("cache-control"), "no-store");
}

#[tokio::test]
async fn accepts_the_device_id_as_a_query_parameter() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let path = format!(
        "/help-requests?deviceId={}",
        request.device.device_id.unwrap()
    );

    let response = server.create_client().get(&path).await;

    assert_eq!(response.json()[0]["id"], json!(request.id));
}

#[tokio::test]
async fn refuses_a_parameter_that_differs_from_the_header() {
    let server = TestServer::start().await;
    let path = format!("/help-requests?deviceId={}", Uuid::new_v4());

    server
        .create_device()
        .get(&path)
        .await
        .assert_problem(400, "device_id_mismatch");
}

#[tokio::test]
async fn requires_a_device_id() {
    let server = TestServer::start().await;

    server
        .create_client()
        .get("/help-requests")
        .await
        .assert_problem(400, "device_id_required");
}
