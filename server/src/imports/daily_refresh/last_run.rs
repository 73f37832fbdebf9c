//! The record of the last run.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use crate::imports::{Outcome, Report};

pub struct LastRun {
    pub started_at: DateTime<Utc>,
    /// The cause in the specialists' words, or `None` after a successful run.
    pub failure: Option<String>,
    pub added_count: i64,
    pub changed_count: i64,
    pub withdrawn_count: i64,
    pub skipped_count: i64,
    pub unchanged_count: i64,
    pub last_succeeded_at: Option<DateTime<Utc>>,
}

pub async fn fetch_last_run(executor: impl PgExecutor<'_>) -> sqlx::Result<Option<LastRun>> {
    sqlx::query_as!(
        LastRun,
        "SELECT started_at, failure, added_count, changed_count, withdrawn_count, skipped_count,
            unchanged_count, last_succeeded_at
        FROM daily_refresh_run"
    )
    .fetch_optional(executor)
    .await
}

pub async fn save_last_run(
    executor: impl PgExecutor<'_>,
    started_at: DateTime<Utc>,
    report: &Report,
    failure: Option<&str>,
) -> sqlx::Result<()> {
    let get_count = |outcome| report.get_count(outcome) as i64;
    sqlx::query!(
        "INSERT INTO daily_refresh_run AS stored (
            started_at, failure, added_count, changed_count, withdrawn_count, skipped_count,
            unchanged_count, last_succeeded_at
        )
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
        ON CONFLICT (is_singleton) DO UPDATE SET
            started_at = $1, failure = $2, added_count = $3, changed_count = $4,
            withdrawn_count = $5, skipped_count = $6, unchanged_count = $7,
            last_succeeded_at = coalesce($8, stored.last_succeeded_at)",
        started_at,
        failure,
        get_count(Outcome::Added),
        get_count(Outcome::Changed),
        get_count(Outcome::Withdrawn),
        get_count(Outcome::Skipped),
        get_count(Outcome::Unchanged),
        failure.is_none().then_some(started_at),
    )
    .execute(executor)
    .await?;
    Ok(())
}
