use reqwest::Method;
use serde_json::json;

use crate::support::{TestResponse, TestServer};

const APP_ORIGIN: &str = "https://app.example";

#[tokio::test]
async fn an_unknown_route_gets_problem_details() {
    let server = TestServer::start().await;

    let response = server.create_client().get("/unknown").await;

    assert_eq!(
        response.json(),
        json!({
            "type": "about:blank",
            "title": "Not Found",
            "status": 404,
            "code": "route_not_found",
        })
    );
}

#[tokio::test]
async fn an_unsupported_method_gets_problem_details() {
    let server = TestServer::start().await;

    let response = server.create_client().delete("/regions").await;

    response.assert_problem(405, "method_not_allowed");
}

#[tokio::test]
async fn a_malformed_device_id_gets_problem_details() {
    let server = TestServer::start().await;

    let response = server
        .create_client()
        .get_with_header("/lookups/agreement/123456", "x-device-id", "1")
        .await;

    response.assert_problem(400, "device_id_required");
}

#[tokio::test]
async fn allows_no_cross_origin_reads_by_default() {
    let server = TestServer::start().await;

    let response = server
        .create_client()
        .get_with_header("/regions", "origin", APP_ORIGIN)
        .await;

    assert_eq!(response.headers.get("access-control-allow-origin"), None);
}

#[tokio::test]
async fn allows_a_configured_origin_to_send_the_device_id() {
    let server = TestServer::start_with(&[("CORS_ALLOWED_ORIGINS", APP_ORIGIN)]).await;
    let preflight = server
        .create_client()
        .build_request(Method::OPTIONS, "/regions")
        .header("origin", APP_ORIGIN)
        .header("access-control-request-method", "GET")
        .header("access-control-request-headers", "x-device-id");

    let response = TestResponse::fetch(preflight).await;

    assert_eq!(response.header("access-control-allow-origin"), APP_ORIGIN);
    assert_eq!(response.header("access-control-allow-headers"), "*");
}

#[tokio::test]
async fn ignores_spaces_and_trailing_slashes_in_the_configured_origins() {
    let origins = "https://other.example, https://app.example/";
    let server = TestServer::start_with(&[("CORS_ALLOWED_ORIGINS", origins)]).await;

    let response = server
        .create_client()
        .get_with_header("/regions", "origin", APP_ORIGIN)
        .await;

    assert_eq!(response.header("access-control-allow-origin"), APP_ORIGIN);
}
