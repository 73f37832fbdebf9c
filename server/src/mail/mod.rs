//! Mail to the specialists, delivered from a transactional outbox.

mod mailer;
mod outbox;

pub use mailer::Mailer;
pub use outbox::{enqueue_mail, send_next_mail};

use crate::state::AppState;
use crate::task_queue::poll_queue;

/// A notification for the specialists. It must hold no personal data.
#[derive(Debug)]
pub struct Mail {
    pub subject: String,
    pub body: String,
    /// The back-office page to link to, as an absolute path.
    pub link_path: String,
}

/// Starts sending queued mail. Without `SMTP_URL`, mail waits in the outbox.
pub fn spawn_worker(state: &AppState) -> anyhow::Result<()> {
    let Some(mailer) = Mailer::from_settings(&state.settings.mail)? else {
        tracing::warn!("SMTP_URL is not set; mail stays in the outbox");
        return Ok(());
    };
    let (pool, shutdown) = (state.pool.clone(), state.shutdown.clone());
    state.tasks.spawn(async move {
        poll_queue("mail_outbox", &shutdown, || send_next_mail(&pool, &mailer)).await;
    });
    Ok(())
}
