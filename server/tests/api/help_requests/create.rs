use serde_json::json;
use uuid::Uuid;

use crate::support::fixtures::create_property;
use crate::support::{TestServer, create_request_body};

#[tokio::test]
async fn stores_the_normalized_fields() {
    let server = TestServer::start().await;
    let device = server.create_device();
    let body = create_request_body(json!({
        "name": "  Алексей ",
        "phone": "8 (916) 123-45-67",
        "text": " Нужна\u{0} консультация\n",
        "consentedAt": "2027-01-05T12:00:00+03:00",
    }));

    let response = device.post("/help-requests", &body).await;

    assert_eq!(response.status, 201);
    let created_at = &response.json()["createdAt"];
    assert_eq!(
        response.json(),
        json!({
            "id": body["id"],
            "number": 1001,
            "deviceId": device.device_id,
            "type": "lawyer",
            "name": "Алексей",
            "phone": "79161234567",
            "text": "Нужна консультация",
            "propertyId": null,
            "propertyName": null,
            "state": "sent",
            "stateHistory": [{"state": "sent", "at": created_at}],
            "replies": [],
            "consentedAt": "2027-01-05T09:00:00Z",
            "createdAt": created_at,
            "updatedAt": created_at,
            "filesExpireAt": null,
            "fileRetentionDays": 180,
        })
    );
}

#[tokio::test]
async fn mortgage_request_needs_no_id_and_no_text() {
    let server = TestServer::start().await;
    let body = json!({"type": "mortgage", "name": "Алексей", "phone": "79001234567"});

    let response = server.create_device().post("/help-requests", &body).await;

    assert_eq!(response.status, 201);
    assert!(Uuid::parse_str(response.json()["id"].as_str().unwrap()).is_ok());
}

#[tokio::test]
async fn reports_every_invalid_field() {
    let server = TestServer::start().await;
    let body = create_request_body(json!({"name": "", "phone": "12345", "text": "Здрав"}));

    let response = server.create_device().post("/help-requests", &body).await;

    response.assert_problem(422, "validation_failed");
    assert_eq!(
        response.json()["fieldErrors"],
        json!({"name": "required", "phone": "invalid_format", "text": "too_short"})
    );
}

#[tokio::test]
async fn refuses_a_consent_time_that_the_database_cannot_store() {
    let server = TestServer::start().await;
    let body = create_request_body(json!({"consentedAt": "-9999-01-01T00:00:00Z"}));

    let response = server.create_device().post("/help-requests", &body).await;

    assert_eq!(
        response.json()["fieldErrors"],
        json!({"consentedAt": "out_of_range"})
    );
}

#[tokio::test]
async fn refuses_an_unknown_property() {
    let server = TestServer::start().await;
    let body = create_request_body(json!({"propertyId": "unknown"}));

    let response = server.create_device().post("/help-requests", &body).await;

    assert_eq!(
        response.json()["fieldErrors"],
        json!({"propertyId": "not_found"})
    );
}

#[tokio::test]
async fn names_a_property_before_and_after_its_withdrawal() {
    let server = TestServer::start().await;
    let property = create_property(json!({"id": "pine", "name": "ЖК «Сосны»"}));
    server
        .import_content(json!({"properties": [property]}))
        .await;

    let earlier = server
        .submit_request_with(json!({"propertyId": "pine"}))
        .await;
    server
        .execute_statement("UPDATE properties SET status = 'withdrawn'")
        .await;
    let later = server
        .submit_request_with(json!({"propertyId": "pine"}))
        .await;

    assert_eq!(earlier.fetch().await["propertyName"], "ЖК «Сосны»");
    assert_eq!(later.fetch().await["propertyName"], "ЖК «Сосны»");
}

#[tokio::test]
async fn repeated_id_returns_the_stored_request_unchanged() {
    let server = TestServer::start().await;
    let device = server.create_device();
    let mut body = create_request_body(json!({}));
    let first = device.post("/help-requests", &body).await;

    body["text"] = json!("Совсем другой вопрос");
    let second = device.post("/help-requests", &body).await;

    assert_eq!(second.status, 200);
    assert_eq!(second.json(), first.json());
}

#[tokio::test]
async fn refuses_a_device_id_that_differs_from_the_header() {
    let server = TestServer::start().await;
    let body = create_request_body(json!({"deviceId": Uuid::new_v4()}));

    let response = server.create_device().post("/help-requests", &body).await;

    response.assert_problem(400, "device_id_mismatch");
}

#[tokio::test]
async fn refuses_an_oversized_body() {
    let server = TestServer::start().await;
    let body = create_request_body(json!({"text": "a".repeat(70_000)}));

    let response = server.create_device().post("/help-requests", &body).await;

    response.assert_problem(413, "payload_too_large");
}

#[tokio::test]
async fn requests_replies_and_uploads_share_the_device_rate_limit() {
    let server = TestServer::start_with(&[("WRITE_RATE_LIMIT_PER_DEVICE", "1")]).await;
    let request = server.submit_request().await;

    let responses = [
        request
            .device
            .post("/help-requests", &create_request_body(json!({})))
            .await,
        request.post_reply(json!({"text": "Ещё вопрос"})).await,
        request.upload_file(Uuid::new_v4(), b"").await,
    ];

    assert_eq!(responses.map(|response| response.status), [429; 3]);
}
