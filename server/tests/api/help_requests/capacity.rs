use futures_util::future::join_all;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use uuid::Uuid;

use crate::support::{PDF_CONTENT, TestServer, TestSocket, wait_until};

/// Announces a 10 MiB upload and returns its connection once the server waits for the body.
async fn start_stalled_upload(server: &TestServer) -> TcpStream {
    let (address, id) = (server.url.trim_start_matches("http://"), Uuid::new_v4());
    let head = format!(
        "PUT /help-requests/{id}/attachments/{id} HTTP/1.1\r\nHost: {address}\r\n\
         X-Device-Id: {id}\r\nContent-Length: 10485760\r\nExpect: 100-continue\r\n\r\n"
    );
    let mut stream = TcpStream::connect(address).await.unwrap();
    stream.write_all(head.as_bytes()).await.unwrap();
    let status_line = BufReader::new(&mut stream).lines().next_line().await;
    assert_eq!(status_line.unwrap().unwrap(), "HTTP/1.1 100 Continue");
    stream
}

#[tokio::test]
async fn socket_past_the_limit_is_refused() {
    let server = TestServer::start_with(&[("MAX_LIVE_SOCKETS", "1")]).await;
    let _socket = TestSocket::subscribe(&server.url, &server.create_device()).await;

    assert_eq!(TestSocket::try_connect(&server.url).await.err(), Some(503));
}

#[tokio::test]
async fn closed_socket_no_longer_counts() {
    let server = TestServer::start_with(&[("MAX_LIVE_SOCKETS", "1")]).await;

    drop(TestSocket::subscribe(&server.url, &server.create_device()).await);

    wait_until(async || TestSocket::try_connect(&server.url).await.is_ok()).await;
}

#[tokio::test]
async fn upload_past_100_buffered_mebibytes_is_refused() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let _uploads = join_all((0..10).map(|_| start_stalled_upload(&server))).await;

    let response = request.upload_file(Uuid::new_v4(), PDF_CONTENT).await;

    response.assert_problem(503, "service_unavailable");
}

#[tokio::test]
async fn abandoned_uploads_no_longer_count() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;

    drop(join_all((0..10).map(|_| start_stalled_upload(&server))).await);

    let id = Uuid::new_v4();
    wait_until(async || request.upload_file(id, PDF_CONTENT).await.status == 204).await;
}
