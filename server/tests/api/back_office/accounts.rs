use std::fs::File;

use crate::support::{CommandOutput, SPECIALIST_PASSWORD, TestServer};

const NEW_PASSWORD: &str = "another long password";

async fn run_specialist_command(
    server: &TestServer,
    arguments: &[&str],
    input: &str,
) -> CommandOutput {
    let input_path = server.directory.path().join("input");
    std::fs::write(&input_path, input).unwrap();
    let mut command = server.create_command(&["specialist"]);
    CommandOutput::capture(
        command
            .args(arguments)
            .stdin(File::open(input_path).unwrap()),
    )
    .await
}

#[tokio::test]
async fn create_takes_the_password_without_its_line_ending() {
    let server = TestServer::start().await;

    run_specialist_command(
        &server,
        &["create", "irina", "--name", "Ирина"],
        "a long password\r\n",
    )
    .await;

    assert_eq!(
        server
            .create_client()
            .sign_in("irina", "a long password")
            .await
            .status,
        303
    );
}

#[tokio::test]
async fn stores_an_argon2id_hash() {
    let server = TestServer::start().await;

    run_specialist_command(
        &server,
        &["create", "irina", "--name", "Ирина"],
        NEW_PASSWORD,
    )
    .await;

    let query = sqlx::query_scalar("SELECT password_hash FROM specialists");
    let hash: String = query.fetch_one(&server.state.pool).await.unwrap();
    assert!(hash.starts_with("$argon2id$v=19$m=19456,t=2,p=1$"));
}

#[tokio::test]
async fn create_refuses_a_short_password() {
    let server = TestServer::start().await;

    let output =
        run_specialist_command(&server, &["create", "irina", "--name", "Ирина"], "пароль").await;

    assert_eq!(
        output.stderr,
        "error: password has 6 characters; expected 12 to 256\n"
    );
}

#[tokio::test]
async fn create_refuses_a_login_that_differs_only_in_case() {
    let server = TestServer::start().await;
    run_specialist_command(
        &server,
        &["create", "irina", "--name", "Ирина"],
        NEW_PASSWORD,
    )
    .await;

    let output = run_specialist_command(
        &server,
        &["create", "Irina", "--name", "Ирина"],
        NEW_PASSWORD,
    )
    .await;

    assert_eq!(
        output.stderr,
        "error: a specialist with login \"irina\" already exists\n"
    );
}

#[tokio::test]
async fn reset_and_disable_end_sessions() {
    let server = TestServer::start().await;

    for command in ["reset-password", "disable"] {
        let specialist = server.sign_in_specialist().await;

        run_specialist_command(&server, &[command, &specialist.login], NEW_PASSWORD).await;

        assert!(!specialist.is_signed_in().await, "{command}");
    }
}

#[tokio::test]
async fn reset_and_disable_invalidate_the_old_password() {
    let server = TestServer::start().await;

    for command in ["reset-password", "disable"] {
        let specialist = server.sign_in_specialist().await;

        run_specialist_command(&server, &[command, &specialist.login], NEW_PASSWORD).await;

        assert_eq!(
            specialist
                .sign_in(&specialist.login, SPECIALIST_PASSWORD)
                .await
                .status,
            422,
            "{command}"
        );
    }
}

#[tokio::test]
async fn disable_leaves_other_specialists_signed_in() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let colleague = server.sign_in_specialist().await;

    run_specialist_command(&server, &["disable", &specialist.login], "").await;

    assert!(colleague.is_signed_in().await);
}

#[tokio::test]
async fn reset_restores_a_disabled_and_throttled_account() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    run_specialist_command(&server, &["disable", &specialist.login], "").await;
    for _ in 0..5 {
        specialist.sign_in(&specialist.login, "wrong").await;
    }

    run_specialist_command(
        &server,
        &["reset-password", &specialist.login],
        NEW_PASSWORD,
    )
    .await;

    assert_eq!(
        specialist
            .sign_in(&specialist.login, NEW_PASSWORD)
            .await
            .status,
        303
    );
}

#[tokio::test]
async fn reset_and_disable_report_an_unknown_login() {
    let server = TestServer::start().await;

    for command in ["reset-password", "disable"] {
        let output = run_specialist_command(&server, &[command, "unknown"], NEW_PASSWORD).await;

        assert_eq!(
            output.stderr,
            "error: no specialist has login \"unknown\"\n"
        );
    }
}
