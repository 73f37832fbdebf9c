use reqwest::multipart::Form;
use serde_json::json;
use uuid::Uuid;

use super::database_outage::start_database_proxy;
use crate::support::{
    AttachmentStore, PDF_CONTENT, ProxyMode, SPECIALIST_PASSWORD, ServerProcess, TcpProxy,
    TestClient, TestRequest, TestServer, TestSmtpServer, TestSocket, create_request_body,
    get_mail_settings, wait_until,
};

const DEVICE_ID: &str = "5b1d7c0e-3f4a-4b6c-9d8e-7a2f1c0b9e44";
const NAME: &str = "Святослав";
const NATIONAL_PHONE: &str = "9005554433";
const TEXT: &str = "Конфиденциальное сообщение";
const FILE_NAME: &str = "Справка";
const LOOKUP_NUMBER: &str = "26110001234598765";

async fn run_app_session(process: &ServerProcess) -> TestRequest {
    let device = TestClient::new(&process.url, DEVICE_ID.parse().ok());
    let fields = json!({"name": NAME, "phone": NATIONAL_PHONE, "text": TEXT});
    let request = TestRequest::submit(device, fields).await;
    let mut socket = TestSocket::subscribe(&process.url, &request.device).await;
    request.send_file().await;
    socket.assert_refetch().await;
    socket.send_text(TEXT).await;
    send_private_values(&request).await;
    request
}

/// Sends each private value in URLs and bodies, both valid and invalid.
async fn send_private_values(request: &TestRequest) {
    for path in [
        format!("/help-requests?deviceId={DEVICE_ID}"),
        format!("/help-requests?deviceId={NATIONAL_PHONE}"),
        format!("/lookups/agreement/{LOOKUP_NUMBER}"),
        format!("/lookups/certificate/{LOOKUP_NUMBER}"),
        format!("/unknown/{LOOKUP_NUMBER}"),
    ] {
        request.device.get(&path).await;
    }
    for fields in [
        json!({"name": NAME, "phone": NATIONAL_PHONE, "text": TEXT}),
        json!({"name": NAME, "propertyId": LOOKUP_NUMBER}),
        json!({"type": TEXT}),
    ] {
        request
            .device
            .post("/help-requests", &create_request_body(fields))
            .await;
    }
    request.post_reply(json!({"text": TEXT})).await;
    request.upload_file(Uuid::new_v4(), PDF_CONTENT).await;
}

async fn run_specialist_session(process: &ServerProcess, login: &str, request: &TestRequest) {
    let specialist = TestClient::new(&process.url, None);
    specialist.sign_in(login, SPECIALIST_PASSWORD).await;
    specialist
        .get_page(&format!("/back-office/requests?q={NATIONAL_PHONE}"))
        .await;
    let path = format!("{}/replies", request.page_path);
    let response = specialist
        .post_multipart(&path, Form::new().text("text", TEXT))
        .await;
    specialist.follow_redirect(&response).await;
}

#[tokio::test]
async fn debug_log_of_a_run_with_failures_holds_no_personal_data() {
    let setup = TestServer::start().await;
    let login = setup.sign_in_specialist().await.login;
    let (database_proxy, database_url) = start_database_proxy(&setup.database).await;
    let smtp_proxy =
        TcpProxy::start(TestSmtpServer::start().await.address, ProxyMode::Disconnect).await;
    let smtp_url = format!("smtp://{}", smtp_proxy.address);
    let mut settings = get_mail_settings(&smtp_url);
    settings.extend([
        ("DATABASE_URL", database_url.as_str()),
        ("RUST_LOG", "debug"),
    ]);
    let mut process = ServerProcess::start(&setup.database, &settings).await;

    let request = run_app_session(&process).await;
    run_specialist_session(&process, &login, &request).await;
    wait_until(async || process.read_log().contains("cannot send mail")).await;
    AttachmentStore(process.directory.path().join("data/files/attachments")).start_outage();
    send_private_values(&request).await;
    database_proxy.set_mode(ProxyMode::Disconnect);
    send_private_values(&request).await;
    wait_until(async || process.read_log().contains("cannot poll the queue")).await;
    process.kill().await;

    let log = process.read_log();
    assert!(log.contains("/help-requests/{id}/replies"), "log: {log}");
    let request_id = request.id.to_string();
    let private_values = [
        DEVICE_ID,
        NAME,
        NATIONAL_PHONE,
        TEXT,
        FILE_NAME,
        LOOKUP_NUMBER,
        SPECIALIST_PASSWORD,
        &request_id,
        &request.page_path,
    ];
    for value in private_values {
        assert_eq!(log.lines().find(|line| line.contains(value)), None);
    }
}
