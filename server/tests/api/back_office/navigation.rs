use super::html::select_texts;
use crate::support::TestServer;

#[tokio::test]
async fn marks_the_section_of_a_nested_page() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let page = specialist.get_page("/back-office/news/new").await;

    assert_eq!(select_texts(&page, "[aria-current]"), ["Новости"]);
}

#[tokio::test]
async fn counts_the_requests_that_await_an_answer() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server.submit_request().await;
    server.submit_request().await;

    let page = specialist.get_page("/back-office/news").await;

    assert_eq!(select_texts(&page, ".count"), ["2"]);
}
