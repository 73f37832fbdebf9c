//! The test harness.

mod binary;
mod client;
mod database;
pub mod fixtures;
mod server;
mod specialist;

use std::time::Duration;

pub use binary::{CommandOutput, create_command};
pub use client::{TestClient, TestResponse};
pub use database::TestDatabase;
pub use server::TestServer;
pub use specialist::{SPECIALIST_PASSWORD, TestSpecialist};

const WAIT_TIMEOUT: Duration = Duration::from_secs(30);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

/// Polls `condition` until it holds; panics after [`WAIT_TIMEOUT`].
pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, polling)
        .await
        .expect("the condition did not hold before the timeout");
}
