use std::process::Stdio;

use sqlx::{Connection, PgConnection};
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::net::TcpSocket;
use tokio::process::{Child, Command};
use uuid::Uuid;

use crate::support::{CommandOutput, TestClient, TestDatabase, TestServer, create_command};

/// Runs `serve` on the data of `server`, and returns the process with its base URL.
async fn spawn_serve(server: &TestServer) -> (Child, String) {
    let mut process = server
        .create_command(&["serve"])
        .env("LISTEN_ADDRESS", "127.0.0.1:0")
        .env("RUST_LOG", "debug")
        .stdout(Stdio::piped())
        .stderr(std::fs::File::create(server.directory.path().join("log")).unwrap())
        .spawn()
        .unwrap();
    let mut lines = BufReader::new(process.stdout.take().unwrap()).lines();
    let line = lines.next_line().await.unwrap().unwrap();
    (
        process,
        line.strip_prefix("listening on ").unwrap().to_owned(),
    )
}

#[tokio::test]
async fn migrate_creates_a_missing_database() {
    let database = TestDatabase::reserve();

    CommandOutput::capture(create_command(&["migrate"]).env("DATABASE_URL", &database.url)).await;

    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    let region_count: i64 = sqlx::query_scalar("SELECT count(*) FROM regions")
        .fetch_one(&mut connection)
        .await
        .unwrap();
    assert_eq!(region_count, 83);
}

#[tokio::test]
async fn an_unreachable_database_is_one_line_without_the_password() {
    // A bound socket that does not listen refuses connections.
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind(([127, 0, 0, 1], 0).into()).unwrap();
    let database_url = format!(
        "postgres://user:secret@{}/name",
        socket.local_addr().unwrap()
    );

    for subcommand in ["migrate", "serve"] {
        let output = CommandOutput::capture(
            create_command(&[subcommand]).env("DATABASE_URL", &database_url),
        )
        .await;

        assert!(!output.is_success);
        assert_eq!(output.stderr.lines().count(), 1, "{output:?}");
        assert!(output.stderr.contains("DATABASE_URL"), "{output:?}");
        assert!(!output.stderr.contains("secret"), "{output:?}");
    }
}

#[tokio::test]
async fn serve_refuses_a_database_with_pending_migrations() {
    let server = TestServer::start().await;
    sqlx::query("DROP TABLE _sqlx_migrations")
        .execute(&server.state.pool)
        .await
        .unwrap();

    let output = server
        .run_binary(&["serve", "--listen-address=127.0.0.1:0"])
        .await;

    assert_eq!(
        output.stderr,
        "error: the database at DATABASE_URL lacks migration 1; run `migrate`\n"
    );
}

#[tokio::test]
async fn serve_exits_successfully_on_sigterm() {
    let server = TestServer::start().await;
    let (mut process, _) = spawn_serve(&server).await;

    let kill_command = format!("kill -TERM {}", process.id().unwrap());
    Command::new("sh")
        .args(["-c", &kill_command])
        .status()
        .await
        .unwrap();

    assert_eq!(process.wait().await.unwrap().code(), Some(0));
}

#[tokio::test]
async fn serve_logs_the_route_template_and_no_request_data() {
    let server = TestServer::start().await;
    let (_process, url) = spawn_serve(&server).await;
    let device_id = Uuid::new_v4();
    let device = TestClient::new(&url, Some(device_id));

    device.get("/lookups/certificate/99887766554433").await;
    device.get("/unknown/99887766554433").await;

    let log = std::fs::read_to_string(server.directory.path().join("log")).unwrap();
    assert!(log.contains("/lookups/certificate/{number}"), "{log}");
    assert!(!log.contains("99887766554433"), "{log}");
    assert!(!log.contains(&device_id.to_string()), "{log}");
}
