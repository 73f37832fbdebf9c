use futures_util::future::join_all;
use reqwest::Method;

use crate::support::{SPECIALIST_PASSWORD, TestResponse, TestServer};

async fn sign_in_from(server: &TestServer, address: &str, login: &str, password: &str) -> u16 {
    let request = server
        .create_client()
        .build_request(Method::POST, "/back-office/sign-in");
    let request = request
        .header("x-forwarded-for", address)
        .form(&[("login", login), ("password", password)]);
    TestResponse::fetch(request).await.status
}

async fn start_behind_proxy() -> TestServer {
    TestServer::start_with(&[("TRUSTED_PROXIES", "127.0.0.1")]).await
}

#[tokio::test]
async fn a_new_database_has_no_account() {
    let server = TestServer::start().await;

    let query = sqlx::query_scalar("SELECT count(*) FROM specialists");
    let account_count: i64 = query.fetch_one(&server.state.pool).await.unwrap();

    assert_eq!(account_count, 0);
}

#[tokio::test]
async fn sets_a_secure_session_cookie() {
    let server = TestServer::start().await;
    let login = server.sign_in_specialist().await.login;

    let response = server
        .create_client()
        .sign_in(&login, SPECIALIST_PASSWORD)
        .await;

    let (_, attributes) = response.header("set-cookie").split_once("; ").unwrap();
    assert_eq!(
        attributes,
        "HttpOnly; SameSite=Lax; Secure; Path=/back-office"
    );
}

#[tokio::test]
async fn ignores_letter_case_and_surrounding_spaces_of_the_login() {
    let server = TestServer::start().await;
    let login = format!(
        " {} ",
        server.sign_in_specialist().await.login.to_uppercase()
    );

    let response = server
        .create_client()
        .sign_in(&login, SPECIALIST_PASSWORD)
        .await;

    assert_eq!(response.status, 303);
}

#[tokio::test]
async fn a_wrong_password_and_an_unknown_login_get_the_same_answer() {
    let server = TestServer::start().await;
    let known_login = server.sign_in_specialist().await.login;

    for login in [known_login.as_str(), "unknown"] {
        let response = server
            .create_client()
            .sign_in(login, "wrong password")
            .await;

        assert_eq!(response.status, 422);
        assert!(response.text().contains("Неверный логин или пароль"));
    }
}

#[tokio::test]
async fn a_refused_form_keeps_the_escaped_login_and_not_the_password() {
    let server = TestServer::start().await;

    let response = server
        .create_client()
        .sign_in("\"><b>", "wrong password")
        .await;

    assert!(response.text().contains(r#"value="&#34;&#62;&#60;b&#62;""#));
    assert!(!response.text().contains("wrong password"));
}

#[tokio::test]
async fn returns_only_to_a_back_office_page() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let credentials = [
        ("login", specialist.login.as_str()),
        ("password", SPECIALIST_PASSWORD),
    ];

    for (next, expected_location) in [
        (
            "%2Fback-office%2Fnews%3Fpage%3D2",
            "/back-office/news?page=2",
        ),
        ("//other.example/back-office/", "/back-office/requests"),
        ("/back-office/%0D%0AX:1", "/back-office/requests"),
    ] {
        let response = specialist
            .post_form(&format!("/back-office/sign-in?next={next}"), &credentials)
            .await;

        assert_eq!(response.header("location"), expected_location);
    }
}

#[tokio::test]
async fn an_expired_session_is_refused() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    server
        .execute_statement(
            "UPDATE specialist_sessions SET expires_at = expires_at - interval '12 hours'",
        )
        .await;

    assert!(!specialist.is_signed_in().await);
}

#[tokio::test]
async fn sign_out_invalidates_the_session_token() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let sign_in_response = specialist
        .sign_in(&specialist.login, SPECIALIST_PASSWORD)
        .await;
    let (cookie, _) = sign_in_response
        .header("set-cookie")
        .split_once(';')
        .unwrap();

    specialist.post_form("/back-office/sign-out", &[]).await;

    let response = server
        .create_client()
        .get_with_header("/back-office", "cookie", cookie)
        .await;
    assert_eq!(
        response.header("location"),
        "/back-office/sign-in?next=%2Fback-office"
    );
}

#[tokio::test]
async fn five_failures_block_the_right_password_on_every_instance() {
    let server = TestServer::start().await;
    let second_instance = server.start_second_instance(&[]).await;
    let login = server.sign_in_specialist().await.login;
    for _ in 0..5 {
        assert_eq!(
            server.create_client().sign_in(&login, "wrong").await.status,
            422
        );
    }

    let response = second_instance
        .create_client()
        .sign_in(&login, SPECIALIST_PASSWORD)
        .await;

    assert_eq!(response.status, 429);
    assert_eq!(response.header("retry-after"), "900");
}

#[tokio::test]
async fn concurrent_attempts_share_the_limit() {
    let server = TestServer::start().await;
    let client = server.create_client();

    let responses = join_all((0..12).map(|_| client.sign_in("unknown", "wrong"))).await;

    assert!(
        responses
            .iter()
            .filter(|response| response.status == 429)
            .count()
            >= 7
    );
}

#[tokio::test]
async fn the_block_ends_after_fifteen_minutes() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    for _ in 0..5 {
        specialist.sign_in(&specialist.login, "wrong").await;
    }

    server
        .execute_statement(
            "UPDATE sign_in_attempts SET attempted_at = attempted_at - interval '15 minutes'",
        )
        .await;

    assert_eq!(
        specialist
            .sign_in(&specialist.login, SPECIALIST_PASSWORD)
            .await
            .status,
        303
    );
}

#[tokio::test]
async fn failures_from_one_address_do_not_block_another() {
    let server = start_behind_proxy().await;
    let login = server.sign_in_specialist().await.login;
    for _ in 0..31 {
        sign_in_from(&server, "192.0.2.1", &login, "wrong").await;
    }

    assert_eq!(
        sign_in_from(&server, "192.0.2.2", &login, SPECIALIST_PASSWORD).await,
        303
    );
}

#[tokio::test]
async fn limits_one_address_across_logins() {
    let server = start_behind_proxy().await;
    for index in 0..30 {
        sign_in_from(&server, "192.0.2.1", &format!("login-{index}"), "wrong").await;
    }

    assert_eq!(
        sign_in_from(&server, "192.0.2.1", "another", "wrong").await,
        429
    );
}

#[tokio::test]
async fn limits_one_login_across_addresses() {
    let server = start_behind_proxy().await;
    for index in 0..30 {
        sign_in_from(&server, &format!("192.0.2.{index}"), "login", "wrong").await;
    }

    assert_eq!(
        sign_in_from(&server, "192.0.2.200", "login", "wrong").await,
        429
    );
}
