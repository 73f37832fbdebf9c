//! The life cycle of one server instance.

use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;

use crate::imports::daily_refresh;
use crate::settings::Settings;
use crate::state::AppState;
use crate::{cleanup, content_cache, help_requests, mail, map, router};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

pub struct Server {
    pub address: SocketAddr,
    pub state: AppState,
}

impl Server {
    /// Binds the listener, then serves requests and runs the background tasks until [`Self::stop`].
    pub async fn start(settings: Settings) -> anyhow::Result<Self> {
        map::check_settings(&settings.map)?;
        let state = AppState::new(settings).await?;
        let listen_address = state.settings.listen_address;
        let listener = TcpListener::bind(listen_address)
            .await
            .with_context(|| format!("cannot bind LISTEN_ADDRESS {listen_address}"))?;
        let address = listener.local_addr()?;
        let listener = listener.tap_io(|stream| {
            if let Err(error) = stream.set_nodelay(true) {
                tracing::debug!(%error, "cannot set TCP_NODELAY");
            }
        });

        spawn_background_tasks(&state).await?;
        let service = router::create_router(state.clone())
            .into_make_service_with_connect_info::<SocketAddr>();
        let http_server = axum::serve(listener, service)
            .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());
        state.tasks.spawn(http_server.into_future());
        Ok(Self { address, state })
    }

    /// Stops accepting connections and waits for running requests and background tasks.
    pub async fn stop(&self) {
        self.state.shutdown.cancel();
        self.state.tasks.close();
        if tokio::time::timeout(SHUTDOWN_TIMEOUT, self.state.tasks.wait())
            .await
            .is_err()
        {
            tracing::warn!(task_count = self.state.tasks.len(), "shutdown timed out");
        }
    }
}

async fn spawn_background_tasks(state: &AppState) -> anyhow::Result<()> {
    mail::spawn_worker(state)?;
    state.spawn_until_shutdown(cleanup::run_cleanup_loop(state.clone()));
    state.spawn_until_shutdown(content_cache::run_refresh_loop(state.clone()));
    help_requests::spawn_background_tasks(state);
    daily_refresh::start_scheduler(state).await
}
