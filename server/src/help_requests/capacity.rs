//! Bounds on the memory that the apps' open connections hold on one instance.

use std::num::NonZeroU32;
use std::sync::Arc;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use super::attachments::MAX_FILE_BYTES;
use crate::error::{Error, Result};

const MAX_BUFFERED_UPLOAD_BYTES: usize = 10 * MAX_FILE_BYTES;

/// A reservation lasts until its permit is dropped. Past a bound the answer is 503, which the app
/// retries.
pub struct Capacity {
    sockets: Arc<Semaphore>,
    upload_bytes: Arc<Semaphore>,
}

impl Capacity {
    pub fn new(max_live_sockets: NonZeroU32) -> Self {
        Self {
            sockets: Arc::new(Semaphore::new(max_live_sockets.get() as usize)),
            upload_bytes: Arc::new(Semaphore::new(MAX_BUFFERED_UPLOAD_BYTES)),
        }
    }

    pub(super) fn reserve_socket(&self) -> Result<OwnedSemaphorePermit> {
        self.sockets.clone().try_acquire_owned().map_err(|_| {
            tracing::warn!("open sockets have reached MAX_LIVE_SOCKETS");
            Error::ServiceUnavailable
        })
    }

    /// A body without a `content_length` counts as the largest file.
    pub(super) fn reserve_upload(
        &self,
        content_length: Option<u64>,
    ) -> Result<OwnedSemaphorePermit> {
        let size_bytes = content_length
            .unwrap_or(u64::MAX)
            .min(MAX_FILE_BYTES as u64);
        let semaphore = self.upload_bytes.clone();
        semaphore
            .try_acquire_many_owned(size_bytes as u32)
            .map_err(|_| {
                tracing::warn!("concurrent uploads exceed {MAX_BUFFERED_UPLOAD_BYTES} bytes");
                Error::ServiceUnavailable
            })
    }
}
