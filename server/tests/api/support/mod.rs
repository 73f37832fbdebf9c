//! The test harness.

mod attachment_store;
mod binary;
mod client;
mod database;
pub mod fixtures;
mod help_requests;
mod process;
mod proxy;
mod server;
mod smtp;
mod socket;
mod specialist;

use std::time::Duration;

use sqlx::{AssertSqlSafe, PgPool};

pub use attachment_store::AttachmentStore;
pub use binary::{CommandOutput, create_command};
pub use client::{TestClient, TestResponse};
pub use database::TestDatabase;
pub use help_requests::{PDF_CONTENT, TestRequest, create_request_body};
pub use process::ServerProcess;
pub use proxy::{ProxyMode, TcpProxy};
pub use server::TestServer;
pub use smtp::{TestSmtpServer, get_mail_settings};
pub use socket::TestSocket;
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

pub async fn count_rows(pool: &PgPool, table: &str) -> i64 {
    let query = sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table}")));
    query.fetch_one(pool).await.unwrap()
}
