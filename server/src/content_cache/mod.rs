//! Serialized and compressed public responses.
//!
//! The first reader of an entry builds it. From then on a background task polls the content
//! versions and replaces outdated entries, while readers keep receiving the previous body.

mod content;
mod encoded_body;
mod encoder;
mod versions;

use std::collections::HashMap;
use std::sync::atomic::{AtomicBool, Ordering};
use std::time::Duration;

use axum::http::HeaderMap;
use axum::response::Response;
use sqlx::PgPool;
use tokio::sync::{Mutex, RwLock};
use tokio::time::MissedTickBehavior;

pub use content::Content;
use encoded_body::EncodedBody;
use versions::{Version, Versions};

use crate::error::{Error, Result};
use crate::state::AppState;

/// Leaves most of a second for the rebuild, so a response is at most about one second old.
const POLL_INTERVAL: Duration = Duration::from_millis(250);
/// Keeps a connection that hangs from stopping all later refreshes.
const LOAD_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Default)]
pub struct ContentCache {
    entries: RwLock<HashMap<Content, Entry>>,
    /// Makes concurrent readers of a missing entry share one build.
    first_build_lock: Mutex<()>,
    /// While set, the age of the entries is unknown and they are not served.
    has_refresh_failed: AtomicBool,
}

struct Entry {
    version: Version,
    /// `None` if the content does not exist.
    body: Option<EncodedBody>,
}

/// Responds with `content`, honoring `Accept-Encoding` and `If-None-Match` in `headers`.
pub async fn serve_content(
    state: &AppState,
    content: Content,
    headers: &HeaderMap,
) -> Result<Response> {
    let cache = &state.content_cache;
    if let Some(response) = cache.find_response(&content, headers).await {
        return response;
    }
    let _guard = cache.first_build_lock.lock().await;
    if let Some(response) = cache.find_response(&content, headers).await {
        return response;
    }

    let versions = Versions::fetch(&state.pool).await?;
    let entry = Entry::build(&state.pool, &content, &versions).await?;
    let response = entry.create_response(headers);
    // A filter is cached only if it matches a property, so clients cannot add arbitrary keys.
    if !(content.is_filtered() && entry.body.as_ref().is_some_and(EncodedBody::is_empty_array)) {
        cache.entries.write().await.insert(content, entry);
    }
    response
}

pub async fn run_refresh_loop(state: AppState) {
    let cache = &state.content_cache;
    let mut interval = tokio::time::interval(POLL_INTERVAL);
    interval.set_missed_tick_behavior(MissedTickBehavior::Delay);
    loop {
        interval.tick().await;
        let result = cache.refresh_entries(&state.pool).await;
        let had_failed = cache
            .has_refresh_failed
            .swap(result.is_err(), Ordering::Relaxed);
        match result {
            Err(error) if !had_failed => tracing::error!("content refresh failed: {error:#}"),
            Ok(()) if had_failed => tracing::info!("content refresh recovered"),
            _ => {}
        }
    }
}

impl ContentCache {
    async fn find_response(
        &self,
        content: &Content,
        headers: &HeaderMap,
    ) -> Option<Result<Response>> {
        if self.has_refresh_failed.load(Ordering::Relaxed) {
            return Some(Err(Error::ServiceUnavailable));
        }
        Some(
            self.entries
                .read()
                .await
                .get(content)?
                .create_response(headers),
        )
    }

    async fn refresh_entries(&self, pool: &PgPool) -> Result<()> {
        let versions = Versions::fetch(pool).await?;
        for content in self.list_outdated_content(&versions).await {
            if content.is_filtered() {
                // Hundreds of filters would delay the whole catalog, which is what the app reads.
                self.entries.write().await.remove(&content);
            } else {
                let entry = Entry::build(pool, &content, &versions).await?;
                self.entries.write().await.insert(content, entry);
            }
        }
        Ok(())
    }

    async fn list_outdated_content(&self, versions: &Versions) -> Vec<Content> {
        let entries = self.entries.read().await;
        entries
            .iter()
            .filter(|(content, entry)| entry.version != versions.get_version(content))
            .map(|(content, _)| content.clone())
            .collect()
    }
}

impl Entry {
    /// `versions` predates the load, so an edit in between causes another rebuild and is not lost.
    async fn build(pool: &PgPool, content: &Content, versions: &Versions) -> Result<Self> {
        let body = tokio::time::timeout(LOAD_TIMEOUT, content.load_body(pool))
            .await
            .map_err(|elapsed| sqlx::Error::Io(elapsed.into()))??;
        Ok(Self {
            version: versions.get_version(content),
            body,
        })
    }

    fn create_response(&self, headers: &HeaderMap) -> Result<Response> {
        Ok(self
            .body
            .as_ref()
            .ok_or(Error::NotFound)?
            .create_response(headers))
    }
}
