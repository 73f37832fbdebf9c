use flate2::read::GzDecoder;
use serde_json::json;

use crate::support::fixtures::{
    create_bank_offer, create_news_item, create_property, create_scheme_params,
};
use crate::support::{TestServer, wait_until};

async fn import_property(server: &TestServer, name: &str) {
    let property = create_property(json!({ "name": name }));
    server
        .import_content(json!({ "properties": [property] }))
        .await;
}

async fn start_with_property() -> TestServer {
    let server = TestServer::start().await;
    import_property(&server, "Парк").await;
    server
}

#[tokio::test]
async fn compresses_for_a_client_that_accepts_gzip() {
    let server = start_with_property().await;
    let client = server.create_client();

    let response = client
        .get_with_header("/properties", "accept-encoding", "br, gzip;q=0.8")
        .await;

    assert_eq!(response.header("content-encoding"), "gzip");
    let decoded = std::io::read_to_string(GzDecoder::new(&*response.body)).unwrap();
    assert_eq!(decoded, client.get("/properties").await.text());
}

#[tokio::test]
async fn sends_plain_json_to_a_client_that_refuses_gzip() {
    let server = start_with_property().await;

    let response = server
        .create_client()
        .get_with_header("/properties", "accept-encoding", "gzip; q=0")
        .await;

    assert_eq!(response.list_field("name"), ["Парк"]);
}

#[tokio::test]
async fn a_catalog_of_several_batches_is_complete_and_ordered() {
    let server = TestServer::start().await;
    let prices: Vec<i64> = (1..=250).collect();
    let properties: Vec<_> = prices
        .iter()
        .map(|price| create_property(json!({ "id": price.to_string(), "priceFrom": price })))
        .collect();
    server
        .import_content(json!({ "properties": properties }))
        .await;

    let response = server.create_client().get("/properties").await;

    assert_eq!(response.list_field("priceFrom"), prices);
}

#[tokio::test]
async fn sends_no_body_for_a_current_etag() {
    let server = start_with_property().await;
    let client = server.create_client();
    let first = client.get("/properties").await;

    let second = client
        .get_with_header("/properties", "if-none-match", first.header("etag"))
        .await;

    assert_eq!((second.status, second.text()), (304, ""));
    assert_eq!(second.header("etag"), first.header("etag"));
}

#[tokio::test]
async fn an_edit_outdates_the_etag() {
    let server = start_with_property().await;
    let client = server.create_client();
    let etag = client.get("/properties").await.header("etag").to_owned();

    import_property(&server, "Сад").await;

    wait_until(async || {
        client
            .get_with_header("/properties", "if-none-match", &etag)
            .await
            .status
            == 200
    })
    .await;
}

#[tokio::test]
async fn instances_agree_on_the_etag() {
    let server = start_with_property().await;
    let second_server = server.start_second_instance(&[]).await;

    let first = server.create_client().get("/properties").await;
    let second = second_server.create_client().get("/properties").await;

    assert_eq!(first.header("etag"), second.header("etag"));
}

#[tokio::test]
async fn an_edit_of_any_resource_reaches_another_instance() {
    let server = TestServer::start().await;
    let second_server = server.start_second_instance(&[]).await;
    let client = second_server.create_client();
    let region = json!({ "code": "NEW", "name": "Новый", "centerLat": 1, "centerLon": 1 });

    for (path, content) in [
        (
            "/properties",
            json!({ "properties": [create_property(json!({}))] }),
        ),
        ("/regions", json!({ "regions": [region] })),
        (
            "/bank-offers",
            json!({ "bankOffers": [create_bank_offer(json!({}))] }),
        ),
        (
            "/scheme-params",
            json!({ "schemeParams": [create_scheme_params(json!({}))] }),
        ),
        ("/news", json!({ "news": [create_news_item(json!({}))] })),
        (
            "/association",
            json!({ "association": { "name": "Ассоциация" } }),
        ),
    ] {
        let previous_body = client.get(path).await.body;

        server.import_content(content).await;

        wait_until(async || client.get(path).await.body != previous_body).await;
    }
}

#[tokio::test]
async fn an_edit_reaches_a_filtered_list() {
    let server = start_with_property().await;
    let client = server.create_client();
    let fetch_names = async || {
        client
            .get("/properties?region=RU-KDA")
            .await
            .list_field("name")
    };
    assert_eq!(fetch_names().await, ["Парк"]);

    import_property(&server, "Сад").await;

    wait_until(async || fetch_names().await == ["Сад"]).await;
}

#[tokio::test]
async fn serves_the_previous_body_while_a_rebuild_is_blocked() {
    let server = start_with_property().await;
    let (client, pool) = (server.create_client(), &server.state.pool);
    client.get("/properties").await;
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE properties")
        .execute(&mut *transaction)
        .await
        .unwrap();
    server
        .execute_statement("UPDATE content_versions SET catalog = 0")
        .await;
    wait_until(async || server.count_blocked_queries().await > 0).await;

    let response = client.get("/properties").await;

    assert_eq!(response.list_field("name"), ["Парк"]);
}

#[tokio::test]
async fn answers_503_during_a_database_outage_and_recovers() {
    let server = start_with_property().await;
    let client = server.create_client();
    client.get("/properties").await;

    server.database.block_connections().await;
    wait_until(async || client.get("/properties").await.status == 503).await;

    server.database.allow_connections().await;
    wait_until(async || client.get("/properties").await.status == 200).await;
}
