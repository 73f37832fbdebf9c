use military_mortgage_server::imports::Outcome::{Added, Changed, Unchanged};
use military_mortgage_server::imports::{
    CellError, ImportKind, Mode, Rejection, Report, SkipReason,
};
use military_mortgage_server::validation::FieldErrorCode;
use rust_xlsxwriter::{IntoExcelData, Workbook};

use super::{fetch_texts, list_counts, list_row_errors, list_skip_reasons, run_import};
use crate::support::TestServer;

const HEADER: &str = "Документ;Номер;Статус;Дата статуса;Примечание";

async fn import_bytes(server: &TestServer, bytes: impl Into<Vec<u8>>) -> Result<Report, Rejection> {
    run_import(server, ImportKind::Lookups, bytes, "", Mode::Apply).await
}

async fn import_rows(server: &TestServer, rows: &[&str]) -> Result<Report, Rejection> {
    import_bytes(server, format!("{HEADER}\n{}", rows.join("\n"))).await
}

async fn list_lookups(server: &TestServer) -> Vec<String> {
    fetch_texts(
        server,
        "SELECT concat_ws(' ', number, state, note) FROM lookups ORDER BY match_key",
    )
    .await
}

async fn start_with_returned_agreement() -> TestServer {
    let server = TestServer::start().await;
    import_rows(
        &server,
        &["Договор;2611-001;возвращён;15.06.2025;Нет подписи"],
    )
    .await
    .unwrap();
    server
}

fn create_workbook(number: impl IntoExcelData) -> Vec<u8> {
    let mut workbook = Workbook::new();
    let sheet = workbook.add_worksheet();
    sheet.write_row(0, 0, HEADER.split(';')).unwrap();
    sheet
        .write_row(1, 0, ["Свидетельство", "", "подписано"])
        .unwrap();
    sheet.write(1, 1, number).unwrap();
    workbook.save_to_buffer().unwrap()
}

#[tokio::test]
async fn status_from_a_windows_1251_file_is_served() {
    let server = TestServer::start().await;
    let text = format!("{HEADER}\r\nДОГОВОР;№ 2611/ 00012345;На проверке;15.06.2025;Ждём банк\r\n");

    import_bytes(&server, encoding_rs::WINDOWS_1251.encode(&text).0)
        .await
        .unwrap();

    let lookup = server
        .create_device()
        .get("/lookups/agreement/261100012345")
        .await
        .json();
    assert_eq!(lookup["state"], "in_review");
    assert_eq!(lookup["updatedAt"], "2025-06-15T09:00:00Z");
    assert_eq!(lookup["note"], "Ждём банк");
}

#[tokio::test]
async fn preview_saves_nothing() {
    let server = start_with_returned_agreement().await;
    let text = format!("{HEADER}\nДоговор;2611-001;подписан\nДоговор;2611-002;получен");

    let report = run_import(&server, ImportKind::Lookups, text, "", Mode::Preview).await;

    assert_eq!(list_counts(&report.unwrap()), [(Added, 1), (Changed, 1)]);
    assert_eq!(
        list_lookups(&server).await,
        ["2611-001 returned Нет подписи"]
    );
}

#[tokio::test]
async fn repeated_import_of_several_batches_changes_nothing() {
    let server = TestServer::start().await;
    let mut text = HEADER.to_owned();
    for number in (1..=10_001).rev() {
        text += &format!("\nДоговор;{number:06};получен\nСвидетельство;{number:06};подписано");
    }
    import_bytes(&server, text.clone()).await.unwrap();

    let report = import_bytes(&server, text).await.unwrap();

    assert_eq!(list_counts(&report), [(Unchanged, 20_002)]);
}

#[tokio::test]
async fn one_invalid_row_refuses_the_whole_file() {
    let server = TestServer::start().await;

    let result = import_rows(
        &server,
        &["Договор;2611-001;получен", "Договор;123;получен"],
    )
    .await;

    assert_eq!(
        list_row_errors(result),
        [(3, "Номер", FieldErrorCode::TooShort.into())]
    );
    assert!(list_lookups(&server).await.is_empty());
}

#[tokio::test]
async fn refuses_a_future_date() {
    let server = TestServer::start().await;

    let result = import_rows(&server, &["Договор;2611-001;получен;15.06.2099"]).await;

    assert_eq!(
        list_row_errors(result),
        [(2, "Дата статуса", CellError::FutureDate)]
    );
}

#[tokio::test]
async fn refuses_each_form_of_a_rounded_number_in_csv() {
    let server = TestServer::start().await;

    for number in ["1,23457E+19", "1.23457E19", "12345678901234500000"] {
        let result = import_rows(&server, &[&format!("Свидетельство;{number};подписано")]).await;

        assert_eq!(
            list_row_errors(result),
            [(2, "Номер", CellError::RoundedNumber)]
        );
    }
}

#[tokio::test]
async fn refuses_a_long_number_in_a_numeric_cell() {
    let server = TestServer::start().await;

    let result = import_bytes(&server, create_workbook(1.234_567_890_123_45e19)).await;

    assert_eq!(
        list_row_errors(result),
        [(2, "Номер", CellError::RoundedNumber)]
    );
}

#[tokio::test]
async fn accepts_a_zero_ended_number_in_a_text_cell() {
    let server = TestServer::start().await;

    import_bytes(&server, create_workbook("12345678901234500000"))
        .await
        .unwrap();

    assert_eq!(list_lookups(&server).await, ["12345678901234500000 signed"]);
}

#[tokio::test]
async fn accepts_a_zero_ended_number_that_chance_explains() {
    let server = TestServer::start().await;
    let rows = (0..2000).map(|index| format!("\nСвидетельство;123456789012345{index:05};получен"));

    let report = import_bytes(&server, HEADER.to_owned() + &rows.collect::<String>()).await;

    assert_eq!(list_counts(&report.unwrap()), [(Added, 2000)]);
}

#[tokio::test]
async fn older_file_does_not_replace_a_newer_status() {
    let server = start_with_returned_agreement().await;

    let report = import_rows(&server, &["Договор;2611-001;получен;01.06.2025"])
        .await
        .unwrap();

    assert_eq!(list_skip_reasons(&report), [SkipReason::NewerStoredStatus]);
    assert_eq!(
        list_lookups(&server).await,
        ["2611-001 returned Нет подписи"]
    );
}

#[tokio::test]
async fn newest_row_of_a_number_counts() {
    let server = TestServer::start().await;
    let rows = [
        "Договор;2611-001;подписан;20.06.2025",
        "Договор;2611001;получен;01.06.2025",
    ];

    let report = import_rows(&server, &rows).await.unwrap();

    assert_eq!(list_skip_reasons(&report), [SkipReason::NewerRow]);
    assert_eq!(list_lookups(&server).await, ["2611-001 signed"]);
}

#[tokio::test]
async fn refuses_different_undated_rows_of_a_number() {
    let server = TestServer::start().await;

    let result = import_rows(
        &server,
        &["Договор;2611-001;подписан", "Договор;2611-001;получен"],
    )
    .await;

    let expected_cause = CellError::ConflictingRow {
        other_row_number: 2,
    };
    assert_eq!(list_row_errors(result), [(3, "Номер", expected_cause)]);
}

#[tokio::test]
async fn file_without_notes_keeps_the_note_of_the_same_state() {
    let server = start_with_returned_agreement().await;

    import_bytes(
        &server,
        "Документ;Номер;Статус;Дата\nДоговор;2611-001;возвращён;20.06.2025",
    )
    .await
    .unwrap();

    assert_eq!(
        list_lookups(&server).await,
        ["2611-001 returned Нет подписи"]
    );
}

#[tokio::test]
async fn file_without_notes_drops_the_note_of_a_past_state() {
    let server = start_with_returned_agreement().await;

    import_bytes(&server, "Документ;Номер;Статус\nДоговор;2611-001;подписан")
        .await
        .unwrap();

    assert_eq!(list_lookups(&server).await, ["2611-001 signed"]);
}
