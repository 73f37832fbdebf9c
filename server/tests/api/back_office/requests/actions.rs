use military_mortgage_server::back_office::access::accounts::disable_account;
use military_mortgage_server::help_requests::HelpRequestState::*;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{
    PDF_CONTENT, TestRequest, TestServer, TestSpecialist, count_rows, wait_until,
};

const START_REVIEW: &[(&str, &str)] = &[("expectedState", "sent"), ("nextState", "in_review")];

/// Returns the HTML of the page that the form redirects to.
async fn submit_form(
    specialist: &TestSpecialist,
    request: &TestRequest,
    action: &str,
    fields: &[(&str, &str)],
) -> String {
    let response = specialist
        .post_form(&format!("{}/{action}", request.page_path), fields)
        .await;
    specialist.follow_redirect(&response).await
}

async fn fetch_assignee_id(server: &TestServer) -> Option<Uuid> {
    let query = sqlx::query_scalar("SELECT assignee_id FROM help_requests");
    query.fetch_one(&server.state.pool).await.unwrap()
}

#[tokio::test]
async fn page_offers_only_the_allowed_transitions() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    server
        .advance_request(&request, &[InReview, InProgress])
        .await;

    let page = server
        .sign_in_specialist()
        .await
        .get_page(&request.page_path)
        .await;

    let buttons = page.split("name=\"nextState\" value=\"").skip(1);
    let next_states: Vec<_> = buttons
        .map(|button| button.split('"').next().unwrap())
        .collect();
    assert_eq!(next_states, ["documents_needed", "completed"]);
}

#[tokio::test]
async fn transition_is_recorded_with_its_author() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let specialist = server.sign_in_named_specialist("Олег Волков").await;

    let page = submit_form(&specialist, &request, "state", START_REVIEW).await;

    assert_eq!(request.fetch().await["state"], "in_review");
    assert!(page.contains("На рассмотрении<small>Олег Волков</small>"));
}

#[tokio::test]
async fn transition_from_a_stale_page_is_explained() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    request.close().await;

    let page = submit_form(
        &server.sign_in_specialist().await,
        &request,
        "state",
        START_REVIEW,
    )
    .await;

    assert_eq!(request.fetch().await["state"], "closed");
    assert!(page.contains("статус обращения изменился"));
}

#[tokio::test]
async fn first_specialist_to_act_becomes_the_assignee() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let specialist = server.sign_in_specialist().await;

    submit_form(&specialist, &request, "state", START_REVIEW).await;
    server
        .answer_request(&request, "Ответ другого специалиста")
        .await;

    assert_eq!(fetch_assignee_id(&server).await, Some(specialist.id));
}

#[tokio::test]
async fn assignee_can_be_set_and_cleared() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let specialist = server.sign_in_specialist().await;

    for (value, expected_id) in [
        (specialist.id.to_string(), Some(specialist.id)),
        (String::new(), None),
    ] {
        submit_form(&specialist, &request, "assignee", &[("assigneeId", &value)]).await;
        assert_eq!(fetch_assignee_id(&server).await, expected_id);
    }
}

#[tokio::test]
async fn disabled_specialist_cannot_be_assigned() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let (specialist, disabled) = (
        server.sign_in_specialist().await,
        server.sign_in_specialist().await,
    );
    disable_account(&server.state.pool, &disabled.login)
        .await
        .unwrap();

    let page = submit_form(
        &specialist,
        &request,
        "assignee",
        &[("assigneeId", &disabled.id.to_string())],
    )
    .await;

    assert_eq!(fetch_assignee_id(&server).await, None);
    assert!(page.contains("Этот специалист отключён"));
}

#[tokio::test]
async fn page_links_to_the_file_of_the_user() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    let specialist = server.sign_in_specialist().await;

    let path = format!(
        "{}/attachments/{}",
        request.page_path,
        request.send_file().await
    );

    assert!(
        specialist
            .get_page(&request.page_path)
            .await
            .contains(&path)
    );
    assert_eq!(specialist.get(&path).await.body, PDF_CONTENT);
}

#[tokio::test]
async fn page_names_an_expired_file_without_a_link() {
    let server = TestServer::start_with(&[("FILE_RETENTION_DAYS", "0")]).await;
    let request = server.submit_request().await;
    request.send_file().await;
    request.close().await;

    let page = server
        .sign_in_specialist()
        .await
        .get_page(&request.page_path)
        .await;

    assert!(page.contains("Срок хранения истёк"));
    assert!(!page.contains("/attachments/"));
}

#[tokio::test]
async fn page_links_to_other_requests_with_the_same_phone() {
    let server = TestServer::start().await;
    let (request, related) = (server.submit_request().await, server.submit_request().await);
    let unrelated = server
        .submit_request_with(json!({"phone": "79161112233"}))
        .await;

    let page = server
        .sign_in_specialist()
        .await
        .get_page(&request.page_path)
        .await;

    assert!(page.contains(&related.page_path));
    assert!(!page.contains(&unrelated.page_path));
}

#[tokio::test]
async fn erasure_removes_the_personal_data_the_replies_and_the_files() {
    let server = TestServer::start().await;
    let pool = &server.state.pool;
    let request = server.submit_request().await;
    request.send_file().await;
    request.upload_file(Uuid::new_v4(), PDF_CONTENT).await;

    submit_form(&server.sign_in_specialist().await, &request, "erase", &[]).await;

    let query = sqlx::query_scalar(
        "SELECT json_build_array(device_id, name, phone, text) FROM help_requests",
    );
    let personal_data: Value = query.fetch_one(pool).await.unwrap();
    assert_eq!(personal_data, json!([null, "", "", ""]));
    assert_eq!(count_rows(pool, "replies").await, 0);
    wait_until(async || server.get_attachment_store().count_files() == 0).await;
}

#[tokio::test]
async fn erased_request_no_longer_exists_for_its_device() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;

    submit_form(&server.sign_in_specialist().await, &request, "erase", &[]).await;

    assert_eq!(request.fetch().await, Value::Null);
    request
        .post_reply(json!({"text": "Ещё вопрос"}))
        .await
        .assert_problem(404, "not_found");
}

#[tokio::test]
async fn repeated_erasure_keeps_the_first_author() {
    let server = TestServer::start().await;
    let request = server.submit_request().await;
    submit_form(
        &server.sign_in_named_specialist("Олег Волков").await,
        &request,
        "erase",
        &[],
    )
    .await;

    let page = submit_form(&server.sign_in_specialist().await, &request, "erase", &[]).await;

    assert!(page.contains("Данные удалены<small>Олег Волков</small>"));
}
