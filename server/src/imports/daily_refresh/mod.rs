//! The daily import of bank offers and scheme parameters from `OFFERS_SOURCE_URL`.

mod last_run;
mod source;
mod sync;

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler};
use url::Url;

use super::Report;
use crate::calendar::to_moscow_date;
use crate::error::Result;
use crate::mail::{self, Mail};
use crate::state::AppState;

pub use last_run::{LastRun, fetch_last_run};

/// Five minutes past every hour. The first check of a Moscow day runs the refresh; the later ones
/// make up for it if the database was unavailable.
const CHECK_SCHEDULE: &str = "0 5 * * * *";

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Trigger {
    /// Runs unless a run has started on today's Moscow date.
    Schedule,
    Specialist,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum RefreshOutcome {
    Succeeded,
    Failed,
    NotDue,
    AlreadyRunning,
}

/// Starts the schedule and makes up for a missed run. Does nothing without `OFFERS_SOURCE_URL`.
pub async fn start_scheduler(state: &AppState) -> anyhow::Result<()> {
    let Some(source_url) = state.settings.offers_source_url.clone() else {
        return Ok(());
    };
    spawn_refresh(state, &source_url);

    let job_state = state.clone();
    let job = Job::new(CHECK_SCHEDULE, move |_, _| {
        spawn_refresh(&job_state, &source_url)
    })?;
    let mut scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;

    let shutdown = state.shutdown.clone();
    state.tasks.spawn(async move {
        shutdown.cancelled().await;
        if let Err(error) = scheduler.shutdown().await {
            tracing::warn!(%error, "cannot stop the daily refresh scheduler");
        }
    });
    Ok(())
}

fn spawn_refresh(state: &AppState, source_url: &Url) {
    let (pool, source_url) = (state.pool.clone(), source_url.clone());
    state.spawn_until_shutdown(async move {
        if let Err(error) = run_refresh(&pool, &source_url, Trigger::Schedule, Utc::now()).await {
            tracing::error!(%error, "cannot run the daily refresh");
        }
    });
}

/// The data, the record of the run and the mail about a failure commit together.
pub async fn run_refresh(
    pool: &PgPool,
    source_url: &Url,
    trigger: Trigger,
    now: DateTime<Utc>,
) -> Result<RefreshOutcome> {
    let mut transaction = pool.begin().await?;
    let has_lock = sqlx::query_scalar!(
        r#"SELECT pg_try_advisory_xact_lock(hashtext('daily refresh')) AS "has_lock!""#
    )
    .fetch_one(&mut *transaction)
    .await?;
    if !has_lock {
        return Ok(RefreshOutcome::AlreadyRunning);
    }
    let last_run = fetch_last_run(&mut *transaction).await?;
    let has_run_today =
        last_run.is_some_and(|run| to_moscow_date(run.started_at) == to_moscow_date(now));
    if trigger == Trigger::Schedule && has_run_today {
        transaction.rollback().await?;
        return Ok(RefreshOutcome::NotDue);
    }

    let (report, failure) = match source::download_source(source_url).await {
        Ok(source) => (sync::save_source(&mut transaction, source).await?, None),
        Err(error) => {
            tracing::warn!(%error, "cannot read OFFERS_SOURCE_URL");
            let failure = error.describe_for_specialists();
            mail::enqueue_mail(&mut *transaction, &create_failure_mail(&failure)).await?;
            (Report::default(), Some(failure))
        }
    };
    last_run::save_last_run(&mut *transaction, now, &report, failure.as_deref()).await?;
    transaction.commit().await?;
    Ok(failure.map_or(RefreshOutcome::Succeeded, |_| RefreshOutcome::Failed))
}

fn create_failure_mail(failure: &str) -> Mail {
    Mail {
        subject: "Не удалось обновить предложения банков".to_owned(),
        body: format!(
            "{failure}\n\nПриложение показывает прежние данные. Следующая попытка — завтра."
        ),
        link_path: "/back-office/imports".to_owned(),
    }
}
