//! Compares spreadsheet rows with the stored lookups, one batch at a time.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::rows::LookupRow;
use crate::calendar::to_moscow_date;
use crate::error::Result;
use crate::imports::table::Table;
use crate::imports::{Mode, Outcome, Report, SkipReason, Subject};
use crate::lookups::{LookupInput, LookupKind, LookupState, save_lookups};
use crate::records::BATCH_SIZE;
use crate::validation::{Valid, Validate};

struct StoredLookup {
    match_key: String,
    state: LookupState,
    note: Option<String>,
    updated_at: DateTime<Utc>,
}

pub async fn import_lookups(
    connection: &mut PgConnection,
    table: Table<LookupRow>,
    mode: Mode,
) -> Result<Report> {
    let mut report = Report::default();
    let kind_groups = table.records.chunk_by(has_same_kind);
    let batches: Vec<_> = kind_groups
        .flat_map(|rows| rows.chunks(BATCH_SIZE))
        .collect();
    for batch in batches {
        let stored_lookups = fetch_stored_lookups(connection, batch).await?;
        let mut changed_lookups = Vec::new();
        for row in batch {
            let index =
                stored_lookups.binary_search_by_key(&&row.match_key, |stored| &stored.match_key);
            let stored = index.ok().map(|index| &stored_lookups[index]);
            if report_row(&mut report, row, stored) && mode == Mode::Apply {
                changed_lookups.push(merge_lookup(row, stored)?);
            }
        }
        save_lookups(connection, &changed_lookups).await?;
    }
    report.ignored_columns = table.ignored_columns;
    Ok(report)
}

fn has_same_kind(a: &LookupRow, b: &LookupRow) -> bool {
    a.lookup.kind == b.lookup.kind
}

async fn fetch_stored_lookups(
    connection: &mut PgConnection,
    batch: &[LookupRow],
) -> sqlx::Result<Vec<StoredLookup>> {
    let match_keys: Vec<&str> = batch.iter().map(|row| row.match_key.as_str()).collect();
    // LIMIT forces an index probe per key; a table scan per batch would make the import quadratic.
    sqlx::query_as!(
        StoredLookup,
        r#"SELECT match_key, state AS "state: _", note, updated_at
        FROM unnest($2::text[]) AS input (key), LATERAL (
            SELECT * FROM lookups WHERE kind = $1 AND match_key = input.key LIMIT 1
        ) AS stored
        ORDER BY match_key"#,
        batch[0].lookup.kind as LookupKind,
        match_keys as _,
    )
    .fetch_all(connection)
    .await
}

/// Adds the row to `report` and returns whether it has to be saved.
fn report_row(report: &mut Report, row: &LookupRow, stored: Option<&StoredLookup>) -> bool {
    let subject = Subject::Lookup {
        row_number: row.row_number,
        kind: row.lookup.kind,
        number: row.lookup.number.clone(),
        state: row.lookup.state,
        previous_state: stored
            .map(|stored| stored.state)
            .filter(|state| *state != row.lookup.state),
    };
    let outcome = compare_row(row, stored);
    match outcome {
        Ok(outcome) => report.add(outcome, subject),
        Err(reason) => report.add_skipped(reason, subject),
    }
    matches!(outcome, Ok(Outcome::Added | Outcome::Changed))
}

fn compare_row(row: &LookupRow, stored: Option<&StoredLookup>) -> Result<Outcome, SkipReason> {
    if let Some(reason) = row.skip_reason {
        return Err(reason);
    }
    let Some(stored) = stored else {
        return Ok(Outcome::Added);
    };
    let stored_date = to_moscow_date(stored.updated_at);
    let date = row.lookup.updated_at.map_or(stored_date, to_moscow_date);
    let has_same_note = !row.has_note_column || row.lookup.note == stored.note;
    if row.lookup.state == stored.state && has_same_note && date <= stored_date {
        Ok(Outcome::Unchanged)
    } else if date < stored_date {
        Err(SkipReason::NewerStoredStatus)
    } else {
        Ok(Outcome::Changed)
    }
}

/// A note explains a state, so a file without the note column keeps it until the state changes.
fn merge_lookup(row: &LookupRow, stored: Option<&StoredLookup>) -> Result<Valid<LookupInput>> {
    let lookup = row.lookup.clone();
    match stored {
        Some(stored) if !row.has_note_column && stored.state == lookup.state => {
            let note = stored.note.clone();
            Ok(LookupInput {
                note,
                ..lookup.into_inner()
            }
            .validate()?)
        }
        _ => Ok(lookup),
    }
}
