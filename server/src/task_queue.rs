//! The polling loop shared by the workers whose queue is a database table.

use std::fmt::Display;
use std::time::Duration;

use tokio::time::sleep;
use tokio_util::sync::CancellationToken;

const POLL_INTERVAL: Duration = Duration::from_secs(1);

/// The result of one attempt to run a queued task.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum TaskOutcome {
    Completed,
    /// The task failed and stays queued for a later attempt.
    Rescheduled,
    NoTaskDue,
}

/// Calls `run_next_task` until `shutdown` is cancelled. A task that has started is finished first.
pub async fn poll_queue<Task, Error>(
    queue_name: &'static str,
    shutdown: &CancellationToken,
    run_next_task: impl Fn() -> Task,
) where
    Task: Future<Output = Result<TaskOutcome, Error>>,
    Error: Display,
{
    while !shutdown.is_cancelled() {
        match run_next_task().await {
            Ok(TaskOutcome::Completed) => continue,
            Ok(TaskOutcome::Rescheduled | TaskOutcome::NoTaskDue) => {}
            Err(error) => tracing::warn!(queue_name, %error, "cannot poll the queue"),
        }
        shutdown.run_until_cancelled(sleep(POLL_INTERVAL)).await;
    }
}
