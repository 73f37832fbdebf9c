//! Validating and saving lookup records.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;

use super::{LookupKind, LookupState, get_match_key, parse_lookup_number};
use crate::error::Result;
use crate::records::{BATCH_SIZE, SaveCounts};
use crate::validation::{FieldErrorCode, FieldErrors, Valid, Validate};

#[derive(Clone, Debug, PartialEq, Deserialize)]
#[serde(deny_unknown_fields, rename_all = "camelCase")]
pub struct LookupInput {
    pub kind: LookupKind,
    pub number: String,
    pub state: LookupState,
    /// Visible to anyone who knows the number.
    pub note: Option<String>,
    /// `None` means the time at which the record is added or changed.
    pub updated_at: Option<DateTime<Utc>>,
}

impl Validate for LookupInput {
    fn check_fields(&mut self, errors: &mut FieldErrors) {
        match parse_lookup_number(self.kind, &self.number) {
            Ok(number) if number.contains(char::is_alphanumeric) => self.number = number,
            Ok(_) => errors.add("number", FieldErrorCode::InvalidFormat),
            Err(code) => errors.add("number", code),
        }
        if !self.kind.get_states().contains(&self.state) {
            errors.add("state", FieldErrorCode::OutOfRange);
        }
        errors.check_optional_text("note", &mut self.note, 500);
        errors.check_year("updatedAt", self.updated_at);
    }
}

/// Adds or replaces `lookups`, no two of which may have the same kind and match key.
pub async fn save_lookups(
    connection: &mut PgConnection,
    lookups: &[Valid<LookupInput>],
) -> Result<SaveCounts> {
    let mut counts = SaveCounts::default();
    for batch in lookups.chunks(BATCH_SIZE) {
        counts.add_batch(batch.len(), &upsert_batch(connection, batch).await?);
    }
    Ok(counts)
}

/// Returns, for each row that it wrote, whether the row is new.
async fn upsert_batch(
    connection: &mut PgConnection,
    batch: &[Valid<LookupInput>],
) -> sqlx::Result<Vec<bool>> {
    sqlx::query_scalar!(
        r#"INSERT INTO lookups (kind, match_key, number, state, note, updated_at)
        SELECT kind, match_key, input.number, input.state, input.note,
            coalesce(input.updated_at, now())
        FROM unnest(
            $1::lookup_kind[], $2::text[], $3::text[], $4::lookup_state[], $5::text[],
            $6::timestamptz[]
        ) AS input (kind, match_key, number, state, note, updated_at)
        LEFT JOIN LATERAL (
            SELECT number, state, note, updated_at FROM lookups
            WHERE kind = input.kind AND match_key = input.match_key LIMIT 1
        ) AS stored ON true
        WHERE (stored.number, stored.state, stored.note, stored.updated_at) IS DISTINCT FROM
            (input.number, input.state, input.note, coalesce(input.updated_at, stored.updated_at))
        ON CONFLICT (kind, match_key) DO UPDATE SET
            number = excluded.number, state = excluded.state, note = excluded.note,
            updated_at = excluded.updated_at
        RETURNING xmax = 0 AS "is_inserted!""#,
        collect_column(batch, |lookup| lookup.kind) as _,
        collect_column(batch, |lookup| get_match_key(&lookup.number)) as _,
        collect_column(batch, |lookup| lookup.number.as_str()) as _,
        collect_column(batch, |lookup| lookup.state) as _,
        collect_column(batch, |lookup| lookup.note.as_deref()) as _,
        collect_column(batch, |lookup| lookup.updated_at) as _,
    )
    .fetch_all(connection)
    .await
}

fn collect_column<'a, T>(
    batch: &'a [Valid<LookupInput>],
    get_value: impl Fn(&'a Valid<LookupInput>) -> T,
) -> Vec<T> {
    batch.iter().map(get_value).collect()
}
