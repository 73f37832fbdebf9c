use serde_json::{Value, json};

use super::html::{EditorForm, select_texts};
use super::photos::upload_photo;
use crate::support::fixtures::create_news_item;
use crate::support::{TestClient, TestResponse, TestServer};

async fn create_item(specialist: &TestClient, fields: &[(&str, &str)]) -> TestResponse {
    let text_fields = [
        ("title", "Заголовок"),
        ("summary", "Анонс"),
        ("body", "Текст"),
    ];
    specialist
        .submit_editor("/back-office/news/new", &[&text_fields, fields].concat())
        .await
}

fn create_dated_fields<'a>(date: &'a str, time: &'a str) -> [(&'a str, &'a str); 3] {
    [
        ("publication.mode", "dated"),
        ("publication.date", date),
        ("publication.time", time),
    ]
}

#[tokio::test]
async fn a_new_item_is_a_draft_by_default() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let response = create_item(&specialist, &[]).await;

    assert_eq!(
        select_texts(&specialist.follow_redirect(&response).await, ".badge"),
        ["Черновик"]
    );
    assert_eq!(specialist.get("/news").await.json(), json!([]));
}

#[tokio::test]
async fn publishes_an_item_with_its_image() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let photo_id = upload_photo(&specialist, 30).await;

    create_item(
        &specialist,
        &[("publication.mode", "now"), ("photos", &photo_id)],
    )
    .await;

    assert_eq!(
        specialist.get("/news").await.json()[0]["imageUrl"],
        format!("/photos/{photo_id}")
    );
}

#[tokio::test]
async fn reads_the_publication_time_as_moscow_time() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    create_item(&specialist, &create_dated_fields("01.03.2024", "1:30")).await;

    assert_eq!(
        specialist.get("/news").await.json()[0]["publishedAt"],
        "2024-02-29T22:30:00Z"
    );
}

#[tokio::test]
async fn a_scheduled_item_is_hidden_until_its_time() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let response = create_item(&specialist, &create_dated_fields("01.03.2099", "09:00")).await;

    assert_eq!(
        select_texts(&specialist.follow_redirect(&response).await, ".badge"),
        ["Запланирована"]
    );
    assert_eq!(specialist.get("/news").await.json(), json!([]));
}

#[tokio::test]
async fn a_dated_publication_requires_a_valid_date_and_time() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let response = create_item(&specialist, &create_dated_fields("", "25:00")).await;

    assert_eq!(
        response.list_form_errors(),
        [
            "publication.date: Заполните это поле",
            "publication.time: Введите время как ЧЧ:ММ"
        ]
    );
}

#[tokio::test]
async fn removes_the_image() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server
        .import_content(json!({ "news": [create_news_item(json!({}))] }))
        .await;
    let photo_id = upload_photo(&specialist, 30).await;
    specialist
        .submit_editor("/back-office/news/steps/edit", &[("photos", &photo_id)])
        .await;
    let form = EditorForm::open(&specialist, "/back-office/news/steps/edit").await;
    assert_eq!(form.get_values("photos"), [&photo_id]);

    form.remove_field("photos").submit(&specialist).await;

    assert_eq!(
        specialist.get("/news/steps").await.json()["imageUrl"],
        Value::Null
    );
}

#[tokio::test]
async fn text_typed_for_a_deleted_item_becomes_a_draft() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server
        .import_content(json!({ "news": [create_news_item(json!({}))] }))
        .await;
    let form = EditorForm::open(&specialist, "/back-office/news/steps/edit").await;
    specialist
        .post_form("/back-office/news/steps/delete", &[])
        .await;

    let response = form
        .fill_in(&[("title", "Девять шагов")])
        .submit(&specialist)
        .await;

    let page = specialist.follow_redirect(&response).await;
    assert_eq!(
        select_texts(&page, ".row-link,.badge"),
        ["Девять шагов", "Черновик"]
    );
}
