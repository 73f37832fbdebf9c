use chrono::{TimeDelta, Utc};
use futures_util::StreamExt;
use military_mortgage_server::back_office::imports::delete_expired_uploads;
use military_mortgage_server::imports::daily_refresh::fetch_last_run;
use reqwest::multipart::{Form, Part};

use crate::imports::daily_refresh::TestSource;
use crate::imports::{CIAN_FEED, fetch_texts};
use crate::support::{TestClient, TestResponse, TestServer, wait_until};

const LOOKUPS: &str = "Документ;Номер;Статус\nДоговор;2611-001;подписан";

async fn upload_file(specialist: &TestClient, kind: &str, contents: &str) -> TestResponse {
    let file = Part::text(contents.to_owned()).file_name("выгрузка");
    let form = Form::new().part("file", file).text("feedName", "Подольск");
    specialist
        .post_multipart(&format!("/back-office/imports?kind={kind}"), form)
        .await
}

/// Returns the upload's URL in the preview's `action` or `formaction` attribute.
fn find_upload_url(preview: &TestResponse, attribute: &str) -> String {
    let prefix = "/back-office/imports/uploads/";
    let (_, rest) = preview
        .text()
        .split_once(&format!(" {attribute}=\"{prefix}"))
        .unwrap();
    format!("{prefix}{}", rest.split_once('"').unwrap().0)
}

async fn count_uploads(server: &TestServer) -> usize {
    server.state.file_store.list(None).count().await
}

async fn list_lookup_numbers(server: &TestServer) -> Vec<String> {
    fetch_texts(server, "SELECT number FROM lookups").await
}

#[tokio::test]
async fn preview_shows_the_records_and_saves_none() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let preview = upload_file(&specialist, "lookups", LOOKUPS).await;

    assert!(preview.text().contains("Договор подписан"));
    assert!(list_lookup_numbers(&server).await.is_empty());
}

#[tokio::test]
async fn preview_escapes_text_from_the_file() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let feed = CIAN_FEED.replace("Речной квартал", "<![CDATA[<i>Река</i>]]>");

    let preview = upload_file(&specialist, "feed", &feed).await;

    assert!(preview.text().contains("&#60;i&#62;Река"));
}

#[tokio::test]
async fn another_instance_applies_the_upload_and_deletes_it() {
    let server = TestServer::start().await;
    let preview = upload_file(&*server.sign_in_specialist().await, "feed", CIAN_FEED).await;
    let second_instance = server.start_second_instance(&[]).await;
    let specialist = second_instance.sign_in_specialist().await;

    specialist
        .post_form(
            &find_upload_url(&preview, "action"),
            &[("feedName", "Подольск")],
        )
        .await;

    assert_eq!(
        fetch_texts(&server, "SELECT feed_name FROM properties").await,
        ["Подольск", "Подольск"]
    );
    assert_eq!(count_uploads(&server).await, 0);
}

#[tokio::test]
async fn cancelled_upload_cannot_be_applied() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let preview = upload_file(&specialist, "lookups", LOOKUPS).await;
    specialist
        .post_form(&find_upload_url(&preview, "formaction"), &[])
        .await;

    let response = specialist
        .post_form(&find_upload_url(&preview, "action"), &[])
        .await;

    assert!(
        specialist
            .follow_redirect(&response)
            .await
            .contains("уже применён, отменён или устарел")
    );
    assert!(list_lookup_numbers(&server).await.is_empty());
}

#[tokio::test]
async fn refused_spreadsheet_shows_the_row_and_the_cause() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let response = upload_file(
        &specialist,
        "lookups",
        &LOOKUPS.replace("2611-001", "1,2E+19"),
    )
    .await;

    assert_eq!(response.status, 422);
    assert!(response.text().contains("Строка 2"));
    assert!(response.text().contains("Excel округлил номер"));
}

#[tokio::test]
async fn refused_feed_keeps_the_typed_name() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let response = upload_file(&specialist, "feed", "<feed/>").await;

    assert!(response.text().contains(r#"value="Подольск""#));
}

#[tokio::test]
async fn cleanup_deletes_only_uploads_older_than_a_day() {
    let server = TestServer::start().await;
    upload_file(&*server.sign_in_specialist().await, "lookups", LOOKUPS).await;

    for (offset_hours, expected_count) in [(23, 1), (25, 0)] {
        let now = Utc::now() + TimeDelta::hours(offset_hours);
        delete_expired_uploads(&server.state.file_store, now)
            .await
            .unwrap();

        assert_eq!(count_uploads(&server).await, expected_count);
    }
}

#[tokio::test]
async fn filled_in_template_is_accepted() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let template = specialist
        .get_page("/back-office/imports/template?kind=offers&format=csv")
        .await;
    let contents = template + "Маяк;Семейная;6,5;4200000;20;300;01.01.2026;";

    let preview = upload_file(&specialist, "offers", &contents).await;

    assert!(preview.text().contains("6,5%"));
}

#[tokio::test]
async fn specialist_reruns_the_daily_refresh_and_sees_its_result() {
    let source = TestSource::start().await;
    let server = TestServer::start_with(&[("OFFERS_SOURCE_URL", source.url.as_str())]).await;
    wait_until(async || fetch_last_run(&server.state.pool).await.unwrap().is_some()).await;
    let specialist = server.sign_in_specialist().await;

    let response = specialist
        .post_form("/back-office/imports/daily-refresh", &[])
        .await;

    assert!(
        specialist
            .follow_redirect(&response)
            .await
            .contains("Без изменений: 3")
    );
}
