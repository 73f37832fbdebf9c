mod bank_offers;
mod command;
pub mod daily_refresh;
mod feeds;
mod lookups;

use military_mortgage_server::imports::{
    CellError, ImportError, ImportFile, ImportKind, Mode, Outcome, Rejection, Report, SkipReason,
    import_file,
};

use crate::support::TestServer;

pub const CIAN_FEED: &str = include_str!("../../fixtures/imports/cian.xml");

async fn run_import(
    server: &TestServer,
    kind: ImportKind,
    bytes: impl Into<Vec<u8>>,
    feed_name: &str,
    mode: Mode,
) -> Result<Report, Rejection> {
    let file = ImportFile {
        kind,
        bytes: bytes.into().into(),
        feed_name: feed_name.to_owned(),
    };
    import_file(&server.state.pool, file, mode)
        .await
        .map_err(|error| match error {
            ImportError::Rejected(rejection) => rejection,
            ImportError::Server(error) => panic!("{error}"),
        })
}

/// Runs a query that selects one text column.
pub async fn fetch_texts(server: &TestServer, query: &'static str) -> Vec<String> {
    sqlx::query_scalar(query)
        .fetch_all(&server.state.pool)
        .await
        .unwrap()
}

fn list_counts(report: &Report) -> Vec<(Outcome, usize)> {
    report
        .sections
        .iter()
        .map(|(outcome, section)| (*outcome, section.count))
        .collect()
}

fn list_skip_reasons(report: &Report) -> Vec<SkipReason> {
    let entries = report.sections[&Outcome::Skipped].entries.iter();
    entries.filter_map(|entry| entry.skip_reason).collect()
}

fn list_row_errors(result: Result<Report, Rejection>) -> Vec<(usize, &'static str, CellError)> {
    let Err(Rejection::InvalidRows(errors)) = result else {
        panic!("expected InvalidRows, got {result:?}");
    };
    let errors = errors.listed.into_iter();
    errors
        .map(|error| (error.row_number, error.column_title, error.cause))
        .collect()
}
