use std::os::unix::fs::PermissionsExt;

use sqlx::{Connection, PgConnection};
use tokio::net::TcpSocket;

use crate::support::{CommandOutput, ServerProcess, TestDatabase, TestServer, create_command};

/// Runs `serve` with `options` that it refuses, and returns its standard error.
async fn capture_serve_error(server: &TestServer, options: &[&str]) -> String {
    let arguments = [&["serve", "--listen-address=127.0.0.1:0"], options].concat();
    server.run_binary(&arguments).await.stderr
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
    server
        .execute_statement("DROP TABLE _sqlx_migrations")
        .await;

    assert_eq!(
        capture_serve_error(&server, &[]).await,
        "error: the database at DATABASE_URL lacks migration 1; run `migrate`\n"
    );
}

#[tokio::test]
async fn serve_refuses_a_secret_mapbox_token() {
    let server = TestServer::start().await;

    assert_eq!(
        capture_serve_error(&server, &["--mapbox-access-token=sk.test"]).await,
        "error: MAPBOX_ACCESS_TOKEN must be a public token, which starts with \"pk.\"\n"
    );
}

#[tokio::test]
async fn serve_refuses_mail_settings_without_the_base_of_links() {
    let server = TestServer::start().await;
    let options = [
        "--smtp-url=smtp://mail.invalid",
        "--mail-from=server@association.example",
        "--mail-to=lawyers@association.example",
    ];

    assert_eq!(
        capture_serve_error(&server, &options).await,
        "error: SMTP_URL requires an HTTP or HTTPS PUBLIC_URL\n"
    );
}

#[tokio::test]
async fn serve_creates_a_file_store_that_only_its_account_can_read() {
    let database = TestDatabase::create().await;

    let process = ServerProcess::start(&database, &[]).await;

    let metadata = process.directory.path().join("data/files").metadata();
    assert_eq!(metadata.unwrap().permissions().mode() & 0o777, 0o700);
}

#[tokio::test]
async fn serve_exits_successfully_on_sigterm() {
    let database = TestDatabase::create().await;
    let mut process = ServerProcess::start(&database, &[]).await;

    assert_eq!(process.terminate().await.code(), Some(0));
}
