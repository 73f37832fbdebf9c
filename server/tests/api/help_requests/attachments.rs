use serde_json::json;
use uuid::Uuid;

use crate::support::{PDF_CONTENT, TestServer};

const TEN_MEBIBYTES: usize = 10 * 1024 * 1024;

fn create_pdf(size_bytes: usize) -> Vec<u8> {
    let mut content = PDF_CONTENT.to_vec();
    content.resize(size_bytes, b' ');
    content
}

/// Adds attachment rows, without files, to the only request.
async fn insert_attachments(server: &TestServer, file_count: i32, size_bytes: usize) {
    sqlx::query(
        "INSERT INTO attachments (help_request_id, id, content_type, size_bytes)
         SELECT id, gen_random_uuid(), 'application/pdf', $2 FROM help_requests, generate_series(1, $1)",
    )
    .bind(file_count)
    .bind(size_bytes as i32)
    .execute(&server.state.pool)
    .await
    .unwrap();
}

#[tokio::test]
async fn reply_lists_its_files_in_the_given_order_with_detected_types() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let (document_id, photo_id) = (Uuid::from_u128(1), Uuid::from_u128(2));
    request.upload_file(document_id, PDF_CONTENT).await;
    request.upload_file(photo_id, b"\xFF\xD8\xFF\xE0").await;

    let attachments = json!([
        {"id": photo_id, "fileName": "Паспорт.png"},
        {"id": document_id, "fileName": "Справка 1/2.pdf"},
    ]);
    let response = request
        .post_reply(json!({"attachments": attachments}))
        .await;

    assert_eq!(
        response.json()["replies"][0]["attachments"],
        json!([
            {"id": photo_id, "fileName": "Паспорт.png", "contentType": "image/jpeg", "sizeBytes": 4},
            {"id": document_id, "fileName": "Справка 1_2.pdf", "contentType": "application/pdf", "sizeBytes": 27},
        ])
    );
}

#[tokio::test]
async fn download_returns_the_file_privately() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;

    let response = request.download_file(request.send_file().await).await;

    assert_eq!(response.body, PDF_CONTENT);
    assert_eq!(response.header("content-type"), "application/pdf");
    assert_eq!(response.header("cache-control"), "no-store");
    assert_eq!(
        response.header("content-disposition"),
        "inline; filename*=UTF-8''%D0%A1%D0%BF%D1%80%D0%B0%D0%B2%D0%BA%D0%B0%2Epdf"
    );
}

#[tokio::test]
async fn repeated_upload_keeps_the_first_file() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let id = request.send_file().await;

    assert_eq!(
        request.upload_file(id, b"%PDF-other content").await.status,
        204
    );

    assert_eq!(request.download_file(id).await.body, PDF_CONTENT);
    assert_eq!(server.get_attachment_store().count_files(), 1);
}

#[tokio::test]
async fn concurrent_uploads_with_one_id_both_succeed() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let id = Uuid::new_v4();

    let (first, second) = tokio::join!(
        request.upload_file(id, PDF_CONTENT),
        request.upload_file(id, PDF_CONTENT)
    );

    assert_eq!([first.status, second.status], [204, 204]);
}

#[tokio::test]
async fn file_is_limited_to_ten_mebibytes() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;

    let largest = request
        .upload_file(Uuid::new_v4(), &create_pdf(TEN_MEBIBYTES))
        .await;
    let too_large = request
        .upload_file(Uuid::new_v4(), &create_pdf(TEN_MEBIBYTES + 1))
        .await;

    assert_eq!(largest.status, 204);
    too_large.assert_problem(413, "payload_too_large");
}

#[tokio::test]
async fn refuses_a_file_that_is_not_an_image_or_a_pdf() {
    let server = TestServer::start().await;

    let response = server
        .submit_request()
        .await
        .upload_file(Uuid::new_v4(), b"<html>")
        .await;

    response.assert_problem(415, "unsupported_media_type");
}

#[tokio::test]
async fn ended_request_takes_no_upload() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    request.close().await;

    request
        .upload_file(Uuid::new_v4(), PDF_CONTENT)
        .await
        .assert_problem(409, "request_ended");
}

#[tokio::test]
async fn reply_takes_ten_files() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let mut attachments = Vec::new();
    for id in (1..=11).map(Uuid::from_u128) {
        request.upload_file(id, PDF_CONTENT).await;
        attachments.push(json!({"id": id, "fileName": "Справка.pdf"}));
    }

    let refused = request
        .post_reply(json!({"attachments": attachments}))
        .await;
    let accepted = request
        .post_reply(json!({"attachments": attachments[..10]}))
        .await;

    assert_eq!(
        refused.json()["fieldErrors"],
        json!({"attachments": "too_many"})
    );
    assert_eq!(accepted.status, 201);
}

#[tokio::test]
async fn request_takes_100_files() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    insert_attachments(&server, 99, 1).await;

    let last = request.upload_file(Uuid::new_v4(), PDF_CONTENT).await;
    let refused = request.upload_file(Uuid::new_v4(), PDF_CONTENT).await;

    assert_eq!(last.status, 204);
    assert_eq!(
        refused.json()["fieldErrors"],
        json!({"attachments": "too_many"})
    );
}

#[tokio::test]
async fn request_takes_200_mebibytes() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    insert_attachments(&server, 20, TEN_MEBIBYTES - 1).await;

    let refused = request.upload_file(Uuid::new_v4(), &create_pdf(21)).await;
    let last = request.upload_file(Uuid::new_v4(), &create_pdf(20)).await;

    assert_eq!(
        refused.json()["fieldErrors"],
        json!({"attachments": "too_many"})
    );
    assert_eq!(last.status, 204);
}
