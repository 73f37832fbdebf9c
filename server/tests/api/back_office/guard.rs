use military_mortgage_server::back_office::create_protected_routes;
use reqwest::{Method, multipart};

use crate::support::{TestResponse, TestServer};

/// Every registered path, with `1` for each parameter.
fn list_protected_paths() -> Vec<String> {
    let fill_parameters = |template: &str| {
        let segments = template.split('/').map(|segment| {
            if segment.starts_with('{') {
                "1"
            } else {
                segment
            }
        });
        segments.collect::<Vec<_>>().join("/")
    };
    let paths: Vec<_> = create_protected_routes()
        .list_paths()
        .into_iter()
        .map(fill_parameters)
        .collect();
    assert!(paths.contains(&"/back-office/sign-out".to_owned()));
    paths
}

#[tokio::test]
async fn every_page_redirects_to_sign_in_without_a_session() {
    let server = TestServer::start().await;
    let client = server.create_client();

    for path in list_protected_paths() {
        let response = client.get(&path).await;

        assert_eq!(response.status, 303, "GET {path}");
        assert!(
            response
                .header("location")
                .starts_with("/back-office/sign-in?next="),
            "GET {path}"
        );
    }
}

#[tokio::test]
async fn every_submission_is_refused_without_a_session() {
    let server = TestServer::start().await;
    let client = server.create_client();

    for path in list_protected_paths() {
        for method in [Method::POST, Method::PUT, Method::DELETE] {
            let response = TestResponse::fetch(client.build_request(method.clone(), &path)).await;

            assert_eq!(response.status, 401, "{method} {path}");
            assert!(
                response.text().contains("Войти в новой вкладке"),
                "{method} {path}"
            );
        }
    }
}

#[tokio::test]
async fn every_route_refuses_a_cross_origin_multipart_post() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let headers = [
        ("sec-fetch-site", "cross-site"),
        ("sec-fetch-site", "same-site"),
        ("origin", "https://other.example"),
        ("origin", "null"),
    ];

    for path in list_protected_paths()
        .into_iter()
        .chain(["/back-office/sign-in".to_owned()])
    {
        for (name, value) in headers {
            let request = specialist
                .build_request(Method::POST, &path)
                .header(name, value);
            let response = TestResponse::fetch(request.multipart(multipart::Form::new())).await;

            assert_eq!(response.status, 403, "POST {path} with {name}: {value}");
        }
    }
}

#[tokio::test]
async fn accepts_a_post_from_its_own_origin() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let request = specialist.build_request(Method::POST, "/back-office/sign-out");
    let response = TestResponse::fetch(request.header("origin", &server.url)).await;

    assert_eq!(response.status, 303);
}

#[tokio::test]
async fn pages_forbid_caching_framing_and_inline_scripts() {
    let server = TestServer::start().await;

    let response = server.create_client().get("/back-office/sign-in").await;

    assert_eq!(response.header("cache-control"), "no-store");
    assert_eq!(
        response.header("content-security-policy"),
        "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    );
}

#[tokio::test]
async fn routing_errors_are_russian_pages() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    for (path, expected_status) in [
        ("/back-office/unknown", 404),
        ("/back-office/sign-out", 405),
    ] {
        let response = specialist.get(path).await;

        assert_eq!(response.status, expected_status);
        assert_eq!(response.header("content-type"), "text/html; charset=utf-8");
        assert!(response.text().contains("Страница не найдена"));
    }
}

#[tokio::test]
async fn the_stylesheet_is_public_and_cacheable() {
    let server = TestServer::start().await;
    let client = server.create_client();
    let page = client.get_page("/back-office/sign-in").await;
    let path = page
        .split('"')
        .find(|value| value.ends_with("/styles.css"))
        .unwrap();

    let response = client.get(path).await;

    assert_eq!(response.header("content-type"), "text/css; charset=utf-8");
    assert_eq!(
        response.header("cache-control"),
        "public, max-age=31536000, immutable"
    );
}
