use serde_json::json;

use crate::support::TestServer;
use crate::support::fixtures::create_property;

async fn start_with_catalog() -> TestServer {
    let properties = [
        json!({ "id": "a", "regionCode": "RU-KDA", "priceCategory": "economy" }),
        json!({ "id": "b", "regionCode": "RU-KDA", "priceCategory": "business" }),
        json!({ "id": "c", "regionCode": "RU-MOW", "priceCategory": "business" }),
        json!({ "id": "draft", "status": "draft", "regionCode": null, "lat": null }),
        json!({ "id": "withdrawn", "status": "withdrawn" }),
    ];
    let server = TestServer::start().await;
    server
        .import_content(json!({ "properties": properties.map(create_property) }))
        .await;
    server
}

async fn assert_listed_ids(path: &str, expected_ids: &[&str]) {
    let server = start_with_catalog().await;

    let response = server.create_client().get(path).await;

    assert_eq!(response.list_field("id"), expected_ids);
}

#[tokio::test]
async fn lists_only_published_properties() {
    assert_listed_ids("/properties", &["a", "b", "c"]).await;
}

#[tokio::test]
async fn filters_by_region() {
    assert_listed_ids("/properties?region=RU-KDA", &["a", "b"]).await;
}

#[tokio::test]
async fn filters_by_category() {
    assert_listed_ids("/properties?category=business", &["b", "c"]).await;
}

#[tokio::test]
async fn combines_both_filters() {
    assert_listed_ids("/properties?region=RU-KDA&category=business", &["b"]).await;
}

#[tokio::test]
async fn ignores_empty_filters() {
    assert_listed_ids("/properties?region=&category=", &["a", "b", "c"]).await;
}

#[tokio::test]
async fn ignores_blank_filters() {
    assert_listed_ids("/properties?region=%20&category=%20", &["a", "b", "c"]).await;
}

#[tokio::test]
async fn ignores_the_case_of_a_region_code() {
    assert_listed_ids("/properties?region=ru-mow", &["c"]).await;
}

#[tokio::test]
async fn lists_nothing_for_an_unknown_region() {
    assert_listed_ids("/properties?region=un%00known", &[]).await;
}

#[tokio::test]
async fn refuses_an_unknown_category() {
    let server = TestServer::start().await;

    let response = server
        .create_client()
        .get("/properties?category=luxury")
        .await;

    response.assert_problem(400, "bad_request");
}

#[tokio::test]
async fn lists_the_cheapest_property_first() {
    let server = TestServer::start().await;
    let expensive = create_property(json!({ "id": "a", "flats": [], "priceFrom": 9_000_000 }));
    let cheap = create_property(json!({ "id": "b", "flats": [], "priceFrom": 3_000_000 }));
    server
        .import_content(json!({ "properties": [expensive, cheap] }))
        .await;

    let response = server.create_client().get("/properties").await;

    assert_eq!(response.list_field("id"), ["b", "a"]);
}

#[tokio::test]
async fn returns_all_fields_in_the_list_and_by_id() {
    let server = TestServer::start().await;
    let property = create_property(json!({
        "priceFrom": 4_850_000,
        "photos": [],
        "updatedAt": "2024-03-01T09:00:00Z",
    }));
    server
        .import_content(json!({ "properties": [property] }))
        .await;
    let client = server.create_client();

    assert_eq!(client.get("/properties").await.json(), json!([property]));
    assert_eq!(client.get("/properties/park").await.json(), property);
}

#[tokio::test]
async fn finds_only_a_published_property_by_id() {
    let server = start_with_catalog().await;

    for id in ["draft", "withdrawn", "unknown", "%00", "%FF"] {
        let response = server
            .create_client()
            .get(&format!("/properties/{id}"))
            .await;

        response.assert_problem(404, "not_found");
    }
}
