use military_mortgage_server::help_requests::HelpRequestState::*;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestServer, count_rows};

#[tokio::test]
async fn conversation_lists_both_authors_oldest_first() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    server
        .answer_request(&request, "Какая у вас выслуга?")
        .await;

    let response = request
        .post_reply(json!({"text": " Двенадцать лет "}))
        .await;

    assert_eq!(response.status, 201);
    let replies = response.json()["replies"].as_array().unwrap().clone();
    let messages: Vec<_> = replies
        .iter()
        .map(|reply| [&reply["author"], &reply["text"]])
        .collect();
    assert_eq!(
        messages,
        [
            ["specialist", "Какая у вас выслуга?"],
            ["user", "Двенадцать лет"]
        ]
    );
}

#[tokio::test]
async fn reply_needs_text_or_a_file() {
    let server = TestServer::start().await;

    let response = server
        .submit_request()
        .await
        .post_reply(json!({"text": " \n"}))
        .await;

    assert_eq!(response.json()["fieldErrors"], json!({"text": "required"}));
}

#[tokio::test]
async fn text_is_limited_to_2000_code_points() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;

    let longest = request.post_reply(json!({"text": "🏠".repeat(2000)})).await;
    let too_long = request.post_reply(json!({"text": "🏠".repeat(2001)})).await;

    assert_eq!(longest.status, 201);
    assert_eq!(too_long.json()["fieldErrors"], json!({"text": "too_long"}));
}

#[tokio::test]
async fn ended_request_takes_no_reply() {
    let server = TestServer::start().await;
    let (closed, completed) = (server.submit_request().await, server.submit_request().await);
    closed.close().await;
    server
        .advance_request(&completed, &[InReview, InProgress, Completed])
        .await;

    for request in [closed, completed] {
        request
            .post_reply(json!({"text": "Ещё вопрос"}))
            .await
            .assert_problem(409, "request_ended");
        assert_eq!(request.fetch().await["replies"], json!([]));
    }
}

#[tokio::test]
async fn retry_of_a_stored_reply_succeeds_after_the_request_has_ended() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let reply = json!({"id": Uuid::new_v4(), "text": "Спасибо"});
    request.post_reply(reply.clone()).await;
    request.close().await;

    assert_eq!(request.post_reply(reply).await.status, 200);
    assert_eq!(count_rows(&server.state.pool, "replies").await, 1);
}

#[tokio::test]
async fn request_takes_500_replies_from_the_user() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    server
        .execute_statement(
            "INSERT INTO replies (help_request_id, id, text)
         SELECT id, gen_random_uuid(), 'Вопрос' FROM help_requests, generate_series(1, 499)",
        )
        .await;

    let last = request.post_reply(json!({"text": "Вопрос"})).await;
    let refused = request.post_reply(json!({"text": "Вопрос"})).await;

    assert_eq!(last.status, 201);
    assert_eq!(refused.json()["fieldErrors"], json!({"text": "too_many"}));
}
