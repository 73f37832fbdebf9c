use std::time::Duration;

use futures_util::future::join_all;
use military_mortgage_server::mail::{Mailer, send_next_mail};
use military_mortgage_server::task_queue::TaskOutcome;
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::support::{
    ProxyMode, TcpProxy, TestClient, TestServer, TestSmtpServer, count_rows, create_request_body,
    get_mail_settings, wait_until,
};

async fn start_servers() -> (TestServer, TestSmtpServer) {
    let smtp = TestSmtpServer::start().await;
    (
        TestServer::start_with(&get_mail_settings(&smtp.url)).await,
        smtp,
    )
}

async fn assert_one_request_and_one_mail(server: &TestServer, smtp: &TestSmtpServer) {
    assert_eq!(count_rows(&server.state.pool, "help_requests").await, 1);
    assert_eq!(smtp.collect_mails(&server.state.pool).await.len(), 1);
}

#[tokio::test]
async fn mail_holds_only_the_number_the_type_and_a_link() {
    let (server, smtp) = start_servers().await;
    server
        .submit_request()
        .await
        .post_reply(json!({"text": "Уточнение"}))
        .await;

    let mails = smtp.collect_mails(&server.state.pool).await;

    let subjects: Vec<_> = mails.iter().map(|mail| &mail.subject).collect();
    assert_eq!(
        subjects,
        [
            "Новое обращение № 1001",
            "Новое сообщение в обращении № 1001"
        ]
    );
    for mail in mails {
        assert_eq!(
            mail.recipients,
            "lawyers@association.example, mortgage@association.example"
        );
        assert_eq!(
            mail.body,
            "Вопрос юристу\n\n\
             Открыть в кабинете специалиста:\n\
             https://association.example/back-office/requests/1001"
        );
    }
}

#[tokio::test]
async fn specialist_reply_causes_no_mail() {
    let (server, smtp) = start_servers().await;

    server
        .answer_request(&server.submit_request().await, "Добрый день!")
        .await;

    assert_one_request_and_one_mail(&server, &smtp).await;
}

#[tokio::test]
async fn retry_after_a_lost_response_gives_one_request_and_one_mail() {
    let (server, smtp) = start_servers().await;
    let (device, body) = (server.create_device(), create_request_body(json!({})));
    let proxy = TcpProxy::start(
        server.url.trim_start_matches("http://"),
        ProxyMode::DropResponse,
    )
    .await;
    let proxied_device = TestClient::new(&format!("http://{}", proxy.address), device.device_id);
    let first_attempt = proxied_device
        .build_request(Method::POST, "/help-requests")
        .json(&body);
    assert!(first_attempt.send().await.is_err());

    assert_eq!(device.post("/help-requests", &body).await.status, 200);

    assert_one_request_and_one_mail(&server, &smtp).await;
}

#[tokio::test]
async fn repeated_submits_give_one_request_and_one_mail() {
    let (server, smtp) = start_servers().await;
    let (device, body) = (server.create_device(), create_request_body(json!({})));

    for expected_status in [201, 200, 200] {
        assert_eq!(
            device.post("/help-requests", &body).await.status,
            expected_status
        );
    }

    assert_one_request_and_one_mail(&server, &smtp).await;
}

#[tokio::test]
async fn concurrent_submits_give_one_request_and_one_mail() {
    let (server, smtp) = start_servers().await;
    let (device, body) = (server.create_device(), create_request_body(json!({})));

    let responses = join_all((0..4).map(|_| device.post("/help-requests", &body))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 200, 200, 201]);
    assert_one_request_and_one_mail(&server, &smtp).await;
}

#[tokio::test]
async fn concurrent_replies_with_one_id_give_one_reply_and_one_mail() {
    let (server, smtp) = start_servers().await;
    let request = server.submit_request().await;
    let reply = json!({"id": Uuid::new_v4(), "text": "Уточнение"});

    join_all((0..4).map(|_| request.post_reply(reply.clone()))).await;

    assert_eq!(count_rows(&server.state.pool, "replies").await, 1);
    assert_eq!(
        smtp.collect_subjects(&server.state.pool).await,
        [
            "Новое обращение № 1001",
            "Новое сообщение в обращении № 1001"
        ]
    );
}

#[tokio::test]
async fn mail_is_sent_once_after_an_smtp_outage() {
    let smtp = TestSmtpServer::start().await;
    let proxy = TcpProxy::start(smtp.address, ProxyMode::Disconnect).await;
    let server =
        TestServer::start_with(&get_mail_settings(&format!("smtp://{}", proxy.address))).await;
    server.submit_request().await;
    wait_until(async || {
        let query = sqlx::query_scalar("SELECT attempt_count > 0 FROM mail_outbox");
        query.fetch_one(&server.state.pool).await.unwrap()
    })
    .await;

    proxy.set_mode(ProxyMode::Forward);

    assert_one_request_and_one_mail(&server, &smtp).await;
}

#[tokio::test]
async fn stalled_smtp_session_times_out_and_is_rescheduled() {
    let server = TestServer::start().await;
    server.submit_request().await;
    let proxy = TcpProxy::start(TestSmtpServer::start().await.address, ProxyMode::Stall).await;
    let mut settings = server.state.settings.mail.clone();
    settings.smtp_url = Some(format!("smtp://{}", proxy.address));
    settings.mail_from = "server@association.example".parse().ok();
    settings.mail_to = vec!["lawyers@association.example".parse().unwrap()];
    settings.public_url = "https://association.example".parse().ok();
    let mailer = Mailer::from_settings(&settings).unwrap().unwrap();
    let mailer = mailer.with_send_timeout(Duration::from_millis(50));

    let outcome = send_next_mail(&server.state.pool, &mailer).await.unwrap();

    assert_eq!(outcome, TaskOutcome::Rescheduled);
}

#[tokio::test]
async fn refused_reply_causes_no_mail() {
    let (server, smtp) = start_servers().await;
    let reply = json!({"attachments": [{"id": Uuid::new_v4(), "fileName": "Справка.pdf"}]});

    assert_eq!(
        server.submit_request().await.post_reply(reply).await.status,
        422
    );

    assert_one_request_and_one_mail(&server, &smtp).await;
}
