use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};

use crate::support::fixtures::create_news_item;
use crate::support::{TestServer, wait_until};

async fn start_with_news(overrides: impl IntoIterator<Item = Value>) -> TestServer {
    let news: Vec<_> = overrides.into_iter().map(create_news_item).collect();
    let server = TestServer::start().await;
    server.import_content(json!({ "news": news })).await;
    server
}

async fn assert_hidden(overrides: Value) {
    let server = start_with_news([overrides]).await;
    let client = server.create_client();

    assert_eq!(client.get("/news").await.json(), json!([]));
    client
        .get("/news/steps")
        .await
        .assert_problem(404, "not_found");
}

#[tokio::test]
async fn returns_the_whole_article_in_the_list_and_by_id() {
    let server = start_with_news([json!({})]).await;
    let client = server.create_client();
    let expected = create_news_item(json!({}));

    assert_eq!(client.get("/news").await.json(), json!([expected]));
    assert_eq!(client.get("/news/steps").await.json(), expected);
}

#[tokio::test]
async fn lists_the_newest_article_first() {
    let server = start_with_news([
        json!({ "id": "a", "publishedAt": "2024-01-01T00:00:00Z" }),
        json!({ "id": "b", "publishedAt": "2024-02-01T00:00:00Z" }),
    ])
    .await;

    let response = server.create_client().get("/news").await;

    assert_eq!(response.list_field("id"), ["b", "a"]);
}

#[tokio::test]
async fn hides_a_draft() {
    assert_hidden(json!({ "isDraft": true })).await;
}

#[tokio::test]
async fn hides_a_future_dated_article() {
    assert_hidden(json!({ "publishedAt": "2100-01-01T00:00:00Z" })).await;
}

#[tokio::test]
async fn lists_a_scheduled_article_once_it_is_due() {
    let server = TestServer::start().await;
    let client = server.create_client();
    assert_eq!(client.get("/news").await.json(), json!([]));

    let item = create_news_item(json!({ "publishedAt": Utc::now() + TimeDelta::seconds(1) }));
    server.import_content(json!({ "news": [item] })).await;

    wait_until(async || client.get("/news").await.list_field("id") == ["steps"]).await;
}
