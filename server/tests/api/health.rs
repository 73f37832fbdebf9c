use serde_json::json;

use crate::support::TestServer;

#[tokio::test]
async fn reports_ok_while_the_database_is_reachable() {
    let server = TestServer::start().await;

    let response = server.create_client().get("/health").await;

    assert_eq!(response.json(), json!({ "status": "ok" }));
}

#[tokio::test]
async fn reports_503_while_the_database_is_down() {
    let server = TestServer::start().await;
    server.database.block_connections().await;

    let response = server.create_client().get("/health").await;

    response.assert_problem(503, "service_unavailable");
}
