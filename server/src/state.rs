//! What handlers and background tasks share.

use std::ops::Deref;
use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::content_cache::ContentCache;
use crate::database;
use crate::files::{self, FileStore};
use crate::help_requests::{Capacity, Subscriptions};
use crate::http::RateLimits;
use crate::settings::Settings;

/// A reference-counted handle to the [`Resources`] of one server instance.
#[derive(Clone)]
pub struct AppState(Arc<Resources>);

pub struct Resources {
    pub settings: Settings,
    pub pool: PgPool,
    pub file_store: FileStore,
    pub content_cache: ContentCache,
    pub rate_limits: RateLimits,
    pub capacity: Capacity,
    pub subscriptions: Subscriptions,
    /// Cancelled when the instance begins to shut down.
    pub shutdown: CancellationToken,
    /// Background tasks. Shutdown waits for them, so each must return once `shutdown` is cancelled.
    pub tasks: TaskTracker,
}

impl AppState {
    pub async fn new(settings: Settings) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Resources {
            pool: database::connect_pool(&settings.database).await?,
            file_store: files::open_file_store(&settings.file_store)?,
            content_cache: ContentCache::default(),
            rate_limits: RateLimits::new(&settings.rate_limits),
            capacity: Capacity::new(settings.max_live_sockets),
            subscriptions: Subscriptions::default(),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            settings,
        })))
    }

    /// Spawns a background task that is dropped at its current `await` on shutdown.
    pub fn spawn_until_shutdown(&self, task: impl Future<Output = ()> + Send + 'static) {
        self.tasks
            .spawn(self.shutdown.clone().run_until_cancelled_owned(task));
    }
}

impl Deref for AppState {
    type Target = Resources;

    fn deref(&self) -> &Resources {
        &self.0
    }
}
