use military_mortgage_server::association::Association;
use military_mortgage_server::validation::Validate;
use serde_json::json;

use crate::support::TestServer;

#[tokio::test]
async fn returns_nulls_until_the_details_are_filled_in() {
    let server = TestServer::start().await;

    let response = server.create_client().get("/association").await;

    assert_eq!(
        response.json(),
        json!({ "name": null, "hotlinePhone": null, "privacyText": null, "contactEmail": null })
    );
}

#[tokio::test]
async fn normalizes_the_hotline_number() {
    let server = TestServer::start().await;
    server
        .import_content(json!({ "association": { "hotlinePhone": "8 (800) 000-00-00" } }))
        .await;

    let response = server.create_client().get("/association").await;

    assert_eq!(response.json()["hotlinePhone"], "78000000000");
}

#[test]
fn refuses_malformed_contacts() {
    let association = Association {
        hotline_phone: Some("8 800".to_owned()),
        contact_email: Some("association.example".to_owned()),
        ..Association::default()
    };

    assert_eq!(
        association.validate().unwrap_err().to_string(),
        "contactEmail: invalid_format, hotlinePhone: invalid_format"
    );
}
