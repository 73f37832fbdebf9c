use crate::support::{TestServer, TestSmtpServer, TestSocket, get_mail_settings};

#[tokio::test]
async fn reply_reaches_a_socket_on_the_other_instance() {
    let first = TestServer::start().await;
    let second = first.start_second_instance(&[]).await;
    let request = first.submit_request().await;
    let mut socket = TestSocket::subscribe(&second.url, &request.device).await;

    first.answer_request(&request, "Добрый день!").await;

    socket.assert_refetch().await;
}

#[tokio::test]
async fn each_mail_is_sent_by_one_instance() {
    let smtp = TestSmtpServer::start().await;
    let server = TestServer::start().await;
    for _ in 0..40 {
        server.submit_request().await;
    }

    // Both workers start on a full outbox, so that they compete for its rows.
    let settings = get_mail_settings(&smtp.url);
    let _senders = tokio::join!(
        server.start_second_instance(&settings),
        server.start_second_instance(&settings)
    );

    let expected: Vec<_> = (1001..=1040)
        .map(|number| format!("Новое обращение № {number}"))
        .collect();
    assert_eq!(smtp.collect_subjects(&server.state.pool).await, expected);
}
