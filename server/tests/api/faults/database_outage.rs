use serde_json::json;
use url::Url;

use crate::support::{
    ProxyMode, TcpProxy, TestDatabase, TestServer, TestSmtpServer, TestSocket, create_request_body,
    get_mail_settings, wait_until,
};

/// Returns a proxy to `database` and the `DATABASE_URL` that goes through it.
pub async fn start_database_proxy(database: &TestDatabase) -> (TcpProxy, Url) {
    let mut url = Url::parse(&database.url).unwrap();
    let host = url.host_str().unwrap_or("localhost");
    let proxy = TcpProxy::start(
        format!("{host}:{}", url.port().unwrap_or(5432)),
        ProxyMode::Forward,
    )
    .await;
    url.set_ip_host(proxy.address.ip()).unwrap();
    url.set_port(Some(proxy.address.port())).unwrap();
    (proxy, url)
}

struct Cluster {
    /// The instance under test, which reaches the database through `proxy` and sends the mail.
    proxied: TestServer,
    /// An instance that keeps its database connection.
    direct: TestServer,
    proxy: TcpProxy,
    smtp: TestSmtpServer,
}

impl Cluster {
    async fn start() -> Self {
        let direct = TestServer::start().await;
        let smtp = TestSmtpServer::start().await;
        let (proxy, database_url) = start_database_proxy(&direct.database).await;
        let mut settings = get_mail_settings(&smtp.url);
        settings.push(("DATABASE_URL", database_url.as_str()));
        let proxied = direct.start_second_instance(&settings).await;
        Self {
            proxied,
            direct,
            proxy,
            smtp,
        }
    }

    async fn cut_database(&self) {
        self.proxy.set_mode(ProxyMode::Disconnect);
        let client = self.proxied.create_client();
        wait_until(async || client.get("/health").await.status == 503).await;
    }

    fn restore_database(&self) {
        self.proxy.set_mode(ProxyMode::Forward);
    }
}

#[tokio::test]
async fn reads_and_submits_are_503_during_the_outage() {
    let cluster = Cluster::start().await;
    let device = cluster.proxied.submit_request().await.device;

    cluster.cut_database().await;

    let body = create_request_body(json!({}));
    device
        .get("/help-requests")
        .await
        .assert_problem(503, "service_unavailable");
    device
        .post("/help-requests", &body)
        .await
        .assert_problem(503, "service_unavailable");
}

#[tokio::test]
async fn reads_recover_without_a_restart() {
    let cluster = Cluster::start().await;
    let device = cluster.proxied.submit_request().await.device;
    cluster.cut_database().await;

    cluster.restore_database();

    wait_until(async || device.get("/help-requests").await.json()[0]["number"] == 1001).await;
}

#[tokio::test]
async fn socket_reports_replies_from_during_and_after_the_outage() {
    let cluster = Cluster::start().await;
    let request = cluster.direct.submit_request().await;
    let mut socket = TestSocket::subscribe(&cluster.proxied.url, &request.device).await;

    cluster.cut_database().await;
    cluster
        .direct
        .answer_request(&request, "Во время сбоя")
        .await;
    cluster.restore_database();
    socket.assert_refetch().await;

    cluster.direct.answer_request(&request, "После сбоя").await;
    socket.assert_refetch().await;
}

#[tokio::test]
async fn mail_queued_during_the_outage_is_sent_after_it() {
    let cluster = Cluster::start().await;
    cluster.cut_database().await;
    cluster.direct.submit_request().await;

    cluster.restore_database();

    let subjects = cluster
        .smtp
        .collect_subjects(&cluster.direct.state.pool)
        .await;
    assert_eq!(subjects, ["Новое обращение № 1001"]);
}
