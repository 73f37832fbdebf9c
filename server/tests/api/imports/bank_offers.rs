use military_mortgage_server::imports::Outcome::{Added, Changed, Unchanged};
use military_mortgage_server::imports::{
    CellError, ImportKind, Mode, Rejection, Report, SkipReason,
};
use military_mortgage_server::validation::FieldErrorCode;

use super::{fetch_texts, list_counts, list_row_errors, list_skip_reasons, run_import};
use crate::support::TestServer;

const HEADER: &str = "Банк;Программа;Ставка;Сумма;Взнос;Срок;Действует с;Действует по";
const JANUARY_ROW: &str = "Маяк;Стандартная;17,9%;2 200 000 ₽;20,1;300;01.01.2026;";
const FEBRUARY_ROW: &str = "Маяк;Стандартная;19;2200000;20,1;300;01.02.2026;";

async fn import_rows(server: &TestServer, rows: &[&str]) -> Result<Report, Rejection> {
    let text = format!("{HEADER}\n{}", rows.join("\n"));
    run_import(server, ImportKind::Offers, text, "", Mode::Apply).await
}

async fn list_offers(server: &TestServer) -> Vec<String> {
    let query = "SELECT concat_ws(' ', bank_name, rate_pct, valid_from, valid_to)
                 FROM bank_offers ORDER BY rate_pct";
    fetch_texts(server, query).await
}

async fn start_with_january_offer() -> TestServer {
    let server = TestServer::start().await;
    import_rows(&server, &[JANUARY_ROW]).await.unwrap();
    server
}

#[tokio::test]
async fn saves_every_term_of_a_row() {
    let server = start_with_january_offer().await;

    let query =
        "SELECT concat_ws(' ', program, rate_pct, max_loan_rub, min_down_pct, max_term_months)
                 FROM bank_offers";
    assert_eq!(
        fetch_texts(&server, query).await,
        ["standard 17.9 2200000 20.1 300"]
    );
}

#[tokio::test]
async fn preview_saves_nothing() {
    let server = start_with_january_offer().await;
    let text = format!("{HEADER}\n{FEBRUARY_ROW}");

    let report = run_import(&server, ImportKind::Offers, text, "", Mode::Preview).await;

    assert_eq!(list_counts(&report.unwrap()), [(Added, 1), (Changed, 1)]);
    assert_eq!(list_offers(&server).await, ["Маяк 17.9 2026-01-01"]);
}

#[tokio::test]
async fn row_with_the_same_start_date_replaces_the_offer() {
    let server = start_with_january_offer().await;

    import_rows(
        &server,
        &["«МАЯК»;стандартная;18,5;2200000;30;300;01.01.2026;—"],
    )
    .await
    .unwrap();

    assert_eq!(list_offers(&server).await, ["«МАЯК» 18.5 2026-01-01"]);
}

#[tokio::test]
async fn row_with_a_later_start_date_ends_the_previous_offer() {
    let server = start_with_january_offer().await;

    import_rows(&server, &[FEBRUARY_ROW]).await.unwrap();

    assert_eq!(
        list_offers(&server).await,
        ["Маяк 17.9 2026-01-01 2026-01-31", "Маяк 19 2026-02-01"]
    );
}

#[tokio::test]
async fn row_of_another_program_leaves_the_offer() {
    let server = start_with_january_offer().await;

    import_rows(&server, &["Маяк;Семейная;6;4200000;20,1;300;01.02.2026"])
        .await
        .unwrap();

    assert_eq!(
        list_offers(&server).await,
        ["Маяк 6 2026-02-01", "Маяк 17.9 2026-01-01"]
    );
}

#[tokio::test]
async fn repeated_import_of_down_payment_tiers_changes_nothing() {
    let server = start_with_january_offer().await;
    let rows = [
        FEBRUARY_ROW,
        "Маяк;Стандартная;18;2200000;50;300;01.02.2026",
    ];
    import_rows(&server, &rows).await.unwrap();

    let report = import_rows(&server, &rows).await.unwrap();

    assert_eq!(list_counts(&report), [(Unchanged, 2)]);
}

#[tokio::test]
async fn simultaneous_imports_add_an_offer_once() {
    let server = TestServer::start().await;

    tokio::try_join!(
        import_rows(&server, &[JANUARY_ROW]),
        import_rows(&server, &[JANUARY_ROW])
    )
    .unwrap();

    assert_eq!(list_offers(&server).await.len(), 1);
}

#[tokio::test]
async fn skips_an_identical_row() {
    let server = TestServer::start().await;

    let report = import_rows(&server, &[JANUARY_ROW, JANUARY_ROW])
        .await
        .unwrap();

    assert_eq!(list_skip_reasons(&report), [SkipReason::RepeatedRow]);
}

#[tokio::test]
async fn refuses_two_rates_for_one_offer() {
    let server = TestServer::start().await;

    let result = import_rows(&server, &[JANUARY_ROW, &JANUARY_ROW.replace("17,9", "18")]).await;

    let expected_cause = CellError::ConflictingRow {
        other_row_number: 2,
    };
    assert_eq!(list_row_errors(result), [(3, "Банк", expected_cause)]);
}

#[tokio::test]
async fn names_the_column_that_fails_validation() {
    let server = TestServer::start().await;

    let result = import_rows(&server, &[&format!("{JANUARY_ROW}31.12.2025")]).await;

    assert_eq!(
        list_row_errors(result),
        [(2, "Действует по", FieldErrorCode::OutOfRange.into())]
    );
}
