use military_mortgage_server::help_requests::{HelpRequestState, erase_request};
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestRequest, TestServer, TestSocket};

async fn subscribe_to_request(server: &TestServer) -> (TestRequest, TestSocket) {
    let request = server.submit_request().await;
    let socket = TestSocket::subscribe(&server.url, &request.device).await;
    (request, socket)
}

#[tokio::test]
async fn specialist_reply_triggers_a_refetch() {
    let server = TestServer::start().await;
    let (request, mut socket) = subscribe_to_request(&server).await;

    server.answer_request(&request, "Добрый день!").await;

    socket.assert_refetch().await;
}

#[tokio::test]
async fn transition_triggers_a_refetch() {
    let server = TestServer::start().await;
    let (request, mut socket) = subscribe_to_request(&server).await;

    server
        .advance_request(&request, &[HelpRequestState::InReview])
        .await;

    socket.assert_refetch().await;
}

#[tokio::test]
async fn erasure_triggers_a_refetch() {
    let server = TestServer::start().await;
    let (request, mut socket) = subscribe_to_request(&server).await;
    let specialist = server.sign_in_specialist().await;

    erase_request(&server.state.pool, specialist.id, request.id)
        .await
        .unwrap();

    socket.assert_refetch().await;
}

#[tokio::test]
async fn shutdown_closes_the_socket_as_going_away() {
    let server = TestServer::start().await;
    let (_, mut socket) = subscribe_to_request(&server).await;

    server.state.shutdown.cancel();

    assert_eq!(socket.receive_close_code().await, 1001);
}

#[tokio::test]
async fn invalid_first_message_closes_the_socket() {
    let server = TestServer::start().await;
    let mut socket = TestSocket::connect(&server.url).await;

    socket.send_text(r#"{"deviceId": "1"}"#).await;

    assert_eq!(socket.receive_close_code().await, 1008);
}

#[tokio::test]
async fn message_over_one_kibibyte_closes_the_socket() {
    let server = TestServer::start().await;
    let mut socket = TestSocket::connect(&server.url).await;

    socket
        .send_text(&format!(
            "{:1025}",
            json!({"deviceId": Uuid::new_v4()}).to_string()
        ))
        .await;

    assert_eq!(socket.receive_close_code().await, 1008);
}

#[tokio::test]
async fn request_without_an_upgrade_is_a_bad_request() {
    let server = TestServer::start().await;

    server
        .create_device()
        .get("/live")
        .await
        .assert_problem(400, "bad_request");
}
