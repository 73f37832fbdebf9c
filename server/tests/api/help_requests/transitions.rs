use military_mortgage_server::error::Error;
use military_mortgage_server::help_requests::HelpRequestState::*;
use military_mortgage_server::help_requests::change_state;
use serde_json::Value;

use crate::support::{TestRequest, TestServer};

const RACE_COUNT: usize = 5;

async fn fetch_history(request: &TestRequest) -> Vec<Value> {
    let request = request.fetch().await;
    request["stateHistory"]
        .as_array()
        .unwrap()
        .iter()
        .map(|change| change["state"].clone())
        .collect()
}

#[tokio::test]
async fn history_lists_every_transition_in_order() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;

    server
        .advance_request(
            &request,
            &[InReview, InProgress, DocumentsNeeded, InProgress, Completed],
        )
        .await;

    assert_eq!(
        fetch_history(&request).await,
        [
            "sent",
            "in_review",
            "in_progress",
            "documents_needed",
            "in_progress",
            "completed"
        ]
    );
}

#[tokio::test]
async fn specialist_cannot_skip_a_state() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let specialist = server.sign_in_specialist().await;

    let result = change_state(
        &server.state.pool,
        specialist.id,
        request.id,
        Sent,
        Completed,
    )
    .await;

    assert!(matches!(result, Err(Error::InvalidTransition)));
}

#[tokio::test]
async fn user_closes_a_request_in_review() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    server.advance_request(&request, &[InReview]).await;

    assert_eq!(request.close().await.json()["state"], "closed");
}

#[tokio::test]
async fn user_cannot_close_a_request_in_progress() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    server
        .advance_request(&request, &[InReview, InProgress])
        .await;

    request
        .close()
        .await
        .assert_problem(409, "invalid_transition");
}

#[tokio::test]
async fn repeated_close_is_recorded_once() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    request.close().await;

    assert_eq!(request.close().await.status, 200);
    assert_eq!(fetch_history(&request).await, ["sent", "closed"]);
}

#[tokio::test]
async fn race_between_the_user_and_a_specialist_has_one_winner() {
    let server = TestServer::start().await;
    let (pool, specialist_id) = (&server.state.pool, server.sign_in_specialist().await.id);
    for _ in 0..RACE_COUNT {
        let request = server.submit_request().await;
        server.advance_request(&request, &[InReview]).await;

        let (closing, starting) = tokio::join!(
            request.close(),
            change_state(pool, specialist_id, request.id, InReview, InProgress)
        );

        assert_ne!(closing.status == 200, starting.is_ok());
        assert_eq!(fetch_history(&request).await.len(), 3);
    }
}

#[tokio::test]
async fn race_between_two_specialist_transitions_has_one_winner() {
    let server = TestServer::start().await;
    let (pool, specialist_id) = (&server.state.pool, server.sign_in_specialist().await.id);
    for _ in 0..RACE_COUNT {
        let request = server.submit_request().await;
        server
            .advance_request(&request, &[InReview, InProgress])
            .await;

        let (first, second) = tokio::join!(
            change_state(pool, specialist_id, request.id, InProgress, DocumentsNeeded),
            change_state(pool, specialist_id, request.id, InProgress, Completed),
        );

        assert_ne!(first.is_ok(), second.is_ok());
        assert_eq!(fetch_history(&request).await.len(), 4);
    }
}

#[tokio::test]
async fn user_deletes_a_closed_request() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    request.close().await;

    assert_eq!(request.delete().await.status, 204);
    assert_eq!(request.fetch().await, Value::Null);
}

#[tokio::test]
async fn user_cannot_delete_a_sent_or_completed_request() {
    let server = TestServer::start().await;
    let (sent, completed) = (server.submit_request().await, server.submit_request().await);
    server
        .advance_request(&completed, &[InReview, InProgress, Completed])
        .await;

    sent.delete()
        .await
        .assert_problem(409, "invalid_transition");
    completed
        .delete()
        .await
        .assert_problem(409, "invalid_transition");
}
