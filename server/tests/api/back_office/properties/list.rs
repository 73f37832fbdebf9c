use serde_json::{Value, json};

use crate::back_office::html::select_texts;
use crate::support::fixtures::create_property;
use crate::support::{TestClient, TestServer};

async fn start_with_properties(overrides: impl IntoIterator<Item = Value>) -> TestServer {
    let server = TestServer::start().await;
    let properties: Vec<_> = overrides.into_iter().map(create_property).collect();
    server
        .import_content(json!({ "properties": properties }))
        .await;
    server
}

fn create_numbered_properties(count: usize) -> impl Iterator<Item = Value> {
    (1..=count).map(|number| json!({ "id": number.to_string(), "name": format!("ЖК {number:02}") }))
}

async fn list_names(specialist: &TestClient, query: &str) -> Vec<String> {
    select_texts(
        &specialist
            .get_page(&format!("/back-office/properties?{query}"))
            .await,
        ".row-link",
    )
}

#[tokio::test]
async fn finds_words_in_any_order_and_letter_case() {
    let server = start_with_properties([
        json!({}),
        json!({ "id": "lake", "name": "ЖК «Озёрный»", "address": "Тверь" }),
    ])
    .await;
    let specialist = server.sign_in_specialist().await;

    for query in ["озерн", "жк \"ОЗЁРНЫЙ\"", "тверь, южный"] {
        assert_eq!(
            list_names(&specialist, &format!("q={query}")).await,
            ["ЖК «Озёрный»"],
            "{query}"
        );
    }
}

#[tokio::test]
async fn filters_by_status() {
    let server = start_with_properties([
        json!({ "id": "a", "name": "А" }),
        json!({ "id": "b", "name": "Б", "status": "draft" }),
        json!({ "id": "c", "name": "В", "status": "draft", "priceCategory": null }),
        json!({ "id": "d", "name": "Г", "status": "withdrawn", "priceCategory": null }),
    ])
    .await;
    let specialist = server.sign_in_specialist().await;

    assert_eq!(list_names(&specialist, "status=published").await, ["А"]);
    assert_eq!(list_names(&specialist, "status=draft").await, ["Б", "В"]);
    assert_eq!(list_names(&specialist, "status=incomplete").await, ["В"]);
    assert_eq!(list_names(&specialist, "status=withdrawn").await, ["Г"]);
}

#[tokio::test]
async fn shows_fifty_rows_a_page() {
    let server = start_with_properties(create_numbered_properties(51)).await;
    let specialist = server.sign_in_specialist().await;

    assert_eq!(list_names(&specialist, "").await.len(), 50);
    assert_eq!(list_names(&specialist, "page=2").await, ["ЖК 51"]);
}

#[tokio::test]
async fn the_next_page_link_keeps_the_filter() {
    let server = start_with_properties(create_numbered_properties(51)).await;
    let specialist = server.sign_in_specialist().await;

    let page = specialist
        .get_page("/back-office/properties?status=published")
        .await;

    assert!(page.contains(r#"href="/back-office/properties?status=published&#38;page=2""#));
}

#[tokio::test]
async fn exactly_one_full_page_has_no_pager() {
    let server = start_with_properties(create_numbered_properties(50)).await;
    let specialist = server.sign_in_specialist().await;

    let page = specialist.get_page("/back-office/properties").await;

    assert!(select_texts(&page, ".pager").is_empty());
}
