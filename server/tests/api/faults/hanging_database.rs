use std::time::Duration;

use futures_util::future::join_all;
use military_mortgage_server::http::HANDLER_TIMEOUT;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use uuid::Uuid;

use super::database_outage::start_database_proxy;
use crate::support::{PDF_CONTENT, TestResponse, TestServer, wait_until};

const POOL_SIZE: i64 = 3;
const APP_TIMEOUT: Duration = Duration::from_secs(15);

/// Starts a server, makes each of its pooled connections hang in the middle of a request's query,
/// and returns the responses to those requests. New connections work.
async fn stall_whole_pool() -> (TestServer, Vec<TestResponse>) {
    let direct = TestServer::start().await;
    let (proxy, database_url) = start_database_proxy(&direct.database).await;
    let server = direct
        .start_second_instance(&[
            ("DATABASE_URL", database_url.as_str()),
            ("DATABASE_MAX_CONNECTIONS", &POOL_SIZE.to_string()),
        ])
        .await;

    // The lock keeps the queries running until their connections are stalled.
    let mut lock = direct.state.pool.begin().await.unwrap();
    let lock_query = sqlx::query("LOCK TABLE lookups");
    lock_query.execute(&mut *lock).await.unwrap();
    let device = server.create_device();
    let requests = join_all((0..POOL_SIZE).map(|_| device.get("/lookups/agreement/123456")));
    let (responses, ()) = tokio::join!(tokio::time::timeout(APP_TIMEOUT, requests), async {
        wait_until(async || direct.count_blocked_queries().await == POOL_SIZE).await;
        proxy.stall_open_connections();
        lock.rollback().await.unwrap();
    });
    (server, responses.expect("no response within APP_TIMEOUT"))
}

#[tokio::test]
async fn request_on_a_hanging_connection_is_503() {
    let (_server, responses) = stall_whole_pool().await;

    for response in responses {
        response.assert_problem(503, "service_unavailable");
    }
}

#[tokio::test]
async fn pool_replaces_hanging_connections() {
    let (server, _) = stall_whole_pool().await;

    let device = server.create_device();
    wait_until(async || device.get("/help-requests").await.status == 200).await;
}

#[tokio::test]
async fn upload_may_take_longer_than_the_handler_timeout() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let head = format!(
        "PUT {}/attachments/{} HTTP/1.1\r\nHost: localhost\r\nX-Device-Id: {}\r\n\
         Content-Length: {}\r\n\r\n",
        request.path,
        Uuid::new_v4(),
        request.device.device_id.unwrap(),
        PDF_CONTENT.len(),
    );
    let (first_chunk, last_chunk) = PDF_CONTENT.split_at(10);
    let address = server.url.trim_start_matches("http://");
    let mut stream = BufReader::new(TcpStream::connect(address).await.unwrap());

    stream.write_all(head.as_bytes()).await.unwrap();
    stream.write_all(first_chunk).await.unwrap();
    tokio::time::sleep(HANDLER_TIMEOUT + Duration::from_secs(1)).await;
    stream.write_all(last_chunk).await.unwrap();

    let status_line = stream.lines().next_line().await.unwrap();
    assert_eq!(status_line.unwrap(), "HTTP/1.1 204 No Content");
}
