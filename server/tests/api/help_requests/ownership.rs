use serde_json::json;
use uuid::Uuid;

use crate::support::{PDF_CONTENT, TestRequest, TestServer, create_request_body};

/// Returns a handle that addresses `request` from a device that does not own it.
fn access_from_other_device(server: &TestServer, request: &TestRequest) -> TestRequest {
    TestRequest {
        device: server.create_device(),
        id: request.id,
        path: request.path.clone(),
        page_path: request.page_path.clone(),
    }
}

#[tokio::test]
async fn other_device_cannot_list_the_request() {
    let server = TestServer::start().await;
    server.submit_request().await;

    assert_eq!(
        server.create_device().get("/help-requests").await.json(),
        json!([])
    );
}

#[tokio::test]
async fn other_device_cannot_read_or_replace_the_request_by_reusing_its_id() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let body = create_request_body(json!({"id": request.id, "name": "Другое имя"}));

    let response = server.create_device().post("/help-requests", &body).await;

    response.assert_problem(409, "id_conflict");
    assert_eq!(request.fetch().await["name"], "Алексей Петров");
}

#[tokio::test]
async fn other_device_cannot_reply_even_with_a_stored_reply_id() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let reply = json!({"id": Uuid::new_v4(), "text": "Уточнение"});
    request.post_reply(reply.clone()).await;

    let response = access_from_other_device(&server, &request)
        .post_reply(reply)
        .await;

    response.assert_problem(404, "not_found");
}

#[tokio::test]
async fn other_device_cannot_close() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;

    let response = access_from_other_device(&server, &request).close().await;

    response.assert_problem(404, "not_found");
    assert_eq!(request.fetch().await["state"], "sent");
}

#[tokio::test]
async fn other_device_cannot_delete() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    request.close().await;

    let response = access_from_other_device(&server, &request).delete().await;

    response.assert_problem(404, "not_found");
    assert_eq!(request.fetch().await["state"], "closed");
}

#[tokio::test]
async fn other_device_cannot_upload() {
    let server = TestServer::start().await;
    let other = access_from_other_device(&server, &server.submit_request().await);

    let response = other.upload_file(Uuid::new_v4(), PDF_CONTENT).await;

    response.assert_problem(404, "not_found");
    assert_eq!(server.get_attachment_store().count_files(), 0);
}

#[tokio::test]
async fn other_device_cannot_download() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let attachment_id = request.send_file().await;

    let response = access_from_other_device(&server, &request)
        .download_file(attachment_id)
        .await;

    response.assert_problem(404, "not_found");
}

#[tokio::test]
async fn other_device_cannot_download_through_its_own_request() {
    let server = TestServer::start().await;
    let attachment_id = server.submit_request().await.send_file().await;

    let response = server
        .submit_request()
        .await
        .download_file(attachment_id)
        .await;

    response.assert_problem(404, "not_found");
}

#[tokio::test]
async fn other_device_cannot_attach_the_upload_to_its_own_reply() {
    let server = TestServer::start().await;
    let id = Uuid::new_v4();
    server
        .submit_request()
        .await
        .upload_file(id, PDF_CONTENT)
        .await;

    let reply = json!({"attachments": [{"id": id, "fileName": "Справка.pdf"}]});
    let response = server.submit_request().await.post_reply(reply).await;

    assert_eq!(
        response.json()["fieldErrors"],
        json!({"attachments": "not_found"})
    );
}
