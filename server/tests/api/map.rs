use crate::support::TestServer;

#[tokio::test]
async fn serves_the_mapbox_page_with_its_token() {
    let server = TestServer::start_with(&[("MAPBOX_ACCESS_TOKEN", "pk.test")]).await;

    let response = server.create_client().get("/map/mapbox").await;

    assert!(response.text().contains(r#"data-access-token="pk.test""#));
}

#[tokio::test]
async fn encodes_the_yandex_key_in_the_script_url() {
    let server = TestServer::start_with(&[("YANDEX_MAPS_API_KEY", "a\"&b")]).await;

    let response = server.create_client().get("/map/yandex").await;

    assert!(
        response
            .text()
            .contains("/v3/?apikey=a%22%26b&amp;lang=ru_RU")
    );
}

#[tokio::test]
async fn lets_the_page_send_its_origin_to_the_provider() {
    let server = TestServer::start_with(&[("YANDEX_MAPS_API_KEY", "key")]).await;

    let response = server.create_client().get("/map/yandex").await;

    assert_eq!(response.header("referrer-policy"), "strict-origin");
}

#[tokio::test]
async fn has_no_page_for_a_provider_whose_key_is_blank() {
    let server =
        TestServer::start_with(&[("MAPBOX_ACCESS_TOKEN", ""), ("YANDEX_MAPS_API_KEY", " ")]).await;

    for path in ["/map/mapbox", "/map/yandex"] {
        let response = server.create_client().get(path).await;

        response.assert_problem(404, "not_found");
    }
}

#[tokio::test]
async fn serves_page_scripts_as_javascript() {
    let server = TestServer::start().await;

    let response = server.create_client().get("/map/static/page.js").await;

    assert_eq!(
        response.header("content-type"),
        "text/javascript; charset=utf-8"
    );
}
