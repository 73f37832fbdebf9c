use serde_json::json;

use crate::support::TestServer;

#[tokio::test]
async fn a_new_database_has_83_regions() {
    let server = TestServer::start().await;

    let response = server.create_client().get("/regions").await;

    assert_eq!(response.list_field("code").len(), 83);
}

#[tokio::test]
async fn lists_an_added_region_in_name_order() {
    let server = TestServer::start().await;
    let region =
        json!({ "code": "ABAKAN", "name": "Абакан", "centerLat": 53.7, "centerLon": 91.4 });
    server.import_content(json!({ "regions": [region] })).await;

    let response = server.create_client().get("/regions").await;

    assert_eq!(response.json()[0], region);
}
