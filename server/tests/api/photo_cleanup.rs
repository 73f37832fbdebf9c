use military_mortgage_server::files::{delete_unused_photos, store_photo};
use serde_json::json;

use crate::support::TestServer;
use crate::support::fixtures::{create_news_item, create_png, create_property};

/// Stores `a.png` as an editor's upload does, and returns its ID.
async fn upload_photo(server: &TestServer) -> String {
    let image = create_png(30, 20);
    server.write_file("a.png", &image);
    store_photo(&server.state.pool, &server.state.file_store, image.into())
        .await
        .unwrap()
}

async fn save_property(server: &TestServer, id: &str, photos: &[&str]) {
    let property = create_property(json!({ "id": id, "photos": photos }));
    server
        .import_content(json!({ "properties": [property] }))
        .await;
}

async fn save_article(server: &TestServer) {
    let item = create_news_item(json!({ "imageUrl": "a.png" }));
    server.import_content(json!({ "news": [item] })).await;
}

async fn run_cleanup_after_days(server: &TestServer, day_count: i32) {
    sqlx::query("UPDATE photo_deletions SET due_at = due_at - make_interval(days => $1)")
        .bind(day_count)
        .execute(&server.state.pool)
        .await
        .unwrap();
    delete_unused_photos(&server.state.pool, &server.state.file_store)
        .await
        .unwrap();
}

async fn fetch_rendition_statuses(server: &TestServer, photo_id: &str) -> [u16; 2] {
    let client = server.create_client();
    [
        client.get(&format!("/photos/{photo_id}")).await.status,
        client.get(&format!("/photos/{photo_id}/card")).await.status,
    ]
}

#[tokio::test]
async fn deletes_an_upload_that_no_record_references_after_a_week() {
    let server = TestServer::start().await;
    let id = upload_photo(&server).await;

    run_cleanup_after_days(&server, 8).await;

    assert_eq!(fetch_rendition_statuses(&server, &id).await, [404, 404]);
}

#[tokio::test]
async fn a_repeated_upload_postpones_the_deletion() {
    let server = TestServer::start().await;
    upload_photo(&server).await;
    run_cleanup_after_days(&server, 6).await;

    let id = upload_photo(&server).await;
    run_cleanup_after_days(&server, 6).await;

    assert_eq!(fetch_rendition_statuses(&server, &id).await, [200, 200]);
}

#[tokio::test]
async fn deletes_a_photo_that_was_removed_from_a_property() {
    let server = TestServer::start().await;
    let id = upload_photo(&server).await;
    save_property(&server, "a", &["a.png"]).await;
    run_cleanup_after_days(&server, 8).await;

    save_property(&server, "a", &[]).await;
    run_cleanup_after_days(&server, 8).await;

    assert_eq!(fetch_rendition_statuses(&server, &id).await, [404, 404]);
}

#[tokio::test]
async fn keeps_a_removed_photo_that_another_property_references() {
    let server = TestServer::start().await;
    let id = upload_photo(&server).await;
    save_property(&server, "a", &["a.png"]).await;
    save_property(&server, "b", &["a.png"]).await;

    save_property(&server, "a", &[]).await;
    run_cleanup_after_days(&server, 8).await;

    assert_eq!(fetch_rendition_statuses(&server, &id).await, [200, 200]);
}

#[tokio::test]
async fn keeps_the_photo_of_an_article() {
    let server = TestServer::start().await;
    let id = upload_photo(&server).await;
    save_article(&server).await;

    run_cleanup_after_days(&server, 8).await;

    assert_eq!(fetch_rendition_statuses(&server, &id).await, [200, 200]);
}

#[tokio::test]
async fn deletes_the_photo_of_a_deleted_article() {
    let server = TestServer::start().await;
    let id = upload_photo(&server).await;
    save_article(&server).await;
    run_cleanup_after_days(&server, 8).await;
    let specialist = server.sign_in_specialist().await;

    specialist
        .post_form("/back-office/news/steps/delete", &[])
        .await;
    run_cleanup_after_days(&server, 8).await;

    assert_eq!(fetch_rendition_statuses(&server, &id).await, [404, 404]);
}
