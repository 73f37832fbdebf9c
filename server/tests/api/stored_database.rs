//! A database and a file store that release 1.0.0 wrote open whole. The files under
//! `fixtures/stored/` never change; see the README there.

use std::path::Path;
use std::sync::Arc;

use military_mortgage_server::database::migrate_database;
use serde_json::{Value, json};
use sqlx::migrate::MigrateDatabase;
use sqlx::{AssertSqlSafe, Connection, PgConnection, Postgres};
use tempfile::TempDir;
use uuid::{Uuid, uuid};

use crate::support::{
    TestClient, TestDatabase, TestRequest, TestServer, TestSmtpServer, get_mail_settings,
};

const FIXTURE_DIRECTORY: &str = "tests/fixtures/stored/1.0.0";
const DEVICE_ID: Uuid = uuid!("00000000-0000-4000-8000-0000000000d1");
const ATTACHMENT_PATH: &str = "/help-requests/00000000-0000-4000-8000-000000000001\
                               /attachments/00000000-0000-4000-8000-0000000000a1";

fn read_fixture(file_name: &str) -> String {
    std::fs::read_to_string(Path::new(FIXTURE_DIRECTORY).join(file_name)).unwrap()
}

async fn start_restored_server(settings: &[(&str, &str)]) -> TestServer {
    let database = TestDatabase::reserve();
    Postgres::create_database(&database.url).await.unwrap();
    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    let dump = sqlx::raw_sql(AssertSqlSafe(read_fixture("database.sql")));
    dump.execute(&mut connection).await.unwrap();
    migrate_database(&database.url).await.unwrap();

    let directory = TempDir::new().unwrap();
    copy_directory(
        &Path::new(FIXTURE_DIRECTORY).join("files"),
        &directory.path().join("files"),
    );
    TestServer::start_instance(Arc::new(database), Arc::new(directory), settings).await
}

fn copy_directory(source: &Path, destination: &Path) {
    std::fs::create_dir(destination).unwrap();
    for entry in source.read_dir().unwrap().map(Result::unwrap) {
        let entry_destination = destination.join(entry.file_name());
        if entry.path().is_dir() {
            copy_directory(&entry.path(), &entry_destination);
        } else {
            std::fs::copy(entry.path(), entry_destination).unwrap();
        }
    }
}

/// Accepts fields that `expected` lacks, because a later release may add some.
fn assert_json_includes(actual: &Value, expected: &Value, location: &str) {
    match (actual, expected) {
        (Value::Object(_), Value::Object(fields)) => {
            for (name, value) in fields {
                assert_json_includes(&actual[name], value, &format!("{location}.{name}"));
            }
        }
        (Value::Array(actual), Value::Array(expected)) if actual.len() == expected.len() => {
            for (index, value) in expected.iter().enumerate() {
                assert_json_includes(&actual[index], value, &format!("{location}[{index}]"));
            }
        }
        _ => assert_eq!(actual, expected, "{location}"),
    }
}

#[test]
fn dump_has_rows_in_every_table() {
    let dump = read_fixture("database.sql");
    let tables = dump.split("\nCREATE TABLE ").skip(1);

    let empty_tables: Vec<&str> = tables
        .map(|definition| definition.split_once(' ').unwrap().0)
        .filter(|table| !dump.contains(&format!("\nINSERT INTO {table} ")))
        .collect();

    assert_eq!(empty_tables, [""; 0]);
}

#[tokio::test]
async fn api_serves_every_stored_value() {
    let server = start_restored_server(&[]).await;
    let device = TestClient::new(&server.url, Some(DEVICE_ID));

    let responses: Value = serde_json::from_str(&read_fixture("responses.json")).unwrap();
    for (path, expected) in responses.as_object().unwrap() {
        assert_json_includes(&device.get(path).await.json(), expected, path);
    }
}

#[tokio::test]
async fn stored_attachment_downloads() {
    let server = start_restored_server(&[]).await;
    let device = TestClient::new(&server.url, Some(DEVICE_ID));

    let response = device.get(ATTACHMENT_PATH).await;

    assert_eq!(response.text(), "%PDF-1.7\nstored attachment\n");
}

#[tokio::test]
async fn stored_photo_has_both_renditions() {
    let server = start_restored_server(&[]).await;
    let client = server.create_client();
    let property = client.get("/properties/park").await.json();
    let photo_path = property["photos"][0].as_str().unwrap();

    for path in [photo_path, &format!("{photo_path}/card")] {
        assert_eq!(client.get(path).await.header("content-type"), "image/jpeg");
    }
}

#[tokio::test]
async fn stored_specialist_sees_every_record_in_the_back_office() {
    let server = start_restored_server(&[]).await;
    let specialist = server.create_client();

    specialist.sign_in("sokolova", "пароль выпуска 1.0.0").await;

    for (path, expected_text) in [
        ("requests?state=all", "Алексей Петров"),
        ("requests/1001", "Пришлите справку о выслуге."),
        ("requests/1001", "Справка.pdf"),
        ("requests/1002", "Закрыто"),
        ("requests/1003", "Ирина Соколова"),
        ("properties", "Яблоневый сад"),
        ("properties?status=withdrawn", "Старая пристань"),
        ("properties/park/edit", "Двор без машин."),
        ("offers/redut/edit", "Редут Банк"),
        ("scheme-params", "2026"),
        ("news", "Черновик статьи"),
        ("news/steps/edit", "Подайте его командиру."),
        ("lookups", "0000 1111 2222 3333 4444"),
        ("lookups/agreement/2611-00012345/edit", "Ждём оплату."),
        ("regions/RU-KDA/edit", "Краснодарский край"),
        ("association", "help@association.example"),
        ("imports", "Ока Девелопмент"),
    ] {
        let page = specialist.get_page(&format!("/back-office/{path}")).await;
        assert!(page.contains(expected_text), "{path} lacks {expected_text}");
    }
}

#[tokio::test]
async fn request_numbers_continue_after_the_stored_ones() {
    let server = start_restored_server(&[]).await;

    let request = TestRequest::submit(server.create_device(), json!({})).await;

    assert_eq!(request.page_path, "/back-office/requests/1004");
}

#[tokio::test]
async fn stored_mail_is_sent() {
    let smtp = TestSmtpServer::start().await;
    let server = start_restored_server(&get_mail_settings(&smtp.url)).await;

    let subjects = smtp.collect_subjects(&server.state.pool).await;

    assert!(subjects.contains(&"Новое обращение № 1001".to_owned()));
}
