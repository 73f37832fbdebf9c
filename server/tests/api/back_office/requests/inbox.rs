use military_mortgage_server::help_requests::{HelpRequestState, assign_request};
use serde_json::json;

use crate::support::{TestServer, TestSpecialist};

/// Returns the numbers of the requests that the inbox links to, in its order.
async fn list_numbers(specialist: &TestSpecialist, query: &str) -> Vec<u32> {
    let page = specialist
        .get_page(&format!("/back-office/requests?{query}"))
        .await;
    let links = page.split("href=\"/back-office/requests/").skip(1);
    links
        .map(|link| link.split('"').next().unwrap().parse().unwrap())
        .collect()
}

#[tokio::test]
async fn default_list_omits_answered_and_ended_requests() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server.submit_request().await;
    server
        .answer_request(&server.submit_request().await, "Добрый день!")
        .await;
    server.submit_request().await.close().await;

    assert_eq!(list_numbers(&specialist, "").await, [1001]);
}

#[tokio::test]
async fn reminder_from_the_user_keeps_the_waiting_time() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let oldest = server.submit_request().await;
    server.submit_request().await;

    oldest.post_reply(json!({"text": "Жду ответа"})).await;

    assert_eq!(list_numbers(&specialist, "").await, [1001, 1002]);
}

#[tokio::test]
async fn user_reply_after_an_answer_restarts_the_waiting_time() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let oldest = server.submit_request().await;
    server.submit_request().await;

    server.answer_request(&oldest, "Добрый день!").await;
    oldest.post_reply(json!({"text": "Ещё вопрос"})).await;

    assert_eq!(list_numbers(&specialist, "").await, [1002, 1001]);
}

#[tokio::test]
async fn filters_by_state() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server.submit_request().await;
    server
        .advance_request(
            &server.submit_request().await,
            &[HelpRequestState::InReview],
        )
        .await;

    assert_eq!(list_numbers(&specialist, "state=in_review").await, [1002]);
}

#[tokio::test]
async fn filters_by_type() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server.submit_request().await;
    server.submit_request_with(json!({"type": "repeat"})).await;

    assert_eq!(
        list_numbers(&specialist, "state=&type=repeat&assignee=").await,
        [1002]
    );
}

#[tokio::test]
async fn filters_by_assignee() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server.submit_request().await;
    let assigned = server.submit_request().await;
    assign_request(&server.state.pool, assigned.id, Some(specialist.id))
        .await
        .unwrap();

    assert_eq!(
        list_numbers(&specialist, "assignee=unassigned").await,
        [1001]
    );
    assert_eq!(
        list_numbers(&specialist, &format!("assignee={}", specialist.id)).await,
        [1002]
    );
}

#[tokio::test]
async fn finds_a_number_or_a_phone_as_people_type_it() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server.submit_request().await;
    server
        .submit_request_with(json!({"phone": "79161112233"}))
        .await;

    for search in [
        "1002",
        " № 1 002 ",
        "N1002",
        "8 916 111-22-33",
        "%2B7 (916) 111 22 33",
        "тел. 9161112233",
    ] {
        assert_eq!(
            list_numbers(&specialist, &format!("q={search}")).await,
            [1002],
            "{search}"
        );
    }
}

#[tokio::test]
async fn search_ignores_the_filters() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server.submit_request().await.close().await;

    assert_eq!(
        list_numbers(&specialist, "q=1001&type=repeat").await,
        [1001]
    );
}

#[tokio::test]
async fn search_for_other_text_says_what_to_type() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    for search in ["Петров", "111-22-33", "99999999999999999999", "%00"] {
        let page = specialist
            .get_page(&format!("/back-office/requests?q={search}"))
            .await;
        assert!(page.contains("Введите номер обращения"), "{search}");
    }
}

#[tokio::test]
async fn pages_hold_50_requests_newest_first() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    for _ in 0..52 {
        server.submit_request().await;
    }

    assert_eq!(
        list_numbers(&specialist, "state=all").await,
        Vec::from_iter((1003..=1052).rev())
    );
    assert_eq!(
        list_numbers(&specialist, "state=all&page=2").await,
        [1002, 1001]
    );
}

#[tokio::test]
async fn markup_from_the_user_stays_text_in_the_inbox_and_on_the_request_page() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let request = server
        .submit_request_with(json!({"name": "<q>Имя", "text": "<q>Текст вопроса"}))
        .await;

    for path in ["/back-office/requests", &request.page_path] {
        let page = specialist.get_page(path).await;
        assert!(page.contains("&#60;q&#62;Текст вопроса"));
        assert!(!page.contains("<q>"));
    }
}
