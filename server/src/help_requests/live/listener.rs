//! Forwards PostgreSQL notifications to this instance's sockets.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgListener, PgPoolOptions};
use sqlx::{Acquire, Connection};
use tokio::time::{sleep, timeout};

use super::Subscriptions;
use crate::state::AppState;

/// The channel of the `help_requests_notify_change` trigger. The payload is a device ID.
const CHANNEL: &str = "help_request_changes";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const PING_INTERVAL: Duration = Duration::from_secs(15);
const DATABASE_TIMEOUT: Duration = Duration::from_secs(5);

/// Listens for changes until the future is dropped, reconnecting after every failure.
pub async fn listen_for_changes(state: AppState) {
    let options = state.pool.connect_options();
    loop {
        let Err(error) = forward_notifications(&options, &state.subscriptions).await;
        tracing::warn!(error = format!("{error:#}"), "change listener disconnected");
        sleep(RECONNECT_DELAY).await;
    }
}

async fn forward_notifications(
    options: &PgConnectOptions,
    subscriptions: &Subscriptions,
) -> anyhow::Result<Infallible> {
    // A pool of its own: the listener never returns its connection.
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(DATABASE_TIMEOUT)
        .connect_lazy_with(options.clone());
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    timeout(DATABASE_TIMEOUT, listener.listen(CHANNEL)).await??;

    // PostgreSQL keeps no notifications for a disconnected listener.
    subscriptions.notify_all_devices();

    loop {
        match timeout(PING_INTERVAL, listener.try_recv()).await {
            Ok(received) => {
                let notification = received?.context("the connection was closed")?;
                subscriptions.notify_device(notification.payload().parse()?);
            }
            // Only a write detects a connection that was dropped without a TCP reset.
            Err(_) => timeout(DATABASE_TIMEOUT, listener.acquire().await?.ping()).await??,
        }
    }
}
