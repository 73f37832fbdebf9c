use reqwest::Method;

use crate::support::fixtures::create_png;
use crate::support::{TestClient, TestResponse, TestServer};

async fn post_photo(specialist: &TestClient, file: Vec<u8>) -> TestResponse {
    TestResponse::fetch(
        specialist
            .build_request(Method::POST, "/back-office/photos")
            .body(file),
    )
    .await
}

/// Uploads an image and returns its ID, which differs for each `width`.
pub async fn upload_photo(specialist: &TestClient, width: u32) -> String {
    let response = post_photo(specialist, create_png(width, 20)).await;
    let (_, remainder) = response
        .text()
        .split_once(r#"name="photos" value=""#)
        .unwrap();
    remainder.split_once('"').unwrap().0.to_owned()
}

#[tokio::test]
async fn an_uploaded_photo_is_served() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let photo_id = upload_photo(&specialist, 30).await;

    assert_eq!(
        specialist
            .get(&format!("/photos/{photo_id}/card"))
            .await
            .header("content-type"),
        "image/jpeg"
    );
}

#[tokio::test]
async fn accepts_a_file_of_20_megabytes() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let mut file = create_png(30, 20);
    file.resize(20 * 1024 * 1024, 0);

    assert_eq!(post_photo(&specialist, file).await.status, 200);
}

#[tokio::test]
async fn refuses_a_file_that_is_not_an_image() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    assert_eq!(
        post_photo(&specialist, b"<svg/>".to_vec()).await.status,
        415
    );
}
