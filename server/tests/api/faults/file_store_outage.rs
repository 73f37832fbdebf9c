use serde_json::json;
use uuid::Uuid;

use crate::support::{PDF_CONTENT, TestServer};

#[tokio::test]
async fn upload_and_download_are_503_during_the_outage() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let stored_id = request.send_file().await;

    server.get_attachment_store().start_outage();

    request
        .upload_file(Uuid::new_v4(), PDF_CONTENT)
        .await
        .assert_problem(503, "service_unavailable");
    request
        .download_file(stored_id)
        .await
        .assert_problem(503, "service_unavailable");
}

#[tokio::test]
async fn reply_with_a_failed_upload_is_not_stored() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let ids = [Uuid::new_v4(), Uuid::new_v4()];
    request.upload_file(ids[0], PDF_CONTENT).await;
    server.get_attachment_store().start_outage();
    request.upload_file(ids[1], PDF_CONTENT).await;

    let attachments = ids.map(|id| json!({"id": id, "fileName": "Справка.pdf"}));
    let response = request
        .post_reply(json!({"text": "Документы", "attachments": attachments}))
        .await;

    assert_eq!(
        response.json()["fieldErrors"],
        json!({"attachments": "not_found"})
    );
    assert_eq!(request.fetch().await["replies"], json!([]));
}

#[tokio::test]
async fn failed_upload_succeeds_with_the_same_id_after_the_outage() {
    let server = TestServer::start().await;
    let (request, id) = (server.submit_request().await, Uuid::new_v4());
    server.get_attachment_store().start_outage();
    request.upload_file(id, PDF_CONTENT).await;
    server.get_attachment_store().end_outage();

    request.upload_file(id, PDF_CONTENT).await;

    assert_eq!(request.download_file(id).await.body, PDF_CONTENT);
}

#[tokio::test]
async fn file_that_the_store_has_lost_is_not_reported_as_an_outage() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let id = request.send_file().await;

    std::fs::remove_dir_all(server.get_attachment_store().0).unwrap();

    request
        .download_file(id)
        .await
        .assert_problem(404, "not_found");
}
