use military_mortgage_server::help_requests::attachments::{delete_next_file, expire_files};
use serde_json::json;
use uuid::Uuid;

use crate::support::{PDF_CONTENT, TestServer, count_rows, wait_until};

async fn count_files_after_deletions(server: &TestServer) -> usize {
    wait_until(async || count_rows(&server.state.pool, "attachment_file_deletions").await == 0)
        .await;
    server.get_attachment_store().count_files()
}

#[tokio::test]
async fn deleting_a_request_deletes_its_files_and_uploads() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    request.send_file().await;
    request.upload_file(Uuid::new_v4(), PDF_CONTENT).await;
    request.close().await;
    assert_eq!(count_files_after_deletions(&server).await, 2);

    request.delete().await;

    assert_eq!(count_files_after_deletions(&server).await, 0);
}

#[tokio::test]
async fn file_deletion_is_retried_after_a_file_store_outage() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    request.send_file().await;
    request.close().await;

    server.get_attachment_store().start_outage();
    assert_eq!(request.delete().await.status, 204);
    delete_next_file(&server.state.pool, &server.state.file_store)
        .await
        .unwrap();
    server.get_attachment_store().end_outage();
    server
        .execute_statement("UPDATE attachment_file_deletions SET due_at = now()")
        .await;

    assert_eq!(count_files_after_deletions(&server).await, 0);
}

#[tokio::test]
async fn file_of_an_upload_whose_row_was_not_stored_is_deleted() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    server
        .execute_statement("ALTER TABLE attachments ADD CHECK (false)")
        .await;
    assert_eq!(
        request
            .upload_file(Uuid::new_v4(), PDF_CONTENT)
            .await
            .status,
        500
    );

    server
        .execute_statement("UPDATE attachment_file_deletions SET due_at = now()")
        .await;

    assert_eq!(count_files_after_deletions(&server).await, 0);
}

#[tokio::test]
async fn only_unreferenced_uploads_older_than_a_day_are_purged() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let (referenced_id, old_id, recent_id) =
        (request.send_file().await, Uuid::new_v4(), Uuid::new_v4());
    request.upload_file(old_id, PDF_CONTENT).await;
    server
        .execute_statement("UPDATE attachments SET uploaded_at = now() - interval '25 hours'")
        .await;
    request.upload_file(recent_id, PDF_CONTENT).await;

    expire_files(&server.state.pool, 180).await.unwrap();

    assert_eq!(count_files_after_deletions(&server).await, 2);
    for (id, expected_status) in [(referenced_id, 200), (old_id, 404), (recent_id, 200)] {
        assert_eq!(request.download_file(id).await.status, expected_status);
    }
}

#[tokio::test]
async fn files_are_kept_within_the_retention_period() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    request.send_file().await;
    request.close().await;
    server
        .execute_statement("UPDATE help_requests SET ended_at = now() - interval '179 days'")
        .await;

    expire_files(&server.state.pool, 180).await.unwrap();

    assert_eq!(count_files_after_deletions(&server).await, 1);
}

#[tokio::test]
async fn expiry_deletes_the_file_and_keeps_its_name_in_the_conversation() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let id = request.send_file().await;
    request.close().await;
    server
        .execute_statement("UPDATE help_requests SET ended_at = now() - interval '181 days'")
        .await;

    expire_files(&server.state.pool, 180).await.unwrap();

    assert_eq!(count_files_after_deletions(&server).await, 0);
    request
        .download_file(id)
        .await
        .assert_problem(404, "not_found");
    assert_eq!(
        request.fetch().await["replies"][0]["attachments"][0]["fileName"],
        "Справка.pdf"
    );
}

#[tokio::test]
async fn ended_request_states_when_its_files_expire() {
    let server = TestServer::start_with(&[("FILE_RETENTION_DAYS", "30")]).await;
    let request = server.submit_request().await;
    request.close().await;
    server
        .execute_statement("UPDATE help_requests SET ended_at = '2027-01-05T09:00:00Z'")
        .await;

    assert_eq!(
        request.fetch().await["filesExpireAt"],
        json!("2027-02-04T09:00:00Z")
    );
}
