use std::fs;

use super::{CIAN_FEED, fetch_texts};
use crate::support::TestServer;

async fn start_with_file(contents: &str) -> TestServer {
    let server = TestServer::start().await;
    fs::write(server.directory.path().join("input"), contents).unwrap();
    server
}

#[tokio::test]
async fn feed_dry_run_prints_each_name_and_lowest_price() {
    let server = start_with_file(CIAN_FEED).await;

    let output = server
        .run_binary(&["import", "feed", "--dry-run", "input"])
        .await;

    let expected = [
        "Feed name: Сосновый берег",
        "Added: 2",
        "  Сосновый берег: 2 flats from 4800000 RUB",
        "  Речной квартал: 1 flat from 9300000 RUB",
        "dry run: nothing was saved",
    ];
    assert_eq!(output.stdout.lines().collect::<Vec<_>>(), expected);
}

#[tokio::test]
async fn feed_is_saved_under_the_given_name() {
    let server = start_with_file(CIAN_FEED).await;

    server
        .run_binary(&["import", "feed", "--name", "Подольск", "input"])
        .await;

    assert_eq!(
        fetch_texts(&server, "SELECT DISTINCT feed_name FROM properties").await,
        ["Подольск"]
    );
}

#[tokio::test]
async fn invalid_cell_fails_with_its_row_column_and_cause() {
    let server = start_with_file("Документ;Номер;Статус\nСправка;123456;получен").await;

    let output = server.run_binary(&["import", "lookups", "input"]).await;

    let expected =
        "row 2, column Документ, value \"Справка\": expected one of: Свидетельство, Договор";
    assert!(
        !output.is_success && output.stderr.contains(expected),
        "{output:?}"
    );
}

#[tokio::test]
async fn file_over_the_size_limit_is_refused() {
    let server = TestServer::start().await;
    let file = fs::File::create(server.directory.path().join("input")).unwrap();
    file.set_len(100 * 1024 * 1024 + 1).unwrap();

    let output = server.run_binary(&["import", "offers", "input"]).await;

    assert!(
        output.stderr.contains("the file exceeds 100 MB"),
        "{output:?}"
    );
}
