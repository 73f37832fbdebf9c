//! The polling loop shared by the workers whose queue is a database table.

use std::time::Duration;

use tokio::time::{sleep, timeout};
use tokio_util::sync::CancellationToken;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
/// A query on a connection that was dropped without a TCP reset would block the worker forever.
const TASK_TIMEOUT: Duration = Duration::from_secs(60);

/// The result of one attempt to run a queued task.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum TaskOutcome {
    Completed,
    /// The task failed and stays queued for a later attempt.
    Rescheduled,
    NoTaskDue,
}

/// Calls `run_next_task` until `shutdown` is cancelled. A task that has started is finished first.
pub async fn poll_queue<Task: Future<Output = sqlx::Result<TaskOutcome>>>(
    queue_name: &'static str,
    shutdown: &CancellationToken,
    run_next_task: impl Fn() -> Task,
) {
    while !shutdown.is_cancelled() {
        match timeout(TASK_TIMEOUT, run_next_task()).await {
            Ok(Ok(TaskOutcome::Completed)) => continue,
            Ok(Ok(TaskOutcome::Rescheduled | TaskOutcome::NoTaskDue)) => {}
            Ok(Err(error)) => tracing::warn!(queue_name, %error, "cannot poll the queue"),
            Err(_) => tracing::warn!(queue_name, "a task exceeded {TASK_TIMEOUT:?}"),
        }
        shutdown.run_until_cancelled(sleep(POLL_INTERVAL)).await;
    }
}
