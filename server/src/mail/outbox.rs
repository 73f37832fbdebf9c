//! The `mail_outbox` table.

use chrono::TimeDelta;
use sqlx::{PgExecutor, PgPool};

use super::{Mail, Mailer};
use crate::task_queue::TaskOutcome;

const MAX_RETRY_DELAY_SECONDS: i64 = 300;

/// Queues `mail`. Pass the transaction that causes it, so that both commit or neither does.
pub async fn enqueue_mail(executor: impl PgExecutor<'_>, mail: &Mail) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO mail_outbox (subject, body, link_path) VALUES ($1, $2, $3)",
        mail.subject,
        mail.body,
        mail.link_path,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Sends the mail that has been due the longest. The row lock keeps other instances off it.
pub async fn send_next_mail(pool: &PgPool, mailer: &Mailer) -> sqlx::Result<TaskOutcome> {
    let mut transaction = pool.begin().await?;
    let row = sqlx::query!(
        "SELECT id, subject, body, link_path, attempt_count FROM mail_outbox
         WHERE next_attempt_at <= now()
         ORDER BY next_attempt_at LIMIT 1
         FOR UPDATE SKIP LOCKED"
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(row) = row else {
        return Ok(TaskOutcome::NoTaskDue);
    };

    let mail = Mail {
        subject: row.subject,
        body: row.body,
        link_path: row.link_path,
    };
    let outcome = match mailer.send_mail(row.id, &mail).await {
        Ok(()) => {
            sqlx::query!("DELETE FROM mail_outbox WHERE id = $1", row.id)
                .execute(&mut *transaction)
                .await?;
            TaskOutcome::Completed
        }
        Err(error) => {
            let attempt_count = row.attempt_count + 1;
            tracing::warn!(
                attempt_count,
                error = format!("{error:#}"),
                "cannot send mail"
            );
            sqlx::query!(
                "UPDATE mail_outbox SET attempt_count = $2, next_attempt_at = clock_timestamp() + $3
                 WHERE id = $1",
                row.id,
                attempt_count,
                get_retry_delay(attempt_count) as TimeDelta,
            )
            .execute(&mut *transaction)
            .await?;
            TaskOutcome::Rescheduled
        }
    };
    transaction.commit().await?;
    Ok(outcome)
}

fn get_retry_delay(attempt_count: i32) -> TimeDelta {
    let seconds = 2_i64.saturating_pow(attempt_count.unsigned_abs());
    TimeDelta::seconds(seconds.min(MAX_RETRY_DELAY_SECONDS))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_up_to_five_minutes() {
        let delays = [1, 2, 3, 8, 9, 100_000].map(|count| get_retry_delay(count).num_seconds());

        assert_eq!(delays, [2, 4, 8, 256, 300, 300]);
    }
}
